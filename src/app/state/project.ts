import { create } from 'zustand';
import { i18n } from '../../core/i18n';
import type { Project } from '../../core/project';
import type { Cut } from '../../core/timeline/cut';
import type { StoredAnalysis } from '../../store/library';
import { describeEdit } from './describe-edit';
import { dismissToast, notify, notifyError, useToast } from './notices';
import { cutFor, revised } from './revision';
import { inTurn, readAnalysis, readProject, storeProject } from './stored-projects';

export { cutFor };

export type Edit = (project: Project) => Project;

const UNDO_STEPS = 500;

/** An edit that can be undone or redone. */
interface Step {
  /** The version that this leads to. */
  readonly project: Project;
  /** The edit in words, where comparing its two versions cannot tell what it was. */
  readonly name?: string;
  /** How many of the project's amendments that version has had. It gets the rest when it returns. */
  readonly amended: number;
}

interface OpenProject {
  /** What the screens show, a drag in progress included. */
  readonly project: Project | null;
  /** The project as it was when the drag in progress began. */
  readonly beforeDrag: Project | null;
  /** The text field that made the last edit, if one did. */
  readonly field: string | null;
  readonly past: readonly Step[];
  readonly future: readonly Step[];
  /** The changes that were no edits, such as rallies arriving, in order. Undo keeps them all. */
  readonly amendments: readonly Edit[];
  /** The rally curve and damaged stretches of the last analysis. */
  readonly analysis: StoredAnalysis | null;
}

const CLOSED: OpenProject = {
  project: null,
  beforeDrag: null,
  field: null,
  past: [],
  future: [],
  amendments: [],
  analysis: null,
};

export const useOpenProject = create<OpenProject>(() => CLOSED);
const { getState, setState } = useOpenProject;

/** Tells of the edit just made, with a button that undoes it. */
export const offerUndo = (message: string): void =>
  notify(message, { label: i18n.t('Undo'), onPress: undo });

/** What Undo or Redo last said that it did. */
let travelNote: string | null = null;

function noteTravel(message: string): void {
  travelNote = message;
  notify(message);
}

/** After any other change, that button would undo something else, and that note would mislead. */
function withdrawUndo(): void {
  const { toast } = useToast.getState();
  if (toast?.action?.onPress === undo || toast?.message === travelNote) dismissToast();
}

export function showProject(project: Project, analysis: StoredAnalysis | null): void {
  withdrawUndo();
  setState({ ...CLOSED, project, analysis });
}

export const isOpen = (id: string): boolean => getState().project?.id === id;

/** The one that is open already stays as it is, with its undo steps. */
export const openProject = (id: string): Promise<void> =>
  inTurn(async () => {
    if (!isOpen(id)) showProject(await readProject(id), await readAnalysis(id));
  });

export function closeProject(): void {
  withdrawUndo();
  setState(CLOSED);
}

function required(project: Project | null): Project {
  if (!project) throw new Error('No project is open.');
  return project;
}

/** The open project, for event handlers. Components read it with `useProject`. */
export const currentProject = (): Project => required(getState().project);

/** The open project, or a part of it. `select` must return a stored or a primitive value. */
export function useProject(): Project;
export function useProject<T>(select: (project: Project) => T): T;
export function useProject(select = (project: Project): unknown => project): unknown {
  return useOpenProject((state) => select(required(state.project)));
}

export const useCut = (): Cut => useProject(cutFor);
export const clipCountOf = ({ segments }: Cut): number =>
  new Set(segments.flatMap(({ clipIds }) => clipIds)).size;

export const useAnalysis = (): StoredAnalysis | null => useOpenProject((state) => state.analysis);
export const useCanUndo = (): boolean => useOpenProject((state) => state.past.length > 0);
export const useCanRedo = (): boolean => useOpenProject((state) => state.future.length > 0);

function commit(project: Project, history: Partial<Pick<OpenProject, 'past' | 'future'>>): void {
  withdrawUndo();
  setState({ ...history, project, beforeDrag: null, field: null });
  void storeProject(project);
}

const stepTo = (project: Project, name?: string): Step => ({
  project,
  name,
  amended: getState().amendments.length,
});

/** The version that a step leads to, with what has arrived since it was left. */
function versionOf({ project, amended }: Step): Project {
  const missed = getState().amendments.slice(amended);
  if (!missed.length) return project;
  return revised(
    project,
    missed.reduce((version, change) => change(version), project),
  );
}

function commitStep(before: Project, after: Project, name?: string): void {
  // An earlier refusal would seem to be about this edit.
  if (useToast.getState().toast?.tone === 'error') dismissToast();
  const past = [...getState().past.slice(1 - UNDO_STEPS), stepTo(before, name)];
  commit({ ...revised(before, after), updatedAt: Date.now() }, { past, future: [] });
}

function attempt(change: Edit, project: Project): Project | null {
  try {
    return change(project);
  } catch (error) {
    notifyError(error);
    return null;
  }
}

