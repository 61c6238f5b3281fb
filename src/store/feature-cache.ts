/** Where cached features live on this platform. Keys are plain file names. */
export interface BlobStore {
  /** Null when there is nothing under the key. */
  read(key: string): Promise<Uint8Array | null>;
  write(key: string, bytes: Uint8Array): Promise<void>;
}
