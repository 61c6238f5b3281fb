import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../core/i18n';
import { Dialog } from '../components/Dialog';
import { Caption, Text } from '../components/Text';
import { LINE, makeStyles, RADIUS, SPACE } from '../theme';
import { ACTION_LIST, type KeyActions } from './actions';
import { actionLabels, groupLabels, labelChord } from './words';

interface Props {
  readonly actions: KeyActions;
  readonly onClose: () => void;
}

export function KeysHelp({ actions, onClose }: Props): ReactElement {
  const styles = useStyles();
  const [labels, groupNames] = [actionLabels(), groupLabels()];
  const bound = ACTION_LIST.filter(([name]) => actions[name]).map(([name, action]) => ({
    ...action,
    label: labels[name],
  }));
  const groups = [...new Set(bound.map(({ group }) => group))];
  return (
    <Dialog title={i18n.t('Keyboard shortcuts')} onClose={onClose}>
      <Caption>{i18n.t('On a Mac, ⌘ does what Ctrl does.')}</Caption>
      {groups.map((name) => (
        <View
          key={name}
          role="list"
          aria-label={groupNames[name]}
          tabIndex={0}
          style={styles.group}
        >
          {bound
            .filter(({ group }) => group === name)
            .map(({ label, keys, shown }) => (
              <View key={label} role="listitem" style={styles.row}>
                <Text style={styles.label}>{label}</Text>
                {(shown ? [shown] : keys).map((key) => (
                  <Text key={key} variant="tag" style={styles.key}>
                    {labelChord(key)}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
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
