import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeProjectFile } from '../../src/core/formats/project-file';
import type { Project } from '../../src/core/project';
import { projectOf } from './projects';
import { Disk } from './system';

/** For a step that analyses or encodes video. */
export const LONG = { timeout: 240_000 };

/** One tab of the app, and the steps that many tests share. */
export class App {
  readonly disk: Disk;

  constructor(
    readonly page: Page,
    private readonly folder: string,
  ) {
    mkdirSync(folder, { recursive: true });
    this.disk = new Disk(page, folder);
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Screens lower in the stack stay in the page, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A project's row on the Projects tab. */
  project(name: string): Locator {
    return this.page.getByRole('listitem').filter({ hasText: name }).getByRole('button').first();
  }

  async open(): Promise<void> {
    await this.page.goto('./');
    await expect(this.heading('Projects')).toBeVisible();
  }

  /** Opens the app in another tab of the same browser. */
  async newTab(): Promise<App> {
    const tab = new App(await this.page.context().newPage(), this.folder);
    await tab.page.setViewportSize(this.page.viewportSize()!);
    await tab.page.goto('./');
    return tab;
  }

  /** Closes the tab with no warning, as a crash would, and opens the app again. */
  async restart(): Promise<App> {
    await this.page.close();
    const tab = await this.newTab();
    await expect(tab.heading('Projects')).toBeVisible();
    return tab;
  }

  /** Presses a button that asks for a file with the browser's plain dialog. */
  async choose(button: Locator, ...paths: string[]): Promise<void> {
    const [dialog] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await dialog.setFiles(paths);
  }

  /** From Projects to Game range. */
  async createProject(name: string, ...videos: string[]): Promise<void> {
    await this.button('New project').click();
    await this.disk.offer(...videos);
    await this.button('Choose a video').click();
    await this.page.getByRole('textbox', { name: 'Project name' }).fill(name);
    await this.button('Continue').click();
    await expect(this.heading('Game range')).toBeVisible();
  }

  /** Opens a project with the given clips and options, by way of a project file. */
  async openProjectFile(
    videos: string[],
    changes: Partial<Project>,
    curve: Uint8Array = new Uint8Array(),
  ): Promise<Project> {
    const project = projectOf(videos, changes);
    const path = join(this.folder, 'seed.volleyreel.json');
    writeFileSync(path, writeProjectFile({ project, curve, damaged: [] }));
    await this.choose(this.button('Open a project file'), path);
    return project;
  }

  /** From Projects to Review, with the given clips and options and no analysis. */
  async seed(
    video: string | string[],
    changes: Partial<Project>,
    curve?: Uint8Array,
  ): Promise<Project> {
    const videos = [video].flat();
    await this.disk.offer(...videos);
    const project = await this.openProjectFile(videos, changes, curve);
    await this.button('Choose the video').click();
    await expect(this.heading('Review')).toBeVisible();
    return project;
  }

  /** Moves Game range's playhead from the keyboard, to a multiple of ten seconds. */
  async seek(seconds: number): Promise<void> {
    await this.page.getByRole('slider', { name: 'Position in the recording' }).press('Home');
    for (let at = 0; at < seconds; at += 10) await this.page.keyboard.press('Shift+ArrowRight');
  }

  /** From Export to the finished reel, of which it returns a copy. */
  async exportReel(): Promise<string> {
    await this.button('Export MP4').click();
    await expect(this.heading('Your reel is ready')).toBeVisible(LONG);
    return this.disk.lastSaved();
  }

  /** Presses a button that saves a text file, and returns a copy of the file. */
  async saveDocument(button: Locator): Promise<string> {
    await button.click();
    await expect(this.text(/^Saved “/)).toBeVisible();
    await this.button('Dismiss').click();
    return this.disk.lastSaved();
  }

  /** Fails on anything that axe calls serious or critical. */
  async checkAccessibility(): Promise<void> {
    // Loading axe costs more than running it, so each page gets it once.
    if (!(await this.page.evaluate(() => 'axe' in window))) await this.page.evaluate(axe.source);
    const violations = await this.page.evaluate(async () => {
      const inPage = (window as unknown as { axe: typeof axe }).axe;
      return (await inPage.run({ resultTypes: ['violations'], preload: false })).violations;
    });
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect(serious).toEqual([]);
  }
}
