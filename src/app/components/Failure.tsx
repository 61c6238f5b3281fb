import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { hasCode } from '../../core/errors';
import { i18n } from '../../core/i18n';
import { startAt } from '../routes';
import { explain } from '../state/notices';
import { Button } from './Button';
import { Notice } from './Notice';

/** Why work on the open project failed, with the way to Relink if its recording has gone. */
export function Failure({ error }: { readonly error: unknown }): ReactElement {
  return (
    <Notice tone="error" message={explain(error)}>
      {hasCode(error, 'sourceMissing') && (
        <Button icon={Link} label={i18n.t('Relink')} onPress={() => startAt('Relink')} />
      )}
    </Notice>
  );
}
