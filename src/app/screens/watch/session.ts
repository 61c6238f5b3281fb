import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import type { Clip, Project } from '../../../core/project';
import type { Span } from '../../../core/span';
import type { Player } from '../../player/player';
import { useFilter } from '../../state/filter';
import { currentProject, useOpenProject } from '../../state/project';
import { indexAt, playlistOf, startIndex, type Entry } from './playlist';
import type { SpotlightDraft } from './spotlight';

/** For this long after Watch has moved on by itself, a press is taken to be for the rally before. */
export const LATE_PRESS_MS = 1500;

export interface Sheet {
  readonly kind: 'note' | 'player' | 'play' | 'share' | 'filter';
  /** The rally that it was opened for. */
  readonly clipId: string;
}

export interface WatchState {
  readonly entries: readonly Entry[];
  /** Of the entry that is showing; -1 while there are none. */
  readonly index: number;
  /** The last entry is over, or was swiped away. */
  readonly ended: boolean;
  readonly sheet: Sheet | null;
  /** The spotlight that is being placed. */
  readonly spotlight: SpotlightDraft | null;
}

const footageOf = (entries: readonly Entry[]): Span[] => entries.flatMap(({ spans }) => spans);

const isSameFootage = (a: readonly Span[], b: readonly Span[]): boolean =>
  a.length === b.length &&
  a.every(({ startMs, endMs }, n) => startMs === b[n]?.startMs && endMs === b[n].endMs);

/** Which rallies Watch plays, and which of them is showing. None of it is stored. */
export class WatchSession {
  readonly store = createStore<WatchState>(() => ({
    entries: [],
    index: -1,
    ended: false,
    sheet: null,
    spotlight: null,
  }));

  /** The rally that Watch last left by itself, and until when a press still counts for it. */
  private passed: { readonly clipId: string; readonly untilMs: number } | null = null;
  private playsAfterHold = false;

  constructor(
    readonly player: Player,
    fromClipId?: string,
  ) {
    const project = currentProject();
    this.list(playlistOf(project, useFilter.getState().filter));
    const from = project.clips.find(({ id }) => id === fromClipId);
    this.show(startIndex(this.state.entries, from));
  }

  get state(): WatchState {
    return this.store.getState();
  }

  /** The one that is showing. */
  get rally(): Clip | undefined {
    return this.state.entries[this.state.index]?.clip;
  }

  /** The rally before, if it ended so lately that a press now was most likely meant for it. */
  get justPassed(): Clip | undefined {
    const { passed } = this;
    if (!passed || Date.now() > passed.untilMs) return undefined;
    return this.state.entries.find(({ clip }) => clip.id === passed.clipId)?.clip;
  }

  /** Playing waits, for something to be typed or placed. */
  private get isHeld(): boolean {
    return this.state.sheet !== null || this.state.spotlight !== null;
  }

  /** Plays, and keeps up with the player, the project and the filter, until the function returned is called. */
  start(): () => void {
    const stops = [
      this.player.store.subscribe((now, before) => {
        if (now.timeMs !== before.timeMs) this.followPlayhead(now.playing);
        if (now.ended !== before.ended) this.store.setState({ ended: now.ended });
        else if (now.playing && this.state.ended) this.store.setState({ ended: false });
      }),
      useOpenProject.subscribe(({ project }, before) => {
        if (project?.id === before.project?.id && project && project !== before.project) {
          this.followProject(project);
        }
      }),
      useFilter.subscribe(() => useOpenProject.getState().project && this.restart()),
    ];
    this.play();
    return () => stops.forEach((stop) => stop());
  }

  /** From the first rally, without those that no longer pass the filter. */
  restart(): void {
    this.list(playlistOf(currentProject(), useFilter.getState().filter));
    this.go(0);
  }

