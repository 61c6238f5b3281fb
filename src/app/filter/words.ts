import type { RallyFilter } from '../../core/filter';
import type { Project } from '../../core/project';
import type { Team } from '../../core/score/state';
import { isPlayer, labelOf } from '../../core/tags';

type Whose = 'ours' | 'theirs' | 'either';

/** By who won the rally, and then by who served it. */
const OUTCOMES: Record<Whose, Record<Whose, string | null>> = {
  ours: { ours: 'Won on serve', theirs: 'Won on receive', either: 'Won' },
  theirs: { ours: 'Lost on serve', theirs: 'Lost on receive', either: 'Lost' },
  either: { ours: 'Serving', theirs: 'Receiving', either: null },
};

/**
 * A filter in a few words, from our team's side: "Maya, 12 · Kill · Set 2". `label` names its
 * `clipIds`. Empty for no filter.
 */
export function wordFilter(
  { ourTeam }: Pick<Project, 'ourTeam'>,
  { clipIds, starred, tags = [], sets = [], wonBy, servedBy }: RallyFilter,
  label: string | null = null,
): string {
  const whose = (team?: Team): Whose => (!team ? 'either' : team === ourTeam ? 'ours' : 'theirs');
  const parts = [
    clipIds && (label ?? 'Chosen rallies'),
    starred && 'Starred',
    tags.filter(isPlayer).map(labelOf).join(' / '),
    tags.flatMap((tag) => (isPlayer(tag) ? [] : labelOf(tag))).join(' / '),
    OUTCOMES[whose(wonBy)][whose(servedBy)],
    sets.map((number) => `Set ${number}`).join(' / '),
  ];
  return parts.filter(Boolean).join(' · ');
}
