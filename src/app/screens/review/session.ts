import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Clip, Project } from '../../../core/project';
import { durationOf } from '../../../core/source';
import { contains, type Span } from '../../../core/span';
import { isPossible } from '../../../core/timeline/clip';
import type { Player } from '../../player';
import { currentProject, useOpenProject, useProject } from '../../state/project';
import { useSettings } from '../../state/settings';
import { selectionAt, shownSpan } from './clips';
import { listedClips, nextToCheck, passes, type Filter } from './order';
import { fitted, framing, revealing, zoomed } from './timeline/window';

export interface SessionState {
  /** The clip that the tools act on: the one at the playhead, or near it. */
  readonly selectedId: string | null;
  readonly filter: Filter;
  /** On a phone, the two sets of tools take the list's place. */
  readonly panel: 'list' | 'edit' | 'length';
  /** The span of the match that the timeline shows. */
  readonly window: Span;
}

export const currentThreshold = (): number => useSettings.getState().confidenceThreshold;

/** Where the user is in a review. None of it is stored, and none of it can be undone. */
export class Session {
  readonly store: StoreApi<SessionState>;
  private readonly durationMs: number;

  constructor(readonly player: Player) {
    this.durationMs = durationOf(player.sources);
    const project = currentProject();
    const { clips } = project;
    const first =
      nextToCheck(clips, null, 'kept', currentThreshold()) ??
      clips.find((clip) => clip.kept) ??
      clips[0];
    const onlyPossible = !clips.some((clip) => clip.kept) && clips.some(isPossible);
    const span = first && shownSpan(project, first);
    const game = { startMs: project.gameStartMs, endMs: project.gameEndMs };
    this.store = createStore<SessionState>(() => ({
      selectedId: first?.id ?? null,
      filter: onlyPossible ? 'possible' : 'all',
      panel: 'list',
      window: span ? framing(span, this.durationMs) : game,
    }));
    player.seek((span ?? game).startMs);
  }

  get selected(): Clip | undefined {
    const { selectedId } = this.store.getState();
    return currentProject().clips.find(({ id }) => id === selectedId);
  }

  /** Keeps the selection and the timeline with the playhead, until the function returned is called. */
  follow(): () => void {
    const stops = [
      this.player.store.subscribe(({ timeMs, playing }, before) => {
        if (timeMs === before.timeMs) return;
        const { window } = this.store.getState();
        if (!contains(window, timeMs)) this.show(revealing(window, timeMs, playing));
        this.selectAt(timeMs);
      }),
      // Undo, redo and a new analysis can take the selected clip away.
      useOpenProject.subscribe(({ project }, before) => {
        if (!project || project.clips === before.project?.clips || this.selected) return;
        this.selectAt(this.player.timeMs);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Selects a clip, frames it in the timeline, and plays it or stands at its start. */
  open(clip: Clip, { play = true } = {}): void {
    const span = shownSpan(currentProject(), clip);
    this.store.setState({ selectedId: clip.id, window: framing(span, this.durationMs) });
    if (play) return this.player.playSpan(span);
    this.player.pause();
    this.player.seek(span.startMs);
  }

  /** Plays the next clip that needs checking, under a filter that shows it. */
  openNextToCheck(): void {
    const { selectedId, filter } = this.store.getState();
    const next = nextToCheck(currentProject().clips, selectedId, filter, currentThreshold());
    if (!next) return this.player.pause();
    if (!passes(next, filter, currentThreshold())) {
      this.store.setState({ filter: isPossible(next) ? 'possible' : 'flagged' });
    }
    this.open(next);
  }

  replay(): void {
    if (this.selected) this.open(this.selected);
  }

  /** Opens the clip before or after the selected one in the list, or else the playhead. */
  step(by: 1 | -1): void {
    const { selectedId, filter } = this.store.getState();
    const listed = listedClips(currentProject().clips, filter, currentThreshold(), selectedId);
    const at = listed.findIndex(({ id }) => id === selectedId);
    const beyond = listed.filter((clip) => by * (clip.rawStartMs - this.player.timeMs) > 0);
    const clip = at < 0 ? beyond.at(by > 0 ? 0 : -1) : listed[at + by];
    if (clip) this.open(clip);
  }

  setFilter(filter: Filter): void {
    this.store.setState({ filter });
    const [first] = listedClips(currentProject().clips, filter, currentThreshold());
    if (first && !(this.selected && passes(this.selected, filter, currentThreshold())))
      this.open(first, { play: false });
  }

  togglePanel(panel: SessionState['panel']): void {
    this.store.setState((state) => ({ panel: state.panel === panel ? 'list' : panel }));
  }

  show(window: Span): void {
    this.store.setState({ window: fitted(window, this.durationMs) });
  }

  pan(byMs: number): void {
    const { startMs, endMs } = this.store.getState().window;
    this.show({ startMs: startMs + byMs, endMs: endMs + byMs });
  }

  /** A factor above 1 zooms in. The moment at `aboutMs` stays where it is on the screen. */
  zoom(factor: number, aboutMs = this.player.timeMs): void {
    this.show(zoomed(this.store.getState().window, factor, aboutMs, this.durationMs));
  }

  private selectAt(timeMs: number): void {
    const selectedId = selectionAt(currentProject(), this.selected, timeMs)?.id ?? null;
    if (selectedId !== this.store.getState().selectedId) this.store.setState({ selectedId });
  }
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This belongs inside the Review screen.');
  return session;
}

export const useSessionState = <T>(select: (state: SessionState) => T): T =>
  useStore(useSession().store, select);

export function useSelectedClip(): Clip | undefined {
  const selectedId = useSessionState((state) => state.selectedId);
  return useProject(({ clips }) => clips.find(({ id }) => id === selectedId));
}

/** The project as it stood before the drag in progress, for what need not follow every move. */
export const useSettledProject = (): Project =>
  useProject((project) => useOpenProject.getState().beforeDrag ?? project);

export const useSettledClips = (): readonly Clip[] => useSettledProject().clips;

export function useSettledSelection(): Clip | undefined {
  const selectedId = useSessionState((state) => state.selectedId);
  return useSettledClips().find(({ id }) => id === selectedId);
}

export const useThreshold = (): number => useSettings((settings) => settings.confidenceThreshold);
