import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { enterProject } from '../../enter-project';
import { startSample } from '../../state/projects';
import { useAction } from '../../use-action';

export function SampleButton({ kind }: { readonly kind: 'outline' | 'quiet' }): ReactElement {
  const { busy, run } = useAction();
  const trySample = (): void => run(() => startSample().then(enterProject));
  return <Button kind={kind} label="Try a sample match" busy={busy} onPress={trySample} />;
}
