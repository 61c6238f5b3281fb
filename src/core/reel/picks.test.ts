import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { matchOf, setOf } from '../../../test/support/matches';
import { planOf, projectWith, sourceFile } from '../../../test/support/projects';
import { FORMATS } from '../formats';
import type { Project } from '../project';
import { contains } from '../span';
import { playerFromText, STANDARD_PLAYS } from '../tags';
import { setAim, setNote, setSpotlight, toggleTag } from '../timeline/annotations';
import { wordReelDamage } from './damage';
import { itemAt, windowAt } from './items';
import { planReel } from './plan';
import { tappedIn } from './points';
import { fileNameFor, separateReels } from './separate';
import { reelSpecSchema, specOf, specOfPicks } from './spec';
import { matchTitle, playerTitle } from './title';

const [maya, zoe] = [playerFromText('Maya, 12'), playerFromText('Zoe')];
const home = { ...projectWith([10, 20], [23, 30], [70, 80]), name: 'Final' };
const upright = sourceFile({ uri: '/videos/away.mp4', width: 1080, height: 1920 });
const away: Project = { ...projectWith([10, 14]), id: 'away', name: 'final', sources: [upright] };
const picksOf = (...names: string[]) =>
  names.map((name) => ({ projectId: name.split('/')[0]!, clipId: name.split('/')[1]! }));

describe('picked rallies', () => {
  const picks = picksOf('away/c1', 'p/c3', 'p/c1', 'p/c2', 'p/gone', 'gone/c1');
  const spec = specOfPicks([home, away], picks, { mute: true }, playerTitle(maya, 'Owls'));
  const plan = planReel([away, home], spec);

  it('play in the order given, and footage between two close ones shows once', () => {
    expect(
      plan.segments.map(({ projectId, startMs, endMs }) => [projectId, startMs, endMs]),
    ).toEqual([
      ['away', 8000, 17_000],
      ['p', 68_000, 83_000],
      ['p', 8000, 33_000],
    ]);
    expect(plan.entries[0]!.reel.startMs).toBe(3000);
  });

  it('take the size of the footage that fills most of the reel', () => {
    expect(plan).toMatchObject({ width: 1920, height: 1080 });
  });

  it('survive being stored', () => {
    expect(reelSpecSchema.parse(JSON.parse(JSON.stringify(spec)))).toEqual(spec);
  });

  it('make a file each, under names that differ on any drive', () => {
    const reels = separateReels([home, away], spec);
    expect(reels.map(({ name }) => name)).toEqual([
      'final rally 01.mp4',
      'Final rally 03.mp4',
      'Final rally 01 (2).mp4',
      'Final rally 02.mp4',
    ]);
    const last = planReel([home, away], reels[3]!.spec);
    expect(last).toMatchObject({ mute: true, durationMs: 15_000, entries: [{ number: 2 }] });
  });

  it('have damage told by project', () => {
    const damaged = [{ projectId: 'away', startMs: 9000, endMs: 11_000 }];
    expect(wordReelDamage([home, away], damaged)).toMatch(
      /^The recording of "final" is damaged at 0:09/,
    );
    expect(wordReelDamage([home, away], [])).toBeNull();
  });
});

it.each([
  ['../../etc/passwd', 'etc passwd.mp4'],
  ['--force', 'force.mp4'],
  ['NUL', '_NUL.mp4'],
  ['a\u202egpj.\n', 'a gpj.mp4'],
  ['...', 'VolleyReel.mp4'],
  ['🏐'.repeat(90), `${'🏐'.repeat(50)}.mp4`],
])('makes a safe file name of %j', (text, name) => expect(fileNameFor(text, '.mp4')).toBe(name));

it("titles a match with its teams' result", () => {
  const match = matchOf([setOf(25, 20), setOf(25, 23)].join('|'), { teams: ['Owls', 'Hawks'] });
  expect(matchTitle(match).lines).toEqual(['Owls 2–0 Hawks', '25–20, 25–23']);
  expect(matchTitle(home)).toEqual({ heading: 'Final', number: '', lines: [] });
});

