import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LINE, makeStyles, useLayout } from '../theme';
import { ToastArea } from './Toasts';

interface Props {
  /** On a phone it takes the height it needs; on a wide screen, all of it. */
  readonly player: ReactNode;
  /** Takes the room that is left, and scrolls by itself. */
  readonly children: ReactNode;
}

/** The player above a list, or beside it on a wide screen. Turning the phone remounts neither. */
export function Beside({ player, children }: Props): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <View style={[styles.fill, wide && styles.row]}>
      <View style={wide && styles.fill}>{player}</View>
      <View style={wide ? styles.side : styles.fill}>
        {children}
        <ToastArea edge="top" rank="layout" />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  side: {
    width: '27%',
    minWidth: 310,
    maxWidth: 440,
    borderLeftWidth: LINE.thin,
    borderColor: colours.line,
  },
}));
