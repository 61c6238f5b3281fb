import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP, useShieldedTap } from './double-tap';

const REACH = DOUBLE_TAP.withinPoints;

/** In a browser, a click on the shield would take the focus from a field that has just got it. */
const keepsFocus: object = { onMouseDown: (event: Event) => event.preventDefault() };

/**
 * For a moment after a press, an unseen square covers its place. A second tap lands on that, and not
 * on a slider, a field or a row that has appeared there. It goes last in the app and in each dialog.
 */
export function TapShield(): ReactElement | null {
  const tap = useShieldedTap((state) => state.tap);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      {...keepsFocus}
      style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    // On Android, gestures pass through a view that has no background.
    backgroundColor: 'rgba(0, 0, 0, 0.004)',
    cursor: 'pointer',
    userSelect: 'none',
  },
});
