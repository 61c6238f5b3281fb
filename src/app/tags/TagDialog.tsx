import { useState, type ReactElement, type ReactNode } from 'react';
import { i18n } from '../../core/i18n';
import { labelOf, playerFromText, tagSchema, type Tag } from '../../core/tags';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Field } from '../components/Field';

const wordsByKind = () => ({
  player: {
    add: i18n.t('Add a player'),
    correct: i18n.t('Correct a player'),
    label: i18n.t('Name and number'),
    example: i18n.t('Maya, 12'),
  },
  play: {
    add: i18n.t('Add a play'),
    correct: i18n.t('Correct a play'),
    label: i18n.t('Name of the play'),
    example: i18n.t({
      id: 'Save (an example of a play: keeping the ball off the floor)',
      message: 'Save',
    }),
  },
});

interface Props {
  readonly kind: Tag['kind'];
  /** The tag to correct. Without it, a new one is asked for. */
  readonly tag?: Tag;
  readonly onSubmit: (tag: Tag) => unknown;
  readonly onClose: () => void;
  /** Shown below the button. */
  readonly children?: ReactNode;
}

/** Asks for a player, as people type one, or for a play. */
export function TagDialog({ kind, tag, onSubmit, onClose, children }: Props): ReactElement {
  const words = wordsByKind()[kind];
  const [text, setText] = useState(tag ? labelOf(tag) : '');
  const [error, setError] = useState<string | null>(null);

  const submit = (): void => {
    const read = tagSchema.safeParse(
      kind === 'player' ? playerFromText(text) : { kind, name: text },
    );
    if (!read.success) return setError(read.error.issues[0]?.message ?? null);
    onSubmit(read.data);
    onClose();
  };
  return (
    <Dialog title={tag ? words.correct : words.add} onClose={onClose}>
      <Field
        autoFocus
        autoCapitalize={kind === 'player' ? 'words' : 'sentences'}
        autoCorrect={false}
        label={words.label}
        placeholder={words.example}
        value={text}
        error={error}
        submitBehavior="submit"
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
      <Button kind="primary" label={tag ? i18n.t('Save') : i18n.t('Add')} onPress={submit} />
      {children}
    </Dialog>
  );
}
