import { brightness, GRID_CELLS, motion } from '../../../core/detection/features/rows';
import { STEP_MS } from '../../../core/detection/types';
import { layOut } from '../../../core/reel/graphics/graphic';
import { planItems, type Crop } from '../../../core/reel/items';
import { bitrateFor } from '../../../core/reel/size';
import { contains, lengthOf } from '../../../core/span';
import { motionDifference, pairsOf, soundDifferenceDb } from './compare';
import { isShaped, openClip, type Outcome, type Setting } from './step';

/* A reel of the turned clip under a moving crop, a still with a caption, and then the match. */

const SIZE = { width: 640, height: 360 };
const TURNED = { startMs: 0, endMs: 1000 };
/** The still is so long that a phone encodes the footage after it as a second part, and joins the two. */
const STILL = { startMs: 1000, endMs: 8200 };
const CAPTION = { startMs: 1500, endMs: STILL.endMs };
const FOOTAGE = { startMs: 8200, endMs: 10_200 };
const FOOTAGE_FROM_MS = 3500;

/** Shows the clip's white quarter, and then the grey one opposite. */
const CROP: Crop = {
  fills: false,
  zoom: 2,
  centreAt: (clipMs) => (clipMs < 500 ? { x: 0.25, y: 0.25 } : { x: 0.75, y: 0.75 }),
};
const LUMA = { black: 16, grey: 126, white: 235 };
const LUMA_TOLERANCE = 8;
/** The upright clip is 9:16, so it covers this much of the reel's picture. */
const COVERED = (9 / 16) ** 2;

export async function exportMixedReel(setting: Setting): Promise<Outcome> {
  const [match, turned] = [await openClip(setting, 'match'), await openClip(setting, 'turned')];
  const painter = await setting.loadPainter();
  const caption = { kind: 'caption', text: 'A caption, to be seen', board: null } as const;
  const { box, shapes } = layOut(caption, SIZE, painter.measure);
  const sources = [
    { file: turned, ...TURNED, crop: CROP },
    { file: match, startMs: 2000, endMs: 2001, holdMs: lengthOf(STILL) },
    { file: match, startMs: FOOTAGE_FROM_MS, endMs: FOOTAGE_FROM_MS + lengthOf(FOOTAGE) },
  ].map((source) => ({ ...source, offsetMs: 0, projectId: source.file.name }));
  const { durationMs, bytes } = await setting.engine.export(
    {
      items: planItems(sources, SIZE),
      ...SIZE,
      bitrate: bitrateFor(SIZE, match.fps),
      overlays: [{ ...CAPTION, box, png: await painter.paint(box, shapes) }],
      chapters: [],
      fast: false,
      targetUri: await setting.files.newReel(),
    },
    { signal: setting.signal },
  );
  return {
    passed: Math.abs(durationMs - FOOTAGE.endMs) <= STEP_MS,
    detail: `two recordings, a crop, a still and a caption, ${Math.round(bytes / 1000)} kB`,
    videoMs: FOOTAGE.endMs,
  };
}

const HALF = GRID_CELLS / 2;
const [UPPER, LOWER] = [0, HALF];

/** The most that any cell moves at these steps, in the half of the picture that begins at `firstCell`. */
const movement = (picture: Uint8Array, steps: readonly number[], firstCell: number): number =>
  Math.max(
    ...steps.flatMap((step) =>
      Array.from({ length: HALF }, (_, n) => motion(picture, step, firstCell + n)),
    ),
  );

export async function readMixedReel({ engine, files, signal }: Setting): Promise<Outcome> {
  const uri = await files.writtenReel();
  const info = await engine.probe(uri);
  const twoSecondsFrom = (startMs: number) =>
    engine.extractFrames(uri, { firstStep: startMs / STEP_MS, stepCount: 20 }, { signal });
  const [{ picture }, footage] = [await twoSecondsFrom(0), await twoSecondsFrom(FOOTAGE.startMs)];
  const times = await engine.frameTimes(uri, { startMs: 0, endMs: FOOTAGE.endMs + STEP_MS });

  const shows = (step: number, luma: number): boolean =>
    Math.abs(brightness(picture, step) - LUMA.black - COVERED * (luma - LUMA.black)) <=
    LUMA_TOLERANCE;
  // The caption is all that changes while the picture stands still.
  const appearing = [CAPTION.startMs / STEP_MS - 1, CAPTION.startMs / STEP_MS];
  const [upper, lower] = [movement(picture, appearing, UPPER), movement(picture, appearing, LOWER)];
  const atRest = Math.max(...[UPPER, LOWER].map((half) => movement(picture, [12, 18], half)));
  const pairs = pairsOf(2, FOOTAGE_FROM_MS / STEP_MS + 2, 16);
  const early = { startMs: FOOTAGE.startMs - 2, endMs: Infinity };
  const footageTimes = times.filter((time) => contains(early, time));
  const findings = Object.entries({
    size: isShaped(info, SIZE, FOOTAGE.endMs),
    crop: shows(2, LUMA.white) && shows(7, LUMA.grey),
    still: atRest <= 0.1,
    caption: lower > Math.max(upper, atRest) + 0.1,
    'frames after the join':
      footageTimes.length === 60 &&
      footageTimes.every((time, n) => Math.abs(time - FOOTAGE.startMs - (1000 * n) / 30) <= 2) &&
      motionDifference(footage.picture, pairs) <= 0.2,
    'sound after the join': !!footage.sound && soundDifferenceDb(footage.sound, pairs) <= 2.5,
  });
  return {
    passed: findings.every(([, isRight]) => isRight),
    detail: findings.map(([name, isRight]) => `${name} ${isRight ? 'right' : 'WRONG'}`).join(', '),
  };
}
