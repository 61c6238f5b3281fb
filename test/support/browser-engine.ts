import { once } from 'node:events';
import { createReadStream, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { LAUNCH_OPTIONS } from '../../e2e/support/browser';
import { buildWorker } from '../../scripts/build-worker.mjs';
import { ReelError } from '../../src/core/errors';
import type { Control, MediaEngine } from '../../src/media/engine';
import type { Bridge, PageMethods } from './browser-page';

declare const bridge: Bridge;

export interface DrivenBrowserEngine extends MediaEngine {
  thumbnails(path: string, timesMs: number[], height: number): Promise<Buffer[]>;
  /** The brightness along the top of what a `<video>` element shows at a moment. */
  playerRowAt(path: string, timeMs: number): Promise<Uint8Array>;
  /** The two halves of `export`: writing the reel to the browser's storage, and fetching it. */
  exportInPage: MediaEngine['export'];
  saveReel(path: string): Promise<void>;
  /** What the page or its workers logged as errors: a breach of the security policy would be one. */
  readonly errors: readonly string[];
  close(): Promise<void>;
}

const POLICY =
  "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self' blob:; connect-src 'self'; img-src data:; media-src blob:";
const TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};
const PAGE = '<link rel="icon" href="data:"><input type="file"><script src="page.js"></script>';

/** Serves the engine from a subfolder, under a strict policy, with no cross-origin isolation. */
async function serve(folder: string): Promise<Server> {
  const app = join(folder, 'app');
  const served = [...(await buildWorker(app)), 'index.html', 'page.js'].map(
    (path) => `/app/${path}`,
  );
  const entry = fileURLToPath(new URL('browser-page.ts', import.meta.url));
  await build({ entryPoints: [entry], bundle: true, outfile: join(app, 'page.js') });
  writeFileSync(join(app, 'index.html'), PAGE);

  const server = createServer(({ url = '' }, response) => {
    if (!served.includes(url)) return void response.writeHead(404).end();
    const type = TYPES[extname(url)] ?? 'application/octet-stream';
    response.writeHead(200, { 'content-type': type, 'content-security-policy': POLICY });
    createReadStream(join(folder, url)).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** The web app's engine in real Chromium, behind the engine contract. Its uris are paths. */
export async function openBrowserEngine(): Promise<DrivenBrowserEngine> {
  const folder = mkdtempSync(join(tmpdir(), 'volleyreel-browser-'));
  const server = await serve(folder);
  // With a profile on disk, as a user has: without one, the reel would be written to memory.
  const browser = await chromium.launchPersistentContext(join(folder, 'profile'), LAUNCH_OPTIONS);
  const page = browser.pages()[0]!;
  const errors: string[] = [];
  page.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
  page.on('pageerror', ({ message }) => errors.push(message));
  const controls: Control[] = [];
  await page.exposeFunction('reportProgress', (id: number, share: number) =>
    controls[id]!.onProgress?.(share),
  );
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/app/index.html`);

  async function call<Name extends keyof PageMethods>(
    name: Name,
    args: unknown[] = [],
    control: Control = {},
  ): Promise<Awaited<ReturnType<PageMethods[Name]>>> {
    const id = controls.push(control) - 1;
    const cancel = (): void => void page.evaluate((id) => bridge.cancel(id), id);
    control.signal?.addEventListener('abort', cancel);
    const outcome = await page.evaluate((all) => bridge.call(...all), [
      id,
      name,
      args,
    ] as Parameters<Bridge['call']>);
    control.signal?.removeEventListener('abort', cancel);
    if (outcome.code) throw new ReelError(outcome.code, outcome.reason);
    return outcome.value as Awaited<ReturnType<PageMethods[Name]>>;
  }

  const picked = new Set<string>();
  let picking = Promise.resolve();
  /** Chooses the file in the page's picker, once, as a user would. */
  function pick(path: string): Promise<void> {
    if (picked.has(path) || !existsSync(path)) return picking;
    picked.add(path);
    return (picking = picking.then(async () => {
      await page.setInputFiles('input', path);
      await call('takePicked', [path]);
    }));
  }
  const callAbout = <Name extends keyof PageMethods>(
    name: Name,
    path: string,
    args: unknown[],
    control?: Control,
  ) => pick(path).then(() => call(name, [path, ...args], control));
  const bytes = (base64: string): Uint8Array => new Uint8Array(Buffer.from(base64, 'base64'));

  const exportInPage: MediaEngine['export'] = async (request, control) => {
    for (const { file } of request.items) await pick(file.uri);
    // Playwright carries a plain Uint8Array into the page, but not a Buffer.
    const overlays = request.overlays.map((image) => ({
      ...image,
      png: new Uint8Array(image.png),
    }));
    return call('export', [{ ...request, overlays }], control);
  };
  async function saveReel(path: string): Promise<void> {
    const [download] = await Promise.all([page.waitForEvent('download'), call('downloadReel')]);
    await download.saveAs(path);
  }

  return {
    errors,
    exportInPage,
    saveReel,
    concurrency: await call('concurrency'),
    probe: (path) => callAbout('probe', path, []),
    frameTimes: (path, span) => callAbout('frameTimes', path, [span]),
    thumbnails: async (path, timesMs, height) =>
      (await callAbout('thumbnails', path, [timesMs, height])).map((image) =>
        Buffer.from(image, 'base64'),
      ),
    playerRowAt: async (path, timeMs) =>
      Uint8Array.from(await callAbout('playerRowAt', path, [timeMs])),
    async extractFrames(path, steps, control) {
      const { picture, sound, damaged } = await callAbout('extractFrames', path, [steps], control);
      return { picture: bytes(picture), sound: sound === null ? null : bytes(sound), damaged };
    },
    async export(request, control) {
      const result = await exportInPage(request, control);
      await saveReel(request.targetUri);
      return result;
    },
    async estimate(request, control) {
      for (const { file } of request.items) await pick(file.uri);
      return call('estimate', [request], control);
    },
    async close() {
      await browser.close();
      server.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
