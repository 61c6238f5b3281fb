import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LINE, makeStyles, SPACE, useColours, type ColourName } from '../theme';
import { Pressable } from './Pressable';
import { Caption, Heading, Text } from './Text';

interface Props {
  readonly label: string;
  readonly hint?: string;
  readonly icon?: LucideIcon;
  readonly colour?: ColourName;
  readonly disabled?: boolean;
  /** For a row that folds others away. */
  readonly expanded?: boolean;
  /** It ends its list, so no line follows it. */
  readonly last?: boolean;
  /** Makes the whole row a button. Then `children` must hold no button of their own. */
  readonly onPress?: () => void;
  /** Shown at the row's end. */
  readonly children?: ReactNode;
}

/** A line of a list or a menu. */
export function Row(props: Props): ReactElement {
  const { label, hint, icon: Icon, colour = 'text', disabled, expanded, onPress, children } = props;
  const styles = useStyles();
  const color = useColours()[colour];
  const row = [styles.row, !props.last && styles.divided];
  const content = (
    <>
      {Icon && <Icon size={22} color={color} aria-hidden />}
      <View style={styles.words}>
        <Text variant="label" colour={colour}>
          {label}
        </Text>
        {hint ? <Caption>{hint}</Caption> : null}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

/** A heading and what belongs under it. */
export function Section(props: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Heading>{props.title}</Heading>
      {props.children}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
  },
  divided: { borderBottomWidth: LINE.thin, borderColor: colours.line },
  words: { flex: 1, paddingVertical: SPACE.s },
  pressed: { backgroundColor: colours.fill },
  disabled: { opacity: 0.4 },
  section: { gap: SPACE.m },
}));
