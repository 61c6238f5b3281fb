import { execFileSync } from 'node:child_process';
import { delimiter, resolve } from 'node:path';

/** Runs a command, with Expo's network use turned off, and returns what it printed. */
export function runTool(tool: string, args: readonly string[], cwd = '.'): string {
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const PATH = [resolve('node_modules/.bin'), process.env.PATH].join(delimiter);
  return execFileSync(tool, args, {
    cwd,
    env: { ...process.env, ...quiet, PATH, NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });
}
