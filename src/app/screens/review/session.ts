import { createStore, type StoreApi } from 'zustand';
import { isFiltering, NO_FILTER } from '../../../core/filter';
import type { Clip } from '../../../core/project';
import { contains, union, type Span } from '../../../core/span';
import { isPossible, needsReview } from '../../../core/timeline/clip';
import type { Player } from '../../player';
import { setFilter, useFilter } from '../../state/filter';
import { currentProject, useOpenProject } from '../../state/project';
import { useSettings } from '../../state/settings';
import { Viewport } from '../../timeline/viewport';
import { framing } from '../../timeline/window';
import { onWatchLeft } from '../watch/left-at';
import { selectionAt, shownSpan } from './clips';
import { clipsInGame, filtered, listedClips, orderOf, playlistOf, type Listing } from './listing';
import { isIn, nextToCheck, type ClipView } from './order';

export type Panel = 'filter' | 'tags' | 'edit' | 'padding';

export interface SessionState extends Pick<Listing, 'view' | 'order'> {
  /** The clip that the tools act on: the one at the playhead, or near it. */
  readonly selectedId: string | null;
  /** How often a clip has been asked for. The list goes to it, wherever the user has scrolled. */
  readonly openings: number;
  /** One set of tools is open at a time. */
  readonly panel: Panel | null;
  /** Held here, since turning the phone rebuilds the buttons that open them. */
  readonly dialog: { kind: 'more' } | { kind: 'share' | 'note'; clipId: string } | null;
}

/** The picture follows a new filter this much later, so that the list has the frames until then. */
export const FILTER_SETTLES_MS = 150;

export const currentThreshold = (): number => useSettings.getState().confidenceThreshold;

/** Where the user is in a review. None of it is stored, and none of it can be undone. */
export class Session {
  readonly store: StoreApi<SessionState>;
  readonly viewport: Viewport;
  private playlistKey = '';

  constructor(readonly player: Player) {
    const project = currentProject();
    const { filter } = useFilter.getState();
    const among = filtered(project, filter, null);
    const { clips } = among;
    const first =
      nextToCheck(among, null, 'kept', currentThreshold()) ??
      clips.find((clip) => clip.kept) ??
      clips[0];
    const view = !clips.some((clip) => clip.kept) && clips.some(isPossible) ? 'possible' : 'all';
    const span = first && shownSpan(project, first);
    const game = { startMs: project.gameStartMs, endMs: project.gameEndMs };
    this.store = createStore<SessionState>(() => ({
      selectedId: first?.id ?? null,
      openings: 0,
      view,
      order: orderOf(view, project, currentThreshold()),
      panel: null,
      dialog: null,
    }));
    this.viewport = new Viewport(player, game);
    if (span) this.frame(span);
    player.seek((span ?? game).startMs);
  }

  get selected(): Clip | undefined {
    const { selectedId } = this.store.getState();
    return currentProject().clips.find(({ id }) => id === selectedId);
  }

  get listing(): Listing {
    const { view, order } = this.store.getState();
    return { view, order, filter: useFilter.getState().filter, threshold: currentThreshold() };
  }

  /** Keeps the selection, the timeline and what plays next in step, until the function returned is called. */
  follow(): () => void {
    const { id } = currentProject();
    // The screen outlives its project by a moment when another is opened.
    const isOurs = (): boolean => useOpenProject.getState().project?.id === id;
    let settling: ReturnType<typeof setTimeout> | undefined;
    const stops = [
      this.viewport.followPlayhead(),
      this.player.store.subscribe(({ timeMs }, before) => {
        if (timeMs !== before.timeMs && isOurs()) this.selectAt(timeMs);
      }),
      useOpenProject.subscribe(({ project, beforeDrag }, before) => {
        if (!project || !isOurs() || beforeDrag) return;
        if (project.clips !== before.project?.clips) this.followClips(before.project?.clips ?? []);
        this.renewPlaylist();
      }),
      useFilter.subscribe(({ filter }) => {
        if (!isOurs()) return;
        if (isFiltering(filter)) this.store.setState({ view: 'all', order: [] });
        this.renewPlaylist();
        clearTimeout(settling);
        settling = setTimeout(() => isOurs() && this.goToListed(), FILTER_SETTLES_MS);
      }),
      () => clearTimeout(settling),
      this.store.subscribe(({ selectedId, view, panel }, before) => {
        const isSame =
          selectedId === before.selectedId && view === before.view && panel === before.panel;
        if (!isSame && isOurs()) this.renewPlaylist();
      }),
      onWatchLeft((clipId) => {
        const clip = isOurs() && currentProject().clips.find((own) => own.id === clipId);
        if (clip) this.open(clip, 'pause');
      }),
    ];
    this.renewPlaylist();
    return () => stops.forEach((stop) => stop());
  }

