import type { Device } from './contract';

export const device: Device = {
  tick: () => undefined,

  openStorePage: null,

  keepAwake() {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    // A browser drops the lock whenever the tab is hidden, and may refuse it on a low battery.
    const request = (): void => {
      if (document.hidden || !('wakeLock' in navigator)) return;
      lock = navigator.wakeLock.request('screen').catch(() => undefined);
    };
    request();
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      void lock?.then((held) => held?.release());
    };
  },

  isForeground: () => true,

  onForegroundChange: () => () => undefined,
};
