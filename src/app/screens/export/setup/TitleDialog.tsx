import type { ReactElement } from 'react';
import { MAX_TITLE_LENGTH, type Title } from '../../../../core/reel/title';
import { MAX_NUMBER_LENGTH } from '../../../../core/tags';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';

interface Props {
  readonly title: Title;
  /** Called for each key, so that closing the dialog loses nothing. */
  readonly onChange: (title: Title) => void;
  readonly onClose: () => void;
}

const LINES = [
  { label: 'Team or result', placeholder: 'Riverside Owls U16' },
  { label: 'One more line', placeholder: 'Outside hitter, class of 2029' },
];

export function TitleDialog({ title, onChange, onClose }: Props): ReactElement {
  const setLine = (index: number, text: string): void =>
    onChange({
      ...title,
      lines: LINES.map((_, n) => (n === index ? text : (title.lines[n] ?? ''))),
    });
  return (
    <Dialog
      side
      title="Title card"
      onClose={onClose}
      footer={<Button kind="primary" label="Done" onPress={onClose} />}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label="Name or title"
        maxLength={MAX_TITLE_LENGTH}
        value={title.heading}
        onChangeText={(heading) => onChange({ ...title, heading })}
        onSubmitEditing={onClose}
      />
      <Field
        label="Shirt number"
        inputMode="numeric"
        maxLength={MAX_NUMBER_LENGTH}
        value={title.number}
        onChangeText={(number) => onChange({ ...title, number })}
        onSubmitEditing={onClose}
      />
      {LINES.map((line, index) => (
        <Field
          key={line.label}
          {...line}
          maxLength={MAX_TITLE_LENGTH}
          value={title.lines[index] ?? ''}
          onChangeText={(text) => setLine(index, text)}
          onSubmitEditing={onClose}
        />
      ))}
    </Dialog>
  );
}
