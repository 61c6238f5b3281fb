import { CanvasSink, EncodedPacketSink } from 'mediabunny';
import { throwIfCancelled } from '../../core/errors';
import { periodAt, trackTime, type Recording, type Period } from '../recording/recording';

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

  const draw = async ({ video }: Period, timestamp: number): Promise<Blob> => {
    const pictures = new CanvasSink(video, { ...size, fit: 'fill' });
    const drawn = await pictures.getCanvas(timestamp).catch(() => null);
    const canvas =
      (drawn?.canvas as OffscreenCanvas) ?? new OffscreenCanvas(size.width, size.height);
    canvas.getContext('2d');
    return canvas.convertToBlob(JPEG);
  };

  const byKeyFrame = new Map<string, Blob>();
  const images: Blob[] = [];
  for (const timeMs of timesMs) {
    throwIfCancelled(signal);
    const period = periodAt(recording, timeMs);
    const packets = new EncodedPacketSink(period.video);
    const key =
      (await packets.getKeyPacket(trackTime(period, timeMs), { metadataOnly: true })) ??
      (await packets.getFirstKeyPacket({ metadataOnly: true }));
    // A key frame before the period is footage that an edit has cut out.
    const timestamp = Math.max(key?.timestamp ?? 0, trackTime(period, period.startMs));
    const id = `${period.startMs} ${timestamp}`;
    if (!byKeyFrame.has(id)) byKeyFrame.set(id, await draw(period, timestamp));
    images.push(byKeyFrame.get(id)!);
  }
  return images;
}
