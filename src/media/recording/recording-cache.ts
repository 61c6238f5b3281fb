import type { Span } from '../../core/span';
import { asReadError } from './failures';
import type { Host, OpenFile } from './host';
import { readRecording } from './open/open';
import type { Recording } from './recording';

export type WithRecording = <T>(
  host: Host,
  uri: string,
  work: (recording: Recording) => Promise<T>,
  focus?: Span,
) => Promise<T>;

/**
 * Like `withRecording`, for a worker's calls, which come one at a time. It keeps the last file's
 * parsed index, which is megabytes for a match, but finds the file anew on every call.
 */
export function recordingCache(): WithRecording {
  let file: OpenFile;
  let kept: { readonly identity: string; readonly recording: Recording } | undefined;

  const forget = (): void => {
    kept?.recording.close();
    kept = undefined;
  };

  return async (host, uri, work, focus) => {
    file = await host.openFile(uri);
    const identity = JSON.stringify([uri, file.name, file.size, file.modifiedAt, focus]);
    try {
      if (kept?.identity !== identity) {
        forget();
        const current: OpenFile = {
          ...file,
          read: (start, end) => file.read(start, end),
          release: () => file.release(),
        };
        kept = { identity, recording: await readRecording(host, current, focus) };
      }
      return await work(kept.recording);
    } catch (error) {
      forget();
      throw asReadError(error, file.name);
    } finally {
      file.release();
    }
  };
}
