import type { Evidence, Run } from './decoder';
import { FRAME_STEPS, frameAt, framesIn, type Stretch } from '../footage';
import { logitOf, maxOver, meanOver, quantile, sigmoid, sumOver } from '../../maths';
import { forEachIndex, mapSliced, type Sliced } from '../../slices';
import { crowdBandDb, impactLevelDb, impactRiseDb } from '../features/rows';
import { findWhistles } from '../features/whistle';
import { joined } from '../network';

const IMPACT_RISE_DB = 9;
const CHEER_RISE_DB = 3;
/** A sign counts once it is this many standard deviations more common at rallies than by chance. */
const SIGNIFICANCE = 3;
/** Imaginary rallies at which a sign is as common as anywhere, so a few real ones prove little. */
const PRIOR_RALLIES = 2;
/** Sound starts from the picture's logit, but from no more than this, so that it can disagree. */
const MOST_PRIOR_LOGIT = 1.5;
/** The share of a sign's logit that moves the decoder; signs are not independent of each other. */
const SOUND_WEIGHT = 0.5;

/** One value a frame. */
interface Heard {
  /** 1 where a whistle begins. */
  readonly whistles: Float32Array;
  /** 1 where there is a knock that is loud for this recording. */
  readonly impacts: Float32Array;
  readonly crowdDb: Float32Array;
}

/** Something that may be heard around one bound of a rally. */
interface Sign {
  readonly bound: 'start' | 'end';
  readonly isHeard: (heard: Heard, frame: number) => boolean;
}

const within =
  (kind: 'whistles' | 'impacts', fromS: number, toS: number): Sign['isHeard'] =>
  (heard, frame) =>
    maxOver(heard[kind], frame + framesIn(fromS), frame + framesIn(toS)) > 0;

const CHEER_FRAMES = framesIn(2);

const SIGNS: readonly Sign[] = [
  { bound: 'start', isHeard: within('whistles', -5, 0.4) },
  { bound: 'start', isHeard: within('impacts', 0.4, 2) },
  { bound: 'end', isHeard: within('whistles', -0.4, 1.2) },
  { bound: 'end', isHeard: within('impacts', -1.4, 0.4) },
  {
    bound: 'end',
    isHeard: ({ crowdDb }, frame) =>
      meanOver(crowdDb, frame, frame + CHEER_FRAMES) -
        meanOver(crowdDb, frame - CHEER_FRAMES, frame) >
      CHEER_RISE_DB,
  },
];

function* tabulate(length: number, valueAt: (index: number) => number): Sliced<Float32Array> {
  const values = new Float32Array(length);
  yield* forEachIndex(length, (index) => (values[index] = valueAt(index)));
  return values;
}

function* listen(sound: Uint8Array, stretches: readonly Stretch[]): Sliced<Heard[]> {
  const perFrame = (stretch: Stretch, valueAt: (step: number) => number): Sliced<Float32Array> =>
    tabulate(stretch.frameCount, (frame) => {
      const step = stretch.firstStep + frame * FRAME_STEPS;
      return Math.max(valueAt(step), valueAt(step + 1));
    });
  const levels = yield* mapSliced(stretches, (stretch) =>
    perFrame(stretch, (step) => impactLevelDb(sound, step)),
  );
  const loud = quantile(joined(levels), 0.75);
  return yield* mapSliced(stretches, function* (stretch) {
    const { firstStep, frameCount } = stretch;
    const whistles = new Float32Array(frameCount);
    const endStep = firstStep + frameCount * FRAME_STEPS;
    yield;
    for (const { startMs } of findWhistles(sound, firstStep, endStep)) {
      whistles[frameAt(stretch, startMs)] = 1;
    }
    return {
      whistles,
      impacts: yield* perFrame(stretch, (step) =>
        Number(impactRiseDb(sound, step) > IMPACT_RISE_DB && impactLevelDb(sound, step) > loud),
      ),
      crowdDb: yield* perFrame(stretch, (step) => crowdBandDb(sound, step)),
    };
  });
}

/** For each bound of a stretch, the logit by sound alone that a rally starts or ends there. */
export type SoundLogits = Pick<Evidence, 'start' | 'end'>;

/**
 * Learns what this recording's rallies sound like, from `runs` that the picture found in each
 * stretch. Null when no sign goes with them: no referee, everyone's referees, music or wind.
 */
export function* judgeSound(
  sound: Uint8Array,
  stretches: readonly Stretch[],
  runs: readonly (readonly Run[])[],
): Sliced<SoundLogits[] | null> {
  const heard = yield* listen(sound, stretches);
  const logits = stretches.map(({ frameCount }) => ({
    start: new Float32Array(frameCount + 1),
    end: new Float32Array(frameCount + 1),
  }));
  let isTelling = false;
  for (const { bound, isHeard } of SIGNS) {
    const marks = yield* mapSliced(logits, ({ start }, index) =>
      tabulate(start.length, (frame) => Number(isHeard(heard[index]!, frame))),
    );
    const atRallies = runs.flatMap((found, index) =>
      found.map((run) => marks[index]![bound === 'start' ? run.from : run.to]!),
    );
    const [hits, count] = [sumOver(atRallies), atRallies.length];
    const byChance =
      (marks.reduce((sum, mark) => sum + sumOver(mark), 0) + 1) /
      (marks.reduce((sum, mark) => sum + mark.length, 0) + 2);
    const spread = Math.sqrt(count * byChance * (1 - byChance));
    if (hits < 3 || hits - count * byChance < SIGNIFICANCE * spread) continue;

    isTelling = true;
    const atRally = (hits + PRIOR_RALLIES * byChance) / (count + PRIOR_RALLIES);
    const [present, absent] = [
      Math.log(atRally / byChance),
      Math.log((1 - atRally) / (1 - byChance)),
    ];
    marks.forEach((mark, index) =>
      mark.forEach(
        (isMarked, frame) => (logits[index]![bound][frame]! += isMarked ? present : absent),
      ),
    );
  }
  return isTelling ? logits : null;
}

/** Sound moves bounds and settles close calls. */
export function withSound(evidence: Evidence, logits: SoundLogits): Evidence {
  const add = (bound: keyof SoundLogits): Float32Array =>
    evidence[bound].map((value, frame) => value + SOUND_WEIGHT * logits[bound][frame]!);
  return { play: evidence.play, start: add('start'), end: add('end') };
}

export const audioScoreOf = (logits: SoundLogits, { from, to }: Run, videoScore: number): number =>
  sigmoid(Math.min(MOST_PRIOR_LOGIT, logitOf(videoScore)) + logits.start[from]! + logits.end[to]!);
