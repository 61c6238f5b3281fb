import {
  AV_CHANNEL_LAYOUT_MONO,
  AV_CHANNEL_LAYOUT_STEREO,
  AV_SAMPLE_FMT_FLTP,
} from 'node-av/constants';
import { avChannelLayoutDescribe, Frame, Rational, type Stream } from 'node-av/lib';
import { FilterChain } from '../filter-chain';
import type { Mp4File } from './mp4-file';
import type { TrackWriter } from './picture';

const SAMPLE_RATE = 48_000;
const AAC_FRAME = 1024;
const BITRATE_PER_CHANNEL = 96_000;
/** Sound that strays further than this from its timestamps is padded or trimmed back to them. */
const STRAY_S = 0.02;

/** Adds a track of AAC, in mono or stereo, with silence wherever the stream has a gap. */
export async function soundWriter(stream: Stream, file: Mp4File): Promise<TrackWriter> {
  const isMono = stream.codecpar.channels === 1;
  const settings = {
    sampleRate: SAMPLE_RATE,
    channelLayout: isMono ? AV_CHANNEL_LAYOUT_MONO : AV_CHANNEL_LAYOUT_STEREO,
    sampleFormat: AV_SAMPLE_FMT_FLTP,
    timeBase: new Rational(1, SAMPLE_RATE),
    bitRate: BigInt((isMono ? 1 : 2) * BITRATE_PER_CHANNEL),
  };
  const encode = await file.addTrack('aac', settings, { aac_coder: 'fast' });
  const block = new Frame();
  block.alloc();
  let current: { source: string; chain: FilterChain } | undefined;
  let written = 0;

  async function pass(frame: Frame | null): Promise<void> {
    current?.chain.push(frame);
    while (await current?.chain.pull(block)) {
      block.pts = BigInt(written);
      written += block.nbSamples;
      await encode(block);
    }
  }

  function chainFor(source: string, rate: number): FilterChain {
    const first = Math.round((written * rate) / SAMPLE_RATE);
    const filters = [
      `aresample=async=1:min_hard_comp=${STRAY_S}:first_pts=${first}`,
      `aformat=sample_fmts=fltp:sample_rates=${SAMPLE_RATE}:channel_layouts=${isMono ? 'mono' : 'stereo'}`,
      `asetnsamples=${AAC_FRAME}`,
    ];
    return new FilterChain(source, filters, 'sound');
  }

  return {
    get endS() {
      return written / SAMPLE_RATE;
    },
    async add(frame, timeS) {
      try {
        const { sampleRate, format, channelLayout } = frame;
        const layout = avChannelLayoutDescribe(channelLayout);
        const source = `sample_rate=${sampleRate}:sample_fmt=${format}:channel_layout=${layout}:time_base=1/${sampleRate}`;
        if (current?.source !== source) {
          await pass(null);
          const chain = chainFor(source, sampleRate);
          current?.chain.free();
          current = { source, chain };
        }
        frame.pts = BigInt(Math.round(timeS * sampleRate));
        await pass(frame);
      } finally {
        frame.free();
      }
    },
    async finish() {
      await pass(null);
      await encode(null);
    },
    close() {
      current?.chain.free();
      block.free();
    },
  };
}
