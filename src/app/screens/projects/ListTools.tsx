import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import type { ProjectOrder } from '../../../core/project-list';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { LINE, makeStyles, RADIUS, SPACE, TARGET, TYPE, useColours } from '../../theme';

interface Props {
  readonly query: string;
  readonly order: ProjectOrder;
  readonly onQuery: (query: string) => void;
  readonly onOrder: (order: ProjectOrder) => void;
}

const ORDERS: readonly { value: ProjectOrder; label: string }[] = [
  { value: 'edited', label: 'Last edited' },
  { value: 'recorded', label: 'Date of the match' },
  { value: 'name', label: 'Name' },
];

/** Searches and sorts the projects. */
export function ListTools({ query, order, onQuery, onOrder }: Props): ReactElement {
  const styles = useStyles();
  const { textMuted, accentText } = useColours();
  const [isSorting, setIsSorting] = useState(false);
  return (
    <View style={styles.tools}>
      <View style={styles.field}>
        <TextInput
          aria-label="Search projects"
          placeholder="Search"
          placeholderTextColor={textMuted}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onQuery}
          style={styles.input}
        />
        <View style={styles.glass}>
          <Search size={18} color={textMuted} aria-hidden />
        </View>
        {query ? (
          <IconButton
            icon={X}
            label="Clear the search"
            style={styles.clear}
            onPress={() => onQuery('')}
          />
        ) : null}
      </View>
      <IconButton
        kind="outline"
        icon={ArrowDownUp}
        label="Sort"
        onPress={() => setIsSorting(true)}
      />
      {isSorting && (
        <Dialog title="Sort by" onClose={() => setIsSorting(false)}>
          <View>
            {ORDERS.map(({ value, label }, index) => (
              <Row
                key={value}
                label={label}
                last={index === ORDERS.length - 1}
                onPress={() => {
                  setIsSorting(false);
                  onOrder(value);
                }}
              >
                {value === order && (
                  <Check size={22} color={accentText} role="img" aria-label="Chosen" />
                )}
              </Row>
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  tools: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  field: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: TARGET,
    paddingHorizontal: TARGET,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colours.text,
    backgroundColor: colours.surface,
    borderRadius: RADIUS.pill,
    borderWidth: LINE.thin,
    borderColor: colours.outline,
  },
  glass: { position: 'absolute', left: SPACE.l, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
