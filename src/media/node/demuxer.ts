import { AV_NOPTS_VALUE } from 'node-av/constants';
import { Dictionary, FormatContext, type CodecContext, type Stream } from 'node-av/lib';
import type { ByteRange } from '../recording/host';
import { openDecoder, silenceLibav, type CodecOptions } from './libav';

/** Opens a file, or some of its bytes, with FFmpeg. Null if it is in no format that FFmpeg reads. */
export async function openDemuxer(path: string, range?: ByteRange): Promise<FormatContext | null> {
  silenceLibav();
  const url = `${range ? `subfile,,start,${range.start},end,${range.end},,:` : ''}file:${path}`;
  // A playlist could otherwise have FFmpeg fetch from the network.
  const options = Dictionary.fromObject({ protocol_whitelist: 'file,subfile' });
  const demuxer = new FormatContext();
  const status = await demuxer.openInput(url, null, options);
  options.free();
  return status < 0 ? null : demuxer;
}

export const openStreamDecoder = (stream: Stream, options: CodecOptions = {}): CodecContext =>
  openDecoder(stream.codecpar.codecId, undefined, options, (context) => {
    stream.codecpar.toContext(context);
    context.pktTimebase = stream.timeBase;
  });

/** A timestamp of a stream in seconds; undefined where FFmpeg has none. */
export const secondsOf = ({ timeBase }: Stream, ticks: bigint): number | undefined =>
  ticks === AV_NOPTS_VALUE ? undefined : (Number(ticks) * timeBase.num) / timeBase.den;
