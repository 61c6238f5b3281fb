import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { measureReports } from '../../eval/reports';
import { applyFindings } from '../../src/core/analysed';
import { isAnalysed } from '../../src/core/detection/features/rows';
import { findRallies } from '../../src/core/detection/find-rallies';
import { readDetectionReport, writeDetectionReport } from '../../src/core/formats/detection-report';
import { createProject } from '../../src/core/project';
import { setNote, toggleTag } from '../../src/core/timeline/annotations';
import { removeClip, trimClip } from '../../src/core/timeline/edits';
import { addIgnored, playableSpans } from '../../src/core/timeline/range';
import { recordingsOf } from '../../training/rallies/reports';
import { sourceFile } from '../support/projects';
import { scriptedFeatures, whistleRows } from './scripted-features';

const scripted = scriptedFeatures(19, { view: 'side', referee: true });
const features = { ...scripted.features, sound: whistleRows(3000, scripted.whistlesS) };
const file = sourceFile({
  durationMs: 300_000,
  uri: '/home/secret/secret.mp4',
  name: 'secret.mp4',
});
const draft = addIgnored(createProject({ id: 'secret', name: 'Secret', sources: [file], now: 0 }), {
  startMs: 280_000,
  endMs: 300_000,
});
const found = applyFindings(
  draft,
  findRallies(features, { spans: playableSpans(draft), court: null }),
);
const [first, second] = found.clips.filter(({ kept }) => kept);
const tagged = toggleTag(found, first!.id, { kind: 'player', name: 'Secret', number: '' });
const project = removeClip(setNote(tagged, first!.id, 'Secret'), second!.id);
const bytes = writeDetectionReport(project, features);

it('holds no name, path, tag or note, and nothing of an ignored section', () => {
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/secret/i);
  const { picture } = readDetectionReport('r', bytes).features;
  expect([2799, 2800].map((step) => isAnalysed(picture, step))).toEqual([true, false]);
});

it('lets the evaluation count the clip that the user removed as wrong', () => {
  const folder = mkdtempSync(join(tmpdir(), 'report-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'r.vrr'), bytes);
  const rallies = project.clips.filter(({ kept }) => kept).length;
  expect(measureReports([join(folder, 'r.vrr')])).toMatchObject({ rallies, wrong: 1, recall: 1 });
});

it('takes a start that was drawn out as a correction, less its padding', () => {
  const startMs = second!.rawStartMs - 5000;
  const trimmed = trimClip(found, second!.id, 'start', startMs, [startMs]);
  const { rallies } = readDetectionReport('r', writeDetectionReport(trimmed, features));
  expect(rallies[1]).toEqual({ startMs: startMs + 2000, endMs: second!.rawEndMs, checked: true });
});

it('gives the training its rallies on each recording’s own clock', () => {
  const report = {
    ...readDetectionReport('r', bytes),
    undecided: [{ startMs: 0, endMs: 100_000 }],
  };
  const [recording, ...others] = recordingsOf(report);
  expect(others).toEqual([]);
  expect(recording!.footage.stretches).toMatchObject([{ firstStep: 0, frameCount: 900 }]);
  expect(recording!.rallies.at(-1)!.startMs).toBe(report.rallies.at(-1)!.startMs - 100_000);
});

it('is refused with its cause when cut short, or when it is something else', () => {
  expect(() => readDetectionReport('r', bytes.subarray(0, -1))).toThrow('is damaged');
  expect(() => readDetectionReport('r', Buffer.from('{}\n'))).toThrow('not a detection report');
});
