import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { redo, undo, useCanRedo, useCanUndo } from '../state/project';
import { IconButton } from './Button';

interface Props {
  readonly onUndo?: () => void;
  readonly onRedo?: () => void;
}

export function UndoRedo({ onUndo = undo, onRedo = redo }: Props): ReactElement {
  return (
    <>
      <IconButton repeats icon={Undo2} label="Undo" disabled={!useCanUndo()} onPress={onUndo} />
      <IconButton repeats icon={Redo2} label="Redo" disabled={!useCanRedo()} onPress={onRedo} />
    </>
  );
}
