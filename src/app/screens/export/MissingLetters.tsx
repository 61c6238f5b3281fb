import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';

interface Props {
  /** Which letters of which name cannot be drawn. */
  readonly message: string;
  readonly onExport: (withScoreboard: boolean) => void;
  readonly onClose: () => void;
}

/** Asked before a scoreboard is burned in that would show boxes for some letters. */
export function MissingLetters({ message, onExport, onClose }: Props): ReactElement {
  return (
    <Dialog title="A team’s name cannot be drawn" onClose={onClose}>
      <Text>{message}</Text>
      <Button kind="primary" label="Export without the score" onPress={() => onExport(false)} />
      <Button label="Export anyway" onPress={() => onExport(true)} />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
