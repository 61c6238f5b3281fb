import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { device } from '../../src/app/platform/device';
import { featureStore } from '../../src/app/platform/feature-store';
import type { PickedRecording, Target } from '../../src/app/platform/contract';
import { outputs } from '../../src/app/platform/outputs';
import { host } from '../../src/app/platform/phone/host';
import { recordings } from '../../src/app/platform/recordings';
import { connectDeck } from '../../src/app/player/connect-deck';
import { native, picker } from './support/phone';
import { failure } from './support/stand-in';

const isAndroid = Platform.OS === 'android';
const JSON_FILE = { label: 'Edit list', extension: 'json', mimeType: 'application/json' };
const dismissed = Object.assign(new Error('Closed'), { code: 'OPERATION_CANCELED' });

function fileWith(name: string, text: string): File {
  const file = new File(Paths.cache, name);
  file.writeSync(text);
  return file;
}

beforeEach(() => {
  native.answers = {};
});

test('a dialog that the user closes is no failure', async () => {
  for (const dialog of [picker.pick, picker.saveDocument, picker.writeDocuments]) {
    dialog.mockRejectedValue(dismissed);
  }
  expect(await recordings.pick('files', { multiple: true })).toEqual([]);
  expect(await outputs.openDocument(JSON_FILE)).toBeNull();
  expect(await outputs.saveDocument('cut.json', JSON_FILE, '{}')).toBeNull();
});

test('a full disk while saving is named, and on Android the half-made copy is deleted', async () => {
  const half = fileWith('half.json', '{');
  picker.saveDocument.mockResolvedValue({ uri: half.uri });
  picker.writeDocuments.mockRejectedValue(new Error('write failed: ENOSPC'));
  native.answers.copy = () => Promise.reject(failure('noSpace'));
  await expect(outputs.saveDocument('cut.json', JSON_FILE, '{}')).rejects.toMatchObject({
    code: 'noSpace',
  });
  expect(half.exists).toBe(!isAndroid);
});

test('a reel can have any name', async () => {
  const name = `-"Final" [U16] {A|B} ^ 100% #1? 🏐.mp4`;
  const target = (await outputs.chooseTarget(name))!;
  expect([target.name, new File(target.uri).name]).toEqual([
    name,
    `-"Final" (U16) {A-B} - 100% #1? 🏐.mp4`,
  ]);
});

test('a file each is saved through one dialog, and shared in one sheet', async () => {
  const targets = (await outputs.chooseTargets!(['One.mp4', 'Two.mp4']))!;
  for (const { uri, name } of targets) new File(uri).writeSync(name);
  const folder = new Directory(Paths.cache, 'Team');
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  picker.writeDocuments.mockResolvedValue([{ uri: new File(folder, 'One.mp4').uri }]);
  expect(await outputs.finishAll!(targets)).toBe(isAndroid ? '' : 'Team');
  if (isAndroid) {
    expect(folder.list().map((copy) => (copy as File).textSync())).toEqual(['One.mp4', 'Two.mp4']);
  } else {
    const sourceUris = targets.map(({ uri }) => uri);
    expect(picker.writeDocuments).toHaveBeenLastCalledWith({ sourceUris, copy: true });
  }
  await outputs.shareAll!(targets);
  expect(native.requests('share').at(-1)!.uris).toHaveLength(2);
});

test('only Android offers the gallery', async () => {
  await outputs.saveToGallery?.([{ uri: 'file:///reel.mp4', name: 'Final.mp4' }]);
  expect(native.requests('addToGallery')).toHaveLength(isAndroid ? 1 : 0);
});

test("a video from another app becomes a copy of the app's own, once", async () => {
  const folder = new Directory(isAndroid ? 'content://chat/videos' : 'file:///app/Documents/Inbox');
  folder.create({ intermediates: true });
  const lent = new File(folder, 'Semi final.mov');
  lent.writeSync('video');
  const own = fileWith('projects.db', 'private');
  jest
    .mocked(getSharedPayloads)
    .mockReturnValueOnce([lent, own].map(({ uri }) => ({ value: uri })) as never);
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(lent.uri);
  const received: Promise<PickedRecording[]>[] = [];
  await new Promise((resolve) => recordings.onShared!((files) => resolve(received.push(files))));
  if (isAndroid) jest.mocked(AppState.addEventListener).mock.calls.at(-1)![1]('active');
  else
    for (const { uri } of [lent, own])
      jest.mocked(Linking.addEventListener).mock.calls.at(-1)![1]({ url: uri });

  const picked = (await Promise.all(received)).flat();
  expect(picked).toMatchObject([{ name: 'Semi final.mov', copied: true }]);
  const copy = new File(await recordings.playableUrl(picked[0]!.uri));
  expect([copy.extension, copy.textSync(), own.exists]).toEqual(['.mov', 'video', true]);
});

test('a bundled file is unpacked once for two callers', async () => {
  const fromModule = jest.spyOn(Asset, 'fromModule');
  await Promise.all([host.graphUri('picture'), host.graphUri('picture')]);
  expect(fromModule).toHaveBeenCalledTimes(1);
});

