import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { MatchFeatures } from '../../../core/detection/types';
import { countOf } from '../../../core/format';
import { chooseHighlights, showEveryRally, type Highlights } from '../../../core/highlights/choose';
import { rankRallies } from '../../../core/highlights/rank';
import { clamp } from '../../../core/maths';
import { formatTime } from '../../../core/time';
import { restoreClip } from '../../../core/timeline/edits';
import { Button } from '../../components/Button';
import { FeaturesPending } from '../../components/FeaturesPending';
import { Notice } from '../../components/Notice';
import { Slider } from '../../components/Slider';
import { Caption, Text } from '../../components/Text';
import { useFeatures } from '../../state/features';
import { explain } from '../../state/notices';
import { cutFor, edit, offerUndo, useProject, type Edit } from '../../state/project';
import { LINE, makeStyles, SPACE } from '../../theme';

const MOST_MINUTES = 30;
const USUAL_MINUTES = 3;

/** The inside of the "Best minutes" dialog. */
export function BestMinutes({ onClose }: { readonly onClose: () => void }): ReactElement {
  const state = useFeatures();
  if (state.status !== 'ready') return <FeaturesPending state={state} />;
  return <Chooser features={state.features} onClose={onClose} />;
}

function Chooser(props: { features: MatchFeatures; onClose: () => void }): ReactElement {
  const { features, onClose } = props;
  const styles = useStyles();
  const project = useProject();
  const ranked = useMemo(() => rankRallies(project, features), [project, features]);
  const allMinutes = useMemo(() => cutFor(showEveryRally(project)).durationMs / 60_000, [project]);
  const [aim, setAim] = useState(() => clamp(Math.floor(allMinutes), 1, USUAL_MINUTES));
  // Choosing makes a cut for every rally, which is too slow to follow a finger on a phone.
  const minutes = useDeferredValue(aim);
  const outcome = useMemo((): Highlights | string => {
    try {
      return chooseHighlights(project, ranked, minutes * 60_000);
    } catch (error) {
      return explain(error);
    }
  }, [project, ranked, minutes]);
  const leftOut = project.clips.filter((clip) => clip.leftOut);
  const best = typeof outcome === 'string' ? null : outcome;

  function apply(change: Edit, message: string, name?: string): void {
    onClose();
    if (edit(change, name)) offerUndo(message);
  }

  return (
    <>
      <Caption>
        The longest and liveliest rallies, in match order, and every one that you starred. The rest
        are left out of the reel, and still count for the score.
      </Caption>
      <Slider
        label="Length of the reel"
        value={aim}
        min={1}
        max={clamp(Math.ceil(allMinutes), 2, MOST_MINUTES)}
        step={1}
        format={(value) => `${value} min`}
        onChange={setAim}
      />
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.chosen}>
        {best && best.overrunMs > 0 && (
          <Notice
            tone="warning"
            message={`Your starred rallies alone last ${formatTime(cutFor(best.project).durationMs)}, which is more than ${minutes} min. Take some stars off for a shorter reel.`}
          />
        )}
        {typeof outcome === 'string' ? (
          <Notice tone="warning" message={outcome} />
        ) : (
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
      </ScrollView>
      {project.highlights && (
        <Button
          label="Put every rally back"
          onPress={() =>
            apply(
              showEveryRally,
              `Every rally is back in the reel${leftOut.length ? `, but for the ${leftOut.length} that you left out` : ''}.`,
            )
          }
        />
      )}
      {!project.highlights && leftOut.length > 0 && (
        <Button
          label={`Put back the ${countOf(leftOut.length, 'rally', 'rallies')} that you left out`}
          onPress={() =>
            apply(
              (from) => leftOut.reduce((edited, { id }) => restoreClip(edited, id), from),
              'Every rally is back in the reel.',
              'putting back what you left out',
            )
          }
        />
      )}
      <Button
        kind="primary"
        label={best ? `Keep ${summaryOf(best)}` : 'Keep the best'}
        disabled={!best}
        onPress={() => best && apply(() => best.project, `The reel now has ${summaryOf(best)}.`)}
      />
    </>
  );
}

const summaryOf = ({ chosen, project }: Highlights): string =>
  `${countOf(chosen.length, 'rally', 'rallies')}, ${formatTime(cutFor(project).durationMs)}`;

const sentence = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

const useStyles = makeStyles((colours) => ({
  // A fixed height keeps the slider still under the finger while the list changes.
  chosen: { height: 220, flexGrow: 0 },
  rally: {
    flexDirection: 'row',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  time: { minWidth: 56 },
  reasons: { flex: 1 },
}));
