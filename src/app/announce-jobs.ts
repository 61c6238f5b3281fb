import { i18n } from '../core/i18n';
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
    const why = { label: i18n.t('See why'), onPress: () => navigationRef.navigate('Queue') };
    notify(
      kind === 'analysis'
        ? i18n.t('The analysis of “{name}” has failed.', { name })
        : i18n.t('The export of “{name}” has failed.', { name }),
      why,
    );
  } else if (job.kind === 'analysis' && job.phase === 'done') {
    const count = job.result.rallies.filter(({ kept }) => kept).length;
    notify(
      i18n.t('“{name}” is analysed: {count, plural, one {# rally} other {# rallies}} found.', {
        name,
        count,
      }),
    );
  } else {
    notify(i18n.t('The export of “{name}” is done.', { name }));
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
