import { countOf } from '../core/format';
import { isUnfinished, type JobKind } from '../jobs/job';
import { JOB_SCREENS, navigationRef } from './routes';
import { useJobs, type JobOf } from './state/jobs';
import { notify } from './state/notices';
import { isOpen } from './state/project';

function isOnShow({ kind, owner }: JobOf<JobKind>): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (route?.name === 'Queue') return true;
  if (route?.name === 'Reel') return route.params.reelId === owner.id;
  return isOpen(owner.id) && route?.name === JOB_SCREENS[kind];
}

function announce(job: JobOf<JobKind>): void {
  const { kind, name } = job;
  if (job.phase === 'failed') {
    const why = { label: 'See why', onPress: () => navigationRef.navigate('Queue') };
    notify(
      kind === 'analysis'
        ? `The analysis of “${name}” has failed.`
        : `The export of “${name}” has failed.`,
      why,
    );
  } else if (job.kind === 'analysis' && job.phase === 'done') {
    const found = job.result.rallies.filter(({ kept }) => kept).length;
    notify(`“${name}” is analysed: ${countOf(found, 'rally', 'rallies')} found.`);
  } else {
    notify(`The export of “${name}” is done.`);
  }
}

/** Tells of each job that ends while the user is on a screen that does not show it. */
export function announceJobs(): void {
  useJobs.subscribe(({ jobs }, before) => {
    for (const job of jobs) {
      if (job.phase !== 'done' && job.phase !== 'failed') continue;
      const hasJustEnded = isUnfinished(before.jobs.find(({ id }) => id === job.id));
      if (hasJustEnded && !isOnShow(job)) announce(job);
    }
  });
}
