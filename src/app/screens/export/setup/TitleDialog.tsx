import type { ReactElement } from 'react';
import { i18n } from '../../../../core/i18n';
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

const lineFields = (): { label: string; placeholder: string }[] => [
  { label: i18n.t('Team or result'), placeholder: i18n.t('Riverside Owls U16') },
  { label: i18n.t('One more line'), placeholder: i18n.t('Outside hitter, class of 2029') },
];

export function TitleDialog({ title, onChange, onClose }: Props): ReactElement {
  const setLine = (index: number, text: string): void =>
    onChange({
      ...title,
      lines: lineFields().map((_, n) => (n === index ? text : (title.lines[n] ?? ''))),
    });
  return (
    <Dialog
      side
      title={i18n.t('Title card')}
      onClose={onClose}
      footer={<Button kind="primary" label={i18n.t('Done')} onPress={onClose} />}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label={i18n.t('Name or title')}
        maxLength={MAX_TITLE_LENGTH}
        value={title.heading}
        onChangeText={(heading) => onChange({ ...title, heading })}
        onSubmitEditing={onClose}
      />
      <Field
        label={i18n.t('Shirt number')}
        inputMode="numeric"
        maxLength={MAX_NUMBER_LENGTH}
        value={title.number}
        onChangeText={(number) => onChange({ ...title, number })}
        onSubmitEditing={onClose}
      />
      {lineFields().map((line, index) => (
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
