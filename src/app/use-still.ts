import { useEffect, useState } from 'react';
import { piecesOf, type Sources } from '../core/source';
import { thumbnails } from './platform/thumbnails';

/** A picture that is scrolled, zoomed or filtered away sooner than this is never decoded. */
const LINGER_MS = 120;

/** The recording's picture at a moment of the match; null until it is there, or if it cannot be read. */
export function useStill(sources: Sources | null, timeMs: number, height: number): string | null {
  const [piece] = sources ? piecesOf(sources, { startMs: timeMs, endMs: timeMs + 1 }) : [];
  const [fileUri, fileMs] = [piece?.file.uri, piece?.startMs ?? 0];
  const key = [fileUri, fileMs, height].join();
  // With its key, since a list's row is reused for another rally and must not show the last one's.
  const [loaded, setLoaded] = useState<{ key: string; uri: string | null }>();
  const ready = loaded?.key === key ? loaded.uri : null;
  const known = ready ?? (fileUri ? thumbnails.peek(fileUri, fileMs, height) : null);
  useEffect(() => {
    if (!fileUri || known) return;
    const wanted = new AbortController();
    const timer = setTimeout(async () => {
      const uri = await thumbnails.at(fileUri, fileMs, height, wanted.signal);
      if (!wanted.signal.aborted) setLoaded({ key, uri });
    }, LINGER_MS);
    return () => {
      clearTimeout(timer);
      wanted.abort();
    };
  }, [key, fileUri, fileMs, height, known]);
  return known;
}
