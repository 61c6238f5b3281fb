import { useCallback, useState, type ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import type { Clip } from '../../../core/project';
import { Beside } from '../../components/Beside';
import { Failure } from '../../components/Failure';
import { Notice } from '../../components/Notice';
import { RecordingNotes } from '../../components/RecordingNotes';
import { ProjectScreen } from '../../components/Screen';
import { useIsAnalysing } from '../../state/analysis-progress';
import {
  chooseRallies,
  toggleTick,
  useExportChoice,
  type Rallies,
} from '../../state/export-choice';
import { useProject } from '../../state/project';
import { useJobShownFor } from '../../use-shown-job';
import { PanelBlock, PanelScroll, PanelTabs, type PanelTab } from '../preview/Panel';
import { RallyList } from '../preview/RallyList';
import { rallyNumberOf, RallyRow } from '../preview/RallyRow';
import { Stage } from '../preview/Stage';
import { usePreview } from '../preview/use-preview';
import { ExportBar } from './ExportBar';
import { ExportJob } from './ExportJob';
import { OtherTools } from './OtherTools';
import { RallyChoice } from './RallyChoice';
import { Records } from './Records';
import { SetupControls } from './setup/SetupControls';
import { useBest } from './use-best';
import { changeSetup, useChosenReel, type ChosenReel } from './use-chosen-reel';

export function ExportScreen(): ReactElement {
  const projectId = useProject((project) => project.id);
  const job = useJobShownFor(projectId, 'export');
  return (
    <ProjectScreen
      title={i18n.t({ id: 'Export (make the video)', message: 'Export' })}
      layout="fill"
    >
      {job && job.phase !== 'failed' ? <ExportJob job={job} /> : <Form failure={job?.error} />}
    </ProjectScreen>
  );
}

/** These are chosen rally by rally, so their list opens by itself. */
const needsList = (rallies: Rallies): boolean => rallies === 'best' || rallies === 'one';

const keyOf = ({ id }: Clip): string => id;

const sentence = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

/** What follows the project's name in the file's. */
function kindOf({ offered, ticked, words, setup, reel }: ChosenReel, rallies: Rallies): string {
  const [project] = reel.projects;
  const only = rallies === 'one' && offered.find(({ id }) => ticked.has(id));
  if (only && project)
    return i18n.t(
      { id: 'rally {number} (ends a file name)', message: 'rally {number}' },
      { number: rallyNumberOf(project, only) },
    );
  const isVertical = setup.options.shape === 'vertical';
  switch (rallies) {
    case 'starred':
      return isVertical
        ? i18n.t({ id: 'vertical starred (in a file name)', message: 'vertical starred' })
        : i18n.t({ id: 'starred (in a file name)', message: 'starred' });
    case 'best':
      return isVertical
        ? i18n.t({ id: 'vertical highlights (in a file name)', message: 'vertical highlights' })
        : i18n.t({ id: 'highlights (in a file name)', message: 'highlights' });
    case 'filter':
      return isVertical
        ? i18n.t(
            { id: 'vertical {filter} (in a file name)', message: 'vertical {filter}' },
            { filter: words },
          )
        : words;
    default:
      return isVertical
        ? i18n.t({ id: 'vertical reel (in a file name)', message: 'vertical reel' })
        : i18n.t({ id: 'reel (in a file name)', message: 'reel' });
  }
}

function Form({ failure }: { readonly failure: unknown }): ReactElement {
  const project = useProject();
  const rallies = useExportChoice((choice) => choice.rallies);
  const ranked = useExportChoice((choice) => (choice.rallies === 'best' ? choice.best : null));
  const isAnalysing = useIsAnalysing();
  const best = useBest(rallies === 'best');
  const chosen = useChosenReel();
  const preview = usePreview(chosen.reel);
  const [tab, setTab] = useState<PanelTab>(needsList(rallies) ? 'rallies' : 'options');

  const { player, play } = preview;
  const { ticked } = chosen;
  const renderItem = useCallback(
    ({ item: clip }: { item: Clip }) => {
      const reasons = ranked?.find(({ clipId }) => clipId === clip.id)?.reasons.join(', ');
      const onTick = (): void => toggleTick(clip.id);
      return (
        <RallyRow
          {...{ player, project, clip }}
          detail={reasons && sentence(reasons)}
          tick={{ on: ticked.has(clip.id), only: rallies === 'one', onPress: onTick }}
          onPlay={() => (rallies === 'one' && onTick(), play(project, clip.id))}
        />
      );
    },
    [player, play, project, ranked, rallies, ticked],
  );

  const isPending = rallies === 'best' && best.pending !== null;
  const choice = (
    <>
      <RallyChoice
        best={best}
        onChoose={(next) => {
          chooseRallies(next);
          if (needsList(next)) setTab('rallies');
        }}
      />
      {!chosen.count && !isPending && <Notice tone="warning" message={chosen.whyEmpty} />}
    </>
  );
  return (
    <Beside player={<Stage preview={preview} />}>
      <PanelTabs value={tab} onChange={setTab} />
      {tab === 'rallies' ? (
        <RallyList
          data={chosen.offered}
          keyOf={keyOf}
          renderItem={renderItem}
          header={<PanelBlock>{choice}</PanelBlock>}
        />
      ) : (
        <PanelScroll>
          {isAnalysing && (
            <Notice
              tone="warning"
              message={i18n.t(
                'The analysis is still going, so this reel holds only the rallies found so far.',
              )}
            />
          )}
          <RecordingNotes sources={project.sources} />
          {choice}
          <SetupControls setup={chosen.setup} preview={preview} onChange={changeSetup} />
          <OtherTools spec={chosen.reel.spec} empty={!chosen.count} />
          <Records />
        </PanelScroll>
      )}
      <ExportBar
        subject={{ subject: 'project', subjectId: project.id, name: project.name }}
        kind={kindOf(chosen, rallies)}
        preview={preview}
        separate={chosen.setup.separate}
        disabled={!chosen.count || isPending}
      >
        {failure !== undefined && <Failure error={failure} />}
      </ExportBar>
    </Beside>
  );
}
