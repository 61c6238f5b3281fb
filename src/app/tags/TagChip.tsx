import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { onKeys } from '../components/keyboard';
import { Pressable } from '../components/Pressable';
import { Text } from '../components/Text';
import { LINE, makeStyles, RADIUS, SPACE, TARGET, useColours } from '../theme';

interface Props {
  readonly label: string;
  /** Read out in place of the label. */
  readonly name?: string;
  readonly icon?: LucideIcon;
  /** Whether the rally has this tag. Without it, the chip is a plain button. */
  readonly checked?: boolean;
  /** The key that presses it. */
  readonly shortcut?: string;
  readonly onPress: () => void;
}

const PILL_HEIGHT = 36;

/** It keeps its width when it is ticked, so that its neighbours stay under the finger. */
export function TagChip(props: Props): ReactElement {
  const { label, name = label, icon: Icon, checked, shortcut, onPress } = props;
  const styles = useStyles();
  const colour = checked ? 'background' : 'text';
  const color = useColours()[colour];
  const isTag = checked !== undefined;
  return (
    <Pressable
      role={isTag ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-label={name}
      onPress={onPress}
      {...(isTag && onKeys({ ' ': onPress }))}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, !isTag && styles.button, checked && styles.checked]}>
        {Icon && <Icon size={16} color={color} aria-hidden />}
        {shortcut && (
          <Text variant="caption" colour={checked ? colour : 'textMuted'} style={styles.key}>
            {shortcut}
          </Text>
        )}
        <Text variant="label" colour={colour} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((colours) => ({
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: PILL_HEIGHT,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.pill,
    borderWidth: LINE.thin,
    borderColor: colours.fill,
    backgroundColor: colours.fill,
  },
  button: { borderColor: colours.outline, backgroundColor: colours.background },
  checked: { borderColor: colours.text, backgroundColor: colours.text },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1 },
  // Drawn as a key, or it would pass for a shirt number.
  key: {
    marginRight: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.s,
    borderWidth: LINE.thin,
    borderColor: colours.outline,
  },
}));
