import { writeFileSync } from 'node:fs';
import type { AudioRequest, VideoRequest } from '../../../src/media/phone/binding';
import { ffmpeg } from '../../support/ffmpeg';
import { renderFrames } from './render';

// ffmpeg in the place of a phone's encoders, on real recordings.

const SAMPLES_A_MS = 48;

/** An expression for the Nth value. It halves the list, because ffmpeg refuses a long sum. */
function lookUp(values: readonly number[], first = 0): string {
  if (values.length === 1) return String(values[0]);
  const half = values.length >> 1;
  const [before, after] = [values.slice(0, half), values.slice(half)];
  return `if(lt(N,${first + half}),${lookUp(before, first)},${lookUp(after, first + half)})`;
}

export async function encodeVideo(
  request: VideoRequest,
  x264: readonly string[] = [],
): Promise<string> {
  const { width, height, targetUri } = request;
  const frames = await renderFrames(request);
  // As on both phones, the track begins with its first frame.
  const ticks = frames.map(({ timeMs }) => Math.round(90 * (timeMs - frames[0]!.timeMs)));
  const script = `${targetUri}.filter`;
  writeFileSync(script, `settb=1/90000,setpts='${lookUp(ticks)}',setrange=tv,format=yuv420p`);
  const input = ['-f', 'rawvideo', '-pix_fmt', 'yuv420p', '-s', `${width}x${height}`, '-i', '-'];
  const clock = ['-vsync', 'passthrough', '-enc_time_base', '1/90000'];
  const encoder = ['-c:v', 'libx264', '-preset', 'superfast', '-crf', '16', ...x264];
  const grey = Buffer.alloc((width * height) / 2, 128);
  const place = ['-metadata', 'location=+52.5000+013.4000/'];
  ffmpeg(
    [...input, '-filter_script:v', script, ...clock, ...encoder, ...place, targetUri],
    Buffer.concat(frames.flatMap(({ luma }) => [luma, grey])),
  );
  return targetUri;
}

function leftChannelOf(path: string): Float32Array {
  const bytes = ffmpeg(['-i', path, '-af', 'pan=mono|c0=c0', '-ar', '48000', '-f', 'f32le', '-']);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Leaves out the fades, which the checks of the Kotlin and the Swift cover. */
export function encodeAudio({ targetUri, stretches }: AudioRequest): string {
  const uris = new Set(stretches.map(({ uri }) => uri));
  const sounds = new Map(
    [...uris].map((uri) => [uri, uri ? leftChannelOf(uri) : new Float32Array()]),
  );
  const blocks = stretches.map(({ uri, startMs, endMs }) => {
    const block = new Float32Array((endMs - startMs) * SAMPLES_A_MS);
    block.set(sounds.get(uri)!.subarray(startMs * SAMPLES_A_MS, endMs * SAMPLES_A_MS));
    return new Uint8Array(block.buffer);
  });
  const input = ['-f', 'f32le', '-ar', '48000', '-ac', '1', '-i', '-'];
  ffmpeg(
    [...input, '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '96k', targetUri],
    Buffer.concat(blocks),
  );
  return targetUri;
}
