import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import { Button } from '../../components/Button';
import type { Target } from '../../platform/contract';
import { outputs } from '../../platform/outputs';
import { useAction } from '../../use-action';
import { useLoaded } from '../../use-loaded';

const canShare = (): Promise<boolean> => outputs.canShare();

/** Whether one share sheet can take this many files; undefined until that is known. */
export function useCanShare(count: number): boolean | undefined {
  const hasSheet = useLoaded(canShare);
  return hasSheet && (count === 1 || !!outputs.shareAll);
}

interface Props {
  readonly targets: readonly Target[];
}

export function ShareButton({ targets, label }: Props & { readonly label: string }): ReactElement {
  const { busy, run } = useAction();
  const [first, second] = targets;
  const share = async (): Promise<void> =>
    second ? outputs.shareAll?.(targets) : first && outputs.share(first);
  return (
    <Button
      kind="primary"
      icon={Share}
      label={label}
      disabled={busy || !first}
      onPress={() => run(share)}
    />
  );
}

export function SaveButton(props: {
  readonly primary: boolean;
  /** Null while there is nothing to save yet. */
  readonly save: (() => Promise<unknown>) | null;
}): ReactElement {
  const { primary, save } = props;
  const { busy, run } = useAction();
  return (
    <Button
      kind={primary ? 'primary' : 'outline'}
      icon={Download}
      label={i18n.t('Save')}
      disabled={busy || !save}
      onPress={() => save && run(save)}
    />
  );
}

/** Shows only on a phone that needs no permission for it. */
export function GalleryButton({ targets }: Props): ReactElement | null {
  const { busy, run } = useAction();
  const [saved, setSaved] = useState(false);
  const { saveToGallery } = outputs;
  if (!saveToGallery) return null;
  return (
    <Button
      icon={Images}
      label={saved ? i18n.t('Saved to your gallery') : i18n.t('Save to gallery')}
      busy={busy}
      disabled={saved || !targets.length}
      onPress={() => run(() => saveToGallery(targets).then(() => setSaved(true)))}
    />
  );
}
