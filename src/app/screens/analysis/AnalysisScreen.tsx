import { useEffect, type ReactElement } from 'react';
import { hasCode } from '../../../core/errors';
import { countOf } from '../../../core/format';
import { filmingAdvice } from '../../../core/messages/quality';
import type { Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { CameraSpot } from '../../components/Court';
import { Failure } from '../../components/Failure';
import { Notice } from '../../components/Notice';
import { Poster } from '../../components/Poster';
import { ProjectScreen } from '../../components/Screen';
import { startAt, useRoutes } from '../../routes';
import { useProject } from '../../state/project';
import { Stages } from './Stages';
import { useAnalysisJob } from './use-analysis-job';

const LISTED_STRETCHES = 5;

function describeDamage(damaged: readonly Span[]): string {
  const listed = damaged
    .slice(0, LISTED_STRETCHES)
    .map(({ startMs, endMs }) => `${formatTime(startMs)} to ${formatTime(endMs)}`);
  const unlisted = damaged.length - listed.length;
  const where = listed.join(', ') + (unlisted ? ` and ${unlisted} more` : '');
  return `The picture is damaged from ${where}. That was passed over, so a rally there may be missing.`;
}

export function AnalysisScreen(): ReactElement {
  const navigation = useRoutes();
  const hasCourt = useProject((project) => project.court !== null);
  const { job, paused, retry } = useAnalysisJob();

  const nothingToTell =
    job.phase === 'done' && job.found > 0 && !job.damaged.length && job.cacheProblem === null;
  useEffect(() => {
    if (nothingToTell) startAt('Review');
  }, [nothingToTell]);

  const back = (): void => navigation.goBack();
  const review = (): void => startAt('Review');

  if (job.phase === 'failed') {
    return (
      <ProjectScreen
        title="Analysis"
        footer={<Button kind="primary" label="Try again" onPress={retry} />}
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

  if (job.phase === 'running' || nothingToTell) {
    const { share, leftMs } = job.phase === 'running' ? job : { share: 1, leftMs: null };
    return (
      <ProjectScreen title="Analysis" footer={<Button label="Cancel" onPress={back} />}>
        <Stages share={share} leftMs={leftMs} paused={paused} scored={nothingToTell} />
      </ProjectScreen>
    );
  }

  const warnings = (
    <>
      {job.damaged.length > 0 && <Notice tone="warning" message={describeDamage(job.damaged)} />}
      {job.cacheProblem !== null && (
        <Notice
          tone="warning"
          message="The clips are here, but the analysis could not be kept, so the next one will take as long. Free some space."
        />
      )}
    </>
  );

  if (job.found > 0) {
    return (
      <ProjectScreen
        title="Analysis"
        footer={<Button kind="primary" label="Review" onPress={review} />}
      >
        <Poster
          title={`${countOf(job.found, 'rally', 'rallies')} found`}
          message="They are ready for you to check."
        >
          {warnings}
        </Poster>
      </ProjectScreen>
    );
  }

  const reviewLabel = job.possible
    ? `Check ${countOf(job.possible, 'possible rally', 'possible rallies')}`
    : 'Add rallies by hand';
  return (
    <ProjectScreen
      title="Analysis"
      footer={
        <>
          <Button label={reviewLabel} onPress={review} />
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
        {filmingAdvice(job.quality).map(({ why, nextTime }) => (
          <Notice key={why} tone="warning" message={`${why} ${nextTime}`} />
        ))}
        {warnings}
      </Poster>
    </ProjectScreen>
  );
}
