import type { ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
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
    <Dialog title={i18n.t('Some letters cannot be drawn')} onClose={onClose}>
      <Text>{message}</Text>
      <Button
        kind="primary"
        label={
          isOnlyScore ? i18n.t('Export without the score') : i18n.t('Export without any words')
        }
        onPress={() => onExport({ ...spec, parts, scoreboard: false, captions: false })}
      />
      <Button label={i18n.t('Export anyway')} onPress={() => onExport(spec)} />
      <Button label={i18n.t('Cancel')} onPress={onClose} />
    </Dialog>
  );
}
