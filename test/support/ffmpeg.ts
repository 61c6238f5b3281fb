import { execFileSync } from 'node:child_process';

/** ffmpeg makes the tests' inputs and is the independent witness of their outputs. */
function run(program: string, args: readonly string[], input?: Uint8Array): Buffer {
  return execFileSync(program, ['-v', 'error', ...args], {
    input,
    maxBuffer: 2 ** 30,
    stdio: 'pipe',
  });
}

/** Runs ffmpeg, and returns what it wrote to standard output. */
export const ffmpeg = (args: readonly string[], input?: Uint8Array): Buffer =>
  run('ffmpeg', ['-y', ...args], input);

export interface ProbedStream {
  codec_type: string;
  codec_name?: string;
  width?: number;
  height?: number;
  duration?: string;
  tags?: Record<string, string>;
  [field: string]: unknown;
}

export interface Probed {
  format: { duration: string; size: string; tags?: Record<string, string> };
  streams: ProbedStream[];
  chapters: { start_time: string; end_time: string; tags: { title: string } }[];
}

export function ffprobe(path: string): Probed {
  const shown = ['-show_format', '-show_streams', '-show_chapters'];
  return JSON.parse(run('ffprobe', [...shown, '-of', 'json', '-i', path]).toString()) as Probed;
}

export interface VideoOptions {
  seconds?: number;
  /** A number, or a ratio such as `30000/1001`. */
  fps?: number | string;
  width?: number;
  height?: number;
  /** An ffmpeg sound source, or null for no sound. The default is a steady tone. */
  sound?: string | null;
  /** Filters applied to the numbered frames. */
  filter?: string;
  /** These follow the defaults (H.264 with B-frames, a key frame every 30), and so overrule them. */
  videoArgs?: readonly string[];
  outputArgs?: readonly string[];
}

const BITS = 16;
const QUICK_AAC = ['-c:a', 'aac', '-aac_coder', 'fast'];

/** Writes a video whose frames show their own numbers, as 16 dark or light bars from the left. */
export function makeVideo(path: string, options: VideoOptions = {}): string {
  const { seconds = 2, fps = 30, width = 160, height = 90, filter } = options;
  const { sound = 'sine=frequency=440:sample_rate=48000' } = options;
  const bars = `geq=lum='if(bitand(N,pow(2,X)),220,30)'`;
  const picture = [
    `nullsrc=size=${BITS}x2:rate=${fps}:duration=${seconds},format=yuv420p,${bars}:cb=128:cr=128`,
    `scale=${width}:${height}:flags=neighbor,setsar=1`,
    ...(filter ? [filter] : []),
  ];
  ffmpeg([
    ...['-f', 'lavfi', '-i', picture.join(',')],
    ...(sound ? ['-f', 'lavfi', '-t', String(seconds), '-i', sound, ...QUICK_AAC] : []),
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-g', '30', '-pix_fmt', 'yuv420p'],
    ...(options.videoArgs ?? []),
    ...(options.outputArgs ?? []),
    path,
  ]);
  return path;
}

/** Every stored frame, upright, as video-range luma of the given size. */
export function readLuma(path: string, size: { width: number; height: number }): Uint8Array[] {
  const { width, height } = size;
  const filter = `scale=${width}:${height}:flags=area:out_range=tv,format=yuv444p,extractplanes=y`;
  const output = ['-vf', filter, '-vsync', 'passthrough', '-f', 'rawvideo', '-'];
  const bytes = ffmpeg(['-i', path, '-map', '0:v:0', ...output]);
  const area = width * height;
  return Array.from({ length: bytes.length / area }, (_, n) =>
    bytes.subarray(n * area, (n + 1) * area),
  );
}

/** The number in a frame of `makeVideo`, given one row of its luma. */
export function frameNumberIn(row: Uint8Array): number {
  let number = 0;
  for (let bit = 0; bit < BITS; bit++) {
    if (row[Math.floor(((bit + 0.5) * row.length) / BITS)]! > 125) number += 2 ** bit;
  }
  return number;
}

/** The numbers that a video's frames show, read across the middle of the picture. */
export function readFrameNumbers(path: string): number[] {
  const width = BITS * 4;
  return readLuma(path, { width, height: 9 }).map((frame) =>
    frameNumberIn(frame.subarray(4 * width, 5 * width)),
  );
}

/** The first sound track as mono, from the file's time zero, with its gaps filled with silence. */
export function readSamples(path: string, { sampleRate = 48_000 } = {}): Float32Array {
  const filter = `aresample=${sampleRate}:async=1:min_hard_comp=0.005:first_pts=0`;
  const output = ['-af', filter, '-ac', '1', '-f', 'f32le', '-'];
  return new Float32Array(new Uint8Array(ffmpeg(['-i', path, '-map', '0:a:0', ...output])).buffer);
}

export interface StoredPacket {
  timeS: number;
  isKey: boolean;
  /** Where its bytes lie in the file. */
  position: number;
  size: number;
}

/** The first picture track's packets, in the order in which their frames are shown. */
export function readPackets(path: string): StoredPacket[] {
  const asked = ['-select_streams', 'v:0', '-show_entries', 'packet=pts_time,flags,pos,size'];
  const { packets } = JSON.parse(
    run('ffprobe', [...asked, '-of', 'json', '-i', path]).toString(),
  ) as {
    packets: Record<'pts_time' | 'flags' | 'pos' | 'size', string>[];
  };
  return packets
    .map(({ pts_time, flags, pos, size }) => ({
      timeS: Number(pts_time),
      isKey: flags.startsWith('K'),
      position: Number(pos),
      size: Number(size),
    }))
    .sort((a, b) => a.timeS - b.timeS);
}
