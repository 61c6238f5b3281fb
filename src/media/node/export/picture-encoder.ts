import { toAvFrame } from '@mediabunny/server';
import type { VideoSample } from 'mediabunny';
import {
  AV_LOG_QUIET,
  AV_PICTURE_TYPE_NONE,
  AV_PIX_FMT_YUV420P,
  AVERROR_EAGAIN,
  AVERROR_EOF,
  type FFEncoderCodec,
} from 'node-av/constants';
import {
  Codec,
  CodecContext,
  Dictionary,
  FFmpegError,
  Frame,
  Log,
  Packet,
  Rational,
} from 'node-av/lib';
import type { CodecOptions } from '../libav';
import { NodePainter } from './painter';
import {
  KEY_INTERVAL_S,
  type EncodedPicture,
  type EncoderChoice,
  type PictureEncoder,
  type PictureFormat,
  type Platform,
} from '../../export/platform';

/** Hardware encoders that take frames from ordinary memory. One that is absent fails to open. */
const HARDWARE = ['h264_videotoolbox', 'h264_nvenc', 'h264_amf'];
/** The few frames beside a copy add little to the size, and one quantiser needs no look-ahead. */
const EDGE_QUANTISER = 18;

/** FFmpeg's names for colour tags, where they differ from those of WebCodecs. */
const TAG_NAMES: Record<string, string> = { 'bt2020-ncl': 'bt2020nc' };

export function colourOptions({ colour }: Pick<PictureFormat, 'colour'>): CodecOptions {
  const tags = {
    color_primaries: colour.primaries,
    color_trc: colour.transfer,
    colorspace: colour.matrix,
    color_range: colour.fullRange ? 'pc' : colour.matrix && 'tv',
  };
  return Object.fromEntries(
    Object.entries(tags).flatMap(([name, tag]) => (tag ? [[name, TAG_NAMES[tag] ?? tag]] : [])),
  );
}

/**
 * Measured on match footage against the `veryfast` preset: its look-ahead is what keeps a still
 * court cheap, while its finer searches cost a third of the time and save little.
 */
function x264Options(format: PictureFormat, threads: number): CodecOptions {
  const tuning = ['mbtree=1', 'rc-lookahead=8', 'sync-lookahead=1', 'b-adapt=0', 'chroma-me=0'];
  const steady = ['weightp=0', 'scenecut=0', 'stitchable=1', 'force-cfr=1'];
  // Where bits are scarce, the finer searches and a longer look-ahead are worth their time.
  if (format.keepsToBitrate) {
    const params = ['subme=4', 'rc-lookahead=24', 'ratetol=0.5', ...steady].join(':');
    return { preset: 'veryfast', b: format.bitrate, bf: 3, threads, 'x264-params': params };
  }
  return {
    preset: 'superfast',
    ...(format.besideCopies ? { qp: EDGE_QUANTISER, bf: 0 } : { crf: 20.3, bf: 3 }),
    threads,
    'x264-params': [...tuning, ...steady].join(':'),
  };
}

/** Null if this machine lacks the encoder, or the encoder refuses the format. */
async function openContext(
  name: string,
  format: PictureFormat,
  options: CodecOptions,
): Promise<CodecContext | null> {
  // An absent encoder says so on standard error, across the progress bar.
  Log.setLevel(AV_LOG_QUIET);
  const codec = Codec.findEncoderByName(name as FFEncoderCodec);
  if (!codec) return null;
  const context = new CodecContext();
  context.allocContext3(codec);
  context.width = format.width;
  context.height = format.height;
  context.pixelFormat = AV_PIX_FMT_YUV420P;
  context.sampleAspectRatio = new Rational(1, 1);
  context.timeBase = new Rational(1, format.fps);
  context.framerate = new Rational(format.fps, 1);
  context.gopSize = KEY_INTERVAL_S * format.fps;
  const dictionary = Dictionary.fromObject({ ...colourOptions(format), ...options });
  const status = await context.open2(codec, dictionary);
  dictionary.free();
  if (status >= 0) return context;
  context.freeContext();
  return null;
}

function pictureEncoder(context: CodecContext, format: PictureFormat): PictureEncoder {
  const painter = new NodePainter(format);
  const [frame, packet] = [new Frame(), new Packet()];
  frame.alloc();
  packet.alloc();
  const pictures: EncodedPicture[] = [];
  let count = 0;
  let card: { readonly sample: VideoSample; readonly bytes: Buffer } | undefined;

  /**
   * A card comes from no decoder. `toAvFrame` would point the frame at a buffer that nothing holds, and
   * that may be collected while the encoder reads it. This holds the buffer, and copies it only once.
   */
  async function takeCard(sample: VideoSample): Promise<void> {
    if (sample === card?.sample) return;
    card = { sample, bytes: Buffer.alloc(sample.allocationSize()) };
    await sample.copyTo(card.bytes);
    frame.unref();
    frame.format = AV_PIX_FMT_YUV420P;
    frame.width = sample.codedWidth;
    frame.height = sample.codedHeight;
    frame.fromBuffer(card.bytes);
  }

  async function send(input: Frame | null): Promise<void> {
    FFmpegError.throwIfError(await context.sendFrame(input), 'Encoding');
    for (;;) {
      // Only draining waits for the encoder here; otherwise its packet is ready, or there is none.
      const status = input
        ? context.receivePacketSync(packet)
        : await context.receivePacket(packet);
      if (status === AVERROR_EAGAIN || status === AVERROR_EOF) return;
      FFmpegError.throwIfError(status, 'Encoding');
      pictures.push({ index: Number(packet.pts), data: packet.data! });
    }
  }

  return {
    async add(sample, layout) {
      const isCard = !layout && !format.besideCopies;
      await (isCard ? takeCard(sample) : toAvFrame(sample, frame));
      const isPatched = frame.decodeErrorFlags !== 0;
      if (layout) await painter.paint(frame, layout);
      frame.format = AV_PIX_FMT_YUV420P;
      frame.pictType = AV_PICTURE_TYPE_NONE;
      frame.pts = BigInt(count++);
      frame.duration = 1n;
      await send(frame);
      return { isPatched };
    },
    async finish() {
      await send(null);
      return pictures;
    },
    close() {
      painter.close();
      context.freeContext();
      frame.free();
      packet.free();
    },
  };
}

/** Opens the first hardware encoder that works, or else x264. One that failed is not tried again. */
export function pictureEncoderOpener(threads: number): Platform['openPictureEncoder'] {
  const untried = new Set(HARDWARE);

  async function open(format: PictureFormat, choice: EncoderChoice): Promise<CodecContext> {
    // Starting one takes longer than x264 needs for the few frames beside a copy.
    for (const name of format.besideCopies || choice === 'software' ? [] : untried) {
      const context = await openContext(name, format, {
        b: format.bitrate,
        bf: 0,
        profile: 'high',
      });
      if (context) return context;
      untried.delete(name);
    }
    const context = await openContext('libx264', format, x264Options(format, threads));
    if (!context) throw new Error(`no H.264 encoder takes ${format.width} x ${format.height}`);
    return context;
  }

  return async (format, choice) => pictureEncoder(await open(format, choice), format);
}
