import { useEffect, useMemo, useRef, useState } from 'react';
import type { SourceFile, Sources } from '../../../core/source';
import type { PickedRecording, RecordingPlace } from '../../platform/contract';
import { engine } from '../../platform/engine';
import { recordings } from '../../platform/recordings';
import { useIncomingFiles } from '../../state/incoming-files';
import { notifyError } from '../../state/notices';
import { releaseUnused } from '../../state/sources';
import { addParts, type AddedParts } from './add-parts';

interface Parts extends Omit<AddedParts, 'files'> {
  readonly sources: Sources | null;
  /** How much space the app's own copies of them take. */
  readonly copiedBytes: number;
  add(place: RecordingPlace): Promise<void>;
  moveUp(index: number): void;
  remove(uri: string): void;
}

const NONE: AddedParts = { files: [], problems: [], notes: [], orderNote: null };

const asSources = ([first, ...rest]: readonly SourceFile[]): Sources | null =>
  first ? [first, ...rest] : null;

/** The files that are no project yet. Those that none takes over are let go at the end. */
export function useParts(): Parts {
  const [{ files, ...remarks }, setParts] = useState(NONE);
  const setFiles = (files: readonly SourceFile[]): void => setParts({ ...NONE, files });
  const [copies, setCopies] = useState<readonly string[]>([]);
  const everPicked = useRef<PickedRecording[]>([]);
  const orderedByHand = useRef(false);

  useEffect(() => {
    const picked = everPicked.current;
    return () => void releaseUnused(picked).catch(notifyError);
  }, []);

  async function take(picked: readonly PickedRecording[]): Promise<void> {
    if (!picked.length) return;
    everPicked.current.push(...picked);
    setCopies(everPicked.current.filter((file) => file.copied).map((file) => file.uri));
    setParts(await addParts(engine, files, picked, { keepOrder: orderedByHand.current }));
  }

  const incoming = useIncomingFiles((state) => state.files);
  useEffect(() => {
    if (!incoming.length) return;
    useIncomingFiles.setState({ files: [] });
    take(incoming).catch(notifyError);
  });

  return {
    sources: useMemo(() => asSources(files), [files]),
    ...remarks,
    copiedBytes: files.reduce((sum, { uri, size }) => sum + (copies.includes(uri) ? size : 0), 0),

    add: async (place) => take(await recordings.pick(place, { multiple: true })),

    moveUp(index) {
      orderedByHand.current = true;
      const moved = [...files];
      moved.splice(index - 1, 0, ...moved.splice(index, 1));
      setFiles(moved);
    },

    remove: (uri) => setFiles(files.filter((file) => file.uri !== uri)),
  };
}
