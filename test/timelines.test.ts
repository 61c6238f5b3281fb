import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { FORMATS } from '../src/core/formats';
import { createProject } from '../src/core/project';
import { piecesOf, type SourceFile } from '../src/core/source';
import { makeCut } from '../src/core/timeline/cut';
import { applyRallies } from '../src/core/timeline/edits';
import { tempDir } from './support/media';
import { rally, sourceFile, written } from './support/projects';

const folder = tempDir();
const NTSC = 30_000 / 1001;
const FRAMES_A_FILE = 80_919;
const part = (name: string) =>
  sourceFile({ name, fps: 29.97, durationMs: Math.round((FRAMES_A_FILE / NTSC) * 1000) });

/** Ninety minutes at 29.97 fps in two files, with a rally across the seam. */
const project = applyRallies(
  createProject({
    id: 'p',
    name: `<Año> & "B's" 🏐`,
    sources: [part('set 1 & 2.MOV'), part('#3 🏐.MOV')],
    now: 0,
  }),
  Array.from({ length: 200 }, (_, n) => rally(5.013 + n * 26.917, 15.5 + n * 26.917)),
);

/** Counted frame by frame, so that it shares no arithmetic with the writers. */
const expected = makeCut(project)
  .segments.flatMap((segment) => piecesOf(project.sources, segment))
  .map(({ file, startMs, endMs }) => {
    let [start, duration] = [0, 0];
    for (let frame = 0; frame < FRAMES_A_FILE; frame++) {
      if (frame * 1001 < startMs * 30) start++;
      else if (frame * 1001 < endMs * 30) duration++;
    }
    return { name: file.name, start, duration };
  });

function readBack(format: 'otio' | 'fcpxml') {
  const path = join(folder, `cut.${FORMATS[format].extension}`);
  writeFileSync(path, written(FORMATS[format].write, project));
  const read = execFileSync('.venv/bin/python', ['test/support/read-timeline.py', path]);
  const timeline: {
    name: string;
    clips: { url: string; rate: number; start: number; duration: number }[];
  } = JSON.parse(read.toString());
  expect(timeline.name).toBe(project.name);
  expect(timeline.clips.map(({ url }) => decodeURIComponent(url))).toEqual(
    expected.map(({ name }) => name),
  );
  return timeline.clips;
}

describe("OpenTimelineIO's own readers", () => {
  it('find every cut of the OTIO timeline on its exact frame', () => {
    expect(expected).toHaveLength(201);
    expect(readBack('otio')).toMatchObject(
      expected.map(({ start, duration }) => ({ start, duration, rate: NTSC })),
    );
  });

  // This reader rounds 29.97 fps down to 29, so its times are good only to a frame of that rate.
  it('find every cut of the FCPXML timeline, without drift', () => {
    for (const [index, { start, duration, rate }] of readBack('fcpxml').entries()) {
      expect(Math.abs(start - (expected[index]!.start / NTSC) * rate)).toBeLessThanOrEqual(1);
      expect(Math.abs(duration - (expected[index]!.duration / NTSC) * rate)).toBeLessThanOrEqual(1);
    }
  });
});

it('FCPXML states every cut as an exact number of frames', () => {
  const times = written(FORMATS.fcpxml.write, project).matchAll(
    /s" start="(\d+)\/30000s" duration="(\d+)\//g,
  );
  expect([...times].map(([, start, duration]) => [+start! / 1001, +duration! / 1001])).toEqual(
    expected.map(({ start, duration }) => [start, duration]),
  );
});

describe("a recording with the camera's timecode", () => {
  const timed = (facts: Partial<SourceFile>) =>
    applyRallies(createProject({ id: 'p', name: 'Timed', sources: [sourceFile(facts)], now: 0 }), [
      rally(12, 20),
    ]);

  // Each clip begins 10 seconds into its file.
  it.each([
    // 09:24:53:14
    [25, { frames: 847_339, framesPerSecond: 25, dropFrame: false }, 847_339, 250, 'NDF'],
    // 01:00:00;00
    [29.97, { frames: 107_892, framesPerSecond: 30, dropFrame: true }, 107_892, 300, 'DF'],
    // Cameras number 59.94 fps in pairs of frames.
    [59.94, { frames: 107_892, framesPerSecond: 30, dropFrame: true }, 215_784, 600, 'DF'],
  ])('starts there at %d fps', (fps, timecode, first, into, tcFormat) => {
    const project = timed({ fps, timecode });
    const [clip] = JSON.parse(written(FORMATS.otio.write, project)).tracks.children[0].children;
    expect(clip.media_reference.available_range.start_time.value).toBe(first);
    expect(clip.source_range.start_time.value).toBe(first + into);

    const xml = written(FORMATS.fcpxml.write, project);
    const ticks = Number.isInteger(fps) ? 1 : 1001;
    expect(xml).toMatch(new RegExp(`<asset [^>]*start="${first * ticks}/`));
    expect(xml).toMatch(
      new RegExp(`offset="0/\\d+s" start="${(first + into) * ticks}/[^>]*tcFormat="${tcFormat}"`),
    );
  });
});
