import type { Format } from '../../core/formats';
import type { Message } from '../../core/messages';
import type { BlobStore } from '../../store/feature-cache';
import type { Sql } from '../../store/sql';

/*
 * What the screens need from a platform. Each service is a pair of modules in this folder, `x.ts`
 * for phones and `x.web.ts` for browsers, that export one constant of the same name and type.
 * `engine.ts` exports the `MediaEngine`. A dialog that the user closes is no failure: it gives null
 * or an empty list. Failures are `ReelError`s.
 */

export interface PickedRecording {
  /** What the engine opens, now and after a restart. */
  readonly uri: string;
  readonly name: string;
  /** The platform handed over a copy, which takes up space until it is released. */
  readonly copied: boolean;
}

export type RecordingPlace = 'files' | 'photos';

/** `locked`: the file may well be there, but the platform wants the user's say before reading it. */
export type Access = 'ready' | 'locked' | 'missing';

/** `recordings.ts` */
export interface Recordings {
  /** Where this platform can pick from, the usual place first. */
  readonly places: readonly RecordingPlace[];
  pick(place: RecordingPlace, options: { multiple: boolean }): Promise<PickedRecording[]>;
  /** The simulated match that ships with the app. */
  sample(): Promise<PickedRecording>;
  /** Asks the user nothing, and never rejects. The other calls need a `ready` answer first. */
  access(uri: string): Promise<Access>;
  /** Whether `unlock` can ask for this file at all. If not, it must be picked again. */
  canUnlock?(uri: string): boolean;
  /** Asks the user for a locked file, in answer to a tap. Still `locked` if it must be picked again. */
  unlock(uri: string): Promise<Access>;
  /** What a video player takes as its source. */
  playableUrl(uri: string): Promise<string>;
  /** Gives up the grant, or deletes the app's own copy. Never touches the user's file. */
  release(uri: string): Promise<void>;
  /** Tells of videos that another app hands over, also those that started this app. Returns the function that stops listening. */
  onShared?(listener: (files: Promise<PickedRecording[]>) => void): () => void;
  /** Deletes the app's own copies but these. A crash before a project is created leaves such. */
  deleteCopiesBut?(uris: readonly string[]): void;
}

/** `thumbnails.ts` */
export interface Thumbnails {
  /**
   * An image URI for a picture near `timeMs` of the file's own clock, about `height` pixels high.
   * Null if there is none, or if `signal` was aborted while it waited its turn. Never rejects.
   */
  at(uri: string, timeMs: number, height: number, signal?: AbortSignal): Promise<string | null>;
}

/** `feature-store.ts` */
export interface FeatureStore extends BlobStore {
  /** In bytes. */
  size(): Promise<number>;
  clear(): Promise<void>;
}

/** The extension has no dot. */
export type FileKind = Pick<Format, 'label' | 'extension' | 'mimeType'>;

/** Where a reel is being written. Plain data, stored so that a crashed export can be tidied. */
export interface Target {
  /** What the engine writes to. */
  readonly uri: string;
  readonly name: string;
}

