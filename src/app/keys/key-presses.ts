import type { KeyPress } from './actions';

/**
 * Calls `onPress` for each key that is not meant for a field, a dialog or a focused control, until
 * the function returned is called. `onPress` returns whether it used the key.
 */
export type ListenForKeys = (onPress: (press: KeyPress) => boolean) => () => void;

/** React Native gives a phone app no keys but those typed into a field. */
export const listenForKeys: ListenForKeys | null = null;
