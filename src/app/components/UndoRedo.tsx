import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { i18n } from '../../core/i18n';
import { redo, undo, useCanRedo, useCanUndo } from '../state/project';
import { IconButton } from './Button';

interface Props {
  /** False where Redo is kept in a menu. */
  readonly withRedo?: boolean;
  readonly onUndo?: () => void;
  readonly onRedo?: () => void;
}

export function UndoRedo({ withRedo = true, onUndo = undo, onRedo = redo }: Props): ReactElement {
  const canRedo = useCanRedo();
  return (
    <>
      <IconButton
        repeats
        icon={Undo2}
        label={i18n.t('Undo')}
        disabled={!useCanUndo()}
        onPress={onUndo}
      />
      {withRedo && (
        <IconButton
          repeats
          icon={Redo2}
          label={i18n.t('Redo')}
          disabled={!canRedo}
          onPress={onRedo}
        />
      )}
    </>
  );
}
