import type { InputTrack } from 'mediabunny';
import type { Span } from '../../../core/span';
import { badFile } from '../failures';
import type { OpenFile } from '../host';
import { focusTrack, type Patch } from '../../mp4/focus';
import type { MovieHeader, TrackHeader } from '../../mp4/movie-header';
import { BrokenIndex, readSampleTables, type SampleTables } from '../../mp4/tables';
import { idInFile } from '../packet-source';

export interface IndexedTrack {
  readonly header: TrackHeader;
  readonly tables: SampleTables;
}

/** The checked index of an MP4's or MOV's pictures and sounds. Other files have an empty one. */
export interface MovieIndex {
  /** To lay over the file before Mediabunny reads it. */
  readonly patches: readonly Patch[];
  /** Undefined for a track that the header does not index. */
  of(track: InputTrack): IndexedTrack | undefined;
}

/** Finding the audible track listens all through each, and an edit may lead anywhere. */
const mayFocus = ({ kind, edits }: TrackHeader, tracks: readonly TrackHeader[]): boolean =>
  edits.length === 1 &&
  (kind === 'vide' || tracks.filter((other) => other.kind === kind).length === 1);

/** Rejects with `badFile`, naming the damage, before any library has trusted a broken table. */
export async function readMovieIndex(
  file: OpenFile,
  movie: MovieHeader | null,
  focus: Span | undefined,
): Promise<MovieIndex> {
  const tracks = movie?.tracks.filter(({ kind }) => kind === 'vide' || kind === 'soun') ?? [];
  const indexed = new Map<number | undefined, IndexedTrack>();
  const patches: Patch[] = [];
  for (const header of tracks) {
    try {
      if (header.ticksPerSecond === 0) throw new BrokenIndex('noTimescale');
      const tables = await readSampleTables(file, header.box);
      indexed.set(header.id, { header, tables });
      if (!focus || !mayFocus(header, tracks)) continue;
      // The file's time zero may lie as late as the track's first frame.
      const endMs = focus.endMs + 1000 * header.edits[0]!.startS;
      patches.push(...focusTrack(header, tables, { ...focus, endMs }));
    } catch (error) {
      if (!(error instanceof BrokenIndex)) throw error;
      const isExtra =
        header.kind === 'vide' && tracks.find(({ kind }) => kind === 'vide') !== header;
      const of = header.kind === 'vide' ? 'picture' : 'sound';
      if (!isExtra) throw badFile({ id: 'indexDamaged', name: file.name, of, fault: error.fault });
      // A further picture is a preview or a depth map. Its box is renamed, so that it is passed over.
      patches.push({ start: header.box.headerStart + 4, bytes: new TextEncoder().encode('free') });
    }
  }
  return { patches, of: (track) => indexed.get(idInFile(track)) };
}
