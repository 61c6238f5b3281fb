import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { hasCode } from '../../../core/errors';
import type { Project } from '../../../core/project';
import type { Access } from '../../platform/contract';
import { notifyError } from '../../state/notices';
import { library } from '../../state/saving';
import { accessToAll, verify } from '../../state/sources';
import { readProject } from '../../state/stored-projects';

/** A project, and whether its recording can be read now. */
export interface Match {
  readonly project: Project;
  readonly access: Access;
}

export interface Matches {
  /** Null until they have been read. A project that is deleted or damaged is not among them. */
  readonly matches: readonly Match[] | null;
  /** Reads them all again, and looks whether each recording is still the same video. */
  readonly recheck: () => Promise<void>;
  /** Reads one project again, after an edit. */
  readonly reread: (projectId: string) => void;
}

async function accessOf({ sources }: Project, thorough: boolean): Promise<Access> {
  const access = await accessToAll(sources);
  if (access !== 'ready' || !thorough) return access;
  return (await Promise.all(sources.map(verify))).find((one) => one !== 'ready') ?? 'ready';
}

async function readMatches(ids: string | null, thorough: boolean): Promise<Match[]> {
  const wanted = ids?.split(' ');
  const matches: Match[] = [];
  for (const { id } of await library().listProjects()) {
    if (wanted && !wanted.includes(id)) continue;
    try {
      const project = await readProject(id);
      matches.push({ project, access: await accessOf(project, thorough) });
    } catch (error) {
      if (!hasCode(error, 'badFile')) throw error;
    }
  }
  return matches;
}

/** These projects, or with null all of them. They are read whenever the screen comes to the front. */
export function useMatches(projectIds: readonly string[] | null): Matches {
  const ids = projectIds && [...new Set(projectIds)].sort().join(' ');
  const [matches, setMatches] = useState<readonly Match[] | null>(null);
  useFocusEffect(
    useCallback(() => {
      let isWanted = true;
      readMatches(ids, false).then((read) => isWanted && setMatches(read), notifyError);
      return () => void (isWanted = false);
    }, [ids]),
  );
  const recheck = useCallback(() => readMatches(ids, true).then(setMatches), [ids]);
  const reread = useCallback((projectId: string): void => {
    const replace = (project: Project): void =>
      setMatches(
        (all) => all && all.map((it) => (it.project.id === projectId ? { ...it, project } : it)),
      );
    readProject(projectId).then(replace, notifyError);
  }, []);
  return { matches, recheck, reread };
}
