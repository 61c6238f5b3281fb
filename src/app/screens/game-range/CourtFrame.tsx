import { useRef, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Area } from '../../../core/project';
import { clamp } from '../../../core/maths';
import { LINE, makeStyles } from '../../theme';

interface Props {
  readonly area: Area | null;
  /** While this is given, a drag across the picture draws the area anew. */
  readonly onDraw?: (area: Area) => void;
}

/** Anything smaller is a slip of the finger, not a court. */
const MIN_SIDE = 0.1;

const placeOf = ({ x, y, width, height }: Area): ViewStyle => ({
  left: `${x * 100}%`,
  top: `${y * 100}%`,
  width: `${width * 100}%`,
  height: `${height * 100}%`,
});

function around({ x, y, width, height }: Area): Area[] {
  return [
    { x: 0, y: 0, width: 1, height: y },
    { x: 0, y: y + height, width: 1, height: 1 - y - height },
    { x: 0, y, width: x, height },
    { x: x + width, y, width: 1 - x - width, height },
  ];
}

/** "My court" over the picture, with the rest dimmed. */
export function CourtFrame({ area, onDraw }: Props): ReactElement {
  const styles = useStyles();
  const size = useRef({ width: 1, height: 1 });
  const anchor = useRef({ x: 0, y: 0 });

  const shareOf = (point: { x: number; y: number }): { x: number; y: number } => ({
    x: clamp(point.x / size.current.width, 0, 1),
    y: clamp(point.y / size.current.height, 0, 1),
  });
  const pan = usePanGesture({
    disableReanimated: true,
    enabled: !!onDraw,
    minDistance: 2,
    onBegin: (point) => {
      anchor.current = shareOf(point);
    },
    onUpdate: (point) => {
      const [from, to] = [anchor.current, shareOf(point)];
      const [width, height] = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
      if (Math.min(width, height) < MIN_SIDE) return;
      onDraw?.({ x: Math.min(from.x, to.x), y: Math.min(from.y, to.y), width, height });
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        testID="court-frame"
        collapsable={false}
        onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
        style={[styles.canvas, !onDraw && styles.untouchable]}
      >
        {area && (
          <View style={[styles.canvas, styles.untouchable]}>
            {around(area).map((outside, index) => (
              <View key={index} style={[styles.dim, placeOf(outside)]} />
            ))}
            <View style={[styles.frame, placeOf(area)]} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colours) => ({
  canvas: { position: 'absolute', inset: 0 },
  untouchable: { pointerEvents: 'none' },
  dim: { position: 'absolute', backgroundColor: colours.scrim },
  frame: { position: 'absolute', borderWidth: LINE.thick, borderColor: colours.onVideo },
}));
