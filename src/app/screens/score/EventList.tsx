import Flag from 'lucide-react-native/icons/flag';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScoreEvent, SetScore } from '../../../core/score/score';
import { ofTeam, TEAMS } from '../../../core/score/state';
import { Button } from '../../components/Button';
import { NumberedList } from '../../components/NumberedList';
import { Caption, Text } from '../../components/Text';
import { useProject } from '../../state/project';
import { LINE, makeStyles, SPACE, TARGET } from '../../theme';
import { COLUMN, EventRow } from './EventRow';
import { needsCheck, setKey, useScore, useScoreSession, useScoreState } from './session';
import { useNames } from './set-up';
import { SetRow } from './SetRow';

type Item = SetScore | ScoreEvent;

const keyOf = (item: Item): string => ('id' in item ? item.id : setKey(item.number));
const renderItem = ({ item }: { item: Item }): ReactElement =>
  'id' in item ? <EventRow event={item} /> : <SetRow set={item} />;

export function EventList(): ReactElement {
  const styles = useStyles();
  const { sets, events } = useScore();
  const items = useMemo(() => sets.flatMap((set): Item[] => [set, ...set.events]), [sets]);
  const current = useScoreState(({ selectedId }) =>
    items.findIndex((item) => keyOf(item) === selectedId),
  );
  if (!events.length) {
    return (
      <Text colour="inkMuted" style={styles.empty}>
        There are no rallies to score. Restore or add one in Review, or add a point at the playhead.
      </Text>
    );
  }
  return (
    <>
      <ColumnHeads toCheck={events.filter(needsCheck).length} />
      <NumberedList
        data={items}
        current={current === 1 ? 0 : current}
        keyOf={keyOf}
        renderItem={renderItem}
      />
    </>
  );
}

function ColumnHeads({ toCheck }: { readonly toCheck: number }): ReactElement {
  const styles = useStyles();
  const session = useScoreSession();
  const names = useNames();
  const colours = useProject(({ score }) => score.colours);
  return (
    <View style={styles.heads}>
      <View style={styles.status}>
        {toCheck ? (
          <Button
            kind="quiet"
            colour="flagText"
            icon={Flag}
            label={`${toCheck} to check`}
            onPress={() => session.openNextToCheck()}
          />
        ) : (
          <Caption style={styles.hint}>Tap a figure to give that team the point.</Caption>
        )}
      </View>
      {TEAMS.map((team) => (
        <View key={team} style={[styles.head, { borderColor: ofTeam(colours, team) }]}>
          <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {ofTeam(names, team)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  empty: { flex: 1, padding: SPACE.l },
  heads: {
    minHeight: TARGET,
    flexDirection: 'row',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.m,
    borderBottomWidth: LINE.painted,
    borderColor: colours.ink,
  },
  status: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
  hint: { paddingLeft: SPACE.m },
  head: {
    width: COLUMN - SPACE.s,
    marginHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACE.xs,
    borderBottomWidth: SPACE.xs,
  },
}));
