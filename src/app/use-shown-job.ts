import { useEffect } from 'react';
import type { JobKind } from '../jobs/job';
import { dismissJobs, jobOf, useJobs, type JobOf } from './state/jobs';

/** A project's or a saved reel's job, for its screen. Leaving that dismisses those that have ended. */
export function useJobShownFor<Kind extends JobKind>(
  ownerId: string,
  kind: Kind,
): JobOf<Kind> | undefined {
  useEffect(() => () => dismissJobs(ownerId, kind), [ownerId, kind]);
  return useJobs(() => jobOf(ownerId, kind));
}
