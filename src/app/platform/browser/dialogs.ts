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

/** Only Chromium has this dialog, and so TypeScript lacks it. */
export const folderPicker = window as {
  showDirectoryPicker?(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
};
