import { ReelError } from '../../core/errors';
import { checkDocumentSize } from '../../core/formats/document';
import { chooseFiles, download } from './browser/dialogs';
import {
  dropHandle,
  emptyFolder,
  handleOf,
  isNamed,
  keepHandle,
  pickers,
  unlessDismissed,
  writeFile,
} from './browser/handles';
import { newStagedUri, openTarget, stagedName, stagingFolder } from './browser/targets';
import type { FileKind, Outputs, Target } from './contract';

const MP4: FileKind = { label: 'MP4 video', extension: 'mp4', mimeType: 'video/mp4' };

const typesOf = ({ label, extension, mimeType }: FileKind) => [
  { description: label, accept: { [mimeType]: [`.${extension}`] } },
];

async function reelOf({ uri, name }: Target): Promise<File> {
  return new File([await (await openTarget(uri)).getFile()], name, { type: MP4.mimeType });
}

async function remove(uri: string): Promise<void> {
  const name = stagedName(uri);
  if (name) await (await stagingFolder()).removeEntry(name);
  else await (await openTarget(uri)).remove?.();
}

export const outputs: Outputs = {
  async chooseTarget(suggestedName, inUse = []) {
    if (!pickers.showSaveFilePicker) {
      // A reel that is still being downloaded cannot be removed, and goes next time.
      const spared = inUse.flatMap(({ uri }) => stagedName(uri) ?? []);
      await emptyFolder(await stagingFolder(), spared).catch(() => undefined);
      return { uri: newStagedUri(), name: suggestedName };
    }
    const dialog = pickers.showSaveFilePicker({ suggestedName, types: typesOf(MP4) });
    const handle = await unlessDismissed(dialog);
    return handle && { uri: await keepHandle('target', handle), name: handle.name };
  },

  async hasReplaced(target, earlier) {
    if (stagedName(target.uri) || stagedName(earlier.uri)) return false;
    const [file, other] = await Promise.all([handleOf(target.uri), handleOf(earlier.uri)]);
    const sameName = target.name === earlier.name;
    // Without both handles, the name is all there is to go by.
    return file && other ? file.isSameEntry(other).catch(() => sameName) : sameName;
  },

  forget: dropHandle,

  /** A browser tells the room in its own storage, but never that on the user's disks. */
  async freeBytes({ uri }) {
    if (!stagedName(uri)) return null;
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : Math.max(0, quota - usage);
  },

  async finish(target) {
    if (stagedName(target.uri)) download(await reelOf(target), target.name);
    return target.name;
  },

  async discard({ uri }) {
    // After a restart the browser may withhold the right to delete. The file is then empty,
    // because a browser puts what was written in its place only once it is complete.
    await remove(uri).catch(() => undefined);
    await dropHandle(uri);
  },

  canShare: async () =>
    'canShare' in navigator &&
    navigator.canShare({ files: [new File([], 'reel.mp4', { type: MP4.mimeType })] }),

  async share(target) {
    try {
      await unlessDismissed(navigator.share({ files: [await reelOf(target)] }));
    } catch (cause) {
      if (!isNamed(cause, 'NotAllowedError')) throw cause;
      throw new ReelError('invalid', { id: 'tooLargeToShare', name: target.name }, { cause });
    }
  },

  async saveDocument(suggestedName, kind, text) {
    const data = new Blob([text], { type: kind.mimeType });
    if (!pickers.showSaveFilePicker) {
      download(data, suggestedName);
      return suggestedName;
    }
    const dialog = pickers.showSaveFilePicker({ suggestedName, types: typesOf(kind) });
    const handle = await unlessDismissed(dialog);
    if (handle) await writeFile(handle, data);
    return handle && handle.name;
  },

  async openDocument({ extension, mimeType }) {
    const [file] = await chooseFiles(`.${extension},${mimeType}`, false);
    if (!file) return null;
    checkDocumentSize(file.name, file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
