import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MatchFeatures } from '../../../core/detection/types';
import { countOf } from '../../../core/format';
import { chooseHighlights, showEveryRally, type Highlights } from '../../../core/highlights/choose';
import { rankRallies } from '../../../core/highlights/rank';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Caption, Text } from '../../components/Text';
import { useFeatures } from '../../state/features';
import { explain, notify } from '../../state/notices';
import { cutFor, edit, undo, useProject, type Edit } from '../../state/project';
import { LINE, makeStyles, SPACE } from '../../theme';
import { FeaturesPending } from './FeaturesPending';

const MINUTES = [1, 2, 3, 5, 10, 15];
const OPTIONS = MINUTES.map((value) => ({ value, label: `${value} min` }));
const USUAL_MINUTES = 3;

export function HighlightsDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const state = useFeatures();
  return (
    <Dialog title="Best minutes" onClose={onClose}>
      {state.status === 'ready' ? (
        <Chooser features={state.features} onClose={onClose} />
      ) : (
        <FeaturesPending state={state} />
      )}
    </Dialog>
  );
}

function Chooser(props: { features: MatchFeatures; onClose: () => void }): ReactElement {
  const { features, onClose } = props;
  const styles = useStyles();
  const project = useProject();
  const ranked = useMemo(() => rankRallies(project, features), [project, features]);
  const [minutes, setMinutes] = useState(() => {
    const allMinutes = cutFor(showEveryRally(project)).durationMs / 60_000;
    return allMinutes > USUAL_MINUTES ? USUAL_MINUTES : 1;
  });
  const outcome = useMemo((): Highlights | string => {
    try {
      return chooseHighlights(project, ranked, minutes * 60_000);
    } catch (error) {
      return explain(error);
    }
  }, [project, ranked, minutes]);

  function apply(change: Edit, message: string): void {
    onClose();
    if (edit(change)) notify(message, { label: 'Undo', onPress: undo });
  }

  return (
    <>
      <Caption>
        The longest and liveliest rallies, in match order, and every one that you starred. The rest
        are left out of the reel, and still count for the score.
      </Caption>
      <Choice label="Length of the reel" options={OPTIONS} value={minutes} onChange={setMinutes} />
      {typeof outcome === 'string' ? (
        <Notice tone="warning" message={outcome} />
      ) : (
        <Button
          kind="primary"
          label={`Keep ${summaryOf(outcome)}`}
          onPress={() => apply(() => outcome.project, `The reel now has ${summaryOf(outcome)}.`)}
        />
      )}
      {project.clips.some((clip) => clip.leftOut) && (
        <Button
          label="Put every rally back"
          onPress={() => apply(showEveryRally, 'Every rally is back in the reel.')}
        />
      )}
      {typeof outcome !== 'string' && (
        <View role="list" aria-label="Chosen rallies">
          {outcome.chosen.map(({ clipId, startMs, reasons }) => (
            <View key={clipId} role="listitem" style={styles.rally}>
              <Text variant="figure" style={styles.time}>
                {formatTime(startMs)}
              </Text>
              <Text style={styles.reasons}>{sentence(reasons.join(', '))}</Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const summaryOf = ({ chosen, project }: Highlights): string =>
  `${countOf(chosen.length, 'rally', 'rallies')}, ${formatTime(cutFor(project).durationMs)}`;

const sentence = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

const useStyles = makeStyles((colours) => ({
  rally: {
    flexDirection: 'row',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    borderTopWidth: LINE.seam,
    borderColor: colours.seam,
  },
  time: { minWidth: 56 },
  reasons: { flex: 1 },
}));
