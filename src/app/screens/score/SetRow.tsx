import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SetScore } from '../../../core/score/score';
import { formatPair } from '../../../core/score/standing';
import { formatSpan } from '../../../core/time';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Heading } from '../../components/Text';
import { LINE, makeStyles, SPACE } from '../../theme';
import { useScoreSession } from './session';
import { explainProblem, PLACE_REASONS } from './words';

/** Heads a set: its score, the way to type its result, and what does not fit. */
export function SetRow({ set }: { readonly set: SetScore }): ReactElement {
  const styles = useStyles();
  const session = useScoreSession();
  const { number, points, result, problem } = set;
  const message = explainProblem(set);
  const places = problem && 'places' in problem ? problem.places : [];
  return (
    <View testID="set" style={styles.set}>
      <View style={styles.heading}>
        <Heading style={styles.title}>
          Set {number} · {formatPair(points)}
        </Heading>
        <Button
          kind="quiet"
          label={result ? `Ended ${formatPair(result)}` : 'Type the result'}
          onPress={() => session.show(number)}
        />
      </View>
      {message && (
        <View style={styles.problem}>
          <Notice tone="warning" message={message} />
          {places.map((place) => (
            <Row
              key={`${place.startMs} ${place.reason}`}
              icon={Play}
              label={`Look at ${formatSpan(place)}`}
              hint={PLACE_REASONS[place.reason]}
              onPress={() => session.look(place)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  set: { backgroundColor: colours.plank, borderBottomWidth: LINE.seam, borderColor: colours.seam },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
  title: { flexGrow: 1 },
  problem: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
}));
