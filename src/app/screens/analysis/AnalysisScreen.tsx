import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '../../../core/errors';
import { countOf } from '../../../core/format';
import { filmingAdvice } from '../../../core/messages/quality';
import type { Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import type { Analysis } from '../../../jobs/analysis';
import { Button } from '../../components/Button';
import { CameraSpot } from '../../components/Court';
import { Failure } from '../../components/Failure';
import { Notice } from '../../components/Notice';
import { Poster } from '../../components/Poster';
import { ProjectScreen } from '../../components/Screen';
import { startAt, useRoutes } from '../../routes';
import { cancelAnalysis, hasNothingToTell, startAnalysis } from '../../state/analysis-job';
import { useProject } from '../../state/project';
import { SPACE } from '../../theme';
import { useJobShownFor } from '../../use-shown-job';
import { Stages } from './Stages';

const LISTED_STRETCHES = 5;

function describeDamage(damaged: readonly Span[]): string {
  const listed = damaged
    .slice(0, LISTED_STRETCHES)
    .map(({ startMs, endMs }) => `${formatTime(startMs)} to ${formatTime(endMs)}`);
  const unlisted = damaged.length - listed.length;
  const where = listed.join(', ') + (unlisted ? ` and ${unlisted} more` : '');
  return `The picture is damaged from ${where}. That was passed over, so a rally there may be missing.`;
}

export function AnalysisScreen(): ReactNode {
  const navigation = useRoutes();
  const job = useJobShownFor(
    useProject(({ id }) => id),
    'analysis',
  );
  const hasClips = useProject(({ clips }) => clips.length > 0);

  // It was cancelled, or a browser's Forward button has led here.
  const isGone = !job;
  useEffect(() => {
    if (isGone && navigation.isFocused()) navigation.goBack();
  }, [isGone, navigation]);
  if (!job) return null;
  if (job.phase === 'done') return <Found {...job.result} />;

  if (job.phase === 'failed') {
    return (
      <ProjectScreen
        title="Analysis"
        footer={
          <>
            {hasClips && <Button label="Review the rallies so far" onPress={review} />}
            <Button kind="primary" label="Try again" onPress={startAnalysis} />
          </>
        }
      >
        <Poster
          drawing={null}
          title={hasCode(job.error, 'sourceMissing') ? 'Source missing' : 'The analysis stopped'}
          message="What was finished is kept, so another try carries on from there."
        >
          <Failure error={job.error} />
        </Poster>
      </ProjectScreen>
    );
  }

  return (
    <ProjectScreen title="Analysis" footer={<WayOn />}>
      <Stages job={job} />
    </ProjectScreen>
  );
}

/** Both buttons are there from the start, so that neither moves under a finger. */
function WayOn(): ReactElement {
  const count = useProject(({ clips }) => clips.filter(({ kept }) => kept).length);
  return (
    <View style={styles.buttons}>
      <Button label="Cancel" onPress={cancelAnalysis} />
      <Button
        kind="primary"
        label={count ? `Review ${countOf(count, 'rally', 'rallies')} now` : 'No rallies yet'}
        disabled={!count}
        style={styles.main}
        onPress={review}
      />
    </View>
  );
}

const review = (): void => startAt('Review');

/** Goes straight on to Review, unless there is something to tell first. */
function Found(result: Omit<Analysis, 'features'>): ReactElement {
  const { rallies, quality, damaged, cacheProblem } = result;
  const navigation = useRoutes();
  const hasCourt = useProject((project) => project.court !== null);
  const found = rallies.filter((rally) => rally.kept).length;
  const possible = rallies.length - found;

  const goesOn = useIsFocused() && hasNothingToTell(result);
  useEffect(() => {
    if (goesOn) review();
  }, [goesOn]);

  const warnings = (
    <>
      {damaged.length > 0 && <Notice tone="warning" message={describeDamage(damaged)} />}
      {cacheProblem !== null && (
        <Notice
          tone="warning"
          message="The clips are here, but the analysis could not be kept, so the next one will take as long. Free some space."
        />
      )}
    </>
  );

  if (found > 0) {
    return (
      <ProjectScreen
        title="Analysis"
        footer={<Button kind="primary" label="Review" onPress={review} />}
      >
        <Poster
          title={`${countOf(found, 'rally', 'rallies')} found`}
          message="They are ready for you to check."
        >
          {warnings}
        </Poster>
      </ProjectScreen>
    );
  }

  const advice = filmingAdvice(quality).map(({ why, nextTime }) => (
    <Notice key={why} tone="warning" message={`${why} ${nextTime}`} />
  ));

  if (possible > 0) {
    const label = `Check ${countOf(possible, 'possible rally', 'possible rallies')}`;
    return (
      <ProjectScreen
        title="Analysis"
        footer={<Button kind="primary" label={label} onPress={review} />}
      >
        <Poster
          drawing={<CameraSpot />}
          title="No rally is certain"
          message="This recording was hard to read. Accept or dismiss each possible rally with one tap."
        >
          {advice}
          {warnings}
        </Poster>
      </ProjectScreen>
    );
  }

  return (
    <ProjectScreen
      title="Analysis"
      footer={
        <>
          <Button label="Add rallies by hand" onPress={review} />
          <Button
            kind="primary"
            label="Change the game range"
            onPress={() => navigation.popTo('GameRange')}
          />
        </>
      }
    >
      <Poster
        drawing={<CameraSpot />}
        title="No rallies found"
        message={`Check that the game range holds play${hasCourt ? ', and that your court’s frame takes in both teams and the ball' : ''}. The ball must be in view: next time, set the camera high and steady behind an end line.`}
      >
        {advice}
        {warnings}
      </Poster>
    </ProjectScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.s },
  main: { flex: 1 },
});
