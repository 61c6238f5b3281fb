import type { Clip, Project } from '../project';
import { ralliesOf } from '../reel/entries';
import { specOfPicks, type ReelSpec } from '../reel/spec';
import { intersect, lengthOf } from '../span';
import { rawSpan } from '../timeline/clip';
import { keyOfPick, picksOf, type ReelSetup, type SavedPick } from './saved-reel';

/** A pick, and what its match now holds for it. */
export interface ResolvedPick {
  readonly key: string;
  readonly pick: SavedPick;
  /** Null if it has been deleted. */
  readonly project: Project | null;
  /** Null if that moment of the match is no longer a rally. */
  readonly clip: Clip | null;
}

export type FoundPick = ResolvedPick & { readonly project: Project; readonly clip: Clip };

export const isFound = (resolved: ResolvedPick): resolved is FoundPick => resolved.clip !== null;

function sharedMs(pick: SavedPick, clip: Clip): number {
  const shared = intersect(pick, rawSpan(clip));
  return shared ? lengthOf(shared) : 0;
}

/** The rally itself, trimmed or not; or else one that has taken its place, as after re-analysis. */
function rallyFor(pick: SavedPick, rallies: readonly Clip[]): Clip | null {
  const near = rallies.filter(
    (clip) => clip.rawStartMs < pick.endMs && pick.startMs < clip.rawEndMs,
  );
  const isMostlySame = (clip: Clip): boolean =>
    2 * sharedMs(pick, clip) > Math.min(lengthOf(pick), lengthOf(rawSpan(clip)));
  return (
    near.find(({ id }) => id === pick.clipId) ??
    near.filter(isMostlySame).sort((a, b) => sharedMs(pick, b) - sharedMs(pick, a))[0] ??
    null
  );
}

/** Finds each pick in its match. Where two have become one rally, the later counts as gone. */
export function resolvePicks(
  picks: readonly SavedPick[],
  projects: readonly Project[],
): ResolvedPick[] {
  const wanted = new Set(picks.map(({ projectId }) => projectId));
  const matches = new Map(
    projects
      .filter(({ id }) => wanted.has(id))
      .map((project) => [project.id, { project, rallies: ralliesOf(project) }]),
  );
  const taken = new Set<Clip>();
  return picks.map((pick) => {
    const match = matches.get(pick.projectId);
    const rally = match && rallyFor(pick, match.rallies);
    const clip = rally && !taken.has(rally) ? rally : null;
    if (clip) taken.add(clip);
    return { key: keyOfPick(pick), pick, project: match?.project ?? null, clip };
  });
}

/** Points a project's picks at a match that was split off from it, where that holds their rallies. */
export function movePicks(
  picks: readonly SavedPick[],
  fromId: string,
  match: Project,
): SavedPick[] {
  const rallies = ralliesOf(match);
  const inMatch = picksOf(match, rallies);
  return picks.map((pick) => {
    const rally = pick.projectId === fromId ? rallyFor(pick, rallies) : null;
    const moved = rally && inMatch[rallies.indexOf(rally)];
    return moved ? { ...moved, unticked: pick.unticked } : pick;
  });
}

export const projectsOf = (found: readonly FoundPick[]): Project[] => [
  ...new Set(found.map(({ project }) => project)),
];

/** The video of these rallies, in this order. */
export const specOfFound = (
  found: readonly FoundPick[],
  { options, title, showsTitle }: Omit<ReelSetup, 'separate'>,
): ReelSpec =>
  specOfPicks(
    projectsOf(found),
    found.map(({ project, clip }) => ({ projectId: project.id, clipId: clip.id })),
    options,
    showsTitle ? title : null,
  );
