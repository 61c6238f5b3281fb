import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import loadWabt from 'wabt';
import { GRAPH_KERNELS } from './graph-kernels.mjs';

const inMedia = (path: string): URL => new URL(`../src/media/${path}`, import.meta.url);

/** WebAssembly text, and where it goes as base 64. That is committed, so that nothing waits on a build. */
export const KERNELS = [
  ...['features/scale-kernel', 'recording/resample-kernel'].map((name) => ({
    text: readFileSync(inMedia(`${name}.wat`), 'utf8'),
    assembled: inMedia(`${name}.json`),
  })),
  { text: GRAPH_KERNELS, assembled: inMedia('graph-runner/kernels.json') },
];

export async function assembleKernel(text: string): Promise<string> {
  const module = (await loadWabt()).parseWat('kernel.wat', text);
  module.validate();
  const base64 = Buffer.from(module.toBinary({}).buffer).toString('base64');
  return `${JSON.stringify({ base64 }, null, 2)}\n`;
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  for (const { text, assembled } of KERNELS) writeFileSync(assembled, await assembleKernel(text));
}
