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
 * Says which frames to use, and throws where the rest of a group is not to be trusted. One patched
 * frame leaves only a smear, so it costs a single step, which gets it reported, and not a rally.
 */
function damageJudge(): (frame: Frame, isWanted: boolean) => boolean {
  let [isSmeared, isUnreported] = [false, false];
  return (frame, isWanted) => {
    if (frame.keyFrame) isSmeared = false;
    if (frame.decodeErrorFlags !== 0 || frame.hasFlags(AV_FRAME_FLAG_CORRUPT)) {
      if (isSmeared || frame.keyFrame) throw new Error('A group of frames is damaged.');
      isSmeared = isUnreported = true;
    }
    if (!isWanted) return false;
    const isUsable = !isUnreported;
    isUnreported = false;
    return isUsable;
  };
}

/**
 * Drives FFmpeg directly, on the worker's own thread. Mediabunny's way would hand every packet to
 * another thread and wrap every frame, though most are never looked at.
 */
export async function* decodeLuma(
  { stretch, packets, wanted, scaler, softwareOnly }: DecodingJob,
  threads: number,
): AsyncGenerator<DecodedLuma> {
  const hardware = softwareOnly ? null : hardwareFor(stretch);
  const context = openVideoDecoder(stretch.codec, stretch.config, { threads }, hardware);
  const [packet, frame] = [new Packet(), new Frame()];
  const reader = new LumaReader(scaler);
  packet.alloc();
  frame.alloc();

  const ready: DecodedLuma[] = [];
  const judge = damageJudge();
  function send(next: Packet | null): void {
    for (const decoded of decodeSync(context, next, frame)) {
      const timeUs = Number(decoded.pts);
      if (judge(decoded, wanted.has(timeUs))) ready.push({ timeUs, luma: reader.read(decoded) });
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
