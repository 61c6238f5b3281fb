import type { Size } from '../../core/geometry';
import type { Project } from '../../core/project';
import { exportReel } from '../../jobs/export';
import type { JobControl } from '../../jobs/progress';
import { withUnchangedSources } from '../../jobs/unchanged-sources';
import type { ExportResult } from '../../media/engine';
import type { Target } from '../platform/contract';
import { engine } from '../platform/engine';
import { featureStore } from '../platform/feature-store';
import { outputs } from '../platform/outputs';
import { loadPainter } from '../platform/painter';
import type { OrderedFile } from './export-order';

export interface WrittenFile extends ExportResult, Size {
  readonly target: Target;
}

/** Reports one file's progress as part of that of `count` files. */
function partOf(control: JobControl, index: number, count: number, startedAt: number): JobControl {
  if (count === 1) return control;
  return {
    signal: control.signal,
    onProgress({ stage, share: own }) {
      const share = (index + (stage === 'writing' ? own : 0)) / count;
      const leftMs = index ? ((Date.now() - startedAt) * (1 - share)) / share : null;
      control.onProgress?.({ stage: 'writing', share, leftMs });
    },
  };
}

/** Writes each file to its target. Handing them over, or discarding them, is left to the caller. */
export function writeReels(
  projects: readonly [Project, ...Project[]],
  files: readonly OrderedFile[],
  control: JobControl,
): Promise<WrittenFile[]> {
  const [first, ...rest] = projects;
  const sources = [...first.sources, ...rest.flatMap((project) => project.sources)] as const;
  return withUnchangedSources(sources, { engine, cache: featureStore }, async (tools) => {
    const written: WrittenFile[] = [];
    const startedAt = Date.now();
    for (const { spec, target } of files) {
      const destination = {
        uri: target.uri,
        freeBytes: () => outputs.freeBytes(target),
        finish: async () => undefined,
        discard: async () => undefined,
      };
      const result = await exportReel(
        { projects, spec, target: destination },
        { ...tools, loadPainter },
        partOf(control, written.length, files.length, startedAt),
      );
      written.push({ ...result, target });
    }
    return written;
  });
}
