import { filterRallies, isFiltering, type RallyFilter } from '../../../core/filter';
import type { Clip, Project } from '../../../core/project';
import { overlapping, subtract, type Span } from '../../../core/span';
import { rawSpan } from '../../../core/timeline/clip';
import { playableSpans } from '../../../core/timeline/range';
import { cutFor } from '../../state/project';
import { shownSpan } from './clips';
import { clipsIn, isIn, isRanked, type Clips, type ClipView } from './order';

/** What the list is asked to show. A filter and a view other than `all` are never on together. */
export interface Listing {
  readonly view: ClipView;
  readonly filter: RallyFilter;
  /** A ranked view's ids as it was first shown. Later arrivals follow them, so that no row jumps. */
  readonly order: readonly string[];
  readonly threshold: number;
}

const inGame = new WeakMap<Project, Clips>();

/**
 * The clips that are up for review. A project also keeps those in ignored sections and outside its
 * game range, such as another match's, in case the range changes again.
 */
export function clipsInGame(project: Project): Clips {
  const known = inGame.get(project);
  if (known) return known;
  const playable = playableSpans(project);
  const clips = project.clips.filter((clip) => overlapping(playable, rawSpan(clip)).length);
  const among = { clips, highlights: project.highlights };
  inGame.set(project, among);
  return among;
}

export const orderOf = (view: ClipView, project: Project, threshold: number): string[] =>
  isRanked(view) ? clipsIn(view, clipsInGame(project), threshold).map(({ id }) => id) : [];

/** The clips that the filter lets through. `alsoId` is among them anyway, which gives its place. */
export function filtered(project: Project, filter: RallyFilter, alsoId: string | null): Clips {
  if (!isFiltering(filter)) return clipsInGame(project);
  const passing = new Set(filterRallies(project, filter));
  const clips = project.clips.filter((clip) => passing.has(clip) || clip.id === alsoId);
  return { clips, highlights: project.highlights };
}

/** The list's rows, from the top. `alsoId` is among them anyway, which gives its place. */
export function listedClips(
  project: Project,
  { view, filter, order, threshold }: Listing,
  alsoId: string | null = null,
): Clip[] {
  const listed = filtered(project, filter, alsoId).clips.filter(
    (clip) => clip.id === alsoId || isIn(view, project, clip, threshold),
  );
  if (!order.length) return listed;
  const places = new Map(order.map((id, place) => [id, place]));
  const placeOf = ({ id }: Clip): number => places.get(id) ?? order.length;
  return listed.sort((a, b) => placeOf(a) - placeOf(b));
}

/** What playing goes through: the reel, or else the clips listed. The selected clip always plays whole. */
export function playlistOf(project: Project, listing: Listing, selected?: Clip): Span[] {
  const isReel = listing.view === 'all' && !isFiltering(listing.filter);
  const spansOf = (clip: Clip): Span[] => subtract(shownSpan(project, clip), project.ignored);
  return [
    ...(isReel ? cutFor(project).segments : listedClips(project, listing).flatMap(spansOf)),
    ...(selected ? spansOf(selected) : []),
  ];
}
