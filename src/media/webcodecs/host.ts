import type { InputAudioTrack, InputVideoTrack } from 'mediabunny';

/** What differs between Node and a browser worker when a recording is opened. */
export interface Host {
  /** Rejects with `sourceMissing` when the file is not there. */
  openFile(uri: string): Promise<OpenFile>;
  canDecode(track: InputVideoTrack | InputAudioTrack): Promise<boolean>;
  /** The message for a picture in a well-known format, such as "HEVC", that this host lacks. */
  lacksCodec(fileName: string, format: string): string;
}

export interface OpenFile {
  readonly name: string;
  readonly size: number;
  readonly modifiedAt: number;
  /** A copy of the bytes `[start, end)`. Rejects with `sourceMissing` once the file has gone. */
  read(start: number, end: number): Promise<Uint8Array>;
  /** Lets go of what reading holds on to. A later read takes it up again. */
  release(): void;
}
