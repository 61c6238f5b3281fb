import { useEffect } from 'react';
import type { JobKind } from '../jobs/queue';
import { dismissJob, jobOf, useJobs, type JobOf } from './state/jobs';
import { useProject } from './state/project';

/** The open project's job, for its screen. Leaving the screen dismisses a job that has ended. */
export function useShownJob<Kind extends JobKind>(kind: Kind): JobOf<Kind> | undefined {
  const id = useProject((project) => project.id);
  useEffect(() => () => dismissJob(id, kind), [id, kind]);
  return useJobs(() => jobOf(id, kind));
}
