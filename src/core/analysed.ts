import type { Findings } from './detection/types';
import type { Message } from './messages';
import type { Area, Project } from './project';
import { lengthOf, subtract, type Span } from './span';
import { applyRallies } from './timeline/edits';
import { playableSpans } from './timeline/range';

/** No rally fits into less, as when a mark has been moved by a few frames. */
const SHORTEST_GAP_MS = 1000;

/** Takes in an analysis of the project's present range and court: its rallies, and what it covered. */
export function applyFindings(
  project: Project,
  { rallies, quality }: Pick<Findings, 'rallies' | 'quality'>,
): Project {
  const analysed = { spans: playableSpans(project), court: project.court };
  return { ...applyRallies(project, rallies), analysed, quality };
}

/** The parts of the game, in order, in which the last analysis did not look for rallies. */
export const unanalysedSpans = (project: Project): Span[] =>
  playableSpans(project)
    .flatMap((span) => subtract(span, project.analysed?.spans ?? []))
    .filter((span) => lengthOf(span) >= SHORTEST_GAP_MS);

const cornersOf = (area: Area | null): string =>
  area ? [area.x, area.y, area.width, area.height].join() : '';

/** Whether the clips were found inside another court frame than the present one. */
const courtChangedSinceAnalysis = ({ analysed, court }: Project): boolean =>
  analysed !== null && cornersOf(analysed.court) !== cornersOf(court);

/** Why the project should be analysed again; null if it need not, or never was. */
export function whyAnalyseAgain(project: Project): Message | null {
  if (!project.analysed) return null;
  const spans = unanalysedSpans(project);
  if (spans.length) return { id: 'notAnalysedYet', spans };
  return courtChangedSinceAnalysis(project) ? { id: 'courtChanged' } : null;
}
