import type { Clip, Project } from '../../../core/project';
import { contains } from '../../../core/span';
import { needsReview, rawSpan } from '../../../core/timeline/clip';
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
  trimClip,
} from '../../../core/timeline/edits';
import { stepFrames, type FrameTimes } from '../../../core/timeline/frames';
import { device } from '../../platform/device';
import { notify } from '../../state/notices';
import { currentProject, drag, edit, endDrag, redo, undo } from '../../state/project';
import { clipAt, nextToCheck, shownSpan } from './clips';
import { currentThreshold, type Session } from './session';

// What Review's buttons and keys do: each applies an edit of the core, then shows its result.

export type Edge = 'start' | 'end';

const edgeOf = (project: Project, id: string, edge: Edge): number =>
  shownSpan(project, findClip(project, id))[`${edge}Ms`];

/** The first or the last frame that a clip holds. */
const frameAtEdge = (edge: Edge, edgeMs: number, frames: FrameTimes): number =>
  edge === 'start' ? edgeMs : stepFrames(frames, edgeMs - 1, 0);

function editSelected(session: Session, change: (project: Project, clip: Clip) => Project): void {
  const clip = session.selected;
  if (clip) edit((project) => change(project, clip));
}

export const toggleRemoved = (session: Session): void =>
  editSelected(session, (project, { id, kept }) => (kept ? removeClip : restoreClip)(project, id));

export const toggleLeftOut = (session: Session): void =>
  editSelected(session, (project, { id, leftOut }) =>
    (leftOut ? restoreClip : leaveOutClip)(project, id),
  );

export const toggleStar = (session: Session): void =>
  editSelected(session, (project, { id, starred }) => starClip(project, id, !starred));

export const markSelectedReviewed = (session: Session): void =>
  editSelected(session, (project, clip) =>
    clip.reviewed ? project : markReviewed(project, clip.id),
  );

/** "Looks right, next". `preview` is offered once the last flagged clip has been checked. */
export function confirm(session: Session, preview: () => void): void {
  const threshold = currentThreshold();
  const anyFlagged = (): boolean => currentProject().clips.some((c) => needsReview(c, threshold));
  const hadFlagged = anyFlagged();
  markSelectedReviewed(session);
  if (hadFlagged && !anyFlagged()) {
    notify('Every flagged clip is checked.', { label: 'See the reel', onPress: preview });
  }
  const { selectedId, filter } = session.store.getState();
  const next = nextToCheck(currentProject().clips, selectedId, filter, threshold);
  if (next) session.open(next);
  else session.player.pause();
}

export function addAtPlayhead(session: Session): void {
  const id = nextClipId(currentProject());
  if (!edit((project) => addClip(project, session.player.timeMs))) return;
  session.store.setState({ filter: 'all' });
  session.open(findClip(currentProject(), id));
}

export async function splitAtPlayhead(session: Session): Promise<void> {
  const { player, selected } = session;
  player.pause();
  const { timeMs } = player;
  const inSelected = selected && contains(rawSpan(selected), timeMs);
  const clip = inSelected ? selected : clipAt(currentProject(), timeMs);
  if (!clip) return notify('Move the playhead into a clip to split it.');
  const at = stepFrames(await player.frames.around(timeMs), timeMs, 0);
  const second = nextClipId(currentProject());
  if (!edit((project) => splitClip(project, clip.id, at))) return;
  device.tick();
  session.store.setState({ selectedId: second });
}

/** Where a trim will land, give or take a frame: it may be stopped far short of where it aims. */
const reach = (project: Project, id: string, edge: Edge, toMs: number): number =>
  edgeOf(trimClip(project, id, edge, toMs, []), id, edge);

async function moveEdge(
  { player }: Session,
  { id }: Clip,
  edge: Edge,
  nearMs: number,
  aim: (edgeMs: number, frames: FrameTimes) => number,
): Promise<void> {
  player.pause();
  const frames = await player.frames.around(nearMs);
  const toMs = aim(edgeOf(currentProject(), id, edge), frames);
  if (!edit((project) => trimClip(project, id, edge, toMs, frames))) return;
  device.tick();
  player.seek(frameAtEdge(edge, edgeOf(currentProject(), id, edge), frames));
}

async function moveSelectedEdge(
  session: Session,
  edge: Edge,
  aim: (edgeMs: number, frames: FrameTimes) => number,
): Promise<void> {
  const clip = session.selected;
  if (clip) await moveEdge(session, clip, edge, edgeOf(currentProject(), clip.id, edge), aim);
}

export const nudgeEdge = (session: Session, edge: Edge, byMs: number): Promise<void> =>
  moveSelectedEdge(session, edge, (edgeMs) => edgeMs + byMs);

/** An edge between two frames already cuts at the later one, so the step is counted from there. */
export const stepEdge = (session: Session, edge: Edge, count: 1 | -1): Promise<void> =>
  moveSelectedEdge(session, edge, (edgeMs, frames) => stepFrames(frames, edgeMs - 1, 1 + count));

/** The frame showing becomes the clip's first or last. Past the selected clip, it is the next one's. */
export async function markEdge(session: Session, edge: Edge): Promise<void> {
  const { selected, player } = session;
  if (!selected) return;
  const { timeMs } = player;
  const project = currentProject();
  const { startMs, endMs } = shownSpan(project, selected);
  const clip =
    edge === 'start'
      ? timeMs < endMs
        ? selected
        : project.clips.find(({ rawStartMs }) => rawStartMs > timeMs)
      : timeMs >= startMs
        ? selected
        : project.clips.filter(({ rawEndMs }) => rawEndMs <= timeMs).at(-1);
  if (!clip) return notify(`There is no clip to ${edge} here. Add a rally first.`);
  session.store.setState({ selectedId: clip.id });
  await moveEdge(session, clip, edge, timeMs, (_, frames) =>
    stepFrames(frames, timeMs, edge === 'start' ? 0 : 1),
  );
}

/** One move of a trim handle: shows the frame under it, and ticks when that is a new one. */
export function dragEdge({ player, selected }: Session, edge: Edge, toMs: number): void {
  if (!selected) return;
  const { id } = selected;
  const fromMs = edgeOf(currentProject(), id, edge);
  drag((project) =>
    trimClip(project, id, edge, toMs, player.frames.peek(reach(project, id, edge, toMs))),
  );
  const edgeMs = edgeOf(currentProject(), id, edge);
  if (edgeMs === fromMs) return;
  device.tick();
  player.scrub(frameAtEdge(edge, edgeMs, player.frames.peek(edgeMs)));
}

/** A quick drag can outrun the frame times, so the last move is made again once they are there. */
export async function dropEdge(session: Session, edge: Edge): Promise<void> {
  const { player, selected } = session;
  if (selected) {
    const edgeMs = edgeOf(currentProject(), selected.id, edge);
    await player.frames.around(edgeMs);
    if (session.selected === selected) dragEdge(session, edge, edgeMs);
  }
  endDrag();
  player.endScrub();
}

/** A change to one clip, or a split, would go unseen unless the screen went there. */
function travel(session: Session, go: () => void): void {
  const before = new Set(currentProject().clips);
  go();
  const changed = currentProject().clips.filter((clip) => !before.has(clip));
  const [clip] = changed;
  const elsewhere = !changed.some(({ id }) => id === session.selected?.id);
  if (clip && changed.length <= 2 && elsewhere) session.open(clip, { play: false });
}

export const undoEdit = (session: Session): void => travel(session, undo);
export const redoEdit = (session: Session): void => travel(session, redo);
