import type { Project } from '../../core/project';
import { listScore } from '../../core/score/edit-list';
import { showsOverlay } from '../../core/score/state';
import type { Reel } from '../../jobs/export';
import { drawOverlay } from '../../media/scoreboard/overlay';
import { loadPainter } from '../platform/painter';
import { cutFor } from '../state/project';

/** The scoreboard to burn into a project's reel; null when it is off. */
export function overlayOf(project: Project): Reel['overlay'] {
  if (!showsOverlay(project.score)) return null;
  return async (size) =>
    drawOverlay(listScore(project), cutFor(project).segments, size, await loadPainter());
}
