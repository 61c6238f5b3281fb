import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../core/time';
import type { UnfinishedJob } from '../../../jobs/job';
import { Serve } from '../../components/Court';
import { JobHold } from '../../components/JobHold';
import { Poster } from '../../components/Poster';
import { ProgressBar } from '../../components/ProgressBar';
import { Caption, Text } from '../../components/Text';
import { formatTimeLeft } from '../../dates';
import { useProject } from '../../state/project';
import { SPACE } from '../../theme';

const TITLES = {
  waiting: 'Waiting its turn',
  running: 'Finding the rallies',
  paused: 'Paused',
  locked: 'Paused',
};

export function Stages({ job }: { readonly job: UnfinishedJob }): ReactElement {
  const { phase, progress, elapsedMs } = job;
  // Sound and picture are read together, so they have one share.
  const { share = 0, leftMs = null } = progress ?? {};
  const hasSound = useProject(({ sources }) => sources.some((file) => file.hasSound));
  const read = share >= 1;
  const reading = read ? 'Done' : `${Math.floor(share * 100)}%`;
  const stages = [
    {
      label: 'Audio features',
      share: hasSound ? share : 0,
      state: hasSound ? reading : 'No sound',
    },
    { label: 'Video features', share, state: reading },
    {
      label: 'Rally scoring',
      share: 0,
      state: read ? 'Scoring' : 'Waiting',
    },
  ];
  return (
    <Poster
      drawing={<Serve share={share} />}
      title={TITLES[phase]}
      message="You can review the first rallies while the rest arrive, or leave this screen. If the app is closed, it carries on later."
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
          <Caption>{formatTime(elapsedMs)} elapsed</Caption>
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
