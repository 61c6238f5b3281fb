import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PanelBody } from './Panel';
import { ROW_HEIGHT } from './RallyRow';

interface Props<T> {
  readonly data: readonly T[];
  readonly keyOf: (item: T) => string;
  /** All rows in view are drawn again when it changes. */
  readonly renderItem: (row: { item: T }) => ReactElement;
  /** Scrolls with the rows. */
  readonly header?: ReactElement;
}

/** A long list of `RallyRow`s to tick. It does not follow the player, so no row moves from under a finger. */
export function RallyList<T>({ data, keyOf, renderItem, header }: Props<T>): ReactElement {
  return (
    <PanelBody>
      <LegendList
        data={data}
        extraData={renderItem}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        estimatedItemSize={ROW_HEIGHT}
        drawDistance={3 * ROW_HEIGHT}
        recycleItems
        style={styles.fill}
      />
    </PanelBody>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
