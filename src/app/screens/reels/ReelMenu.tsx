import type { ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import type { SavedReel } from '../../../core/saved-reels/saved-reel';
import { ItemMenu } from '../../components/ItemMenu';
import { changeReel, deleteReel, duplicateReel } from '../../state/reels';

interface Props {
  readonly reel: SavedReel;
  readonly onClose: () => void;
  /** Called just before the reel goes. */
  readonly onDelete?: () => void;
}

export const ReelMenu = ({ reel, onClose, onDelete }: Props): ReactElement => (
  <ItemMenu
    name={reel.name}
    rename={{
      title: i18n.t('Rename reel'),
      label: i18n.t('Reel name'),
      act: async (name) => changeReel(reel.id, () => ({ name })),
    }}
    duplicate={{ act: async () => duplicateReel(reel) }}
    erase={{
      title: i18n.t('Delete this reel?'),
      warning: i18n.t(
        'The list “{name}” will be gone for good. Its matches, and the videos you have exported, stay where they are.',
        { name: reel.name },
      ),
      label: i18n.t('Delete reel'),
      act() {
        onDelete?.();
        return deleteReel(reel.id);
      },
    }}
    onClose={onClose}
  />
);
