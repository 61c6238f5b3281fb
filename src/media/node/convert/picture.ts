import {
  AV_PICTURE_TYPE_NONE,
  AV_PIX_FMT_YUV420P,
  AVCOL_RANGE_JPEG,
  AVCOL_SPC_BT2020_NCL,
  AVCOL_SPC_BT470BG,
  AVCOL_SPC_BT709,
  AVCOL_SPC_SMPTE170M,
  AVCOL_TRC_ARIB_STD_B67,
  AVCOL_TRC_SMPTE2084,
} from 'node-av/constants';
import { Rational, type CodecParameters, type Frame, type Stream } from 'node-av/lib';
import type { Size } from '../../../core/geometry';
import { LIMITS } from '../../../core/limits';
import { placementOf } from '../../../core/reel/placement';
import { reelSize } from '../../../core/reel/size';
import { framingOf, turned } from '../../export/framing';
import { NodePainter } from '../export/painter';
import { colourOptions } from '../export/picture-encoder';
import { BT709, type Colour } from '../../export/yuv';
import { badFile } from '../../recording/failures';
import { Deinterlacer } from '../deinterlacer';
import type { Mp4File } from './mp4-file';
import { orientationOf } from './tracks';

/** Takes a stream's decoded frames, each with its time in the copy. */
export interface TrackWriter {
  /** Where the last frame ends. */
  readonly endS: number;
  /** The frame is the writer's to free. */
  add(frame: Frame, timeS: number): Promise<void>;
  finish(): Promise<void>;
  close(): void;
}

/** A whole number of ticks to a frame at every usual rate. */
const TICKS_PER_SECOND = 60_000;
/** Near key frames make the copy quick to seek in, and leave a fast export little to encode. */
const KEY_INTERVAL_S = 2;
/** Finer than a reel, since the copy will be encoded once more. */
const X264 = { preset: 'veryfast', crf: 19, threads: 0, 'x264-params': 'force-cfr=1' };

const MATRICES: Record<number, string> = {
  [AVCOL_SPC_BT709]: 'bt709',
  [AVCOL_SPC_BT470BG]: 'bt470bg',
  [AVCOL_SPC_SMPTE170M]: 'smpte170m',
  [AVCOL_SPC_BT2020_NCL]: 'bt2020-ncl',
};
const TRANSFERS: Record<number, string> = {
  [AVCOL_TRC_SMPTE2084]: 'pq',
  [AVCOL_TRC_ARIB_STD_B67]: 'hlg',
};

const colourOf = ({ colorSpace, colorTrc, colorRange }: Frame | CodecParameters): Colour => ({
  matrix: MATRICES[colorSpace],
  transfer: TRANSFERS[colorTrc],
  fullRange: colorRange === AVCOL_RANGE_JPEG,
});

/** Upright, in square pixels. The container's pixel shape overrules the picture's own. */
function uprightSize(
  stream: Stream,
  { width, height, sampleAspectRatio }: Frame | CodecParameters,
): Size {
  const isAsDeclared = width === stream.codecpar.width && stream.sampleAspectRatio.num > 0;
  const { num, den } = isAsDeclared ? stream.sampleAspectRatio : sampleAspectRatio;
  const aspect = num > 0 && den > 0 ? num / den : 1;
  const square = {
    width: Math.round(width * Math.max(1, aspect)),
    height: Math.round(height / Math.min(1, aspect)),
  };
  return turned(square, orientationOf(stream).rotation);
}

function frameRateOf({ avgFrameRate, rFrameRate }: Stream): Rational {
  const isUsable = ({ num, den }: Rational): boolean => den > 0 && num > 0 && num / den <= 1000;
  return [avgFrameRate, rFrameRate].find(isUsable) ?? new Rational(30, 1);
}

/** Adds a track of H.264: upright, progressive, of one size, in square pixels and video-range BT.709. */
export async function pictureWriter(
  stream: Stream,
  file: Mp4File,
  name: string,
): Promise<TrackWriter & Size> {
  const shown = uprightSize(stream, stream.codecpar);
  if (Math.min(shown.width, shown.height) < 2) throw badFile({ id: 'pictureDamaged', name });
  if (Math.max(shown.width, shown.height) > LIMITS.pictureSide) {
    throw badFile({ id: 'tooLargeToConvert', name, ...shown });
  }
  const [size, framerate, orientation] = [
    reelSize(shown, 'source'),
    frameRateOf(stream),
    orientationOf(stream),
  ];
  const frameS = framerate.den / framerate.num;
  const settings = {
    ...size,
    framerate,
    pixelFormat: AV_PIX_FMT_YUV420P,
    sampleAspectRatio: new Rational(1, 1),
    timeBase: new Rational(1, TICKS_PER_SECOND),
    gopSize: Math.ceil(KEY_INTERVAL_S / frameS),
  };
  // Players guess at an untagged picture, and should guess the same for its copy.
  const tags = colourOptions({ colour: colourOf(stream.codecpar).matrix ? BT709 : {} });
  const encode = await file.addTrack('libx264', settings, { ...X264, ...tags });

  const painter = new NodePainter(size);
  const deinterlacer = new Deinterlacer(async (frame) => {
    try {
      const { pts } = frame;
      const source = {
        ...orientation,
        isInterlaced: false,
        config: { colorSpace: colourOf(frame) },
      };
      const framing = framingOf(source, placementOf(uprightSize(stream, frame), size, false));
      await painter.paint(frame, { framing, centre: { x: 0.5, y: 0.5 }, sprite: null });
      const duration = BigInt(Math.round(frameS * TICKS_PER_SECOND));
      Object.assign(frame, {
        pts,
        duration,
        pictType: AV_PICTURE_TYPE_NONE,
        sampleAspectRatio: settings.sampleAspectRatio,
      });
      await encode(frame);
    } finally {
      frame.free();
    }
  });

  let lastTicks = -1;
  return {
    ...size,
    get endS() {
      return lastTicks < 0 ? 0 : lastTicks / TICKS_PER_SECOND + frameS;
    },
    async add(frame, timeS) {
      // The copy never starts black, and a frame whose time is muddled still gets shown.
      const ticks = lastTicks < 0 ? 0 : Math.round(timeS * TICKS_PER_SECOND);
      lastTicks = Math.max(ticks, lastTicks + 1);
      frame.pts = BigInt(lastTicks);
      await deinterlacer.add(frame);
    },
    async finish() {
      await deinterlacer.flush();
      await encode(null);
    },
    close() {
      deinterlacer.close();
      painter.close();
    },
  };
}
