import { ReelError } from '../../core/errors';
import { browserShortcoming } from '../../media/browser/abilities';
import type { Sql } from '../../store/sql';
import { completeDatabasePool } from './browser/database-pool';
import { dropDownloadedReels } from './browser/targets';
import type { Installation } from './contract';
import { openDatabase } from './database';

/** After a reload, the page before lets go of the database a moment later. */
const HANDOVER_MS = 500;
const OPEN_TRIES = 10;

/** Resolves once this is the only tab, and keeps it so until the tab closes. */
function becomeOnlyTab(onWait: () => void): Promise<void> {
  const timer = setTimeout(onWait, HANDOVER_MS);
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks.request('volleyreel', hold).catch(reject);
  });
}

async function open(triesLeft: number): Promise<Sql> {
  try {
    await completeDatabasePool();
    return await openDatabase();
  } catch (error) {
    if (triesLeft <= 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
    return open(triesLeft - 1);
  }
}

async function checkBrowser(): Promise<void> {
  if (!isSecureContext) {
    throw new ReelError('invalid', { id: 'needsHttps' });
  }
  if (typeof WebAssembly === 'undefined' || !navigator.locks) {
    throw new ReelError('invalid', { id: 'browserLacksBasics' });
  }
  try {
    await navigator.storage.getDirectory();
  } catch (cause) {
    throw new ReelError('invalid', { id: 'noBrowserStorage' }, { cause });
  }
}

const JOURNAL = 'volleyreel-journal';

/** Local storage may be full or switched off. The database does not depend on it. */
function withStorage<T>(work: (storage: Storage) => T): T | null {
  try {
    return work(localStorage);
  } catch {
    return null;
  }
}

export const installation: Installation = {
  async openDatabase(onWait) {
    await checkBrowser();
    await becomeOnlyTab(onWait);
    void dropDownloadedReels().catch(() => undefined);
    return open(OPEN_TRIES);
  },

  shortcoming: browserShortcoming,

  reload: () => location.reload(),

  journal: {
    read: () => withStorage((storage) => storage.getItem(JOURNAL)),
    write: (text) =>
      withStorage((storage) => {
        // If the new text does not fit, the old one must not be taken for the latest.
        storage.removeItem(JOURNAL);
        storage.setItem(JOURNAL, text);
      }),
    clear: () => withStorage((storage) => storage.removeItem(JOURNAL)),
  },

  keepData: () => void navigator.storage.persist(),

  warnOnClose() {
    const warn = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  },

  onUpdate(listener) {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    const { serviceWorker } = navigator;
    const watch = (registration: ServiceWorkerRegistration | undefined): void => {
      const offer = (): void => {
        const waiting = registration?.waiting;
        if (!waiting || !serviceWorker.controller) return;
        listener(() => {
          serviceWorker.addEventListener('controllerchange', () => location.reload());
          waiting.postMessage('activate');
        });
      };
      offer();
      registration?.addEventListener('updatefound', () =>
        registration.installing?.addEventListener('statechange', offer),
      );
    };
    // Without its service worker the app still runs, though only while its host can be reached.
    serviceWorker.register('service-worker.js').then(watch, () => undefined);
  },
};
