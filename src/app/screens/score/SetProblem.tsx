import ListRestart from 'lucide-react-native/icons/list-restart';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { explainPlace, explainProblem } from '../../../core/messages/set-problems';
import { lastPointByResult } from '../../../core/score/edits';
import type { Place } from '../../../core/score/places';
import type { SetScore } from '../../../core/score/score';
import { formatSpan, formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { makeStyles, SPACE } from '../../theme';
import { useScore, useScoreSession } from './session';

/** What does not fit in a set, and the places that may put it right. */
export function SetProblem({ set }: { readonly set: SetScore }): ReactElement | null {
  const styles = useStyles();
  const session = useScoreSession();
  const score = useScore();
  const { problem } = set;
  const message = explainProblem(set, set.number === score.opening.setNumber);
  if (!problem || !message) return null;
  const last = lastPointByResult(score, set);
  const isGuess = set.events.at(-1)?.certainty === 'doubtful';
  const moveEnd = last && (
    <Row
      icon={ListRestart}
      label={i18n.t('End the set at {time}', { time: formatTime(last.timeMs) })}
      hint={i18n.t('No clear break marks its end, so that may be what is wrong.')}
      onPress={() => session.endSetAfter(last)}
    />
  );
  return (
    <View style={styles.problem}>
      <Notice tone="warning" message={message} />
      {isGuess && moveEnd}
      {'places' in problem &&
        problem.places.map((place) => (
          <PlaceRow key={`${place.startMs} ${place.reason}`} place={place} set={set} />
        ))}
      {!isGuess && moveEnd}
    </View>
  );
}

function PlaceRow({ place, set }: { readonly place: Place; readonly set: SetScore }): ReactElement {
  const styles = useStyles();
  const session = useScoreSession();
  const { clipId, reason } = place;
  const isExtra = set.problem?.kind === 'extra';
  return (
    <View testID="place" style={styles.place}>
      <View style={styles.fill}>
        <Row
          icon={Play}
          label={i18n.t('Look at {span}', { span: formatSpan(place) })}
          hint={explainPlace(reason)}
          onPress={() => session.look(place, set.number)}
        />
      </View>
      {clipId && (
        <Button
          kind="quiet"
          label={isExtra ? i18n.t('No point') : i18n.t('Count it')}
          onPress={() => session.count(clipId, !isExtra)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  problem: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  place: { flexDirection: 'row', alignItems: 'center' },
}));
