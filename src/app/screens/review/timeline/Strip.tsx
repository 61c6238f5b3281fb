import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View, type HostInstance } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatTime } from '../../../../core/time';
import { usePlayhead } from '../../../player';
import { LINE, makeStyles } from '../../../theme';
import { MARK_SIZE } from '../ClipMark';
import { useSession, useSessionState } from '../use-session';
import { Curve, Unused, type Lanes } from './Backdrop';
import { Blocks } from './Blocks';
import { Filmstrip } from './Filmstrip';
import { Handles } from './Handles';
import { useStripGestures, useWheel } from './use-strip-gestures';
import { xOf, type Scale } from './window';

const lanesOf = (film: number, curve: number): Lanes => ({
  film: { top: 0, height: film },
  clips: { top: film, height: MARK_SIZE },
  curve: { top: film + MARK_SIZE + LINE.thick, height: curve - LINE.thick },
  height: film + MARK_SIZE + curve,
});
const LANES = { compact: lanesOf(36, 24), roomy: lanesOf(56, 40) };

/** The zoomed part of the timeline: pictures, clips and the rally score, one above the other. */
export function Strip({ roomy }: { readonly roomy: boolean }): ReactElement {
  const styles = useStyles();
  const { player } = useSession();
  const lanes = LANES[roomy ? 'roomy' : 'compact'];
  const [width, setWidth] = useState(0);
  const window = useSessionState((state) => state.window);
  const scale = useMemo(() => ({ window, width }), [window, width]);
  const strip = useRef<HostInstance>(null);
  const gestures = useStripGestures(width);
  useWheel(strip, width);

  return (
    <View
      ref={strip}
      accessible
      role="img"
      aria-label={`Timeline from ${formatTime(window.startMs)} to ${formatTime(window.endMs)}`}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
      style={[styles.strip, { height: lanes.height }]}
    >
      {width > 0 && (
        <>
          <View style={[styles.film, { height: lanes.film.height }]} />
          <Filmstrip sources={player.sources} scale={scale} height={lanes.film.height} />
          <Curve scale={scale} lanes={lanes} />
          <Blocks scale={scale} lanes={lanes} />
          <Unused scale={scale} lanes={lanes} />
          <GestureDetector gesture={gestures}>
            <View collapsable={false} style={styles.surface} />
          </GestureDetector>
          <Handles scale={scale} height={lanes.curve.top - LINE.thick} />
          <Playhead scale={scale} />
        </>
      )}
    </View>
  );
}

function Playhead({ scale }: { readonly scale: Scale }): ReactElement {
  const styles = useStyles();
  const playhead = usePlayhead(useSession().player);
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: xOf(scale, playhead.get()) }],
  }));
  return <Animated.View style={[styles.playhead, placed]} />;
}

const useStyles = makeStyles((colours) => ({
  strip: { overflow: 'hidden', backgroundColor: colours.fill, userSelect: 'none' },
  film: { backgroundColor: colours.video },
  surface: { position: 'absolute', inset: 0, cursor: 'pointer' },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -2,
    width: 4,
    backgroundColor: colours.accent,
    borderLeftWidth: LINE.thin,
    borderRightWidth: LINE.thin,
    borderColor: colours.onAccent,
    pointerEvents: 'none',
  },
}));
