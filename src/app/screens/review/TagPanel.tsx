import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { Caption } from '../../components/Text';
import { TagChip, TagChips } from '../../tags';
import { openForSelected } from './edits';
import { useSession, useSettledSelection } from './use-session';

/** Who played and what happened in the selected rally, and its note. */
export function TagPanel(): ReactElement {
  const session = useSession();
  const clip = useSettledSelection();
  if (!clip) return <Caption>{i18n.t('Choose a rally to tag it.')}</Caption>;
  return (
    <>
      <TagChips clip={clip} onTyping={() => session.player.pause()} />
      <View style={styles.note}>
        <TagChip
          icon={MessageSquareText}
          label={clip.note.split('\n')[0] || i18n.t('Add a note')}
          name={
            clip.note
              ? i18n.t('Change the note: {note}', { note: clip.note })
              : i18n.t('Add a note')
          }
          onPress={() => openForSelected(session, 'note')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'flex-start' } });
