import { closeSync, openSync, readFileSync, writeSync } from 'node:fs';

const PADDING = 2 ** 32;
const PARENTS = ['moov', 'trak', 'mdia', 'minf', 'stbl'];

/**
 * Copies a one-track MP4 whose index comes last, with 4 GB of padding before its frames. The
 * padding is never written, so the file takes no room on the disk.
 */
export function padPast4Gb(from: string, to: string): string {
  const bytes = readFileSync(from);
  const [padAt, tableAt] = [bytes.readUInt32BE(0), bytes.lastIndexOf('stco') - 4];
  const count = bytes.readUInt32BE(tableAt + 12);

  const table = Buffer.alloc(16 + 8 * count);
  table.writeUInt32BE(table.length);
  table.write('co64', 4);
  table.writeUInt32BE(count, 12);
  for (let n = 0; n < count; n++) {
    table.writeBigUInt64BE(BigInt(bytes.readUInt32BE(tableAt + 16 + 4 * n) + PADDING), 16 + 8 * n);
  }
  for (const type of PARENTS) {
    const at = bytes.lastIndexOf(type, tableAt) - 4;
    bytes.writeUInt32BE(bytes.readUInt32BE(at) + 4 * count, at);
  }

  const padding = Buffer.alloc(16);
  padding.writeUInt32BE(1);
  padding.write('free', 4);
  padding.writeBigUInt64BE(BigInt(PADDING), 8);
  const rest = [bytes.subarray(padAt, tableAt), table, bytes.subarray(tableAt + 16 + 4 * count)];
  const file = openSync(to, 'w');
  writeSync(file, Buffer.concat([bytes.subarray(0, padAt), padding]));
  writeSync(file, Buffer.concat(rest), 0, undefined, padAt + PADDING);
  closeSync(file);
  return to;
}
