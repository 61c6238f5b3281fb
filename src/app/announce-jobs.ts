import { isUnfinished } from '../jobs/job';
import { JOB_SCREENS, navigationRef } from './routes';
import { useJobs } from './state/jobs';
import { notify } from './state/notices';
import { isOpen } from './state/project';

/** Tells of each job that ends while the user is on another screen than its own. */
export function announceJobs(): void {
  useJobs.subscribe(({ jobs }, before) => {
    for (const job of jobs) {
      if (isUnfinished(job) || before.jobs.includes(job)) continue;
      const { kind, phase, owner, name } = job;
      if (isOpen(owner.id) && navigationRef.getCurrentRoute()?.name === JOB_SCREENS[kind]) continue;
      notify(`The ${kind} of “${name}” ${phase === 'done' ? 'is done' : 'has failed'}.`);
    }
  });
}
