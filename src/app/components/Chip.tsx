import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, RADIUS, SPACE, TARGET, useColours } from '../theme';
import { onKeys } from './keyboard';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly selected: boolean;
  /** Smaller words, for a row of many. */
  readonly compact?: boolean;
  /** It is switched on and off by itself, like a tag or a filter, and is not one of a group. */
  readonly multiple?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** One of a few alternatives. Its parent has the role `radiogroup`, as `Choice` does. */
export function Chip({
  label,
  icon: Icon,
  selected,
  compact,
  multiple,
  disabled,
  onPress,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const colour = selected ? 'background' : 'text';
  const color = useColours()[colour];
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      {...onKeys(disabled ? {} : { ' ': onPress })}
      style={({ pressed }) => [
        styles.chip,
        compact && styles.compact,
        pressed && styles.pressed,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      {Icon && <Icon size={18} color={color} aria-hidden />}
      <Text variant={compact ? 'tag' : 'label'} colour={colour} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

interface ChoiceProps<T> {
  /** Read out, not shown. */
  readonly label: string;
  readonly options: readonly { value: T; label: string; icon?: LucideIcon }[];
  readonly value: T;
  readonly compact?: boolean;
  readonly onChange: (value: T) => void;
}

/** A segmented control: a few alternatives side by side, of which one is chosen. */
export function Choice<T>({
  label,
  options,
  value,
  compact,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          compact={compact}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.fill,
  },
  compact: { paddingHorizontal: SPACE.m },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.4 },
  pressed: { backgroundColor: colours.line },
  selected: { backgroundColor: colours.text },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TARGET / 2,
    backgroundColor: colours.fill,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.s },
}));
