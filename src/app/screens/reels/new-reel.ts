import { i18n } from '../../../core/i18n';
import type { Project } from '../../../core/project';
import { DEFAULT_REEL_OPTIONS } from '../../../core/reel/options';
import { playerTitle } from '../../../core/reel/title';
import type { SavedReel } from '../../../core/saved-reels/saved-reel';
import { isDefaultName, ofTeam, storedNamesOf } from '../../../core/score/state';
import { labelOf, type Player } from '../../../core/tags';
import { formatDay } from '../../dates';
import { useSettings } from '../../state/settings';

/** Only a name that the user has typed: "Home" on a title card would say nothing. */
function ourTeamOf({ score, ourTeam }: Project): string {
  const name = ofTeam(storedNamesOf(score), ourTeam);
  return isDefaultName(name, ourTeam) ? '' : name;
}

/** An empty reel. One player's is named after her, and opens with her card. */
export function newReel(
  id: string,
  player: Player | null,
  match: Project,
): Omit<SavedReel, 'updatedAt'> {
  const { exportResolution: resolution, scoreboardCorner: corner } = useSettings.getState();
  return {
    id,
    name: player ? labelOf(player) : i18n.t('Reel of {day}', { day: formatDay(Date.now()) }),
    picks: [],
    options: { ...DEFAULT_REEL_OPTIONS, resolution, corner, player },
    title: player ? playerTitle(player, ourTeamOf(match)) : { heading: '', number: '', lines: [] },
    showsTitle: player !== null,
    separate: false,
  };
}
