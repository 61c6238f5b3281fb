import { join } from 'node:path';
import { EncodedPacketSink, type InputTrack } from 'mediabunny';
import { beforeAll, expect, test } from 'vitest';
import type { Span } from '../../src/core/span';
import { focusTrack } from '../../src/media/mp4/focus';
import { readMovieHeader } from '../../src/media/mp4/movie-header';
import { readSampleTables } from '../../src/media/mp4/tables';
import { nodeHost } from '../../src/media/node/host';
import { withRecording } from '../../src/media/recording/open/open';
import { ffmpeg, makeVideo } from '../support/ffmpeg';
import { tempDir } from '../support/media';

const folder = tempDir();
const at = (name: string): string => join(folder, name);

beforeAll(() => {
  // Uneven frames, B-frames and far key frames give every table of the index many entries.
  const uneven = {
    filter: "select='gt(mod(n*n,11),1)'",
    outputArgs: ['-vsync', 'vfr', '-g', '600'],
  };
  makeVideo(at('part.mp4'), {
    seconds: 30,
    width: 32,
    height: 16,
    sound: 'sine=r=22050',
    ...uneven,
  });
  const repeated = ['-stream_loop', '9', '-i', at('part.mp4'), '-c', 'copy'];
  ffmpeg([...repeated, at('long.mp4')]);
  ffmpeg([...repeated, '-output_ts_offset', '40', at('delayed.mp4')]);
  ffmpeg([...repeated, '-c:a', 'pcm_s16le', at('pcm.mov')]);
  ffmpeg(['-ss', '19', '-i', at('long.mp4'), '-c', 'copy', at('trimmed.mp4')]);
});

async function packetsOf(track: InputTrack, { startMs, endMs }: Span): Promise<string[]> {
  const sink = new EncodedPacketSink(track);
  const first = (await sink.getKeyPacket(startMs / 1000)) ?? undefined;
  const packets = [];
  for await (const { timestamp, duration, type, data } of sink.packets(first)) {
    packets.push([timestamp, duration, type, Buffer.from(data).toString('hex')].join());
    if (timestamp * 1000 > endMs) break;
  }
  return packets;
}

test.each(['long.mp4', 'delayed.mp4', 'trimmed.mp4', 'pcm.mov'])(
  'within its focus, a shortened index gives the same packets: %s',
  async (name) => {
    for (const startMs of [45_000, 138_500, 275_000]) {
      const span = { startMs, endMs: startMs + 5000 };
      const read = (focus?: Span) =>
        withRecording(
          nodeHost,
          at(name),
          async ({ periods: [{ video }], durationMs }) => ({
            durationMs,
            video: await packetsOf(video, span),
            audio: await packetsOf((await video.input.getAudioTracks())[0]!, span),
          }),
          focus,
        );
      const whole = await read();
      expect(whole.video.length).toBeGreaterThan(90);
      expect(await read(span)).toEqual(whole);
    }
  },
);

test('a shortened index does not grow with the recording', async () => {
  const sizes = [];
  ffmpeg(['-stream_loop', '3', '-i', at('long.mp4'), '-c', 'copy', at('longer.mp4')]);
  for (const name of ['long.mp4', 'longer.mp4']) {
    const file = await nodeHost.openFile(at(name));
    const { tracks } = (await readMovieHeader(file))!;
    const tables = await readSampleTables(file, tracks[0]!.box);
    const patches = focusTrack(tracks[0]!, tables, { startMs: 100_000, endMs: 130_000 });
    file.release();
    expect(patches).toHaveLength(3);
    sizes.push(patches.reduce((sum, { bytes }) => sum + bytes.length, 0));
  }
  expect(sizes[1]).toBeLessThan(sizes[0]! * 1.1);
});
