import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ofTeam, opponentOf, TEAMS } from '../../../core/score/state';
import { Button } from '../../components/Button';
import { Tool } from '../../components/Tool';
import { LINE, makeStyles, SPACE } from '../../theme';
import { useScore, useScoreSession, useScoreState } from './session';
import { useShortNames } from './set-up';

/** A longer name would push the button onto more lines. */
const LONGEST_NAME = 14;

/** The buttons that confirm or correct the selected event, within the thumb's reach. */
export function ScoreDock(): ReactElement {
  const styles = useStyles();
  const session = useScoreSession();
  const names = useShortNames(LONGEST_NAME);
  const selectedId = useScoreState((state) => state.selectedId);
  const event = useScore().events.find(({ id }) => id === selectedId);
  const isRally = !event || event.clipId !== null;
  const winner = event?.kind === 'point' ? event.side : null;
  return (
    <View style={styles.dock}>
      <Tool
        icon={isRally ? CircleSlash : Trash}
        label={isRally ? 'No point' : 'Delete'}
        disabled={!event || (winner === 'none' && !event.inferred)}
        style={styles.tool}
        onPress={() => session.remove()}
      />
      {winner === 'none' ? (
        TEAMS.map((team) => (
          <Button
            key={team}
            label={`${ofTeam(names, team)} won`}
            style={styles.main}
            onPress={() => session.give(team)}
          />
        ))
      ) : winner ? (
        <>
          <Tool
            icon={Check}
            label="Looks right"
            style={styles.tool}
            onPress={() => session.confirm()}
          />
          <Button
            kind="primary"
            label={`Flip to ${ofTeam(names, opponentOf(winner))}`}
            style={styles.main}
            onPress={() => session.flip()}
          />
        </>
      ) : (
        <Button
          kind="primary"
          label={event ? 'Looks right, next' : 'Add a point'}
          style={styles.main}
          onPress={() => (event ? session.confirm() : session.show('add'))}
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
    paddingRight: SPACE.l,
    borderTopWidth: LINE.thick,
    borderColor: colours.text,
  },
  tool: { minWidth: 60 },
  main: { flex: 1, minHeight: 52 },
}));
