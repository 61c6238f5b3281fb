import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';
import type { Player } from '../../src/app/player';
import { ScoreSession } from '../../src/app/screens/score/session';
import { useToast } from '../../src/app/state/notices';
import { currentProject, showProject, undo } from '../../src/app/state/project';
import { attachLibrary } from '../../src/app/state/saving';
import type { Project } from '../../src/core/project';
import { scoreOf } from '../../src/core/score/score';
import type { Span } from '../../src/core/span';
import { splitClip } from '../../src/core/timeline/edits';
import { Library } from '../../src/store/library';
import { matchOf, scriptOf } from '../support/matches';
import { openSql } from './sqlite';

vi.mock('../../src/app/platform/device', () => ({ device: { tick: () => undefined } }));

/** A session whose player plays a span only when `playOut` is called. */
function open(project: Project) {
  showProject(project, null);
  const store = createStore(() => ({ timeMs: 0 }));
  const seek = (timeMs: number) => store.setState({ timeMs });
  let endMs = 0;
  const player = {
    store,
    seek,
    pause: () => undefined,
    playSpan(span: Span) {
      seek(span.startMs);
      ({ endMs } = span);
    },
    get timeMs() {
      return store.getState().timeMs;
    },
  };
  const session = new ScoreSession(player as unknown as Player);
  session.follow();
  const tap = (id: string) =>
    session.open(scoreOf(currentProject()).events.find((event) => event.id === id)!);
  return { session, seek, tap, playOut: () => seek(endMs - 1) };
}

beforeEach(async () => attachLibrary(await Library.open(openSql())));

describe('in Score', () => {
  it('the first half of a split clip stays selected when it has played', () => {
    const { session, seek, tap, playOut } = open(splitClip(matchOf('ABBAAB'), 'c3', 65_000));
    tap('c3');
    playOut();
    expect(session.selected?.id).toBe('c3');
    seek(90_000);
    expect(session.selected?.id).toBe('c4');
  });

  it('a point that is added just after tapping a row comes after that rally', () => {
    const { session, tap } = open(matchOf('AAAAA'));
    tap('c3');
    session.addPoint('B');
    expect(scriptOf(currentProject())).toBe('AA-BA-');
    expect(session.selected?.clipId).toBeNull();
  });

  it('Undo names the point that it takes back', () => {
    const { session, tap } = open(matchOf('AAAAA'));
    tap('c3');
    session.flip();
    undo();
    expect(useToast.getState().toast?.message).toContain('Flipping the point at 1:10');
  });
});
