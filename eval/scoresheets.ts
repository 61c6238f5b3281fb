import { z } from 'zod';
import { createProject, type Clip, type Project } from '../src/core/project';
import type { Random } from '../src/core/random';
import { changeScore } from '../src/core/score/edits';
import { opponentOf, teamSchema, type Pair, type Team } from '../src/core/score/state';
import { LIMITS } from '../src/core/limits';
import type { Span } from '../src/core/span';
import { plainClip } from '../src/core/timeline/edits';

export const scoresheetSchema = z.object({
  sets: z.array(
    z.object({
      rallies: z.array(
        z.object({ servingTeam: teamSchema, winner: teamSchema, videoTimeS: z.number().nullish() }),
      ),
    }),
  ),
});
export type Scoresheet = z.infer<typeof scoresheetSchema>;

export interface Noise {
  readonly wrongServes: number;
  readonly missedRallies: number;
  /** The share of pauses, breaks included, that hold a clip which is no rally. */
  readonly falseClips?: number;
  /** The camera is stopped between sets, so that a break is no longer than any pause. */
  readonly skipsBreaks?: boolean;
  /** `flat` gives every serve one confidence; `calibrated` gives each its own chance of being right. */
  readonly confidence: 'flat' | 'calibrated';
}

/** A project that holds only what a camera saw of a match, and the truth beside it. */
export interface Filmed {
  readonly project: Project;
  readonly sets: readonly {
    readonly result: Pair;
    /** `clipId` is null for a rally that was missed. */
    readonly rallies: readonly { clipId: string | null; winner: Team; atMs: number }[];
  }[];
  /** The clips that are no rally. They are as confident as any other. */
  readonly falseIds: readonly string[];
}

export const NO_NOISE: Noise = { wrongServes: 0, missedRallies: 0, confidence: 'flat' };
const DECIDER_SWITCH_AT = 8;
const TIME_OUT_SHARE = 0.08;
const FALSE_CLIP_S = [2, 6] as const;
/** From one serve to the next, for sheets that give no times. */
const CYCLE_S = {
  rally: [18, 32],
  timeOut: [55, 100],
  changeover: [50, 80],
  setBreak: [150, 330],
} as const;

const scoreAfter = (rallies: readonly { winner: Team }[]): Pair => [
  rallies.filter(({ winner }) => winner === 'A').length,
  rallies.filter(({ winner }) => winner === 'B').length,
];

/** The fifth set, or a third that is the last and is played to less than the others. */
function hasDecider(results: readonly Pair[]): boolean {
  const won = results.map((result) => Math.max(...result));
  return won.length === 5 || (won.length === 3 && won[2]! < Math.min(won[0]!, won[1]!) - 2);
}

function seenServe(near: boolean, random: Random, noise: Noise): Clip['serve'] {
  // This power of an even draw keeps the mean, and makes most serves clear and a few a toss-up.
  const spread = (): number => 0.5 * random() ** (0.5 / noise.wrongServes - 1);
  const wrongChance = noise.confidence === 'flat' ? noise.wrongServes : spread();
  return { side: near === random() >= wrongChance ? 'near' : 'far', confidence: 1 - wrongChance };
}

function projectOf(clips: Clip[], nearTeam: Team): Project {
  const picture = { fps: 30, width: 1920, height: 1080, hasSound: false };
  const file = {
    uri: '',
    name: 'match.mp4',
    size: 0,
    modifiedAt: 0,
    recordedAt: null,
    headHash: '',
  };
  const sources = [{ ...file, ...picture, durationMs: LIMITS.durationMs }] as const;
  const project = createProject({ id: 'sheet', name: 'Scoresheet', sources, now: 0 });
  return changeScore({ ...project, clips }, { enabled: true, nearTeam });
}

/**
 * Plays a scoresheet in front of an end camera. The teams change ends between sets and at 8 in the
 * decider. Serves come at the sheet's own times, and at drawn ones where it has none.
 */
export function film(sheet: Scoresheet, random: Random, noise = NO_NOISE): Filmed {
  const draw = ([least, most]: readonly [number, number]): number =>
    least + random() * (most - least);
  const played = sheet.sets.map(({ rallies }) => rallies).filter((rallies) => rallies.length);
  const results = played.map(scoreAfter);
  const firstNear: Team = random() < 0.5 ? 'A' : 'B';
  const clips: Clip[] = [];
  let [near, clockS]: [Team, number] = [firstNear, 60];

  const falseIds: string[] = [];
  function detect(span: Span, serve: Clip['serve']): string {
    const id = `c${clips.length + 1}`;
    clips.push({ ...plainClip(id, span), origin: 'detected', reviewed: false, serve });
    return id;
  }

  const sets = played.map((rallies, set) => {
    const switchAfter =
      set === played.length - 1 && hasDecider(results)
        ? rallies.findIndex(
            (_, n) => Math.max(...scoreAfter(rallies.slice(0, n + 1))) === DECIDER_SWITCH_AT,
          )
        : -1;
    const filmed = rallies.map(({ servingTeam, winner, videoTimeS }, index) => {
      const isLast = index === rallies.length - 1;
      const next = isLast ? played[set + 1]?.[0] : rallies[index + 1];
      const ordinary = random() < TIME_OUT_SHARE ? CYCLE_S.timeOut : CYCLE_S.rally;
      const drawnS = draw(
        isLast ? CYCLE_S.setBreak : index === switchAfter ? CYCLE_S.changeover : ordinary,
      );
      const timedS = (next?.videoTimeS ?? NaN) - (videoTimeS ?? NaN);
      const isSkipped = isLast && noise.skipsBreaks;
      const cycleS = isSkipped ? draw(CYCLE_S.rally) : timedS > 0 ? timedS : drawnS;
      const startMs = Math.round(clockS * 1000);
      const endMs = startMs + Math.round(1000 * Math.min(draw([4, 14]), cycleS / 2));
      const isMissed = random() < noise.missedRallies;
      const serve = seenServe(servingTeam === near, random, noise);
      const clipId = isMissed ? null : detect({ startMs, endMs }, serve);
      clockS += cycleS;
      if (noise.falseClips && random() < noise.falseClips) {
        const pauseMs = 1000 * clockS - endMs;
        const lengthMs = Math.round(Math.min(1000 * draw(FALSE_CLIP_S), pauseMs / 3));
        const fromMs = Math.round(endMs + draw([0.2, 0.8]) * (pauseMs - lengthMs));
        const span = { startMs: fromMs, endMs: fromMs + lengthMs };
        falseIds.push(detect(span, seenServe(random() < 0.5, random, noise)));
      }
      if (isLast || index === switchAfter) near = opponentOf(near);
      return { clipId, winner, atMs: startMs };
    });
    return { result: results[set]!, rallies: filmed };
  });
  return { project: projectOf(clips, firstNear), sets, falseIds };
}
