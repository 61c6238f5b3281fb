import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import { gunzipSync, gzipSync } from 'node:zlib';
import { findRallies } from '../core/detection/find-rallies';
import type { FinderOptions, Findings, MatchFeatures } from '../core/detection/types';
import type { BlobStore } from '../store/feature-cache';

/** Named for all that decides the findings, so one that is found can never be out of date. */
async function keyOf(
  { picture, sound, aspect }: MatchFeatures,
  options: FinderOptions,
): Promise<string> {
  // This file of the built command holds the finder and its weights, or names them by their hash.
  const finder = await readFile(new URL(import.meta.url));
  const hash = createHash('sha256')
    .update(finder)
    .update(picture)
    .update(sound ?? '');
  return `${hash
    .update(JSON.stringify([aspect, options]))
    .digest('hex')
    .slice(0, 32)}.findings`;
}

/** Null if they are absent, or torn, which gzip's checksum shows. */
function unpack(bytes: Uint8Array | null): Findings | null {
  try {
    return bytes && (deserialize(gunzipSync(bytes)) as Findings);
  } catch {
    return null;
  }
}

/** The rally finder, which is most of the time of cutting a cached match again, with its result cached too. */
export async function findRemembered(
  cache: BlobStore | null,
  features: MatchFeatures,
  options: FinderOptions,
): Promise<Findings> {
  if (!cache) return findRallies(features, options);
  const key = await keyOf(features, options);
  const known = unpack(await cache.read(key));
  if (known) return known;
  const findings = findRallies(features, options);
  // A cache that cannot be written costs only time here, and the analysis has said so already.
  await cache.write(key, gzipSync(serialize(findings))).catch(() => undefined);
  return findings;
}
