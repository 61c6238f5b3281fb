import type { Heap } from './heap';
import type { GraphNode } from './onnx';
import type { Tensor } from './tensor';

/** What an operator is given, beside its inputs. */
export interface Call extends Pick<GraphNode, 'numbers' | 'texts'> {
  readonly heap: Heap;
  /** For each input, whether it holds integers. */
  readonly areIntegers: readonly boolean[];
  /** For each input, whether it is the same in every run. */
  readonly areFixed: readonly boolean[];
}

/** An optional input that is left out is undefined. */
export type Operator = (call: Call, ...inputs: Tensor[]) => Tensor | Tensor[];
