import { isUnfinished } from '../jobs/queue';
import { JOB_SCREENS, navigationRef } from './routes';
import { useJobs } from './state/jobs';
import { notify } from './state/notices';
import { isOpen } from './state/project';

/** Tells of each job that ends while the user is on another screen than its own. */
export function announceJobs(): void {
  useJobs.subscribe(({ jobs }, before) => {
    for (const job of jobs) {
      if (isUnfinished(job) || before.jobs.includes(job)) continue;
      const { kind, phase, project } = job;
      if (isOpen(project.id) && navigationRef.getCurrentRoute()?.name === JOB_SCREENS[kind])
        continue;
      notify(`The ${kind} of “${project.name}” ${phase === 'done' ? 'is done' : 'has failed'}.`);
    }
  });
}
