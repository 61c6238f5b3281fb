import { word } from '../messages';
import { listDamage, wordExportDamage } from '../messages/recording-notes';
import type { Project } from '../project';
import type { Span } from '../span';

/** A stretch that could not be decoded, on its match's clock. */
export interface Damage extends Span {
  readonly projectId: string;
}

/** What to say after an export that met damage; null for none. Among several projects, each is named. */
export function wordReelDamage(
  projects: readonly Pick<Project, 'id' | 'name'>[],
  damaged: readonly Damage[] = [],
): string | null {
  if (projects.length <= 1) return wordExportDamage(damaged);
  const sentences = projects.flatMap(({ id, name }) => {
    const own = damaged.filter(({ projectId }) => projectId === id);
    return own.length ? word({ id: 'reelDamaged', name, places: listDamage(own) }) : [];
  });
  return sentences.join(' ') || null;
}
