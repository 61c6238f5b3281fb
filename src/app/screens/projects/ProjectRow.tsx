import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '../../../core/format';
import { durationOf } from '../../../core/source';
import { formatTime } from '../../../core/time';
import type { Job } from '../../../jobs/job';
import { IconButton } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import { Still } from '../../components/Still';
import { Caption, Text } from '../../components/Text';
import { formatMoment } from '../../dates';
import { foremostJobOf, useJobs } from '../../state/jobs';
import type { ListedProject } from '../../state/projects';
import { LINE, makeStyles, SPACE, useColours } from '../../theme';

interface Props {
  readonly project: ListedProject;
  readonly onOpen: () => void;
  readonly onMenu: () => void;
}

const BADGES = {
  draft: { label: 'Draft', Icon: PencilLine, colour: 'textMuted' },
  analysing: { label: 'Analysis paused', Icon: Hourglass, colour: 'flagText' },
  partlyAnalysed: { label: 'Partly analysed', Icon: Hourglass, colour: 'flagText' },
  review: { label: 'In review', Icon: ListChecks, colour: 'text' },
  exported: { label: 'Exported', Icon: Check, colour: 'kept' },
  damaged: { label: 'Damaged', Icon: CircleAlert, colour: 'danger' },
  sourceMissing: { label: 'Source missing', Icon: Unlink, colour: 'danger' },
} as const;

const JOB_WORDS = {
  analysis: {
    running: 'Analysing',
    waiting: 'Waiting to analyse',
    paused: 'Analysis paused',
    locked: 'Analysis paused',
    failed: 'Analysis failed',
  },
  export: {
    running: 'Exporting',
    waiting: 'Waiting to export',
    paused: 'Waiting to export',
    locked: 'Waiting to export',
    failed: 'Export failed',
  },
};

type Badge = Omit<(typeof BADGES)[keyof typeof BADGES], 'label'> & { readonly label: string };

function badgeOf({ status, access }: ListedProject, job: Job | undefined): Badge {
  if (access === 'missing') return BADGES.sourceMissing;
  if (!job || job.phase === 'done') return BADGES[status];
  const label = JOB_WORDS[job.kind][job.phase];
  if (job.phase === 'failed') return { ...BADGES.damaged, label };
  const percent =
    job.phase === 'running' ? ` ${Math.floor((job.progress?.share ?? 0) * 100)}%` : '';
  return { ...BADGES.analysing, label: label + percent };
}

const COVER = { width: 96, height: 64 };

export function ProjectRow({ project, onOpen, onMenu }: Props): ReactElement {
  const styles = useStyles();
  const { name, sources, simulated, access, clipCount, updatedAt } = project;
  const job = useJobs(() => foremostJobOf(project.id));
  const { label, Icon, colour } = badgeOf(project, job);
  const color = useColours()[colour];
  const others = sources.length > 1 ? ` + ${sources.length - 1} more` : '';
  return (
    <View role="listitem" style={styles.row}>
      <Pressable
        role="button"
        onPress={onOpen}
        onLongPress={onMenu}
        style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      >
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Caption numberOfLines={1} ellipsizeMode="middle">
            {simulated ? 'Simulated recording' : sources[0].name + others}
          </Caption>
          <View style={styles.facts}>
            <Icon size={16} color={color} aria-hidden />
            <Text variant="tag" colour={colour}>
              {label}
            </Text>
          </View>
          <Caption>
            {countOf(clipCount, 'clip')} · Edited {formatMoment(updatedAt)}
          </Caption>
        </View>
        <View style={styles.cover}>
          <Still
            sources={access === 'ready' ? sources : null}
            timeMs={project.coverMs ?? Math.floor(sources[0].durationMs / 2)}
            height={COVER.height}
          />
          <Text variant="figure" colour="onVideo" maxFontSizeMultiplier={1.2} style={styles.length}>
            {formatTime(durationOf(sources))}
          </Text>
        </View>
      </Pressable>
      <IconButton icon={EllipsisVertical} label={`More for ${name}`} onPress={onMenu} />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: LINE.thin,
    borderColor: colours.line,
  },
  // Reversed, so that a screen reader begins with the name.
  card: { flex: 1, flexDirection: 'row-reverse', gap: SPACE.m, paddingVertical: SPACE.m },
  pressed: { backgroundColor: colours.fill },
  words: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  cover: { width: COVER.width, alignSelf: 'flex-start', backgroundColor: colours.video },
  length: { textAlign: 'center' },
}));
