// `npm run sample`. It runs as a bundle, because the codecs load only from an ES module.
import { mkdir, stat, writeFile } from 'node:fs/promises';
import { SAMPLE_SCENARIO } from './scenario';
import { writeSimulatedMatch } from './write';

const FOLDER = 'assets/sample';
/** The sample ships inside every app, and this quantiser keeps it under 2.5 MB. */
const OPTIONS = { height: 540, fps: 25, quantiser: 37 };

const video = `${FOLDER}/simulated-match.mp4`;
await mkdir(FOLDER, { recursive: true });
const truth = await writeSimulatedMatch(video, SAMPLE_SCENARIO, OPTIONS);
await writeFile(`${FOLDER}/simulated-match.json`, `${JSON.stringify(truth, null, 2)}\n`);
console.log(`${video}: ${truth.rallies.length} rallies, ${(await stat(video)).size} bytes`);
