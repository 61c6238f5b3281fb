import { attach, settled } from './platform';

import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  closeProject,
  currentProject,
  edit,
  openProject,
  redo,
  undo,
} from '../../src/app/state/project';
import { library } from '../../src/app/state/saving';
import { applyFindings, unanalysedSpans } from '../../src/core/analysed';
import { readEditList, writeEditList, type EditList } from '../../src/core/formats/edit-list';
import { importEditList } from '../../src/core/formats/import-edit-list';
import { readProjectFile, writeProjectFile } from '../../src/core/formats/project-file';
import type { Clip, Project } from '../../src/core/project';
import { intersect, overlapping, overlaps, subtract, union, type Span } from '../../src/core/span';
import { playSpan, rawSpan } from '../../src/core/timeline/clip';
import { makeCut } from '../../src/core/timeline/cut';
import * as edits from '../../src/core/timeline/edits';
import { addIgnored, playableSpans, setGameRange } from '../../src/core/timeline/range';
import { projectWith, rally, written } from '../support/projects';
import type { TestSql } from './sqlite';

/*
 * A user's session, step by step through the app's own state and real SQLite. Beside it runs a model
 * that knows only what the user did, with an undo history of its own.
 */

const TRUE_RALLIES = Array.from({ length: 20 }, (_, n) => rally(8 + n * 29, 14 + n * 29 + (n % 9)));

interface Model {
  readonly ignored: readonly Span[];
  /** Each clip that the user has touched, as they left it. */
  readonly decided: ReadonlyMap<string, Clip>;
  /** The play of the clips that they have touched, before and after. */
  readonly judged: readonly Span[];
}

class Session {
  model: Model = { ignored: [], decided: new Map(), judged: [] };
  past: Model[] = [];
  future: Model[] = [];
  saved: { list: EditList; model: Model } | null = null;

  constructor(readonly sql: TestSql) {}

  /** Makes an edit, and moves the model on unless it was refused or changed nothing. */
  apply(change: (project: Project) => Project, next: (before: Project) => Partial<Model>): void {
    const before = currentProject();
    edit(change);
    if (currentProject() === before) return;
    this.past.push(this.model);
    this.future = [];
    this.model = { ...this.model, ...next(before) };
  }

  decide(change: (project: Project) => Project): void {
    this.apply(change, (before) => {
      const { clips } = currentProject();
      const made = clips.filter((clip) => !before.clips.includes(clip));
      const touched = [...made, ...before.clips.filter((clip) => !clips.includes(clip))];
      return {
        decided: new Map([...this.model.decided, ...made.map((clip) => [clip.id, clip] as const)]),
        judged: union([...this.model.judged, ...touched.map(rawSpan)]),
      };
    });
  }

  travel(go: () => void, from: Model[], to: Model[]): void {
    go();
    const model = from.pop();
    if (!model) return;
    to.push(this.model);
    this.model = model;
  }
}

type Step = (session: Session) => void | Promise<void>;

/** A finder that sees every true rally where it is told to look, its bounds off by `errorMs`. */
const analyse = (project: Project, errorMs: number): Project =>
  applyFindings(project, {
    quality: { grade: 'good', causes: [] },
    rallies: TRUE_RALLIES.flatMap((found) =>
      playableSpans(project).flatMap((span) => {
        const seen = { startMs: found.startMs + errorMs, endMs: found.endMs + errorMs };
        return overlaps(span, seen) ? { ...found, ...intersect(span, seen) } : [];
      }),
    ),
  });

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);
const listOf = (project: Project): EditList =>
  readEditList('list.json', bytesOf(written(writeEditList, project)), project.sources);

/** Names a step, so that a failing sequence can be read. */
const step = <T>(
  name: string,
  values: fc.Arbitrary<T>,
  run: (session: Session, value: T) => ReturnType<Step>,
) =>
  values.map((value): Step =>
    Object.assign((session: Session) => run(session, value), {
      [fc.toStringMethod]: () => `${name} ${fc.stringify(value)}`,
    }),
  );

const onClip = (name: string, change: (project: Project, id: string, atMs: number) => Project) =>
  step(
    name,
    fc.tuple(fc.nat(40), fc.integer({ min: -3000, max: 12_000 })),
    (session, [pick, offsetMs]) =>
      session.decide((project) => {
        const clip = project.clips[pick % project.clips.length];
        return clip ? change(project, clip.id, clip.rawStartMs + offsetMs) : project;
      }),
  );

const second = fc.nat(590).map((seconds) => seconds * 1000);
const nothing = fc.constant('');

