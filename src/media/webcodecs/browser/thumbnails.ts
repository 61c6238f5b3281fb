import { CanvasSink, EncodedPacketSink } from 'mediabunny';
import { throwIfCancelled } from '../../../core/errors';
import { trackTime, type Recording } from '../recording';

const JPEG = { type: 'image/jpeg', quality: 0.75 };

/** The key frame at or before each moment, upright, as a JPEG. A damaged one comes out black. */
export async function thumbnails(
  recording: Recording,
  timesMs: readonly number[],
  height: number,
  signal: AbortSignal | undefined,
): Promise<Blob[]> {
  const size = {
    width: Math.max(1, Math.round((height * recording.width) / recording.height)),
    height: Math.round(height),
  };
  const packets = new EncodedPacketSink(recording.video);
  const pictures = new CanvasSink(recording.video, { ...size, fit: 'fill', poolSize: 1 });

  const draw = async (timestamp: number): Promise<Blob> => {
    const drawn = await pictures.getCanvas(timestamp).catch(() => null);
    const canvas =
      (drawn?.canvas as OffscreenCanvas) ?? new OffscreenCanvas(size.width, size.height);
    canvas.getContext('2d');
    return canvas.convertToBlob(JPEG);
  };

  const byKeyFrame = new Map<number, Blob>();
  const images: Blob[] = [];
  for (const timeMs of timesMs) {
    throwIfCancelled(signal);
    const key =
      (await packets.getKeyPacket(trackTime(recording, timeMs), { metadataOnly: true })) ??
      (await packets.getFirstKeyPacket({ metadataOnly: true }));
    const timestamp = key?.timestamp ?? 0;
    if (!byKeyFrame.has(timestamp)) byKeyFrame.set(timestamp, await draw(timestamp));
    images.push(byKeyFrame.get(timestamp)!);
  }
  return images;
}
