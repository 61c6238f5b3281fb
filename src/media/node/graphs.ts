import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { loadGraphs, type Graphs } from '../features/graphs';

/** This file runs both from `src/` and from a bundle in `dist/`. */
function modelsFolder(): string {
  let folder = dirname(fileURLToPath(import.meta.url));
  while (!existsSync(join(folder, 'package.json')) && folder !== dirname(folder)) {
    folder = dirname(folder);
  }
  return join(folder, 'models');
}

let graphs: Promise<Graphs> | undefined;

/** The feature graphs, run on the calling thread. */
export function loadNodeGraphs(): Promise<Graphs> {
  return (graphs ??= loadGraphs((file) => readFile(join(modelsFolder(), file))));
}
