import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import loadWabt from 'wabt';

const SOURCE = new URL('../src/media/features/scale-kernel.wat', import.meta.url);
const ASSEMBLED = new URL('../src/media/features/scale-kernel.json', import.meta.url);

/** The scaling kernel as WebAssembly, in base 64. It is committed, so that nothing waits on a build. */
export async function assembleKernel(): Promise<string> {
  const module = (await loadWabt()).parseWat('scale-kernel.wat', readFileSync(SOURCE, 'utf8'));
  module.validate();
  return Buffer.from(module.toBinary({}).buffer).toString('base64');
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  writeFileSync(ASSEMBLED, `${JSON.stringify({ base64: await assembleKernel() }, null, 2)}\n`);
}
