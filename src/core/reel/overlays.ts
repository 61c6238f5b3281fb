import type { Box, Size } from '../geometry';
import { clamp } from '../maths';
import type { Point } from '../project';
import { lettersOf } from '../score/short-names';
import { lengthOf, overlaps, subtract, union, type Span } from '../span';
import { captionRoom } from './graphics/caption';
import type { Graphic, Overlay } from './graphics/graphic';
import { boardRoom } from './graphics/scoreboard';
import { spotlightBox } from './graphics/spotlight';
import { wordsOf } from './graphics/wrap';
import type { ReelItem } from './items';
import type { Corner } from './options';
import { toReelPoint } from './points';

/** A ring's radius, as a share of the recording's shorter side: a near player just fits inside. */
export const RING_RADIUS = 0.11;
/** A longer note is shown in pages, so long as each can stay up for `PAGE_MS`. */
const PAGE_LETTERS = 110;
const PAGE_MS = 3000;

/** A ring round a point of the recording, for as long as a still shows. */
export function ringOver(still: ReelItem, point: Point, reel: Size): Overlay {
  const { file, place, window } = still;
  const shownHeight = place.height / window.height / reel.height;
  const radius = (RING_RADIUS * shownHeight * Math.min(file.width, file.height)) / file.height;
  const centre = toReelPoint(still, reel, still.reel.startMs, point);
  return { ...still.reel, graphic: { kind: 'spotlight', ...centre, radius } };
}

/** A note as captions through a span of the reel. Each page's time follows its length. */
export function captionsOf(note: string, span: Span, board: Corner | null): Overlay[] {
  const units = wordsOf(note).flatMap((word) =>
    word.length > PAGE_LETTERS / 2 ? lettersOf(word) : word,
  );
  const total = units.join('').length;
  const count = clamp(Math.floor(lengthOf(span) / PAGE_MS), 1, Math.ceil(total / PAGE_LETTERS));
  const pages: { text: string; from: number }[] = [];
  let done = 0;
  for (const unit of units) {
    const open = pages.at(-1);
    if (open && done < (total * pages.length) / count) open.text += unit;
    else pages.push({ text: unit, from: done });
    done += unit.length;
  }
  const timeOf = (from: number): number =>
    span.startMs + Math.round((lengthOf(span) * from) / total);
  return pages.map(({ text, from }, n) => ({
    startMs: timeOf(from),
    endMs: timeOf(pages[n + 1]?.from ?? total),
    graphic: { kind: 'caption', text: text.trim(), board },
  }));
}

function roomOf(graphic: Graphic, reel: Size): Box {
  switch (graphic.kind) {
    case 'scoreboard':
      return boardRoom(reel, graphic.corner);
    case 'caption':
      return captionRoom(reel, graphic.board);
    case 'spotlight':
      return spotlightBox(graphic, reel);
    case 'card':
      return { x: 0, y: 0, ...reel };
  }
}

const meet = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Takes the scoreboard or a caption away for the second in which it could hide a ringed player. */
export const clearOfRings = (
  overlays: readonly Overlay[],
  rings: readonly Overlay[],
  reel: Size,
): Overlay[] =>
  overlays.flatMap((overlay) => {
    const inTheWay = rings.filter(
      (ring) =>
        overlaps(ring, overlay) && meet(roomOf(ring.graphic, reel), roomOf(overlay.graphic, reel)),
    );
    return subtract(overlay, union(inTheWay)).map((span) => ({ ...overlay, ...span }));
  });
