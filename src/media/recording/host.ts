import type { InputAudioTrack, InputVideoTrack } from 'mediabunny';
import type { Message } from '../../core/messages';
import type { SoundTrack } from './sound-track';

/** What differs between Node and a browser worker when a recording is opened. */
export interface Host {
  /** Rejects with `sourceMissing` when the file is not there. */
  openFile(uri: string): Promise<OpenFile>;
  canDecode(track: InputVideoTrack | InputAudioTrack): Promise<boolean>;
  /** The message for a picture in a well-known format, such as "HEVC", that this host lacks. */
  lacksCodec?(name: string, format: string): Message;
  /** Whether recordings are watched in a video element, which plays fewer than we can cut. */
  readonly usesVideoElement: boolean;
  /**
   * Where the host has FFmpeg: loads it, after which Mediabunny's sound tracks decode too. It takes
   * a moment, so an ordinary file is probed without it.
   */
  loadFfmpeg?(): Promise<Ffmpeg>;
}

export interface Ffmpeg {
  /** Every sound track that decodes, in these bytes of a file. The caller closes them. */
  openSoundTracks(path: string, range: ByteRange): Promise<SoundTrack[]>;
}

export interface ByteRange {
  readonly start: number;
  readonly end: number;
}

export interface OpenFile {
  readonly name: string;
  /** Where other libraries find it, on a host that has paths. */
  readonly path?: string;
  readonly size: number;
  readonly modifiedAt: number;
  /** A copy of the bytes `[start, end)`. Rejects with `sourceMissing` once the file has gone. */
  read(start: number, end: number): Promise<Uint8Array>;
  /** Lets go of what reading holds on to. A later read takes it up again. */
  release(): void;
}
