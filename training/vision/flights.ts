/** Reads picture rows of 16:9 frames on standard input, and prints what the tracker makes of them. */
import { readFileSync } from 'node:fs';

import { ballSightings } from '../../src/core/detection/tracking/ball-candidates';
import { GRAPHS } from '../../src/core/detection/features/graphs';
import { trackBall } from '../../src/core/detection/tracking/tracker';

const picture = readFileSync(0);
const stepCount = picture.length / GRAPHS.picture.rowBytes;
const sightings = ballSightings({ picture, stepCount, sound: null, aspect: 16 / 9 });
const { flights } = trackBall(sightings);
process.stdout.write(JSON.stringify({ flights, candidates: sightings.candidates }));
