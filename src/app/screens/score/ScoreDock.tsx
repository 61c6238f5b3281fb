import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { ofTeam, opponentOf, TEAMS } from '../../../core/score/state';
import { Button } from '../../components/Button';
import { Tool } from '../../components/Tool';
import { LINE, makeStyles, SPACE } from '../../theme';
import { useScore, useScoreSession, useScoreState } from './session';
import { useShortNames } from './set-up';

/** A longer name would push the button onto more lines. */
const LONGEST_NAME = 10;

/** The buttons for the selected event, by the thumb. As in Review, the main one only confirms. */
export function ScoreDock(): ReactElement {
  const styles = useStyles();
  const session = useScoreSession();
  const names = useShortNames(LONGEST_NAME);
  const selectedId = useScoreState((state) => state.selectedId);
  const event = useScore().events.find(({ id }) => id === selectedId);
  const isRally = !event || event.clipId !== null;
  const winner = event?.kind === 'point' ? event.side : null;
  const confirm = (
    <Button
      kind="primary"
      label={i18n.t('Looks right')}
      style={styles.main}
      onPress={() => session.confirm()}
    />
  );
  return (
    <View style={styles.dock}>
      <Tool
        icon={isRally ? CircleSlash : Trash}
        label={isRally ? i18n.t('No point') : i18n.t('Delete')}
        disabled={!event || (winner === 'none' && !event.inferred)}
        style={styles.tool}
        onPress={() => session.remove()}
      />
      {winner === 'none' ? (
        TEAMS.map((team) => (
          <Button
            key={team}
            label={i18n.t('{team} won', { team: ofTeam(names, team) })}
            style={styles.main}
            onPress={() => session.give(team)}
          />
        ))
      ) : winner ? (
        <>
          <Button
            label={i18n.t('Flip to {team}', { team: ofTeam(names, opponentOf(winner)) })}
            style={styles.main}
            onPress={() => session.flip()}
          />
          {confirm}
        </>
      ) : event ? (
        confirm
      ) : (
        <Button
          label={i18n.t('Add a point')}
          style={styles.main}
          onPress={() => session.show('add')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  dock: {
    flexDirection: 'row',
    gap: SPACE.s,
    padding: SPACE.s,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  tool: { minWidth: 60 },
  main: { flex: 1, minHeight: 48, paddingHorizontal: SPACE.s },
}));