const anyStep = fc.oneof(
  onClip('remove', edits.removeClip),
  onClip('restore', edits.restoreClip),
  onClip('leave out', edits.leaveOutClip),
  onClip('star', (project, id) => edits.starClip(project, id, true)),
  onClip('split', edits.splitClip),
  onClip('trim', (project, id, at) =>
    edits.trimClip(project, id, at % 2 ? 'start' : 'end', at, []),
  ),
  step('add', second, (session, at) => session.decide((project) => edits.addClip(project, at))),
  step(
    'ignore',
    fc.tuple(second, fc.integer({ min: 1000, max: 60_000 })),
    (session, [startMs, lengthMs]) => {
      const span = { startMs, endMs: startMs + lengthMs };
      session.apply(
        (project) => addIgnored(project, span),
        () => ({ ignored: union([...session.model.ignored, span]) }),
      );
    },
  ),
  step('range', fc.tuple(second, second), (session, [early, late]) =>
    session.apply(
      (project) => setGameRange(project, { startMs: early / 2, endMs: 600_000 - late / 2 }),
      () => ({}),
    ),
  ),
  step('analyse', fc.integer({ min: -500, max: 500 }), (session, errorMs) =>
    session.apply(
      (project) => analyse(project, errorMs),
      () => ({}),
    ),
  ),
  step('undo', nothing, (session) => session.travel(undo, session.past, session.future)),
  step('redo', nothing, (session) => session.travel(redo, session.future, session.past)),
  step('save list', nothing, (session) => {
    const project = currentProject();
    session.saved = { list: listOf(project), model: session.model };
    expect(importEditList(project, session.saved.list)).toEqual(project);
  }),
  step('import list', nothing, (session) => {
    if (!session.saved) return;
    const { list, model } = session.saved;
    // The clips go back to the list's. What has been ignored since stays ignored.
    session.apply(
      (project) => importEditList(project, list),
      () => ({ ...model, ignored: union([...model.ignored, ...session.model.ignored]) }),
    );
  }),
  step('reopen', fc.boolean(), async (session, viaFile) => {
    const project = currentProject();
    await settled();
    if (viaFile) {
      const text = writeProjectFile({ project, curve: new Uint8Array(), damaged: [] });
      const read = readProjectFile('file.json', bytesOf(text), project.id).project;
      await library().saveProject({ ...read, sources: project.sources });
    }
    closeProject();
    await attach(session.sql);
    await openProject(project.id);
    expect(currentProject()).toEqual(project);
    Object.assign(session, { past: [], future: [] });
  }),
);

function check({ ignored, decided, judged }: Model): void {
  const project = currentProject();
  const { segments } = makeCut(project);
  const shown = segments.flatMap((segment) => overlapping(ignored, segment));
  expect(shown, 'ignored frames in the reel').toEqual([]);

  const own = project.clips.filter(({ id }) => decided.has(id));
  expect(new Map(own.map((clip) => [clip.id, clip])), 'decisions').toEqual(decided);

  // A rally is in the reel, unless the user took it out or the app says that it has not looked there.
  const unanalysed = unanalysedSpans(project);
  const lost = TRUE_RALLIES.filter((found) => !overlapping(judged, found).length)
    .map(({ startMs, endMs }) => ({ startMs: startMs + 1500, endMs: endMs - 1500 }))
    .flatMap((core) => playableSpans(project).flatMap((span) => intersect(core, span) ?? []))
    .flatMap((span) => subtract(span, union([...segments, ...unanalysed])))
    .filter(({ startMs, endMs }) => endMs - startMs >= 1000);
  expect(lost, 'true rallies missing from the reel').toEqual([]);
  for (const found of TRUE_RALLIES.filter((it) => overlapping(judged, it).length)) {
    const isListed = project.clips.some(
      (clip) => overlaps(clip.play ?? playSpan(clip), found) || overlaps(rawSpan(clip), found),
    );
    const isLookedAt = subtract(found, project.analysed?.spans ?? []).length === 0;
    expect(isListed || !isLookedAt, `the rally at ${found.startMs} is listed`).toBe(true);
  }
}

it('no ignored frame returns, no decision is lost and no true rally vanishes', async () => {
  const sessions = fc.asyncProperty(
    fc.array(anyStep, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const session = new Session(await attach());
      await library().saveProject(analyse(projectWith(), 0));
      closeProject();
      await openProject('p');
      try {
        for (const next of steps) {
          await next(session);
          check(session.model);
        }
      } finally {
        await settled();
        session.sql.database.close();
      }
    },
  );
  await fc.assert(sessions, { seed: 1, numRuns: 60 });
});
