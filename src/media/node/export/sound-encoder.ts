import { setImmediate } from 'node:timers/promises';
import { EncodedAudioPacketSource, EncodedPacket } from 'mediabunny';
import {
  AV_CHANNEL_LAYOUT_MONO,
  AV_CHANNEL_LAYOUT_STEREO,
  AV_CODEC_ID_AAC,
  AV_SAMPLE_FMT_FLTP,
  AVERROR_EAGAIN,
  AVERROR_EOF,
} from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, Frame, Packet, Rational } from 'node-av/lib';
import { bytesOf } from '../../bytes';
import type { SoundEncoder, SoundFormat } from '../../export/platform';

/** FFmpeg's AAC encoder. Its calls are so short that they are made on this thread. */
export async function openSoundEncoder(format: SoundFormat): Promise<SoundEncoder> {
  const { sampleRate, channels } = format;
  const channelLayout = channels === 1 ? AV_CHANNEL_LAYOUT_MONO : AV_CHANNEL_LAYOUT_STEREO;
  const context = new CodecContext();
  context.allocContext3(Codec.findEncoder(AV_CODEC_ID_AAC));
  context.sampleRate = sampleRate;
  context.channelLayout = channelLayout;
  context.sampleFormat = AV_SAMPLE_FMT_FLTP;
  context.timeBase = new Rational(1, sampleRate);
  context.bitRate = BigInt(format.bitrate);
  context.setOption('aac_coder', 'fast');
  FFmpegError.throwIfError(context.open2Sync(), 'Opening the sound encoder');

  const source = new EncodedAudioPacketSource('aac');
  const description = context.extraData!;
  const decoderConfig = { codec: 'mp4a.40.2', sampleRate, numberOfChannels: channels, description };
  const { frameSize } = context;
  const pending = Array.from({ length: channels }, () => new Float32Array(frameSize));
  const packet = new Packet();
  packet.alloc();
  let [filled, sent] = [0, 0];

  async function send(frame: Frame | null): Promise<void> {
    const status = context.sendFrameSync(frame);
    frame?.free();
    FFmpegError.throwIfError(status, 'Encoding sound');
    for (;;) {
      const received = context.receivePacketSync(packet);
      if (received === AVERROR_EAGAIN || received === AVERROR_EOF) return;
      FFmpegError.throwIfError(received, 'Encoding sound');
      // The first packet's time is negative, by the encoder's delay. The MP4 then skips that much.
      const [startS, lengthS] = [
        Number(packet.pts) / sampleRate,
        Number(packet.duration) / sampleRate,
      ];
      await source.add(new EncodedPacket(packet.data!, 'key', startS, lengthS), { decoderConfig });
    }
  }

  function sendPending(): Promise<void> {
    const bytes = Buffer.concat(pending.map((plane) => bytesOf(plane)));
    const shape = { nbSamples: frameSize, format: AV_SAMPLE_FMT_FLTP, sampleRate, channelLayout };
    const frame = Frame.fromAudioBuffer(bytes, { ...shape, pts: BigInt(sent) });
    frame.nbSamples = filled;
    [filled, sent] = [0, sent + filled];
    return send(frame);
  }

  function close(): void {
    context.freeContext();
    packet.free();
  }

  return {
    source,
    async add(planes) {
      for (let done = 0; done < planes[0]!.length;) {
        const count = Math.min(frameSize - filled, planes[0]!.length - done);
        planes.forEach((plane, n) => pending[n]!.set(plane.subarray(done, done + count), filled));
        [done, filled] = [done + count, filled + count];
        if (filled < frameSize) continue;
        await sendPending();
        // The picture's codecs are fed from this thread too, and must not wait for a whole block.
        if (sent % (4 * frameSize) === 0) await setImmediate();
      }
    },
    async finish() {
      if (filled > 0) await sendPending();
      await send(null);
      close();
    },
    close,
  };
}
