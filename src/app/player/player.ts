import { createStore } from 'zustand/vanilla';
import { durationOf, piecesOf, type SourceFile, type Sources } from '../../core/source';
import { clamp, firstIndex, type Span } from '../../core/span';
import { stepFrames } from '../../core/timeline/frames';
import type { Deck, DeckEvents } from './deck';
import type { FrameIndex } from './frame-index';

export const RATES = [0.25, 0.5, 1, 1.5, 2, 4] as const;

export type Side = 0 | 1;

export interface PlayerState {
  /** On the match's clock. */
  readonly timeMs: number;
  readonly playing: boolean;
  readonly rate: number;
  /** The file that each of the two decks should hold. */
  readonly files: readonly [SourceFile | null, SourceFile | null];
  /** The deck to show; null until one has the right frame. */
  readonly shown: Side | null;
  readonly failed: boolean;
}

/** A stretch that one deck plays without a break, on the match's clock. */
interface Leg extends Span {
  readonly file: SourceFile;
  readonly offsetMs: number;
}

interface Slot {
  /** It keeps its old file for a moment after the state has asked for another. */
  connected: { readonly deck: Deck; readonly file: SourceFile } | null;
  /** Where the deck stands or is heading; null once it has played on from there. */
  cued: { readonly leg: Leg; readonly timeMs: number; fileMs: number | null } | null;
  settled: boolean;
}

/** Within this of a leg's end, a timer stands ready in case no further frame is reported. */
const APPROACH_MS = 600;
/** A busy screen can take this long to hide a deck, and would show it seeking until then. */
const HIDING_MS = 250;
const other = (side: Side): Side => (side === 0 ? 1 : 0);

/**
 * Plays spans of a match, across its files, as one video. There are two decks: while one plays, the
 * other waits on the first frame of what comes next, so a join needs no seek.
 */
export class Player {
  readonly store = createStore<PlayerState>(() => ({
    timeMs: 0,
    playing: false,
    rate: 1,
    files: [null, null],
    shown: null,
    failed: false,
  }));

