import { createStore } from 'zustand/vanilla';
import type { Point } from '../../../core/project';
import type { ReelPlan } from '../../../core/reel/plan';
import type { RallyPick } from '../../../core/reel/spec';
import type { SourceFile, Sources } from '../../../core/source';
import type { MediaEngine } from '../../../media/engine';
import type { Deck, DeckEvents } from '../deck';
import { Player, type Side } from '../player';
import { carriedOver, entryIndexIn, isSameRally } from './moments';
import { onReelClock } from './reel-deck';
import { ReelFrames } from './reel-frames';
import { legAt, legsOf } from './reel-legs';

export interface ReelState {
  readonly plan: ReelPlan | null;
  /** The moment of the reel that each deck shows, so that the hidden one is framed before its turn. */
  readonly decksAtMs: readonly [number, number];
  /** Where a finger holds the crop. It stands in for the plan's until the next plan. */
  readonly aim: Point | null;
}

/** Further than this into a rally, Previous leads to its own start, as on a music player. */
const RESTART_MS = 2000;

/** A reel belongs to no one match. Its legs name their own files. */
const NO_MATCH = [] as unknown as Sources;

/** Plays a whole plan: any matches in any order, and stills. Its `timeMs` is on the reel's clock. */
export class ReelPlayer extends Player {
  readonly reel = createStore<ReelState>(() => ({ plan: null, decksAtMs: [0, 0], aim: null }));
  private readonly reelFrames: ReelFrames;
  private readonly files = new Map<string, SourceFile>();
  /** Was asked for before the plan that holds it had come. */
  private awaited: RallyPick | null = null;

  constructor(engine: Pick<MediaEngine, 'frameTimes'>) {
    const frames = new ReelFrames(engine);
    super(NO_MATCH, frames, []);
    this.reelFrames = frames;
  }

  get plan(): ReelPlan | null {
    return this.reel.getState().plan;
  }

  /** What is showing stays, wherever the new plan has it. */
  setPlan(plan: ReelPlan | null): void {
    const { plan: before, awaited } = this;
    if (plan === before) return;
    if (!plan?.items.length) this.pause();
    const entry = awaited && plan?.entries.find((it) => isSameRally(it, awaited));
    const old = this.reelFrames.legs;
    const legs = legsOf(plan?.items ?? [], old, this.files);
    const isUnmoved = legs.length === old.length && legs.every((leg, n) => leg === old[n]);
    const timeMs = isUnmoved
      ? this.timeMs
      : before && plan
        ? carriedOver(before, this.timeMs, plan)
        : 0;

    this.reelFrames.legs = legs;
    this.reel.setState({ plan, aim: null });
    const hasMoved = timeMs !== this.timeMs;
    this.store.setState({ timeMs });
    this.setLegs(legs);
    if (entry) this.playRally(entry);
    else if (hasMoved) this.seek(timeMs);
  }

  /** Plays from a rally's start: at once, or as soon as a plan has that rally. */
  playRally(rally: RallyPick): void {
    const entry = this.plan?.entries.find((it) => isSameRally(it, rally));
    this.awaited = entry ? null : rally;
    if (!entry) return this.pause();
    this.seek(entry.reel.startMs);
    this.play();
  }

  jump(by: 1 | -1): void {
    const { plan, timeMs } = this;
    if (!plan) return;
    const index = entryIndexIn(plan, timeMs);
    const restarts = by < 0 && timeMs - (plan.entries[index]?.reel.startMs ?? 0) > RESTART_MS;
    const to = restarts ? index : index + by;
    if (to < plan.entries.length) this.seek(plan.entries[to]?.reel.startMs ?? 0);
  }

  override connect(
    side: Side,
    file: SourceFile,
    connectDeck: (events: DeckEvents) => Deck,
  ): () => void {
    const onMove = (reelMs: number): void =>
      this.reel.setState(({ decksAtMs: [first, second] }) => ({
        decksAtMs: side === 0 ? [reelMs, second] : [first, reelMs],
      }));
    return super.connect(side, file, (events) =>
      onReelClock(connectDeck, events, {
        legAt: (reelMs) => legAt(this.reelFrames.legs, reelMs),
        onMove,
      }),
    );
  }
}
