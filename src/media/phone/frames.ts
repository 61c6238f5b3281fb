import { z } from 'zod';
import type { Span } from '../../core/span';
import type { Control } from '../engine';
import type { Call } from './binding';

const timesSchema = z.array(z.number());

/** The frames in a span and its neighbours on either side, ascending. */
export async function framesAround(
  call: Call,
  uri: string,
  { startMs, endMs }: Span,
  { signal }: Control = {},
): Promise<number[]> {
  const request = { uri, startMs: Math.max(0, Math.floor(startMs)), endMs: Math.ceil(endMs) };
  const times = timesSchema.parse(JSON.parse(await call('frameTimes', request, { signal })));
  // Frames before zero are those that an edit list hides.
  return [...new Set(times)].filter((time) => time >= 0).sort((a, b) => a - b);
}
