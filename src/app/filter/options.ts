import type { RallyFilter } from '../../core/filter';
import { i18n } from '../../core/i18n';
import type { Project } from '../../core/project';
import { ralliesOf } from '../../core/reel/entries';
import { hasScore, scoreOf } from '../../core/score/score';
import { opponentOf, type Team } from '../../core/score/state';
import { distinctTags, hasTag, isPlayer, isSameTag, shownLabelOf, tagKey } from '../../core/tags';
import { tagsIn } from '../../core/timeline/annotations';
import { wordFilter } from './words';

/** A chip of the filter panel. */
export interface FilterOption {
  readonly key: string;
  readonly label: string;
  readonly isOn: boolean;
  /** The filter after a tap on it. */
  readonly toggled: RallyFilter;
}

/** The star, and the tags that this match has: players first. */
export function markOptions(project: Project, filter: RallyFilter): FilterOption[] {
  const { starred = false, tags = [] } = filter;
  // A tag that is on stays on offer after its last rally has lost it, so that it can be turned off.
  const used = distinctTags([...tagsIn({ clips: ralliesOf(project) }), ...tags]);
  return [
    {
      key: 'starred',
      label: i18n.t('Starred'),
      isOn: starred,
      toggled: { ...filter, starred: !starred },
    },
    ...[...used.filter(isPlayer), ...used.filter((tag) => !isPlayer(tag))].map((tag) => {
      const isOn = hasTag({ tags }, tag);
      const others = tags.filter((own) => !isSameTag(own, tag));
      const toggled = { ...filter, tags: isOn ? others : [...others, tag] };
      return { key: tagKey(tag), label: shownLabelOf(tag), isOn, toggled };
    }),
  ];
}

type Sides = Pick<RallyFilter, 'wonBy' | 'servedBy'>;

/** Who won, who served and which set. There are none until the match has a score. */
export function scoreOptions(project: Project, filter: RallyFilter): FilterOption[] {
  if (!hasScore(project)) return [];
  const [us, them] = [project.ourTeam, opponentOf(project.ourTeam)];
  const bySides = (sides: Sides): FilterOption => {
    const fields = Object.keys(sides) as (keyof Sides)[];
    const isOn = fields.every((field) => filter[field] === sides[field]);
    const off = Object.fromEntries(fields.map((field) => [field, undefined]));
    const label = wordFilter(project, sides);
    return { key: label, label, isOn, toggled: { ...filter, ...(isOn ? off : sides) } };
  };
  const { sets = [] } = filter;
  const played = scoreOf(project)
    .sets.filter(({ events }) => events.some(({ clipId }) => clipId))
    .map(({ number }) => number);
  const bySet = (number: number): FilterOption => {
    const isOn = sets.includes(number);
    const others = sets.filter((own) => own !== number);
    const label = wordFilter(project, { sets: [number] });
    const toggled = { ...filter, sets: isOn ? others : [...others, number].sort((a, b) => a - b) };
    return { key: label, label, isOn, toggled };
  };
  return [
    bySides({ wonBy: them, servedBy: them }),
    bySides({ wonBy: us }),
    bySides({ wonBy: them }),
    bySides({ servedBy: us }),
    bySides({ servedBy: them }),
    ...[...new Set([...(played.length > 1 ? played : []), ...sets])].map(bySet),
  ];
}

/** The same words from the other team's side: "Won" stays "Won". */
export function fromOtherSide(filter: RallyFilter): RallyFilter {
  const other = (team?: Team): Team | undefined => team && opponentOf(team);
  return { ...filter, wonBy: other(filter.wonBy), servedBy: other(filter.servedBy) };
}
