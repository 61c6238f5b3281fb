import { AVERROR_EAGAIN, AVERROR_EOF } from 'node-av/constants';
import {
  FFmpegError,
  Filter,
  FilterGraph,
  FilterInOut,
  type FilterContext,
  type Frame,
} from 'node-av/lib';

/** The settings of FFmpeg's `buffer` source for frames like this one, timed in microseconds. */
export const pictureSource = ({ width, height, format }: Frame): string =>
  `video_size=${width}x${height}:pix_fmt=${format}:time_base=1/1000000`;

/** FFmpeg's filters in a row. */
export class FilterChain {
  private readonly graph = new FilterGraph();
  private readonly input: FilterContext;
  private readonly output: FilterContext;

  constructor(source: string, filters: readonly string[], kind: 'picture' | 'sound' = 'picture') {
    const { graph } = this;
    const buffer = kind === 'sound' ? 'abuffer' : 'buffer';
    graph.alloc();
    const input = graph.createFilter(Filter.getByName(buffer)!, 'in', source);
    if (!input) throw new Error(`No filter takes ${source}`);
    this.input = input;
    this.output = graph.createFilter(Filter.getByName(`${buffer}sink`)!, 'out')!;
    const end = (name: string, filterCtx: FilterContext): FilterInOut | null =>
      FilterInOut.createList([{ name, filterCtx, padIdx: 0 }]);
    const chain = `[in]${filters.join(',')}[out]`;
    const parsed = graph.parsePtr(chain, end('out', this.output), end('in', this.input));
    FFmpegError.throwIfError(parsed < 0 ? parsed : graph.configSync(), `Preparing the ${kind}`);
  }

  command(filter: string, name: string, value: string): void {
    this.graph.sendCommand(filter, name, value);
  }

  /** Takes the frame's content; null ends the input. */
  push(frame: Frame | null): void {
    FFmpegError.throwIfError(this.input.buffersrcAddFrameSync(frame), 'Filtering');
    frame?.unref();
  }

  /** Fills the frame, if the filters have one ready. */
  async pull(frame: Frame): Promise<boolean> {
    frame.unref();
    const status = await this.output.buffersinkGetFrame(frame);
    if (status === AVERROR_EAGAIN || status === AVERROR_EOF) return false;
    FFmpegError.throwIfError(status, 'Filtering');
    return true;
  }

  free(): void {
    this.graph.free();
  }
}
