import { intersect, union, type Span } from '../../core/span';
import type { Damage } from '../../core/reel/damage';
import { fileTimeMs } from '../recording/recording';
import { shownAt, SLACK_S, type Part, type Run } from './schedule';

/** Collects what an export could not decode, on the match's clock. */
export class DamageLog {
  private readonly found = new Map<string, Span[]>();

  /** `span` is on the file's clock. Only what lies in the part counts. */
  add({ item }: Part, span: Span): void {
    const own = intersect(item, span);
    if (!own) return;
    const spans = this.found.get(item.projectId) ?? [];
    spans.push({ startMs: own.startMs + item.offsetMs, endMs: own.endMs + item.offsetMs });
    this.found.set(item.projectId, spans);
  }

  /** Notes each frame of a run that is not among those that reached the reel, by their times there. */
  addMissingFrames(run: Run, intactS: readonly number[]): void {
    const { part, times } = run;
    const intact = [...intactS].sort((a, b) => a - b);
    let next = 0;
    times.forEach((timeS, n) => {
      const reelS = shownAt(run, timeS);
      while (intact[next]! < reelS - SLACK_S) next++;
      if (intact[next]! <= reelS + SLACK_S) return;
      const startMs = fileTimeMs(part.period, timeS);
      const endMs = fileTimeMs(part.period, times[n + 1] ?? 2 * timeS - (times[n - 1] ?? timeS));
      this.add(part, { startMs, endMs: Math.max(startMs + 1, endMs) });
    });
  }

  get spans(): Damage[] {
    return [...this.found].flatMap(([projectId, spans]) =>
      union(spans).map((span) => ({ ...span, projectId })),
    );
  }
}
