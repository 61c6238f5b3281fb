import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, RADIUS, TARGET, useColours, type ColourName } from '../theme';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props {
  readonly icon: LucideIcon;
  readonly label: string;
  /** Read out in place of the label. */
  readonly 'aria-label'?: string;
  /** For a tool that opens a panel: whether that is open. */
  readonly open?: boolean;
  readonly filled?: boolean;
  /** Of the icon, as for a star that is on. */
  readonly colour?: ColourName;
  readonly disabled?: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** An icon over its name: a button that says what it does in little more room than its icon. */
export const Tool = memo(function Tool(props: Props): ReactElement {
  const { icon: Icon, label, open, filled, disabled, onPress, style } = props;
  const styles = useStyles();
  const colour = open ? 'accentText' : 'text';
  const color = useColours()[props.colour ?? colour];
  return (
    <Pressable
      role="button"
      aria-label={props['aria-label'] ?? label}
      aria-expanded={open}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tool,
        pressed && styles.pressed,
        open && styles.open,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={20} color={color} fill={filled ? color : 'none'} aria-hidden />
      <Text
        variant="caption"
        colour={colour}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
});

const useStyles = makeStyles((colours) => ({
  tool: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingTop: 2,
    borderRadius: RADIUS.m,
  },
  label: { maxWidth: '100%', fontSize: 12, lineHeight: 16, textAlign: 'center' },
  pressed: { backgroundColor: colours.fill },
  open: { backgroundColor: colours.accentFill },
  disabled: { opacity: 0.4 },
}));
