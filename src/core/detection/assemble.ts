import { lengthOf } from '../span';
import { videoScoreOf } from './confidence';
import type { CuedStretch } from './cues';
import { decode, type Run } from './decoder';
import { timeOfBeat } from './footage';
import type { RallyModel } from './model';
import { doubtfulRuns, evidenceOf, priorsOf, type Odds } from './play';
import { isSideView, serveFrom, serveOddsAt } from './serve';
import { audioScoreOf, judgeSound, withSound } from './sound';
import type { Rally } from './types';

/** Anything shorter, from the toss, is listed as removed. */
const SHORTEST_KEPT_MS = 2000;
/** A doubtful run that is longer than an ace or a fault is not offered as one. */
const LONGEST_DOUBTFUL_MS = 5000;
const KEPT_PER_REMOVED = 10;

const rounded = (score: number): number => Math.round(score * 1000) / 1000;

/** From each stretch's odds to its rallies, with their scores and serves. */
export function assembleRallies(
  cued: readonly CuedStretch[],
  odds: readonly Odds[],
  sound: Uint8Array | null,
  model: RallyModel,
): Rally[] {
  const priors = priorsOf(model);
  const seen = odds.map(evidenceOf);
  const seenRuns = seen.map((evidence) => decode(evidence, priors));
  const stretches = cued.map(({ stretch }) => stretch);
  const heard = sound && judgeSound(sound, stretches, seenRuns);

  const listed = cued.flatMap((part, index) => {
    const evidence = heard ? withSound(seen[index]!, heard[index]!) : seen[index]!;
    const runs = heard ? decode(evidence, priors) : seenRuns[index]!;
    const describe = (run: Run, isDoubtful: boolean) => {
      const span = {
        startMs: timeOfBeat(part.stretch, run.from),
        endMs: timeOfBeat(part.stretch, run.to),
      };
      const videoScore = videoScoreOf(model.confidence, odds[index]!, run);
      const audioScore = heard ? audioScoreOf(heard[index]!, run) : videoScore;
      const kept = !isDoubtful && lengthOf(span) >= SHORTEST_KEPT_MS;
      const serveOdds = serveOddsAt(model.serve, part, run.from);
      return { span, kept, isDoubtful, audioScore, videoScore, serveOdds };
    };
    return [
      ...runs.map((run) => describe(run, false)),
      ...doubtfulRuns(evidence, priors, runs).map((run) => describe(run, true)),
    ];
  });

  const sure = listed.filter(({ isDoubtful }) => !isDoubtful);
  const kept = sure.filter((rally) => rally.kept);
  const room = Math.floor(kept.length / KEPT_PER_REMOVED) - (sure.length - kept.length);
  const offered = listed
    .filter(({ isDoubtful, span }) => isDoubtful && lengthOf(span) <= LONGEST_DOUBTFUL_MS)
    .sort((a, b) => b.audioScore + b.videoScore - a.audioScore - a.videoScore)
    .slice(0, Math.max(0, room));
  const sideView = isSideView(kept.map(({ serveOdds }) => serveOdds));
  return [...sure, ...offered]
    .sort((a, b) => a.span.startMs - b.span.startMs)
    .map((rally) => ({
      ...rally.span,
      kept: rally.kept,
      audioScore: rounded(rally.audioScore),
      videoScore: rounded(rally.videoScore),
      serve: serveFrom(rally.serveOdds, sideView),
    }));
}