/**
 * Applies and stores one undoable edit. If it is refused, shows why and returns false. An edit of
 * many clips at once needs a `name`, for Undo to call it by: a label that stands alone, such as
 * "The last analysis".
 */
export function edit(change: Edit, name?: string): boolean {
  endDrag();
  const before = currentProject();
  const after = attempt(change, before);
  if (after && after !== before) commitStep(before, after, name);
  return after !== null;
}

/** As `edit`, for a project that need not be the open one. Only in the open one can it be undone. */
export const editProject = (id: string, change: Edit): Promise<boolean> =>
  inTurn(async () => {
    if (isOpen(id)) return edit(change);
    const before = await readProject(id);
    const after = attempt(change, before);
    if (after && after !== before) {
      await storeProject({ ...revised(before, after), updatedAt: Date.now() });
    }
    return after !== null;
  });

/** Stores each key as it is typed, while a run of them in one field stays one undo step. */
export function editText(field: string, change: Edit): void {
  const { past, field: lastField } = getState();
  if (edit(change)) setState(field === lastField ? { field, past } : { field });
}

/** Shows `change` applied to the project as it was when the drag began. Nothing is stored yet. */
export function drag(change: Edit): void {
  const beforeDrag = getState().beforeDrag ?? currentProject();
  const project = attempt(change, beforeDrag);
  if (project) setState({ project, beforeDrag });
}

/** Stores the drag in progress as one undo step. */
export function endDrag(): void {
  const { project, beforeDrag } = getState();
  if (!project || !beforeDrag) return;
  if (project === beforeDrag) setState({ beforeDrag: null });
  else commitStep(beforeDrag, project);
}

type Facts = Pick<Project, 'name' | 'analysing' | 'sources' | 'clips' | 'updatedAt'>;

/** Stores something that is no edit, and that undo therefore leaves alone. */
export function record(facts: Partial<Facts>): void {
  endDrag();
  const before = currentProject();
  const after = { ...before, ...facts };
  commit(facts.clips ? revised(before, after) : after, {});
}

/** Takes a turn at a project, at a moment when no finger is dragging anything in it. */
export async function whenAtRest(id: string, work: () => Promise<void>): Promise<void> {
  const isDragged = (): boolean => isOpen(id) && getState().beforeDrag !== null;
  while (await inTurn(async () => isDragged() || work())) {
    await new Promise<void>((resolve) => {
      if (!isDragged()) return resolve();
      const stopListening = useOpenProject.subscribe(() => {
        if (isDragged()) return;
        stopListening();
        resolve();
      });
    });
  }
}

/** Changes the open project and its undo steps. A run of typing, and an offer of Undo, go on. */
export function amendOpen(change: Edit): void {
  const before = currentProject();
  const project = revised(before, change(before));
  setState({ project, amendments: [...getState().amendments, change] });
  if (project !== before) void storeProject(project);
}

export async function amendStored(id: string, change: Edit): Promise<void> {
  const before = await readProject(id);
  const after = change(before);
  if (after !== before) await storeProject(revised(before, after));
}

/** Makes a change that is no edit, and that Undo never takes back, to a project open or not. */
export const amend = (id: string, change: Edit): Promise<void> =>
  whenAtRest(id, async () => (isOpen(id) ? amendOpen(change) : amendStored(id, change)));

/** As `record`, for a project that need not be the open one. */
export const recordFor = (id: string, facts: Partial<Omit<Facts, 'clips'>>): Promise<void> =>
  whenAtRest(id, async () =>
    isOpen(id) ? record(facts) : storeProject({ ...(await readProject(id)), ...facts }),
  );

function travel(to: Project, history: Pick<OpenProject, 'past' | 'future'>): void {
  const { name, analysing, sources } = currentProject();
  commit({ ...to, name, analysing, sources, updatedAt: Date.now() }, history);
}

/** All screens share one history, so it says what it took back: that may be out of sight. */
export function undo(): void {
  endDrag();
  const { past, future } = getState();
  const step = past.at(-1);
  if (!step) return;
  const project = currentProject();
  const earlier = versionOf(step);
  const name = step.name ?? describeEdit(earlier, project);
  travel(earlier, { past: past.slice(0, -1), future: [...future, stepTo(project, name)] });
  noteTravel(i18n.t('Undone: {edit}', { edit: name }));
}

export function redo(): void {
  endDrag();
  const { past, future } = getState();
  const step = future.at(-1);
  if (!step) return;
  const project = currentProject();
  const later = versionOf(step);
  const name = step.name ?? describeEdit(project, later);
  travel(later, { past: [...past, stepTo(project, name)], future: future.slice(0, -1) });
  noteTravel(i18n.t('Redone: {edit}', { edit: name }));
}

export const isDraft = ({ analysed, clips }: Project): boolean => !analysed && !clips.length;
