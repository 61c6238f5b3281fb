import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LINE, makeStyles, SPACE, TARGET, useColours } from '../theme';
import { onKeys } from './keyboard';
import { Pressable } from './Pressable';
import { Caption, Text } from './Text';

interface Props {
  readonly label: string;
  readonly hint?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly disabled?: boolean;
}

export function Toggle({ label, hint, value, onChange, disabled }: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const flip = (): void => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={flip}
      {...onKeys(disabled ? {} : { ' ': flip })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text variant="label" colour={disabled ? 'textMuted' : 'text'}>
          {label}
        </Text>
        {hint ? <Caption>{hint}</Caption> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <View style={[styles.knob, value && styles.knobOn]}>
          {value && <Check size={16} color={colours.text} aria-hidden />}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  pressed: { backgroundColor: colours.fill },
  disabled: { opacity: 0.4 },
  words: { flex: 1, paddingVertical: SPACE.xs },
  track: { width: 52, padding: 3, borderWidth: LINE.thick, borderColor: colours.text },
  trackOn: { backgroundColor: colours.text, alignItems: 'flex-end' },
  knob: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.textMuted,
  },
  knobOn: { backgroundColor: colours.background },
}));
