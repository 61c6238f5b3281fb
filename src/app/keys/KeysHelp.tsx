import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from '../components/Dialog';
import { Caption, Text } from '../components/Text';
import { LINE, makeStyles, RADIUS, SPACE } from '../theme';
import { ACTION_LIST, type KeyActions } from './actions';

interface Props {
  readonly actions: KeyActions;
  readonly onClose: () => void;
}

export function KeysHelp({ actions, onClose }: Props): ReactElement {
  const styles = useStyles();
  const bound = ACTION_LIST.filter(([name]) => actions[name]).map(([, action]) => action);
  const groups = [...new Set(bound.map(({ group }) => group))];
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      <Caption>On a Mac, ⌘ does what Ctrl does.</Caption>
      {groups.map((name) => (
        <View key={name} role="list" aria-label={name} tabIndex={0} style={styles.group}>
          {bound
            .filter(({ group }) => group === name)
            .map(({ label, keys, shown }) => (
              <View key={label} role="listitem" style={styles.row}>
                <Text style={styles.label}>{label}</Text>
                {(shown ? [shown] : keys).map((key) => (
                  <Text key={key} variant="tag" style={styles.key}>
                    {key}
                  </Text>
                ))}
              </View>
            ))}
        </View>
      ))}
    </Dialog>
  );
}

const useStyles = makeStyles((colours) => ({
  group: {
    gap: SPACE.xs,
    paddingTop: SPACE.m,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flex: 1 },
  key: {
    minWidth: 28,
    paddingHorizontal: SPACE.s,
    textAlign: 'center',
    borderWidth: LINE.thin,
    borderColor: colours.line,
    borderRadius: RADIUS.s,
    backgroundColor: colours.fill,
  },
}));
