import { afterEach, describe, expect, it, vi } from 'vitest';
import { projectWith, rally, sourceFile } from '../../../../test/support/projects';
import type { Rally } from '../../../core/detection/types';
import { NO_FILTER, type RallyFilter } from '../../../core/filter';
import type { Project } from '../../../core/project';
import { contains, type Span } from '../../../core/span';
import { applyRallies, leaveOutClip, starClip } from '../../../core/timeline/edits';
import { addIgnored } from '../../../core/timeline/range';
import { FrameIndex } from '../../player/frame-index';
import { Player } from '../../player/player';
import { dismissToast, useToast } from '../../state/notices';
import { setFilter, useFilter } from '../../state/filter';
import { currentProject, cutFor, record, showProject } from '../../state/project';
import { shownSpan } from './clips';
import { announceLeftAt } from '../watch/left-at';
import {
  confirm,
  judgeInList,
  putEveryRallyBack,
  splitAtPlayhead,
  toggleRemoved,
  undoEdit,
} from './edits';
import { listedClips } from './listing';
import { clipsIn, type ClipView } from './order';
import { timesOf, warningOf } from './row-text';
import { FILTER_SETTLES_MS, Session } from './session';
import { markEdge, nudgeEdge } from './trims';

vi.mock('../../platform/device', () => ({ device: { tick() {} } }));
vi.mock('../../state/stored-projects', () => ({ storeProject() {} }));

const FRAMES = Array.from({ length: 15_000 }, (_, frame) => frame * 40);
const frameTimes = async (_uri: string, span: Span) => FRAMES.filter((t) => contains(span, t));

let stopFollowing = () => {};
afterEach(() => {
  stopFollowing();
  dismissToast();
  setFilter(NO_FILTER);
});

/** Review, open on a recording of 25 frames a second. */
function review(project: Project): Session {
  const sources = [sourceFile({ fps: 25 })] as const;
  showProject({ ...project, sources }, null);
  const session = new Session(new Player(sources, new FrameIndex(sources, { frameTimes })));
  vi.spyOn(session.player, 'setPlaylist');
  stopFollowing = session.follow();
  return session;
}

const scoring = (confidence: number) => ({ audioScore: confidence, videoScore: confidence });
const possible = (confidence: number) => ({ ...scoring(confidence), kept: false });
const found = (...changes: Partial<Rally>[]) =>
  applyRallies(
    projectWith(),
    changes.map((change, n) => rally(10 + 30 * n, 20 + 30 * n, change)),
  );
const idsUnder = (view: ClipView) => clipsIn(view, currentProject(), 0.6).map(({ id }) => id);
const toast = () => useToast.getState().toast;
const looksRight = (session: Session) => confirm(session, () => {});

describe('the order of review', () => {
  const match = found({}, scoring(0.5), possible(0.1), scoring(0.2), possible(0.4), scoring(0.3));

  it('is the most doubtful clip first, then the likeliest possible rally, then the rest', () => {
    const session = review(match);
    expect([idsUnder('flagged'), idsUnder('possible')]).toEqual([
      ['c4', 'c6', 'c2'],
      ['c5', 'c3'],
    ]);
    const visited = match.clips.map(() => {
      const id = session.selected?.id;
      looksRight(session);
      return id;
    });
    expect(visited).toEqual(['c4', 'c6', 'c2', 'c5', 'c3', 'c1']);
  });

  it('leads from the last of the Flagged list to the possible rallies', () => {
    const session = review(match);
    session.setView('flagged');
    session.step(1);
    expect(session.selected?.id).toBe('c6');
    for (let flags = 3; flags > 0; flags--) looksRight(session);
    expect(session.store.getState()).toMatchObject({ view: 'possible', selectedId: 'c5' });
  });
});

