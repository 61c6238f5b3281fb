import type { ReactElement } from 'react';
import {
  Pressable as PlainPressable,
  type GestureResponderEvent,
  type PressableProps as PlainProps,
} from 'react-native';
import { admitTap, type Tap } from './double-tap';

export interface PressableProps extends PlainProps {
  /** It is meant to be pressed again and again, like a nudge or Undo, so every tap acts. */
  readonly repeats?: boolean;
}

/** Null for a press by a key or a screen reader, which has no place. */
function tapOf(event: GestureResponderEvent | undefined): Tap | null {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  // Phones tell when the finger left in `timestamp`, and browsers in the event's `timeStamp`.
  return event && x && y ? { x, y, atMs: timestamp ?? event.timeStamp } : null;
}

/** Tells the keyboard's listener in a browser. React Native's types lack the prop; phones ignore it. */
const MARKED_AS_REPEATING: object = { dataSet: { repeats: true } };

/** React Native's `Pressable`, except that a double tap acts once. All that can be pressed is built on it. */
export function Pressable({ repeats = false, onPress, ...rest }: PressableProps): ReactElement {
  const press = (event: GestureResponderEvent): void => {
    const tap = tapOf(event);
    if (!tap || admitTap(tap, repeats)) onPress?.(event);
  };
  return <PlainPressable {...rest} {...(repeats && MARKED_AS_REPEATING)} onPress={press} />;
}
