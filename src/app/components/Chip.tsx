import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { LINE, makeStyles, SPACE, TARGET, useColours } from '../theme';
import { onKeys } from './keyboard';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly selected: boolean;
  /** Smaller words, for a row of many. */
  readonly compact?: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** One of a few alternatives. Its parent has the role `radiogroup`, as `Choice` does. */
export function Chip({
  label,
  icon: Icon,
  selected,
  compact,
  onPress,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const colour = selected ? 'background' : 'text';
  const color = useColours()[colour];
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      {...onKeys({ ' ': onPress })}
      style={({ pressed }) => [
        styles.chip,
        compact && styles.compact,
        pressed && styles.pressed,
        selected && styles.selected,
        style,
      ]}
    >
      {Icon && <Icon size={18} color={color} aria-hidden />}
      <Text variant={compact ? 'tag' : 'label'} colour={colour}>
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

/** A row of chips that share their lines, like the zones of a court. */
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
          style={styles.joined}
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
    paddingHorizontal: SPACE.s,
    borderWidth: LINE.thick,
    borderColor: colours.text,
  },
  compact: { paddingHorizontal: SPACE.xs },
  pressed: { backgroundColor: colours.fill },
  selected: { backgroundColor: colours.text },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: LINE.thick,
    paddingTop: LINE.thick,
  },
  joined: { flexGrow: 1, marginLeft: -LINE.thick, marginTop: -LINE.thick },
}));
