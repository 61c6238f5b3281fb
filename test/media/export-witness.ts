import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { createProject } from '../../src/core/project';
import { planItems, type Crop } from '../../src/core/reel/items';
import { bitrateFor, reelSize } from '../../src/core/reel/size';
import { piecesOf, type Piece, type SourceFile } from '../../src/core/source';
import { contains } from '../../src/core/span';
import { makeCut } from '../../src/core/timeline/cut';
import { plainClip } from '../../src/core/timeline/edits';
import type { ExportRequest, MediaEngine } from '../../src/media/engine';
import { ffmpeg, ffprobe, makeVideo, readFrameNumbers, readSamples } from '../support/ffmpeg';

/** Noise never repeats, so any stretch of it tells where in the recording it came from. */
export const NOISE = 'anoisesrc=color=white:seed=7:sample_rate=48000,lowpass=1500,lowpass=1500';

export const sourceFileAt = async (engine: MediaEngine, uri: string): Promise<SourceFile> => ({
  ...(await engine.probe(uri)),
  uri,
  name: basename(uri),
});

/** How a test's request differs from a plain reel at the size of its first file. */
export type Change = Partial<Omit<ExportRequest, 'items'>> & {
  /** A window of the picture's full height, by its centre's share of the width. */
  readonly pan?: (matchMs: number) => number;
  readonly crop?: Crop;
};

export function requestFor(
  pieces: readonly Piece[],
  targetUri: string,
  {
    pan,
    crop = pan && { fills: true, zoom: 1, centreAt: (ms) => ({ x: pan(ms), y: 0.5 }) },
    ...change
  }: Change = {},
): ExportRequest {
  const size = reelSize(pieces[0]!.file, 'source');
  const plain = { bitrate: bitrateFor(size, 30), overlays: [], chapters: [], fast: false };
  const request = { targetUri, ...size, ...plain, ...change };
  const sources = pieces.map((piece) => ({ ...piece, projectId: 'p', crop }));
  return { ...request, items: planItems(sources, request) };
}

export const piecesAt = (file: SourceFile, ...spans: [startMs: number, endMs: number][]): Piece[] =>
  spans.map(([startMs, endMs]) => ({ file, startMs, endMs, offsetMs: 0 }));

/** A recording for `manyCuts`, at 29.97 fps with a key frame every 11. */
export const makeLongVideo = (path: string, videoArgs: readonly string[] = []): string =>
  makeVideo(path, {
    seconds: 91,
    fps: '30000/1001',
    sound: NOISE,
    videoArgs: ['-g', '11', '-sc_threshold', '0', ...videoArgs],
  });

/** 150 pieces from a real project, off the frame, key-frame and sound grids, around ignored ranges. */
export function manyCuts(file: SourceFile) {
  const clips = Array.from({ length: 146 }, (_, n) => {
    const startMs = 211 + n * 619;
    const span = { startMs, endMs: startMs + 260 + ((n * 37) % 310) };
    return { ...plainClip(`c${n}`, span), manualTrim: true };
  });
  const ignored = [8, 50, 83, 125].map((n) => ({
    startMs: clips[n]!.rawStartMs + 187,
    endMs: clips[n]!.rawStartMs + 323,
  }));
  const project = createProject({ id: 'p', name: 'Match', sources: [file], now: 0 });
  const edits = { clips, ignored, mergeGapMs: 0 };
  const { segments } = makeCut({ ...project, ...edits });
  return { edits, pieces: segments.flatMap((segment) => piecesOf([file], segment)) };
}

/** The picture's packets in decoding order, without those that an edit list hides. */
export function packetsOf(path: string): { timeMs: number; pos: number; size: number }[] {
  const args = ['-select_streams', 'v:0', '-show_entries', 'packet=pts_time,pos,size,flags'];
  const listing = execFileSync('ffprobe', ['-v', 'error', ...args, '-of', 'json', '-i', path], {
    maxBuffer: 2 ** 28,
  });
  const { packets } = JSON.parse(String(listing)) as { packets: Record<string, string>[] };
  return packets
    .filter(({ flags }) => !flags!.includes('D'))
    .map(({ pts_time, pos, size }) => ({
      timeMs: Math.round(1e6 * Number(pts_time)) / 1000,
      pos: Number(pos),
      size: Number(size),
    }));
}

