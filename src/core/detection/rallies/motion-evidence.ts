import type { Area } from '../../project';
import { framesIn, MOTION_CELLS, MOTION_COLUMNS, type Stretch } from '../footage';
import { clamp, meanOver, movingMean, sigmoid, sumOver } from '../../maths';
import { forEachIndex, mapPausing, mapSliced, type Sliced } from '../../slices';
import { joined, seriesOf } from '../network';
import { isOver } from '../tracking/main-court';
import type { Logits } from './logits';
import { predictOutOfFold } from './ridge';

/**
 * Motion has no meaning of its own: in one hall play is the busiest time, and in another the crowd
 * moves between points. So a regression learns, cell by cell, which motion goes with the rallies
 * that the ball shows in this recording. It counts only as far as it foretells rallies that it was
 * not fitted to.
 *
 * Each value is in standard deviations, times that worth. All are zero where motion tells nothing.
 */
export interface MotionEvidence {
  readonly play: Float32Array;
  readonly beforeServe: Float32Array;
  readonly afterPoint: Float32Array;
}

/** The regression reads means over this many frames, which it calls a row. */
const ROW_FRAMES = framesIn(0.8);
const rowsIn = (seconds: number): number => Math.round(framesIn(seconds) / ROW_FRAMES);

/** A longer recording is fitted in sections, because cameras are moved and crowds come and go. */
const LONGEST_SECTION = rowsIn(15 * 60);
/** How long the wait before a serve and the reaction to a point are taken to last, in frames. */
const PHASE = framesIn(3);
/** Rows this far apart count as independent. */
const INDEPENDENT = rowsIn(4);
/** A correlation earns nothing until it is this many standard errors above zero. */
const SIGNIFICANCE = 1.5;
/**
 * The ball must show this much play with at least this chance. Otherwise there is nothing to learn
 * from, and motion would only make a rally of whatever looks least unlike one.
 */
const PLAIN_PLAY = { chance: 0.8, rows: rowsIn(4), share: 0.02 };
/** Keeps the flicker of a still cell from being stretched into motion. */
const LEAST_SPREAD = 0.02;
/** In standard deviations. One person at the lens is not a team. */
const MOST_DEVIATION = 2.5;

/** One column of a series that is `width` wide, as a mean for each row. */
function toRows(values: Float32Array, column = 0, width = 1): Float32Array {
  const frameCount = values.length / width;
  const rows = new Float32Array(Math.ceil(frameCount / ROW_FRAMES));
  for (let row = 0, frame = 0; row < rows.length; row++) {
    const count = Math.min(ROW_FRAMES, frameCount - frame);
    let sum = 0;
    for (let left = count; left > 0; left--) sum += values[frame++ * width + column]!;
    rows[row] = sum / count;
  }
  return rows;
}

const toFrames = (rows: Float32Array, frameCount: number): Float32Array =>
  movingMean(
    new Float32Array(frameCount).map((_, frame) => rows[Math.floor(frame / ROW_FRAMES)]!),
    1,
  );

function standardised(values: Float32Array, leastSpread: number): Float32Array {
  const mean = meanOver(values, 0, values.length);
  let squares = 0;
  for (let at = 0; at < values.length; at++) squares += (values[at]! - mean) ** 2;
  const spread = Math.max(leastSpread, Math.sqrt(squares / values.length));
  const result = new Float32Array(values.length);
  for (let at = 0; at < values.length; at++) {
    result[at] = clamp((values[at]! - mean) / spread, -MOST_DEVIATION, MOST_DEVIATION);
  }
  return result;
}

function centred(values: Float32Array): Float32Array {
  const mean = meanOver(values, 0, values.length);
  return values.map((value) => value - mean);
}

/** The prediction in standard deviations, scaled by how well it correlates with its target. */
function earned(predicted: Float32Array, target: Float32Array): Float32Array {
  const [scores, truths] = [standardised(predicted, 1e-4), standardised(target, 1e-4)];
  const correlation = sumOver(scores.map((score, at) => score * truths[at]!)) / scores.length;
  const byChance = SIGNIFICANCE / Math.sqrt(scores.length / INDEPENDENT);
  const worth = Math.max(0, correlation - byChance);
  return scores.map((score) => worth * score);
}

