import { useIsFocused } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { i18n } from '../../core/i18n';
import { IconButton } from '../components/Button';
import { useLayout } from '../theme';
import { runKey, type KeyActions, type KeyPress } from './actions';
import { listenForKeys } from './key-presses';
import { KeysHelp } from './KeysHelp';

interface Props {
  readonly actions: KeyActions;
  /** Shows a button for the help, on a screen that is likely to have a keyboard. */
  readonly withButton?: boolean;
}

/** Binds keys while its screen is the one in front. `?` lists them. */
export function Keys({ actions, withButton }: Props): ReactElement {
  const { wide, short } = useLayout();
  const focused = useIsFocused();
  const [helping, setHelping] = useState(false);
  const bound = { ...actions, help: () => setHelping(true) };
  const onPress = useEffectEvent((press: KeyPress) => runKey(bound, press));
  useEffect(() => (focused ? listenForKeys?.((press) => onPress(press)) : undefined), [focused]);
  return (
    <>
      {withButton && listenForKeys && wide && !short && (
        <IconButton icon={Keyboard} label={i18n.t('Keyboard shortcuts')} onPress={bound.help} />
      )}
      {helping && <KeysHelp actions={bound} onClose={() => setHelping(false)} />}
    </>
  );
}
