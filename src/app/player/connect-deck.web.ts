import { seekSeconds, wholeMs, type ConnectDeck } from './deck';

const STALE_FRAME_S = 0.3;
const NO_FRAMES_MS = 200;

/**
 * expo-video tells neither when a seek has finished nor which frame is showing, so in a browser the
 * deck drives the video element that its view made.
 */
export const connectDeck: ConnectDeck = (_player, view, events, clockStartS) => {
  const video: HTMLVideoElement = view.nativeRef.current;
  const connection = new AbortController();
  const on = (name: keyof HTMLMediaElementEventMap, listener: () => void): void =>
    video.addEventListener(name, listener, { signal: connection.signal });
  let wantedMs: number | null = null;
  let soughtMs = 0;
  let playing = false;

  // A new seek would abandon the one under way, and a drag would show no frame until it ended.
  function seekWhenFree(): void {
    if (wantedMs === null || video.seeking || video.readyState < video.HAVE_METADATA) return;
    [soughtMs, wantedMs] = [wantedMs, null];
    video.currentTime = clockStartS + seekSeconds(soughtMs);
  }

  function report(seconds: number): void {
    if (playing && wantedMs === null && !video.seeking) {
      events.onTime(Math.max(soughtMs, wholeMs(seconds - clockStartS)));
    }
  }

  let lastFrameAt = 0;
  let frameRequest = video.requestVideoFrameCallback(function onFrame(now, { mediaTime }) {
    frameRequest = video.requestVideoFrameCallback(onFrame);
    lastFrameAt = now;
    // A frame from before a seek back can still be announced after it.
    if (mediaTime < video.currentTime + STALE_FRAME_S) report(mediaTime);
  });

  // No frames are announced in a hidden tab, or where the recording has only sound.
  on('timeupdate', () => {
    if (performance.now() - lastFrameAt > NO_FRAMES_MS) report(video.currentTime);
  });
  on('loadedmetadata', seekWhenFree);
  on('seeked', () => (wantedMs === null ? events.onSettled() : seekWhenFree()));
  on('ended', events.onEnded);
  on('pause', () => playing && video.paused && !video.ended && events.onInterrupted());
  on('error', events.onFailed);
  video.preload = 'auto';

  return {
    seek(timeMs) {
      wantedMs = timeMs;
      seekWhenFree();
    },
    play(rate) {
      playing = true;
      video.playbackRate = rate;
      // It also rejects, harmlessly, when a pause follows before playing has begun.
      video.play().catch((error: DOMException) => {
        if (error.name === 'NotAllowedError') events.onInterrupted();
      });
    },
    pause() {
      playing = false;
      video.pause();
    },
    setScrubbing() {},
    disconnect() {
      connection.abort();
      video.cancelVideoFrameCallback(frameRequest);
      // Taking the element out of the page would leave its decoder to the garbage collector.
      video.removeAttribute('src');
      video.load();
    },
  };
};
