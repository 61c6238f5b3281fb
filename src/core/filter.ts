import type { Clip, Project } from './project';
import { ralliesOf } from './reel/entries';
import { pointsByClip } from './score/score';
import type { Team } from './score/state';
import { hasTag, isPlayer, type Tag } from './tags';

/**
 * Which of a match's rallies are wanted. A rally must meet every condition that is given. The
 * rallies that a team lost on receive are those that its opponent both served and won.
 */
export interface RallyFilter {
  readonly starred?: boolean;
  /** Any one of the players among these, and any one of the plays: "Maya's kills and aces". */
  readonly tags?: readonly Tag[];
  /** Any one of these sets, by number. */
  readonly sets?: readonly number[];
  readonly wonBy?: Team;
  readonly servedBy?: Team;
  /** Any one of these clips, as when a figure of the statistics opens its rallies. */
  readonly clipIds?: readonly string[];
}

export const NO_FILTER: RallyFilter = {};

export const isFiltering = ({ starred, tags, clipIds, ...rest }: RallyFilter): boolean =>
  !!(starred || tags?.length || clipIds || needsScore(rest));

/** Without a score, such a filter lets no rally through. */
export const needsScore = ({ sets, wonBy, servedBy }: RallyFilter): boolean =>
  !!(sets?.length || wonBy || servedBy);

/** The rallies that pass, in match order. Those left out of the project's cut are among them. */
export function filterRallies(project: Project, filter: RallyFilter): Clip[] {
  const { starred, tags = [], sets = [], wonBy, servedBy } = filter;
  const groups = [tags.filter(isPlayer), tags.filter((tag) => !isPlayer(tag))];
  const clipIds = filter.clipIds && new Set(filter.clipIds);
  const points = needsScore(filter) ? pointsByClip(project) : null;

  const meetsScore = ({ id }: Clip): boolean => {
    const point = points?.get(id);
    return (
      !!point &&
      (!sets.length || sets.includes(point.before.setNumber)) &&
      (!wonBy || point.side === wonBy) &&
      (!servedBy || point.serveSide === servedBy)
    );
  };
  return ralliesOf(project).filter(
    (clip) =>
      (!starred || clip.starred) &&
      (!clipIds || clipIds.has(clip.id)) &&
      groups.every((group) => !group.length || group.some((tag) => hasTag(clip, tag))) &&
      (!points || meetsScore(clip)),
  );
}
