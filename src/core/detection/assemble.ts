import { BALL_CUES } from './ball-cues';
import { easingFor, videoScoreOf } from './confidence';
import type { CuedStretch } from './cues';
import { decode, type Run } from './decoder';
import { beatsIn, timeOfBeat } from './footage';
import type { RallyModel } from './model';
import { column, excerpt } from './network';
import { doubtfulRuns, evidenceOf, priorsOf, type Odds } from './play';
import { isSideView, serveFrom, serveOddsAt } from './serve';
import { audioScoreOf, judgeSound, withSound } from './sound';
import type { Rally } from './types';

/** Anything shorter, from the toss, is listed as removed. */
const SHORTEST_KEPT = beatsIn(2);
/** A doubtful run that is longer than an ace or a fault is not offered as one. */
const LONGEST_DOUBTFUL = beatsIn(5);
const KEPT_PER_REMOVED = 10;
const SHORTEST_EXCHANGE = beatsIn(4);
const SHORTEST_TIME_IN_AIR = beatsIn(3);

interface Scored extends Run {
  readonly part: CuedStretch;
  readonly videoScore: number;
  /** Null when the sound tells nothing. */
  readonly audioScore: number | null;
}

const beatsOf = ({ from, to }: Run): number => to - from;
const bothScores = ({ audioScore, videoScore }: Scored): number =>
  (audioScore ?? videoScore) + videoScore;
const rounded = (score: number): number => Math.round(score * 1000) / 1000;

/** Whether the ball was plainly played back, which a ball thrown about is not. */
function isExchange(run: Scored): boolean {
  const falls = column(excerpt(run.part.ball, run.from, beatsOf(run)), BALL_CUES.indexOf('falls'));
  const inAir = falls.reduce((sum, share) => sum + share, 0);
  return (
    beatsOf(run) >= SHORTEST_EXCHANGE && (inAir >= SHORTEST_TIME_IN_AIR || run.videoScore > 0.5)
  );
}

/** Decodes by the picture, learns from that what the sound is worth, and decodes again with it. */
function scoredRuns(
  cued: readonly CuedStretch[],
  odds: readonly Odds[],
  sound: Uint8Array | null,
  model: RallyModel,
): { sure: Scored[]; doubtful: Scored[] } {
  const priors = priorsOf(model);
  const seen = odds.map(evidenceOf);
  const seenRuns = seen.map((evidence) => decode(evidence, priors));
  const stretches = cued.map(({ stretch }) => stretch);
  const heard = sound && judgeSound(sound, stretches, seenRuns);

  const found = cued.map((part, index) => {
    const evidence = heard ? withSound(seen[index]!, heard[index]!) : seen[index]!;
    const runs = heard ? decode(evidence, priors) : seenRuns[index]!;
    const score = (run: Run): Scored => {
      const videoScore = videoScoreOf(model.confidence, odds[index]!, run);
      const audioScore = heard ? audioScoreOf(heard[index]!, run) : null;
      return { ...run, part, audioScore, videoScore };
    };
    return { sure: runs.map(score), doubtful: doubtfulRuns(evidence, priors, runs).map(score) };
  });
  return {
    sure: found.flatMap(({ sure }) => sure),
    doubtful: found.flatMap(({ doubtful }) => doubtful),
  };
}

/** From each stretch's odds to the rallies to list, with their scores and serves. */
export function assembleRallies(
  cued: readonly CuedStretch[],
  odds: readonly Odds[],
  sound: Uint8Array | null,
  model: RallyModel,
): Rally[] {
  const { sure, doubtful } = scoredRuns(cued, odds, sound, model);
  // A throw can pass for an ace, but no match consists of aces alone.
  if (!sure.some(isExchange)) return [];

  const kept = sure.filter((run) => beatsOf(run) >= SHORTEST_KEPT);
  const brief = sure.filter((run) => beatsOf(run) < SHORTEST_KEPT);
  const offered = doubtful
    .filter((run) => beatsOf(run) <= LONGEST_DOUBTFUL)
    .sort((a, b) => bothScores(b) - bothScores(a))
    .slice(0, Math.max(0, Math.floor(kept.length / KEPT_PER_REMOVED) - brief.length));

  const listed = [...kept, ...brief, ...offered];
  const serves = listed.map(({ part, from }) => serveOddsAt(model.serve, part, from));
  const sideView = isSideView(serves.slice(0, kept.length));
  const eased = easingFor(kept.map(({ videoScore }) => videoScore));
  return listed
    .map(({ part, from, to, audioScore, videoScore }, index) => ({
      startMs: timeOfBeat(part.stretch, from),
      endMs: timeOfBeat(part.stretch, to),
      kept: index < kept.length,
      audioScore: rounded(audioScore ?? eased(videoScore)),
      videoScore: rounded(eased(videoScore)),
      serve: serveFrom(serves[index] ?? null, sideView),
    }))
    .sort((a, b) => a.startMs - b.startMs);
}
