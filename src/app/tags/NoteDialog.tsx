import { useState, type ReactElement } from 'react';
import { i18n } from '../../core/i18n';
import { LIMITS } from '../../core/limits';
import { word } from '../../core/messages';
import { rallyNumbers } from '../../core/reel/entries';
import { setNote } from '../../core/timeline/annotations';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Field } from '../components/Field';
import { Caption } from '../components/Text';
import { currentProject, editText, useProject } from '../state/project';

interface Props {
  /** Read when the dialog opens, so the note stays with its rally whatever plays behind. */
  readonly clipId: string;
  readonly onClose: () => void;
}

/** Each key is stored as it is typed, so no way of leaving loses the note. */
export function NoteDialog({ onClose, ...props }: Props): ReactElement {
  const [clipId] = useState(props.clipId);
  const [number] = useState(() => rallyNumbers(currentProject()).get(clipId));
  const note = useProject(({ clips }) => clips.find(({ id }) => id === clipId)?.note ?? '');
  // A browser would put the caret before what is already written.
  const [caret, setCaret] = useState<number | undefined>(note.length);
  const write = (text: string): void =>
    editText(`note:${clipId}`, (project) => setNote(project, clipId, text));
  const close = (): void => {
    if (note !== note.trim()) write(note.trim());
    onClose();
  };
  return (
    <Dialog
      title={number ? i18n.t('Note on rally {number}', { number }) : i18n.t('Note on this clip')}
      onClose={close}
    >
      <Field
        autoFocus
        multiline
        numberOfLines={3}
        textAlignVertical="top"
        label={i18n.t({ id: 'Note (written on a rally)', message: 'Note' })}
        placeholder={i18n.t('Call the ball earlier')}
        maxLength={LIMITS.noteLength}
        value={note}
        selection={caret === undefined ? undefined : { start: caret, end: caret }}
        onFocus={() => setCaret(undefined)}
        // Enter finishes the note. The web's text field still knows that only by its older name.
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        onChangeText={write}
        onSubmitEditing={close}
      />
      <Caption>
        {note.length < LIMITS.noteLength
          ? i18n.t('It is saved as you type. A reel can show it as a caption.')
          : word({ id: 'noteTooLong' })}
      </Caption>
      <Button kind="primary" label={i18n.t('Done')} onPress={close} />
    </Dialog>
  );
}
