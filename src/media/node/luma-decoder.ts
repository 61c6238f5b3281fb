import { setImmediate } from 'node:timers/promises';
import { AV_FRAME_FLAG_CORRUPT } from 'node-av/constants';
import { Frame, Packet } from 'node-av/lib';
import type { DecodedLuma, DecodingJob } from '../features/pictures';
import { hardwareFor } from './hardware';
import { decodeSync, fillPacket } from './libav';
import { LumaReader } from './luma-reader';
import { openVideoDecoder } from './video-decoder';

/** Frames are decoded in batches, as the decoder and the graph evict each other from the CPU's cache. */
const BATCH_FRAMES = 16;

/**
 * Says which decoded frames to use. The first frame of a group of pictures that the decoder had to
 * conceal errors in only smears those after it, so just the next wanted frame is dropped, which gets
 * the damage reported. A second such frame, or a damaged key frame, throws: the group is lost.
 */
function damageFilter(): (frame: Frame, isWanted: boolean) => boolean {
  let [isSmeared, isUnreported] = [false, false];
  return (frame, isWanted) => {
    if (frame.keyFrame) isSmeared = false;
    if (frame.decodeErrorFlags !== 0 || frame.hasFlags(AV_FRAME_FLAG_CORRUPT)) {
      if (isSmeared || frame.keyFrame) throw new Error('A group of frames is damaged.');
      isSmeared = isUnreported = true;
    }
    if (!isWanted) return false;
    const isDropped = isUnreported;
    isUnreported = false;
    return !isDropped;
  };
}

/**
 * Drives FFmpeg directly, on the worker's own thread. Mediabunny's way would hand every packet to
 * another thread and wrap every frame, though most are never looked at.
 */
export async function* decodeLuma(
  { period, packets, wanted, scaler, softwareOnly }: DecodingJob,
  threads: number,
): AsyncGenerator<DecodedLuma> {
  const hardware = softwareOnly ? null : hardwareFor(period);
  const context = openVideoDecoder(period.codec, period.config, { threads }, hardware);
  const [packet, frame] = [new Packet(), new Frame()];
  const reader = new LumaReader(scaler);
  packet.alloc();
  frame.alloc();

  const ready: DecodedLuma[] = [];
  const isUsable = damageFilter();
  function send(next: Packet | null): void {
    for (const decoded of decodeSync(context, next, frame)) {
      const timeUs = Number(decoded.pts);
      if (isUsable(decoded, wanted.has(timeUs))) ready.push({ timeUs, luma: reader.read(decoded) });
    }
  }

  try {
    for await (const encoded of packets) {
      fillPacket(packet, encoded, encoded.microsecondTimestamp);
      send(packet);
      if (ready.length >= BATCH_FRAMES) yield* ready.splice(0);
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
