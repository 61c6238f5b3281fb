import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LINE, makeStyles, RADIUS, SPACE, useColours } from '../theme';
import { Text } from './Text';

const TONES = {
  info: { Icon: Info, colour: 'textMuted' },
  done: { Icon: CircleCheck, colour: 'kept' },
  warning: { Icon: TriangleAlert, colour: 'flagText' },
  error: { Icon: CircleAlert, colour: 'danger' },
} as const;

interface Props {
  readonly tone?: keyof typeof TONES;
  readonly message: string;
  /** What to do about it. */
  readonly children?: ReactNode;
}

/** A message that stays in its place on the screen. For a passing one, call `notify`. */
export function Notice({ tone = 'info', message, children }: Props): ReactElement {
  const styles = useStyles();
  const { Icon, colour } = TONES[tone];
  const color = useColours()[colour];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, tone === 'error' && styles.error]}
    >
      <Icon size={22} color={color} aria-hidden />
      <View style={styles.words}>
        <Text>{message}</Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACE.m,
    padding: SPACE.m,
    backgroundColor: colours.surface,
    borderRadius: RADIUS.m,
    borderWidth: LINE.thin,
    borderColor: colours.line,
  },
  error: { borderColor: colours.danger },
  words: { flex: 1, gap: SPACE.s },
}));
