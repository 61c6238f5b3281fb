// Feeds mutated recordings to our own parsers, and to the engine on top of them. `fuzz.test.ts` runs it.
// It prints each case before it runs, so the last line names one that crashes or hangs.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { analysisSize } from '../../src/core/detection/features/graphs';
import { ReelError } from '../../src/core/errors';
import { mediaInfoSchema } from '../../src/core/source';
import * as avc from '../../src/media/h264/avc';
import { readSequence, readSliceHeader } from '../../src/media/h264/avc-headers';
import { exportOnNode } from '../../src/media/node/export/platform';
import { roleReader } from '../../src/media/features/bitstream';
import { picturesAt, type LumaDecoder } from '../../src/media/features/pictures';
import { createScaler } from '../../src/media/features/scale';
import { createNodeEngine } from '../../src/media/node/engine';
import { nodeHost } from '../../src/media/node/host';
import { decodeLuma } from '../../src/media/node/luma-decoder';
import { withRecording } from '../../src/media/recording/open/open';
import { makeVideo } from '../support/ffmpeg';
import { piecesAt, requestFor, sourceFileAt } from './export-witness';
import { mutate, randomFrom, type Random } from './mutate';
import { concatenate, remux, withEdits } from './odd-recordings';

/** A clean case takes a few hundredths of a second, and the process about 200 MB. */
const CAP = { cpuS: 10, residentBytes: 1e9 };

const folder = mkdtempSync(join(tmpdir(), 'volleyreel-fuzz-'));
const at = (name: string): string => join(folder, name);
const engine = createNodeEngine();
const decode: LumaDecoder = (job) => decodeLuma(job, 1);

const plain = makeVideo(at('plain.mp4'), {
  seconds: 1,
  width: 64,
  height: 32,
  videoArgs: ['-g', '10'],
});
const stream = remux(plain, at('stream.m2ts'));
const originals = [
  plain,
  remux(plain, at('first.mp4'), '-movflags', 'faststart', '-timecode', '01:02:03:04'),
  withEdits(plain, at('edited.mov'), [
    [0, 0.3],
    [0.5, 1],
  ]),
  remux(plain, at('adpcm.mov'), '-c:a', 'adpcm_ima_qt'),
  stream,
  concatenate(at('joined.m2ts'), stream, stream),
].map((path) => readFileSync(path));

/** Probes, lists, decodes and exports. Only a `ReelError` may come of it. */
async function cut(bytes: Uint8Array, random: Random): Promise<string> {
  const path = at('case');
  writeFileSync(path, bytes);
  try {
    const file = await sourceFileAt(engine, path);
    mediaInfoSchema.parse(file);
    const span = { startMs: 0, endMs: Math.min(file.durationMs, 2000) };
    await engine.frameTimes(path, span);
    await withRecording(nodeHost, path, async (recording) => {
      const scaler = createScaler(analysisSize(recording), recording.periods[0]);
      for await (const luma of picturesAt(recording, [0, 500, 900], {
        decode,
        scaler,
        signal: undefined,
      }))
        void luma;
    });
    const pieces = piecesAt(file, [100, span.endMs]);
    const { damaged } = await exportOnNode(
      requestFor(pieces, at('reel.mp4'), { fast: random(2) === 0 }),
    );
    return damaged || file.notes?.some(({ code }) => code === 'cutShort') ? 'damage named' : 'read';
  } catch (error) {
    if (!(error instanceof ReelError)) throw error;
    if (process.env.FUZZ_MESSAGES) console.log(error.message, String(error.cause));
    return 'refused';
  }
}

/** These take any bytes, and throw nothing. */
function parseUnits(original: Buffer, random: Random): void {
  const [recordAt, frameAt] = [original.lastIndexOf('avcC') + 4, original.indexOf('mdat') + 4];
  const description = mutate(original.subarray(recordAt, recordAt + 64), random);
  const frame = mutate(
    original.subarray(frameAt, frameAt + 4 + original.readUInt32BE(frameAt) + 200),
    random,
  );
  const sets = avc.readRecord(description);
  if (sets) avc.writeRecord(sets);
  if (sets) avc.highestId(sets);
  const units = [
    ...(avc.splitByLengths(frame) ?? []),
    ...avc.splitAtStartCodes(frame),
    frame.subarray(4),
  ];
  for (const unit of [...units, ...(sets?.sps ?? [])]) {
    readSliceHeader(avc.renumbered(unit), readSequence(unit));
  }
  for (const codec of ['avc', 'hevc'] as const)
    roleReader({ codec, config: { codec, description } })(frame);
}

async function fuzz(firstSeed: number, cases: number): Promise<void> {
  const outcomes: Record<string, number> = {};
  let slowestS = 0;
  for (let seed = firstSeed; seed < firstSeed + cases; seed++) {
    console.log(`case ${seed}`);
    const [random, before] = [randomFrom(seed), process.cpuUsage()];
    for (let n = 0; n < 20; n++) parseUnits(originals[0]!, random);
    const outcome = await cut(mutate(originals[seed % originals.length]!, random), random);
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    const { user, system } = process.cpuUsage(before);
    slowestS = Math.max(slowestS, (user + system) / 1e6);
    if (slowestS > CAP.cpuS) throw new Error(`It took ${slowestS} s of the processor.`);
    if (1024 * process.resourceUsage().maxRSS > CAP.residentBytes)
      throw new Error('It took too much memory.');
  }
  console.log(
    JSON.stringify({
      outcomes,
      slowestS,
      peakMB: Math.round(process.resourceUsage().maxRSS / 1024),
    }),
  );
}

void fuzz(Number(process.argv[2]), Number(process.argv[3])).finally(() =>
  rmSync(folder, { recursive: true }),
);
