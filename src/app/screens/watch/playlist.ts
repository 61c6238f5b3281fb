import { filterRallies, type RallyFilter } from '../../../core/filter';
import { clamp } from '../../../core/maths';
import type { Clip, Project } from '../../../core/project';
import { ralliesOf } from '../../../core/reel/entries';
import { firstIndex, subtract, type Span } from '../../../core/span';
import { playSpan } from '../../../core/timeline/clip';
import { effectiveSpans } from '../../../core/timeline/cut';

/** A rally as Watch plays it. */
export interface Entry extends Span {
  readonly clip: Clip;
  /** Its number in the whole match. */
  readonly number: number;
  /** Its footage: one span, unless an ignored section lies in it. */
  readonly spans: readonly Span[];
}

type Padded = Omit<Entry, 'spans'>;

/** Where footage that two rallies share passes from one to the other: midway through the pause. */
function boundaryBetween(earlier: Padded, later: Padded): number {
  const pauseMs = (playSpan(earlier.clip).endMs + playSpan(later.clip).startMs) / 2;
  // Clips that lie on top of each other have no pause between them.
  const wantedMs = pauseMs > earlier.startMs ? pauseMs : (earlier.startMs + earlier.endMs) / 2;
  const latestMs = Math.min(earlier.endMs, Math.max(earlier.endMs, later.endMs) - 1);
  return Math.ceil(clamp(wantedMs, later.startMs, latestMs));
}

/**
 * The rallies that pass the filter, with their padding, in order and disjoint. Those in `held` are
 * listed even if they no longer pass it.
 */
export function playlistOf(
  project: Project,
  filter: RallyFilter,
  held: ReadonlySet<string> = new Set(),
): Entry[] {
  const passing = new Set(filterRallies(project, filter));
  const padding = effectiveSpans(project);
  const listed: Padded[] = [];
  ralliesOf(project).forEach((clip, index) => {
    const span = padding.get(clip.id);
    if (!span || !(passing.has(clip) || held.has(clip.id))) return;
    const [earlier, later] = [listed.at(-1), { ...span, clip, number: index + 1 }];
    if (!earlier || earlier.endMs <= later.startMs) return void listed.push(later);
    const atMs = boundaryBetween(earlier, later);
    const endMs = Math.max(earlier.endMs, later.endMs);
    listed.splice(-1, 1, { ...earlier, endMs: atMs }, { ...later, startMs: atMs, endMs });
  });
  return listed.flatMap((entry) => {
    const spans = subtract(entry, project.ignored).filter((span) => span.startMs < span.endMs);
    const [first, last] = [spans[0], spans.at(-1)];
    return first && last ? { ...entry, startMs: first.startMs, endMs: last.endMs, spans } : [];
  });
}

/** The entry that is showing at a moment of the match, or else the next, or else the last. */
export const indexAt = (entries: readonly Entry[], timeMs: number): number =>
  Math.min(
    firstIndex(entries, ({ endMs }) => endMs > timeMs),
    entries.length - 1,
  );

/** The given clip's entry. For a clip that is not listed, the next one that is; failing that, the first. */
export function startIndex(entries: readonly Entry[], from: Clip | undefined): number {
  if (!from) return 0;
  const own = entries.findIndex(({ clip }) => clip.id === from.id);
  const next = entries.findIndex(({ clip }) => clip.rawStartMs >= from.rawStartMs);
  return own >= 0 ? own : Math.max(0, next);
}
