import type { Message } from '../messages';
import type { Span } from '../span';
import type { Overlay } from './graphics/graphic';
import { showsAll, zoomOf } from './placement';
import type { ReelPlan } from './plan';
import { reelSize } from './size';

/** Why a reel cannot copy the original picture. */
export type NotFastReason = Extract<Message, { id: `notFast${string}` }>;

/** What in a plan rules a fast export out; null if nothing does. An engine may find more in the files. */
export function whyNotFast({
  items,
  overlays,
  height,
}: Pick<ReelPlan, 'items' | 'height'> & {
  overlays: readonly (Span & Partial<Overlay>)[];
}): NotFastReason | null {
  if (items.some(({ kind }) => kind === 'still')) return { id: 'notFastStill' };
  if (overlays.some(({ graphic }) => graphic?.kind === 'caption')) return { id: 'notFastCaption' };
  if (overlays.length) return { id: 'notFastOverlay' };
  if (items.some((item) => zoomOf(item).fills)) return { id: 'notFastCropped' };
  if (!items.every(showsAll)) return { id: 'notFastZoomed' };
  return items[0] && height < reelSize(items[0].file, 'source').height
    ? { id: 'notFastResized' }
    : null;
}
