import { useEffect, useState } from 'react';
import {
  choosingHighlights,
  showEveryRally,
  type Highlights,
} from '../../../core/highlights/choose';
import { rankingRallies, type RankedRally } from '../../../core/highlights/rank';
import { clamp } from '../../../core/maths';
import type { Project } from '../../../core/project';
import { FREEZE_MS } from '../../../core/reel/part';
import { CARD_MS } from '../../../core/reel/spec';
import { inSlices, type Sliced } from '../../../core/slices';
import { useExportChoice } from '../../state/export-choice';
import { useFeatures, type FeaturesState } from '../../state/features';
import { explain } from '../../state/notices';
import { cutFor, useProject } from '../../state/project';

export const LENGTH_STEP_MS = 15_000;
const USUAL_MS = 90_000;

export interface Best {
  readonly targetMs: number;
  /** The length at which every rally fits. */
  readonly mostMs: number;
  /** By how much the starred rallies alone run over. */
  readonly overrunMs: number;
  /** Set until the rallies have been chosen, or if they cannot be. */
  readonly pending: Exclude<FeaturesState, { status: 'ready' }> | null;
}

/** Each spotlight stands still for a moment, which the choice of rallies knows nothing of. */
function* choosingWithFreezes(
  project: Project,
  ranked: readonly RankedRally[],
  targetMs: number,
  freezeMs: number,
): Sliced<Highlights> {
  const freezes = new Map(project.clips.map(({ id, spotlights }) => [id, spotlights.length]));
  for (let spareMs = 0; ;) {
    const best = yield* choosingHighlights(project, ranked, targetMs - spareMs);
    const count = best.chosen.reduce((sum, { clipId }) => sum + (freezes.get(clipId) ?? 0), 0);
    if (count * freezeMs <= spareMs) return best;
    spareMs = count * freezeMs;
  }
}

/** Keeps the export's `best` rallies true to the project and to the time allowed, while they are `wanted`. */
export function useBest(wanted: boolean): Best {
  const project = useProject();
  const analysis = useFeatures(wanted);
  const bestMs = useExportChoice((choice) => choice.bestMs);
  const cardMs = useExportChoice(({ showsTitle }) => (showsTitle ? CARD_MS : 0));
  const freezeMs = useExportChoice(({ options }) => (options.spotlights ? FREEZE_MS : 0));
  const [ranking, setRanking] = useState<{ of: Project; ranked: RankedRally[] } | null>(null);
  const [outcome, setOutcome] = useState<{ overrunMs: number; problem?: string } | null>(null);

  const wholeMs = cutFor(project.highlights ? showEveryRally(project) : project).durationMs;
  const mostMs = Math.max(1, Math.ceil((wholeMs + cardMs) / LENGTH_STEP_MS)) * LENGTH_STEP_MS;
  const targetMs = clamp(bestMs ?? USUAL_MS, LENGTH_STEP_MS, mostMs);
  const features = wanted && analysis.status === 'ready' ? analysis.features : null;

  useEffect(() => {
    if (!features) return;
    const work = new AbortController();
    inSlices(rankingRallies(project, features), work.signal).then(
      (ranked) => setRanking({ of: project, ranked }),
      (error) => work.signal.aborted || setOutcome({ overrunMs: 0, problem: explain(error) }),
    );
    return () => work.abort();
  }, [project, features]);

  useEffect(() => {
    if (!ranking || !wanted) return;
    const work = new AbortController();
    const choosing = choosingWithFreezes(ranking.of, ranking.ranked, targetMs - cardMs, freezeMs);
    inSlices(choosing, work.signal).then(
      ({ chosen, overrunMs }) => {
        useExportChoice.setState({ best: chosen });
        setOutcome({ overrunMs });
      },
      (error: unknown) => {
        if (work.signal.aborted) return;
        useExportChoice.setState({ best: [] });
        setOutcome({ overrunMs: 0, problem: explain(error) });
      },
    );
    return () => work.abort();
  }, [ranking, wanted, targetMs, cardMs, freezeMs]);

  const facts = { targetMs, mostMs, overrunMs: outcome?.overrunMs ?? 0 };
  if (analysis.status !== 'ready') return { ...facts, pending: analysis };
  if (!outcome) return { ...facts, pending: { status: 'loading', progress: 1 } };
  const { problem } = outcome;
  return { ...facts, pending: problem ? { status: 'failed', message: problem } : null };
}
