import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf, formatBytes } from '../../../core/format';
import { word } from '../../../core/messages';
import { whyNotFast } from '../../../core/reel/fast';
import { planOf } from '../../../core/reel/plan';
import { estimateBytes, isCropped } from '../../../core/reel/size';
import { specOf } from '../../../core/reel/spec';
import { showsScoreboard } from '../../../core/score/board';
import { changeScore } from '../../../core/score/edits';
import { hasScore } from '../../../core/score/score';
import { formatTime } from '../../../core/time';
import { isUnfinished, type UnfinishedJob } from '../../../jobs/queue';
import { explainMissingLetters } from '../../../media/graphics/missing-letters';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Chip';
import { Serve } from '../../components/Court';
import { Failure } from '../../components/Failure';
import { Notice } from '../../components/Notice';
import { Poster } from '../../components/Poster';
import { ProgressBar } from '../../components/ProgressBar';
import { RecordingNotes } from '../../components/RecordingNotes';
import { ProjectScreen } from '../../components/Screen';
import { ShapeChoice } from '../../components/ShapeChoice';
import { Caption, Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { formatTimeLeft } from '../../dates';
import { loadPainter } from '../../platform/painter';
import { startExport } from '../../state/export-job';
import { reelNameFor } from '../../state/file-names';
import { queue } from '../../state/jobs';
import { clipCountOf, currentProject, edit, useProject } from '../../state/project';
import { useReelShape } from '../../state/reel';
import { changeSettings, useSettings } from '../../state/settings';
import { SPACE } from '../../theme';
import { useAction } from '../../use-action';
import { useShownJob } from '../../use-shown-job';
import { Finished } from './Finished';
import { MissingLetters } from './MissingLetters';
import { OtherTools } from './OtherTools';
import { Records } from './Records';

const RESOLUTIONS = [
  { value: 'source', label: 'Source' },
  { value: '1080p', label: '1080p' },
  { value: '720p', label: '720p' },
] as const;

const setOverlay = (overlayEnabled: boolean): boolean =>
  edit((project) => changeScore(project, { overlayEnabled }));

export function ExportScreen(): ReactElement {
  const project = useProject();
  const resolution = useSettings((settings) => settings.exportResolution);
  const chosenShape = useReelShape((state) => state.shape);
  const [wantsFast, setWantsFast] = useState(false);
  const [missingLetters, setMissingLetters] = useState<string | null>(null);
  const { run } = useAction();
  const job = useShownJob('export');

  const removeJob = (): void => queue.remove(project.id, 'export');
  if (isUnfinished(job)) return <Running job={job} onCancel={removeJob} />;
  if (job?.phase === 'done') {
    return <Finished project={job.project} written={job.result} onAgain={removeJob} />;
  }

  const [source] = project.sources;
  const canCrop = isCropped(source, 'vertical');
  const shape = canCrop ? chosenShape : 'wide';
  const plan = planOf(project, { resolution, shape });
  const notFast = whyNotFast(plan);
  const fast = wantsFast && !notFast;
  const empty = plan.items.length === 0;
  const bytes = estimateBytes({ ...plan, fast });

  const exportNow = (withScoreboard = true): Promise<void> => {
    setMissingLetters(null);
    if (!withScoreboard) setOverlay(false);
    const spec = specOf(currentProject(), { resolution, shape, fast });
    const { id: subjectId, name } = project;
    return startExport({ subject: 'project', subjectId, name, projects: [currentProject()] }, [
      { name: reelNameFor(name, shape === 'vertical' ? 'vertical reel' : 'reel'), spec },
    ]);
  };
  const checkAndExport = async (): Promise<void> => {
    const question =
      showsScoreboard(project) && explainMissingLetters(project.score, await loadPainter());
    if (question) setMissingLetters(question);
    else await exportNow();
  };

  return (
    <ProjectScreen
      title="Export"
      footer={
        <>
          {job?.phase === 'failed' && <Failure error={job.error} />}
          <Button
            kind="primary"
            label="Export MP4"
            disabled={empty}
            onPress={() => run(checkAndExport)}
          />
        </>
      }
    >
      {empty ? (
        <Notice
          tone="warning"
          message="No clips are kept, so there is nothing to export. Go back to Review, and accept a possible rally, or restore or add one."
        />
      ) : (
        <View>
          <Text variant="bigFigure">{formatTime(plan.durationMs)}</Text>
          <Text colour="textMuted">
            {countOf(clipCountOf(plan), 'clip')} · {plan.width} × {plan.height} · up to about{' '}
            {formatBytes(bytes)}
          </Text>
        </View>
      )}
      <RecordingNotes sources={project.sources} />

      <View style={styles.group}>
        <Text variant="label">Resolution</Text>
        <Choice
          label="Resolution"
          options={RESOLUTIONS}
          value={resolution}
          onChange={(exportResolution) => changeSettings({ exportResolution })}
        />
      </View>
      {canCrop && (
        <View style={styles.group}>
          <Text variant="label">Shape</Text>
          <ShapeChoice />
          {shape === 'vertical' && (
            <Caption>9:16 for phones. The picture follows the play.</Caption>
          )}
        </View>
      )}
      <View style={styles.group}>
        <Toggle
          label="Include score overlay"
          hint={hasScore(project) ? undefined : 'There is no score yet. Open Score from Review.'}
          value={showsScoreboard(project)}
          disabled={!hasScore(project)}
          onChange={setOverlay}
        />
        <Toggle
          label="Fast export"
          hint={
            notFast
              ? `Not with these choices. ${word(notFast)}`
              : 'Copies the original picture. The file may be larger, and some players refuse it.'
          }
          value={fast}
          disabled={!!notFast}
          onChange={setWantsFast}
        />
      </View>

      <OtherTools empty={empty} />
      <Records />
      {missingLetters && (
        <MissingLetters
          message={missingLetters}
          onExport={(withScoreboard) => run(() => exportNow(withScoreboard))}
          onClose={() => setMissingLetters(null)}
        />
      )}
    </ProjectScreen>
  );
}

function Running(props: { job: UnfinishedJob; onCancel: () => void }): ReactElement {
  const { phase, progress } = props.job;
  const { stage, share = 0, leftMs = null } = progress ?? {};
  const doing = stage === 'following' ? 'Following the play' : 'Making your reel';
  return (
    <ProjectScreen title="Export" footer={<Button label="Cancel" onPress={props.onCancel} />}>
      <Poster
        drawing={<Serve share={share} />}
        title={phase === 'running' ? doing : 'Waiting its turn'}
        message="It goes on while you work on other things. Keep the app open until it is done."
      >
        <View style={styles.group}>
          <Text variant="bigFigure">{Math.floor(share * 100)}%</Text>
          <ProgressBar label="Export" share={share} />
          {phase === 'running' && <Caption>{formatTimeLeft(leftMs)}</Caption>}
        </View>
      </Poster>
    </ProjectScreen>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.s } });
