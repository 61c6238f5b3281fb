import { loadGraphs, type Graphs } from '../features/graphs';

/** `scripts/build-worker.mts` puts these files beside the worker. */
const beside = (file: string): URL => new URL(file, self.location.href);

async function readModel(file: string): Promise<Uint8Array> {
  const response = await fetch(beside(file));
  if (!response.ok) throw new Error(`${file} is missing from the app. Reload the page.`);
  return new Uint8Array(await response.arrayBuffer());
}

let graphs: Promise<Graphs> | undefined;

export function loadBrowserGraphs(): Promise<Graphs> {
  return (graphs ??= loadGraphs(readModel));
}
