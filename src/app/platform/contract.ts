import type { BlobStore } from '../../store/feature-cache';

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
  /** Asks the user for a locked file, in answer to a tap. Still `locked` if it must be picked again. */
  unlock(uri: string): Promise<Access>;
  /** What a video player takes as its source. */
  playableUrl(uri: string): Promise<string>;
  /** Gives up the grant, or deletes the app's own copy. Never touches the user's file. */
  release(uri: string): Promise<void>;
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

export interface FileKind {
  /** With its dot. */
  readonly extension: string;
  readonly mimeType: string;
  readonly description: string;
}

/** Where a reel is being written. Plain data, stored so that a crashed export can be tidied. */
export interface Target {
  /** What the engine writes to. */
  readonly uri: string;
  readonly name: string;
}

/** `outputs.ts` */
export interface Outputs {
  /** Shows the save dialog, where the platform has one that can come before the file exists. */
  chooseTarget(suggestedName: string): Promise<Target | null>;
  /** The least free space among the places that the reel passes through; null if unknown. */
  freeBytes(target: Target): Promise<number | null>;
  /**
   * Hands the written reel to the user, and tells the name that it was saved under. Null means that
   * the user closed the dialog: the reel is still there to share, or to finish again.
   */
  finish(target: Target): Promise<string | null>;
  /** Deletes a partial reel, also after a restart. Never rejects. */
  discard(target: Target): Promise<void>;
  canShare(): Promise<boolean>;
  /** Opens the system's share sheet with the written reel. */
  share(target: Target): Promise<void>;
  /** Saves text through the save dialog, and tells the name that it was saved under. */
  saveDocument(suggestedName: string, kind: FileKind, text: string): Promise<string | null>;
  /** Refuses a file above `LIMITS.documentBytes` without reading it. */
  openDocument(kind: FileKind): Promise<{ name: string; text: string } | null>;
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
