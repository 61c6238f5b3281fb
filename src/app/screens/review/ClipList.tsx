import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Clip } from '../../../core/project';
import { needsReview } from '../../../core/timeline/clip';
import { Choice } from '../../components/Chip';
import { NumberedList } from '../../components/NumberedList';
import { Text } from '../../components/Text';
import { LINE, makeStyles, SPACE } from '../../theme';
import { ClipRow } from './ClipRow';
import { passes, type Filter } from './clips';
import { useSession, useSessionState, useSettledClips, useThreshold } from './session';

interface Entry {
  readonly clip: Clip;
  /** Its place in the match, whatever the filter. */
  readonly number: number;
}

const NOTHING: Record<Exclude<Filter, 'all'>, string> = {
  flagged: 'Nothing is flagged. Preview the reel, or choose All to check every clip.',
  kept: 'Every clip is removed. Choose Removed to restore one.',
  removed: 'No clip is removed. Remove any that is not a rally, and it is listed here.',
};

const keyOf = ({ clip }: Entry): string => clip.id;
const renderEntry = ({ item }: { item: Entry }): ReactElement => <ClipRow {...item} />;

export function ClipList(): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const clips = useSettledClips();
  const threshold = useThreshold();
  const filter = useSessionState((state) => state.filter);
  const entries = useMemo(
    () =>
      clips
        .map((clip, index) => ({ clip, number: index + 1 }))
        .filter(({ clip }) => passes(clip, filter, threshold)),
    [clips, filter, threshold],
  );
  const current = useSessionState(({ selectedId }) =>
    entries.findIndex(({ clip }) => clip.id === selectedId),
  );
  const flagged = clips.filter((clip) => needsReview(clip, threshold)).length;
  const filters: { value: Filter; label: string }[] = [
    { value: 'all', label: 'All' },
    { value: 'flagged', label: flagged ? `Flagged ${flagged}` : 'Flagged' },
    { value: 'kept', label: 'Kept' },
    { value: 'removed', label: 'Removed' },
  ];

  return (
    <View style={styles.fill}>
      <View style={styles.filters}>
        <Choice
          label="Clips to show"
          options={filters}
          value={filter}
          onChange={(chosen) => session.setFilter(chosen)}
        />
      </View>
      {filter !== 'all' && !entries.length ? (
        <Text colour="inkMuted" style={styles.nothing}>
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
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: LINE.seam,
    borderColor: colours.seam,
  },
  nothing: { padding: SPACE.l },
}));
