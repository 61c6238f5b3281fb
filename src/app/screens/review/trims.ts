import { i18n } from '../../../core/i18n';
import type { Clip, Project } from '../../../core/project';
import { piecesOf } from '../../../core/source';
import { findClip, trimClip } from '../../../core/timeline/edits';
import {
  framesInNudge,
  stepEdge,
  stepFrames,
  type FrameTimes,
} from '../../../core/timeline/frames';
import { device } from '../../platform/device';
import { dismissToast, notify, useToast } from '../../state/notices';
import { currentProject, cutFor, drag, edit, endDrag, useOpenProject } from '../../state/project';
import { clipToMark, shownSpan, type Edge } from './clips';
import type { Session } from './session';

// The ways in which Review moves a clip's start or end: nudges, marks and the handles.

const joinedNote = (edge: Edge): string =>
  edge === 'start'
    ? i18n.t(
        'No cut here: it is joined to the clip before. “Time around rallies” sets which gaps are joined.',
      )
    : i18n.t(
        'No cut here: it is joined to the next clip. “Time around rallies” sets which gaps are joined.',
      );

const edgeOf = (project: Project, id: string, edge: Edge): number =>
  shownSpan(project, findClip(project, id))[`${edge}Ms`];

/** The first or the last frame that a clip holds. */
const frameAtEdge = (edge: Edge, edgeMs: number, frames: FrameTimes): number =>
  edge === 'start' ? edgeMs : stepFrames(frames, edgeMs - 1, 0);

/** Where a trim will land, give or take a frame: it may be stopped far short of where it aims. */
const reach = (project: Project, id: string, edge: Edge, toMs: number): number =>
  edgeOf(trimClip(project, id, edge, toMs, []), id, edge);

/** An edge that lies inside a segment cuts nothing, which the user could not otherwise tell. */
function tellIfJoined(id: string, edge: Edge): void {
  const project = currentProject();
  const edgeMs = edgeOf(project, id, edge);
  const isJoined = cutFor(project).segments.some(
    ({ startMs, endMs, clipIds }) => clipIds.includes(id) && startMs < edgeMs && edgeMs < endMs,
  );
  if (isJoined) notify(joinedNote(edge));
  else if (useToast.getState().toast?.message === joinedNote(edge)) dismissToast();
}

async function moveEdge(
  session: Session,
  { id }: Clip,
  edge: Edge,
  nearMs: number,
  aim: (edgeMs: number, frames: FrameTimes) => number,
): Promise<void> {
  const { player } = session;
  player.pause();
  const frames = await player.frames.around(nearMs);
  const trim = (project: Project): Project =>
    trimClip(project, id, edge, aim(edgeOf(project, id, edge), frames), frames);
  if (!edit(trim)) return;
  device.tick();
  player.seek(frameAtEdge(edge, edgeOf(currentProject(), id, edge), frames));
  tellIfJoined(id, edge);
}

/** Moves an edge of the selected clip by one frame, or by the frames of a tenth of a second. */
export async function nudgeEdge(
  session: Session,
  edge: Edge,
  direction: 1 | -1,
  unit: 'frame' | 'tenth',
): Promise<void> {
  const clip = session.selected;
  if (!clip) return;
  const project = currentProject();
  const fromMs = edgeOf(project, clip.id, edge);
  const [piece] = piecesOf(project.sources, { startMs: fromMs - 1, endMs: fromMs + 1 });
  const { fps } = piece?.file ?? project.sources[0];
  const count = direction * (unit === 'frame' ? 1 : framesInNudge(fps));
  await moveEdge(session, clip, edge, fromMs, (edgeMs, frames) =>
    stepEdge(frames, edgeMs, count, fps),
  );
}

/** The frame showing becomes a clip's first or last. */
export async function markEdge(session: Session, edge: Edge): Promise<void> {
  const { timeMs } = session.player;
  const clip = clipToMark(currentProject(), session.selected, edge, timeMs);
  if (!clip) {
    return notify(
      edge === 'start'
        ? i18n.t('No clip is near enough to start here. Add a rally first.')
        : i18n.t('No clip is near enough to end here. Add a rally first.'),
    );
  }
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
  const moved = useOpenProject.getState().beforeDrag !== null;
  endDrag();
  player.endScrub();
  if (selected && moved) tellIfJoined(selected.id, edge);
}
