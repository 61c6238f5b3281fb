import { usePreventRemove, useRoute, type RouteProp } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { hasCode } from '../../../core/errors';
import { i18n } from '../../../core/i18n';
import { isFound, projectsOf, resolvePicks, specOfFound } from '../../../core/saved-reels/resolve';
import type { SavedReel } from '../../../core/saved-reels/saved-reel';
import { Beside } from '../../components/Beside';
import { IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RecordingNotes } from '../../components/RecordingNotes';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { useRoutes, type Routes } from '../../routes';
import { dismissJobs } from '../../state/jobs';
import { explain, notifyError } from '../../state/notices';
import { changeReel, readReels, useReels } from '../../state/reels';
import { useJobShownFor } from '../../use-shown-job';
import { ExportBar } from '../export/ExportBar';
import { ExportJob } from '../export/ExportJob';
import { SetupControls, type SetupChange } from '../export/setup/SetupControls';
import { PanelBlock, PanelScroll, PanelTabs, type PanelTab } from '../preview/Panel';
import { Stage } from '../preview/Stage';
import { usePreview } from '../preview/use-preview';
import { GonePicks, MissingRecordings } from './Missing';
import { Picker } from './Picker';
import { changePicks, PickList } from './PickList';
import { ReelMenu } from './ReelMenu';
import { useMatches } from './use-matches';

/** An id that no reel has yet begins a new one. */
export function ReelScreen(): ReactElement {
  const { reelId } = useRoute<RouteProp<Routes, 'Reel'>>().params;
  const isRead = useReels(({ stored }) => stored !== null);
  useEffect(readReels, []);
  return isRead ? (
    <OneReel key={reelId} reelId={reelId} />
  ) : (
    <Screen title={i18n.t('Reel')}>{null}</Screen>
  );
}

function OneReel({ reelId }: { readonly reelId: string }): ReactElement {
  const navigation = useRoutes();
  const reel = useReels(({ stored }) => stored?.reels.find(({ id }) => id === reelId));
  const job = useJobShownFor(reelId, 'export');
  const [picking, setPicking] = useState(!reel);
  const [hasMenu, setHasMenu] = useState(false);
  // Back leads from the picker to its reel.
  usePreventRemove(picking && !!reel, () => setPicking(false));

  if (picking) return <Picker {...{ reelId, reel }} onDone={() => setPicking(false)} />;
  if (!reel) return <Screen title={i18n.t('Reel')}>{null}</Screen>;
  return (
    <Screen
      title={reel.name}
      layout="fill"
      actions={
        <IconButton icon={Ellipsis} label={i18n.t('More')} onPress={() => setHasMenu(true)} />
      }
    >
      {job && job.phase !== 'failed' ? (
        <ExportJob job={job} />
      ) : (
        <Editor reel={reel} failure={job?.error} onAdd={() => setPicking(true)} />
      )}
      {hasMenu && (
        <ReelMenu reel={reel} onClose={() => setHasMenu(false)} onDelete={navigation.goBack} />
      )}
    </Screen>
  );
}

interface EditorProps {
  readonly reel: SavedReel;
  readonly failure: unknown;
  readonly onAdd: () => void;
}

function Editor({ reel, failure, onAdd }: EditorProps): ReactElement {
  const { id, name, picks, options, title, showsTitle } = reel;
  const { matches, recheck, reread } = useMatches(picks.map(({ projectId }) => projectId));
  const [tab, setTab] = useState<PanelTab>('rallies');
  // A recording that went since the screen opened is then named in the list, which knows when it is back.
  useEffect(() => {
    if (!hasCode(failure, 'sourceMissing')) return;
    notifyError(failure);
    dismissJobs(id, 'export');
    recheck().catch(notifyError);
  }, [id, failure, recheck]);

  const { resolved, readable } = useMemo(() => {
    const projects = matches?.map(({ project }) => project);
    const ready = matches?.filter(({ access }) => access === 'ready');
    return {
      resolved: projects ? resolvePicks(picks, projects) : [],
      readable: new Set(ready?.map(({ project }) => project.id)),
    };
  }, [picks, matches]);
  const { shown, count } = useMemo(() => {
    const found = resolved
      .filter(isFound)
      .filter(({ pick, project }) => !pick.unticked && readable.has(project.id));
    const spec = specOfFound(found, { options, title, showsTitle });
    return { shown: { projects: projectsOf(found), spec }, count: found.length };
  }, [resolved, readable, options, title, showsTitle]);
  const preview = usePreview(shown);

  const gone = resolved.filter((it) => !isFound(it));
  const leftOut = resolved.filter(({ pick }) => !pick.unticked).length - count;
  const hasNotes = gone.length > 0 || readable.size < (matches?.length ?? 0) || !picks.length;
  const removeGone = (): void => {
    const kept = resolved.filter(isFound).map(({ pick }) => pick);
    changePicks(reel, kept, i18n.t('They are off the list.'));
  };
  const change = (changed: SetupChange): void =>
    changeReel(id, (now) => ({ ...changed, options: { ...now.options, ...changed.options } }));

  return (
    <Beside player={<Stage preview={preview} onEdited={reread} />}>
      <PanelTabs value={tab} onChange={setTab} />
      {tab === 'rallies' ? (
        <PickList {...{ reel, resolved, readable, preview, onAdd }}>
          {hasNotes && (
            <PanelBlock>
              <MissingRecordings matches={matches ?? []} recheck={recheck} />
              <GonePicks gone={gone} onRemove={removeGone} />
              {!picks.length && (
                <Notice message={i18n.t('This reel is empty. Add rallies from any match.')} />
              )}
            </PanelBlock>
          )}
        </PickList>
      ) : (
        <PanelScroll>
          {shown.projects.map((project) => (
            <RecordingNotes key={project.id} sources={project.sources} />
          ))}
          <SetupControls setup={reel} preview={preview} onChange={change} />
        </PanelScroll>
      )}
      <ExportBar
        subject={{ subject: 'reel', subjectId: id, name }}
        kind=""
        preview={preview}
        separate={reel.separate}
        disabled={!count}
      >
        {failure !== undefined && <Notice tone="error" message={explain(failure)} />}
        {leftOut > 0 && (
          <Caption colour="flagText">
            {i18n.t('Missing, and left out: {count, plural, one {# rally} other {# rallies}}', {
              count: leftOut,
            })}
          </Caption>
        )}
      </ExportBar>
    </Beside>
  );
}
