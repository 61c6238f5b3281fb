import { version } from '../../../../package.json';
import { STEP_MS } from '../../../core/detection/types';
import { hasCode, messageOf } from '../../../core/errors';
import { i18n } from '../../../core/i18n';
import { planItems } from '../../../core/reel/items';
import { bitrateFor } from '../../../core/reel/size';
import type { MediaInfo } from '../../../core/source';
import { totalLength } from '../../../core/span';
import { fromBase64 } from '../../../media/phone/base64';
import {
  ballAgreement,
  brightening,
  motionDifference,
  pairsOf,
  REFERENCE,
  soundDifferenceDb,
} from './compare';
import { exportMixedReel, readMixedReel } from './mixed-reel';
import { repeatAnalysis } from './repeat-analysis';
import { isShaped, openClip, type Outcome, type Setting } from './step';

export interface StepResult extends Outcome {
  readonly title: string;
  readonly tookMs: number;
}

const REEL_SIZE = { width: 1280, height: 720 };
const SEGMENTS = [
  { startMs: 500, endMs: 2500 },
  { startMs: 3500, endMs: 5500 },
];
const REEL_MS = totalLength(SEGMENTS);
/** The steps of the reel that are clear of its cuts. */
const REEL_PAIRS = [...pairsOf(2, 7, 16), ...pairsOf(22, 37, 16)];
const WHITE_BOX = { x: 0, y: 0, width: 320, height: 180 };
const WHITE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAUAAAAC0AQMAAADfKmdSAAAAA1BMVEX///+nxBvIAAAAHklEQVR42u3BMQEAAADCoPVPbQ0PoAAAAAAAAAB+DRzUAAG9+HBKAAAAAElFTkSuQmCC';

const percent = (share: number): string => `${Math.round(share * 100)}%`;

const describe = ({ width, height, durationMs, hasSound }: MediaInfo): string =>
  `${width}×${height}, ${(durationMs / 1000).toFixed(2)} s, ${hasSound ? 'with' : 'no'} sound`;

async function readClip({ engine, files }: Setting): Promise<Outcome> {
  const info = await engine.probe(await files.clip('match'));
  const isIntact = info.headHash === REFERENCE.headHash;
  return {
    passed: isIntact && isShaped(info, REFERENCE, REFERENCE.durationMs),
    detail: `${describe(info)}, ${isIntact ? 'the right' : 'a wrong'} checksum`,
  };
}

async function listFrames({ engine, files }: Setting): Promise<Outcome> {
  const whole = { startMs: 0, endMs: REFERENCE.durationMs };
  const times = await engine.frameTimes(await files.clip('match'), whole);
  const right = REFERENCE.frameMs.filter((time, n) => Math.abs((times[n] ?? NaN) - time) <= 1);
  return {
    passed: right.length === REFERENCE.frameMs.length && times.length === right.length,
    detail: `${right.length} of ${REFERENCE.frameMs.length} frames at the right time`,
  };
}

async function analyseClip({ engine, files, signal }: Setting): Promise<Outcome> {
  const { stepCount } = REFERENCE;
  const steps = { firstStep: 0, stepCount };
  const { picture, sound } = await engine.extractFrames(await files.clip('match'), steps, {
    signal,
  });
  const pairs = pairsOf(0, 0, stepCount);
  const ball = ballAgreement(picture, pairs);
  const movement = motionDifference(picture, pairs);
  const soundDb = sound ? soundDifferenceDb(sound, pairs) : Infinity;
  return {
    passed: ball >= 0.8 && movement <= 0.05 && soundDb <= 1,
    detail: `ball ${percent(ball)} alike, motion ${percent(movement)} off, sound ${soundDb.toFixed(1)} dB off`,
    videoMs: stepCount * STEP_MS,
  };
}

