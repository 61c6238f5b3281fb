import { EncodedPacketSink, type Input, type InputVideoTrack } from 'mediabunny';
import { ReelError } from '../../../core/errors';
import { isSlice, recordedSets, splitByLengths } from '../../h264/avc';
import { readSequence, readSliceHeader, type Sequence } from '../../h264/avc-headers';
import { bytesOf } from '../../bytes';
import { badFile } from '../failures';
import type { Host } from '../host';
import type { Picture } from '../recording';
import { codecName } from './format-names';
import type { Opening } from './opening';

async function isStill(track: InputVideoTrack): Promise<boolean> {
  const [sink, options] = [new EncodedPacketSink(track), { metadataOnly: true }];
  const first = await sink.getFirstPacket(options);
  return !first || !(await sink.getNextPacket(first, options));
}

/** The moving picture that players would show. Others are covers, depth maps or previews. */
export async function mainVideo(input: Input, name: string): Promise<InputVideoTrack> {
  const [marked, others] = [[] as InputVideoTrack[], [] as InputVideoTrack[]];
  for (const track of await input.getVideoTracks()) {
    ((await track.getDisposition()).default ? marked : others).push(track);
  }
  const tracks = [...marked, ...others];
  if (tracks.length > 1) for (const track of tracks) if (!(await isStill(track))) return track;
  if (tracks[0]) return tracks[0];
  const hasSound = (await input.getAudioTracks()).length > 0;
  throw badFile({ id: hasSound ? 'fileHasOnlySound' : 'fileHasNoPicture', name });
}

/** A video element shows the first picture that it can decode, even a still. */
export async function followsPlayableStill(
  host: Host,
  input: Input,
  video: InputVideoTrack,
): Promise<boolean> {
  const [first] = await input.getVideoTracks();
  return first!.number !== video.number && (await host.canDecode(first!)) && isStill(first!);
}

const sequenceOf = ({ codec, config }: Pick<Picture, 'codec' | 'config'>): Sequence | null => {
  const sps =
    codec === 'avc' && config.description && recordedSets(bytesOf(config.description))?.sps[0];
  return sps ? readSequence(sps) : null;
};

/**
 * A camcorder's stream that was moved into an MP4 or MKV may list each field as a frame. Decoders
 * give back half as many, and the rest would be taken for damage.
 */
export async function checkWholeFrames(picture: Picture, name: string): Promise<void> {
  if (!picture.isInterlaced) return;
  const first = await new EncodedPacketSink(picture.video).getFirstPacket();
  const slices = splitByLengths(first?.data ?? new Uint8Array())?.filter(isSlice) ?? [];
  const fields = new Set(slices.map((slice) => readSliceHeader(slice, sequenceOf(picture))?.field));
  if (fields.has('top') !== fields.has('bottom'))
    throw new ReelError('codec', { id: 'separateFields', name });
}

/** Rejects with `codec` if this host cannot decode the track. */
export async function describePicture(
  { host, file: { name } }: Opening,
  video: InputVideoTrack,
): Promise<Picture> {
  const [codec, config] = [await video.getCodec(), await video.getDecoderConfig()];
  if (!codec || !config || !(await host.canDecode(video))) {
    const format = await codecName(video);
    const reason = codec && config && host.lacksCodec?.(name, format);
    throw new ReelError('codec', reason || { id: 'unsupportedCodec', name, format });
  }
  const rotation = await video.getRotation();
  const stored = [await video.getSquarePixelWidth(), await video.getSquarePixelHeight()] as const;
  const [width, height] = rotation % 180 === 0 ? stored : [stored[1], stored[0]];
  const pixel = await video.getPixelAspectRatio();
  return {
    video,
    codec,
    config,
    width,
    height,
    rotation,
    flip: await video.getFlip(),
    pixelAspect: pixel.num / pixel.den,
    isInterlaced: sequenceOf({ codec, config })?.isInterlaced ?? false,
  };
}
