import type { SourceFile } from '../../core/source';
import { clamp } from '../../core/maths';
import { contains, type Span } from '../../core/span';
import { stepFrames } from '../../core/timeline/frames';
import type { Deck, DeckEvents } from './deck';
import type { FrameLookup } from './frame-index';

/** A stretch that one deck plays without a break, on the match's clock. */
export interface Leg extends Span {
  readonly file: SourceFile;
  readonly offsetMs: number;
}

export const frameMsOf = (leg: Leg): number => 1000 / leg.file.fps;

interface Cue {
  readonly leg: Leg;
  readonly timeMs: number;
  /** On the file's clock; null while the frame is being looked up. */
  fileMs: number | null;
}

/** The place of one deck. It remembers what is wanted while decks come and go with the screen. */
export class Slot {
  /** The file wanted. The deck keeps its old one until the screen has been drawn again. */
  file: SourceFile | null = null;
  /** How long the deck takes to get moving, at best; Infinity until it has played. */
  startupMs = Infinity;

  private connected: { readonly deck: Deck; readonly file: SourceFile } | null = null;
  private status: 'seeking' | 'ready' | 'broken' = 'seeking';
  /** Where the deck stands or is heading; null once it has played on from there. */
  private cued: Cue | null = null;
  private running = false;
  private started: { readonly at: number; readonly fileMs: number; rate: number } | null = null;

  constructor(private readonly frames: FrameLookup) {}

  private get deck(): Deck | null {
    return this.connected?.file === this.file ? this.connected.deck : null;
  }

  is(status: 'ready' | 'broken'): boolean {
    return this.deck !== null && this.status === status;
  }

  isCuedAt(leg: Leg, timeMs: number): boolean {
    return this.cued?.leg === leg && this.cued.timeMs === timeMs;
  }

  connect(file: SourceFile, connectDeck: (events: DeckEvents) => Deck, events: DeckEvents): void {
    const deck = connectDeck({
      ...events,
      onSettled: () => {
        if (this.deck && this.cued?.fileMs !== null) this.status = 'ready';
        events.onSettled();
      },
      onTime: (fileMs) => {
        this.timeStartup(fileMs);
        events.onTime(fileMs);
      },
      onFailed: () => {
        this.status = 'broken';
        events.onFailed();
      },
    });
    this.connected = { deck, file };
    if (this.cued && this.cued.fileMs !== null) deck.seek(this.cued.fileMs);
  }

  disconnect(): void {
    this.connected?.deck.disconnect();
    this.connected = null;
    this.status = 'seeking';
    this.running = false;
  }

  /** Stops on the frame at `timeMs`. */
  async cue(leg: Leg, timeMs: number): Promise<void> {
    if (this.isCuedAt(leg, timeMs)) return;
    this.pause();
    const cued: Cue = { leg, timeMs, fileMs: null };
    this.cued = cued;
    this.file = leg.file;
    if (this.status === 'ready') this.status = 'seeking';

    // Sent between two frames' times, Android shows the later frame, and so does Chromium if that is a
    // key frame. At a clip's end it lies outside the clip, so the deck is sent to a frame's very time.
    const isAtEdge = Math.min(timeMs - leg.startMs, leg.endMs - timeMs) < 2 * frameMsOf(leg);
    const isAtCut = isAtEdge && (leg.startMs > leg.offsetMs || timeMs > leg.startMs);
    const known = isAtCut ? await this.frames.around(timeMs) : this.frames.known(timeMs);
    if (this.cued !== cued) return;
    const inLeg = known.filter((time) => contains(leg, time));
    const frameMs = stepFrames(inLeg, timeMs, 0);
    cued.fileMs = frameMs - leg.offsetMs;
    this.deck?.seek(cued.fileMs);
  }

  /** Sets off while still hidden. It counts as cued until it is played or paused. */
  roll(rate: number): void {
    const fileMs = this.running ? null : (this.cued?.fileMs ?? null);
    if (fileMs !== null) this.started = { at: Date.now(), fileMs, rate };
    else if (this.started?.rate !== rate) this.started = null;
    this.running = true;
    this.deck?.play(rate);
  }

  play(rate: number): void {
    this.roll(rate);
    this.cued = null;
  }

  pause(): void {
    if (!this.running) return;
    this.running = false;
    this.cued = this.started = null;
    this.connected?.deck.pause();
  }

  setScrubbing(scrubbing: boolean): void {
    this.connected?.deck.setScrubbing(scrubbing);
  }

  private timeStartup(fileMs: number): void {
    const { started } = this;
    if (!started || fileMs <= started.fileMs) return;
    const lateMs = Date.now() - started.at - (fileMs - started.fileMs) / started.rate;
    this.startupMs = clamp(lateMs, 0, this.startupMs);
    this.started = null;
  }
}
