// The inner loops of `src/media/graph-runner`, as WebAssembly text. They differ only in an operation
// or a tile's size, so they are written from templates. After a change, run `npm run build:kernel`.
// Addresses and strides are in bytes, and a vector holds four 32-bit floats.

const times = (count: number, line: (n: number) => string): string =>
  Array.from({ length: count }, (_, n) => line(n)).join('\n');
const get = (name: string): string => `(local.get $${name})`;
const set = (name: string, value: string): string => `(local.set $${name} ${value})`;
const int = (value: number): string => `(i32.const ${value})`;
const plus = (a: string, b: string): string => `(i32.add ${a} ${b})`;
const advance = (name: string, by: string): string => set(name, plus(get(name), by));
const declare = (kind: 'param' | 'local', type: string, names: string): string =>
  names.trim().replace(/\S+/g, (name) => `(${kind} $${name} ${type})`);
/** Runs `body` for as long as `counter` is at least `step`, taking `step` from it each time. */
const repeat = (counter: string, step: number, body: string): string => `
  (if (i32.ge_s ${get(counter)} ${int(step)}) (then (loop
    ${body}
    ${advance(counter, int(-step))}
    (br_if 0 (i32.ge_s ${get(counter)} ${int(step)})))))`;

/** Each takes one or two vectors. The `p` forms of min and max are one instruction on x86. */
const OPERATIONS: Record<string, (a: string, b: string) => string> = {
  copy: (a) => a,
  abs: (a) => `(f32x4.abs ${a})`,
  floor: (a) => `(f32x4.floor ${a})`,
  round: (a) => `(f32x4.nearest ${a})`,
  sqrt: (a) => `(f32x4.sqrt ${a})`,
  trunc: (a) => `(f32x4.trunc ${a})`,
  add: (a, b) => `(f32x4.add ${a} ${b})`,
  sub: (a, b) => `(f32x4.sub ${a} ${b})`,
  mul: (a, b) => `(f32x4.mul ${a} ${b})`,
  div: (a, b) => `(f32x4.div ${a} ${b})`,
  min: (a, b) => `(f32x4.pmin ${a} ${b})`,
  max: (a, b) => `(f32x4.pmax ${a} ${b})`,
};

/**
 * Writes `rows` rows of `count` results. The values in a row of `a` lie `aStep` apart, and its rows
 * `aRow`; `b` likewise. Rows whose values are adjacent, or all one value in `b`, go 16 at a time.
 */
function elementwise(name: string, operate: (a: string, b: string) => string): string {
  const load = (at: string, n: number): string => `(v128.load offset=${16 * n} ${get(at)})`;
  const single = (at: string): string => `(v128.load32_splat ${get(at)})`;
  const stepOn = (bytes: number, bBytes: number): string =>
    advance('to', int(bytes)) + advance('atA', int(bytes)) + advance('atB', int(bBytes));
  const vectors = (count: number, b: (n: number) => string, bBytes: number): string =>
    repeat(
      'left',
      4 * count,
      times(
        count,
        (n) => `(v128.store offset=${16 * n} ${get('to')} ${operate(load('atA', n), b(n))})`,
      ) + stepOn(16 * count, bBytes * count),
    );
  const adjacent = (bStep: number, b: (n: number) => string): string => `
    (if (i32.and (i32.eq ${get('aStep')} ${int(4)}) (i32.eq ${get('bStep')} ${int(bStep)})) (then
      ${vectors(4, b, 4 * bStep)}
      ${vectors(1, b, 4 * bStep)}))`;
  const oneByOne = `
    (v128.store32_lane 0 ${get('to')} ${operate(single('atA'), single('atB'))})
    ${advance('to', int(4))} ${advance('atA', get('aStep'))} ${advance('atB', get('bStep'))}`;
  const row = `
    ${set('to', get('out'))} ${set('atA', get('a'))} ${set('atB', get('b'))}
    ${set('left', get('count'))} ${set('same', single('b'))}
    ${adjacent(4, (n) => load('atB', n))}
    ${adjacent(0, () => get('same'))}
    ${repeat('left', 1, oneByOne)}
    ${advance('out', get('outRow'))} ${advance('a', get('aRow'))} ${advance('b', get('bRow'))}`;
  return `(func (export "${name}")
    ${declare('param', 'i32', 'out outRow a aRow aStep b bRow bStep rows count')}
    ${declare('local', 'i32', 'to atA atB left')} (local $same v128)
    ${repeat('rows', 1, row)})`;
}

