import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../../core/maths';
import { makeStyles, RADIUS, SPACE } from '../theme';
import { Caption, Text } from './Text';
import { Track } from './Track';

interface Props {
  readonly label: string;
  readonly hint?: string;
  /** A whole number, like the bounds and the step: screen readers on phones take no other. */
  readonly value: number;
  readonly min?: number;
  readonly max: number;
  readonly step: number;
  /** The value as shown and read out. */
  readonly format: (value: number) => string;
  /** Called for each new step, all through a drag. */
  readonly onChange: (value: number) => void;
  /** Called when the finger lifts, and after a tap or a key. */
  readonly onCommit?: () => void;
}

const KNOB = 22;

export function Slider(props: Props): ReactElement {
  const { label, hint, value, min = 0, max, step, format, onChange, onCommit } = props;
  const styles = useStyles();

  const move = (to: number): void => {
    const stepped = min + Math.round((to - min) / step) * step;
    const next = clamp(stepped, min, max);
    if (next !== value) onChange(next);
  };
  const jump = (to: number): void => {
    move(to);
    onCommit?.();
  };
  const valueAt = (share: number): number => min + share * (max - min);

  const share = clamp((value - min) / (max - min), 0, 1);
  return (
    <View>
      <View style={styles.words} aria-hidden>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="figure">{format(value)}</Text>
      </View>
      {hint ? <Caption>{hint}</Caption> : null}
      <Track
        label={label}
        value={{ min, max, now: value, text: format(value) }}
        knob={KNOB}
        onDrag={(to) => move(valueAt(to))}
        onRelease={onCommit}
        onJump={(to) => jump(valueAt(to))}
        onStep={(direction) => jump(value + direction * step)}
        style={styles.track}
      >
        <View style={[styles.filled, { flex: share }]} />
        <View style={styles.knob} />
        <View style={[styles.rest, { flex: 1 - share }]} />
      </Track>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  words: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.s },
  label: { flex: 1 },
  track: { flexDirection: 'row', alignItems: 'center' },
  filled: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colours.accent },
  rest: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colours.line },
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.pill, backgroundColor: colours.accent },
}));
