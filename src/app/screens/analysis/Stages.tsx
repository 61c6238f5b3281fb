import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../core/time';
import { Serve } from '../../components/Court';
import { Poster } from '../../components/Poster';
import { ProgressBar } from '../../components/ProgressBar';
import { Caption, Text } from '../../components/Text';
import { formatTimeLeft } from '../../dates';
import { useProject } from '../../state/project';
import { SPACE } from '../../theme';

interface Props {
  /** Sound and picture are read together, so they share it. */
  readonly share: number;
  readonly leftMs: number | null;
  readonly scored: boolean;
  readonly paused: boolean;
}

/** Counts the time spent working, not that spent paused. */
function useElapsed(paused: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (paused) return;
    let countedTo = Date.now();
    const timer = setInterval(() => {
      const stepMs = Date.now() - countedTo;
      countedTo += stepMs;
      setElapsedMs((before) => before + stepMs);
    }, 500);
    return () => clearInterval(timer);
  }, [paused]);
  return elapsedMs;
}

export function Stages({ share, leftMs, scored, paused }: Props): ReactElement {
  const elapsedMs = useElapsed(paused);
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
      share: Number(scored),
      state: scored ? 'Done' : read ? 'Scoring' : 'Waiting',
    },
  ];
  return (
    <Poster
      drawing={<Serve share={share} />}
      title={paused ? 'Paused' : 'Finding the rallies'}
      message="Keep the app open. If you have to stop, it carries on later from where it got to."
    >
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
          {!read && !paused && <Caption>{formatTimeLeft(leftMs)}</Caption>}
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