/** A copy of a video whose frames between two times are overwritten with rubbish. */
export function damage(path: string, fromS: number, toS: number): string {
  const [bytes, damagedPath] = [readFileSync(path), path.replace(/\.mp4$/, '-damaged.mp4')];
  for (const { timeMs, pos, size } of packetsOf(path)) {
    if (timeMs >= fromS * 1000 && timeMs < toS * 1000) bytes.fill(0xa5, pos, pos + size);
  }
  writeFileSync(damagedPath, bytes);
  return damagedPath;
}

/** Each frame's number and time, as ffmpeg sees them. */
export function readFrames(path: string): { number: number; timeMs: number }[] {
  const packets = packetsOf(path).sort((a, b) => a.timeMs - b.timeMs);
  return readFrameNumbers(path).map((number, n) => ({ number, timeMs: packets[n]!.timeMs }));
}

export const RATE = 8000;
const EXCERPT_MS = 60;
const SEARCH_MS = 80;

function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let n = 0; n < a.length; n++) sum += a[n]! * b[n]!;
  return sum;
}

/** How late the reel's sound is at `reelMs`, which should be the source's at `sourceMs`. */
export function lagMs(
  reel: Float32Array,
  reelMs: number,
  source: Float32Array,
  sourceMs: number,
): number {
  const at = (ms: number) => Math.round((ms * RATE) / 1000);
  const excerpt = reel.subarray(at(reelMs), at(reelMs + EXCERPT_MS));
  const ownEnergy = dot(excerpt, excerpt);
  let best = { likeness: 0.7, lag: Infinity };
  for (let lag = -at(SEARCH_MS); lag <= Math.min(at(SEARCH_MS), at(sourceMs)); lag++) {
    const other = source.subarray(at(sourceMs) - lag, at(sourceMs) - lag + excerpt.length);
    const likeness = dot(other, excerpt) / Math.sqrt(ownEnergy * dot(other, other));
    if (likeness > best.likeness) best = { likeness, lag };
  }
  return (1000 * best.lag) / RATE;
}

const sources = new Map<string, { frames: ReturnType<typeof readFrames>; sound: Float32Array }>();

function sourceAt(path: string) {
  if (!sources.has(path)) {
    const hasSound = ffprobe(path).streams.some(({ codec_type }) => codec_type === 'audio');
    const sound = hasSound ? readSamples(path, { sampleRate: RATE }) : new Float32Array();
    sources.set(path, { frames: readFrames(path), sound });
  }
  return sources.get(path)!;
}

/**
 * Compares a reel with its pieces, by ffmpeg's reading of both. Sound is compared with the picture
 * at both ends of each piece, wherever the source has any; a lag of Infinity means it is not there.
 */
export function witness(reelPath: string, pieces: readonly Piece[]) {
  const { frames, sound } = sourceAt(reelPath);
  sources.delete(reelPath);
  const wanted: typeof frames = [];
  const [lagsMs, paceErrorsMs] = [[] as number[], [0]];
  for (const piece of pieces) {
    const source = sourceAt(piece.file.uri);
    const own = source.frames.filter(({ timeMs }) => contains(piece, Math.floor(timeMs)));
    const shown = frames.slice(wanted.length, wanted.length + own.length);
    wanted.push(...own);
    if (own.length === 0 || shown.length < own.length) continue;
    const shiftMs = shown.at(-1)!.timeMs - own.at(-1)!.timeMs;
    paceErrorsMs.push(...own.map(({ timeMs }, n) => Math.abs(shown[n]!.timeMs - timeMs - shiftMs)));
    for (const ms of [own[0]!.timeMs + 10, own.at(-1)!.timeMs - EXCERPT_MS]) {
      const isAudible = Math.abs(source.sound[Math.round((ms * RATE) / 1000)] ?? 0) > 1e-5;
      if (isAudible && ms > own[0]!.timeMs)
        lagsMs.push(lagMs(sound, ms + shiftMs, source.sound, ms));
    }
  }
  return {
    frames,
    shown: frames.map(({ number }) => number),
    wanted: wanted.map(({ number }) => number),
    soundChecks: lagsMs.length,
    worstLagMs: Math.max(0, ...lagsMs.map(Math.abs)),
    /** How far any frame is from its place relative to the others of its piece. */
    worstPaceErrorMs: Math.max(...paceErrorsMs),
  };
}

