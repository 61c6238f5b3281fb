import { useMemo, useState } from 'react';
import { distinctTags, hasTag, isSameTag, STANDARD_PLAYS, type Tag } from '../../core/tags';
import { renameTag, tagsIn, toggleTag } from '../../core/timeline/annotations';
import { findClip } from '../../core/timeline/edits';
import { setFilter, useFilter } from './filter';
import { amend, currentProject, edit, useProject } from './project';
import { renameInReels } from './reels';
import { library } from './saving';
import { changeSettings, useSettings } from './settings';

/* The players and the user's own plays, which this device offers in every project. */

const remembered = (): readonly Tag[] => useSettings.getState().tags;

export const useRememberedTags = (): readonly Tag[] => useSettings((settings) => settings.tags);

const isStandardPlay = (tag: Tag): boolean => hasTag({ tags: STANDARD_PLAYS }, tag);

export function rememberTags(tags: readonly Tag[]): void {
  const all = distinctTags([...remembered(), ...tags.filter((tag) => !isStandardPlay(tag))]);
  if (all.length > remembered().length) changeSettings({ tags: all });
}

/** It is no longer offered. The rallies that have it keep it. */
export const forgetTag = (tag: Tag): void =>
  changeSettings({ tags: remembered().filter((own) => !isSameTag(own, tag)) });

/** Puts a name right on every rally of every project. Given another's name, the two become one. */
export async function correctTag(from: Tag, typed: Tag): Promise<void> {
  const others = [...STANDARD_PLAYS, ...remembered()].filter((tag) => !isSameTag(tag, from));
  const to = others.find((tag) => isSameTag(tag, typed)) ?? typed;
  const corrected = (tags: readonly Tag[]): Tag[] =>
    distinctTags(tags.map((tag) => (isSameTag(tag, from) ? to : tag)));

  for (const { id } of await library().listProjects()) {
    await amend(id, (project) => renameTag(project, from, to));
  }
  await renameInReels(from, to);
  const { filter, label } = useFilter.getState();
  if (filter.tags) setFilter({ ...filter, tags: corrected(filter.tags) }, label);
  // Last, so that the old name is still there to correct if the app is closed midway.
  changeSettings({ tags: corrected(remembered()).filter((tag) => !isStandardPlay(tag)) });
}

/**
 * Every tag that a rally of the open project can be given. Those that the project had when the screen
 * opened come first. Later ones keep their places, so that no chip moves from under a finger.
 */
export function useOfferedTags(): Tag[] {
  const clips = useProject((project) => project.clips);
  const known = useRememberedTags();
  const [first] = useState(() => tagsIn({ clips }));
  return useMemo(() => {
    const own = { tags: [...known, ...tagsIn({ clips })] };
    return distinctTags([
      ...STANDARD_PLAYS,
      ...first.filter((tag) => hasTag(own, tag)),
      ...own.tags,
    ]);
  }, [first, known, clips]);
}

/** Gives a rally the tag, or takes it away. False if that was refused. */
export const toggleTagOn = (clipId: string, tag: Tag): boolean =>
  edit((project) => toggleTag(project, clipId, tag));

/** Remembers a tag that was typed, and gives it to the rally. One known already keeps its spelling. */
export function addTagTo(clipId: string, typed: Tag): boolean {
  const known = [...STANDARD_PLAYS, ...remembered(), ...tagsIn(currentProject())];
  const tag = known.find((own) => isSameTag(own, typed)) ?? typed;
  rememberTags([tag]);
  return edit((project) =>
    hasTag(findClip(project, clipId), tag) ? project : toggleTag(project, clipId, tag),
  );
}
