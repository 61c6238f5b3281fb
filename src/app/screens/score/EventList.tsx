import Flag from 'lucide-react-native/icons/flag';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { ScoreEvent, SetScore } from '../../../core/score/score';
import { shortNames } from '../../../core/score/short-names';
import { ofTeam, TEAMS, type Pair } from '../../../core/score/state';
import { Button } from '../../components/Button';
import { NumberedList } from '../../components/NumberedList';
import { Caption, Text } from '../../components/Text';
import { loadPainter } from '../../platform/painter';
import { useProject } from '../../state/project';
import { LINE, makeStyles, SPACE, TARGET, TYPE } from '../../theme';
import { useLoaded } from '../../use-loaded';
import { COLUMN, EventRow } from './EventRow';
import { needsCheck, setKey, useScore, useScoreSession, useScoreState } from './session';
import { useCameraView, useNames } from './set-up';
import { SetRow } from './SetRow';

type Item = SetScore | ScoreEvent;

const HEAD = { width: COLUMN - SPACE.s, mostScale: 1.3 };

const keyOf = (item: Item): string => ('id' in item ? item.id : setKey(item.number));
const renderItem = ({ item }: { item: Item }): ReactElement =>
  'id' in item ? <EventRow event={item} /> : <SetRow set={item} />;

export function EventList(): ReactElement {
  const styles = useStyles();
  const { sets, events } = useScore();
  const isUnseen = !useCameraView() && events.every(({ side }) => side === 'none');
  const items = useMemo(() => sets.flatMap((set): Item[] => [set, ...set.events]), [sets]);
  const current = useScoreState(({ selectedId }) =>
    items.findIndex((item) => keyOf(item) === selectedId),
  );
  if (!events.length) {
    return (
      <Text colour="textMuted" style={styles.empty}>
        {i18n.t(
          'There are no rallies to score. Restore or add one in Review, or add a point at the playhead.',
        )}
      </Text>
    );
  }
  return (
    <>
      {isUnseen && (
        <Caption style={styles.unseen}>
          {i18n.t(
            'No serve was seen, so the points are yours to give. Tap the winner’s figure in each row.',
          )}
        </Caption>
      )}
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

/** The names, cut to fit their columns and still differ, as measured in the headings' typeface. */
function useColumnNames(): Pair<string> {
  const names = useNames();
  const painter = useLoaded(loadPainter);
  const fontSize = TYPE.tag.fontSize * Math.min(useWindowDimensions().fontScale, HEAD.mostScale);
  return useMemo(
    () =>
      painter
        ? shortNames(names, (text) => painter.measure(text, fontSize) < HEAD.width - 1)
        : names,
    [names, painter, fontSize],
  );
}

function ColumnHeads({ toCheck }: { readonly toCheck: number }): ReactElement {
  const styles = useStyles();
  const session = useScoreSession();
  const names = useColumnNames();
  const colours = useProject(({ score }) => score.colours);
  return (
    <View style={styles.heads}>
      <View style={styles.status}>
        {toCheck ? (
          <Button
            kind="quiet"
            colour="flagText"
            icon={Flag}
            label={i18n.t('{count} to check', { count: toCheck })}
            onPress={() => session.openNextToCheck()}
          />
        ) : (
          <Caption style={styles.hint}>
            {i18n.t('Tap a figure to give that team the point.')}
          </Caption>
        )}
      </View>
      {TEAMS.map((team) => (
        <View key={team} style={[styles.head, { borderColor: ofTeam(colours, team) }]}>
          <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={HEAD.mostScale}>
            {ofTeam(names, team)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  empty: { flex: 1, padding: SPACE.l },
  unseen: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  heads: {
    minHeight: TARGET,
    flexDirection: 'row',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.m,
    borderBottomWidth: LINE.thin,
    borderColor: colours.line,
  },
  status: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
  hint: { paddingLeft: SPACE.m },
  head: {
    width: HEAD.width,
    marginHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACE.xs,
    borderBottomWidth: SPACE.xs,
  },
}));
