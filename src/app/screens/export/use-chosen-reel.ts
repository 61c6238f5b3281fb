import { useMemo } from 'react';
import { filterRallies, isFiltering, type RallyFilter } from '../../../core/filter';
import { i18n } from '../../../core/i18n';
import type { Clip, Project } from '../../../core/project';
import { ralliesOf } from '../../../core/reel/entries';
import type { ReelOptions } from '../../../core/reel/options';
import { specOf, specOfPicks } from '../../../core/reel/spec';
import { matchTitle, playerTitle } from '../../../core/reel/title';
import type { ReelSetup } from '../../../core/saved-reels/saved-reel';
import { showsScoreboard } from '../../../core/score/board';
import { changeScore } from '../../../core/score/edits';
import { isPlayer, type Player } from '../../../core/tags';
import { isInReel } from '../../../core/timeline/clip';
import { wordFilter } from '../../filter';
import { useExportChoice, type ExportChoice, type Rallies } from '../../state/export-choice';
import { useFilter } from '../../state/filter';
import { edit, useProject } from '../../state/project';
import type { Reel } from '../../state/reel-plan';
import { changeSettings, useSettings } from '../../state/settings';
import type { SetupChange } from './setup/SetupControls';

/** The reel that Preview plays and Export writes. */
export interface ChosenReel {
  readonly reel: Reel;
  readonly setup: ReelSetup;
  /** The rallies on offer, ticked or not, in match order. */
  readonly offered: readonly Clip[];
  readonly ticked: ReadonlySet<string>;
  readonly count: number;
  /** It is the project's own cut. */
  readonly isWhole: boolean;
  /** Which rallies these are, in a few words. Empty for all of them. */
  readonly words: string;
  readonly whyEmpty: string;
}

function whyNoneOffered(rallies: Rallies): string {
  switch (rallies) {
    case 'all':
    case 'one':
      return i18n.t(
        'No clips are kept, so there is nothing to export. In Review, accept a possible rally, or restore or add one.',
      );
    case 'best':
      return i18n.t('The best rallies have not been chosen yet.');
    case 'starred':
      return i18n.t('No rally has a star yet. Star your favourites in Watch, Review or Preview.');
    case 'filter':
      return i18n.t('No rally passes the filter. Change it in Review.');
  }
}

function offeredOf(
  project: Project,
  { rallies, best }: Pick<ExportChoice, 'rallies' | 'best'>,
  filter: RallyFilter,
): Clip[] {
  switch (rallies) {
    case 'all':
      return ralliesOf(project).filter((clip) => isInReel(project, clip));
    case 'one':
      return ralliesOf(project);
    case 'starred':
      return filterRallies(project, { starred: true });
    case 'filter':
      return filterRallies(project, filter);
    case 'best':
      return filterRallies(project, { clipIds: best?.map(({ clipId }) => clipId) ?? [] });
  }
}

/** The one player that a filter asks for, whose reel it then is. */
export function onlyPlayerOf({ tags = [] }: RallyFilter): Player | null {
  const [first, second] = tags.filter(isPlayer);
  return first && !second ? first : null;
}

export function useChosenReel(): ChosenReel {
  const project = useProject();
  const choice = useExportChoice();
  const { filter, label } = useFilter();
  const resolution = useSettings((settings) => settings.exportResolution);
  const corner = useSettings((settings) => settings.scoreboardCorner);

  return useMemo(() => {
    const { rallies, unticked, showsTitle, separate } = choice;
    const player = rallies === 'filter' ? onlyPlayerOf(filter) : null;
    const scoreboard = showsScoreboard(project);
    const options = { ...choice.options, resolution, corner, scoreboard, player };
    const title =
      choice.title ?? (player ? playerTitle(player, project.name) : matchTitle(project));

    const offered = offeredOf(project, choice, filter);
    const only = offered.find(({ id }) => id === choice.clipId) ?? offered[0];
    const ticked = offered.filter((clip) =>
      rallies === 'one' ? clip === only : !unticked.includes(clip.id),
    );
    const isWhole = rallies === 'all' && ticked.length === offered.length;
    const picks = ticked.map(({ id }) => ({ projectId: project.id, clipId: id }));
    const card = showsTitle ? title : null;
    const spec = isWhole
      ? specOf(project, options, card)
      : specOfPicks([project], picks, options, card);
    const filtered = isFiltering(filter) ? wordFilter(project, filter, label) : '';
    return {
      reel: { projects: [project], spec },
      setup: { options, title, showsTitle, separate },
      offered,
      ticked: new Set(ticked.map(({ id }) => id)),
      count: ticked.length,
      isWhole,
      words: {
        all: '',
        one: '',
        starred: i18n.t({ id: 'Starred (rallies)', message: 'Starred' }),
        best: i18n.t({ id: 'Best (rallies)', message: 'Best' }),
        filter: filtered,
      }[rallies],
      whyEmpty: offered.length
        ? i18n.t('No rally is ticked. Tick some in Export, under Rallies.')
        : whyNoneOffered(rallies),
    };
  }, [project, choice, filter, label, resolution, corner]);
}

/** Stores each option where it lives: in the project, in the settings, or until another project is opened. */
export function changeSetup({ options = {}, ...rest }: SetupChange): void {
  const { scoreboard, resolution, corner, ...passing }: Partial<ReelOptions> = options;
  if (scoreboard !== undefined) edit((from) => changeScore(from, { overlayEnabled: scoreboard }));
  if (resolution) changeSettings({ exportResolution: resolution });
  if (corner) changeSettings({ scoreboardCorner: corner });
  useExportChoice.setState((choice) => ({ ...rest, options: { ...choice.options, ...passing } }));
}
