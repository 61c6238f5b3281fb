import { i18n } from '../../../core/i18n';
import type { Clip, Project } from '../../../core/project';
import { hasTag, shownLabelOf, type Tag } from '../../../core/tags';
import { toggleTag } from '../../../core/timeline/annotations';
import { findClip, starClip } from '../../../core/timeline/edits';
import { notify } from '../../state/notices';
import { edit, offerUndo } from '../../state/project';
import type { WatchSession } from './session';

/** What one press gives a rally or takes from it: the star, or a tag. */
export type Mark = 'star' | Tag;

const has = (clip: Clip, mark: Mark): boolean =>
  mark === 'star' ? clip.starred : hasTag(clip, mark);

function withMark(project: Project, id: string, mark: Mark, wanted: boolean): Project {
  if (has(findClip(project, id), mark) === wanted) return project;
  return mark === 'star' ? starClip(project, id, wanted) : toggleTag(project, id, mark);
}

function wordsFor(mark: Mark): Record<'before' | 'added' | 'taken' | 'moving', string> {
  if (mark === 'star') {
    return {
      before: i18n.t('Starred the rally that just ended.'),
      added: i18n.t('Starred the rally that has just begun.'),
      taken: i18n.t('Took the star from the rally that has just begun.'),
      moving: i18n.t('Moving a star to the next rally'),
    };
  }
  const tag = shownLabelOf(mark);
  return {
    before: i18n.t('Added “{tag}” to the rally that just ended.', { tag }),
    added: i18n.t('Added “{tag}” to the rally that has just begun.', { tag }),
    taken: i18n.t('Took “{tag}” from the rally that has just begun.', { tag }),
    moving: i18n.t('Moving “{tag}” to the next rally', { tag }),
  };
}

/**
 * Gives the mark to the rally that is showing, or takes it away. People press once they have seen how
 * a rally ends, so a press just after Watch has moved on goes to the rally before. Whichever rally
 * such a press changes, a message says so. False if nothing changed.
 */
export function pressMark(session: WatchSession, mark: Mark): boolean {
  const { rally, justPassed } = session;
  if (!rally) return false;
  const words = wordsFor(mark);

  if (!justPassed || has(justPassed, mark)) {
    const wanted = !has(rally, mark);
    const changed = edit((project) => withMark(project, rally.id, mark, wanted));
    if (changed && justPassed) offerUndo(wanted ? words.added : words.taken);
    return changed;
  }

  if (!edit((project) => withMark(project, justPassed.id, mark, true))) return false;
  session.prolongLatePress();
  const moved = (project: Project): Project =>
    withMark(withMark(project, justPassed.id, mark, false), rally.id, mark, true);
  notify(words.before, { label: i18n.t('Move to next'), onPress: () => edit(moved, words.moving) });
  return true;
}
