import { readFileSync, rmSync } from 'node:fs';
import type { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { Database } from 'node-sqlite3-wasm';
import { GRAPHS } from '../../../src/core/detection/features/graphs';
import { STEP_MS } from '../../../src/core/detection/types';
import { totalLength } from '../../../src/core/span';
import { ffmpeg } from '../../support/ffmpeg';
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

function fileAt(uri: string): File {
  const system = jest.requireActual<typeof import('expo-file-system')>('expo-file-system');
  return new system.File(uri);
}

/** Writes what ffmpeg makes of one of its own sources, which is enough to be joined. */
function encode(targetUri: string, source: string, lengthMs: number): string {
  const path = `.cache/phone/part-${process.pid}.mp4`;
  ffmpeg(['-f', 'lavfi', '-i', source, '-t', String(lengthMs / 1000), path]);
  fileAt(targetUri).writeSync(new Uint8Array(readFileSync(path)));
  rmSync(path);
  return targetUri;
}

export const native = new StandIn(
  film,
  {
    writeVideo: ({ targetUri, shots }) =>
      encode(targetUri, 'color=size=16x16:rate=5', Math.max(200, totalLength(shots))),
    writeAudio: ({ targetUri, stretches }) =>
      encode(targetUri, 'anullsrc=sample_rate=48000:cl=mono', totalLength(stretches)),
    async copy({ uri, targetUri }) {
      fileAt(targetUri).writeSync(await fileAt(uri).bytes());
      return targetUri;
    },
  },
  Platform.OS === 'android' ? 'android' : 'ios',
);

export const database = new Database();

/** The native side of `@react-native-documents/picker`. */
export const picker = {
  pick: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
  releaseLongTermAccess: jest.fn(async () => []),
};
