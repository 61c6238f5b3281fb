import type { Call } from './binding';

/** A file that is read at any place, and written from its start. */
export interface PhoneFile {
  readonly size: number;
  /** The bytes `[start, end)`, or those of them that it has. */
  read(start: number, end: number): Promise<Uint8Array>;
  append(bytes: Uint8Array): Promise<void>;
  close(): void;
}

/** The folder that holds the parts of one reel until they are joined. */
export interface PartsFolder {
  uriOf(name: string): string;
  names(): string[];
  rename(name: string, newName: string): void;
  /** Neither of these throws. */
  delete(name: string): void;
  deleteAll(): void;
}

/** Whether the app is in front. A phone takes the codecs away from one that is not. */
export interface Presence {
  isForeground(): boolean;
  /** Returns the function that stops listening. */
  onForegroundChange(listener: (foreground: boolean) => void): () => void;
}

/** What the engine needs from the app. */
export interface PhoneHost {
  readonly call: Call;
  readonly presence: Presence;
  /** Turns a project's URI into one that the native module can open now. */
  locate(uri: string): Promise<string>;
  graphUri(graph: 'picture' | 'sound'): Promise<string>;
  /** A file that is opened to write starts empty. */
  openFile(uri: string, mode: 'read' | 'write'): PhoneFile;
  /** Creates it, and the target's own folder, if need be. */
  partsFolder(targetUri: string): PartsFolder;
}
