import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { isUnfinished, type Job } from '../../../jobs/job';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useRoutes } from '../../routes';
import { useJobs } from '../../state/jobs';
import { makeStyles, RADIUS, SPACE, TARGET, useColours } from '../../theme';

function summaryOf(jobs: readonly Job[]): string | null {
  const left = jobs.filter(isUnfinished);
  const failed = jobs.filter(({ phase }) => phase === 'failed').length;
  const isHeld = left.every(({ phase }) => phase === 'paused' || phase === 'locked');
  const parts = [
    left.length > 0 &&
      (isHeld
        ? i18n.t('{jobs, plural, one {# paused} other {# paused}}', { jobs: left.length })
        : i18n.t('{jobs, plural, one {# to go} other {# to go}}', { jobs: left.length })),
    failed > 0 && i18n.t('{jobs, plural, one {# failed} other {# failed}}', { jobs: failed }),
  ];
  return parts.filter(Boolean).join(' · ') || null;
}

/** The way to the Queue screen, for as long as there is work left or a failure to see. */
export function QueueStrip(): ReactNode {
  const styles = useStyles();
  const navigation = useRoutes();
  const { accentText } = useColours();
  const summary = useJobs(({ jobs }) => summaryOf(jobs));
  if (!summary) return null;
  return (
    <Pressable
      role="button"
      aria-label={i18n.t('Queue: {summary}', { summary })}
      onPress={() => navigation.navigate('Queue')}
      style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
    >
      <ListOrdered size={20} color={accentText} aria-hidden />
      <View style={styles.words}>
        <Text variant="label">{i18n.t('Queue')}</Text>
        <Text variant="caption">{summary}</Text>
      </View>
      <ChevronRight size={20} color={accentText} aria-hidden />
    </Pressable>
  );
}

const useStyles = makeStyles((colours) => ({
  strip: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.accentFill,
  },
  pressed: { opacity: 0.7 },
  words: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: SPACE.s,
  },
}));
