import { growTo, instantiate } from '../assembled';
import assembled from './kernels.json';
import { packedStrides, sizeOf, type Tensor } from './tensor';

export type Operation =
  | ('copy' | 'abs' | 'floor' | 'round' | 'sqrt' | 'trunc')
  | ('add' | 'sub' | 'mul' | 'div' | 'min' | 'max');
export type Product = 'product4x8' | 'product2x12' | 'product8x4' | 'product1x16';

/** `scripts/graph-kernels.mts` says what each takes. */
type Kernels = Record<
  Operation | Product | 'dots' | 'widen' | 'gather',
  (...addressesAndCounts: number[]) => void
> & {
  readonly memory: WebAssembly.Memory;
  sum(address: number, count: number): number;
};

export interface Block {
  readonly at: number;
  /** It has room for two to the power of this many floats. */
  readonly sizeClass: number;
  holders: number;
}

/** What one run of an operator did, so that it can be done again without being worked out again. */
export interface Trace {
  /** What it allocated, in order. */
  readonly blocks: Block[];
  readonly actions: (() => void)[];
  /** What it does depends on the values of a tensor other than its first. */
  hasReadValues: boolean;
}

export const newTrace = (blocks: Block[] = []): Trace => ({
  blocks,
  actions: [],
  hasReadValues: false,
});

export const FLOAT_BYTES = 4;
/** A cache line. */
const LEAST_FLOATS = 16;
/** Kernels read whole vectors, and so a little past the end of a tensor. */
const SLACK_FLOATS = 64;

/**
 * The kernels and their memory. A block that nobody holds is the next to be handed out, so that a
 * run stays within the processor's cache.
 */
export class Heap {
  readonly kernels = instantiate<Kernels>(assembled);
  /** Replaced when the memory grows, so look it up after allocating. */
  floats = new Float32Array(this.kernels.memory.buffer);
  trace = newTrace();
  private top = 0;
  private spare: Block[][] = [];
  /** How many blocks the present trace has been given. */
  private given = 0;
  /** What is made only once must not lie where an earlier step writes in every run. */
  private isLasting = false;

  /** Blocks that the trace lists already are given out again, where they are large enough. */
  begin(trace: Trace, isLasting = false): void {
    this.isLasting = isLasting;
    this.trace = trace;
    this.given = 0;
  }

  /** Every change to a tensor's values goes through this. */
  act(action: () => void): void {
    this.trace.actions.push(action);
    action();
  }

  /** For a tensor that is the same in every run: it is kept, and not made again. */
  once(make: () => Tensor): Tensor {
    const [count, wasLasting] = [this.trace.actions.length, this.isLasting];
    this.isLasting = true;
    const tensor = this.hold(make());
    this.isLasting = wasLasting;
    this.trace.actions.length = count;
    return tensor;
  }

  /** Its contents are whatever was there before. */
  allocate(shape: readonly number[], order?: number[]): Tensor {
    const sizeClass = 32 - Math.clz32(Math.max(LEAST_FLOATS, sizeOf(shape)) - 1);
    let block = this.trace.blocks[this.given];
    if (!block || block.sizeClass < sizeClass) {
      block = (!this.isLasting && this.spare[sizeClass]?.pop()) || this.extend(sizeClass);
      block.holders = 1;
    }
    this.trace.blocks[this.given++] = block;
    return { block, at: block.at, shape, strides: packedStrides(shape, order) };
  }

  of(values: ArrayLike<number>, shape: readonly number[] = [values.length]): Tensor {
    const tensor = this.allocate(shape);
    const floats = Float32Array.from(values);
    this.act(() => this.floats.set(floats, tensor.at));
    return tensor;
  }

  hold(tensor: Tensor): Tensor {
    tensor.block.holders++;
    return tensor;
  }

  release(block: Block): void {
    if (--block.holders === 0) (this.spare[block.sizeClass] ??= []).push(block);
  }

  /** Ends the sharing of blocks. Any allocated from now on is new, and so safe whenever it is used. */
  settle(): void {
    this.spare = [];
  }

  /** Takes back everything. */
  clear(): void {
    this.settle();
    this.top = 0;
    this.begin(newTrace());
  }

  private extend(sizeClass: number): Block {
    const block = { at: this.top, sizeClass, holders: 0 };
    this.top += (1 << sizeClass) + LEAST_FLOATS;
    growTo(this.kernels.memory, (this.top + SLACK_FLOATS) * FLOAT_BYTES);
    this.floats = new Float32Array(this.kernels.memory.buffer);
    return block;
  }
}
