import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/Text';
import { TagChip, TagChips } from '../../tags';
import { openForSelected } from './edits';
import { useSession, useSettledSelection } from './use-session';

/** Who played and what happened in the selected rally, and its note. */
export function TagPanel(): ReactElement {
  const session = useSession();
  const clip = useSettledSelection();
  if (!clip) return <Caption>Choose a rally to tag it.</Caption>;
  return (
    <>
      <TagChips clip={clip} onTyping={() => session.player.pause()} />
      <View style={styles.note}>
        <TagChip
          icon={MessageSquareText}
          label={clip.note.split('\n')[0] || 'Add a note'}
          name={clip.note ? `Change the note: ${clip.note}` : 'Add a note'}
          onPress={() => openForSelected(session, 'note')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'flex-start' } });
