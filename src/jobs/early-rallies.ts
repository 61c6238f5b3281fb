import { GRAPHS } from '../core/detection/features/graphs';
import { STEP_MS } from '../core/detection/types';
import type { FinderOptions, Findings, MatchFeatures, Rally } from '../core/detection/types';
import { intersect, overlapping, subtract, type Span } from '../core/span';

/** What the finder makes of a part of the match, before the whole has been read. */
export interface EarlyFindings {
  /** What has now been searched, and had not been before. In order. */
  readonly spans: readonly Span[];
  /** On the match's clock. None was cut off by the end of what has been read. */
  readonly rallies: readonly Rally[];
  /** The rally curve from the step `firstStep` on. */
  readonly curve: Uint8Array;
  readonly firstStep: number;
}

export type Find = (features: MatchFeatures, options: FinderOptions) => Promise<Findings>;

/** The finder learns the court and the rhythm from what it is shown, so it also gets this much of the past. */
const CONTEXT_MS = 120_000;
/** A rally that ends nearer than this to the end of what has been read may not be over. */
const MARGIN_MS = 4000;
/** The most new footage in one look, so that a long cached stretch does not delay the first rallies. */
const LONGEST_LOOK_MS = 600_000;
/** While nobody is watching, a look waits for this much new footage. */
const UNWATCHED_LOOK_MS = 300_000;
/** Looks may take this share of the time, and a little more at first, when the user is waiting. */
const BUDGET = { share: 0.03, headStartMs: 3000 };
/** On a busy device looks are slow, but so is the reading, and the user still wants its rallies. */
const LONGEST_REST_MS = 10_000;

const partsIn = (spans: readonly Span[], window: Span): Span[] =>
  spans.flatMap((span) => intersect(span, window) ?? []);

const shifted = <T extends Span>(span: T, byMs: number): T => ({
  ...span,
  startMs: span.startMs + byMs,
  endMs: span.endMs + byMs,
});

/** A copy, because a worker would be sent all the rows that lie behind a view. */
function rowsOf(features: MatchFeatures, firstStep: number, endStep: number): MatchFeatures {
  const part = (rows: Uint8Array, rowBytes: number): Uint8Array =>
    rows.slice(firstStep * rowBytes, endStep * rowBytes);
  return {
    aspect: features.aspect,
    stepCount: endStep - firstStep,
    picture: part(features.picture, GRAPHS.picture.rowBytes),
    sound: features.sound && part(features.sound, GRAPHS.sound.rowBytes),
  };
}

/** Up to when the rallies of a look that ends at `endMs` can be told. */
function settledUntil(rallies: readonly Rally[], endMs: number): number {
  // More footage may yet show a rally in the last of it.
  if (!rallies.length) return endMs - CONTEXT_MS;
  const cutOff = rallies.find((rally) => rally.endMs > endMs - MARGIN_MS);
  return Math.min(endMs - MARGIN_MS, cutOff?.startMs ?? Infinity);
}

export interface EarlyOptions {
  /** The parts of the match that no earlier analysis has searched, in order. */
  readonly unsearched: readonly Span[];
  /** Whether the user may be waiting for the next rallies. */
  isWatched(): boolean;
  onFindings(findings: EarlyFindings): Promise<void>;
}

/**
 * Runs the finder on each newly read part of a match, while the rest is still being decoded. A look
 * covers only that part and a little of the past, so the looks' cost is linear in the match's length.
 */
export class EarlyFinder {
  private unsearched: readonly Span[];
  private soFar: { readonly features: MatchFeatures; readonly readUntilMs: number } | null = null;
  private lookedUntilMs = 0;
  /** Looking, or resting after a look. */
  private isBusy = false;
  private isStopped = false;
  private readonly startedAt = Date.now();
  private spentMs = 0;
  private rest: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly searched: FinderOptions,
    private readonly find: Find,
    private readonly early: EarlyOptions,
  ) {
    this.unsearched = early.unsearched;
  }

  readonly onRead = (features: MatchFeatures, read: readonly Span[]): void => {
    const [unread] = this.searched.spans.flatMap((span) => subtract(span, read));
    // Once all is read, the finder is about to run on the whole.
    this.soFar = unread ? { features, readUntilMs: unread.startMs } : null;
    this.lookIfDue();
  };

  /** What a look under way finds is dropped. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.rest);
  }

  lookIfDue(): void {
    const fromMs = this.unsearched[0]?.startMs;
    if (!this.soFar || fromMs === undefined || this.isBusy || this.isStopped) return;
    const newFromMs = Math.max(fromMs, this.lookedUntilMs);
    const endMs = Math.min(this.soFar.readUntilMs, newFromMs + LONGEST_LOOK_MS);
    const isWorthIt = endMs - newFromMs > (this.early.isWatched() ? MARGIN_MS : UNWATCHED_LOOK_MS);
    if (!isWorthIt) return;

    this.isBusy = true;
    this.lookedUntilMs = endMs;
    this.look(this.soFar.features, { startMs: fromMs, endMs }).then(
      () => this.restThenGoOn(),
      // The analysis goes on without early rallies. Its last step reports a lasting fault.
      () => this.stop(),
    );
  }

  private restThenGoOn(): void {
    const goOn = (): void => {
      this.isBusy = false;
      this.lookIfDue();
    };
    const dueAt = this.startedAt + (this.spentMs - BUDGET.headStartMs) / BUDGET.share;
    const restMs = Math.min(LONGEST_REST_MS, dueAt - Date.now());
    if (restMs > 0 && !this.isStopped) this.rest = setTimeout(goOn, restMs);
    else goOn();
  }

  private async look(features: MatchFeatures, fresh: Span): Promise<void> {
    const beganAt = Date.now();
    const firstStep = Math.floor(Math.max(0, fresh.startMs - CONTEXT_MS) / STEP_MS);
    const window = { startMs: firstStep * STEP_MS, endMs: fresh.endMs };
    const found = await this.find(rowsOf(features, firstStep, Math.floor(window.endMs / STEP_MS)), {
      spans: partsIn(this.searched.spans, window).map((span) => shifted(span, -window.startMs)),
      court: this.searched.court,
    });
    this.spentMs += Date.now() - beganAt;

    // With nothing to keep, the finder lists every doubt, and a warm-up would fill the list with them.
    const sure = found.rallies.some(({ kept }) => kept) ? found.rallies : [];
    const rallies = sure.map((rally) => shifted(rally, window.startMs));
    const settled = { startMs: fresh.startMs, endMs: settledUntil(rallies, fresh.endMs) };
    const spans = partsIn(this.unsearched, settled);
    if (this.isStopped || !spans.length) return;
    this.unsearched = this.unsearched.flatMap((span) => subtract(span, spans));
    const stepAt = (timeMs: number): number => Math.floor(timeMs / STEP_MS);
    await this.early.onFindings({
      spans,
      rallies: rallies.filter((it) => it.endMs <= settled.endMs && overlapping(spans, it).length),
      curve: found.curve.slice(
        stepAt(settled.startMs) - firstStep,
        stepAt(settled.endMs) - firstStep,
      ),
      firstStep: stepAt(settled.startMs),
    });
  }
}
