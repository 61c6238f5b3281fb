import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../../core/maths';
import { makeStyles, RADIUS } from '../theme';

interface Props {
  /** Read out, not shown. */
  readonly label: string;
  /** From 0 to 1. */
  readonly share: number;
}

export function ProgressBar({ label, share }: Props): ReactElement {
  const styles = useStyles();
  const percent = clamp(share, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colours.line,
  },
  done: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colours.accent },
}));
