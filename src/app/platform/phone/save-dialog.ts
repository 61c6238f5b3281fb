import { releaseLongTermAccess, saveDocuments } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import { z } from 'zod';
import type { Target } from '../contract';
import { deleteQuietly, unlessDismissed } from './files';
import { call } from './module';

/** The dialog inside `saveDocuments`, which on Android does not tell where its copy is going. */
interface PickerModule extends TurboModule {
  saveDocument(options: object): Promise<{ uri: string }>;
}

const copyingSchema = z.object({ uri: z.string(), size: z.number() });

/** Names the copy that is being made on Android, so that it is found if the app is killed meanwhile. */
const copyingNote = (): File => new File(Paths.document, 'copying.json');

/** Deletes a copy that was cut off, and gives up the access that was kept for that. Never rejects. */
export async function tidyUpCopy(): Promise<void> {
  const note = copyingNote();
  if (!note.exists) return;
  try {
    const { uri, size } = copyingSchema.parse(JSON.parse(note.textSync()));
    const copy = new File(uri);
    if (copy.size < size) deleteQuietly(copy);
    await releaseLongTermAccess([uri]);
  } catch {
    // The copy, or the access to it, is gone already.
  }
  deleteQuietly(note);
}

async function copyOnAndroid(uri: string, targetUri: string): Promise<void> {
  try {
    copyingNote().writeSync(JSON.stringify({ uri: targetUri, size: new File(uri).size }));
    await call('copy', { uri, targetUri });
  } catch (error) {
    deleteQuietly(new File(targetUri));
    throw error;
  } finally {
    deleteQuietly(copyingNote());
    await releaseLongTermAccess([targetUri]).catch(() => undefined);
  }
}

async function saveOne({ uri, name }: Target, mimeType: string): Promise<string> {
  const options = { sourceUris: [uri], fileName: name, mimeType };
  if (Platform.OS === 'ios')
    return (await saveDocuments({ ...options, copy: true }))[0].name ?? name;
  const picker = TurboModuleRegistry.getEnforcing<PickerModule>('RNDocumentPicker');
  const target = await picker.saveDocument(options);
  const savedName = await call('displayName', { uri: target.uri });
  await copyOnAndroid(uri, target.uri);
  return savedName || name;
}

async function saveAll(files: readonly Target[], mimeType: string): Promise<string> {
  if (Platform.OS === 'ios') {
    const [first] = await saveDocuments({ sourceUris: files.map(({ uri }) => uri), copy: true });
    return new File(first.uri).parentDirectory.name;
  }
  const folder = await Directory.pickDirectoryAsync();
  try {
    // Android numbers a new document whose name is taken.
    for (const { uri, name } of files)
      await copyOnAndroid(uri, folder.createFile(name, mimeType).uri);
  } finally {
    await releaseLongTermAccess([folder.uri]).catch(() => undefined);
  }
  return '';
}

/** Copies a finished file to a place of the user's choice, and tells the name that it got there. */
export const saveCopy = (file: Target, mimeType: string): Promise<string | null> =>
  unlessDismissed(saveOne(file, mimeType), { id: 'notSavedThere' });

/** Copies finished files to one folder of the user's choice, and tells its name, if that is known. */
export const saveCopies = (files: readonly Target[], mimeType: string): Promise<string | null> =>
  unlessDismissed(saveAll(files, mimeType), { id: 'notSavedThere' });
