import { showEveryRally } from '../../../core/highlights/choose';
import { i18n } from '../../../core/i18n';
import type { Clip, Project } from '../../../core/project';
import { rallyNumbers } from '../../../core/reel/entries';
import { contains } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { isInReel, isPossible, playSpan, rawSpan } from '../../../core/timeline/clip';
import {
  addClip,
  findClip,
  leaveOutClip,
  markReviewed,
  nextClipId,
  removeClip,
  restoreClip,
  splitClip,
  starClip,
} from '../../../core/timeline/edits';
import { stepFrames } from '../../../core/timeline/frames';
import { device } from '../../platform/device';
import { notify } from '../../state/notices';
import { currentProject, edit, offerUndo, redo, undo } from '../../state/project';
import { clipAt } from './clips';
import { clipsInGame } from './listing';
import { clipsIn } from './order';
import { currentThreshold, type Session } from './session';

// What Review's buttons and keys do: each applies an edit of the core, then shows its result.

export type Verdict = 'accept' | 'dismiss';

function withSelected(session: Session, act: (clip: Clip) => unknown): void {
  const clip = session.selected;
  if (clip) act(clip);
  else
    notify(
      i18n.t('There is no clip here. Move the playhead into one, or choose one from the list.'),
    );
}

const startOf = (clip: Clip): string => formatTime(playSpan(clip).startMs);

function judge(clip: Clip, verdict: Verdict): boolean {
  const time = startOf(clip);
  const [change, name] =
    verdict === 'accept'
      ? [restoreClip, i18n.t('Accepting the possible rally at {time}', { time })]
      : [removeClip, i18n.t('Dismissing the possible rally at {time}', { time })];
  return edit((project) => change(project, clip.id), name);
}

/** Accepts or dismisses a possible rally from its own row, and leaves the playhead where it is. */
export function judgeInList(clip: Clip, verdict: Verdict): void {
  if (!judge(clip, verdict)) return;
  const number = rallyNumbers(currentProject()).get(clip.id);
  if (verdict === 'dismiss') offerUndo(i18n.t('Dismissed: not a rally.'));
  else offerUndo(number ? i18n.t('Accepted as rally {number}.', { number }) : i18n.t('Accepted.'));
}

/** Removes or restores the selected clip. A possible rally it dismisses, and goes on to the next. */
export const toggleRemoved = (session: Session): void =>
  withSelected(session, (clip) => {
    if (isPossible(clip)) return judge(clip, 'dismiss') && session.openNextToCheck();
    const changed = edit((project) => (clip.kept ? removeClip : restoreClip)(project, clip.id));
    if (changed && clip.kept) offerUndo(i18n.t('Removed as not a rally. It scores no point.'));
  });

/** Whether a rally is out of the reel, by hand or by the choice of best minutes. */
export const isLeftOut = (project: Project, clip: Clip): boolean =>
  clip.kept && !isInReel(project, clip);

export const toggleLeftOut = (session: Session): void =>
  withSelected(session, (clip) => {
    const time = startOf(clip);
    const [change, name] = isLeftOut(currentProject(), clip)
      ? [restoreClip, i18n.t('Putting back the clip at {time}', { time })]
      : [leaveOutClip, i18n.t('Leaving out the clip at {time}', { time })];
    edit((project) => change(project, clip.id), name);
  });

export const openForSelected = (session: Session, kind: 'share' | 'note'): void =>
  withSelected(session, ({ id }) => session.showDialog({ kind, clipId: id }));

export const toggleStarOf = ({ id, starred }: Clip): boolean =>
  edit((project) => starClip(project, id, !starred));

export const toggleStar = (session: Session): void => withSelected(session, toggleStarOf);

/** Brings back what the user left out, and ends a choice of best minutes made by an older version. */
export function putEveryRallyBack(): void {
  const putBack = (project: Project): Project =>
    project.clips
      .filter((clip) => clip.kept && clip.leftOut)
      .reduce((edited, { id }) => restoreClip(edited, id), showEveryRally(project));
  if (edit(putBack, i18n.t('Putting every rally back')))
    offerUndo(i18n.t('Every rally is back in the reel.'));
}

export const markSelectedReviewed = (session: Session): void =>
  withSelected(session, (clip) => {
    if (isPossible(clip)) judge(clip, 'accept');
    else if (!clip.reviewed) edit((project) => markReviewed(project, clip.id));
  });

/**
 * "Looks right, next", which also accepts a possible rally. `preview` is offered once the last
 * flagged clip has been checked.
 */
export function confirm(session: Session, preview: () => void): void {
  const count = (view: 'flagged' | 'possible'): number =>
    clipsIn(view, clipsInGame(currentProject()), currentThreshold()).length;
  const hadFlagged = count('flagged') > 0;
  if (session.selected) markSelectedReviewed(session);
  if (hadFlagged && !count('flagged')) {
    const possible = count('possible');
    const message = possible
      ? i18n.t(
          'Every flagged clip is checked. {possible, plural, one {# possible rally} other {# possible rallies}} to go.',
          { possible },
        )
      : i18n.t('Every flagged clip is checked.');
    notify(message, { label: i18n.t('See the reel'), onPress: preview });
  }
  session.openNextToCheck();
}

export function addAtPlayhead(session: Session): void {
  const id = nextClipId(currentProject());
  if (!edit((project) => addClip(project, session.player.timeMs))) return;
  session.setView('all');
  session.open(findClip(currentProject(), id), 'hold');
}

export async function splitAtPlayhead(session: Session): Promise<void> {
  const { player, selected } = session;
  player.pause();
  const { timeMs } = player;
  const inSelected = selected && contains(rawSpan(selected), timeMs);
  const clip = inSelected ? selected : clipAt(currentProject(), timeMs);
  if (!clip) return notify(i18n.t('Move the playhead into a clip to split it.'));
  const at = stepFrames(await player.frames.around(timeMs), timeMs, 0);
  const second = nextClipId(currentProject());
  if (!edit((project) => splitClip(project, clip.id, at))) return;
  device.tick();
  session.store.setState({ selectedId: second });
}

/** A change to one clip, or a split, would go unseen unless the screen went there. */
function travel(session: Session, go: () => void): void {
  const before = new Set(currentProject().clips);
  go();
  const changed = currentProject().clips.filter((clip) => !before.has(clip));
  const [clip] = changed;
  const elsewhere = !changed.some(({ id }) => id === session.selected?.id);
  if (clip && changed.length <= 2 && elsewhere) session.open(clip, 'pause');
}

export const undoEdit = (session: Session): void => travel(session, undo);
export const redoEdit = (session: Session): void => travel(session, redo);