  /**
   * Selects a clip and frames it in the timeline. It then stands at its start, plays and holds its
   * last frame, or plays on into the next.
   */
  open(clip: Clip, then: 'pause' | 'hold' | 'playOn' = this.wayToPlay(clip)): void {
    const span = shownSpan(currentProject(), clip);
    this.store.setState(({ openings }) => ({
      selectedId: clip.id,
      openings: openings + 1,
    }));
    this.frame(span);
    if (then === 'hold') return this.player.playSpan(span);
    if (then === 'pause') this.player.pause();
    this.player.seek(span.startMs);
    if (then === 'playOn') this.player.play();
  }

  /** Plays the next clip that needs checking, in a view that shows it, and waits for the verdict. */
  openNextToCheck(): void {
    const { selectedId } = this.store.getState();
    const { view, filter, threshold } = this.listing;
    const project = currentProject();
    const next = nextToCheck(filtered(project, filter, selectedId), selectedId, view, threshold);
    if (!next) return this.player.pause();
    if (!isIn(view, project, next, threshold)) this.list(isPossible(next) ? 'possible' : 'flagged');
    this.open(next, 'hold');
  }

  replay(): void {
    if (this.selected) this.open(this.selected);
  }

  /** Opens the clip before or after the selected one in the list, or else the playhead. */
  step(by: 1 | -1): void {
    const { selectedId } = this.store.getState();
    const listed = listedClips(currentProject(), this.listing, selectedId);
    const at = listed.findIndex(({ id }) => id === selectedId);
    const beyond = listed.filter((clip) => by * (clip.rawStartMs - this.player.timeMs) > 0);
    const clip = at < 0 ? beyond.at(by > 0 ? 0 : -1) : listed[at + by];
    if (clip) this.open(clip);
  }

  /** Lists a view's clips. It ends the filter, which Watch and Export would otherwise obey unseen. */
  setView(view: ClipView): void {
    this.list(view);
    if (isFiltering(this.listing.filter)) setFilter(NO_FILTER);
    this.goToListed();
  }

  togglePanel(panel: Panel): void {
    const opens = this.store.getState().panel !== panel;
    this.store.setState({ panel: opens ? panel : null });
    if (!opens || !this.isWorkingOnClip || !this.selected) return;
    // The tools that have just opened are for this clip, so playing must not run on into the next.
    const { timeMs, playing } = this.player.store.getState();
    const span = shownSpan(currentProject(), this.selected);
    if (playing && timeMs < span.endMs) this.player.playSpan({ ...span, startMs: timeMs });
    // Playing on may have left one of its handles out of sight.
    if (panel === 'edit' && contains(span, timeMs)) this.frame(span);
  }

  showDialog(dialog: SessionState['dialog']): void {
    if (dialog) this.player.pause();
    this.store.setState({ dialog });
  }

  private frame(span: Span): void {
    this.viewport.show(framing(span, this.viewport.durationMs));
  }

  private get isWorkingOnClip(): boolean {
    const { panel } = this.store.getState();
    return panel === 'edit' || panel === 'tags';
  }

  /** Playing on would hand a verdict, a trim or a tag to the next clip. */
  private wayToPlay(clip: Clip): 'hold' | 'playOn' {
    return this.isWorkingOnClip || needsReview(clip, currentThreshold()) ? 'hold' : 'playOn';
  }

  private list(view: ClipView): void {
    this.store.setState({ view, order: orderOf(view, currentProject(), currentThreshold()) });
  }

  /** Goes to the first row, unless the selected clip is listed. */
  private goToListed(): void {
    const listed = listedClips(currentProject(), this.listing);
    const [first] = listed;
    const { selected } = this;
    // With nothing narrowed, a playhead between two clips stays where the user put it.
    const isNarrowed = this.listing.view !== 'all' || isFiltering(this.listing.filter);
    if (first && isNarrowed && !(selected && listed.includes(selected))) this.open(first, 'pause');
  }

  /** Undo, redo and an analysis can take the selected clip away, or bring the very first. */
  private followClips(before: readonly Clip[]): void {
    if (this.selected) return;
    const { gameStartMs } = currentProject();
    const { clips } = clipsInGame(currentProject());
    const { timeMs, playing } = this.player.store.getState();
    const isWaiting = !before.some((clip) => clip.kept) && !playing && timeMs === gameStartMs;
    const first = isWaiting && clips.find((clip) => clip.kept);
    if (first) this.open(first, 'pause');
    else this.selectAt(timeMs);
  }

  /** While editing, everything plays: what lies past a clip's ends is what the user wants to see. */
  private renewPlaylist(): void {
    const isEditing = this.store.getState().panel === 'edit';
    const spans = isEditing ? [] : union(playlistOf(currentProject(), this.listing, this.selected));
    const key = spans.map(({ startMs, endMs }) => `${startMs}-${endMs}`).join();
    if (key !== this.playlistKey) this.player.setPlaylist(spans);
    this.playlistKey = key;
  }

  private selectAt(timeMs: number): void {
    const selectedId = selectionAt(currentProject(), this.selected, timeMs)?.id ?? null;
    if (selectedId !== this.store.getState().selectedId) this.store.setState({ selectedId });
  }
}
