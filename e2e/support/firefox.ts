import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import WebSocket from 'ws';
import { FIREFOX_PATH, PHONE } from './browser';

/** The little of Playwright's `Page` that Firefox's tab has too. */
export interface Tab {
  /** The value of an expression in the page, once it has settled. It must survive JSON. */
  evaluate(expression: string): Promise<unknown>;
  readonly mouse: { click(x: number, y: number): Promise<void> };
}

export interface FirefoxTab extends Tab {
  readonly downloadsFolder: string;
  close(): Promise<void>;
}

type Send = <Result>(method: string, params?: object) => Promise<Result>;

async function addressIn(log: Readable): Promise<string> {
  for await (const line of createInterface(log)) {
    const address = /BiDi listening on (ws:\S+)/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('Firefox ended before it could be driven.');
}

async function connect(address: string): Promise<Send> {
  const socket = new WebSocket(`${address}/session`);
  await once(socket, 'open');
  const calls = new Map<number, { resolve(result: never): void; reject(error: Error): void }>();
  socket.on('message', (text) => {
    const { id, error, message, result } = JSON.parse(String(text));
    if (error) calls.get(id)?.reject(new Error(`${error}: ${message}`));
    else calls.get(id)?.resolve(result as never);
  });
  socket.on('close', () => calls.forEach(({ reject }) => reject(new Error('Firefox has closed.'))));
  return (method, params = {}) =>
    new Promise((resolve, reject) => {
      const id = calls.size;
      calls.set(id, { resolve, reject });
      socket.send(JSON.stringify({ id, method, params }), (error) => error && reject(error));
    });
}

/**
 * Opens a page in the system's Firefox, with a new profile in `folder`, over WebDriver BiDi. That
 * needs no geckodriver, which Debian lacks. Playwright asks for commands that Firefox ESR lacks.
 */
export async function openInFirefox(url: string, folder: string): Promise<FirefoxTab> {
  const downloadsFolder = join(folder, 'downloads');
  mkdirSync(downloadsFolder, { recursive: true });
  const preferences = {
    'intl.accept_languages': 'en-GB',
    'browser.download.folderList': 2,
    'browser.download.dir': downloadsFolder,
  };
  const lines = Object.entries(preferences).map(
    (pair) => `user_pref(${JSON.stringify(pair).slice(1, -1)});`,
  );
  writeFileSync(join(folder, 'user.js'), lines.join('\n'));
  const options = ['--headless', '--no-remote', '--profile', folder, '--remote-debugging-port=0'];
  const firefox = spawn(FIREFOX_PATH, options, { stdio: ['ignore', 'ignore', 'pipe'] });
  await once(firefox, 'spawn');
  const ended = once(firefox, 'exit');
  const close = async (): Promise<void> => void (await (firefox.kill(), ended));

  try {
    const send = await connect(await addressIn(firefox.stderr));
    firefox.stderr.resume();
    await send('session.new', { capabilities: {} });
    const { context } = await send<{ context: string }>('browsingContext.create', { type: 'tab' });
    await send('browsingContext.setViewport', { context, viewport: PHONE });
    await send('browsingContext.navigate', { context, url, wait: 'complete' });
    return { ...tabOf(send, context), downloadsFolder, close };
  } catch (error) {
    await close();
    throw error;
  }
}

function tabOf(send: Send, context: string): Tab {
  type Evaluated = { result: { value: string }; exceptionDetails?: { text: string } };
  return {
    async evaluate(expression) {
      const { result, exceptionDetails } = await send<Evaluated>('script.evaluate', {
        expression: `(async () => JSON.stringify((await ${expression}) ?? null))()`,
        target: { context },
        awaitPromise: true,
      });
      if (exceptionDetails) throw new Error(exceptionDetails.text);
      return JSON.parse(result.value);
    },
    mouse: {
      async click(x, y) {
        const actions = [
          { type: 'pointerMove', x, y },
          { type: 'pointerDown', button: 0 },
          { type: 'pointerUp', button: 0 },
        ];
        await send('input.performActions', {
          context,
          actions: [{ type: 'pointer', id: 'mouse', actions }],
        });
      },
    },
  };
}
