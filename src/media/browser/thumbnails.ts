import { CanvasSink, EncodedPacketSink } from 'mediabunny';
import { throwIfCancelled } from '../../core/errors';
import { stretchAt, trackTime, type Recording, type Stretch } from '../recording/recording';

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

  const draw = async ({ video }: Stretch, timestamp: number): Promise<Blob> => {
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
    const stretch = stretchAt(recording, timeMs);
    const packets = new EncodedPacketSink(stretch.video);
    const key =
      (await packets.getKeyPacket(trackTime(stretch, timeMs), { metadataOnly: true })) ??
      (await packets.getFirstKeyPacket({ metadataOnly: true }));
    // A key frame before the stretch is footage that an edit has cut out.
    const timestamp = Math.max(key?.timestamp ?? 0, trackTime(stretch, stretch.startMs));
    const id = `${stretch.startMs} ${timestamp}`;
    if (!byKeyFrame.has(id)) byKeyFrame.set(id, await draw(stretch, timestamp));
    images.push(byKeyFrame.get(id)!);
  }
  return images;
}
