import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { formatTime } from '../../../core/time';
import type { UnfinishedJob } from '../../../jobs/job';
import { Serve } from '../../components/Court';
import { JobHold } from '../../components/JobHold';
import { Poster } from '../../components/Poster';
import { ProgressBar } from '../../components/ProgressBar';
import { Caption, Text } from '../../components/Text';
import { formatTimeLeft } from '../../dates';
import { formatShareDone } from '../../job-words';
import { useProject } from '../../state/project';
import { SPACE } from '../../theme';

function titleOf({ phase }: UnfinishedJob): string {
  if (phase === 'running') return i18n.t('Finding the rallies');
  return phase === 'waiting'
    ? i18n.t('Waiting its turn')
    : i18n.t({ id: 'Paused (an analysis)', message: 'Paused' });
}

export function Stages({ job }: { readonly job: UnfinishedJob }): ReactElement {
  const { phase, progress, elapsedMs } = job;
  // Sound and picture are read together, so they have one share.
  const { share = 0, leftMs = null } = progress ?? {};
  const hasSound = useProject(({ sources }) => sources.some((file) => file.hasSound));
  const read = share >= 1;
  const reading = read ? i18n.t('Done') : formatShareDone(share);
  const stages = [
    {
      label: i18n.t('Audio features'),
      share: hasSound ? share : 0,
      state: hasSound ? reading : i18n.t('No sound'),
    },
    { label: i18n.t('Video features'), share, state: reading },
    {
      label: i18n.t({
        id: 'Rally scoring (judging where the rallies are)',
        message: 'Rally scoring',
      }),
      share: 0,
      state: read
        ? i18n.t({ id: 'Scoring (judging where the rallies are)', message: 'Scoring' })
        : i18n.t('Waiting'),
    },
  ];
  return (
    <Poster
      drawing={<Serve share={share} />}
      title={titleOf(job)}
      message={i18n.t(
        'You can review the first rallies while the rest arrive, or leave this screen. If the app is closed, it carries on later.',
      )}
    >
      <JobHold job={job} />
      <View style={styles.stages}>
        {stages.map((stage) => (
          <View key={stage.label} style={styles.stage}>
            <View style={styles.line}>
              <Text variant="label">{stage.label}</Text>
              <Text variant="figure">{stage.state}</Text>
            </View>
            <ProgressBar label={stage.label} share={stage.share} />
          </View>
        ))}
        <View style={styles.line}>
          <Caption>{i18n.t('{time} elapsed', { time: formatTime(elapsedMs) })}</Caption>
          {!read && phase === 'running' && <Caption>{formatTimeLeft(leftMs)}</Caption>}
        </View>
      </View>
    </Poster>
  );
}

const styles = StyleSheet.create({
  stages: { gap: SPACE.l },
  stage: { gap: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
});
