import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LINE, makeStyles, SPACE } from '../theme';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ROW_HEIGHT = 56;

interface ListProps<T> {
  readonly data: readonly T[];
  /** The index to keep in view; -1 for none. */
  readonly current: number;
  readonly keyOf: (item: T) => string;
  readonly renderItem: (row: { item: T }) => ReactElement;
}

/** A long list of `NumberedRow`s, of which only those in view are drawn. */
export function NumberedList<T>({ data, current, keyOf, renderItem }: ListProps<T>): ReactElement {
  const list = useRef<LegendListRef>(null);
  const [first] = useState(current);
  const shown = useRef(current);
  useEffect(() => {
    if (current < 0 || current === shown.current) return;
    shown.current = current;
    void list.current?.scrollIndexIntoView({ index: current, animated: false });
  }, [current]);
  return (
    <LegendList
      ref={list}
      data={data}
      keyExtractor={keyOf}
      renderItem={renderItem}
      estimatedItemSize={ROW_HEIGHT}
      initialScrollIndex={first > 0 ? first : undefined}
      drawDistance={2 * ROW_HEIGHT}
      recycleItems
      // Turning the phone shortens the list, and must not hide the current row.
      onLayout={() => {
        if (current >= 0)
          void list.current?.scrollIndexIntoView({ index: current, animated: false });
      }}
      style={styles.fill}
    />
  );
}

interface RowProps {
  readonly testID: string;
  /** Or a sign, for a row that has none. */
  readonly number: number | string;
  readonly current: boolean;
  readonly onPress: () => void;
  /** Shown at the row's end. */
  readonly marks?: ReactNode;
  /** Shown beside the row, since a button cannot hold another. */
  readonly buttons?: ReactNode;
  readonly children: ReactNode;
}

export function NumberedRow(props: RowProps): ReactElement {
  const { testID, number, current, onPress, marks, buttons, children } = props;
  const rows = useRowStyles();
  return (
    <View testID={testID} style={[rows.row, current && rows.current]}>
      <Pressable
        role="button"
        aria-current={current}
        accessibilityState={{ selected: current }}
        onPress={onPress}
        style={({ pressed }) => [styles.row, pressed && rows.pressed]}
      >
        <Text variant="figure" style={styles.number}>
          {number}
        </Text>
        <View style={styles.fill}>{children}</View>
        {marks}
      </Pressable>
      {buttons ? <View style={styles.buttons}>{buttons}</View> : null}
    </View>
  );
}

/** What any row of a `NumberedList` looks like. */
export const useRowStyles = makeStyles((colours) => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    borderLeftWidth: SPACE.xs,
    borderLeftColor: 'transparent',
    borderBottomWidth: LINE.thin,
    borderBottomColor: colours.line,
  },
  current: { backgroundColor: colours.fill, borderLeftColor: colours.accent },
  pressed: { backgroundColor: colours.line },
}));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingRight: SPACE.l },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.l,
  },
  number: { minWidth: 32 },
});
