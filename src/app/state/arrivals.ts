import { STEP_MS, type FinderOptions, type Rally } from '../../core/detection/types';
import { i18n } from '../../core/i18n';
import type { Project } from '../../core/project';
import { durationOf } from '../../core/source';
import * as arriving from '../../core/timeline/arrivals';
import type { Analysis } from '../../jobs/analysis';
import type { EarlyFindings } from '../../jobs/early-rallies';
import type { StoredAnalysis } from '../../store/library';
import { amendOpen, amendStored, edit, isDraft, isOpen, useOpenProject } from './project';
import { whenAtRest, type Edit } from './project';
import { readAnalysis, readProject, storeAnalysis } from './stored-projects';

/* How what an analysis finds gets into its project, which may be open and being edited. */

/** For each project, the number after the last that was set aside for a rally. */
const nextNumbers = new Map<string, number>();

/** Sets ids aside that no version of the project has, nor will have once it is amended. */
function numbered(project: Project, rallies: readonly Rally[]): arriving.NumberedRallies {
  const { past, future } = useOpenProject.getState();
  const others = isOpen(project.id) ? [...past, ...future].map((step) => step.project) : [];
  const firstNumber = Math.max(
    arriving.firstFreeNumber([project, ...others]),
    nextNumbers.get(project.id) ?? 1,
  );
  nextNumbers.set(project.id, firstNumber + rallies.length);
  return { rallies, firstNumber };
}

const latestOf = async (id: string): Promise<Project> => {
  const { project } = useOpenProject.getState();
  return project?.id === id ? project : readProject(id);
};

async function take(before: Project, analysis: StoredAnalysis, change: Edit): Promise<void> {
  const { id } = before;
  if (isOpen(id)) {
    // What was done on Game range is no longer the last thing that the user did.
    if (isDraft(before)) useOpenProject.setState({ past: [], future: [] });
    amendOpen(change);
    useOpenProject.setState({ analysis });
  } else {
    await amendStored(id, change);
  }
  void storeAnalysis(id, analysis);
}

/** Adds the rallies that an analysis under way has found, unless it has been stopped meanwhile. */
export function takeEarlyFindings(
  id: string,
  { court }: FinderOptions,
  { rallies, spans, curve, firstStep }: EarlyFindings,
  isWanted: () => boolean,
): Promise<void> {
  return whenAtRest(id, async () => {
    if (!isWanted()) return;
    const earlier = isOpen(id) ? useOpenProject.getState().analysis : await readAnalysis(id);
    const before = await latestOf(id);
    const whole = new Uint8Array(Math.ceil(durationOf(before.sources) / STEP_MS));
    whole.set(earlier?.curve.subarray(0, whole.length) ?? []);
    whole.set(curve, firstStep);
    const found = { ...numbered(before, rallies), spans, court };
    await take(before, { curve: whole, damaged: earlier?.damaged ?? [] }, (project) =>
      arriving.addEarlyRallies(project, found),
    );
  });
}

/**
 * Puts the result of a whole analysis in the place of the clips that nobody has touched. That is a
 * step for Undo only if `isStep` says so of the project as it then is.
 */
export function takeAnalysis(
  id: string,
  searched: FinderOptions,
  { rallies, quality, curve, damaged }: Omit<Analysis, 'features'>,
  isStep: (project: Project) => boolean,
): Promise<void> {
  return whenAtRest(id, async () => {
    const before = await latestOf(id);
    const found = numbered(before, rallies);
    const change: Edit = (project) => ({
      ...arriving.replaceRallies(project, found),
      // Not the project's range and court, which may have been changed meanwhile.
      analysed: searched,
      analysing: false,
      quality,
    });
    const analysis = { curve, damaged };
    if (!isOpen(id) || !isStep(before)) return take(before, analysis, change);
    const after = change(before);
    edit(() => after, i18n.t('The last analysis'));
    useOpenProject.setState({ analysis });
    void storeAnalysis(id, analysis);
  });
}
