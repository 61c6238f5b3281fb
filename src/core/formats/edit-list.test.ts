import { describe, expect, it } from 'vitest';
import { projectWith, sourceFile, written } from '../../../test/support/projects';
import { word } from '../messages';
import { playSpan } from '../timeline/clip';
import { makeCut } from '../timeline/cut';
import { leaveOutClip } from '../timeline/edits';
import { checkFileOrder, readEditList, writeEditList } from './edit-list';
import { importEditList } from './import-edit-list';
import { writeProjectFile } from './project-file';

const { sources } = projectWith();
const read = (text: string) => readEditList('list.json', new TextEncoder().encode(text), sources);
const times = (project: Parameters<typeof makeCut>[0]) =>
  makeCut(project).segments.map(({ startMs, endMs }) => [startMs, endMs]);

/** Version 1 as released. It must open whole for good. */
const VERSION_1 = {
  version: 1,
  source: { name: 'match.mp4', durationMs: 600_000, fps: 30 },
  segments: [{ startMs: 61_200, endMs: 79_850, clipIds: ['c12'] }],
  score: { teams: ['Home', 'Away'], events: [{ timeMs: 79_000, kind: 'point', side: 'A' }] },
};
const changed = (change: object) => JSON.stringify({ ...VERSION_1, ...change }, null, 2);

describe('an edit list', () => {
  it('is written in the specified shape, with the rallies and their review as additions', () => {
    expect(JSON.parse(written(writeEditList, projectWith([63.2, 76.85])))).toEqual({
      ...VERSION_1,
      segments: [{ startMs: 61_200, endMs: 79_850, clipIds: ['c1'] }],
      score: { teams: ['Home', 'Away'], events: [] },
      rallies: [{ id: 'c1', startMs: 63_200, endMs: 76_850 }],
      review: expect.objectContaining({ clips: projectWith([63.2, 76.85]).clips }),
    });
  });

  it('of version 1 opens whole', () => {
    const saved = JSON.parse(
      written(writeEditList, importEditList(projectWith(), read(changed({})))),
    );
    expect(saved).toMatchObject({ ...VERSION_1, segments: [{ startMs: 61_200, endMs: 79_850 }] });
  });

  it('gives back the rallies of a merged segment, and those left out', () => {
    const project = leaveOutClip(projectWith([10, 20], [26, 30], [100, 110]), 'c3');
    const { clips } = importEditList(projectWith(), read(written(writeEditList, project)));
    expect(clips.map(playSpan)).toEqual(project.clips.map(playSpan));
    expect(clips.map((clip) => clip.leftOut)).toEqual([false, false, true]);
  });

  it('is read as other tools and editors save it', () => {
    const segments = [
      { startMs: 9000, endMs: 12_000.7, note: 'ace' },
      { startMs: 5000, endMs: 5000, clipIds: [] },
      { startMs: 599_000, endMs: 600_400, clipIds: [7] },
      { startMs: 1000, endMs: 3000 },
      { startMs: 2000, endMs: 4000 },
    ];
    const text = `\uFEFF${changed({ segments, score: null, tool: 'other' }).replace(/\n/g, '\r\n')}`;
    expect(times(importEditList(projectWith(), read(text)))).toEqual([
      [1000, 4000],
      [9000, 12_000],
      [599_000, 600_000],
    ]);
  });

  it('is refused by a project that has its files in another order', () => {
    const parts = [sourceFile({ name: 'a.mp4' }), sourceFile({ name: 'b.mp4' })] as const;
    const check =
      (...files: string[]) =>
      () =>
        checkFileOrder(
          'list.json',
          read(changed({ source: { ...VERSION_1.source, files } })),
          parts,
        );
    expect(check('b.mp4', 'a.mp4')).toThrow('another order: b.mp4, a.mp4');
    expect(check('a.mp4', 'b.mp4')).not.toThrow();
    expect(check('renamed.mp4', 'a.mp4')).not.toThrow();
  });

  it('says which optional part it passed over, and why', () => {
    const list = JSON.parse(written(writeEditList, projectWith([10, 20])));
    const notesOf = (change: object) =>
      read(JSON.stringify({ ...list, ...change })).notes.map(word);
    expect(notesOf({})).toEqual([]);
    expect(notesOf({ review: null })).toEqual([]);
    expect(notesOf({ review: { ...list.review, gameEndMs: 0 } })).toEqual([
      expect.stringMatching(/not imported: at "review", its game range or clips contradict/),
    ]);
    expect(notesOf({ score: { ...list.score, tracking: { enabled: 'yes' } } })).toEqual([
      expect.stringMatching(/at "enabled" of "tracking" of "score", it should be true or false/),
    ]);

    list.review.clips[0].kept = 1;
    expect(notesOf({})).toEqual([
      expect.stringMatching(/"kept" of entry 1 of "clips" of "review"/),
    ]);
    expect(times(importEditList(projectWith(), read(JSON.stringify(list))))).toEqual([
      [8000, 23_000],
    ]);
  });

  it.each([
    ['', /it is empty/],
    ['{"version": 1,', /not valid JSON/],
    ['[]', /not a usable edit list: it holds some other kind of data/],
    [changed({ version: 2 }), /version 2 edit list.*Update VolleyReel/],
    [changed({ segments: undefined }), /at "segments", it is missing/],
    [
      changed({ segments: [{ startMs: 9, endMs: 1 }] }),
      /entry 1 of "segments", it ends before it starts/,
    ],
    [
      changed({ segments: [{ startMs: '1:00', endMs: 1 }] }),
      /"startMs" of entry 1 of "segments", it should be a number/,
    ],
    [changed({ segments: [{ startMs: -1, endMs: 1 }] }), /it should be at least 0/],
    [changed({ version: '1' }), /"version", it should be a number, without quotation marks/],
    [changed({ source: [] }), /at "source", it should be a group of fields/],
    [
      changed({ segments: [{ startMs: 0, endMs: 9000, clipIds: Array(20_001).fill(1) }] }),
      /more than 20000 clip ids/,
    ],
    [
      writeProjectFile({ project: projectWith(), curve: new Uint8Array(), damaged: [] }),
      /it is a project file/,
    ],
    [
      changed({}).replace('"fps": 30', '"fps": 30,'),
      /not valid JSON. Look for a slip in or before line 7/,
    ],
    [changed({ segments: [{ startMs: 0, endMs: 700_000 }] }), /ends at 11:40.0, after the/],
    [changed({ segments: Array(10_001).fill({ startMs: 0, endMs: 1 }) }), /more than 10000/],
    [
      changed({ source: { name: 'final.mov', durationMs: 601_001, fps: 30 } }),
      /for another recording: "final.mov"/,
    ],
    [' '.repeat(11e6), /too large/],
  ])('is refused in one line that names the cause (%#)', (text, message) => {
    expect(() => read(text)).toThrow(message);
    expect(() => read(text)).toThrow(/^"list.json" [^\n]+$/);
  });
});
