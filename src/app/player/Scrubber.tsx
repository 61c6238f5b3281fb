import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { clamp } from '../../core/span';
import { formatTime } from '../../core/time';
import { onKeys } from '../components/keyboard';
import { makeStyles, TARGET } from '../theme';
import { matchClock, type Clock } from './clock';
import type { Player } from './player';
import { usePlayerState, usePlayerValue } from './use-player';

interface Props {
  readonly player: Player;
  readonly label: string;
  readonly clock?: Clock;
  /** Marks inside the track. Place them by a percentage of its width. */
  readonly children?: ReactNode;
}

const KNOB = 4;
const STEP_MS = 5000;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The whole recording, or the whole reel, as one track to tap or drag along. */
export function Scrubber({ player, label, children, ...props }: Props): ReactElement {
  const styles = useStyles();
  const clock = useMemo(() => props.clock ?? matchClock(player), [props.clock, player]);
  const { durationMs } = clock;
  const seconds = usePlayerState(player, ({ timeMs }) => Math.floor(clock.fromMatch(timeMs) / 1e3));

  const width = useRef(1);
  const travel = useSharedValue(0);
  const share = usePlayerValue(
    player,
    useCallback(({ timeMs }) => clock.fromMatch(timeMs) / Math.max(1, clock.durationMs), [clock]),
  );
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: share.get() * travel.get() }],
  }));

  const timeAt = (x: number): number => clock.toMatch(clamp(x / width.current, 0, 1) * durationMs);
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-2, 2],
    onUpdate: ({ x }) => player.scrub(timeAt(x)),
    onDeactivate: () => player.endScrub(),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 8,
    onActivate: ({ x }) => player.seek(timeAt(x)),
  });
  const gesture = useCompetingGestures(pan, tap);

  const skip = (byMs: number) => (): void =>
    player.seek(clock.toMatch(clamp(clock.fromMatch(player.timeMs) + byMs, 0, durationMs)));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationMs / 1000)}
        aria-valuenow={seconds}
        aria-valuetext={`${formatTime(seconds * 1000)} of ${formatTime(durationMs)}`}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          skip(nativeEvent.actionName === 'increment' ? STEP_MS : -STEP_MS)()
        }
        {...onKeys({
          ArrowLeft: skip(-STEP_MS),
          ArrowRight: skip(STEP_MS),
          Home: skip(-durationMs),
          End: skip(durationMs),
        })}
        onLayout={({ nativeEvent }) => {
          width.current = nativeEvent.layout.width;
          travel.set(nativeEvent.layout.width - KNOB);
        }}
        style={styles.target}
      >
        <View style={styles.track}>{children}</View>
        <Animated.View style={[styles.knob, placed]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colours) => ({
  target: { height: TARGET, justifyContent: 'center', cursor: 'pointer' },
  track: { height: 16, backgroundColor: colours.plank, pointerEvents: 'none' },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: 28,
    backgroundColor: colours.paint,
    pointerEvents: 'none',
  },
}));
