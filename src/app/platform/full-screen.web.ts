import type { FullScreen } from './full-screen';

/** A browser may refuse, and the app then simply fills its window. */
const ignore = (): undefined => undefined;

let entering: Promise<unknown> = Promise.resolve();

/** The whole page, so that dialogs show too. Safari on an iPhone offers this to videos alone. */
export const fullScreen: FullScreen | null = document.fullscreenEnabled
  ? {
      enter() {
        if (document.fullscreenElement || navigator.userActivation?.isActive === false) return;
        entering = document.documentElement.requestFullscreen().catch(ignore);
      },
      leave() {
        entering.then(() => document.fullscreenElement && document.exitFullscreen()).catch(ignore);
      },
      isOn: () => document.fullscreenElement !== null,
      onChange(listener) {
        document.addEventListener('fullscreenchange', listener);
        return () => document.removeEventListener('fullscreenchange', listener);
      },
    }
  : null;