/** `outputs.ts` */
export interface Outputs {
  /**
   * Shows the save dialog, where the platform has one that can come before the file exists. Deletes
   * the app's own copies of earlier reels, but for those `inUse`.
   */
  chooseTarget(suggestedName: string, inUse?: readonly Target[]): Promise<Target | null>;
  /** A place in the app's own storage, for a clip that is only sent. Absent where all targets are. */
  stageTarget?(name: string, inUse?: readonly Target[]): Promise<Target>;
  /** As `chooseTarget`, for several files and with one dialog, for their folder. */
  chooseTargets?(names: readonly string[], inUse?: readonly Target[]): Promise<Target[] | null>;
  /**
   * Whether choosing `target` has emptied the file of an earlier reel, as a browser's save dialog
   * does at once. Never rejects.
   */
  hasReplaced(target: Target, earlier: Target): Promise<boolean>;
  /** Whether the user must say again, as a browser asks after a restart, that these may be written. */
  isLocked?(targets: readonly Target[]): Promise<boolean>;
  /** Asks that, in answer to a tap. Neither call rejects. */
  unlock?(targets: readonly Target[]): Promise<void>;
  /** Lets go of a finished reel's address. Never touches the file, and never rejects. */
  forget(uri: string): Promise<void>;
  /** The least free space among the places that the reel passes through; null if unknown. */
  freeBytes(target: Target): Promise<number | null>;
  /**
   * Hands the written reel to the user, and tells the name that it was saved under. Null means that
   * the user closed the dialog: the reel is still there to share, or to finish again.
   */
  finish(target: Target): Promise<string | null>;
  /** Whether `finish` only starts a download, which a browser may drop without telling. */
  isDownload?(target: Target): boolean;
  /** As `finish`, for the targets of `chooseTargets`. It tells their folder's name, or '' if unknown. */
  finishAll?(targets: readonly Target[]): Promise<string | null>;
  /** What a video player takes for a written reel, until `signal` aborts. Absent where `uri` will do. */
  playableUrl?(target: Target, signal: AbortSignal): Promise<string>;
  /** Deletes a partial reel, also after a restart. Never rejects. */
  discard(target: Target): Promise<void>;
  /** Deletes a saved copy that was cut off when the app last ended. Never rejects. */
  tidyUp?(): Promise<void>;
  canShare(): Promise<boolean>;
  /** Opens the system's share sheet with the written reel. */
  share(target: Target): Promise<void>;
  /** Absent where a share sheet takes only one file. */
  shareAll?(targets: readonly Target[]): Promise<void>;
  /** Adds written reels to the phone's own videos. Absent where that would need a permission. */
  readonly saveToGallery?: (targets: readonly Target[]) => Promise<void>;
  /** Saves a small file through the save dialog, and tells the name that it was saved under. */
  saveDocument(
    suggestedName: string,
    kind: FileKind,
    content: string | Uint8Array<ArrayBuffer>,
  ): Promise<string | null>;
  /** Calls `checkDocumentSize` before it reads the file. */
  openDocument(kind: FileKind): Promise<{ name: string; bytes: Uint8Array } | null>;
}

/** `device.ts` */
export interface Device {
  /** A light tick under the finger. It does nothing where there is no way to make one. */
  tick(): void;
  /** Hands the app's page to the system's store; null where the app came from none. */
  readonly openStorePage: (() => Promise<void>) | null;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Whether long work may run: not in a phone app's background, but in a hidden browser tab. */
  isForeground(): boolean;
  /** Returns the function that stops listening. */
  onForegroundChange(listener: (foreground: boolean) => void): () => void;
}

/** `installation.ts` */
export interface Installation {
  /** Opens the database. While another copy of the app holds it, calls `onWait` and waits. */
  openDatabase(onWait: () => void): Promise<Sql>;
  /**
   * One text that is safe as soon as `write` returns, for a platform that can end the app with
   * database writes still on their way. None of its calls throws.
   */
  readonly journal: { read(): string | null; write(text: string): void; clear(): void } | null;
  /** What keeps this browser from making reels, with what to use instead. Never rejects. */
  shortcoming?(): Promise<Message | null>;
  /** Starts the app anew, where a second try at opening the database needs that. */
  readonly reload: (() => void) | null;
  /** Asks the platform not to clear the app's data when space runs low. */
  keepData(): void;
  /** Has the platform ask before the app is closed, until the returned function is called. */
  warnOnClose(): () => void;
  /** Tells when a new version has arrived, and how to switch to it. */
  onUpdate(listener: (restart: () => void) => void): void;
}

/** `check-files.ts`: what "Check this device" reads and writes, as URIs for the engine. */
export interface CheckFiles {
  /** `match` is six seconds of play. `turned` is a small, silent test picture that is stored on its side. */
  clip(name: 'match' | 'turned'): Promise<string>;
  /** A place in the app's own storage to export to. */
  newReel(): Promise<string>;
  /** The same place, to read from. */
  writtenReel(): Promise<string>;
  /** The memory that the system charges the app for. Absent where it does not tell. */
  memoryBytes?(): Promise<number>;
  /** Never rejects. */
  discardReel(): Promise<void>;
}
