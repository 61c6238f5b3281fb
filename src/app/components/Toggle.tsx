import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE, TARGET, useColours } from '../theme';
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
          {value && <Check size={14} color={colours.accent} aria-hidden />}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
  words: { flex: 1, paddingVertical: SPACE.xs },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colours.outline },
  trackOn: { backgroundColor: colours.accent, alignItems: 'flex-end' },
  knob: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colours.surface,
  },
  knobOn: { backgroundColor: colours.onAccent },
}));
