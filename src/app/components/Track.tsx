import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from '../../core/maths';
import { TARGET } from '../theme';
import { onKeys } from './keyboard';

interface Props {
  readonly label: string;
  /** What is read out. */
  readonly value: { min: number; max: number; now: number; text: string };
  /** The knob's width. Its middle stops half of that short of each end. */
  readonly knob: number;
  /** Shares run from 0 at the left end to 1 at the right. */
  readonly onDrag: (share: number) => void;
  readonly onRelease?: () => void;
  readonly onJump: (share: number) => void;
  readonly onStep: (direction: -1 | 1) => void;
  /** Tells how far the knob can move. */
  readonly onMeasure?: (travel: number) => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** How a slider or a scrubber answers to a finger, a keyboard and a screen reader. It draws nothing. */
export function Track(props: Props): ReactElement {
  const { label, value, knob, onDrag, onRelease, onJump, onStep, onMeasure } = props;
  const travel = useRef(1);
  const shareAt = (x: number): number => clamp((x - knob / 2) / travel.current, 0, 1);

  // A drag must begin sideways, so that scrolling past a track never moves it.
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-3, 3],
    onActivate: ({ x }) => onDrag(shareAt(x)),
    onUpdate: ({ x }) => onDrag(shareAt(x)),
    onDeactivate: () => onRelease?.(),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 8,
    onActivate: ({ x }) => onJump(shareAt(x)),
  });
  const gesture = useCompetingGestures(pan, tap);

  const [less, more] = [() => onStep(-1), () => onStep(1)];
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={value.min}
        aria-valuemax={value.max}
        aria-valuenow={value.now}
        aria-valuetext={value.text}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment' ? more() : less()
        }
        {...onKeys({
          ArrowLeft: less,
          ArrowDown: less,
          ArrowRight: more,
          ArrowUp: more,
          Home: () => onJump(0),
          End: () => onJump(1),
        })}
        onLayout={({ nativeEvent }) => {
          travel.current = Math.max(1, nativeEvent.layout.width - knob);
          onMeasure?.(travel.current);
        }}
        style={[styles.target, props.style]}
      >
        {props.children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ target: { height: TARGET, cursor: 'pointer' } });
