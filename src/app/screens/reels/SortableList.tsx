import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { onKeys } from '../../components/keyboard';
import { Pressable } from '../../components/Pressable';
import { makeStyles, TARGET, useColours } from '../../theme';
import { AT_REST, Sorting } from './sorting';

interface Props<T> {
  readonly items: readonly T[];
  readonly keyOf: (item: T) => string;
  /** What a row's handle is called when read out. */
  readonly labelOf: (item: T) => string;
  /** All rows must be of one height. Each is given its handle, to put at its end. */
  readonly renderItem: (item: T, handle: ReactElement) => ReactElement;
  readonly onMove: (from: number, to: number) => void;
  /** A tap on a handle, which should offer the same moves as buttons. */
  readonly onOpen: (item: T) => void;
  readonly header?: ReactNode;
}

/** Rows are added this many at a time, as the end of those drawn comes near. */
const BATCH = 12;

/** A list whose rows are put in order by dragging their handles, or with the arrow keys on one. */
export function SortableList<T>(props: Props<T>): ReactElement {
  const { items, keyOf, onMove, header } = props;
  const styles = useStyles();
  const scroller = useRef<ScrollViewInstance>(null);
  const drag = useSharedValue(AT_REST);
  const [sorting] = useState(() => new Sorting(drag));
  const [drawn, setDrawn] = useState(BATCH);
  const count = Math.min(drawn, items.length);

  useEffect(() => {
    const scrollTo = (y: number): void => scroller.current?.scrollTo({ y, animated: false });
    sorting.attach({ count, onMove, scrollTo });
  }, [sorting, count, onMove]);
  useEffect(() => sorting.settle(), [sorting, items]);
  useEffect(() => () => sorting.settle(), [sorting]);

  const drawMore = (): void => {
    if (sorting.isNearEnd() && drawn < items.length) setDrawn(drawn + BATCH);
  };
  return (
    <ScrollView
      ref={scroller}
      style={styles.fill}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (
        sorting.measure({ viewHeight: nativeEvent.layout.height }),
        drawMore()
      )}
      onScroll={({ nativeEvent }) => (
        sorting.measure({ scrolled: nativeEvent.contentOffset.y }),
        drawMore()
      )}
    >
      <View onLayout={({ nativeEvent }) => sorting.measure({ top: nativeEvent.layout.height })}>
        {header}
      </View>
      <View
        onLayout={({ nativeEvent }) => (
          sorting.measure({ rowsHeight: nativeEvent.layout.height }),
          drawMore()
        )}
      >
        {items.slice(0, count).map((item, index) => (
          <SortableRow
            key={keyOf(item)}
            {...{ item, index, sorting }}
            label={props.labelOf(item)}
            renderItem={props.renderItem as RowProps['renderItem']}
            onOpen={props.onOpen as RowProps['onOpen']}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface RowProps extends Pick<Props<unknown>, 'renderItem' | 'onOpen'> {
  readonly item: unknown;
  readonly index: number;
  readonly label: string;
  readonly sorting: Sorting;
}

const SortableRow = memo(function SortableRow(props: RowProps): ReactElement {
  const { item, index, label, sorting, renderItem, onOpen } = props;
  const [styles, colours] = [useStyles(), useColours()];
  const { drag } = sorting;
  const { surface } = colours;
  const placed = useAnimatedStyle(() => {
    const { from, to, offset, rowHeight } = drag.get();
    const makesRoom = from < index && index <= to ? -1 : to <= index && index < from ? 1 : 0;
    const isHeld = index === from;
    return {
      zIndex: isHeld ? 1 : 0,
      backgroundColor: isHeld ? surface : 'transparent',
      transform: [{ translateY: isHeld ? offset : makesRoom * rowHeight }],
    };
  });
  // A browser also reports the end of a drag as a press. One by a key has no place.
  const wasDragged = useRef(false);
  const touchedY = useRef(0);
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-4, 4],
    onBegin: ({ absoluteY }) => {
      wasDragged.current = false;
      touchedY.current = absoluteY;
    },
    onActivate: () => {
      wasDragged.current = true;
      sorting.lift(index, touchedY.current);
    },
    onUpdate: ({ absoluteY }) => sorting.follow(absoluteY),
    onDeactivate: () => sorting.drop(),
  });
  const handle = (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.holder}>
        <Pressable
          role="button"
          aria-label={label}
          onPress={(event) => (wasDragged.current && event?.nativeEvent.pageX) || onOpen(item)}
          {...onKeys({
            ArrowUp: () => sorting.step(index, -1),
            ArrowDown: () => sorting.step(index, 1),
          })}
          style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
        >
          <GripVertical size={22} color={colours.textMuted} aria-hidden />
        </Pressable>
      </View>
    </GestureDetector>
  );
  return <Animated.View style={placed}>{renderItem(item, handle)}</Animated.View>;
});

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  holder: { width: TARGET },
  handle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colours.line },
}));
