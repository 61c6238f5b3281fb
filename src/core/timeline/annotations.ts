import { ReelError } from '../errors';
import { LIMITS } from '../limits';
import type { Clip, Point, Project, Spotlight } from '../project';
import { distinctTags, hasTag, isSameTag, type Player, type Tag } from '../tags';
import { accepting, editClip, findClip } from './edits';

/* What the user says of a rally. Like any edit it marks the clip reviewed, so re-analysis keeps it. */

const annotate = (project: Project, id: string, change: Partial<Clip>): Project =>
  editClip(accepting(project, id), id, change);

export function toggleTag(project: Project, id: string, tag: Tag): Project {
  const clip = findClip(project, id);
  if (hasTag(clip, tag)) {
    return annotate(project, id, { tags: clip.tags.filter((own) => !isSameTag(own, tag)) });
  }
  if (clip.tags.length >= LIMITS.tagsPerClip) throw new ReelError('invalid', { id: 'tooManyTags' });
  return annotate(project, id, { tags: [...clip.tags, tag] });
}

export function setNote(project: Project, id: string, note: string): Project {
  if (note.length > LIMITS.noteLength) throw new ReelError('invalid', { id: 'noteTooLong' });
  return note === findClip(project, id).note ? project : annotate(project, id, { note });
}

/** Holds a cropped reel's window on this point for the whole rally. Null lets it follow the play. */
export const setAim = (project: Project, id: string, aim: Point | null): Project =>
  annotate(project, id, { aim });

const isFor = ({ player }: Spotlight, other: Player | null): boolean =>
  player && other ? isSameTag(player, other) : player === other;

export const removeSpotlight = (project: Project, id: string, player: Player | null): Project =>
  annotate(project, id, {
    spotlights: findClip(project, id).spotlights.filter((own) => !isFor(own, player)),
  });

/** A rally has one spotlight for each player, and one for nobody in particular. */
export function setSpotlight(project: Project, id: string, spotlight: Spotlight): Project {
  const others = findClip(project, id).spotlights.filter((own) => !isFor(own, spotlight.player));
  if (others.length >= LIMITS.tagsPerClip) throw new ReelError('invalid', { id: 'tooManyTags' });
  const spotlights = [...others, spotlight].sort((a, b) => a.matchMs - b.matchMs);
  return annotate(project, id, { spotlights });
}

/** Corrects a tag on every rally that has it. The same project comes back if none does. */
export function renameTag<T extends Tag>(project: Project, from: T, to: T): Project {
  const renamed = <Own extends Tag>(tag: Own): Own =>
    isSameTag(tag, from) ? (to as Tag as Own) : tag;
  const isNamedIn = (clip: Clip): boolean =>
    hasTag(clip, from) || clip.spotlights.some(({ player }) => player && isSameTag(player, from));
  if (!project.clips.some(isNamedIn)) return project;
  const clips = project.clips.map((clip): Clip => {
    if (!isNamedIn(clip)) return clip;
    const spotlights = clip.spotlights.map((it) => ({
      ...it,
      player: it.player && renamed(it.player),
    }));
    return { ...clip, tags: distinctTags(clip.tags.map(renamed)), spotlights };
  });
  return { ...project, clips };
}

/** The tags on a project's rallies, in the order of their first use. */
export const tagsIn = ({ clips }: Pick<Project, 'clips'>): Tag[] =>
  distinctTags(clips.flatMap((clip) => (clip.kept ? clip.tags : [])));
