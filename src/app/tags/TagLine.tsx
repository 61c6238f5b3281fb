import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Clip } from '../../core/project';
import { isPlayer, shownLabelOf } from '../../core/tags';
import { Text } from '../components/Text';
import { SPACE, useColours } from '../theme';

type Annotated = Pick<Clip, 'tags' | 'note'>;

/** Players first: "Maya, 12 · Kill". */
export const tagsInWords = ({ tags }: Pick<Clip, 'tags'>): string =>
  [...tags.filter(isPlayer), ...tags.filter((tag) => !isPlayer(tag))].map(shownLabelOf).join(' · ');

/** A rally's tags and the start of its note on one line, for a row. Nothing if it has neither. */
export function TagLine({ clip }: { readonly clip: Annotated }): ReactElement | null {
  const { textMuted } = useColours();
  if (!clip.tags.length && !clip.note) return null;
  return (
    <View style={styles.line}>
      {clip.tags.length > 0 && (
        <Text variant="tag" numberOfLines={1} style={styles.tags}>
          {tagsInWords(clip)}
        </Text>
      )}
      {clip.note ? (
        <>
          <MessageSquareText size={14} color={textMuted} style={styles.icon} aria-hidden />
          <Text variant="caption" colour="textMuted" numberOfLines={1} style={styles.note}>
            {clip.note}
          </Text>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  tags: { flexShrink: 1 },
  icon: { flexShrink: 0 },
  note: { flex: 1 },
});
