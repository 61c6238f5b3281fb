import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { projectNameSchema } from '../../../core/project';
import type { SavedReel } from '../../../core/saved-reels/saved-reel';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { newId } from '../../state/ids';
import { notify } from '../../state/notices';
import { changeReel, deleteReel, storeReel } from '../../state/reels';
import { useAction } from '../../use-action';

interface Props {
  readonly reel: SavedReel;
  readonly onClose: () => void;
  /** Called just before the reel goes. */
  readonly onDelete?: () => void;
}

/** Its steps share one dialog, because iOS cannot show a modal while another is leaving. */
export function ReelMenu({ reel, onClose, onDelete }: Props): ReactElement {
  const [step, setStep] = useState<'rename' | 'delete' | null>(null);
  const [typed, setTyped] = useState(reel.name);
  const { run } = useAction();
  const { data: name, error } = projectNameSchema.safeParse(typed);

  function rename(): void {
    if (name === undefined) return;
    changeReel(reel.id, () => ({ name }));
    onClose();
  }

  function copy(): void {
    const longer =
      projectNameSchema.safeParse(i18n.t('{name} (copy)', { name: reel.name })).data ?? reel.name;
    storeReel({ ...reel, id: newId(), name: longer });
    notify(i18n.t('“{name}” is now among your reels.', { name: longer }));
    onClose();
  }

  function erase(): void {
    onClose();
    onDelete?.();
    run(() => deleteReel(reel.id));
  }

  const titles = { rename: i18n.t('Rename reel'), delete: i18n.t('Delete this reel?') };
  return (
    <Dialog title={step ? titles[step] : reel.name} onClose={onClose}>
      {step === null && (
        <View>
          <Row icon={PencilLine} label={i18n.t('Rename')} onPress={() => setStep('rename')} />
          <Row icon={Copy} label={i18n.t('Make a copy')} onPress={copy} />
          <Row
            last
            icon={Trash}
            label={i18n.t('Delete')}
            colour="danger"
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      {step === 'rename' && (
        <>
          <Field
            label={i18n.t('Reel name')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={rename}
            error={error?.issues[0]?.message}
            selectTextOnFocus
            autoFocus
          />
          <Button kind="primary" label={i18n.t('Save')} disabled={!!error} onPress={rename} />
        </>
      )}
      {step === 'delete' && (
        <>
          <Text>
            {i18n.t(
              'The list “{name}” will be gone for good. Its matches, and the videos you have exported, stay where they are.',
              { name: reel.name },
            )}
          </Text>
          <Button kind="danger" icon={Trash} label={i18n.t('Delete reel')} onPress={erase} />
          <Button label={i18n.t('Keep it')} onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
