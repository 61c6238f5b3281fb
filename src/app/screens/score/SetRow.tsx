import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPair } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import { nameSet } from '../../../core/messages/stats';
import type { SetScore } from '../../../core/score/score';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Text';
import { LINE, makeStyles, SPACE } from '../../theme';
import { useScoreSession } from './session';
import { SetProblem } from './SetProblem';

/** Heads a set: its score, the way to type its result, and what does not fit. */
export function SetRow({ set }: { readonly set: SetScore }): ReactElement {
  const styles = useStyles();
  const session = useScoreSession();
  const { number, points, result, events } = set;
  return (
    <View testID="set" style={styles.set}>
      <View style={styles.heading}>
        <Heading variant="figure" style={styles.title}>
          {nameSet(number)} · {formatPair(points)}
        </Heading>
        <Button
          kind="quiet"
          disabled={!events.some(({ kind }) => kind === 'point')}
          label={
            result
              ? i18n.t('Ended {score}', { score: formatPair(result) })
              : i18n.t('Type the result')
          }
          onPress={() => session.show(number)}
        />
      </View>
      <SetProblem set={set} />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  set: {
    backgroundColor: colours.surface,
    borderBottomWidth: LINE.thin,
    borderColor: colours.line,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
  title: { flexGrow: 1 },
}));
