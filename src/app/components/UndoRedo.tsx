import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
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
      <IconButton repeats icon={Undo2} label="Undo" disabled={!useCanUndo()} onPress={onUndo} />
      {withRedo && (
        <IconButton repeats icon={Redo2} label="Redo" disabled={!canRedo} onPress={onRedo} />
      )}
    </>
  );
}