describe('a spotlight', () => {
  it('is ringed where it was tapped, through any crop, aim or black bars', () => {
    const share = fc.double({ min: 0, max: 1, noNaN: true });
    const point = fc.record({ x: share, y: share });
    const options = fc.record({ zoom: fc.boolean(), shape: fc.constantFrom('wide', 'vertical') });
    const property = fc.property(
      point,
      point,
      options,
      fc.constantFrom(home, away),
      (at, aim, look, own) => {
        const ringed = setSpotlight(setAim(own, 'c1', aim), 'c1', {
          ...at,
          matchMs: 12_000,
          player: null,
        });
        const projects = [ringed, own === home ? away : home] as const;
        const plan = planReel(projects, specOfPicks(projects, picksOf('p/c1', 'away/c1'), look));
        const [{ graphic, startMs, endMs }] = plan.overlays as [(typeof plan.overlays)[0]];
        if (graphic.kind !== 'spotlight') throw new Error('No ring.');
        expect(endMs - startMs).toBe(1000);
        // Rounding may put a point on the picture's very edge a hair outside it.
        const inward = (value: number): number => value + (0.5 - value) * 1e-6;
        expect(
          tappedIn(plan, startMs + 500, { x: inward(graphic.x), y: inward(graphic.y) }),
        ).toEqual({
          projectId: own.id,
          clipId: 'c1',
          matchMs: 12_000,
          point: { x: expect.closeTo(at.x, 3), y: expect.closeTo(at.y, 3) },
        });
      },
    );
    fc.assert(property, { seed: 4, numRuns: 60 });
  });

  const ringed = [maya, zoe, null].reduce<Project>(
    (project, player, n) =>
      setSpotlight(project, 'c1', { x: 0.1, y: 0.1, matchMs: 12_000 + 2000 * n, player }),
    matchOf('AAA'),
  );
  const freezes = (options: Parameters<typeof planOf>[1]): number[] =>
    planOf(ringed, options).items.flatMap(({ kind, startMs }) => (kind === 'still' ? startMs : []));

  it("shows in one player's reel only if it is hers or nobody's", () => {
    expect(freezes({})).toEqual([12_000, 14_000, 16_000]);
    expect(freezes({ player: zoe })).toEqual([14_000, 16_000]);
    expect(freezes({ spotlights: false })).toEqual([]);
  });

  it('has the scoreboard make way for it, but only where they would meet', () => {
    const shownWithRing = (corner: 'topLeft' | 'bottomRight'): string[] =>
      planOf(ringed, { scoreboard: true, corner }).overlays.flatMap((overlay) =>
        contains(overlay, 4500) ? overlay.graphic.kind : [],
      );
    expect(shownWithRing('topLeft')).toEqual(['spotlight']);
    expect(shownWithRing('bottomRight')).toEqual(['scoreboard', 'spotlight']);
  });
});

it('aims one rally, and leaves the one that runs on from it alone', () => {
  const plan = planOf(setAim(home, 'c1', { x: 0.9, y: 0.4 }), { zoom: true });
  const centreAt = (reelMs: number): number[] => {
    const { x, y, width, height } = windowAt(itemAt(plan.items, reelMs)!, reelMs);
    return [x + width / 2, y + height / 2].map((value) => Number(value.toFixed(2)));
  };
  expect([centreAt(5000), centreAt(20_000)]).toEqual([
    [0.67, 0.4],
    [0.5, 0.5],
  ]);
  expect(tappedIn(planOf(home), 0, { x: 0.5, y: 0.5 })).toMatchObject({
    clipId: 'c1',
    matchMs: 8000,
  });
});

describe('tags and notes', () => {
  const NOTE = '=cmd|"x", <b>&\nnext';
  const tagged = toggleTag(toggleTag(home, 'c2', maya), 'c2', STANDARD_PLAYS[0]!);
  const project = setSpotlight(setNote(tagged, 'c2', NOTE), 'c2', {
    x: 0.5,
    y: 0.5,
    matchMs: 25_000,
    player: maya,
  });
  const plan = planReel([project], specOf(project, { shape: 'vertical' }, playerTitle(maya)));

  it('come last in the CSV, as text', () => {
    const csv = FORMATS.csv.write(project, plan);
    expect(csv).toContain('Starred,Tags,Note\r\n');
    expect(csv).toContain(
      `,"Maya, 12; Kill","'=cmd|""x"", <b>&\nnext"\r\n3,00:01:10.000,00:01:20.000,10,00:00:29.000,,,\r\n`,
    );
  });

  it('are markers in timelines, whose clips no card, freeze or crop divides', () => {
    const [track] = JSON.parse(FORMATS.otio.write(project, plan)).tracks.children;
    const marker = {
      name: 'Rally 2; Maya, 12; Kill',
      comment: NOTE,
      marked_range: { start_time: { value: 630 } },
    };
    expect(track.children).toMatchObject([
      { source_range: { duration: { value: 750 } }, markers: [marker] },
      { name: 'Rally 3' },
    ]);
    expect(FORMATS.fcpxml.write(project, plan)).toContain(
      'note="=cmd|&#34;x&#34;, &#60;b&#62;&#38; next"',
    );
  });

  it('stay out of the reel itself unless asked for, but for the plays in chapters', () => {
    expect(plan.chapters.map(({ title }) => title)).toEqual([
      'Rally 1',
      'Rally 2 (Kill)',
      'Rally 3',
    ]);
    expect(plan.overlays.map(({ graphic }) => graphic.kind)).toEqual(['card', 'spotlight']);
  });
});
