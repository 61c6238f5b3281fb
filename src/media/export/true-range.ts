import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import type { Picture } from '../recording/recording';

/**
 * Mediabunny reads the colours in H.264 and HEVC headers only where the file has no `colr` box
 * (https://github.com/Vanilagy/mediabunny/issues/474). So the headers go into a tiny MP4 without one.
 */
async function streamIsFullRange({ codec, config }: Picture): Promise<boolean> {
  const [source, target] = [new EncodedVideoPacketSource(codec), new BufferTarget()];
  const output = new Output({ format: new Mp4OutputFormat(), target });
  output.addVideoTrack(source);
  await output.start();
  const decoderConfig = { ...config, colorSpace: undefined };
  await source.add(new EncodedPacket(new Uint8Array(4), 'key', 0, 1), { decoderConfig });
  await output.finalize();

  const input = new Input({ source: new BufferSource(target.buffer!), formats: [MP4] });
  const [track] = await input.getVideoTracks();
  return (await track!.getColorSpace()).fullRange === true;
}

/**
 * A GoPro's file says video range while its picture says, and is, full range. This corrects the
 * track's own configuration, from which browsers' decoders take the colours of their frames.
 */
export async function correctRange(picture: Picture): Promise<void> {
  const { colorSpace, description } = picture.config;
  if (!description || colorSpace?.fullRange !== false) return;
  if (picture.codec === 'avc' || picture.codec === 'hevc') {
    colorSpace.fullRange = await streamIsFullRange(picture);
  }
}
