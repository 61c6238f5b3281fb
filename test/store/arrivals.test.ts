import { attach, platform, settled } from './platform';

import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { cancelAnalysis, startAnalysis } from '../../src/app/state/analysis-job';
import { loadCard } from '../../src/app/state/cards';
import { jobOf, jobQueue } from '../../src/app/state/jobs';
import { useToast } from '../../src/app/state/notices';
import * as open from '../../src/app/state/project';
import { library } from '../../src/app/state/saving';
import { unanalysedSpans } from '../../src/core/analysed';
import { GRAPHS } from '../../src/core/detection/features/graphs';
import {
  STEP_MS,
  type FinderOptions,
  type MatchFeatures,
  type Rally,
} from '../../src/core/detection/types';
import type { Clip, Project } from '../../src/core/project';
import { changeScore } from '../../src/core/score/edits';
import { intersect, overlaps, totalLength } from '../../src/core/span';
import { playSpan, rawSpan } from '../../src/core/timeline/clip';
import * as edits from '../../src/core/timeline/edits';
import { setCutOptions } from '../../src/core/timeline/range';
import { Library } from '../../src/store/library';
import { projectWith, rally } from '../support/projects';
import type { TestSql } from './sqlite';

/* A five-minute match is analysed half a minute at a time, while a user edits it. */

const { currentProject, edit, redo, undo, useOpenProject } = open;
const MATCH_MS = 300_000;
const { rowBytes } = GRAPHS.picture;

const FINAL = Array.from({ length: 12 }, (_, n) => rally(6 + n * 24, 13 + n * 24 + (n % 7)));
/** A part of the match misleads the finder: its bounds are off, it misses one rally and makes one up. */
const EARLY = [...FINAL.filter((_, n) => n !== 4), rally(71, 74)]
  .map((it) => ({ ...it, startMs: it.startMs + 400, videoScore: 0.7 }))
  .sort((a, b) => a.startMs - b.startMs);

let sql: TestSql;
/** The engine's calls, which each end when the test says so. */
let reads: (() => void)[];
let searchedMs: number;

const idle = async (): Promise<void> => {
  for (let turn = 0; turn < 3; turn++) await new Promise(setImmediate);
  await settled();
};
const isDone = (): boolean => jobOf('p', 'analysis')?.phase === 'done';

async function readOn(chunks = 1): Promise<void> {
  for (let count = 0; count < chunks; count++) {
    await idle();
    reads.shift()?.();
    await idle();
  }
}

async function begin(project: Project = projectWith()): Promise<void> {
  [reads, searchedMs] = [[], 0];
  // Each row tells which chunk it is from, and so the finder where in the match it is looking.
  platform.extractFrames.mockImplementation(async (_uri, { firstStep, stepCount }) => {
    await new Promise<void>((resolve) => reads.push(resolve));
    const picture = new Uint8Array(stepCount * rowBytes);
    for (let row = 0; row < stepCount; row++) {
      picture.set([(firstStep + row) >> 8, (firstStep + row) & 255], row * rowBytes);
    }
    return { picture, sound: null, damaged: [] };
  });
  platform.find.mockImplementation(async (features: MatchFeatures, { spans }: FinderOptions) => {
    const fromMs = (features.picture[0]! * 256 + features.picture[1]!) * STEP_MS;
    searchedMs += totalLength(spans);
    const rallies = (totalLength(spans) === MATCH_MS ? FINAL : EARLY).flatMap((it): Rally | [] => {
      const seen = intersect({ startMs: it.startMs - fromMs, endMs: it.endMs - fromMs }, spans[0]!);
      return seen ? { ...it, ...seen } : [];
    });
    const curve = new Uint8Array(features.stepCount).fill(9);
    return { rallies, curve, quality: { grade: 'good', causes: [] } };
  });
  sql = await attach();
  await library().saveProject({ ...project, gameEndMs: MATCH_MS });
  await open.openProject('p');
  startAnalysis();
}

async function tidy(): Promise<void> {
  open.closeProject();
  const leaving = jobQueue.removeAll('p');
  await readOn();
  await leaving;
  await settled();
  sql.database.close();
}

const starts = (): number[] => currentProject().clips.map((clip) => clip.rawStartMs / 1000);
const idAt = (index: number): string => currentProject().clips[index]!.id;

// With the clock stopped, no look is put off for the time that the others took.
vi.useFakeTimers({ toFake: ['Date'] });

afterEach(() => (sql.database.isOpen ? tidy() : undefined));

it('shows rallies as they are read, and holds back one that is cut off', async () => {
  await begin();
  await readOn();
  expect(starts()).toEqual([6.4]);
  const [first] = currentProject().clips;
  await readOn();
  // The rally from 54 s ends at 63 s, beyond what has been read.
  expect(starts()).toEqual([6.4, 30.4]);
  expect(currentProject().clips[0]).toBe(first);
  expect(currentProject().analysed?.spans).toEqual([{ startMs: 0, endMs: 54_400 }]);
  expect(useOpenProject.getState().analysis?.curve.lastIndexOf(9)).toBe(543);
  await readOn();
  expect(currentProject().clips[2]).toMatchObject({ rawStartMs: 54_400, rawEndMs: 63_000 });
});

