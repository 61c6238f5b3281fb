import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs one of Expo's commands with no network, and returns what it printed. */
export function runTool(tool: string, args: readonly string[], cwd = '.'): string {
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(resolve('node_modules/.bin', tool), args, {
    cwd,
    env: { ...process.env, ...quiet, NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });
}
