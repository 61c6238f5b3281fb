import { AV_FRAME_FLAG_INTERLACED } from 'node-av/constants';
import { Frame } from 'node-av/lib';
import { FilterChain, pictureSource } from './filter-chain';

/**
 * Passes decoded frames on, without combing from the first interlaced one. Each keeps its `pts`, and
 * comes out a frame late. The frames are the receiver's to free.
 */
export class Deinterlacer {
  private current: { source: string; chain: FilterChain } | null = null;

  constructor(private readonly onFrame: (frame: Frame) => void | Promise<void>) {}

  async add(frame: Frame): Promise<void> {
    if (this.current && this.current.source !== pictureSource(frame)) await this.flush();
    if (!this.current && !frame.hasFlags(AV_FRAME_FLAG_INTERLACED)) return this.onFrame(frame);
    const source = pictureSource(frame);
    this.current ??= {
      source,
      chain: new FilterChain(source, ['bwdif=mode=send_frame:deint=interlaced']),
    };
    this.current.chain.push(frame);
    frame.free();
    await this.drain(this.current.chain);
  }

  async flush(): Promise<void> {
    if (!this.current) return;
    this.current.chain.push(null);
    await this.drain(this.current.chain);
    this.close();
  }

  close(): void {
    this.current?.chain.free();
    this.current = null;
  }

  private async drain(chain: FilterChain): Promise<void> {
    for (;;) {
      const frame = new Frame();
      frame.alloc();
      if (!(await chain.pull(frame))) return frame.free();
      // The filter counts time in fields.
      frame.pts /= 2n;
      await this.onFrame(frame);
    }
  }
}
