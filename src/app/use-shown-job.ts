import { useEffect, useMemo } from 'react';
import type { Project } from '../core/project';
import type { JobKind } from '../jobs/job';
import { dismissJobs, jobOf, useJobs, type JobOf } from './state/jobs';
import { currentProject, useProject } from './state/project';

/** A project's or a saved reel's job, for its screen. Leaving that dismisses those that have ended. */
export function useJobShownFor<Kind extends JobKind>(
  ownerId: string,
  kind: Kind,
): JobOf<Kind> | undefined {
  useEffect(() => () => dismissJobs(ownerId, kind), [ownerId, kind]);
  return useJobs(() => jobOf(ownerId, kind));
}

/** The same for the open project. */
export function useShownJob<Kind extends JobKind>(
  kind: Kind,
): (JobOf<Kind> & { readonly project: Project }) | undefined {
  const id = useProject((project) => project.id);
  const job = useJobShownFor(id, kind);
  return useMemo(() => job && { ...job, project: currentProject() }, [job]);
}
