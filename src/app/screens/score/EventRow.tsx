import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import ListRestart from 'lucide-react-native/icons/list-restart';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { ScoreEvent } from '../../../core/score/score';
import { ofTeam, TEAMS, type Team } from '../../../core/score/state';
import { formatTime } from '../../../core/time';
import { useRowStyles } from '../../components/NumberedList';
import { Pressable } from '../../components/Pressable';
import { Caption, Text } from '../../components/Text';
import { LINE, makeStyles, RADIUS, SPACE, TARGET, useColours } from '../../theme';
import { useProject } from '../../state/project';
import { needsCheck, useScoreSession, useScoreState } from './session';
import { useNames, useShortNames } from './set-up';
import { originOf, titleOf } from './words';

/** The width of each team's column of points. */
export const COLUMN = 64;
/** As many letters as a row holds on a small phone. */
const LONGEST_NAME = 16;

export function EventRow({ event }: { readonly event: ScoreEvent }): ReactElement {
  const styles = useStyles();
  const rows = useRowStyles();
  const colours = useColours();
  const session = useScoreSession();
  const names = useShortNames(LONGEST_NAME);
  const selected = useScoreState((state) => state.selectedId === event.id);
  const origin = originOf(event);
  const Mark = event.kind === 'newSet' ? ListRestart : ArrowLeftRight;
  return (
    <View testID="event" style={[rows.row, styles.row, selected && rows.current]}>
      <Pressable
        role="button"
        aria-current={selected}
        accessibilityState={{ selected }}
        onPress={() => session.open(event)}
        style={({ pressed }) => [styles.words, pressed && rows.pressed]}
      >
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={1}>
            {titleOf(event, names)}
          </Text>
          <Caption colour={needsCheck(event) ? 'flagText' : 'textMuted'}>
            {formatTime(event.timeMs)}
            {origin && ` · ${origin}`}
          </Caption>
        </View>
        {needsCheck(event) && (
          <Flag size={20} color={colours.flagText} fill={colours.flagged} aria-hidden />
        )}
        {event.kind !== 'point' && (
          <View style={styles.mark}>
            <Mark size={22} color={colours.text} aria-hidden />
          </View>
        )}
      </Pressable>
      {event.kind === 'point' &&
        TEAMS.map((team) => <Points key={team} event={event} team={team} />)}
    </View>
  );
}

/** A team's points after the rally: marked in its colour if it won that. Pressing it gives the team the point. */
function Points({
  event,
  team,
}: {
  readonly event: ScoreEvent;
  readonly team: Team;
}): ReactElement {
  const styles = useStyles();
  const rows = useRowStyles();
  const session = useScoreSession();
  const name = ofTeam(useNames(), team);
  const colour = useProject(({ score }) => ofTeam(score.colours, team));
  const won = event.side === team;
  const points = ofTeam(event.after.points, team);
  return (
    <Pressable
      role="button"
      aria-label={
        won
          ? i18n.t('{team} {points}: won the point', { team: name, points })
          : i18n.t('{team} {points}: give it the point', { team: name, points })
      }
      onPress={() => session.give(team, event)}
      style={({ pressed }) => [styles.column, pressed && rows.pressed]}
    >
      <View style={[styles.points, won && [styles.won, { borderColor: colour }]]}>
        <Text variant="figure" colour={won ? 'text' : 'textMuted'} maxFontSizeMultiplier={1.4}>
          {points}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  row: { paddingRight: SPACE.m },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  mark: { width: 2 * COLUMN - SPACE.s, alignItems: 'center' },
  column: { width: COLUMN, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  points: {
    minHeight: TARGET - SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.m,
    backgroundColor: colours.surface,
  },
  won: { backgroundColor: colours.line, borderWidth: LINE.thick },
}));
