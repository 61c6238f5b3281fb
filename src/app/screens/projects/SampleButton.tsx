import type { ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import { Button } from '../../components/Button';
import { enterProject } from '../../enter-project';
import { startSample } from '../../state/projects';
import { useAction } from '../../use-action';

export function SampleButton({ kind }: { readonly kind: 'outline' | 'quiet' }): ReactElement {
  const { busy, run } = useAction();
  const trySample = (): void => run(() => startSample().then(enterProject));
  return (
    <Button kind={kind} label={i18n.t('Try a sample match')} busy={busy} onPress={trySample} />
  );
}
