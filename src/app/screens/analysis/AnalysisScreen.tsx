import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '../../../core/errors';
import { i18n } from '../../../core/i18n';
import { filmingAdvice } from '../../../core/messages/quality';
import { listDamage } from '../../../core/messages/recording-notes';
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
        title={i18n.t('Analysis')}
        footer={
          <>
            {hasClips && <Button label={i18n.t('Review the rallies so far')} onPress={review} />}
            <Button kind="primary" label={i18n.t('Try again')} onPress={startAnalysis} />
          </>
        }
      >
        <Poster
          drawing={null}
          title={
            hasCode(job.error, 'sourceMissing')
              ? i18n.t('Source missing')
              : i18n.t('The analysis stopped')
          }
          message={i18n.t('What was finished is kept, so another try carries on from there.')}
        >
          <Failure error={job.error} />
        </Poster>
      </ProjectScreen>
    );
  }

  return (
    <ProjectScreen title={i18n.t('Analysis')} footer={<WayOn />}>
      <Stages job={job} />
    </ProjectScreen>
  );
}

/** Both buttons are there from the start, so that neither moves under a finger. */
function WayOn(): ReactElement {
  const count = useProject(({ clips }) => clips.filter(({ kept }) => kept).length);
  return (
    <View style={styles.buttons}>
      <Button label={i18n.t('Cancel')} onPress={cancelAnalysis} />
      <Button
        kind="primary"
        label={
          count
            ? i18n.t('Review {count, plural, one {# rally} other {# rallies}} now', { count })
            : i18n.t('No rallies yet')
        }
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
      {damaged.length > 0 && (
        <Notice
          tone="warning"
          message={i18n.t(
            'The picture is damaged at {places}. That was passed over, so a rally there may be missing.',
            { places: listDamage(damaged) },
          )}
        />
      )}
      {cacheProblem !== null && (
        <Notice
          tone="warning"
          message={i18n.t(
            'The clips are here, but the analysis could not be kept, so the next one will take as long. Free some space.',
          )}
        />
      )}
    </>
  );

  if (found > 0) {
    return (
      <ProjectScreen
        title={i18n.t('Analysis')}
        footer={
          <Button
            kind="primary"
            label={i18n.t({ id: 'Review (check the rallies)', message: 'Review' })}
            onPress={review}
          />
        }
      >
        <Poster
          title={i18n.t('{count, plural, one {# rally} other {# rallies}} found', { count: found })}
          message={i18n.t('They are ready for you to check.')}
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
    const label = i18n.t(
      'Check {count, plural, one {# possible rally} other {# possible rallies}}',
      { count: possible },
    );
    return (
      <ProjectScreen
        title={i18n.t('Analysis')}
        footer={<Button kind="primary" label={label} onPress={review} />}
      >
        <Poster
          drawing={<CameraSpot />}
          title={i18n.t('No rally is certain')}
          message={i18n.t(
            'This recording was hard to read. Accept or dismiss each possible rally with one tap.',
          )}
        >
          {advice}
          {warnings}
        </Poster>
      </ProjectScreen>
    );
  }

  return (
    <ProjectScreen
      title={i18n.t('Analysis')}
      footer={
        <>
          <Button label={i18n.t('Add rallies by hand')} onPress={review} />
          <Button
            kind="primary"
            label={i18n.t('Change the game range')}
            onPress={() => navigation.popTo('GameRange')}
          />
        </>
      }
    >
      <Poster
        drawing={<CameraSpot />}
        title={i18n.t('No rallies found')}
        message={[
          hasCourt
            ? i18n.t(
                'Check that the game range holds play, and that your court’s frame takes in both teams and the ball.',
              )
            : i18n.t('Check that the game range holds play.'),
          i18n.t(
            'The ball must be in view: next time, set the camera high and steady behind an end line.',
          ),
        ].join(' ')}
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
