import { useMemo, type ReactElement } from 'react';
import { scoreboardsOf } from '../../core/reel/graphics/graphic';
import { showsScoreboard } from '../../core/score/board';
import { Overlays, type Player } from '../player';
import { useProject } from '../state/project';

/** The scoreboard over the whole match, as a child of `PlayerView`. Nothing while it is off. */
export function ScoreboardOverlay({ player }: { readonly player: Player }): ReactElement {
  const project = useProject();
  const overlays = useMemo(
    () => (showsScoreboard(project) ? scoreboardsOf(project) : []),
    [project],
  );
  return <Overlays player={player} overlays={overlays} />;
}
