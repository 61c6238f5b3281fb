import type { ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FilterPanel } from '../../filter';
import { addTagTo } from '../../state/tags';
import { NoteDialog, TagDialog } from '../../tags';
import { ShareRally } from '../export/ShareRally';
import { useControls } from './controls-state';
import { useWatch, useWatchState } from './session';

/** Whichever dialog Watch is waiting for. */
export function Sheets(): ReactElement | null {
  const session = useWatch();
  const controls = useControls();
  const sheet = useWatchState((state) => state.sheet);
  if (!sheet) return null;
  const { kind, clipId } = sheet;
  const close = (): void => session.release();
  switch (kind) {
    case 'note':
      return <NoteDialog clipId={clipId} onClose={close} />;
    case 'share':
      return <ShareRally clipId={clipId} onClose={close} />;
    case 'filter':
      return (
        <Dialog
          title={i18n.t('Which rallies?')}
          footer={
            <Button
              kind="primary"
              label={i18n.t({ id: 'Watch (play in full screen)', message: 'Watch' })}
              onPress={close}
            />
          }
          onClose={close}
        >
          <FilterPanel onLeave={close} />
        </Dialog>
      );
    default:
      return (
        <TagDialog
          kind={kind}
          onSubmit={(tag) => addTagTo(clipId, tag) && controls.noteTag(tag)}
          onClose={close}
        />
      );
  }
}