describe('possible rallies', () => {
  it('are what Review opens on when no rally was kept', () => {
    const session = review(found(possible(0.2), possible(0.4)));
    expect(session.store.getState()).toMatchObject({ view: 'possible', selectedId: 'c2' });
    expect(warningOf(currentProject(), session.selected!, 0.6)).toBe('40% likely');
  });

  it('take one step each to accept or dismiss, and one to take that back', () => {
    const session = review(found(possible(0.4), possible(0.3), possible(0.2)));
    expect(idsUnder('removed')).toEqual([]);
    looksRight(session);
    toggleRemoved(session);
    expect([idsUnder('kept'), idsUnder('removed'), session.selected?.id]).toEqual([
      ['c1'],
      ['c2'],
      'c3',
    ]);
    judgeInList(session.selected!, 'accept');
    expect([idsUnder('kept'), toast()?.message]).toEqual([['c1', 'c3'], 'Accepted as rally 2.']);
    toast()!.action!.onPress();
    undoEdit(session);
    expect(toast()?.message).toContain('Dismissing the possible rally at 0:40');
    expect([idsUnder('possible'), session.selected?.id]).toEqual([['c2', 'c3'], 'c2']);
  });
});

const rowsOf = (session: Session) =>
  listedClips(currentProject(), session.listing).map(({ id }) => id);
/** The seconds at which the spans that will be played begin. */
const playlistOf = ({ player }: Session) =>
  vi.mocked(player.setPlaylist).mock.lastCall![0].map(({ startMs }) => startMs / 1000);

function choose(filter: RallyFilter): void {
  vi.useFakeTimers();
  setFilter(filter);
  vi.advanceTimersByTime(FILTER_SETTLES_MS);
  vi.useRealTimers();
}

describe('the list', () => {
  const match = starClip(
    starClip(leaveOutClip(found({}, {}, scoring(0.3), {}), 'c2'), 'c1', true),
    'c4',
    true,
  );

  it('has under Kept only what is in the reel, until every rally is put back', () => {
    review({ ...match, highlights: ['c1', 'c2', 'c3'] });
    expect([idsUnder('kept'), idsUnder('leftOut')]).toEqual([
      ['c1', 'c3'],
      ['c2', 'c4'],
    ]);
    putEveryRallyBack();
    expect(idsUnder('kept')).toEqual(['c1', 'c2', 'c3', 'c4']);
  });

  it('is what plays: the reel, a filter, a clip that is asked for, and everything under Edit', () => {
    const session = review(match);
    const project = currentProject();
    expect(playlistOf(session)).toEqual([8, 68, 98]);
    session.open(project.clips[1]!, 'pause');
    expect(playlistOf(session)).toEqual([8, 38, 68, 98]);
    choose({ starred: true });
    expect([rowsOf(session), session.selected?.id, playlistOf(session)]).toEqual([
      ['c1', 'c4'],
      'c1',
      [8, 98],
    ]);
    session.step(1);
    expect(session.selected?.id).toBe('c4');
    session.togglePanel('edit');
    expect(playlistOf(session)).toEqual([]);
    expect(currentProject()).toBe(project);
  });

  it('obeys a view or a filter, whichever was chosen last', () => {
    const session = review(match);
    session.setView('flagged');
    choose({ starred: true });
    expect(rowsOf(session)).toEqual(['c1', 'c4']);
    looksRight(session);
    expect(rowsOf(session)).toContain(session.selected?.id);
    session.setView('flagged');
    expect([rowsOf(session), session.selected?.id, useFilter.getState().filter]).toEqual([
      ['c3'],
      'c3',
      NO_FILTER,
    ]);
  });

  it('neither shows nor leads to a clip outside the game range', () => {
    const session = review({
      ...found(scoring(0.2), {}, possible(0.4)),
      gameStartMs: 30_000,
      gameEndMs: 60_000,
    });
    looksRight(session);
    expect([rowsOf(session), session.selected?.id]).toEqual([['c2'], 'c2']);
  });

  it('goes to the rally where Watch was left', () => {
    const session = review(match);
    announceLeftAt('c4');
    expect([session.selected?.id, session.player.timeMs]).toEqual(['c4', 98_000]);
  });
});

