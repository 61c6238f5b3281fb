import { useEffect, useState } from 'react';
import type { MatchFeatures } from '../../core/detection/types';
import type { Project } from '../../core/project';
import { planningReel, type ReelPlan } from '../../core/reel/plan';
import { needsFeatures, type ReelSpec } from '../../core/reel/spec';
import { inSlices } from '../../core/slices';
import { subtract, union, type Span } from '../../core/span';
import { followedPlan, type ReelOrder } from '../../jobs/estimate';
import { gatherFeatures } from '../../jobs/features';
import { beginStage, type JobControl } from '../../jobs/progress';
import { withUnchangedSources } from '../../jobs/unchanged-sources';
import { engine } from '../platform/engine';
import { featureStore } from '../platform/feature-store';
import type { FeaturesState } from './features';
import { explain } from './notices';

/** A spec with the projects that it draws on. Keep it the same object while nothing changes. */
export interface Reel {
  readonly projects: readonly Project[];
  readonly spec: ReelSpec;
}

export interface Planning {
  /** The last one made, which stays while the next is on its way. Null for a reel of no project. */
  readonly plan: ReelPlan | null;
  /** What it is the plan of. */
  readonly of: Reel | null;
  /** Set while the plan's crop does not yet follow the play. */
  readonly following: Exclude<FeaturesState, { status: 'ready' }> | null;
}

/** The features of a reel of one match. Following the play is memoised on them, so a new aim shows at once. */
interface Held {
  projectId?: string;
  spans: readonly Span[];
  features?: MatchFeatures;
}

/** The old plan stays this long while the new one's crop is worked out, so the picture does not jump. */
const PATIENCE_MS = 600;

async function follow(
  order: ReelOrder,
  outline: ReelPlan,
  held: Held,
  control: JobControl,
): Promise<ReelPlan> {
  const [project, ...others] = order.projects;
  const sources = [...project.sources, ...others.flatMap((it) => it.sources)] as const;
  const tools = { engine, cache: featureStore };
  if (others.length) {
    return withUnchangedSources(sources, tools, (it) => followedPlan(order, outline, it, control));
  }
  const had = held.projectId === project.id ? held.spans : [];
  if (outline.segments.some((span) => subtract(span, had).length)) {
    const spans = union([...had, ...outline.segments]);
    const { features } = await withUnchangedSources(sources, tools, (it) =>
      gatherFeatures(sources, spans, it, beginStage('following', control)),
    );
    Object.assign(held, { projectId: project.id, spans, features });
  }
  const features = held.features && new Map([[project.id, held.features]]);
  return followedPlan({ ...order, features }, outline, tools, control);
}

async function plan(
  reel: Reel,
  held: Held,
  signal: AbortSignal,
  show: (planning: Planning) => void,
): Promise<void> {
  const { spec } = reel;
  const [first, ...rest] = reel.projects;
  if (!first) return show({ plan: null, of: reel, following: null });
  const projects = [first, ...rest] as const;
  const outline = await inSlices(planningReel(projects, spec), signal);
  const showOutline = (following: Planning['following']): void =>
    show({ plan: outline, of: reel, following });
  if (!outline.items.length || !projects.some((it) => needsFeatures(it, spec))) {
    return showOutline(null);
  }

  let [progress, isLate] = [0, false];
  const showProgress = (): void => showOutline({ status: 'loading', progress });
  const patience = setTimeout(() => ((isLate = true), showProgress()), PATIENCE_MS);
  try {
    const followed = await follow({ projects, spec }, outline, held, {
      signal,
      onProgress: ({ share }) => ((progress = share), isLate && showProgress()),
    });
    show({ plan: followed, of: reel, following: null });
  } catch (error) {
    if (!signal.aborted) showOutline({ status: 'failed', message: explain(error) });
  } finally {
    clearTimeout(patience);
  }
}

const UNPLANNED: Planning = { plan: null, of: null, following: null };

/** Plans a reel in slices, outside rendering, and again whenever it changes. Null plans nothing. */
export function usePlanning(reel: Reel | null): Planning {
  const [planning, setPlanning] = useState(UNPLANNED);
  const [held] = useState<Held>(() => ({ spans: [] }));
  useEffect(() => {
    if (!reel) return;
    const work = new AbortController();
    const show = (next: Planning): unknown => work.signal.aborted || setPlanning(next);
    plan(reel, held, work.signal, show).catch((error: unknown) => {
      if (work.signal.aborted) return;
      show({ ...UNPLANNED, following: { status: 'failed', message: explain(error) } });
    });
    return () => work.abort();
  }, [reel, held]);
  return planning;
}
