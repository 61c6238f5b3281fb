import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Unlink from 'lucide-react-native/icons/unlink';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { durationOf } from '../../../core/source';
import { formatTime } from '../../../core/time';
import { isUnfinished } from '../../../jobs/job';
import type { ProjectSummary } from '../../../store/library';
import { Badge } from '../../components/Badge';
import { Pressable } from '../../components/Pressable';
import { Still } from '../../components/Still';
import { Caption, Text } from '../../components/Text';
import { formatMoment } from '../../dates';
import { describeJob, shareOf } from '../../job-words';
import { useCard, type Status } from '../../state/cards';
import { foremostJobOf, useJobs } from '../../state/jobs';
import { accessToAll } from '../../state/sources';
import { makeStyles, PALETTES, RADIUS, SPACE, TARGET, useColours } from '../../theme';
import { useLoaded } from '../../use-loaded';

interface Props {
  readonly project: ProjectSummary;
  readonly pictureHeight: number;
  /** False while another screen covers the list, which then does no work. */
  readonly isShown: boolean;
  readonly onOpen: (project: ProjectSummary) => void;
  readonly onMenu: (project: ProjectSummary) => void;
}

const badges = () =>
  ({
    draft: {
      label: i18n.t({ id: 'Draft (a project not analysed yet)', message: 'Draft' }),
      icon: PencilLine,
      colour: 'textMuted',
    },
    analysing: { label: i18n.t('Analysis paused'), icon: Hourglass, colour: 'text' },
    partlyAnalysed: { label: i18n.t('Partly analysed'), icon: Hourglass, colour: 'flagText' },
    review: { label: i18n.t('In review'), icon: ListChecks, colour: 'text' },
    exported: { label: i18n.t('Exported'), icon: Check, colour: 'kept' },
    damaged: { label: i18n.t('Damaged'), icon: CircleAlert, colour: 'danger' },
    sourceMissing: { label: i18n.t('Source missing'), icon: Unlink, colour: 'danger' },
  }) as const;

/** Apart from the card, since it alone is drawn again as a job goes on. */
function Standing(props: { id: string; status: Status | 'sourceMissing' }): ReactElement {
  const { id, status } = props;
  const label = useJobs(() => {
    const job = foremostJobOf(id);
    return job && job.phase !== 'done' ? describeJob(job) : null;
  });
  const phase = useJobs(() => foremostJobOf(id)?.phase);
  if (!label || status === 'sourceMissing') return <Badge {...badges()[status]} />;
  if (phase === 'failed') return <Badge {...badges().damaged} label={label} />;
  return (
    <Badge icon={Hourglass} label={label} colour={phase === 'running' ? 'accentText' : 'text'} />
  );
}

/** Along the foot of the picture. The badge says the same in words. */
function JobLine({ id }: { readonly id: string }): ReactElement | null {
  const styles = useStyles();
  const percent = useJobs(() => {
    const job = foremostJobOf(id);
    return isUnfinished(job) ? Math.floor(shareOf(job) * 100) : 0;
  });
  return percent ? <View style={[styles.line, { width: `${percent}%` }]} /> : null;
}

export function ProjectCard(props: Props): ReactElement {
  const { project, pictureHeight, isShown, onOpen, onMenu } = props;
  const { id, name, sources, simulated, updatedAt } = project;
  const styles = useStyles();
  const { onVideo } = useColours();
  const card = useCard(id, isShown);
  const access = useLoaded(useCallback(() => accessToAll(sources), [sources]));
  const length = formatTime(durationOf(sources));
  const [{ name: file }, ...others] = sources;
  const files = others.length
    ? i18n.t('{file} + {count} more', { file, count: others.length })
    : file;
  const rallies =
    card && i18n.t('{count, plural, one {# rally} other {# rallies}}', { count: card.clipCount });
  return (
    <View role="listitem">
      <Pressable
        role="button"
        onPress={() => onOpen(project)}
        onLongPress={() => onMenu(project)}
        style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      >
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Caption numberOfLines={1} ellipsizeMode="middle">
            {simulated ? i18n.t('Simulated recording') : files}
          </Caption>
          <View style={styles.facts}>
            {card && (
              <Standing id={id} status={access === 'missing' ? 'sourceMissing' : card.status} />
            )}
          </View>
          <Caption numberOfLines={1}>
            {i18n.t('Edited {when}', { when: formatMoment(updatedAt) })}
          </Caption>
        </View>
        <View style={styles.picture}>
          <Still
            sources={card && access === 'ready' ? sources : null}
            timeMs={card?.coverMs ?? 0}
            height={pictureHeight}
          />
          <Text variant="tag" colour="onVideo" maxFontSizeMultiplier={1.2} style={styles.figures}>
            {rallies ? `${rallies} · ${length}` : length}
          </Text>
          <JobLine id={id} />
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={i18n.t('More for {name}', { name })}
        onPress={() => onMenu(project)}
        style={({ pressed }) => [styles.more, pressed && styles.pressed]}
      >
        <View style={styles.disc}>
          <Ellipsis size={18} color={onVideo} aria-hidden />
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  // Reversed, so that a screen reader begins with the name.
  card: { flexDirection: 'column-reverse', gap: SPACE.s },
  pressed: { opacity: 0.7 },
  words: { gap: 2 },
  facts: { flexDirection: 'row', minHeight: 24, alignItems: 'center' },
  picture: { borderRadius: RADIUS.m, overflow: 'hidden' },
  figures: {
    position: 'absolute',
    right: SPACE.s,
    bottom: SPACE.s,
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs + 2,
    borderRadius: RADIUS.s,
    backgroundColor: colours.scrim,
  },
  line: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: SPACE.xs,
    backgroundColor: PALETTES.dark.accent,
  },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: SPACE.xs + 1, borderRadius: RADIUS.pill, backgroundColor: colours.scrim },
}));
