import Star from 'lucide-react-native/icons/star';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RallyFilter } from '../../../core/filter';
import { i18n } from '../../../core/i18n';
import type { Project } from '../../../core/project';
import { playedAt } from '../../../core/saved-reels/saved-reel';
import {
  distinctTags,
  hasTag,
  isPlayer,
  isSameTag,
  shownLabelOf,
  tagKey,
} from '../../../core/tags';
import { tagsIn } from '../../../core/timeline/annotations';
import { Chip } from '../../components/Chip';
import { formatDay } from '../../dates';
import { SPACE, useLayout } from '../../theme';

/** Which rallies the picker lists. With no match named, it lists those of all. */
export interface Search {
  readonly filter: Pick<RallyFilter, 'starred' | 'tags'>;
  readonly projectIds: readonly string[];
}

interface Props {
  /** In the order in which they were played. */
  readonly projects: readonly Project[];
  readonly search: Search;
  readonly onChange: (search: Search) => void;
}

/** One line that scrolls sideways on a phone, where height is scarce; several lines on a laptop. */
function Line({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { wide, short } = useLayout();
  if (wide && !short) {
    return (
      <ScrollView role="group" aria-label={label} style={styles.tall}>
        <View style={[styles.line, styles.wrapped]}>{children}</View>
      </ScrollView>
    );
  }
  return (
    <ScrollView horizontal role="group" aria-label={label} showsHorizontalScrollIndicator={false}>
      <View style={styles.line}>{children}</View>
    </ScrollView>
  );
}

/** The last day on which a match was played, and the ids of that day's matches. */
function lastDayOf(projects: readonly Project[]): { lastDay?: string; ofLastDay: string[] } {
  const days = projects.map((project) => formatDay(playedAt(project)));
  const lastDay = days.at(-1);
  return { lastDay, ofLastDay: projects.filter((_, n) => days[n] === lastDay).map(({ id }) => id) };
}

export function PickFilters({ projects, search, onChange }: Props): ReactElement {
  const { filter, projectIds } = search;
  const { starred = false, tags = [] } = filter;
  const offered = useMemo(() => {
    const all = distinctTags(projects.flatMap(tagsIn));
    return [...all.filter(isPlayer), ...all.filter((tag) => !isPlayer(tag))];
  }, [projects]);

  const latest = [...projects].reverse();
  const { lastDay, ofLastDay } = useMemo(() => lastDayOf(projects), [projects]);
  const isLastDay = ofLastDay.join() === projectIds.join();
  const choose = (ids: readonly string[]): void => onChange({ filter, projectIds: ids });
  const toggled = (id: string): string[] =>
    projects.map((it) => it.id).filter((other) => (other === id) !== projectIds.includes(other));

  return (
    <View style={styles.lines}>
      <Line label={i18n.t('Players and plays')}>
        <Chip
          multiple
          compact
          icon={Star}
          label={i18n.t({ id: 'Starred (rallies)', message: 'Starred' })}
          selected={starred}
          onPress={() => onChange({ projectIds, filter: { tags, starred: !starred } })}
        />
        {offered.map((tag) => {
          const isOn = hasTag({ tags }, tag);
          const next = isOn ? tags.filter((other) => !isSameTag(other, tag)) : [...tags, tag];
          return (
            <Chip
              multiple
              compact
              key={tagKey(tag)}
              label={shownLabelOf(tag)}
              selected={isOn}
              onPress={() => onChange({ projectIds, filter: { starred, tags: next } })}
            />
          );
        })}
      </Line>
      {projects.length > 1 && (
        <Line label={i18n.t({ id: 'Matches (of volleyball)', message: 'Matches' })}>
          <Chip
            multiple
            compact
            label={i18n.t('All matches')}
            selected={!projectIds.length}
            onPress={() => choose([])}
          />
          {lastDay && ofLastDay.length > 1 && ofLastDay.length < projects.length && (
            <Chip
              multiple
              compact
              label={isToday(lastDay) ? i18n.t('Today') : lastDay}
              selected={isLastDay}
              onPress={() => choose(isLastDay ? [] : ofLastDay)}
            />
          )}
          {latest.map(({ id, name }) => (
            <Chip
              multiple
              compact
              key={id}
              label={name}
              selected={projectIds.includes(id)}
              onPress={() => choose(toggled(id))}
            />
          ))}
        </Line>
      )}
    </View>
  );
}

const isToday = (day: string): boolean => day === formatDay(Date.now());

const styles = StyleSheet.create({
  lines: { gap: SPACE.s, paddingVertical: SPACE.s },
  line: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.l },
  wrapped: { flexWrap: 'wrap' },
  tall: { maxHeight: 164, flexGrow: 0 },
});
