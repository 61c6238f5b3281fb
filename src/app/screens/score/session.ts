import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import { i18n } from '../../../core/i18n';
import * as edits from '../../../core/score/edits';
import type { Place } from '../../../core/score/places';
import { scoreOf, type Score, type ScoreEvent } from '../../../core/score/score';
import type { EventKind, MarkKind, Pair, Team } from '../../../core/score/state';
import { durationOf } from '../../../core/source';
import { clamp } from '../../../core/maths';
import { firstIndex, union, type Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { findClip } from '../../../core/timeline/edits';
import { device } from '../../platform/device';
import type { Player } from '../../player';
import { notify } from '../../state/notices';
import { currentProject, edit, useProject, type Edit } from '../../state/project';
import { describeFit, nameAddition, nameConfirmation, nameDeletion } from './words';

/** The last attack, and enough after it to see who celebrates. */
const ENDING = { beforeMs: 3500, afterMs: 2000 };

interface State {
  readonly selectedId: string | null;
  readonly endsOnly: boolean;
  /** A number is the set whose result is being typed. */
  readonly dialog: 'add' | 'setUp' | number | null;
}

export const useScore = (): Score => useProject(scoreOf);
/** What stands for a set's heading where an event's id is expected. */
export const setKey = (setNumber: number): string => `set-${setNumber}`;
export const needsCheck = ({ certainty }: ScoreEvent): boolean => certainty !== 'sure';

const currentEvents = (): readonly ScoreEvent[] => scoreOf(currentProject()).events;

function eventAt(timeMs: number): ScoreEvent | undefined {
  const events = currentEvents();
  return events[firstIndex(events, ({ startMs }) => startMs > timeMs) - 1];
}

const endingOf = ({ startMs, timeMs, clipId }: ScoreEvent): Span => ({
  startMs: Math.max(clipId ? startMs : 0, timeMs - ENDING.beforeMs),
  endMs: timeMs + ENDING.afterMs,
});

/** One visit to Score review: what is selected, and what its buttons and keys do. */
export class ScoreSession {
  readonly store = createStore<State>(() => ({ selectedId: null, endsOnly: false, dialog: null }));

  /** What the user asked to see. While the playhead is in it, the selection stays where they put it. */
  private held: Span | null = null;

  constructor(readonly player: Player) {}

  get selected(): ScoreEvent | undefined {
    const { selectedId } = this.store.getState();
    return currentEvents().find(({ id }) => id === selectedId);
  }

  /** The selected event, or else the one under the playhead. */
  get nearest(): ScoreEvent | undefined {
    return this.selected ?? eventAt(this.player.timeMs);
  }

  /** Keeps the selection on the rally under the playhead, until the function returned is called. */
  follow(): () => void {
    const [first] = currentEvents();
    if (first) this.open(first, { play: false });
    let shownId = first?.id;
    return this.player.store.subscribe(({ timeMs }) => {
      const id = eventAt(timeMs)?.id;
      const { held } = this;
      if (held && held.startMs <= timeMs && timeMs <= held.endMs) return;
      if (id && (held || id !== shownId)) this.store.setState({ selectedId: id });
      this.held = null;
      shownId = id;
    });
  }

  /** Selects an event, and shows how its rally ends. */
  open(event: ScoreEvent, { play = true } = {}): void {
    const events = currentEvents();
    const next = events
      .slice(events.findIndex(({ id }) => id === event.id) + 1)
      .find(({ clipId }) => clipId);
    const ending = endingOf(event);
    const endMs = clamp(next?.startMs ?? Infinity, event.timeMs, ending.endMs);
    const startMs = event.kind === 'point' ? ending.startMs : event.timeMs;
    this.held = { startMs, endMs };
    if (event.kind !== 'point' || !play) {
      this.player.pause();
      this.player.seek(startMs);
    } else if (this.store.getState().endsOnly) {
      this.player.seek(startMs);
      this.player.play();
    } else {
      this.player.playSpan({ startMs, endMs });
    }
    this.store.setState({ selectedId: event.id });
  }

  /** Plays a span where a rally may be missing or extra, and leaves its set's heading in view. */
  look(place: Place, setNumber: number): void {
    this.setEndsOnly(false);
    this.held = place;
    this.player.playSpan(place);
    this.store.setState({ selectedId: setKey(setNumber) });
  }

  /** Settles such a place: its clip is a rally, or it is none. */
  count(clipId: string, counts: boolean): void {
    const time = formatTime(findClip(currentProject(), clipId).rawStartMs);
    this.change(
      this.store.getState().selectedId,
      counts
        ? i18n.t('Counting the rally at {time}', { time })
        : i18n.t('Giving no point at {time}', { time }),
      (project) =>
        counts ? edits.countClip(project, clipId) : edits.setWinner(project, clipId, 'none'),
    );
  }

  step(by: 1 | -1): void {
    const events = currentEvents();
    const { nearest } = this;
    const event = events[nearest ? events.indexOf(nearest) + by : 0];
    if (event) this.open(event);
  }

  /** Goes to the next doubtful or undecided event, round to the first. False if there is none. */
  openNextToCheck(): boolean {
    const afterMs = this.selected?.timeMs ?? -1;
    const open = currentEvents().filter(needsCheck);
    const next = open.find(({ timeMs }) => timeMs > afterMs) ?? open[0];
    if (next) this.open(next);
    return next !== undefined;
  }

  /** "Looks right": to the next that needs a look, or simply the next when none does. */
  confirm(): void {
    const { selected } = this;
    if (selected) {
      edit((project) => edits.confirmEvent(project, selected.id), nameConfirmation(selected));
    }
    if (this.openNextToCheck()) return;
    if (selected && needsCheck(selected)) notify(i18n.t('Every doubtful point is checked.'));
    else this.step(1);
  }

  give(team: Team, event = this.selected): void {
    if (!event) return;
    const name = i18n.t('Changing the point at {time}', { time: formatTime(event.timeMs) });
    this.change(event.id, name, (project) => edits.setWinner(project, event.id, team));
  }

  flip(): void {
    const { selected } = this;
    if (!selected) return;
    const name = i18n.t('Flipping the point at {time}', { time: formatTime(selected.timeMs) });
    this.change(selected.id, name, (project) => edits.flipPoint(project, selected.id));
  }

  remove(): void {
    const { selected } = this;
    if (!selected) return;
    const before = currentEvents()[currentEvents().indexOf(selected) - 1];
    const stays = selected.clipId ? selected : before;
    this.change(stays?.id ?? null, nameDeletion(selected), (project) =>
      edits.deleteEvent(project, selected.id),
    );
  }

  addPoint(team: Team): void {
    const isOpen = ({ certainty }: ScoreEvent): boolean => certainty === 'undecided';
    const open = currentEvents().filter(isOpen).length;
    this.add('point', (project) => edits.addPoint(project, this.player.timeMs, team));
    if (currentEvents().filter(isOpen).length > open) {
      notify(
        i18n.t('No serve tells who won the rally before this point. Give that one to a team too.'),
      );
    }
  }

  addMark(kind: MarkKind): void {
    this.add(kind, (project) => edits.addMark(project, this.player.timeMs, kind));
  }

  endSetAfter({ timeMs }: ScoreEvent): void {
    this.add('newSet', (project) => edits.addMark(project, timeMs - 1, 'newSet'));
  }

  /** Stores a set's result, and then shows what does not fit, or says that all does. */
  fit(setNumber: number, points: Pair | null): void {
    const name = points
      ? i18n.t('Typing the result of set {setNumber}', { setNumber })
      : i18n.t('Forgetting the result of set {setNumber}', { setNumber });
    if (!edit((project) => edits.setResult(project, setNumber, points), name)) return;
    this.show(null);
    const set = scoreOf(currentProject()).sets.find(({ number }) => number === setNumber);
    if (!points || !set) return;
    if (set.problem) return this.store.setState({ selectedId: setKey(setNumber) });
    notify(describeFit(setNumber, points, set.events.filter(needsCheck).length));
  }

  setEndsOnly(endsOnly: boolean): void {
    const whole = { startMs: 0, endMs: durationOf(this.player.sources) };
    const endings = currentEvents()
      .filter(({ clipId }) => clipId)
      .map(endingOf);
    const on = endsOnly && endings.length > 0;
    this.store.setState({ endsOnly: on });
    this.player.setSpans(on ? union(endings) : [whole]);
    if (on) this.player.play();
  }

  show(dialog: State['dialog']): void {
    if (dialog !== null) this.player.pause();
    this.store.setState({ dialog });
  }

  private add(kind: EventKind, change: Edit): void {
    this.show(null);
    this.change(edits.nextEventId(currentProject()), nameAddition(kind), change);
  }

  /** `name` is what Undo calls the change. */
  private change(selectedId: string | null, name: string, change: Edit): void {
    if (!edit(change, name)) return;
    device.tick();
    this.store.setState({ selectedId });
  }
}

export const ScoreSessionContext = createContext<ScoreSession | null>(null);

export function useScoreSession(): ScoreSession {
  const session = useContext(ScoreSessionContext);
  if (!session) throw new Error('This belongs inside Score review.');
  return session;
}

export const useScoreState = <T>(select: (state: State) => T): T =>
  useStore(useScoreSession().store, select);
