/*
 * Writes the reference values of "Check this device" from the current graphs. Run it whenever the
 * graphs change. With `--clip` it first makes the two clips anew, which needs ffmpeg.
 */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { STEP_MS } from '../src/core/detection/types';
import { createNodeEngine } from '../src/media/node/engine';

const CLIP = 'assets/device-check/clip.mp4';

if (process.argv.includes('--clip')) {
  // 1080p30 with B-frames, as phones record, so that the speeds mean something.
  const options = `-v error -y -ss 5 -t 6 -i assets/sample/simulated-match.mp4 -map_metadata -1
    -vf scale=1920:1080,fps=30 -c:v libx264 -preset slow -crf 36 -g 60 -pix_fmt yuv420p
    -c:a aac -ar 48000 -ac 2 -b:a 64k -movflags +faststart ${CLIP}`;
  execFileSync('ffmpeg', options.split(/\s+/));

  // Stored on its side, with the quarter white that is the top left once it is upright.
  const picture = `-v error -f lavfi -i color=gray:size=320x180:rate=25:duration=1
    -vf drawbox=0:90:160:90:white:fill -c:v libx264 -bf 0 -pix_fmt yuv420p -f h264 -`;
  const input = execFileSync('ffmpeg', picture.split(/\s+/));
  const turning = `-v error -y -r 25 -f h264 -i - -c copy -metadata:s:v rotate=270
    -movflags +faststart assets/device-check/turned.mp4`;
  execFileSync('ffmpeg', turning.split(/\s+/), { input });
}

const engine = createNodeEngine();
const { durationMs, width, height, headHash } = await engine.probe(CLIP);
const frameMs = await engine.frameTimes(CLIP, { startMs: 0, endMs: durationMs });
const stepCount = Math.floor(durationMs / STEP_MS);
const { picture, sound } = await engine.extractFrames(CLIP, { firstStep: 0, stepCount });
await engine.close();

const base64 = (rows: Uint8Array | null): string => Buffer.from(rows ?? []).toString('base64');
const reference = {
  ...{ durationMs, width, height, headHash, stepCount, frameMs },
  picture: base64(picture),
  sound: base64(sound),
};
writeFileSync('assets/device-check/reference.json', `${JSON.stringify(reference)}\n`);
