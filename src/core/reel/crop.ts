import type { MatchFeatures } from '../detection/types';
import type { Size } from '../geometry';
import { clamp } from '../maths';
import type { Clip, Point, Project, Spotlight } from '../project';
import type { Sliced } from '../slices';
import type { Span } from '../span';
import { playSpan } from '../timeline/clip';
import { followingPlay, unfollowed } from './follow';
import type { Crop } from './items';
import type { ReelOptions } from './options';
import { RING_RADIUS } from './overlays';
import { keptInside, placementOf } from './placement';
import { isCropped } from './size';

/** The window takes this long to reach a ringed player who is outside it, and as long to go back. */
const DETOUR_MS = 900;

/** A rally with its padding, or as much of it as lies in one segment. It has a crop of its own. */
export interface Stretch extends Span {
  readonly clip: Clip | undefined;
  /** Those that show in it, in order. */
  readonly spotlights: readonly Spotlight[];
}

/** Bends a path just enough that the window holds each ring when the picture stands still. */
function throughSpotlights(
  centreAt: Crop['centreAt'],
  spotlights: readonly Spotlight[],
  window: Size,
  ring: Size,
): Crop['centreAt'] {
  const slackX = Math.max(0, window.width / 2 - ring.width);
  const slackY = Math.max(0, window.height / 2 - ring.height);
  // Where two pull at once, the nearer in time has the last word.
  return (matchMs) =>
    spotlights
      .map((spotlight) => ({
        ...spotlight,
        away: Math.abs(matchMs - spotlight.matchMs) / DETOUR_MS,
      }))
      .filter(({ away }) => away < 1)
      .sort((a, b) => b.away - a.away)
      .reduce(
        (centre, { x, y, away }): Point => {
          const pull = 0.5 + 0.5 * Math.cos(Math.PI * away);
          return {
            x: centre.x + pull * (clamp(centre.x, x - slackX, x + slackX) - centre.x),
            y: centre.y + pull * (clamp(centre.y, y - slackY, y + slackY) - centre.y),
          };
        },
        keptInside(centreAt(matchMs), window),
      );
}

/** What a reel shows of a file during a stretch. Undefined if it shows the whole picture. */
export function* cropOf(
  { clip, spotlights, ...span }: Stretch,
  file: Size,
  { court }: Project,
  { shape, zoom: isClose, size }: Pick<ReelOptions, 'shape' | 'zoom'> & { size: Size },
  features: MatchFeatures | undefined,
): Sliced<Crop | undefined> {
  const fills = isCropped(file, shape);
  if (!fills && !isClose) return undefined;
  const widest = placementOf(file, size, fills).window.width;
  const play = clip ? playSpan(clip) : span;
  const { zoom, centreAt } = features
    ? yield* followingPlay(features, { span, play, court, widest, isClose })
    : unfollowed({ court, isClose });

  const aim = clip?.aim;
  const path = aim ? () => aim : centreAt;
  if (!spotlights.length) return { fills, zoom, centreAt: path };
  const reach = 1.1 * RING_RADIUS * Math.min(file.width, file.height);
  const ring = { width: reach / file.width, height: reach / file.height };
  const window = { width: widest / zoom, height: 1 / zoom };
  return { fills, zoom, centreAt: throughSpotlights(path, spotlights, window, ring) };
}
