import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { runKey, type KeyActions, type KeyPress } from './actions';
import { listenForKeys } from './key-presses';
import { KeysHelp } from './KeysHelp';

/** Binds keys while its screen is the one in front. `?` lists them. */
export function Keys({ actions }: { readonly actions: KeyActions }): ReactElement | null {
  const focused = useIsFocused();
  const [helping, setHelping] = useState(false);
  const bound = { ...actions, help: () => setHelping(true) };
  const onPress = useEffectEvent((press: KeyPress) => runKey(bound, press));
  useEffect(() => (focused ? listenForKeys?.((press) => onPress(press)) : undefined), [focused]);
  return helping ? <KeysHelp actions={bound} onClose={() => setHelping(false)} /> : null;
}