  step(by: 1 | -1): void {
    const { entries, index, ended } = this.state;
    // Back from the end leads to the last rally, which lies just before it.
    if (by < 0) return this.go(ended ? index : Math.max(0, index - 1));
    if (index + 1 < entries.length) return this.go(index + 1);
    this.player.pause();
    this.store.setState({ ended: entries.length > 0 });
  }

  replay(): void {
    this.go(this.state.index);
  }

  /** Another press may follow a late one, as a play follows its player. */
  prolongLatePress(): void {
    if (this.passed) this.passed = { ...this.passed, untilMs: Date.now() + LATE_PRESS_MS };
  }

  /** Pauses and opens a sheet. After a late press it first goes back to the rally before. */
  openSheet(kind: Sheet['kind']): void {
    const late = kind === 'filter' ? undefined : this.justPassed;
    this.hold({ sheet: { kind, clipId: (late ?? this.rally)?.id ?? '' } });
    const entry = this.state.entries.find(({ clip }) => clip === late);
    if (entry) this.player.seek(entry.endMs - 1);
  }

  hold(reason: Partial<Pick<WatchState, 'sheet' | 'spotlight'>>): void {
    if (!this.isHeld) this.playsAfterHold = this.player.store.getState().playing;
    this.passed = null;
    this.player.pause();
    this.store.setState(reason);
  }

  /** Closes the sheet or the spotlight, and plays on if it was playing before. */
  release(): void {
    if (!this.isHeld) return;
    this.store.setState({ sheet: null, spotlight: null });
    if (this.playsAfterHold) this.play();
  }

  private play(): void {
    if (this.isHeld) this.playsAfterHold = true;
    else if (this.rally) this.player.play();
  }

  private go(index: number): void {
    this.show(index);
    this.play();
  }

  private show(index: number): void {
    const entry = this.state.entries[index];
    if (!entry) return;
    this.passed = null;
    this.store.setState({ index, ended: false });
    this.player.seek(entry.startMs);
  }

  private list(entries: readonly Entry[]): void {
    const [before, after] = [footageOf(this.state.entries), footageOf(entries)];
    if (!entries.length) this.player.pause();
    this.store.setState({ entries, index: indexAt(entries, this.player.timeMs) });
    if (!isSameFootage(before, after)) this.player.setSpans(after);
  }

  private followPlayhead(playing: boolean): void {
    const index = indexAt(this.state.entries, this.player.timeMs);
    if (index === this.state.index) return;
    const left = playing && index === this.state.index + 1 ? this.rally : undefined;
    this.passed = left ? { clipId: left.id, untilMs: Date.now() + LATE_PRESS_MS } : null;
    this.store.setState({ index, ended: false });
  }

  /** A rally stays listed when it loses its star or tag, so that nothing moves under the user. */
  private followProject(project: Project): void {
    const { entries: before, ended } = this.state;
    const held = new Set(before.map(({ clip }) => clip.id));
    const entries = playlistOf(project, useFilter.getState().filter, held);
    this.list(entries);
    if (before.length && !ended) return;
    // Watch was waiting for more, and an analysis may have brought it.
    const lastMs = before.at(-1)?.startMs ?? -Infinity;
    const arrived = entries.findIndex(
      ({ clip, startMs }) => !held.has(clip.id) && startMs > lastMs,
    );
    if (arrived < 0) this.store.setState({ ended });
    else if (this.isHeld) this.playsAfterHold = true;
    else this.go(arrived);
  }
}

export const WatchContext = createContext<WatchSession | null>(null);

export function useWatch(): WatchSession {
  const session = useContext(WatchContext);
  if (!session) throw new Error('This belongs inside the Watch screen.');
  return session;
}

export const useWatchState = <T>(select: (state: WatchState) => T): T =>
  useStore(useWatch().store, select);

export const useCurrentEntry = (): Entry | undefined =>
  useWatchState(({ entries, index }) => entries[index]);

export const useCurrentClip = (): Clip | undefined =>
  useWatchState(({ entries, index }) => entries[index]?.clip);
