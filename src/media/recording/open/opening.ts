import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';
import type { Host, OpenFile } from '../host';
import { applyPatches, type Patch } from '../../mp4/focus';

/** A file that is being opened. */
export interface Opening {
  readonly host: Host;
  readonly file: OpenFile;
  /** Runs when the recording is closed, or fails to open. */
  onClose(step: () => void): void;
}

/** The sound formats are here so that such a file is named for what it is. Playlists are not. */
const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MPEG_TS, MP3, ADTS];

// Its warnings are about tracks and boxes that we ignore, and would break into the progress bar.
Logging.level = LogLevel.Silent;

export function openInput(
  { file, onClose }: Opening,
  { patches = [], readsAhead = false }: { patches?: readonly Patch[]; readsAhead?: boolean },
): Input {
  const source = new CustomSource({
    getSize: () => file.size,
    read: async (start, end) => applyPatches(await file.read(start, end), start, patches),
    // Each host reads ahead as suits it; this only spares the parsers' small repeated reads.
    maxCacheSize: 2 ** 20,
    prefetchProfile: readsAhead ? 'fileSystem' : 'none',
    // A read that nobody awaits any more has nobody to tell, and the next one fails the same way.
    handleUnhandledError: () => undefined,
  });
  const input = new Input({ source, formats: FORMATS });
  onClose(() => input.dispose());
  return input;
}
