import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { isUnfinished, type Job } from '../../../jobs/job';
import { IconButton } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import { ProgressBar } from '../../components/ProgressBar';
import { Caption, Text } from '../../components/Text';
import { formatTimeLeft } from '../../dates';
import { enterJob } from '../../enter-project';
import { describeJob, shareOf } from '../../job-words';
import { resumeJobs } from '../../state/job-access';
import { jobQueue } from '../../state/jobs';
import { explain } from '../../state/notices';
import { makeStyles, RADIUS, SPACE, useColours } from '../../theme';
import { useAction } from '../../use-action';

interface Props {
  readonly job: Job;
  /** Its turn among the unfinished jobs, from 1. */
  readonly place: number;
  readonly onMenu: (id: string) => void;
}

function Mark({ job, place }: Omit<Props, 'onMenu'>): ReactElement {
  const { kept, danger } = useColours();
  if (job.phase === 'done') return <CircleCheck size={22} color={kept} aria-hidden />;
  if (job.phase === 'failed') return <CircleAlert size={22} color={danger} aria-hidden />;
  return (
    <Text variant="figure" colour={job.phase === 'running' ? 'accentText' : 'textMuted'}>
      {place}
    </Text>
  );
}

export const JobRow = memo(function JobRow({ job, place, onMenu }: Props): ReactElement {
  const styles = useStyles();
  const { run } = useAction();
  const { id, name, phase } = job;
  const isHeld = phase === 'paused' || phase === 'locked';
  const leftMs = job.phase === 'running' ? job.progress?.leftMs : null;
  return (
    <View role="listitem" style={styles.card}>
      <View style={styles.row}>
        <Pressable
          role="button"
          onPress={() => run(() => enterJob(job))}
          style={({ pressed }) => [styles.row, styles.body, pressed && styles.pressed]}
        >
          <View style={styles.mark}>
            <Mark job={job} place={place} />
          </View>
          <View style={styles.words}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Caption>{describeJob(job)}</Caption>
            {job.phase === 'failed' && <Caption colour="danger">{explain(job.error)}</Caption>}
          </View>
        </Pressable>
        {isUnfinished(job) && (
          <IconButton
            icon={isHeld ? Play : Pause}
            label={isHeld ? i18n.t('Resume {name}', { name }) : i18n.t('Pause {name}', { name })}
            onPress={() =>
              isHeld ? run(() => resumeJobs([job])) : jobQueue.setPhase([id], 'paused')
            }
          />
        )}
        <IconButton
          icon={EllipsisVertical}
          label={i18n.t('More for {name}', { name })}
          onPress={() => onMenu(id)}
        />
      </View>
      {(phase === 'running' || shareOf(job) > 0) && (
        <View style={styles.bar}>
          <ProgressBar label={name} share={shareOf(job)} />
          {phase === 'running' && <Caption>{formatTimeLeft(leftMs ?? null)}</Caption>}
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles((colours) => ({
  card: { paddingRight: SPACE.xs, borderRadius: RADIUS.m, backgroundColor: colours.surface },
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, minHeight: 60, paddingVertical: SPACE.s },
  pressed: { opacity: 0.7 },
  mark: { minWidth: 48, alignItems: 'center' },
  words: { flex: 1 },
  bar: { gap: SPACE.xs, paddingLeft: SPACE.l, paddingRight: SPACE.m, paddingBottom: SPACE.m },
}));
