const listeners = new Set<(clipId: string) => void>();

/** Tells which rally Watch showed when it was left, until the function returned is called. */
export function onWatchLeft(listener: (clipId: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const announceLeftAt = (clipId: string): void =>
  listeners.forEach((listener) => listener(clipId));
