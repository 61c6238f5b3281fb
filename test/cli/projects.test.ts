import { attach, platform } from '../store/platform';

import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { saveProjectFile } from '../../src/app/screens/export/documents';
import { loadCard } from '../../src/app/state/cards';
import { currentProject, edit, useOpenProject } from '../../src/app/state/project';
import { importProject } from '../../src/app/state/projects';
import { listProjects } from '../../src/app/state/stored-projects';
import type { Project } from '../../src/core/project';
import { plainClip } from '../../src/core/timeline/edits';
import { commandIn } from '../support/cli';
import { makeVideo, readFrameNumbers, tempDir } from '../support/media';

const folder = tempDir();
const { start, succeed, refuse } = commandIn(folder);
const at = (name: string) => join(folder, name);
const LONG_NAME = `${'Quarter-final '.repeat(5)}2`;
const BLANK = `card/${LONG_NAME}.mp4`;

async function openInApp(name: string): Promise<Project> {
  platform.openDocument.mockResolvedValue({ name, bytes: readFileSync(at(name)) });
  await importProject();
  return currentProject();
}

/** Opens a project file in the app, makes two frames its only rally, and saves it again. */
async function reviewInApp(name: string, frame: number, saveAs = name): Promise<void> {
  await openInApp(name);
  const clip = plainClip('c1', { startMs: frame * 5000, endMs: frame * 5000 + 10_000 });
  edit((project) => ({ ...project, clips: [{ ...clip, manualTrim: true }] }));
  platform.saveDocument.mockImplementation(async (_name, _kind, text) => {
    writeFileSync(at(saveAs), text);
    return saveAs;
  });
  await saveProjectFile();
}

const DETECT_CARD = ['detect', '--each', 'card/*.mp4', '--save-project', 'projects'];
const ONE = 'projects/one.volleyreel.json';
const TWO = `projects/${LONG_NAME}.volleyreel.json`;

beforeAll(async () => {
  await attach();
  mkdirSync(at('card'));
  makeVideo(at('card/one.mp4'), { seconds: 60, fps: '1/5' });
  makeVideo(at(BLANK), { seconds: 60, fps: '1/5', filter: 'lutyuv=y=120' });
  expect((await succeed(...DETECT_CARD)).stdout).toContain('2 project files made, 0 already done');
});

describe('project files', () => {
  it('open in the app as analysed, whatever the recording is called', async () => {
    expect(await openInApp(ONE)).toMatchObject({ name: 'one', sources: [{ uri: '' }] });
    expect(useOpenProject.getState().analysis?.curve).toHaveLength(600);
    expect((await openInApp(TWO)).name).toMatch(/^Quarter-final/);
    const cards = await Promise.all((await listProjects()).map(({ id }) => loadCard(id)));
    expect(cards).toMatchObject([{ status: 'review' }, { status: 'review' }]);
  });

  it('from the app are exported, with the recording given, or beside them under any name', async () => {
    mkdirSync(at('club'));
    await reviewInApp(ONE, 2, 'club/final.json');
    const command = ['export', '--project', 'club/final.json', '-o'];
    expect(await refuse(...command, 'reel.mp4')).toContain('"one.mp4", is not in its folder');

    // Of the same name and size, but not the same recording.
    const altered = readFileSync(at('card/one.mp4'));
    altered[altered.length >> 1]! ^= 1;
    writeFileSync(at('club/one.mp4'), altered);
    expect(await refuse(...command, 'reel.mp4', 'club/one.mp4')).toContain('not among the files');

    copyFileSync(at('card/one.mp4'), at('club/renamed.mp4'));
    await succeed(...command, 'reel.mp4');
    expect(readFrameNumbers(at('reel.mp4'))).toEqual([2, 3]);
    expect(await refuse(...command, 'club/renamed.mp4', '--force')).toContain('one of the input');
  });

  it('of version 1 are exported', async () => {
    const file = JSON.parse(readFileSync('test/store/project-file-version-1.json', 'utf8'));
    const { sources } = JSON.parse(readFileSync(at(ONE), 'utf8')).project;
    const clips = [{ ...file.project.clips[0], rawStartMs: 0, rawEndMs: 10_000 }];
    Object.assign(file.project, { sources, clips, gameStartMs: 0, gameEndMs: 60_000, ignored: [] });
    writeFileSync(at('old.json'), JSON.stringify(file));
    await succeed('export', 'card/one.mp4', '--project', 'old.json', '-o', 'old.mp4');
    expect(readFrameNumbers(at('old.mp4'))).toEqual([0, 1]);
  });

  it('are saved by a cut that keeps no rally, and by detect beside its JSON', async () => {
    const cut = start('cut', BLANK, '-o', 'none.mp4', '--save-project', 'cut.json', '--after', '7');
    expect((await cut.finished).code).toBe(1);
    expect((await openInApp('cut.json')).paddingAfterMs).toBe(7000);

    const { stdout } = await succeed('detect', BLANK, '--json', '--save-project', 'cut.json');
    expect(JSON.parse(stdout).rallies).toEqual([]);
    expect((await openInApp('cut.json')).paddingAfterMs).toBe(3000);
  });

  it('that were reviewed are not replaced, and each is exported once for each version', async () => {
    await reviewInApp(ONE, 1);
    await reviewInApp(TWO, 2);
    expect((await succeed(...DETECT_CARD)).stdout).toContain('0 project files made, 2 already');
    expect(await refuse('detect', 'card/one.mp4', '--save-project', ONE)).toContain('was changed');

    const command = ['export', '--each', '--project', 'projects', '-o', 'reels'];
    expect((await succeed(...command, 'card/*.mp4')).stdout).toContain('2 reels made');
    await reviewInApp(ONE, 3);
    renameSync(at('card/one.mp4'), at('projects/one.mp4'));
    expect((await succeed(...command)).stdout).toContain('1 reel made, 1 already done');
    expect(readdirSync(at('reels'))).toHaveLength(3);
    expect(readFrameNumbers(at('reels/one-reel.mp4'))).toEqual([3, 4]);
  });
});
