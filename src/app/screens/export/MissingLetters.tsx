import type { ReactElement } from 'react';
import type { ReelSpec } from '../../../core/reel/spec';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';

interface Props {
  /** Which letters of which words cannot be drawn. */
  readonly message: string;
  readonly spec: ReelSpec;
  readonly onExport: (spec: ReelSpec) => void;
  readonly onClose: () => void;
}

/** Asked before words are burned in that would show boxes for some letters. */
export function MissingLetters({ message, spec, onExport, onClose }: Props): ReactElement {
  const parts = spec.parts.filter(({ kind }) => kind !== 'card');
  const isOnlyScore = !spec.captions && parts.length === spec.parts.length;
  return (
    <Dialog title="Some letters cannot be drawn" onClose={onClose}>
      <Text>{message}</Text>
      <Button
        kind="primary"
        label={isOnlyScore ? 'Export without the score' : 'Export without any words'}
        onPress={() => onExport({ ...spec, parts, scoreboard: false, captions: false })}
      />
      <Button label="Export anyway" onPress={() => onExport(spec)} />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
