import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf, formatBytes } from '../../../core/format';
import { planOf } from '../../../core/reel/plan';
import { estimateBytes, isCropped, reelSize } from '../../../core/reel/size';
import { hasScore, showsScoreboard } from '../../../core/score/board';
import { changeScore } from '../../../core/score/edits';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Chip';
import { Serve } from '../../components/Court';
import { Failure } from '../../components/Failure';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { Poster } from '../../components/Poster';
import { ProgressBar } from '../../components/ProgressBar';
import { RecordingNotes } from '../../components/RecordingNotes';
import { ProjectScreen } from '../../components/Screen';
import { ShapeChoice } from '../../components/ShapeChoice';
import { Caption, Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { formatTimeLeft } from '../../dates';
import { missingLettersOf } from '../../scoreboard/overlay';
import { clipCountOf, edit, useCut, useProject } from '../../state/project';
import { useReelShape } from '../../state/reel';
import { changeSettings, useSettings } from '../../state/settings';
import { SPACE } from '../../theme';
import { useAction } from '../../use-action';
import { Finished } from './Finished';
import { MissingLetters } from './MissingLetters';
import { OtherTools } from './OtherTools';
import { Records } from './Records';
import { useExportJob, type ExportJob } from './use-export-job';

const RESOLUTIONS = [
  { value: 'source', label: 'Source' },
  { value: '1080p', label: '1080p' },
  { value: '720p', label: '720p' },
] as const;

const setOverlay = (overlayEnabled: boolean): boolean =>
  edit((project) => changeScore(project, { overlayEnabled }));

export function ExportScreen(): ReactElement {
  const project = useProject();
  const cut = useCut();
  const resolution = useSettings((settings) => settings.exportResolution);
  const chosenShape = useReelShape((state) => state.shape);
  const [wantsFast, setWantsFast] = useState(false);
  const [missingLetters, setMissingLetters] = useState<string | null>(null);
  const checking = useAction();
  const { job, start, cancel, save, reset } = useExportJob();

  if (job.phase === 'running') return <Running job={job} onCancel={cancel} />;
  if (job.phase === 'done') {
    return <Finished reel={job.reel} onSave={() => save(job.reel)} onAgain={reset} />;
  }

  const [source] = project.sources;
  const canCrop = isCropped(source, 'vertical');
  const shape = canCrop ? chosenShape : 'wide';
  const size = reelSize(source, resolution, shape);
  const resized = size.height < reelSize(source, 'source').height;
  const notFastWith =
    (showsScoreboard(project) && 'the score overlay') ||
    (shape === 'vertical' && 'a vertical reel') ||
    (resized && 'a smaller picture');
  const fast = wantsFast && !notFastWith;
  const empty = cut.segments.length === 0;
  const bytes = estimateBytes(planOf(project, { resolution, shape, fast }));

  const exportNow = (withScoreboard = true): void => {
    setMissingLetters(null);
    if (!withScoreboard) setOverlay(false);
    start({ resolution, shape, fast });
  };
  const checkAndExport = async (): Promise<void> => {
    const question = await missingLettersOf(project);
    if (question) setMissingLetters(question);
    else exportNow();
  };

  return (
    <ProjectScreen
      title="Export"
      footer={
        <>
          {job.phase === 'failed' && <Failure error={job.error} />}
          <Button
            kind="primary"
            label="Export MP4"
            disabled={empty}
            onPress={() => checking.run(checkAndExport)}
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
          <Text variant="bigFigure">{formatTime(cut.durationMs)}</Text>
          <Text colour="inkMuted">
            {countOf(clipCountOf(cut), 'clip')} · {size.width} × {size.height} · up to about{' '}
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
            notFastWith
              ? `Not with ${notFastWith}, which needs every frame drawn anew.`
              : 'Copies the original picture. The file may be larger, and some players refuse it.'
          }
          value={fast}
          disabled={!!notFastWith}
          onChange={setWantsFast}
        />
      </View>

      <OtherTools empty={empty} />
      <Records />
      {missingLetters && (
        <MissingLetters
          message={missingLetters}
          onExport={exportNow}
          onClose={() => setMissingLetters(null)}
        />
      )}
    </ProjectScreen>
  );
}

function Running(props: {
  job: ExportJob & { phase: 'running' };
  onCancel: () => void;
}): ReactElement {
  const { stage, share, leftMs } = props.job;
  return (
    <ProjectScreen title="Export" footer={<Button label="Cancel" onPress={props.onCancel} />}>
      <Poster
        drawing={<Serve share={share} />}
        title={stage === 'following' ? 'Following the play' : 'Making your reel'}
        message="Keep the app open until it is done."
      >
        <View style={styles.group}>
          <Text variant="bigFigure">{Math.floor(share * 100)}%</Text>
          <ProgressBar label="Export" share={share} />
          <Caption>{formatTimeLeft(leftMs)}</Caption>
        </View>
      </Poster>
      <LeaveGuard
        active
        title="Stop the export?"
        message="The unfinished reel will be deleted."
        leave="Stop and leave"
        stay="Keep exporting"
      />
    </ProjectScreen>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.s } });
