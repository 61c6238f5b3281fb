import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Clip } from '../../../core/project';
import { rallyNumbers } from '../../../core/reel/entries';
import { Choice } from '../../components/Chip';
import { NumberedList } from '../../components/NumberedList';
import { Caption, Text } from '../../components/Text';
import { LINE, makeStyles, SPACE } from '../../theme';
import { ClipRow } from './ClipRow';
import { listedClips, passes, type Filter } from './order';
import { useSession, useSessionState, useSettledProject, useThreshold } from './session';

interface Entry {
  readonly clip: Clip;
  /** Its place among the match's rallies, whatever the filter. Only a rally has one. */
  readonly number: number | undefined;
}

const NOTHING: Record<Exclude<Filter, 'all'>, string> = {
  flagged: 'Nothing is flagged. Preview the reel, or choose All to check every clip.',
  possible: 'No possible rally is left. Preview the reel, or choose All to check every clip.',
  kept: 'No clip is kept. Choose All to bring one into the reel.',
  removed: 'No clip is removed. Remove any that is not a rally, and it is listed here.',
};

const keyOf = ({ clip }: Entry): string => clip.id;
const renderEntry = ({ item }: { item: Entry }): ReactElement => <ClipRow {...item} />;

export function ClipList(): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const project = useSettledProject();
  const { clips } = project;
  const threshold = useThreshold();
  const filter = useSessionState((state) => state.filter);
  const entries = useMemo(() => {
    const numbers = rallyNumbers(project);
    return listedClips(project.clips, filter, threshold).map((clip) => ({
      clip,
      number: numbers.get(clip.id),
    }));
  }, [project, filter, threshold]);
  const current = useSessionState(({ selectedId }) =>
    entries.findIndex(({ clip }) => clip.id === selectedId),
  );
  const count = (value: Filter): number =>
    clips.filter((clip) => passes(clip, value, threshold)).length;
  const counted = (value: Filter, name: string): { value: Filter; label: string } => ({
    value,
    label: count(value) ? `${name} ${count(value)}` : name,
  });
  const withPossible = filter === 'possible' || count('possible') > 0;
  const filters: { value: Filter; label: string }[] = [
    { value: 'all', label: 'All' },
    counted('flagged', 'Flagged'),
    ...(withPossible ? [counted('possible', 'Possible')] : []),
    { value: 'kept', label: 'Kept' },
    { value: 'removed', label: 'Removed' },
  ];

  return (
    <View style={styles.fill}>
      <View style={styles.filters}>
        <Choice
          label="Clips to show"
          compact={withPossible}
          options={filters}
          value={filter}
          onChange={(chosen) => session.setFilter(chosen)}
        />
        {!count('kept') && count('possible') > 0 && (
          <Caption>No rally was sure enough to keep. Accept those that are rallies.</Caption>
        )}
      </View>
      {filter !== 'all' && !entries.length ? (
        <Text colour="textMuted" style={styles.nothing}>
          {NOTHING[filter]}
        </Text>
      ) : (
        <NumberedList
          key={filter}
          data={entries}
          current={current}
          keyOf={keyOf}
          renderItem={renderEntry}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  filters: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: LINE.thin,
    borderColor: colours.line,
  },
  nothing: { padding: SPACE.l },
}));