it('leaves what was read when it is cancelled, and says what was not', async () => {
  await begin();
  await readOn(2);
  cancelAnalysis();
  await readOn();
  expect(starts()).toEqual([6.4, 30.4]);
  expect(unanalysedSpans(currentProject())).toEqual([{ startMs: 54_400, endMs: MATCH_MS }]);
  expect(await loadCard('p')).toMatchObject({ status: 'partlyAnalysed', clipCount: 2 });
});

it('waits for the end of a drag, and leaves a run of typing and an offer of Undo alone', async () => {
  await begin();
  await readOn();
  open.drag((project) => setCutOptions(project, { paddingAfterMs: 5000 }));
  const dragged = currentProject();
  await readOn();
  expect(currentProject()).toBe(dragged);
  open.endDrag();
  open.offerUndo('Changed.');
  await idle();
  expect(starts()).toHaveLength(2);
  expect(useToast.getState().toast?.message).toBe('Changed.');

  for (const name of ['O', 'Owls']) {
    open.editText('A', (project) => changeScore(project, { teams: [name, 'Away'] }));
    await readOn();
  }
  expect(useOpenProject.getState().past).toHaveLength(2);
});

it('leaves the clips of an earlier analysis until the end, and can then be undone', async () => {
  const spans = [{ startMs: 0, endMs: MATCH_MS }];
  await begin({ ...projectWith([5, 15], [200, 203]), analysed: { spans, court: null } });
  await readOn(9);
  expect([starts(), searchedMs]).toEqual([[5, 200], 0]);
  await readOn();
  expect(starts()).toHaveLength(FINAL.length);
  undo();
  expect(starts()).toEqual([5, 200]);
});

it('searches each moment a bounded number of times, and seldom while nobody watches', async () => {
  await begin();
  await readOn(10);
  expect(searchedMs).toBeLessThan(6 * MATCH_MS);
  await tidy();
  await begin();
  open.closeProject();
  await readOn(10);
  expect([isDone(), searchedMs]).toEqual([true, MATCH_MS]);
});

it('keeps ids apart where Redo brings back a clip that was added before others arrived', async () => {
  await begin();
  await readOn();
  edit((project) => edits.addClip(project, 22_000));
  const added = idAt(1);
  undo();
  await readOn(2);
  const arrived = currentProject().clips.map(({ id }) => id);
  redo();
  expect(
    currentProject()
      .clips.map(({ id }) => id)
      .sort(),
  ).toEqual([...arrived, added].sort());
  expect(arrived).not.toContain(added);
});

const onClip = (change: (project: Project, clip: Clip) => Project) =>
  fc.nat(20).map((pick) => (): void => {
    const { clips } = currentProject();
    if (clips.length) edit((project) => change(project, clips[pick % clips.length]!));
  });

const anyEdit = fc.oneof(
  onClip((project, { id }) => edits.removeClip(project, id)),
  onClip((project, { id }) => edits.starClip(project, id, true)),
  onClip((project, { id, rawStartMs }) => edits.splitClip(project, id, rawStartMs + 2500)),
  onClip((project, { id, rawEndMs }) => edits.trimClip(project, id, 'end', rawEndMs - 900, [])),
  fc.nat(295).map((second) => () => void edit((project) => edits.addClip(project, second * 1000))),
  fc.constantFrom(undo, undo, redo),
);

const found = ({ rawStartMs, rawEndMs, kept, audioScore, videoScore, serve }: Clip): Rally => ({
  ...{ startMs: rawStartMs, endMs: rawEndMs, kept, audioScore, videoScore, serve },
});

it('ends as an uninterrupted analysis would, but for what the user has touched', async () => {
  const between = fc.array(fc.array(anyEdit, { maxLength: 4 }), { minLength: 10, maxLength: 10 });
  const session = fc.asyncProperty(between, async (runs) => {
    await begin();
    const own = (): Clip[] => currentProject().clips.filter((clip) => clip.reviewed);
    const steps = (): number => useOpenProject.getState().past.length;
    await readOn();
    for (const run of runs.slice(1)) {
      for (const act of run) act();
      const [ownBefore, stepsBefore, before] = [own(), steps(), currentProject().clips];
      await readOn();
      expect([own(), steps()]).toEqual([ownBefore, stepsBefore]);
      for (const clip of before) {
        const now = currentProject().clips.find(({ id }) => id === clip.id);
        if (!isDone()) expect(now).toBe(clip);
        else if (now) expect(overlaps(rawSpan(now), rawSpan(clip))).toBe(true);
      }
    }
    expect(isDone()).toBe(true);
    expect(await (await Library.open(sql)).loadProject('p')).toEqual(currentProject());

    // The same holds in every version that Undo leads back to.
    for (let left = steps(); left >= 0; left--, undo()) {
      const { clips } = currentProject();
      const touched = own()
        .flatMap((clip) => [rawSpan(clip), playSpan(clip), clip.play ?? []])
        .flat();
      const isClear = (it: Rally): boolean => !touched.some((span) => overlaps(span, it));
      const untouched = clips.filter((clip) => !clip.reviewed).map(found);
      expect(untouched.filter(isClear)).toEqual(FINAL.filter(isClear));
      for (const it of untouched) expect(FINAL).toContainEqual({ ...it, kept: true });
      expect(new Set(clips.map(({ id }) => id)).size).toBe(clips.length);
    }
    expect(currentProject().clips.map(found)).toEqual(FINAL);
  });
  await fc.assert(session.afterEach(tidy), { seed: 1, numRuns: 25, endOnFailure: true });
});
