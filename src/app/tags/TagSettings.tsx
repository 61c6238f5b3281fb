import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../core/i18n';
import { isPlayer, labelOf, shownLabelOf, tagKey, type Tag } from '../../core/tags';
import { Button } from '../components/Button';
import { Caption } from '../components/Text';
import { notify } from '../state/notices';
import { correctTag, forgetTag, rememberTags, useRememberedTags } from '../state/tags';
import { SPACE } from '../theme';
import { useAction } from '../use-action';
import { TagChip } from './TagChip';
import { TagDialog } from './TagDialog';

function forget(tag: Tag): void {
  forgetTag(tag);
  notify(i18n.t('Forgot “{tag}”. The rallies that have this tag keep it.', { tag: labelOf(tag) }), {
    label: i18n.t('Undo'),
    onPress: () => rememberTags([tag]),
  });
}

async function correct(from: Tag, to: Tag): Promise<void> {
  if (labelOf(from) === labelOf(to)) return;
  await correctTag(from, to);
  notify(
    i18n.t('“{oldName}” is now “{newName}” in every project.', {
      oldName: labelOf(from),
      newName: shownLabelOf(to),
    }),
  );
}

/** The remembered players and plays, to add to, correct and forget. It has no heading of its own. */
export function TagSettings(): ReactElement {
  const tags = useRememberedTags();
  const { run } = useAction();
  const [asked, setAsked] = useState<{ kind: Tag['kind']; tag?: Tag } | null>(null);
  const [close, chosen] = [() => setAsked(null), asked?.tag];

  const chips = (kind: Tag['kind']): ReactElement => (
    <View style={styles.chips}>
      {tags
        .filter((tag) => tag.kind === kind)
        .map((tag) => (
          <TagChip
            key={tagKey(tag)}
            icon={Pencil}
            label={labelOf(tag)}
            name={i18n.t('Correct or forget {tag}', { tag: labelOf(tag) })}
            onPress={() => setAsked({ kind, tag })}
          />
        ))}
      <TagChip
        icon={Plus}
        label={kind === 'player' ? i18n.t('Add a player') : i18n.t('Add a play')}
        onPress={() => setAsked({ kind })}
      />
    </View>
  );
  return (
    <View style={styles.section}>
      <Caption>
        {i18n.t(
          'Every project offers these as tags, besides Kill, Ace, Block and Dig. They stay on this device.',
        )}
      </Caption>
      {chips('player')}
      {chips('play')}
      {asked && (
        <TagDialog
          {...asked}
          onSubmit={(typed) => (chosen ? run(() => correct(chosen, typed)) : rememberTags([typed]))}
          onClose={close}
        >
          {chosen && (
            <>
              <Caption>
                {i18n.t('Saving changes the name on every rally of every project.')}
              </Caption>
              <Button
                kind="danger"
                label={isPlayer(chosen) ? i18n.t('Forget this player') : i18n.t('Forget this play')}
                onPress={() => {
                  forget(chosen);
                  close();
                }}
              />
            </>
          )}
        </TagDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
