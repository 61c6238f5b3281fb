import type { ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import type { ResolvedPick } from '../../../core/saved-reels/resolve';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useRoutes } from '../../routes';
import { openProject } from '../../state/project';
import { accessToAll, unlockAll } from '../../state/sources';
import { useAction } from '../../use-action';
import type { Match, Matches } from './use-matches';

/** Names each match whose recording cannot be read, with the way to put that right. */
export function MissingRecordings(props: {
  readonly matches: readonly Match[];
  readonly recheck: Matches['recheck'];
}): ReactElement {
  const navigation = useRoutes();
  const { run } = useAction();

  /** A browser may only want the user's say. Failing that, the file has to be chosen again. */
  async function mend({ project, access }: Match): Promise<void> {
    await unlockAll(project.sources);
    if (access === 'locked' && (await accessToAll(project.sources)) === 'ready') {
      return props.recheck();
    }
    await openProject(project.id);
    navigation.navigate('Relink');
  }

  return (
    <>
      {props.matches
        .filter(({ access }) => access !== 'ready')
        .map((match) => {
          const { id, name } = match.project;
          const isLocked = match.access === 'locked';
          return (
            <Notice
              key={id}
              tone="warning"
              message={
                isLocked
                  ? i18n.t(
                      'The recording of “{name}” has to be opened again. Until then, its rallies are left out.',
                      { name },
                    )
                  : i18n.t('The recording of “{name}” is missing, so its rallies are left out.', {
                      name,
                    })
              }
            >
              <Button
                label={isLocked ? i18n.t('Open the recording') : i18n.t('Find the recording')}
                onPress={() => run(() => mend(match))}
              />
            </Notice>
          );
        })}
    </>
  );
}

function wordsFor(gone: readonly ResolvedPick[]): string[] {
  const words = gone.map(({ pick, project }) =>
    project
      ? i18n.t('Rally {number} of “{name}” is no longer a rally there.', {
          number: pick.number,
          name: project.name,
        })
      : i18n.t('The project “{name}” has been deleted, so its rallies are left out.', {
          name: pick.projectName,
        }),
  );
  return [...new Set(words)];
}

/** Names the picks whose project or rally no longer exists. */
export function GonePicks(props: {
  readonly gone: readonly ResolvedPick[];
  readonly onRemove: () => void;
}): ReactElement | null {
  if (!props.gone.length) return null;
  return (
    <Notice tone="warning" message={wordsFor(props.gone).join(' ')}>
      <Button label={i18n.t('Take them off the list')} onPress={props.onRemove} />
    </Notice>
  );
}