export type Rgb = readonly [number, number, number];

/** The quarters of the chart, in reading order. */
export const CHART: readonly Rgb[] = [
  [200, 50, 40],
  [40, 170, 70],
  [50, 70, 200],
  [180, 180, 180],
];

/** Half a second of the chart. `filter` turns its RGB into what the file is to hold. */
export function makeChart(path: string, filter: string, args: readonly string[] = []): string {
  const input = ['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-s', '2x2', '-r', '10', '-i', '-'];
  const chain = `scale=320:180:flags=neighbor+full_chroma_inp,${filter}`;
  const pixels = Uint8Array.from(Array.from({ length: 5 }, () => CHART.flat()).flat());
  ffmpeg([...input, '-vf', chain, '-c:v', 'libx264', '-crf', '10', ...args, path], pixels);
  return path;
}

export const inColours = (matrix: string, range: 'tv' | 'pc'): string =>
  `scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p,` +
  `setparams=colorspace=${matrix}:color_primaries=bt709:color_trc=bt709:range=${range}`;

/** White goes to 203 cd/m2, where HDR puts a sheet of paper. */
export const inHdr = (transfer: 'smpte2084' | 'arib-std-b67'): string =>
  `format=gbrp,zscale=tin=bt709:pin=bt709:min=gbr:rin=pc:t=${transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le`;

/** The same file, with the mark that tells players to turn its picture clockwise. */
export function turn(path: string, degrees: number): string {
  const turnedPath = path.replace(/\.mp4$/, `-${degrees}.mp4`);
  const hasOption = String(ffmpeg(['-h', 'full'])).includes('-display_rotation');
  const [before, after] = hasOption
    ? [['-display_rotation', String(-degrees)], []]
    : [[], ['-metadata:s:v', `rotate=${360 - degrees}`]];
  ffmpeg([...before, '-i', path, '-c', 'copy', ...after, turnedPath]);
  return turnedPath;
}

/** The colours that a player shows at points of one frame, given as shares of its width and height. */
export function coloursAt(path: string, points: readonly (readonly number[])[], frame = 0): Rgb[] {
  const size = 40;
  const scale = `scale=${size}:${size}:flags=neighbor+accurate_rnd+full_chroma_int`;
  const output = ['-vf', `select=eq(n\\,${frame}),${scale}`, '-frames:v', '1', '-pix_fmt', 'rgb24'];
  const pixels = ffmpeg(['-i', path, ...output, '-f', 'rawvideo', '-']);
  return points.map(([x, y]) => {
    const at = 3 * (Math.floor(y! * size) * size + Math.floor(x! * size));
    return [pixels[at]!, pixels[at + 1]!, pixels[at + 2]!];
  });
}

export const QUARTERS = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => [x, y]));

/** The largest difference in any channel of any colour. */
export const colourError = (seen: readonly Rgb[], wanted: readonly Rgb[]): number =>
  Math.max(...wanted.flatMap((rgb, n) => rgb.map((value, c) => Math.abs(value - seen[n]![c]!))));

/** A PNG whose left half has a CSS colour, and whose right half is clear. */
export function halfImage(colour: string, width: number, height: number): Uint8Array {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = colour;
  context.fillRect(0, 0, width / 2, height);
  return new Uint8Array(canvas.toBuffer('image/png'));
}
