import type { Findings } from './detection/types';
import type { Area, Project } from './project';
import { lengthOf, subtract, type Span } from './span';
import { formatSpan } from './time';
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
export const courtChangedSinceAnalysis = ({ analysed, court }: Project): boolean =>
  analysed !== null && cornersOf(analysed.court) !== cornersOf(court);

const LISTED_SPANS = 3;

/** Why the project should be analysed again, as a sentence; null if it need not, or never was. */
export function wordUnanalysed(project: Project): string | null {
  if (!project.analysed) return null;
  const spans = unanalysedSpans(project);
  if (spans.length) {
    const listed = spans.slice(0, LISTED_SPANS).map((span) => formatSpan(span));
    const more = spans.length > LISTED_SPANS ? ` and ${spans.length - LISTED_SPANS} more` : '';
    return `Not analysed yet: ${listed.join(', ')}${more}. Rallies there are missing.`;
  }
  return courtChangedSinceAnalysis(project)
    ? 'Your court’s frame has changed since the rallies were found.'
    : null;
}
