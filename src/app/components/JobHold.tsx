import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { i18n } from '../../core/i18n';
import type { UnfinishedJob } from '../../jobs/job';
import { resumeJobs } from '../state/job-access';
import { jobQueue, useJobs } from '../state/jobs';
import { useAction } from '../use-action';
import { Button } from './Button';
import { LockedJobs } from './LockedJobs';
import { Notice } from './Notice';

/** Why a job is not running, and the button that gets it going. Nothing while it runs. */
export function JobHold({ job }: { readonly job: UnfinishedJob }): ReactNode {
  const { busy, run } = useAction();
  const ahead = useJobs(({ jobs }) => jobs.find(({ phase }) => phase === 'running'));
  if (job.phase === 'locked') return <LockedJobs />;
  if (job.phase === 'paused') {
    const resume = (): void => run(() => resumeJobs([job]));
    return (
      <Button
        icon={Play}
        label={i18n.t({ id: 'Resume (a paused job)', message: 'Resume' })}
        busy={busy}
        onPress={resume}
      />
    );
  }
  if (job.phase === 'running' || !ahead) return null;
  if (ahead.kind === 'export')
    return <Notice message={i18n.t('“{name}” is being exported first.', { name: ahead.name })} />;
  return (
    <Notice message={i18n.t('“{name}” is being analysed first.', { name: ahead.name })}>
      <Button label={i18n.t('Do this one now')} onPress={() => jobQueue.move(job.id)} />
    </Notice>
  );
}
