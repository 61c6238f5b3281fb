import { Command } from 'commander';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { wholeNumber } from '../arguments';
import { CommandError } from '../errors';
import { note, print } from '../terminal';

/** Browsers keep projects by address, so another port is never picked silently: they would look lost. */
const DEFAULT_PORT = 4725;
const HOST = '127.0.0.1';
/** Beside the bundled command. */
const WEB_FOLDER = fileURLToPath(new URL('web', import.meta.url));

async function run(options: { port: number; open: boolean }): Promise<void> {
  if (!existsSync(join(WEB_FOLDER, 'index.html'))) {
    throw new CommandError('The web app has not been built. Run "npm run build" first.');
  }
  const [{ default: sirv }, { default: open }] = await Promise.all([
    import('sirv'),
    import('open'),
  ]);
  // sirv lists the folder once, and answers only for the files on that list.
  const server = createServer(sirv(WEB_FOLDER, { etag: true, maxAge: 0 }));
  await once(server.listen(options.port, HOST), 'listening').catch(
    ({ code }: NodeJS.ErrnoException) => {
      const busy =
        `Port ${options.port} is in use. If VolleyReel is already running, open ` +
        `http://${HOST}:${options.port}/; if not, choose another with --port.`;
      const barred = `This computer does not let VolleyReel use port ${options.port}. Choose another with --port.`;
      throw new CommandError(code === 'EADDRINUSE' ? busy : barred);
    },
  );

  const url = `http://${HOST}:${(server.address() as AddressInfo).port}/`;
  print(`VolleyReel is at ${url} (Ctrl-C stops it)`);
  if (options.open) await open(url).catch(() => note('Open that address in your browser.'));
}

export const appCommand = (): Command =>
  new Command('app')
    .description('serve the web app on this computer only, and open it')
    .option('--port <N>', 'each port has its own projects', wholeNumber(0, 65535), DEFAULT_PORT)
    .option('--no-open', 'do not open a browser')
    .action(run);
