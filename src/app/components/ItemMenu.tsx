import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../core/i18n';
import { projectNameSchema } from '../../core/project';
import { explain, notify } from '../state/notices';
import { useAction } from '../use-action';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { Notice } from './Notice';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  readonly name: string;
  readonly rename: {
    readonly title: string;
    readonly label: string;
    readonly act: (name: string) => Promise<unknown>;
  };
  readonly duplicate: {
    readonly hint?: string;
    /** Resolves to the copy. */
    readonly act: () => Promise<{ readonly name: string }>;
  };
  readonly erase: {
    readonly title: string;
    readonly warning: string;
    readonly label: string;
    readonly act: () => Promise<unknown>;
  };
  readonly onClose: () => void;
}

/**
 * Renames, duplicates or deletes a project or a saved reel. Its steps share one dialog, because iOS
 * cannot show a modal while another is leaving.
 */
export function ItemMenu({ name, rename, duplicate, erase, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'erase'>('menu');
  const [typed, setTyped] = useState(name);
  const [failure, setFailure] = useState<string | null>(null);
  const { busy, run } = useAction((error) => setFailure(explain(error)));

  const checked = projectNameSchema.safeParse(typed);
  const saveName = (): void => {
    if (checked.success) run(() => rename.act(checked.data).then(onClose));
  };
  const addCopy = async (): Promise<void> => {
    const copy = await duplicate.act();
    onClose();
    notify(i18n.t('Added “{name}”.', { name: copy.name }));
  };
  const titles = { menu: name, rename: rename.title, erase: erase.title };
  return (
    <Dialog title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <View>
          <Row icon={PencilLine} label={i18n.t('Rename')} onPress={() => setStep('rename')} />
          <Row
            icon={Copy}
            label={i18n.t({ id: 'Duplicate (make a copy)', message: 'Duplicate' })}
            hint={duplicate.hint}
            disabled={busy}
            onPress={() => run(addCopy)}
          />
          <Row
            last
            icon={Trash}
            label={i18n.t('Delete')}
            colour="danger"
            onPress={() => setStep('erase')}
          />
        </View>
      )}
      {step === 'rename' && (
        <>
          <Field
            autoFocus
            selectTextOnFocus
            label={rename.label}
            value={typed}
            error={checked.error?.issues[0]?.message}
            onChangeText={setTyped}
            onSubmitEditing={saveName}
          />
          <Button
            kind="primary"
            label={i18n.t('Save')}
            busy={busy}
            disabled={!checked.success}
            onPress={saveName}
          />
        </>
      )}
      {step === 'erase' && (
        <>
          <Text>{erase.warning}</Text>
          <Button
            kind="danger"
            icon={Trash}
            label={erase.label}
            busy={busy}
            onPress={() => run(() => erase.act().then(onClose))}
          />
          <Button label={i18n.t('Keep it')} onPress={onClose} />
        </>
      )}
      {failure && <Notice tone="error" message={failure} />}
    </Dialog>
  );
}
