import { EncodedPacketSink, type Input, type InputVideoTrack } from 'mediabunny';
import { ReelError } from '../../../core/errors';
import { recordedSets } from '../avc';
import { readSequence } from '../avc-headers';
import { bytesOf } from '../bytes';
import { badFile, unknownPicture } from '../failures';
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
  throw badFile(
    (await input.getAudioTracks()).length > 0
      ? `${name} has sound but no picture. Choose the video of the match.`
      : `${name} holds no picture. Choose the video of the match.`,
  );
}

/** Rejects with `codec` if this host cannot decode the track. */
export async function describePicture(
  { host, file: { name } }: Opening,
  video: InputVideoTrack,
): Promise<Picture> {
  const [codec, config] = [await video.getCodec(), await video.getDecoderConfig()];
  if (!codec || !config) throw unknownPicture(name, await codecName(video));
  if (!(await host.canDecode(video))) {
    throw new ReelError('codec', host.lacksCodec(name, await codecName(video)));
  }
  const rotation = await video.getRotation();
  const stored = [await video.getSquarePixelWidth(), await video.getSquarePixelHeight()] as const;
  const [width, height] = rotation % 180 === 0 ? stored : [stored[1], stored[0]];
  const pixel = await video.getPixelAspectRatio();
  const sps =
    codec === 'avc' && config.description && recordedSets(bytesOf(config.description))?.sps[0];
  return {
    video,
    codec,
    config,
    width,
    height,
    rotation,
    flip: await video.getFlip(),
    pixelAspect: pixel.num / pixel.den,
    isInterlaced: (sps && readSequence(sps)?.isInterlaced) === true,
  };
}
