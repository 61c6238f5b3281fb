import type { Clip, Point, Project } from '../../../core/project';
import type { Tapped } from '../../../core/reel/points';
import { isPlayer, isSameTag, type Player } from '../../../core/tags';
import { removeSpotlight, setAim, setSpotlight } from '../../../core/timeline/annotations';
import { starClip } from '../../../core/timeline/edits';
import { useShownEntry, type ReelPlayer } from '../../player/reel';
import { editProject, type Edit } from '../../state/project';
import type { Reel } from '../../state/reel-plan';

/** What can be said of the rally at the playhead. It is stored in the rally's own project. */
export interface RallyEdits {
  readonly clip: Clip;
  readonly hasSpotlight: boolean;
  star(): void;
  aim(point: Point | null): void;
  placeSpotlight(tapped: Tapped): void;
  removeSpotlights(): void;
}

/** Whom a new spotlight rings: the player whose reel it is, or else the only one who is tagged. */
function ringed(clip: Clip, whose: Player | null): Player | null {
  const [first, second] = clip.tags.filter(isPlayer);
  return whose ?? (first && !second ? first : null);
}

/** Null during a title card. `onEdited` tells that a project has been changed. */
export function useRallyEdits(
  player: ReelPlayer,
  reel: Reel | null,
  onEdited?: (projectId: string) => void,
): RallyEdits | null {
  const entry = useShownEntry(player);
  const project = reel?.projects.find(({ id }) => id === entry?.projectId);
  const clip = project?.clips.find(({ id }) => id === entry?.clipId);
  if (!reel || !project || !clip) return null;

  const whose = reel.spec.player;
  const shown = clip.spotlights.filter((it) => !it.player || !whose || isSameTag(it.player, whose));
  const apply = (change: Edit): void =>
    void editProject(project.id, change).then(() => onEdited?.(project.id));
  const without = (from: Project, spotlights: Clip['spotlights']): Project =>
    spotlights.reduce((edited, it) => removeSpotlight(edited, clip.id, it.player), from);
  return {
    clip,
    hasSpotlight: shown.length > 0,
    star: () => apply((from) => starClip(from, clip.id, !clip.starred)),
    aim: (point) => apply((from) => setAim(from, clip.id, point)),
    placeSpotlight: ({ point, matchMs }) =>
      apply((from) =>
        // One that rings nobody in particular would show beside the new one.
        setSpotlight(
          without(
            from,
            shown.filter((it) => !it.player),
          ),
          clip.id,
          {
            ...point,
            matchMs,
            player: ringed(clip, whose),
          },
        ),
      ),
    removeSpotlights: () => apply((from) => without(from, shown)),
  };
}
