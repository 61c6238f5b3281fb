import type { Call } from './binding';

/** A file that is read and written at any place, and grows when written past its end. */
export interface OpenFile {
  readonly size: number;
  read(at: number, length: number): Promise<Uint8Array>;
  write(at: number, bytes: Uint8Array): Promise<void>;
  close(): void;
}

/** What the engine needs from the app. */
export interface PhoneHost {
  readonly call: Call;
  /** Turns a project's URI into one that the native module can open now. */
  locate(uri: string): Promise<string>;
  graphUri(graph: 'picture' | 'sound'): Promise<string>;
  openFile(uri: string): OpenFile;
}