/** The first target is the chance of play. */
function* fitSection(
  inputs: readonly Float32Array[],
  targets: readonly Float32Array[],
): Sliced<Float32Array[]> {
  const { length } = targets[0]!;
  const plainRows = targets[0]!.filter((chance) => chance >= PLAIN_PLAY.chance).length;
  if (plainRows < Math.max(PLAIN_PLAY.rows, PLAIN_PLAY.share * length)) {
    return targets.map(() => new Float32Array(length));
  }
  const zeroMean = targets.map(centred);
  const predictions = yield* predictOutOfFold(
    seriesOf(yield* mapPausing(inputs, (values) => standardised(values, LEAST_SPREAD))),
    zeroMean,
    {
      penalty: 0.2 + (0.5 * inputs.length) / (length / INDEPENDENT),
      foldCount: 5,
      blockLength: rowsIn(14),
    },
  );
  return predictions.map((predicted, at) => earned(predicted, zeroMean[at]!));
}

/** By the ball alone: the chance of play, of a toss just ahead, and of a dead ball just past. */
function* targetsOf({ play, toss, dead }: Logits): Sliced<Float32Array[]> {
  const [tosses, deadBalls] = [toss.map(sigmoid), dead.map(sigmoid)];
  const [tossAhead, deadBallPast] = [new Float32Array(play.length), new Float32Array(play.length)];
  yield* forEachIndex(play.length, (frame) => {
    tossAhead[frame] = sumOver(tosses, frame, frame + PHASE);
    deadBallPast[frame] = sumOver(deadBalls, frame - PHASE, frame);
  });
  return [play.map(sigmoid), tossAhead, deadBallPast].map((values) => toRows(values));
}

/** Every cell, less those outside a drawn court. */
const cellsWithin = (area: Area | null): number[] =>
  Array.from({ length: MOTION_CELLS }, (_, index) => index).filter((cell) => {
    const x = ((cell % MOTION_COLUMNS) + 0.5) / MOTION_COLUMNS;
    const y = (Math.floor(cell / MOTION_COLUMNS) + 0.5) / (MOTION_CELLS / MOTION_COLUMNS);
    return !area || isOver(area, x, y);
  });

/** For each stretch, given its logits by the ball alone. Null when motion was not recorded. */
export function* motionEvidence(
  stretches: readonly Stretch[],
  logits: readonly Logits[],
  area: Area | null,
): Sliced<MotionEvidence[] | null> {
  const motions = stretches.flatMap(({ motion }) => motion ?? []);
  if (motions.length === 0) return null;
  const inputs = yield* mapPausing(cellsWithin(area), (cell) =>
    joined(motions.map(({ values, width }) => toRows(values, cell, width))),
  );
  inputs.push(joined(stretches.map(({ panning }) => toRows(panning))));
  const byStretch = yield* mapSliced(logits, targetsOf);
  const targets = byStretch[0]!.map((_, at) => joined(byStretch.map((own) => own[at]!)));

  const { length } = targets[0]!;
  const sectionLength = Math.ceil(length / Math.ceil(length / LONGEST_SECTION));
  const sections: Float32Array[][] = [];
  for (let from = 0; from < length; from += sectionLength) {
    const cut = (values: Float32Array): Float32Array => values.subarray(from, from + sectionLength);
    sections.push(yield* fitSection(inputs.map(cut), targets.map(cut)));
  }
  const whole = targets.map((_, at) => joined(sections.map((section) => section[at]!)));

  let firstRow = 0;
  return yield* mapPausing(stretches, ({ frameCount }) => {
    const [play, beforeServe, afterPoint] = whole.map((rows) =>
      toFrames(rows.subarray(firstRow), frameCount),
    );
    firstRow += Math.ceil(frameCount / ROW_FRAMES);
    return { play: play!, beforeServe: beforeServe!, afterPoint: afterPoint! };
  });
}
