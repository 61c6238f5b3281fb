import { ReelError } from '../../core/errors';
import { checkDocumentSize } from '../../core/formats/document';
import { i18n } from '../../core/i18n';
import { freeName } from '../state/file-names';
import {
  askWhereToSave,
  chooseFiles,
  download,
  DOWNLOAD_GAP_MS,
  folderPicker,
} from './browser/dialogs';
import {
  dropHandle,
  emptyFolder,
  handleOf,
  isNamed,
  keepHandle,
  pickers,
  unlessDismissed,
  writeFile,
  type FileHandle,
} from './browser/handles';
import {
  folderKeyOf,
  isTargetLocked,
  newStagedUri,
  openTarget,
  placeOf,
  stagedName,
  stagingFolder,
  unlockTarget,
  uriInFolder,
} from './browser/targets';
import type { FileKind, Outputs, Target } from './contract';

const MP4 = { extension: 'mp4', mimeType: 'video/mp4' };

const typesOf = ({ label, extension, mimeType }: FileKind) => [
  { description: label, accept: { [mimeType]: [`.${extension}`] } },
];

const askForFile = (
  suggestedName: string,
  kind: FileKind,
): Promise<FileHandle | null | 'download'> =>
  askWhereToSave(() => pickers.showSaveFilePicker?.({ suggestedName, types: typesOf(kind) }));

async function reelOf({ uri, name }: Target): Promise<File> {
  return new File([await (await openTarget(uri)).getFile()], name, { type: MP4.mimeType });
}

async function remove(uri: string): Promise<void> {
  const place = await placeOf(uri);
  if (place) await place.folder.removeEntry(place.name);
  else await (await openTarget(uri)).remove?.();
}

async function clearStaging(inUse: readonly Target[] = []): Promise<void> {
  // A reel that is still being downloaded cannot be removed, and goes next time.
  const spared = inUse.flatMap(({ uri }) => stagedName(uri) ?? []);
  await emptyFolder(await stagingFolder(), spared).catch(() => undefined);
}

async function stageTarget(name: string, inUse?: readonly Target[]): Promise<Target> {
  await clearStaging(inUse);
  return { uri: newStagedUri(), name };
}

async function finish(target: Target): Promise<string> {
  if (stagedName(target.uri)) download(await reelOf(target), target.name);
  return target.name;
}

async function shareAll(targets: readonly Target[]): Promise<void> {
  const files = await Promise.all(targets.map(reelOf));
  // A browser gives one error for a tap that is too long ago and for files that are too large.
  const isInTime = navigator.userActivation?.isActive !== false;
  try {
    await unlessDismissed(navigator.share({ files }));
  } catch (cause) {
    if (!isNamed(cause, 'NotAllowedError') || !isInTime) throw cause;
    if (files.length > 1) throw new ReelError('invalid', { id: 'tooManyToShare' }, { cause });
    const name = targets[0]?.name ?? '';
    throw new ReelError('invalid', { id: 'tooLargeToShare', name }, { cause });
  }
}

export const outputs: Outputs = {
  stageTarget,
  finish,
  shareAll,

  isDownload: ({ uri }) => stagedName(uri) !== null,

  async chooseTargets(names, inUse) {
    const folder = await askWhereToSave(() =>
      folderPicker.showDirectoryPicker?.({ mode: 'readwrite' }),
    );
    if (folder === 'download') {
      await clearStaging(inUse);
      return names.map((name) => ({ uri: newStagedUri(), name }));
    }
    if (!folder) return null;
    // No dialog asks before a file in the folder is replaced, so none may be.
    const taken: string[] = [];
    for await (const name of folder.keys()) taken.push(name);
    const key = await keepHandle('folder', folder as FileSystemHandle as FileHandle);
    return names.map((wanted) => {
      const name = freeName(wanted, taken);
      taken.push(name);
      return { uri: uriInFolder(key, name), name };
    });
  },

  async finishAll(targets) {
    for (const target of targets) {
      await finish(target);
      // A browser drops downloads that follow each other too closely.
      if (stagedName(target.uri)) await new Promise((next) => setTimeout(next, DOWNLOAD_GAP_MS));
    }
    const key = folderKeyOf(targets[0]?.uri ?? '');
    return (key && (await handleOf(key))?.name) ?? '';
  },

  async playableUrl(target, signal) {
    const url = URL.createObjectURL(await reelOf(target));
    if (signal.aborted) URL.revokeObjectURL(url);
    else signal.addEventListener('abort', () => URL.revokeObjectURL(url));
    return url;
  },

  async chooseTarget(suggestedName, inUse) {
    const handle = await askForFile(suggestedName, { ...MP4, label: i18n.t('MP4 video') });
    if (handle === 'download') return stageTarget(suggestedName, inUse);
    return handle && { uri: await keepHandle('target', handle), name: handle.name };
  },

  async hasReplaced(target, earlier) {
    if (stagedName(target.uri) || stagedName(earlier.uri)) return false;
    const [file, other] = await Promise.all([handleOf(target.uri), handleOf(earlier.uri)]);
    const sameName = target.name === earlier.name;
    // Without both handles, the name is all there is to go by.
    return file && other ? file.isSameEntry(other).catch(() => sameName) : sameName;
  },

  isLocked: async ([first]) => !!first && isTargetLocked(first.uri),

  unlock: async ([first]) => first && unlockTarget(first.uri),

  forget: (uri) => dropHandle(folderKeyOf(uri) ?? uri),

  /** A browser tells the room in its own storage, but never that on the user's disks. */
  async freeBytes({ uri }) {
    if (!stagedName(uri)) return null;
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : Math.max(0, quota - usage);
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

  share: (target) => shareAll([target]),

  async saveDocument(suggestedName, kind, text) {
    const data = new Blob([text], { type: kind.mimeType });
    const handle = await askForFile(suggestedName, kind);
    if (handle === 'download') {
      download(data, suggestedName);
      return suggestedName;
    }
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
