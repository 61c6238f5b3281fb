import { seekSeconds, wholeMs, type ConnectDeck } from './deck';

const REPORT_EVERY_S = 1 / 30;
/** Neither phone says when a seek has finished. One within a file on the device takes about this. */
const SEEK_MS = 150;
/** A report further than this from the time sought was sent before the seek. */
const ARRIVED_MS = 500;

/** Listens and never polls: on Android, reading `currentTime` blocks until the main thread answers. */
export const connectDeck: ConnectDeck = (video, _view, events) => {
  let loaded = video.status === 'readyToPlay';
  let soughtMs = 0;
  let arrived = false;
  let playing = false;
  let moving = false;
  let settling: ReturnType<typeof setTimeout> | undefined;

  function seekOnceLoaded(): void {
    if (!loaded) return;
    video.currentTime = seekSeconds(soughtMs);
    clearTimeout(settling);
    settling = setTimeout(events.onSettled, SEEK_MS);
  }

  const subscriptions = [
    video.addListener('statusChange', ({ status }) => {
      if (status === 'error') events.onFailed();
      if (status !== 'readyToPlay' || loaded) return;
      loaded = true;
      seekOnceLoaded();
    }),
    video.addListener('timeUpdate', ({ currentTime }) => {
      const timeMs = wholeMs(currentTime);
      arrived ||= Math.abs(timeMs - soughtMs) <= ARRIVED_MS;
      if (playing && arrived) events.onTime(Math.max(soughtMs, timeMs));
    }),
    // It also stops for a moment while it seeks or buffers, which is no interruption.
    video.addListener('playingChange', ({ isPlaying }) => {
      moving = isPlaying;
      setTimeout(() => {
        if (playing && !moving && arrived && video.status === 'readyToPlay') events.onInterrupted();
      }, ARRIVED_MS);
    }),
    video.addListener('playToEnd', () => playing && events.onEnded()),
  ];

  return {
    seek(timeMs) {
      [soughtMs, arrived] = [timeMs, false];
      seekOnceLoaded();
    },
    play(rate) {
      playing = true;
      video.timeUpdateEventInterval = REPORT_EVERY_S;
      // Set only here, because on iOS setting the rate starts playback.
      video.playbackRate = rate;
      video.play();
    },
    pause() {
      playing = false;
      video.timeUpdateEventInterval = 0;
      video.pause();
    },
    // In this mode both phones finish one seek before starting the latest, so frames keep coming.
    setScrubbing(scrubbingModeEnabled) {
      video.scrubbingModeOptions = { scrubbingModeEnabled };
    },
    disconnect() {
      playing = false;
      clearTimeout(settling);
      for (const subscription of subscriptions) subscription.remove();
    },
  };
};
