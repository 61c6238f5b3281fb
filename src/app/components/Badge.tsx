import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE, useColours, type ColourName } from '../theme';
import { Text } from './Text';

interface Props {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly colour?: ColourName;
}

/** A word or a count on a small ground. It cannot be pressed. */
export function Badge({ label, icon: Icon, colour = 'text' }: Props): ReactElement {
  const styles = useStyles();
  const color = useColours()[colour];
  return (
    <View style={styles.badge}>
      {Icon && <Icon size={13} color={color} aria-hidden />}
      <Text variant="tag" colour={colour} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.fill,
  },
  label: { flexShrink: 1 },
}));
