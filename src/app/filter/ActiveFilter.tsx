import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_FILTER } from '../../core/filter';
import { i18n } from '../../core/i18n';
import { Pressable } from '../components/Pressable';
import { Caption, Text } from '../components/Text';
import { setFilter } from '../state/filter';
import { makeStyles, RADIUS, SPACE, TARGET, useColours } from '../theme';
import { useFilterSummary, wordCount } from './summary';

/** Says which filter is on, and clears it at a tap. Nothing while none is. */
export function ActiveFilter(): ReactElement | null {
  const summary = useFilterSummary();
  if (!summary) return null;
  return (
    <FilterPill
      words={summary.words}
      detail={wordCount(summary)}
      warns={summary.unchecked > 0}
      onClear={() => setFilter(NO_FILTER)}
    />
  );
}

interface Props {
  readonly words: string;
  readonly detail: string;
  readonly warns?: boolean;
  readonly onClear: () => void;
}

export function FilterPill({ words, detail, warns, onClear }: Props): ReactElement {
  const styles = useStyles();
  const { accentText } = useColours();
  return (
    <Pressable
      role="button"
      aria-label={i18n.t('Clear the filter: {filter}, {rallyCount}', {
        filter: words,
        rallyCount: detail,
      })}
      onPress={onClear}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={styles.pill}>
        <View style={styles.words}>
          <Text variant="tag" colour="accentText" numberOfLines={1}>
            {words}
          </Text>
          <Caption colour={warns ? 'flagText' : 'textMuted'} numberOfLines={1}>
            {detail}
          </Caption>
        </View>
        <X size={18} color={accentText} aria-hidden />
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((colours) => ({
  target: { minHeight: TARGET, flexShrink: 1, justifyContent: 'center' },
  pill: {
    paddingVertical: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.m,
    backgroundColor: colours.accentFill,
  },
  pressed: { opacity: 0.7 },
  words: { flexShrink: 1 },
}));
