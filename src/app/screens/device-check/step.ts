import { STEP_MS } from '../../../core/detection/types';
import type { Size } from '../../../core/geometry';
import type { MediaInfo, SourceFile } from '../../../core/source';
import type { MediaEngine } from '../../../media/engine';
import type { Painter } from '../../../media/graphics/painter';
import type { CheckFiles } from '../../platform/contract';

/** What a step of the check works with. */
export interface Setting {
  readonly engine: MediaEngine;
  readonly files: CheckFiles;
  readonly loadPainter: () => Promise<Painter>;
  readonly signal: AbortSignal | undefined;
}

export interface Outcome {
  readonly passed: boolean;
  /** What was measured, or what went wrong. */
  readonly detail: string;
  /** How much video the step worked through, where its speed is of interest. */
  readonly videoMs?: number;
}

export async function openClip(
  { engine, files }: Setting,
  name: Parameters<CheckFiles['clip']>[0],
): Promise<SourceFile> {
  const uri = await files.clip(name);
  return { ...(await engine.probe(uri)), uri, name };
}

export const isShaped = (info: MediaInfo, { width, height }: Size, durationMs: number): boolean =>
  info.width === width &&
  info.height === height &&
  info.hasSound &&
  Math.abs(info.durationMs - durationMs) <= STEP_MS;
