import type { BrowserContext, Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/*
 * Stand-ins for the system's open and save dialogs and its share sheet, which no test can operate.
 * They hand out real file handles, into a folder of the browser's storage that plays the user's disk.
 */

interface SharedFile {
  name: string;
  type: string;
  size: number;
}

declare global {
  var system: {
    disk(): Promise<FileSystemDirectoryHandle>;
    /** What the next open dialog gives. With nothing here, the user closes it. */
    toPick: string[];
    /** The name that the user types into the next save dialog, in place of the one offered. */
    toSaveAs?: string;
    saved: string[];
    shared: SharedFile[];
  };
}

function standIn(): void {
  globalThis.system = {
    async disk() {
      return (await navigator.storage.getDirectory()).getDirectoryHandle('disk', { create: true });
    },
    toPick: [],
    saved: [],
    shared: [],
  };
  Object.assign(globalThis, {
    async showOpenFilePicker() {
      const [disk, names] = [await system.disk(), system.toPick.splice(0)];
      if (!names.length) throw new DOMException('The user closed the dialog.', 'AbortError');
      return Promise.all(names.map((name) => disk.getFileHandle(name)));
    },
    async showSaveFilePicker({ suggestedName }: { suggestedName: string }) {
      const name = system.toSaveAs ?? suggestedName;
      delete system.toSaveAs;
      const handle = await (await system.disk()).getFileHandle(name, { create: true });
      // Chromium's dialog empties the file that was chosen.
      await (await handle.createWritable()).close();
      system.saved.push(name);
      return handle;
    },
  });
  Object.assign(navigator, {
    canShare() {
      return true;
    },
    async share({ files = [] }: ShareData) {
      system.shared.push(...files.map(({ name, type, size }) => ({ name, type, size })));
    },
  });
}

/** What Firefox and Safari on a laptop offer: a file input, downloads, and no share sheet. */
function withoutPickers(): void {
  Object.assign(globalThis, { showOpenFilePicker: undefined, showSaveFilePicker: undefined });
}

export type Dialogs = 'handles' | 'plain';

export const installDialogs = (context: BrowserContext, dialogs: Dialogs) =>
  context.addInitScript(dialogs === 'handles' ? standIn : withoutPickers);

/** The user's side of those dialogs. */
export class Disk {
  constructor(
    private readonly page: Page,
    /** Where files that the app saved are brought to be looked at. */
    private readonly folder: string,
  ) {}

  /** Puts files on the disk, and has the next open dialog choose them. */
  async offer(...paths: string[]): Promise<void> {
    const input = await this.page.evaluateHandle(() =>
      Object.assign(document.createElement('input'), { type: 'file', multiple: true }),
    );
    await input.setInputFiles(paths);
    await input.evaluate(async ({ files }) => {
      for (const file of files!) {
        const handle = await (await system.disk()).getFileHandle(file.name, { create: true });
        // Writing it again would count as a change to a recording that is already there.
        if (!(await handle.getFile()).size)
          await file.stream().pipeTo(await handle.createWritable());
      }
    });
    const names = paths.map((path) => basename(path));
    await this.page.evaluate((toPick) => void (system.toPick = toPick), names);
  }

  saveNextAs(name: string): Promise<void> {
    return this.page.evaluate((name) => void (system.toSaveAs = name), name);
  }

  list(): Promise<string[]> {
    return this.page.evaluate(async () => Array.fromAsync((await system.disk()).keys()));
  }

  remove(name: string): Promise<void> {
    return this.page.evaluate(async (name) => (await system.disk()).removeEntry(name), name);
  }

  /** The path of a copy of the file last named in a save dialog. */
  async lastSaved(): Promise<string> {
    const [name, base64] = await this.page.evaluate(async () => {
      const name = system.saved.at(-1)!;
      const file = await (await (await system.disk()).getFileHandle(name)).getFile();
      const reader = new FileReader();
      reader.readAsDataURL(file);
      await new Promise((resolve) => reader.addEventListener('load', resolve));
      return [name, String(reader.result).split(',')[1] ?? ''] as const;
    });
    const path = join(this.folder, name);
    writeFileSync(path, base64, 'base64');
    return path;
  }

  shared(): Promise<SharedFile[]> {
    return this.page.evaluate(() => system.shared);
  }
}
