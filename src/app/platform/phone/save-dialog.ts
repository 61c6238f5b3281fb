import { saveDocuments } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import { deleteQuietly, unlessDismissed } from './files';

interface Saved {
  readonly name: string | null;
  readonly error?: string | null;
}

interface SaveOptions {
  readonly sourceUris: string[];
  readonly fileName: string;
  readonly mimeType: string;
}

/** The two steps inside `saveDocuments`, which does not tell where a failed copy was going. */
interface PickerModule extends TurboModule {
  saveDocument(options: SaveOptions): Promise<{ uri: string }>;
  writeDocuments(target: { uri: string }): Promise<[Saved]>;
}

async function saveOnAndroid(options: SaveOptions): Promise<[Saved]> {
  const picker = TurboModuleRegistry.getEnforcing<PickerModule>('RNDocumentPicker');
  const target = await picker.saveDocument(options);
  try {
    const [saved] = await picker.writeDocuments(target);
    // A provider that merely fails to tell the file's name also reports an error.
    if (saved.error?.startsWith('No ')) throw new Error(saved.error);
    return [saved];
  } catch (error) {
    deleteQuietly(new File(target.uri));
    throw error;
  }
}

/** Copies a finished file to a place of the user's choice, and tells the name that it got there. */
export async function saveCopy(
  uri: string,
  name: string,
  mimeType: string,
): Promise<string | null> {
  const options = { sourceUris: [uri], fileName: name, mimeType };
  const saving: Promise<readonly [Saved, ...Saved[]]> =
    Platform.OS === 'android' ? saveOnAndroid(options) : saveDocuments({ ...options, copy: true });
  const saved = await unlessDismissed(saving, { id: 'notSavedThere' });
  return saved && (saved[0].name ?? name);
}
