// Writes the fixed features that the stand-in gives: the sample match's first rally.
import { mkdirSync, writeFileSync } from 'node:fs';
import { createNodeEngine } from '../../../src/media/node/engine';

const engine = createNodeEngine();
const steps = { firstStep: 0, stepCount: 210 };
const { picture, sound } = await engine.extractFrames('assets/sample/simulated-match.mp4', steps);
await engine.close();

mkdirSync('.cache/phone', { recursive: true });
writeFileSync('.cache/phone/picture.bin', picture);
writeFileSync('.cache/phone/sound.bin', sound ?? '');
