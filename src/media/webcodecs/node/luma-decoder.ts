import { setImmediate } from 'node:timers/promises';
import { AV_FRAME_FLAG_CORRUPT } from 'node-av/constants';
import { Frame, Packet } from 'node-av/lib';
import type { DecodedLuma, DecodingJob } from '../features/pictures';
import { hardwareFor } from './hardware';
import { decodeSync, fillPacket } from './libav';
import { LumaReader } from './luma-reader';
import { openVideoDecoder } from './video-decoder';

/** Decoder and graph push each other out of the processor's cache, so they take long turns. */
const FRAMES_A_TURN = 16;

/**
 * Drives FFmpeg directly, on the worker's own thread. Mediabunny's way would hand every packet to
 * another thread and wrap every frame, though most are never looked at.
 */
export async function* decodeLuma(
  { recording, packets, wanted, scaler, softwareOnly }: DecodingJob,
  threads: number,
): AsyncGenerator<DecodedLuma> {
  const hardware = softwareOnly ? null : hardwareFor(recording);
  const context = openVideoDecoder(recording.codec, recording.config, { threads }, hardware);
  const [packet, frame] = [new Packet(), new Frame()];
  const reader = new LumaReader(scaler);
  packet.alloc();
  frame.alloc();

  const ready: DecodedLuma[] = [];
  function send(next: Packet | null): void {
    for (const { decodeErrorFlags } of decodeSync(context, next, frame)) {
      if (decodeErrorFlags !== 0 || frame.hasFlags(AV_FRAME_FLAG_CORRUPT)) {
        throw new Error('A frame is damaged.');
      }
      const timeUs = Number(frame.pts);
      if (wanted.has(timeUs)) ready.push({ timeUs, luma: reader.read(frame) });
    }
  }

  try {
    for await (const encoded of packets) {
      fillPacket(packet, encoded, encoded.microsecondTimestamp);
      send(packet);
      if (ready.length >= FRAMES_A_TURN) yield* ready.splice(0);
      // Nothing else here waits, and a request to cancel must get its turn.
      await setImmediate();
    }
    send(null);
    yield* ready.splice(0);
  } catch (error) {
    yield* ready;
    throw error;
  } finally {
    reader.close();
    frame.free();
    packet.free();
    context.freeContext();
  }
}