describe('rallies that arrive during an analysis', () => {
  const { clips } = found(scoring(0.5), scoring(0.4), scoring(0.1), {});
  const arrive = (count: number) => record({ clips: clips.slice(0, count) });

  it('follow the rows that are there, even if they are more doubtful, and move nothing', () => {
    const session = review(projectWith());
    arrive(2);
    expect([session.selected?.id, session.player.timeMs]).toEqual(['c1', 8000]);
    session.setView('flagged');
    session.player.seek(15_000);
    const before = session.store.getState();
    arrive(4);
    expect(rowsOf(session)).toEqual(['c2', 'c1', 'c3']);
    expect([session.store.getState(), session.player.timeMs]).toEqual([before, 15_000]);
  });

  it('leave alone a user who has already gone into the recording', () => {
    const session = review(projectWith());
    session.player.seek(300_000);
    arrive(2);
    expect([session.selected, session.player.timeMs]).toEqual([undefined, 300_000]);
  });
});

describe('the tools', () => {
  it('open with both ends of the clip in view, wherever playing has led', () => {
    const session = review(projectWith([10, 20], [100, 110]));
    session.player.seek(112_000);
    session.togglePanel('edit');
    const { window } = session.viewport;
    expect([98_000, 113_000].map((edgeMs) => contains(window, edgeMs))).toEqual([true, true]);
  });

  it('leave every clip alone while the playhead is far from all of them', async () => {
    const session = review(projectWith([10, 20], [500, 510]));
    const { clips } = currentProject();
    session.player.seek(250_000);
    await markEdge(session, 'start');
    await markEdge(session, 'end');
    await nudgeEdge(session, 'end', 1, 'tenth');
    toggleRemoved(session);
    expect(currentProject().clips).toBe(clips);
    expect(toast()?.message).toMatch(/no clip here/);
    session.step(1);
    expect(session.selected?.id).toBe('c2');
  });

  it('lengthen the clip beside the playhead, whichever was selected before', async () => {
    const session = review(projectWith([10, 20], [500, 510]));
    session.player.seek(520_000);
    await markEdge(session, 'end');
    expect(cutFor(currentProject()).segments).toMatchObject([
      { startMs: 8000, endMs: 23_000 },
      { startMs: 498_000, endMs: 520_040 },
    ]);
  });

  it('take a nudge back with the opposite one', async () => {
    const session = review(projectWith([10, 20]));
    const starts = [];
    for (const direction of [1, -1] as const) {
      await nudgeEdge(session, 'start', direction, 'tenth');
      starts.push(shownSpan(currentProject(), session.selected!).startMs);
    }
    expect(starts).toEqual([8120, 8000]);
  });

  it('say so when a trim cuts nothing, and no longer once it does', async () => {
    const session = review(projectWith([10, 20], [28, 40]));
    session.player.seek(22_500);
    await markEdge(session, 'end');
    expect(toast()?.message).toMatch(/No cut here: it is joined to the next clip/);
    session.player.seek(20_000);
    await markEdge(session, 'end');
    expect([cutFor(currentProject()).segments.length, toast()]).toEqual([2, null]);
  });

  it('take a refusal down after a success', async () => {
    const session = review(projectWith([10, 20]));
    session.player.seek(10_500);
    await splitAtPlayhead(session);
    expect(toast()?.tone).toBe('error');
    session.player.seek(15_000);
    await splitAtPlayhead(session);
    expect(toast()).toBeNull();
  });
});

it("a clip's row does not count ignored time", () => {
  const project = addIgnored(projectWith([10, 20]), { startMs: 5000, endMs: 12_000 });
  expect(timesOf(project, project.clips[0]!)).toBe('0:12 · 11 s');
});
