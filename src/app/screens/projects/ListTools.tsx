import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { i18n } from '../../../core/i18n';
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

const orders = (): { value: ProjectOrder; label: string }[] => [
  { value: 'edited', label: i18n.t('Last edited') },
  { value: 'recorded', label: i18n.t('Date of the match') },
  { value: 'name', label: i18n.t('Name') },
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
          aria-label={i18n.t('Search projects')}
          placeholder={i18n.t('Search')}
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
            label={i18n.t('Clear the search')}
            style={styles.clear}
            onPress={() => onQuery('')}
          />
        ) : null}
      </View>
      <IconButton
        kind="outline"
        icon={ArrowDownUp}
        label={i18n.t('Sort')}
        onPress={() => setIsSorting(true)}
      />
      {isSorting && (
        <Dialog title={i18n.t('Sort by')} onClose={() => setIsSorting(false)}>
          <View>
            {orders().map(({ value, label }, index, all) => (
              <Row
                key={value}
                label={label}
                last={index === all.length - 1}
                onPress={() => {
                  setIsSorting(false);
                  onOrder(value);
                }}
              >
                {value === order && (
                  <Check size={22} color={accentText} role="img" aria-label={i18n.t('Chosen')} />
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
