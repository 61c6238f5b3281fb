import { join } from 'node:path';
import { afterAll, expect } from 'vitest';
import { word } from '../../src/core/messages';
import type { Piece } from '../../src/core/source';
import type { Control, MediaEngine } from '../../src/media/engine';
import { createNodeEngine } from '../../src/media/node/engine';
import { tempDir } from '../support/media';
import { requestFor, sourceFileAt, witness, type Change } from './export-witness';

/** A real engine and a folder to work in. Call it at the top of a test file. */
export function exportBench(engine: MediaEngine & { close(): Promise<void> } = createNodeEngine()) {
  const folder = tempDir();
  afterAll(() => engine.close());
  let count = 0;

  const open = (path: string) => sourceFileAt(engine, path);

  async function run(pieces: readonly Piece[], change?: Change, control?: Control) {
    const path = join(folder, `reel-${count++}.mp4`);
    const result = await engine.export(requestFor(pieces, path, change), control);
    return {
      path,
      ...result,
      notFastBecause: result.notFastBecause && word(result.notFastBecause),
    };
  }

  /** Exports, and requires exactly the pieces' frames, at their own pace and in time with the sound. */
  async function runExactly(pieces: readonly Piece[], change?: Change) {
    const reel = await run(pieces, change);
    const seen = witness(reel.path, pieces);
    expect(seen.wanted.length).toBeGreaterThan(0);
    expect(seen.shown).toEqual(seen.wanted);
    expect(seen.worstPaceErrorMs).toBeLessThan(0.1);
    expect(seen.worstLagMs).toBeLessThan(2);
    return { ...reel, ...seen };
  }

  async function runWhole(uri: string, change?: Change) {
    const file = await open(uri);
    return run([{ file, startMs: 0, endMs: file.durationMs, offsetMs: 0 }], change);
  }

  return { at: (name: string) => join(folder, name), open, run, runExactly, runWhole };
}
