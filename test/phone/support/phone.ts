import { readFileSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import { GRAPHS } from '../../../src/core/detection/features/graphs';
import { STEP_MS } from '../../../src/core/detection/types';
import { StandIn } from './stand-in';

/** A project needs a minute, which three plays of one rally fill at a third of the cost. */
const thrice = (name: string): Uint8Array =>
  new Uint8Array(Buffer.concat(Array(3).fill(readFileSync(`.cache/phone/${name}.bin`))));

const picture = thrice('picture');
const durationMs = (picture.length / GRAPHS.picture.rowBytes) * STEP_MS;
const film = {
  durationMs,
  frameMs: Array.from({ length: durationMs / 40 }, (_, n) => 40 * n),
  picture,
  sound: thrice('sound'),
};

export const native = new StandIn(film, (uri) => {
  const { File } = jest.requireActual<typeof import('expo-file-system')>('expo-file-system');
  new File(uri).writeSync(new Uint8Array(readFileSync('assets/device-check/clip.mp4')));
});

export const database = new Database();

/** The native side of `@react-native-documents/picker`. */
export const picker = {
  pick: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
  releaseLongTermAccess: jest.fn(),
};
