import { describe, expect, it } from 'vitest';
import { matchOf } from '../../../test/support/matches';
import {
  holdsForEditedProjects,
  planOf,
  projectWith,
  sourceFile,
} from '../../../test/support/projects';
import { FORMATS } from '../formats';
import type { Project } from '../project';
import { lengthOf, totalLength } from '../span';
import { setNote, setSpotlight } from '../timeline/annotations';
import { makeCut } from '../timeline/cut';
import { leaveOutClip } from '../timeline/edits';
import { whyNotFast } from './fast';
import { planReel } from './plan';
import { specOf, type ReelSpec } from './spec';

const home = projectWith([10, 20], [40, 50], [70, 80]);
const portrait = sourceFile({
  uri: '/videos/away.mp4',
  name: 'away.mp4',
  width: 1080,
  height: 1920,
});
const away: Project = { ...projectWith([10, 20], [23, 30]), id: 'away', sources: [portrait] };
const rallies = (projectId: string, ...clipIds: string[]) =>
  ({ kind: 'rallies', projectId, clipIds }) as const;
const CARD = {
  kind: 'card',
  title: { heading: 'Final', number: '', lines: [] },
  durationMs: 2000,
} as const;
const ringed = (project: Project, id: string, matchMs: number) =>
  setSpotlight(project, id, { matchMs, x: 0.5, y: 0.5, player: null });
const planParts = (...parts: ReelSpec['parts']) =>
  planReel([home, away], { ...specOf(home), parts });

it("is a project's cut after any edits, as plain data whose items fill the reel", () => {
  holdsForEditedProjects((project) => {
    const plan = planOf(project, { shape: 'vertical' });
    expect(plan).toMatchObject(makeCut(project));
    expect(plan.items.map(({ reel }) => reel.startMs)).toEqual(
      expect.arrayContaining(plan.segments.map(({ reelStartMs }) => reelStartMs)),
    );
    expect(totalLength(plan.items.map(({ reel }) => reel))).toBe(plan.durationMs);
    expect(structuredClone(plan)).toEqual(plan);
  });
});

describe('a reel of several projects', () => {
  const plan = planParts(
    rallies('p', 'c3'),
    rallies('away', 'c1'),
    rallies('gone', 'c1'),
    rallies('p', 'c1'),
  );

  it('has their rallies in the order given, each under its own number', () => {
    expect(plan.entries).toMatchObject([
      { projectId: 'p', number: 3, reel: { startMs: 0, endMs: 15_000 } },
      { projectId: 'away', number: 1, reel: { startMs: 15_000, endMs: 30_000 } },
      { projectId: 'p', number: 1, reel: { startMs: 30_000, endMs: 45_000 } },
    ]);
    expect(plan.chapters.map(({ title }) => title)).toEqual(['Rally 3', 'Rally 1', 'Rally 1']);
  });

  it('fits another shape on black', () => {
    expect(plan.items[1]!.place).toEqual({ x: 656, y: 0, width: 608, height: 1080 });
  });

  it("points a timeline's clips at each project's own recording", () => {
    const [track] = JSON.parse(FORMATS.otio.write(home, plan)).tracks.children;
    expect(track.children).toMatchObject([
      { name: 'Rally 3', media_reference: { name: 'match.mp4' } },
      { name: 'Rally 1', media_reference: { name: 'away.mp4' } },
      { name: 'Rally 1', media_reference: { name: 'match.mp4' } },
    ]);
  });

  it('fades between projects, even where their clocks happen to meet', () => {
    const later = { ...projectWith([25, 30]), id: 'later' };
    const parts = [rallies('p', 'c1'), rallies('later', 'c1')];
    const [first, second] = planReel([home, later], { ...specOf(home), parts }).items;
    expect([first!.endMs, first!.fadeOutMs, second!.fadeInMs]).toEqual([second!.startMs, 5, 5]);
  });
});

it('shows a rally that is asked for by name, though its project leaves it out', () => {
  const project = leaveOutClip(home, 'c2');
  const { segments } = planReel([project], { ...specOf(project), parts: [rallies('p', 'c2')] });
  expect(segments).toMatchObject([{ startMs: 38_000, endMs: 53_000 }]);
});

it('moves all that follows a card or a freeze, and keeps a caption up through the freeze', () => {
  const project = setNote(ringed(home, 'c1', 12_000), 'c1', 'Look');
  const spec = specOf(project, { captions: true });
  const plan = planReel([project], { ...spec, parts: [CARD, rallies('p', 'c1', 'c2')] });
  expect(plan.items.map(({ kind, startMs, reel }) => [kind, startMs, lengthOf(reel)])).toEqual([
    ['still', 8000, 2000],
    ['footage', 8000, 4000],
    ['still', 12_000, 1000],
    ['footage', 12_000, 11_000],
    ['footage', 38_000, 15_000],
  ]);
  expect(plan.overlays).toMatchObject([
    { startMs: 0, endMs: 2000, graphic: { kind: 'card' } },
    { startMs: 2000, endMs: 18_000, graphic: { kind: 'caption' } },
    { startMs: 6000, endMs: 7000, graphic: { kind: 'spotlight' } },
  ]);
  expect(plan.entries.map(({ reel }) => reel.startMs)).toEqual([2000, 18_000]);
  expect(plan.chapters.map(({ startMs }) => startMs)).toEqual([0, 18_000]);
  expect(plan.durationMs).toBe(33_000);
});

it('is empty without a rally, whatever cards it has', () => {
  const plan = planParts(CARD, rallies('p'));
  expect(plan).toMatchObject({ items: [], overlays: [], durationMs: 0 });
});

it('has a scoreboard only for the scores that the reel shows', () => {
  const match = matchOf('AAAAA');
  const spec = { ...specOf(match, { scoreboard: true }), parts: [rallies('p', 'c2')] };
  expect(planReel([match], spec).overlays).toMatchObject([
    { startMs: 0, endMs: 12_000, graphic: { standing: { points: [1, 0] } } },
    { startMs: 12_000, endMs: 15_000, graphic: { standing: { points: [2, 0] } } },
  ]);
});

it.each([
  [null, planOf(home, { resolution: '1080p', scoreboard: true })],
  [null, planOf(away, { shape: 'vertical' })],
  ['notFastResized', planOf(home, { resolution: '720p' })],
  ['notFastCropped', planOf(home, { shape: 'vertical' })],
  ['notFastOverlay', planOf(matchOf('AAA'), { scoreboard: true })],
  ['notFastStill', planOf(ringed(home, 'c1', 9000))],
])('tells from the plan alone why an export cannot be fast: %s', (id, plan) => {
  expect(whyNotFast(plan)?.id ?? null).toBe(id);
});
