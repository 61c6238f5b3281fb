import { isAndroid } from '../../../media/browser/abilities';
import { isNamed, unlessDismissed } from './handles';

/** The file dialog that every browser has. Its files can be read until the tab closes. */
export function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    const settle = (): void => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

/** The browser reads the address only after the user has answered its own prompts. */
const DOWNLOAD_PATIENCE_MS = 10 * 60_000;

export function download(data: Blob, name: string): void {
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_PATIENCE_MS);
}

export const DOWNLOAD_GAP_MS = 250;

/**
 * What the user chose in a save or folder dialog, or null if they closed it. It is `download` where
 * there is no such dialog, or the tap that led here is too long ago for one. So it is on Android,
 * whose dialog offers places, such as cloud drives, that a reel cannot be written to out of order.
 */
export async function askWhereToSave<T>(
  show: () => Promise<T> | undefined,
): Promise<T | null | 'download'> {
  try {
    const dialog = isAndroid() ? undefined : show();
    return dialog ? await unlessDismissed(dialog) : 'download';
  } catch (error) {
    if (isNamed(error, 'SecurityError')) return 'download';
    throw error;
  }
}

/** Only Chromium has this dialog, and so TypeScript lacks it. */
export const folderPicker = window as {
  showDirectoryPicker?(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
};
