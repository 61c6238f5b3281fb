import type { VideoPlayer, VideoView } from 'expo-video';

/** One decoder with its picture. Times are milliseconds from its file's first frame. */
export interface Deck {
  /** May be called at any rate, and before the file has loaded: the last time asked for wins. */
  seek(timeMs: number): void;
  play(rate: number): void;
  pause(): void;
  /** A run of seeks is about to begin, or has ended. */
  setScrubbing(scrubbing: boolean): void;
  disconnect(): void;
}

export interface DeckEvents {
  /** The frame last sought is showing. */
  onSettled(): void;
  /** Where it is while it plays, about once a frame. Never a time from before the last seek. */
  onTime(timeMs: number): void;
  onEnded(): void;
  /** The system paused it: a call came in, or headphones were pulled out. */
  onInterrupted(): void;
  onFailed(): void;
}

/** `clockStartS` is what a browser's video element calls the file's first frame. */
export type ConnectDeck = (
  video: VideoPlayer,
  view: VideoView,
  events: DeckEvents,
  clockStartS: number,
) => Deck;

/**
 * Frame times are rounded down, so they lie just before their frames. Browsers and AVPlayer show the
 * frame that holds the time sought; ExoPlayer drops the fraction and shows the next frame to start.
 * The very end of the millisecond gives the same frame on all three.
 */
export const seekSeconds = (timeMs: number): number => (Math.floor(timeMs) + 0.999) / 1000;

/** The allowance keeps 0.29 s from becoming 289 ms. */
export const wholeMs = (seconds: number): number => Math.floor(seconds * 1000 + 1e-4);