  private readonly slots: readonly [Slot, Slot] = [emptySlot(), emptySlot()];
  private legs: readonly Leg[] = [];
  private leg: Leg | undefined;
  private active: Side = 0;
  private stopAtMs = Infinity;
  private scrubbing = false;
  private readying: ReturnType<typeof setTimeout> | undefined;
  private ending: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly sources: Sources,
    readonly frames: FrameIndex,
    spans: readonly Span[] = [{ startMs: 0, endMs: durationOf(sources) }],
  ) {
    this.setSpans(spans);
  }

  get timeMs(): number {
    return this.store.getState().timeMs;
  }

  /** In order and disjoint. Nothing outside them is ever shown. */
  setSpans(spans: readonly Span[]): void {
    this.legs = spans
      .flatMap((span) => piecesOf(this.sources, span))
      .map((piece) => ({
        ...piece,
        startMs: piece.startMs + piece.offsetMs,
        endMs: piece.endMs + piece.offsetMs,
      }));
    this.seek(this.timeMs);
  }

  /** A moment between two spans leads to the start of the later one. */
  seek(toMs: number): void {
    const leg = this.legs[firstIndex(this.legs, ({ endMs }) => endMs > toMs)] ?? this.legs.at(-1);
    if (!leg) return;
    const timeMs = clamp(Math.floor(toMs), leg.startMs, leg.endMs - 1);
    const { files, playing } = this.store.getState();
    const spare = other(this.active);
    const waiting = this.slots[spare].cued;
    const otherFile = files[this.active] && files[this.active] !== leg.file;
    if (otherFile || (waiting?.leg === leg && waiting.timeMs === timeMs)) {
      this.deckOf(this.active)?.pause();
      this.active = spare;
    }
    clearTimeout(this.ending);
    this.leg = leg;
    this.stopAtMs = Infinity;
    this.store.setState({ timeMs });
    void this.cue(this.active, leg, timeMs);
    if (playing) this.deckOf(this.active)?.pause();
    this.proceed();
  }

  /** Follows a finger, showing as many frames on the way as the decoder can. */
  scrub(timeMs: number): void {
    if (!this.scrubbing) {
      this.halt();
      this.setScrubbing(true);
    }
    this.seek(timeMs);
  }

  endScrub(): void {
    this.setScrubbing(false);
    this.proceed();
  }

  play(): void {
    const last = this.legs.at(-1);
    if (!last) return;
    if (this.timeMs >= last.endMs - frameMsOf(last)) this.seek(0);
    this.store.setState({ playing: true });
    this.proceed();
  }

  /** Plays from the span's start, and stops on its last frame. */
  playSpan(span: Span): void {
    this.seek(span.startMs);
    this.stopAtMs = span.endMs;
    this.play();
  }

  pause(): void {
    if (!this.store.getState().playing) return;
    this.halt();
    // The picture may have run a frame past the last report. Edits must be made on what is shown.
    this.seek(this.timeMs);
  }

  toggle(): void {
    if (this.store.getState().playing) this.pause();
    else this.play();
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
    this.proceed();
  }

  /** Going back out of a span leads to the end of the one before. */
  skip(byMs: number): void {
    const toMs = this.timeMs + byMs;
    const leg = this.legs[firstIndex(this.legs, ({ startMs }) => startMs > toMs) - 1];
    this.seek(leg && byMs < 0 ? Math.min(toMs, leg.endMs - 1) : toMs);
  }

  async stepFrames(count: 1 | -1): Promise<void> {
    this.pause();
    const frames = await this.frames.around(this.timeMs);
    const { leg, timeMs } = this;
    if (!leg) return;
    const frameMs = stepFrames(frames, timeMs, count);
    const moved = Math.sign(frameMs - timeMs) === count;
    this.skip(moved ? frameMs - timeMs : count * Math.ceil(frameMsOf(leg)));
  }

  /** Takes a deck into use, until the function returned is called. */
  connect(side: Side, file: SourceFile, connectDeck: (events: DeckEvents) => Deck): () => void {
    const slot = this.slots[side];
    const whileActive = (act: (timeMs: number) => void) => (timeMs?: number) => {
      if (side === this.active && this.store.getState().playing) act(timeMs ?? 0);
    };
    const deck = connectDeck({
      onSettled: () => {
        slot.settled = this.deckOf(side) !== null && slot.cued?.fileMs !== null;
        if (side === this.active) this.proceed();
      },
      onTime: whileActive((fileMs) => this.advance(fileMs)),
      onEnded: whileActive(() => this.finishLeg()),
      onInterrupted: whileActive(() => this.pause()),
      onFailed: () => this.fail(),
    });
    slot.connected = { deck, file };
    if (this.scrubbing) deck.setScrubbing(true);
    if (slot.cued && slot.cued.fileMs !== null) deck.seek(slot.cued.fileMs);

    return () => {
      deck.disconnect();
      slot.connected = null;
      slot.settled = false;
      if (this.store.getState().shown === side) this.store.setState({ shown: null });
    };
  }

  fail(): void {
    this.pause();
    this.store.setState({ failed: true });
  }

  retry(): void {
    this.store.setState({ failed: false });
  }

  private deckOf(side: Side): Deck | null {
    const { connected } = this.slots[side];
    return connected?.file === this.store.getState().files[side] ? connected.deck : null;
  }

  private halt(): void {
    clearTimeout(this.ending);
    this.deckOf(this.active)?.pause();
    this.store.setState({ playing: false });
  }

  private setScrubbing(scrubbing: boolean): void {
    this.scrubbing = scrubbing;
    for (const { connected } of this.slots) connected?.deck.setScrubbing(scrubbing);
  }

  private async cue(side: Side, leg: Leg, timeMs: number): Promise<void> {
    const slot = this.slots[side];
    if (slot.cued?.leg === leg && slot.cued.timeMs === timeMs) return;
    const cued = { leg, timeMs, fileMs: null as number | null };
    slot.cued = cued;
    slot.settled = false;

    const { files } = this.store.getState();
    if (files[side] !== leg.file) {
      this.store.setState({ files: side === 0 ? [leg.file, files[1]] : [files[0], leg.file] });
    }

    // The frame that holds a span's start usually began before it, and so is not part of it.
    let frameMs = timeMs;
    if (leg.startMs > leg.offsetMs && timeMs - leg.startMs < 2 * frameMsOf(leg)) {
      const first = (await this.frames.around(timeMs)).find((time) => time >= leg.startMs);
      if (slot.cued !== cued) return;
      frameMs = clamp(first ?? timeMs, timeMs, leg.endMs - 1);
    }
    cued.fileMs = frameMs - leg.offsetMs;
    this.deckOf(side)?.seek(cued.fileMs);
  }

  /** Once the active deck has its frame: shows it, runs it if playing, and readies the other. */
  private proceed(): void {
    const deck = this.deckOf(this.active);
    if (!deck || !this.slots[this.active].settled) return;
    const { playing, rate } = this.store.getState();
    if (playing) {
      this.slots[this.active].cued = null;
      deck.play(rate);
    }
    this.store.setState({ shown: this.active });
    clearTimeout(this.readying);
    this.readying = setTimeout(() => {
      const next = this.nextLeg();
      const hidden = this.store.getState().shown === this.active;
      if (next && hidden && !this.scrubbing) void this.cue(other(this.active), next, next.startMs);
    }, HIDING_MS);
  }

  private nextLeg(): Leg | undefined {
    return this.leg && this.legs[this.legs.indexOf(this.leg) + 1];
  }

  private advance(fileMs: number): void {
    const { leg } = this;
    if (!leg) return;
    const endMs = Math.min(leg.endMs, this.stopAtMs);
    const timeMs = Math.min(fileMs + leg.offsetMs, endMs - 1);
    this.store.setState({ timeMs });

    clearTimeout(this.ending);
    if (endMs - timeMs > APPROACH_MS) return;

    // Stopping takes a moment, so it is done on the last frame and not after it.
    const frameMs = frameMsOf(leg);
    const known = this.frames.peek(endMs).filter((time) => time < endMs);
    const leftMs = Math.max(known.at(-1) ?? endMs - frameMs, endMs - 2 * frameMs) - timeMs;
    if (leftMs <= 0) return this.finishLeg();
    const waitMs = (leftMs + frameMs / 2) / this.store.getState().rate;
    this.ending = setTimeout(() => this.finishLeg(), waitMs);
  }

  private finishLeg(): void {
    const { leg, stopAtMs } = this;
    const next = this.nextLeg();
    if (next && next.startMs < stopAtMs) {
      this.seek(next.startMs);
      this.stopAtMs = stopAtMs;
    } else if (leg) {
      this.halt();
      this.seek(Math.min(leg.endMs, stopAtMs) - 1);
    }
  }
}

const emptySlot = (): Slot => ({ connected: null, cued: null, settled: false });
const frameMsOf = (leg: Leg): number => 1000 / leg.file.fps;
