import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipRow, type RowData } from './ClipRow';

/** React starts deferred work over at each other change, so beside a progress figure it might wait for seconds. */
const LONGEST_WAIT_MS = 200;

interface Props {
  readonly row: RowData;
  readonly height: number;
}

/**
 * A screenful of new rows is more than one frame's work, so React is allowed to draw them over
 * several. Until then a place in the list that has gone to another clip is empty.
 */
export function RowPlace({ row, height }: Props): ReactElement {
  const deferred = useDeferredValue<RowData | null>(row, null);
  const [overdue, setOverdue] = useState<RowData | null>(null);
  useEffect(() => {
    if (deferred === row) return;
    const timer = setTimeout(() => setOverdue(row), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [deferred, row]);
  const drawn = [overdue, deferred].includes(row) ? row : deferred;
  const isStale = drawn?.clip.id !== row.clip.id;
  return (
    <View aria-hidden={isStale} style={[{ height }, isStale && styles.stale]}>
      {drawn && <ClipRow {...drawn} />}
    </View>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0, pointerEvents: 'none' } });
