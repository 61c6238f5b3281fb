import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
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

const TITLES = { rename: 'Rename reel', delete: 'Delete this reel?' };

/** Its steps share one dialog, because iOS cannot show a modal while another is leaving. */
export function ReelMenu({ reel, onClose, onDelete }: Props): ReactElement {
  const [step, setStep] = useState<keyof typeof TITLES | null>(null);
  const [typed, setTyped] = useState(reel.name);
  const { run } = useAction();
  const { data: name, error } = projectNameSchema.safeParse(typed);

  function rename(): void {
    if (name === undefined) return;
    changeReel(reel.id, () => ({ name }));
    onClose();
  }

  function copy(): void {
    const longer = projectNameSchema.safeParse(`${reel.name} (copy)`).data ?? reel.name;
    storeReel({ ...reel, id: newId(), name: longer });
    notify(`“${longer}” is now among your reels.`);
    onClose();
  }

  function erase(): void {
    onClose();
    onDelete?.();
    run(() => deleteReel(reel.id));
  }

  return (
    <Dialog title={step ? TITLES[step] : reel.name} onClose={onClose}>
      {step === null && (
        <View>
          <Row icon={PencilLine} label="Rename" onPress={() => setStep('rename')} />
          <Row icon={Copy} label="Make a copy" onPress={copy} />
          <Row last icon={Trash} label="Delete" colour="danger" onPress={() => setStep('delete')} />
        </View>
      )}
      {step === 'rename' && (
        <>
          <Field
            label="Reel name"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={rename}
            error={error?.issues[0]?.message}
            selectTextOnFocus
            autoFocus
          />
          <Button kind="primary" label="Save" disabled={!!error} onPress={rename} />
        </>
      )}
      {step === 'delete' && (
        <>
          <Text>
            The list “{reel.name}” will be gone for good. Its matches, and the videos you have
            exported, stay where they are.
          </Text>
          <Button kind="danger" icon={Trash} label="Delete reel" onPress={erase} />
          <Button label="Keep it" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
