import { useState, type ReactElement, type ReactNode } from 'react';
import { labelOf, playerFromText, tagSchema, type Tag } from '../../core/tags';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Field } from '../components/Field';

const WORDS = {
  player: {
    add: 'Add a player',
    correct: 'Correct a player',
    label: 'Name and number',
    example: 'Maya, 12',
  },
  play: {
    add: 'Add a play',
    correct: 'Correct a play',
    label: 'Name of the play',
    example: 'Save',
  },
} as const;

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
  const words = WORDS[kind];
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
      <Button kind="primary" label={tag ? 'Save' : 'Add'} onPress={submit} />
      {children}
    </Dialog>
  );
}
