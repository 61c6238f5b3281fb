import type { Area } from '../project';
import { ballCues, UNSIGNED_BALL_CUES } from './ball-cues';
import type { Footage, Stretch } from './footage';
import { findMainCourt, isPlayedOver } from './main-court';
import { activityOf } from './motion-cues';
import { emptySeries, type Series } from './network';
import { threadsOf } from './threads';

/** The unsigned ball cues, so that a mirrored picture reads the same, then the players' activity. */
export const PLAY_CUES = UNSIGNED_BALL_CUES + 1;

/** A stretch as the networks read it, one row a beat. */
export interface CuedStretch {
  readonly stretch: Stretch;
  /** All of `BALL_CUES`. */
  readonly ball: Series;
  readonly play: Series;
}

/** Measures every stretch against the one main court that they share. */
export function cuesOf({ stretches, aspect }: Footage, area: Area | null): CuedStretch[] {
  const threads = stretches.map(({ flights }) =>
    threadsOf(flights, aspect).filter((thread) => !area || isPlayedOver(area, thread)),
  );
  const court = findMainCourt(threads.flat(), area, aspect);
  const activity = activityOf(stretches, court, area);
  return stretches.map((stretch, index) => {
    const ball = ballCues(threads[index]!, stretch.beatCount, court, aspect);
    const play = emptySeries(stretch.beatCount, PLAY_CUES);
    for (let beat = 0; beat < play.length; beat++) {
      for (let cue = 0; cue < UNSIGNED_BALL_CUES; cue++) {
        play.values[beat * PLAY_CUES + cue] = ball.values[beat * ball.width + cue]!;
      }
      play.values[beat * PLAY_CUES + UNSIGNED_BALL_CUES] = activity[index]![beat]!;
    }
    return { stretch, ball, play };
  });
}
