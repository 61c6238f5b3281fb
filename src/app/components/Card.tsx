import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, RADIUS, SPACE, useLayout } from '../theme';
import { Heading } from './Text';

interface Props {
  readonly title?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Things that belong together, on a ground of their own. */
export function Card({ title, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}

/** Each child is a column: side by side on a wide screen, and one under another on a phone. */
export function Columns({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <View style={[styles.stack, wide && styles.row]}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.stack, wide && styles.fill]}>{child}</View> : null,
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  card: {
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.l,
    backgroundColor: colours.surface,
  },
  stack: { gap: SPACE.l },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
}));
