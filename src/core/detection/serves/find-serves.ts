import { mapPausing, type Sliced } from '../../slices';
import type { Span } from '../../span';
import { scoreFootage } from '../find-rallies';
import { footageOf, frameAt } from '../footage';
import { SHIPPED_MODEL } from '../model';
import type { FinderOptions, MatchFeatures, Rally } from '../types';
import { isSideView, likeliestToss, serveFrom, serveLogitsAt } from './serve';

export interface ServeSearch extends FinderOptions {
  /** Whose serves are wanted, such as clips that the user has added or split. */
  readonly rallies: readonly Span[];
  /** Any other serve of the match. It tells whether the camera stands at an end or at a side. */
  readonly known: Rally['serve'];
}

/** Who serves in each rally. Only `spans` are read: a few minutes of play around each are enough. */
export function* findingServes(
  features: MatchFeatures,
  { spans, court, rallies, known }: ServeSearch,
): Sliced<Rally['serve'][]> {
  const parts = yield* scoreFootage(yield* footageOf(features, spans), court, SHIPPED_MODEL);
  const serves = yield* mapPausing(rallies, ({ startMs, endMs }) => {
    const part = parts.find(({ stretch }) => frameAt(stretch, startMs) < stretch.frameCount);
    if (!part) return null;
    const { logits, stretch, ball } = part;
    const toss = likeliestToss(logits.toss, frameAt(stretch, startMs), frameAt(stretch, endMs));
    return toss === null ? null : serveLogitsAt(SHIPPED_MODEL.serve, ball, toss);
  });
  const sideView = known ? known.side === 'left' || known.side === 'right' : isSideView(serves);
  return serves.map((logits) => serveFrom(logits, sideView));
}
