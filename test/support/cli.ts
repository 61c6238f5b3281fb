import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { expect } from 'vitest';
import { tempDir } from './media';

export const SAMPLE = resolve('assets/sample/simulated-match.mp4');
const COMMAND = resolve('bin/volleyreel.mjs');

export interface Finished {
  code: number | null;
  stdout: string;
  stderr: string;
}

export const canCrash = process.platform === 'linux';

/** Gives the process that does a running command's work a segmentation fault. */
export function crash({ pid }: ChildProcess): void {
  const worker = parseInt(readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8'));
  process.kill(worker, 'SIGSEGV');
}

/** Runs the built command in `folder`, with its own receipts, and a feature cache there. */
export function commandIn(folder: string) {
  const data = tempDir();
  const start = (...args: string[]): { child: ChildProcess; finished: Promise<Finished> } => {
    const own = { VOLLEYREEL_CACHE: resolve(folder, 'cache'), VOLLEYREEL_DATA: data };
    const env = { ...process.env, ...own };
    const child = spawn(process.execPath, [COMMAND, ...args], { cwd: folder, env });
    const said = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text) => (said.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (said.stderr += text));
    return { child, finished: once(child, 'close').then(([code]) => ({ code, ...said })) };
  };
  return {
    start,
    async succeed(...args: string[]): Promise<Finished> {
      const finished = await start(...args).finished;
      expect(finished.code, finished.stderr).toBe(0);
      return finished;
    },
    /** Expects a failure told in one line, and returns the line. */
    async refuse(...args: string[]): Promise<string> {
      const { code, stderr } = await start(...args).finished;
      expect(stderr).toMatch(/^error: [^\n]+\n$/);
      expect(code).toBe(1);
      return stderr;
    },
  };
}