/**
 * A matrix product, a tile of `rows` by `vectors` at a time, whose sums stay in registers. Its left
 * matrix is read through two tables, which makes it a convolution too: element (row, k) is at
 * `x + starts[row] + taps[k]`. The rows of the right matrix lie `weightRow` apart.
 */
function product(rows: number, vectors: number): string {
  const eachSum = (line: (sum: string, row: number, vector: number) => string): string =>
    times(rows, (row) => times(vectors, (vector) => line(`sum${row}_${vector}`, row, vector)));
  const vectorAt = (address: string, n: number): string =>
    `(v128.load offset=${16 * n} ${address})`;
  const addTap = `
    ${set('tap', `(i32.load ${get('atTap')})`)}
    ${times(vectors, (n) => set(`weight${n}`, vectorAt(get('atWeight'), n)))}
    ${times(rows, (n) => set(`value${n}`, `(v128.load32_splat ${plus(get(`start${n}`), get('tap'))})`))}
    ${eachSum((sum, row, vector) =>
      set(
        sum,
        `(f32x4.add ${get(sum)} (f32x4.mul ${get(`value${row}`)} ${get(`weight${vector}`)}))`,
      ),
    )}
    ${advance('atWeight', get('weightRow'))} ${advance('atTap', int(4))}`;
  const resultAt = (row: number): string =>
    plus(plus(get('out'), get('column')), `(i32.mul ${get('outRow')} ${int(row)})`);
  const tile = `
    ${eachSum((sum, _, vector) => set(sum, vectorAt(plus(get('bias'), get('column')), vector)))}
    ${set('atWeight', plus(get('weights'), get('column')))} ${set('atTap', get('taps'))}
    (loop ${addTap} (br_if 0 (i32.ne ${get('atTap')} ${get('tapsEnd')})))
    ${eachSum((sum, row, vector) => `(v128.store offset=${16 * vector} ${resultAt(row)} ${get(sum)})`)}
    ${advance('column', int(16 * vectors))}`;
  const tiles = `
    ${times(rows, (n) => set(`start${n}`, plus(get('x'), `(i32.load offset=${4 * n} ${get('starts')})`)))}
    ${set('column', int(0))} ${set('left', get('columns'))}
    ${repeat('left', 4 * vectors, tile)}
    ${advance('starts', int(4 * rows))} ${advance('out', `(i32.mul ${get('outRow')} ${int(rows)})`)}`;
  return `(func (export "product${rows}x${4 * vectors}")
    ${declare('param', 'i32', 'out outRow x starts rows taps tapsEnd weights weightRow bias columns')}
    ${declare('local', 'i32', `tap atTap atWeight column left ${times(rows, (n) => `start${n}`)}`)}
    ${declare(
      'local',
      'v128',
      times(rows, (n) => `value${n}`),
    )}
    ${declare(
      'local',
      'v128',
      times(vectors, (n) => `weight${n}`),
    )}
    ${declare(
      'local',
      'v128',
      eachSum((sum) => sum),
    )}
    ${repeat('rows', rows, tiles)})`;
}

const sumOfLanes = (vector: string): string =>
  times(4, (n) => `(f32x4.extract_lane ${n} ${get(vector)}) ${n > 0 ? 'f32.add' : ''}`);

/**
 * The same product with one column, which would leave most lanes of those tiles empty. Here a vector
 * holds four taps instead: each entry of `taps` begins `run` adjacent ones, with adjacent weights.
 */
