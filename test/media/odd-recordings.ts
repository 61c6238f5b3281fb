import { readFileSync, writeFileSync } from 'node:fs';
import { ffmpeg, frameNumberIn, makeVideo, readSamples } from '../support/ffmpeg';
import { NOISE } from './export-witness';

/** Six seconds of numbered frames and noise, with a key frame each second. */
export const makePlain = (path: string): string =>
  makeVideo(path, {
    seconds: 6,
    sound: NOISE,
    videoArgs: ['-sc_threshold', '0'],
  });

export function remux(from: string, to: string, ...args: string[]): string {
  ffmpeg(['-i', from, '-c', 'copy', ...args, to]);
  return to;
}

export function rewrite(from: string, to: string, change: (bytes: Buffer) => Uint8Array): string {
  writeFileSync(to, change(readFileSync(from)));
  return to;
}

/** As `cat` joins them. */
export function concatenate(to: string, ...paths: string[]): string {
  writeFileSync(to, Buffer.concat(paths.map((path) => readFileSync(path))));
  return to;
}

/** Replaces bytes in an index that comes last, and corrects the sizes of the boxes around them. */
export function spliceIndex(
  bytes: Buffer,
  at: number,
  length: number,
  added: Buffer,
  parents: string[],
): Buffer {
  for (const type of parents) {
    const sizeAt = bytes.lastIndexOf(type, at) - 4;
    bytes.writeUInt32BE(bytes.readUInt32BE(sizeAt) + added.length - length, sizeAt);
  }
  return Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + length)]);
}

/** A MOV that shows only these seconds of another, in this order, as QuickTime Player saves one. */
export const withEdits = (
  from: string,
  to: string,
  kept: [fromS: number, toS: number, speed?: number][],
): string =>
  rewrite(remux(from, to), to, (bytes) => {
    for (let at = bytes.indexOf('moov'); (at = bytes.indexOf('elst', at + 4)) > 0;) {
      const ticks = bytes.readUInt32BE(bytes.indexOf('mdhd', at) + 16);
      const delay = bytes.readUInt32BE(at + 16);
      const words = kept.flatMap(([fromS, toS, speed = 1]) => [
        (1000 * (toS - fromS)) / speed,
        delay + fromS * ticks,
        0x10000 * speed,
      ]);
      const list = Buffer.alloc(4 + 4 * words.length);
      [kept.length, ...words].forEach((word, n) => list.writeUInt32BE(Math.round(word), 4 * n));
      bytes = spliceIndex(bytes, at + 8, 16, list, ['elst', 'edts', 'trak', 'moov']);
    }
    return bytes;
  });

export const withSilentFirstTrack = (from: string, to: string, ...args: string[]): string => {
  const inputs = ['-i', from, '-f', 'lavfi', '-t', '6', '-i', 'anullsrc=r=48000'];
  const maps = ['0:v', '1:a', '0:a'].flatMap((stream) => ['-map', stream]);
  ffmpeg([
    ...inputs,
    ...maps,
    '-c',
    'copy',
    '-c:a:0',
    'aac',
    '-disposition:a:0',
    'default',
    ...args,
    to,
  ]);
  return to;
};

/** A second of white at 160x90, and then a second of white at another size, in one track. */
export function withSizeChange(to: string, size: { width: number; height: number }): string {
  const white = { seconds: 1, sound: null, filter: 'geq=lum=235:cb=128:cr=128' };
  const first = makeVideo(`${to}.1.ts`, white);
  const second = makeVideo(`${to}.2.ts`, { ...white, ...size });
  return remux(concatenate(`${to}.ts`, first, second), to);
}

/** A bar that crosses the picture, and has moved on between the two fields of each frame. */
export function makeInterlaced(path: string): string {
  const bar = "geq=lum='if(between(X-4*N,0,20),235,16)':cb=128:cr=128";
  const filter = `${bar},tinterlace=interleave_top,setfield=tff`;
  const videoArgs = ['-flags', '+ildct+ilme', '-crf', '10', '-g', '5'];
  return makeVideo(path, { seconds: 0.6, fps: 50, height: 96, sound: null, filter, videoArgs });
}

/** How many samples of a frame differ sharply from both the one above and the one below. */
export const combed = (luma: Uint8Array, width: number): number =>
  luma.filter((value, n) => (value - luma[n - width]!) * (value - luma[n + width]!) > 80 ** 2)
    .length;

export const numbersFrom = (first: number, end: number): number[] =>
  Array.from({ length: end - first }, (_, n) => first + n);

/** How alike a tenth of a second of two sounds is, from -1 to 1, at the best shift of up to 25 ms. */
function likeness(a: Float32Array, aS: number, b: Float32Array, bS: number): number {
  const dot = (x: Float32Array, y: Float32Array): number => {
    let sum = 0;
    for (let n = 0; n < x.length; n++) sum += x[n]! * y[n]!;
    return sum;
  };
  const excerpt = (of: Float32Array, at: number): Float32Array => of.subarray(at, at + 800);
  const own = excerpt(a, Math.round(aS * 8000));
  const scores = numbersFrom(-200, 201).map((shift) => {
    const other = excerpt(b, Math.round(bS * 8000) + shift);
    return dot(own, other) / Math.sqrt(dot(own, own) * dot(other, other)) || 0;
  });
  return Math.max(...scores);
}

const sourceSounds = new Map<string, Float32Array>();

/** The frames of a reel of the plain video, and the least likeness of its sound to theirs. */
export function watch(reel: string, plain: string): { numbers: number[]; likeness: number } {
  if (!sourceSounds.has(plain)) sourceSounds.set(plain, readSamples(plain, { sampleRate: 8000 }));
  // One run of ffmpeg for both, since starting it is most of the cost.
  const sound = [
    '-map',
    '0:a:0',
    '-af',
    'aresample=8000:async=1:first_pts=0',
    '-ac',
    '1',
    '-f',
    'f32le',
  ];
  const picture = [
    '-map',
    '0:v:0',
    '-s',
    '64x2',
    '-vsync',
    'passthrough',
    '-pix_fmt',
    'gray',
    '-f',
    'rawvideo',
  ];
  const rows = ffmpeg(['-threads', '1', '-i', reel, ...sound, `${reel}.raw`, ...picture, '-']);
  const heard = new Float32Array(new Uint8Array(readFileSync(`${reel}.raw`)).buffer);
  const numbers = numbersFrom(0, rows.length / 128).map((n) =>
    frameNumberIn(rows.subarray(128 * n, 128 * n + 64)),
  );
  const scores = [5, numbers.length - 8].map((n) =>
    likeness(heard, n / 30, sourceSounds.get(plain)!, numbers[n]! / 30),
  );
  return { numbers, likeness: Math.min(...scores) };
}
