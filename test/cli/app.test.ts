import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { commandIn } from '../support/cli';
import { tempDir } from '../support/media';

const { start, refuse } = commandIn(tempDir());
let server: ReturnType<typeof start>;
let port: string;

beforeAll(async () => {
  server = start('app', '--port', '0', '--no-open');
  const [line] = await once(server.child.stdout!, 'data');
  port = /http:\/\/127\.0\.0\.1:(\d+)\//.exec(line)![1]!;
});
afterAll(() => server.child.kill());

/** Sends the path as it is; `fetch` would tidy its dots away first. */
async function statusOf(path: string): Promise<number> {
  const [response] = await once(get({ host: '127.0.0.1', port, path }), 'response');
  return response.resume().statusCode;
}

it("volleyreel app gives out only the app's own files", async () => {
  expect(await statusOf('/')).toBe(200);
  for (const path of ['/../cli.mjs', '/%2e%2e/cli.mjs', '/..%2fcli.mjs', '/package.json', '/%']) {
    expect(await statusOf(path), path).toBe(404);
  }
});

it('volleyreel app says when its port is taken', async () => {
  expect(await refuse('app', '--port', port, '--no-open')).toContain(`Port ${port} is in use`);
});