const DOTS = `(func (export "dots")
  ${declare('param', 'i32', 'out x starts rows taps tapsEnd run weights')}
  ${declare('local', 'i32', 'at atTap atWeight left')} (local $sums v128) (local $rest f32)
  ${repeat(
    'rows',
    1,
    `${set('sums', '(v128.const i64x2 0 0)')} ${set('rest', '(f32.const 0)')}
    ${set('atTap', get('taps'))} ${set('atWeight', get('weights'))}
    (loop
      ${set('at', plus(get('x'), plus(`(i32.load ${get('starts')})`, `(i32.load ${get('atTap')})`)))}
      ${set('left', get('run'))}
      ${repeat('left', 4, addProduct('sums', 'f32x4', 'v128', 16))}
      ${repeat('left', 1, addProduct('rest', 'f32', 'f32', 4))}
      ${advance('atTap', int(4))}
      (br_if 0 (i32.ne ${get('atTap')} ${get('tapsEnd')})))
    ${get('out')} ${sumOfLanes('sums')} ${get('rest')} f32.add f32.store
    ${advance('out', int(4))} ${advance('starts', int(4))}`,
  )})`;

function addProduct(sum: string, arithmetic: string, type: string, bytes: number): string {
  const factors = `(${type}.load ${get('at')}) (${type}.load ${get('atWeight')})`;
  return `${set(sum, `(${arithmetic}.add ${get(sum)} (${arithmetic}.mul ${factors}))`)}
    ${advance('at', int(bytes))} ${advance('atWeight', int(bytes))}`;
}

/** Adds up `count` adjacent values. */
const SUM = `(func (export "sum") ${declare('param', 'i32', 'at count')} (result f32)
  (local $sums v128) (local $rest f32)
  ${repeat(
    'count',
    16,
    set(
      'sums',
      `(f32x4.add ${get('sums')} (f32x4.add
        (f32x4.add (v128.load ${get('at')}) (v128.load offset=16 ${get('at')}))
        (f32x4.add (v128.load offset=32 ${get('at')}) (v128.load offset=48 ${get('at')}))))`,
    ) + advance('at', int(64)),
  )}
  ${repeat('count', 1, set('rest', `(f32.add ${get('rest')} (f32.load ${get('at')}))`) + advance('at', int(4)))}
  ${sumOfLanes('sums')} ${get('rest')} f32.add)`;

/** Turns `count` bytes, a multiple of eight, into floats. */
const WIDEN = `(func (export "widen") ${declare('param', 'i32', 'out at count')} (local $eight v128)
  ${repeat(
    'count',
    8,
    `${set('eight', `(v128.load8x8_u ${get('at')})`)}
    (v128.store ${get('out')} (f32x4.convert_i32x4_s (i32x4.extend_low_i16x8_u ${get('eight')})))
    (v128.store offset=16 ${get('out')} (f32x4.convert_i32x4_s (i32x4.extend_high_i16x8_u ${get('eight')})))
    ${advance('out', int(32))} ${advance('at', int(8))}`,
  )})`;

/** Copies the values of `x` at `count` indices, which are floats. */
const GATHER = `(func (export "gather") ${declare('param', 'i32', 'out x indices count')}
  ${repeat(
    'count',
    1,
    `(f32.store ${get('out')} (f32.load (i32.add ${get('x')}
      (i32.shl (i32.trunc_sat_f32_s (f32.load ${get('indices')})) ${int(2)}))))
    ${advance('out', int(4))} ${advance('indices', int(4))}`,
  )})`;

export const GRAPH_KERNELS = `(module (memory (export "memory") 1)
  ${Object.entries(OPERATIONS)
    .map(([name, operate]) => elementwise(name, operate))
    .join('\n')}
  ${product(4, 2)} ${product(2, 3)} ${product(8, 1)} ${product(1, 4)} ${DOTS} ${SUM} ${WIDEN} ${GATHER})`;
