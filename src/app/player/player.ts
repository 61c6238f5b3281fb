import { createStore } from 'zustand/vanilla';
import { durationOf, type SourceFile, type Sources } from '../../core/source';
import { firstIndex, union, type Span } from '../../core/span';
import { cutOf, toMatchTime, toReelTime } from '../../core/timeline/cut';
import { stepFrames } from '../../core/timeline/frames';
import type { Deck, DeckEvents } from './deck';
import type { FrameLookup } from './frame-index';
import { joinAfter, legsOf, placeIn, type Join } from './route';
import { frameMsOf, Slot, type Leg } from './slot';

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
  /** It has stopped by itself, with nothing more to play. */
  readonly ended: boolean;
  readonly failed: boolean;
}

/** Within this of a leg's end, timers stand ready in case no further frame is reported. */
const APPROACH_MS = 600;
/** A busy screen can take this long to hide a deck, and would show it seeking until then. */
const HIDING_MS = 250;
/** The most that the next deck sets off before its turn, so that a bad measurement costs little. */
const MAX_HEAD_START_MS = 100;

type Timer = ReturnType<typeof setTimeout> | undefined;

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
    ended: false,
    failed: false,
  }));

  private readonly slots: readonly [Slot, Slot];
  private legs: readonly Leg[] = [];
  private leg: Leg | undefined;
  private playlist: readonly Span[] = [];
  private side: Side = 0;
  private stopAtMs = Infinity;
  private scrubbing = false;
  private readying: Timer;
  private approach: Timer[] = [];

  constructor(
    readonly sources: Sources,
    readonly frames: FrameLookup,
    spans: readonly Span[] = [{ startMs: 0, endMs: durationOf(sources) }],
  ) {
    this.slots = [new Slot(frames), new Slot(frames)];
    this.setSpans(spans);
  }

  get timeMs(): number {
    return this.store.getState().timeMs;
  }

  /** In order and disjoint. Nothing outside them is ever shown. A span that stays plays on unbroken. */
  setSpans(spans: readonly Span[]): void {
    this.setLegs(legsOf(this.sources, spans, this.legs));
  }

  protected setLegs(legs: readonly Leg[]): void {
    this.legs = legs;
    if (this.leg && this.legs.includes(this.leg)) this.rejoin();
    else this.seek(this.timeMs);
  }

  /**
   * Playing jumps from the end of each of these to the start of the next, and stops after the last.
   * Unlike with `setSpans`, what lies between them can still be sought, and played from.
   */
  setPlaylist(spans: readonly Span[]): void {
    this.playlist = union(spans);
    this.rejoin();
  }

  /** A moment between two spans leads to the start of the later one. */
  seek(toMs: number): void {
    const place = placeIn(this.legs, toMs);
    if (!place) return;
    const { leg, timeMs } = place;
    const otherFile = this.active.file !== null && this.active.file !== leg.file;
    if (otherFile || this.spare.isCuedAt(leg, timeMs)) this.side = this.side === 0 ? 1 : 0;
    this.spare.pause();
    this.callOffApproach();
    this.leg = leg;
    this.stopAtMs = Infinity;
    // A damaged stretch fails its deck, and anywhere else may well play.
    this.store.setState(({ failed }) => ({
      timeMs,
      ended: false,
      failed: failed && timeMs === this.timeMs,
    }));
    this.cue(this.active, leg, timeMs);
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
    // On the last frame of its playlist it would stop again at once.
    const listEndMs = this.playlist.at(-1)?.endMs ?? Infinity;
    const leftMs = listEndMs - this.timeMs;
    if (leftMs > 0 && leftMs <= frameMsOf(last)) this.seek(listEndMs);
    // A phone does not play while it is set to scrub.
    if (this.scrubbing) this.setScrubbing(false);
    this.store.setState({ playing: true, ended: false });
    this.proceed();
  }

  /** Plays from the span's start, and stops on its last frame. */
  playSpan(span: Span): void {
    this.seek(span.startMs);
    this.stopAtMs = span.endMs;
    // Stopping on the last frame needs that frame's time.
    this.frames.peek(span.endMs);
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

  /** Counts only the time that is played: in a reel, that is the reel's own. */
  skip(byMs: number): void {
    const played = cutOf(this.legs.map((leg) => ({ ...leg, clipIds: [] })));
    this.seek(toMatchTime(played, toReelTime(played, this.timeMs) + byMs));
  }

  async stepFrames(count: 1 | -1): Promise<void> {
    this.pause();
    const frames = await this.frames.around(this.timeMs);
    if (!this.leg) return;
    const byMs = stepFrames(frames, this.timeMs, count) - this.timeMs;
    const toMs =
      this.timeMs + (Math.sign(byMs) === count ? byMs : count * Math.ceil(frameMsOf(this.leg)));
    // Going back out of a span leads to the last frame of the one before.
    const leg = this.legs[firstIndex(this.legs, ({ startMs }) => startMs > toMs) - 1];
    this.seek(leg && count < 0 ? Math.min(toMs, leg.endMs - 1) : toMs);
  }

  /** Takes a deck into use, until the function returned is called. */
  connect(side: Side, file: SourceFile, connectDeck: (events: DeckEvents) => Deck): () => void {
    const isHeard = (): boolean => side === this.side && this.store.getState().playing;
    // A waiting deck's news, even of its failure, keeps until its turn comes.
    const proceed = (): unknown => side === this.side && this.proceed();
    this.slots[side].connect(file, connectDeck, {
      onSettled: proceed,
      onFailed: proceed,
      onTime: (fileMs) => isHeard() && this.advance(fileMs),
      onEnded: () => isHeard() && this.finishLeg(),
      onInterrupted: () => isHeard() && this.pause(),
    });
    return () => {
      this.slots[side].disconnect();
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

  private get active(): Slot {
    return this.slots[this.side];
  }

  private get spare(): Slot {
    return this.slots[this.side === 0 ? 1 : 0];
  }

  private joinOf(leg: Leg): Join {
    const { legs, playlist, stopAtMs, timeMs } = this;
    return joinAfter({ leg, timeMs }, { legs, playlist, stopAtMs });
  }

  /** What comes next may have changed, while what is showing has not. */
  private rejoin(): void {
    this.callOffApproach();
    this.spare.pause();
    this.readySpare();
  }

  private halt(): void {
    this.callOffApproach();
    for (const slot of this.slots) slot.pause();
    this.store.setState({ playing: false });
  }

  private callOffApproach(): void {
    for (const timer of this.approach.splice(0)) clearTimeout(timer);
  }

  private setScrubbing(scrubbing: boolean): void {
    this.scrubbing = scrubbing;
    for (const slot of this.slots) slot.setScrubbing(scrubbing);
  }

  private cue(slot: Slot, leg: Leg, timeMs: number): void {
    const sameFile = slot.file === leg.file;
    void slot.cue(leg, timeMs);
    if (!sameFile) this.store.setState({ files: [this.slots[0].file, this.slots[1].file] });
  }

  /** Once the active deck has its frame: shows it, runs it if playing, and readies the other. */
  private proceed(): void {
    if (this.active.is('broken')) return this.fail();
    if (!this.active.is('ready')) return;
    const { playing, rate } = this.store.getState();
    if (playing) this.active.play(rate);
    this.store.setState({ shown: this.side });
    this.readySpare();
  }

  private readySpare(): void {
    clearTimeout(this.readying);
    this.readying = setTimeout(() => {
      const next = this.leg && this.joinOf(this.leg).next;
      const hidden = this.store.getState().shown === this.side;
      if (next && hidden && !this.scrubbing) this.cue(this.spare, next.leg, next.timeMs);
    }, HIDING_MS);
  }

  private advance(fileMs: number): void {
    const { leg } = this;
    if (!leg) return;
    const { endMs, next, goesOn } = this.joinOf(leg);
    const timeMs = Math.min(fileMs + leg.offsetMs, endMs - 1);
    this.store.setState({ timeMs });
    this.callOffApproach();
    if (endMs - timeMs > APPROACH_MS) return;

    // Stopping takes a moment, so it is done on the last frame and not after it.
    const { rate } = this.store.getState();
    const frameMs = frameMsOf(leg);
    const known = this.frames.peek(endMs).filter((time) => time < endMs);
    const leftMs = Math.max(known.at(-1) ?? endMs - frameMs, endMs - 2 * frameMs) - timeMs;
    if (leftMs <= 0) return this.finishLeg();
    const joinInMs = (leftMs + frameMs / 2) / rate;
    this.approach.push(setTimeout(() => this.finishLeg(), joinInMs));

    // So does starting, chiefly for the sound, and the first frame would be seen to hang.
    const { spare } = this;
    if (!next || !goesOn) return;
    const headStartMs = Math.min(this.active.startupMs, spare.startupMs, MAX_HEAD_START_MS);
    const roll = (): unknown =>
      spare.is('ready') && spare.isCuedAt(next.leg, next.timeMs) && spare.roll(rate);
    this.approach.push(setTimeout(roll, joinInMs - headStartMs));
  }

  private finishLeg(): void {
    const { leg, stopAtMs } = this;
    if (!leg) return;
    const { endMs, next, goesOn } = this.joinOf(leg);
    if (next && goesOn) {
      this.seek(next.timeMs);
      this.stopAtMs = stopAtMs;
    } else {
      this.halt();
      this.seek(endMs - 1);
      this.store.setState({ ended: true });
    }
  }
}
