import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { i18n } from '../../core/i18n';
import { makeStyles, RADIUS, SPACE, TARGET, useColours, type ColourName } from '../theme';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

/** `primary` is a screen's main action; `outline` is second-rank; `quiet` has no ground; `danger` destroys. */
type Kind = 'primary' | 'outline' | 'quiet' | 'danger';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly kind?: Kind;
  readonly colour?: ColourName;
  /** Its work is under way: it shows a spinner and takes no press. */
  readonly busy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

const CONTENT: Record<Kind, ColourName> = {
  primary: 'onAccent',
  outline: 'text',
  quiet: 'accentText',
  danger: 'danger',
};

export function Button(props: Props): ReactElement {
  const {
    label,
    icon: Icon,
    kind = 'outline',
    colour = CONTENT[kind],
    busy,
    disabled,
    style,
    ...rest
  } = props;
  const styles = useStyles();
  const color = useColours()[colour];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      {...rest}
      style={({ pressed }) => [
        styles.button,
        styles[kind],
        pressed && (kind === 'primary' ? styles.pressedPrimary : styles.pressed),
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator
          color={color}
          aria-label={i18n.t({ id: 'Working (work is under way)', message: 'Working' })}
        />
      ) : (
        Icon && <Icon size={20} color={color} aria-hidden />
      )}
      <Text variant="label" colour={colour} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconProps extends Omit<Props, 'icon' | 'busy'> {
  readonly icon: LucideIcon;
  /** Draws the icon solid, as for a star that is on. */
  readonly filled?: boolean;
}

/** `label` is read out, not shown. */
export function IconButton(props: IconProps): ReactElement {
  const { label, icon: Icon, kind = 'quiet', colour, filled, style, ...rest } = props;
  const styles = useStyles();
  const color = useColours()[colour ?? (kind === 'quiet' ? 'text' : CONTENT[kind])];
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [
        styles[kind],
        styles.square,
        pressed && (kind === 'primary' ? styles.pressedPrimary : styles.pressed),
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={22} color={color} fill={filled ? color : 'none'} aria-hidden />
    </Pressable>
  );
}

const useStyles = makeStyles((colours) => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  square: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  primary: { backgroundColor: colours.accent, minHeight: 48 },
  outline: { backgroundColor: colours.fill },
  danger: { backgroundColor: colours.dangerFill },
  quiet: { paddingHorizontal: SPACE.m },
  pressed: { backgroundColor: colours.line, opacity: 0.8 },
  pressedPrimary: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
