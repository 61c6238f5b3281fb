import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { device } from '../../src/app/platform/device';
import { featureStore } from '../../src/app/platform/feature-store';
import type { Target } from '../../src/app/platform/contract';
import { outputs } from '../../src/app/platform/outputs';
import { recordings } from '../../src/app/platform/recordings';
import { picker } from './support/phone';

const isAndroid = Platform.OS === 'android';
const JSON_FILE = { label: 'Edit list', extension: 'json', mimeType: 'application/json' };
const dismissed = Object.assign(new Error('Closed'), { code: 'OPERATION_CANCELED' });

function fileWith(name: string, text: string): File {
  const file = new File(Paths.cache, name);
  file.writeSync(text);
  return file;
}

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
  await expect(outputs.saveDocument('cut.json', JSON_FILE, '{}')).rejects.toMatchObject({
    code: 'noSpace',
  });
  expect(half.exists).toBe(!isAndroid);
});

test('a reel keeps a name with quotes, emoji and the marks of a URL', async () => {
  const name = `-"Final" 100% #1? 🏐.mp4`;
  const target = await outputs.chooseTarget(name);
  expect(decodeURIComponent(new URL(target!.uri).pathname).split('/').pop()).toBe(name);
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
  test('releasing a recording gives up its grant', async () => {
    await recordings.release('content://media/42');
    expect(picker.releaseLongTermAccess).toHaveBeenCalledWith(['content://media/42']);
  });

  test('the store link goes to the store app', async () => {
    await device.openStorePage!();
    expect(Linking.openURL).toHaveBeenCalledWith('market://details?id=app.volleyreel');
  });
} else {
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
