import { i18n } from '../../../core/i18n';
import { clamp } from '../../../core/maths';
import type { Clip, Point, Spotlight } from '../../../core/project';
import { hasTag, isPlayer, isSameTag, type Player } from '../../../core/tags';
import { removeSpotlight, setSpotlight, toggleTag } from '../../../core/timeline/annotations';
import { findClip } from '../../../core/timeline/edits';
import { stepFrames } from '../../../core/timeline/frames';
import { useFilter } from '../../state/filter';
import { edit, offerUndo } from '../../state/project';
import type { WatchSession } from './session';

/** A spotlight before it is stored. Its moment is whichever frame is showing. */
export interface SpotlightDraft {
  /** Null until the user has tapped the picture. */
  readonly point: Point | null;
  readonly player: Player | null;
}

const CENTRE: Point = { x: 0.5, y: 0.5 };

export const spotlightOf = (clip: Clip, player: Player | null): Spotlight | undefined =>
  clip.spotlights.find((own) =>
    own.player && player ? isSameTag(own.player, player) : own.player === player,
  );

/** Whom the ring is most likely for: the one player in the filter or on the rally, or whoever has one. */
function likelyPlayer(clip: Clip): Player | null {
  const named = [useFilter.getState().filter.tags ?? [], clip.tags].map((it) =>
    it.filter(isPlayer),
  );
  const sole = named.find((players) => players.length === 1)?.[0] ?? null;
  const [placed] = clip.spotlights;
  return placed && !spotlightOf(clip, sole) && (!sole || !placed.player) ? placed.player : sole;
}

export function beginSpotlight(session: WatchSession): void {
  const clip = session.rally;
  if (clip) session.hold({ spotlight: { point: null, player: likelyPlayer(clip) } });
}

export function changeSpotlight(session: WatchSession, change: Partial<SpotlightDraft>): void {
  const { spotlight } = session.state;
  if (spotlight) session.store.setState({ spotlight: { ...spotlight, ...change } });
}

/** For the keyboard and screen readers. The ring starts in the middle of the picture. */
export function nudgeSpotlight(session: WatchSession, by: Point): void {
  const { x, y } = session.state.spotlight?.point ?? CENTRE;
  changeSpotlight(session, { point: { x: clamp(x + by.x, 0, 1), y: clamp(y + by.y, 0, 1) } });
}

/** Stores it on the frame that is showing. The rally is tagged with its player, so their reel has it. */
export function saveSpotlight(session: WatchSession): void {
  const { rally, state, player: video } = session;
  const { point, player = null } = state.spotlight ?? {};
  if (!rally || !point) return;
  const matchMs = stepFrames(video.frames.known(video.timeMs), video.timeMs, 0);
  const saved = edit((project) => {
    const isTagged = !player || hasTag(findClip(project, rally.id), player);
    const tagged = isTagged ? project : toggleTag(project, rally.id, player);
    return setSpotlight(tagged, rally.id, { ...point, matchMs, player });
  }, i18n.t('Placing a spotlight'));
  if (!saved) return;
  offerUndo(i18n.t('The reel will stop here for a second, and ring the player.'));
  session.release();
}

export function deleteSpotlight(session: WatchSession): void {
  const { rally, state } = session;
  if (!rally || !state.spotlight) return;
  const { player } = state.spotlight;
  if (!edit((project) => removeSpotlight(project, rally.id, player))) return;
  offerUndo(i18n.t('Deleted the spotlight.'));
  session.release();
}
