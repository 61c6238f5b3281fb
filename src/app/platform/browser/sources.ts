import { ReelError } from '../../../core/errors';
import { handleOf } from './handles';

export const SAMPLE = { uri: 'sample', name: 'simulated-match.mp4' } as const;

/** Files that came without a handle, and the sample. They last as long as the tab. */
export const looseFiles = new Map<string, File>();

async function fetchSample(): Promise<File> {
  const response = await fetch(SAMPLE.name);
  if (!response.ok) throw new Error(response.statusText);
  // A fixed date keeps the sample's fingerprint, and so its cached analysis.
  const file = new File([await response.blob()], SAMPLE.name, {
    type: 'video/mp4',
    lastModified: 0,
  });
  looseFiles.set(SAMPLE.uri, file);
  return file;
}

/** The recording behind a source's `uri`, read in place. */
export async function openSource(uri: string): Promise<File> {
  const loose = looseFiles.get(uri);
  try {
    const file = loose ?? (uri === SAMPLE.uri ? fetchSample() : (await handleOf(uri))?.getFile());
    if (!file) throw new Error('This tab has no access to the file.');
    return await file;
  } catch (cause) {
    throw new ReelError('sourceMissing', { id: 'pickedRecordingMoved' }, { cause });
  }
}