test('the player buffers little, and on Android a seek lasts until the player says so', () => {
  jest.useFakeTimers();
  const listeners: Record<string, (event: object) => void> = {};
  const video = {
    status: 'readyToPlay',
    addListener: (name: string, listener: () => void) => (
      (listeners[name] = listener),
      { remove() {} }
    ),
  };
  const onSettled = jest.fn();
  connectDeck(video as never, null as never, { onSettled } as never, 0).seek(5000);
  expect(video).toHaveProperty('bufferOptions.maxBufferBytes', 32 * 2 ** 20);
  listeners.statusChange!({ status: 'loading', oldStatus: 'readyToPlay' });
  jest.advanceTimersByTime(1000);
  expect(onSettled).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  listeners.statusChange!({ status: 'readyToPlay', oldStatus: 'loading' });
  expect(onSettled).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(onSettled).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

test('an oversized document is refused', async () => {
  picker.pick.mockResolvedValue([
    { uri: 'file:///none', name: 'big.json', nativeType: null, size: 2 ** 30 },
  ]);
  await expect(outputs.openDocument(JSON_FILE)).rejects.toThrow(/too large/);
});

test('cached features are read back, measured and cleared', async () => {
  await featureStore.write('chunk', Uint8Array.of(1, 2, 3));
  expect([...(await featureStore.read('chunk'))!]).toEqual([1, 2, 3]);
  expect(await featureStore.size()).toBe(3);
  await featureStore.clear();
  expect([await featureStore.read('chunk'), await featureStore.size()]).toEqual([null, 0]);
});

if (isAndroid) {
  test('a share that cannot be taken is reported', async () => {
    jest.mocked(getSharedPayloads).mockReturnValueOnce([{ value: 'file:///match.mp4' }] as never);
    await expect(new Promise((resolve) => recordings.onShared!(resolve))).rejects.toThrow(
      /shared video could not be read/,
    );
  });

  test('releasing a recording gives up its grant', async () => {
    await recordings.release('content://media/42');
    expect(picker.releaseLongTermAccess).toHaveBeenCalledWith(['content://media/42']);
  });

  test.each([
    ['{', false],
    ['{"whole":1}', true],
  ])('after the app was killed while saving %s, the copy is kept: %s', async (written, isKept) => {
    const copy = fileWith('copy.json', written);
    picker.saveDocument.mockResolvedValue({ uri: copy.uri });
    await new Promise((resolve) => {
      native.answers.copy = () => new Promise(() => resolve(null));
      void outputs.saveDocument('cut.json', JSON_FILE, '{"whole":1}');
    });
    await outputs.tidyUp!();
    expect(copy.exists).toBe(isKept);
  });

  test('the store link goes to the store app', async () => {
    await device.openStorePage!();
    expect(Linking.openURL).toHaveBeenCalledWith('market://details?id=app.volleyreel');
  });
} else {
  test('a stale bookmark is renewed, and forgotten on release', async () => {
    native.answers.renewedBookmark = ({ uri }) => (uri === 'bookmark:old' ? 'bookmark:new' : '');
    const usedFor = async (uri: string) => (
      await recordings.access(uri),
      native.requests('locate').at(-1)!.uri
    );
    expect([await usedFor('bookmark:old'), await usedFor('bookmark:old')]).toEqual([
      'bookmark:old',
      'bookmark:new',
    ]);
    await recordings.release('bookmark:old');
    expect(await usedFor('bookmark:old')).toBe('bookmark:old');
  });

  test('a copy from Photos leaves the cache, and is deleted on release', async () => {
    const assets = [{ uri: fileWith('handed.MOV', 'video').uri, fileName: 'IMG_7.MOV' }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets } as never);
    const [picked] = await recordings.pick('photos', { multiple: false });
    expect(picked).toMatchObject({ name: 'IMG_7.MOV', copied: true });

    const copy = new File(await recordings.playableUrl(picked!.uri));
    expect(copy.uri.startsWith(Paths.document.uri)).toBe(true);
    expect([copy.extension, copy.textSync()]).toEqual(['.MOV', 'video']);
    expect(new File(assets[0]!.uri).exists).toBe(false);

    const stray = new File(copy.parentDirectory, 'stray.MOV');
    stray.writeSync('of no project');
    recordings.deleteCopiesBut!([picked!.uri]);
    expect([copy.exists, stray.exists]).toEqual([true, false]);
    await recordings.release(picked!.uri);
    expect(copy.exists).toBe(false);
  });
}

test("a new export clears away earlier reels, but not another project's that is in use", async () => {
  const written = async (name: string, inUse: Target[]): Promise<Target> => {
    const target = (await outputs.chooseTarget(name, inUse))!;
    new File(target.uri).writeSync('a reel');
    return target;
  };
  const old = await written('Old.mp4', []);
  const running = await written('Running.mp4', [old]);
  await written('New.mp4', [running]);
  expect([old, running].map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
});
