// Reads the parts of an ONNX file that our graphs use. The field numbers are those of onnx.proto.

export interface GraphNode {
  readonly operator: string;
  /** An optional input that is left out has an empty name. */
  readonly inputs: readonly string[];
  readonly outputs: readonly string[];
  /** A single number is a list of one. */
  readonly numbers: Readonly<Record<string, readonly number[] | undefined>>;
  readonly texts: Readonly<Record<string, string | undefined>>;
}

export interface Constant {
  readonly name: string;
  readonly shape: readonly number[];
  readonly isInteger: boolean;
  readonly values: Float32Array;
}

/** One input and one output. The nodes are in an order in which they can run. */
export interface Graph {
  readonly input: string;
  readonly output: string;
  readonly nodes: readonly GraphNode[];
  readonly constants: readonly Constant[];
}

/** `TensorProto.DataType`. */
export const [FLOAT, INT64] = [1, 7];
const [VARINT, LENGTH_DELIMITED] = [0, 2];

/** A Protocol Buffers message: for each field number, its values. */
class Message {
  private readonly fields: (number | Uint8Array)[][] = [];

  constructor(bytes: Uint8Array) {
    let at = 0;
    const varint = (): number => {
      let value = 0n;
      for (let shift = 0n, byte = 0x80; byte & 0x80; shift += 7n) {
        byte = bytes[at++]!;
        value |= BigInt(byte & 0x7f) << shift;
      }
      return Number(BigInt.asIntN(64, value));
    };
    while (at < bytes.length) {
      const [tag, value] = [varint(), varint()];
      const type = tag & 7;
      if (type !== VARINT && type !== LENGTH_DELIMITED) throw new Error('The graph is unreadable.');
      const field = (this.fields[tag >> 3] ??= []);
      field.push(type === VARINT ? value : bytes.subarray(at, (at += value)));
    }
    if (at > bytes.length) throw new Error('The graph is cut short.');
  }

  numbers = (field: number): number[] => (this.fields[field] ?? []) as number[];
  bytes = (field: number): Uint8Array[] => (this.fields[field] ?? []) as Uint8Array[];
  texts = (field: number): string[] => this.bytes(field).map((text) => UTF8.decode(text));
  messages = (field: number): Message[] => this.bytes(field).map((each) => new Message(each));
}

const UTF8 = new TextDecoder();

function readNode(node: Message): GraphNode {
  const attributes = <T>(read: (attribute: Message) => T): Record<string, T> =>
    Object.fromEntries(node.messages(5).map((each) => [each.texts(1)[0], read(each)]));
  return {
    inputs: node.texts(1),
    outputs: node.texts(2),
    operator: node.texts(4)[0]!,
    numbers: attributes((attribute) => [...attribute.numbers(3), ...attribute.numbers(8)]),
    texts: attributes((attribute) => attribute.texts(4)[0]),
  };
}

function readConstant(tensor: Message): Constant {
  const [[type], [name = '']] = [tensor.numbers(2), tensor.texts(8)];
  if (type !== FLOAT && type !== INT64) throw new Error(`${name} is of an unknown type.`);
  const { buffer } = new Uint8Array(tensor.bytes(9)[0]!);
  const values =
    type === FLOAT
      ? new Float32Array(buffer)
      : Float32Array.from(new BigInt64Array(buffer), Number);
  return { name, shape: tensor.numbers(1), isInteger: type === INT64, values };
}

export function readGraph(file: Uint8Array): Graph {
  const graph = new Message(file).messages(7)[0]!;
  return {
    nodes: graph.messages(1).map(readNode),
    constants: graph.messages(5).map(readConstant),
    input: graph.messages(11)[0]!.texts(1)[0]!,
    output: graph.messages(12)[0]!.texts(1)[0]!,
  };
}
