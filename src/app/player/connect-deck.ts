import { Platform } from 'react-native';
import { seekSeconds, wholeMs, type ConnectDeck } from './deck';

const REPORT_EVERY_S = 1 / 30;
/** By default Android buffers up to 144 MB for each player, which a file on the device does not need. */
const BUFFER = { preferredForwardBufferDuration: 5, maxBufferBytes: 32 * 2 ** 20 };
/** Android's player is `loading` during a seek. iOS does not say when one has finished. */
const TELLS_OF_SEEKS = Platform.OS === 'android';
/** On iOS, about what a seek within a file on the device takes. On Android, only a last resort. */
const SEEK_MS = TELLS_OF_SEEKS ? 5000 : 150;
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
  video.bufferOptions = BUFFER;

  function settle(): void {
    if (settling === undefined) return;
    clearTimeout(settling);
    settling = undefined;
    events.onSettled();
  }

  function seekOnceLoaded(): void {
    if (!loaded) return;
    video.currentTime = seekSeconds(soughtMs);
    clearTimeout(settling);
    settling = setTimeout(settle, SEEK_MS);
  }

  const subscriptions = [
    video.addListener('statusChange', ({ status, oldStatus }) => {
      if (status === 'error') return events.onFailed();
      // A seek to the very end finishes as `idle`.
      if (TELLS_OF_SEEKS && oldStatus === 'loading') settle();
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
