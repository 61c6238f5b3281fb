// Runs the feature graphs in WebAssembly. It stands in for ONNX Runtime, which the phones use and
// `test/media/graph-runner.test.ts` compares it with, since that library's WebAssembly build takes
// more than twice as long on these small graphs, and seconds to compile.
import type { Call, Operator } from './call';
import { FLOAT_BYTES, Heap, newTrace, type Block, type Trace } from './heap';
import { FLOAT, readGraph, type Graph, type GraphNode } from './onnx';
import { OPERATORS } from './operators';
import { isRowMajor, sizeOf, type Tensor } from './tensor';

type Input = Uint8Array | Float32Array;

/** Takes the graph's one input, and gives its one output, which is of bytes. */
export type RunGraph = (input: Input, shape: readonly number[]) => Uint8Array;

/** A named tensor of the graph. */
interface Value {
  tensor?: Tensor;
  readonly isInteger: boolean;
  /** It follows from constants and shapes alone. No shape that a graph asks for may depend on data. */
  readonly isFixed: boolean;
}

interface Step {
  readonly operator: Operator;
  readonly call: Call;
  readonly inputs: readonly (Value | undefined)[];
  readonly outputs: readonly Value[];
  /** Of its last run, which had these inputs. */
  trace: Trace;
  traced: readonly (Tensor | undefined)[];
}

function givesIntegers({ operator, numbers }: GraphNode, output: number, call: Call): boolean {
  if (operator === 'Cast') return numbers.to![0] !== FLOAT;
  if (operator === 'TopK') return output === 1;
  if (operator === 'Shape' || operator === 'ArgMax') return true;
  return call.areIntegers[operator === 'Where' ? 1 : 0]!;
}

function stepsOf(graph: Graph, heap: Heap, values: Map<string, Value>): Step[] {
  return graph.nodes.map((node) => {
    const operator = OPERATORS[node.operator];
    if (!operator) throw new Error(`The operator ${node.operator} is not supported.`);
    const inputs = node.inputs.map((name) => values.get(name));
    const areIntegers = inputs.map((value) => value?.isInteger ?? false);
    const areFixed = inputs.map((value) => value?.isFixed ?? true);
    const call = { heap, numbers: node.numbers, texts: node.texts, areIntegers, areFixed };
    const isFixed = node.operator === 'Shape' || areFixed.every(Boolean);
    const outputs = node.outputs.map((name, n) => {
      const value = { tensor: undefined, isInteger: givesIntegers(node, n, call), isFixed };
      values.set(name, value);
      return value;
    });
    return { operator, call, inputs, outputs, trace: newTrace(), traced: [] };
  });
}

const isSameView = (a: Tensor, b: Tensor): boolean =>
  a.at === b.at && `${a.shape} ${a.strides}` === `${b.shape} ${b.strides}`;

/** Runs a step's operator, in the blocks that it had before. */
function trace(step: Step): void {
  const { operator, call, inputs, outputs } = step;
  step.trace = newTrace(step.trace.blocks);
  step.traced = inputs.map((value) => value?.tensor);
  call.heap.begin(step.trace, outputs[0]!.isFixed);
  const made = [operator(call, ...(step.traced as Tensor[]))].flat();
  outputs.forEach((value, n) => {
    if (!value.tensor || !isSameView(value.tensor, made[n]!)) value.tensor = made[n];
  });
}

/** The first run, in which a step is given the blocks of values that are no longer needed. */
function runFirst(heap: Heap, steps: readonly Step[], result: Value): void {
  const lastSteps = new Map<Value | undefined, Step>();
  for (const step of steps) {
    for (const value of [...step.inputs, ...step.outputs]) lastSteps.set(value, step);
  }
  for (const step of steps) {
    trace(step);
    for (const { tensor } of step.outputs) heap.hold(tensor!);
    for (const block of step.trace.blocks) heap.release(block);
    for (const value of new Set([...step.inputs, ...step.outputs])) {
      const isSpent = value && !value.isFixed && value !== result && lastSteps.get(value) === step;
      if (isSpent) heap.release(value.tensor!.block);
    }
  }
}

/** A later run repeats a step's actions, unless its inputs lie elsewhere or steer it. */
function runAgain(step: Step, shared: ReadonlySet<Block>): void {
  const { inputs, outputs, traced, call } = step;
  const isSteered = step.trace.hasReadValues && call.areFixed.includes(false, 1);
  if (!isSteered && inputs.every((value, n) => value?.tensor === traced[n])) {
    for (const action of step.trace.actions) action();
    return;
  }
  const before = outputs[0]!.tensor!.block;
  trace(step);
  const { block } = outputs[0]!.tensor!;
  if (block !== before && shared.has(block)) throw new Error('A result could be overwritten.');
}

/** Prepares to run inputs of one shape. */
function plan(graph: Graph, heap: Heap, shape: readonly number[]): (input: Input) => Uint8Array {
  heap.clear();
  const size = sizeOf(shape);
  const [source, bytes] = [heap.hold(heap.allocate(shape)), heap.allocate([Math.ceil(size / 4)])];
  const values = new Map<string, Value>();
  values.set(graph.input, { tensor: source, isInteger: false, isFixed: false });
  for (const { name, shape, isInteger, values: floats } of graph.constants) {
    values.set(name, { tensor: heap.of(floats, shape), isInteger, isFixed: true });
  }
  const steps = stepsOf(graph, heap, values);
  const repeated = steps.filter(({ outputs }) => !outputs[0]!.isFixed);
  const result = values.get(graph.output)!;
  let shared: Set<Block> | undefined;

  return (input) => {
    if (input instanceof Uint8Array) {
      new Uint8Array(heap.floats.buffer).set(input, bytes.at * FLOAT_BYTES);
      heap.kernels.widen(source.at * FLOAT_BYTES, bytes.at * FLOAT_BYTES, 8 * Math.ceil(size / 8));
    } else heap.floats.set(input, source.at);

    if (shared) for (const step of repeated) runAgain(step, shared);
    else {
      runFirst(heap, steps, result);
      heap.settle();
      shared = new Set(repeated.flatMap((step) => step.trace.blocks));
    }
    const rows = result.tensor!;
    if (!isRowMajor(rows)) throw new Error("The graph's output is not in order.");
    return new Uint8Array(heap.floats.subarray(rows.at, rows.at + sizeOf(rows.shape)));
  };
}

export function loadGraph(file: Uint8Array): RunGraph {
  const [graph, heap] = [readGraph(file), new Heap()];
  let planned: { readonly shape: string; readonly run: ReturnType<typeof plan> } | undefined;
  return (input, shape) => {
    let current = planned;
    // Should this run fail midway, the next starts afresh.
    planned = undefined;
    if (current?.shape !== shape.join())
      current = { shape: shape.join(), run: plan(graph, heap, shape) };
    const output = current.run(input);
    planned = current;
    return output;
  };
}
