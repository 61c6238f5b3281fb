import { clamp } from '../../../core/maths';
import type { Deck, DeckEvents } from '../deck';
import { DECK_LEAD_MS, type ReelLeg } from './reel-legs';

/** How often a still tells the time, as footage does with each frame. */
export const STILL_TICK_MS = 33;

interface Reel {
  legAt(reelMs: number): ReelLeg | undefined;
  /** Tells which moment of the reel the deck shows, or is heading for. */
  onMove(reelMs: number): void;
}

/** Makes a deck of one file count on the reel's clock. Through a still it stands, and time goes on. */
export function onReelClock(
  connectDeck: (events: DeckEvents) => Deck,
  events: DeckEvents,
  reel: Reel,
): Deck {
  let leg: ReelLeg | undefined;
  let reelMs = 0;
  let ticking: ReturnType<typeof setInterval> | undefined;

  function moveTo(toMs: number): void {
    if (!leg) return;
    reelMs = clamp(toMs, leg.startMs, leg.endMs - 1);
    reel.onMove(Math.floor(reelMs));
  }

  function report(toMs: number): void {
    moveTo(toMs);
    events.onTime(Math.floor(reelMs) + DECK_LEAD_MS);
  }

  const deck = connectDeck({
    ...events,
    onTime: (fileMs) => leg && !leg.isStill && report(leg.startMs + fileMs - leg.fileStartMs),
  });

  function pause(): void {
    clearInterval(ticking);
    deck.pause();
  }

  return {
    seek(deckMs) {
      pause();
      leg = reel.legAt(deckMs - DECK_LEAD_MS);
      if (!leg) return;
      moveTo(deckMs - DECK_LEAD_MS);
      deck.seek(leg.fileStartMs + (leg.isStill ? 0 : reelMs - leg.startMs));
    },
    play(rate) {
      if (!leg?.isStill) return deck.play(rate);
      const [fromMs, since] = [reelMs, Date.now()];
      clearInterval(ticking);
      ticking = setInterval(() => report(fromMs + (Date.now() - since) * rate), STILL_TICK_MS);
    },
    pause,
    setScrubbing: (scrubbing) => deck.setScrubbing(scrubbing),
    disconnect() {
      clearInterval(ticking);
      deck.disconnect();
    },
  };
}
