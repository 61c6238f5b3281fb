import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Project } from '../../../core/project';
import { specOfPicks, type RallyPick } from '../../../core/reel/spec';
import { isSameRally, useReelPlayer, type ReelPlayer } from '../../player/reel';
import { usePlanning, type Planning, type Reel } from '../../state/reel-plan';

export interface Preview extends Planning {
  /** As it is now. Its plan may still be on its way. */
  readonly reel: Reel;
  readonly player: ReelPlayer;
  /** The player shows a rally that is not in the reel, so that the user can decide about it. */
  readonly isAside: boolean;
  readonly play: (project: Project, clipId: string) => void;
}

/** Plans a reel, and plays the plan. */
export function usePreview(reel: Reel): Preview {
  const planning = usePlanning(useIsFocused() ? reel : null);
  const [asked, setAsked] = useState<{ project: Project; pick: RallyPick; in: Reel } | null>(null);
  const aside = useMemo((): Reel | null => {
    if (!asked || asked.in !== reel) return null;
    const projects = [asked.project];
    return { projects, spec: specOfPicks(projects, [asked.pick], reel.spec) };
  }, [asked, reel]);
  const asidePlanning = usePlanning(aside);
  const isAside = aside !== null && asidePlanning.of === aside;
  const player = useReelPlayer(isAside ? asidePlanning.plan : planning.plan);

  useEffect(() => {
    if (!isAside) return;
    return player.store.subscribe(({ ended }) => ended && setAsked(null));
  }, [player, isAside]);

  const { plan } = planning;
  const play = useCallback(
    (project: Project, clipId: string): void => {
      const pick = { projectId: project.id, clipId };
      const isInReel = plan?.entries.some((entry) => isSameRally(entry, pick));
      setAsked(isInReel ? null : { project, pick, in: reel });
      player.playRally(pick);
    },
    [player, plan, reel],
  );
  return { ...planning, reel, player, isAside, play };
}
