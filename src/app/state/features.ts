import { useEffect, useState } from 'react';
import type { MatchFeatures } from '../../core/detection/types';
import type { Project } from '../../core/project';
import { intersect, union, type Span } from '../../core/span';
import { playableSpans } from '../../core/timeline/range';
import { gatherFeatures } from '../../jobs/features';
import { withUnchangedSources } from '../../jobs/unchanged-sources';
import type { Control } from '../../media/engine';
import { engine } from '../platform/engine';
import { featureStore } from '../platform/feature-store';
import { explain } from './notices';
import { currentProject } from './project';

/** How much footage on either side of a clip the work on its features may look at. */
const AROUND_CLIP_MS = 15_000;

/** Footage that has no clip and has not been analysed is left out: reading it is the queue's work. */
function wantedSpans(project: Project): Span[] {
  if (!project.analysed && !project.analysing) return playableSpans(project);
  const known = union([
    ...(project.analysed?.spans ?? []),
    ...project.clips.map(({ rawStartMs, rawEndMs }) => ({
      startMs: rawStartMs - AROUND_CLIP_MS,
      endMs: rawEndMs + AROUND_CLIP_MS,
    })),
  ]);
  return playableSpans(project).flatMap((span) => known.flatMap((it) => intersect(it, span) ?? []));
}

/** Quick from the cache. Where that has been cleared, it takes as long as an analysis. */
export async function loadFeatures(project: Project, control?: Control): Promise<MatchFeatures> {
  const { sources } = project;
  const { features } = await withUnchangedSources(
    sources,
    { engine, cache: featureStore },
    (tools) => gatherFeatures(sources, wantedSpans(project), tools, control),
  );
  return features;
}

export type FeaturesState =
  | { readonly status: 'loading'; readonly progress: number }
  | { readonly status: 'ready'; readonly features: MatchFeatures }
  | { readonly status: 'failed'; readonly message: string };

/** The open project's features, loaded once `wanted`. Unmounting cancels the work. */
export function useFeatures(wanted = true): FeaturesState {
  const [state, setState] = useState<FeaturesState>({ status: 'loading', progress: 0 });
  const needed = wanted && state.status !== 'ready';
  useEffect(() => {
    if (!needed) return;
    const work = new AbortController();
    const show = (next: FeaturesState): void => {
      if (!work.signal.aborted) setState(next);
    };
    loadFeatures(currentProject(), {
      signal: work.signal,
      onProgress: (progress) => show({ status: 'loading', progress }),
    }).then(
      (features) => show({ status: 'ready', features }),
      (error: unknown) => show({ status: 'failed', message: explain(error) }),
    );
    return () => work.abort();
  }, [needed]);
  return state;
}