async function exportReel(setting: Setting): Promise<Outcome> {
  const { engine, files, signal } = setting;
  const file = await openClip(setting, 'match');
  const { durationMs, bytes } = await engine.export(
    {
      items: planItems(
        SEGMENTS.map((span) => ({ ...span, file, offsetMs: 0, projectId: '' })),
        REEL_SIZE,
      ),
      ...REEL_SIZE,
      bitrate: bitrateFor(REEL_SIZE, file.fps),
      overlays: [{ startMs: 0, endMs: REEL_MS, box: WHITE_BOX, png: fromBase64(WHITE_PNG) }],
      chapters: [{ startMs: 0, title: 'Check' }],
      fast: false,
      targetUri: await files.newReel(),
    },
    { signal },
  );
  return {
    passed: Math.abs(durationMs - REEL_MS) <= STEP_MS,
    detail: `two cuts with an overlay, ${Math.round(bytes / 1000)} kB`,
    videoMs: REEL_MS,
  };
}

async function readReel({ engine, files, signal }: Setting): Promise<Outcome> {
  const uri = await files.writtenReel();
  const info = await engine.probe(uri);
  const steps = { firstStep: 0, stepCount: REEL_MS / STEP_MS };
  const { picture, sound } = await engine.extractFrames(uri, steps, { signal });
  const movement = motionDifference(picture, REEL_PAIRS);
  const soundDb = sound ? soundDifferenceDb(sound, REEL_PAIRS) : Infinity;
  const covered = (WHITE_BOX.width * WHITE_BOX.height) / (REEL_SIZE.width * REEL_SIZE.height);
  const { expected, found } = brightening(picture, REEL_PAIRS, covered);
  const hasOverlay = found >= expected / 2 && found <= expected * 2;
  return {
    passed: isShaped(info, REEL_SIZE, REEL_MS) && movement <= 0.1 && soundDb <= 2.5 && hasOverlay,
    detail:
      `${describe(info)}, motion ${percent(movement)} off, sound ${soundDb.toFixed(1)} dB off, ` +
      `overlay ${hasOverlay ? 'seen' : 'not seen, or the brightness is wrong'}`,
  };
}

type Step = readonly [title: string, run: (setting: Setting) => Promise<Outcome>];

export const checkSteps = (): readonly Step[] => [
  [i18n.t('Read the clip'), readClip],
  [i18n.t('List its frames'), listFrames],
  [i18n.t('Analyse it'), analyseClip],
  [i18n.t('Analyse it again and again'), repeatAnalysis],
  [i18n.t('Export a reel'), exportReel],
  [i18n.t('Read the reel back'), readReel],
  [i18n.t('Export a mixed reel'), exportMixedReel],
  [i18n.t('Read the mixed reel back'), readMixedReel],
];

/** With the platform's own words, which are what a developer needs from a report. */
function failureOf(error: unknown): Outcome {
  const cause = error instanceof Error && error.cause ? ` (${messageOf(error.cause)})` : '';
  return { passed: false, detail: `${messageOf(error)}${cause}` };
}

/** Runs every step, whether or not the one before passed. Rejects only when it is cancelled. */
export async function runCheck(
  setting: Setting,
  onStep: (result: StepResult) => void,
): Promise<void> {
  try {
    for (const [title, step] of checkSteps()) {
      const startedAt = performance.now();
      const outcome = await step(setting).catch((error: unknown) => {
        if (hasCode(error, 'cancelled')) throw error;
        return failureOf(error);
      });
      onStep({ title, ...outcome, tookMs: performance.now() - startedAt });
    }
  } finally {
    await setting.files.discardReel();
  }
}

export function timingOf({ tookMs, videoMs }: StepResult): string {
  const speed = videoMs ? `, ${(videoMs / tookMs).toFixed(1)}× real time` : '';
  return `${(tookMs / 1000).toFixed(2)} s${speed}`;
}

export const reportOf = (deviceName: string, results: readonly StepResult[]): string =>
  [
    `VolleyReel ${version} on ${deviceName}`,
    ...results.map(
      (step) =>
        `${step.passed ? 'OK' : 'FAILED'} ${step.title}: ${step.detail} (${timingOf(step)})`,
    ),
  ].join('\n');
