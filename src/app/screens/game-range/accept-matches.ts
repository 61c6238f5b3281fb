import { i18n } from '../../../core/i18n';
import type { MatchProposal } from '../../../core/matches/propose';
import { asFirstMatch, asLaterMatch } from '../../../core/matches/split';
import { nameOfMatchIn } from '../../../core/project-name';
import { notify } from '../../state/notices';
import { currentProject, editProject, offerUndo } from '../../state/project';
import { copyProject, renameProject } from '../../state/projects';
import { moveInReels } from '../../state/reels';

/** Narrows the open project to the first match, and makes a project of each later one. */
export async function acceptMatches({ matches: [first, ...later] }: MatchProposal): Promise<void> {
  if (!first) return;
  const { id, name } = currentProject();

  // The copies come first: if the app is closed midway, this project still holds every match.
  for (const [index, match] of later.entries()) {
    const copy = await copyProject(id, (project) => ({
      ...asLaterMatch(project, match),
      name: nameOfMatchIn(name, index + 2),
    }));
    await moveInReels(id, copy);
  }
  if (!(await editProject(id, (project) => asFirstMatch(project, first)))) return;
  if (!later.length) return offerUndo(i18n.t('The warm-up is now outside the game.'));
  await renameProject(id, nameOfMatchIn(name, 1));
  notify(i18n.t('This project is now match 1. The others are in your list of projects.'));
}
