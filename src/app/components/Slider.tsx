import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from '../../core/span';
import { LINE, makeStyles, SPACE, TARGET } from '../theme';
import { onKeys } from './keyboard';
import { Caption, Text } from './Text';

interface Props {
  readonly label: string;
  readonly hint?: string;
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

const KNOB = 20;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider(props: Props): ReactElement {
  const { label, hint, value, min = 0, max, step, format, onChange, onCommit } = props;
  const styles = useStyles();
  const width = useRef(1);

  const move = (to: number): void => {
    const stepped = Number((min + Math.round((to - min) / step) * step).toFixed(6));
    const next = clamp(stepped, min, max);
    if (next !== value) onChange(next);
  };
  const follow = ({ x }: { x: number }): void =>
    move(min + ((x - KNOB / 2) / (width.current - KNOB)) * (max - min));
  const jump = (to: number) => (): void => {
    move(to);
    onCommit?.();
  };
  const [less, more] = [jump(value - step), jump(value + step)];

  // A drag must begin sideways, so that scrolling past a slider never moves it.
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-4, 4],
    onUpdate: follow,
    onDeactivate: () => onCommit?.(),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 8,
    onActivate: (event) => {
      follow(event);
      onCommit?.();
    },
  });
  const gesture = useCompetingGestures(pan, tap);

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
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          tabIndex={0}
          role="slider"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={format(value)}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'increment' ? more() : less()
          }
          {...onKeys({
            ArrowLeft: less,
            ArrowDown: less,
            ArrowRight: more,
            ArrowUp: more,
            Home: jump(min),
            End: jump(max),
          })}
          onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
          style={styles.track}
        >
          <View style={[styles.filled, { flex: share }]} />
          <View style={styles.knob} />
          <View style={[styles.rest, { flex: 1 - share }]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  words: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.s },
  label: { flex: 1 },
  track: { height: TARGET, flexDirection: 'row', alignItems: 'center', cursor: 'pointer' },
  filled: { height: 6, backgroundColor: colours.ink },
  rest: { height: 6, backgroundColor: colours.seam },
  knob: {
    width: KNOB,
    height: 28,
    backgroundColor: colours.board,
    borderWidth: LINE.painted,
    borderColor: colours.ink,
  },
}));
