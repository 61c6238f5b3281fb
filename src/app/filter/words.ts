import type { RallyFilter } from '../../core/filter';
import { i18n } from '../../core/i18n';
import type { Project } from '../../core/project';
import type { Team } from '../../core/score/state';
import { isPlayer, shownLabelOf } from '../../core/tags';

type Whose = 'ours' | 'theirs' | 'either';

/** By who won the rally, and then by who served it. */
const outcomes = (): Record<Whose, Record<Whose, string | null>> => ({
  ours: {
    ours: i18n.t('Won on serve'),
    theirs: i18n.t('Won on receive'),
    either: i18n.t({ id: 'Won (rallies that we won)', message: 'Won' }),
  },
  theirs: {
    ours: i18n.t('Lost on serve'),
    theirs: i18n.t('Lost on receive'),
    either: i18n.t({ id: 'Lost (rallies that we lost)', message: 'Lost' }),
  },
  either: {
    ours: i18n.t({ id: 'Serving (rallies that we served)', message: 'Serving' }),
    theirs: i18n.t({ id: 'Receiving (rallies that we received)', message: 'Receiving' }),
    either: null,
  },
});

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
    clipIds && (label ?? i18n.t('Chosen rallies')),
    starred && i18n.t('Starred'),
    tags.filter(isPlayer).map(shownLabelOf).join(' / '),
    tags.flatMap((tag) => (isPlayer(tag) ? [] : shownLabelOf(tag))).join(' / '),
    outcomes()[whose(wonBy)][whose(servedBy)],
    sets.map((number) => i18n.t('Set {number}', { number })).join(' / '),
  ];
  return parts.filter(Boolean).join(' · ');
}
