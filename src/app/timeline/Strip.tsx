import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { i18n } from '../../core/i18n';
import { formatTime } from '../../core/time';
import { usePlayhead, type Player } from '../player';
import { LINE, makeStyles } from '../theme';
import { Curve, Unused, type Lanes } from './Backdrop';
import { Filmstrip } from './Filmstrip';
import { useStripGestures, useWheel } from './use-strip-gestures';
import { useWindow, type Viewport } from './viewport';
import { xOf, type Scale } from './window';

interface Props {
  readonly viewport: Viewport;
  readonly lanes: Lanes;
  /** Called before the playhead moves to the tapped moment. */
  readonly onTap?: (timeMs: number) => void;
  /** Drawn on the pictures and the curve. */
  readonly marks: (scale: Scale) => ReactNode;
  /** Drawn on top, where they can be touched. */
  readonly handles?: (scale: Scale) => ReactNode;
}

/** The zoomed part of the timeline: pictures, marks and the rally score, one above the other. */
export function Strip({ viewport, lanes, onTap, marks, handles }: Props): ReactElement {
  const styles = useStyles();
  const { player } = viewport;
  const [width, setWidth] = useState(0);
  const window = useWindow(viewport);
  const scale = useMemo(() => ({ window, width }), [window, width]);
  const strip = useRef<HostInstance>(null);
  const gestures = useStripGestures(viewport, width, onTap);
  useWheel(viewport, strip, width);

  return (
    <View
      ref={strip}
      accessible
      role="img"
      aria-label={i18n.t('Timeline from {start} to {end}', {
        start: formatTime(window.startMs),
        end: formatTime(window.endMs),
      })}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
      style={[styles.strip, { height: lanes.height }]}
    >
      {width > 0 && (
        <>
          <View style={[styles.film, { height: lanes.film.height }]} />
          <Filmstrip sources={player.sources} scale={scale} height={lanes.film.height} />
          <Curve scale={scale} lanes={lanes} />
          {marks(scale)}
          <Unused scale={scale} lanes={lanes} />
          <GestureDetector gesture={gestures}>
            <View collapsable={false} style={styles.surface} />
          </GestureDetector>
          {handles?.(scale)}
          <Playhead player={player} scale={scale} />
        </>
      )}
    </View>
  );
}

function Playhead({
  player,
  scale,
}: {
  readonly player: Player;
  readonly scale: Scale;
}): ReactElement {
  const styles = useStyles();
  const playhead = usePlayhead(player);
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
