import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { UndoRedo } from '../../components/UndoRedo';
import { analyseProject } from '../../enter-project';
import { useRoutes } from '../../routes';
import { BestMinutes } from './BestMinutes';
import { redoEdit, undoEdit } from './edits';
import { useSession } from './session';

/** The menu and Best minutes share a dialog: iOS cannot show a modal while another is leaving. */
export function HeaderActions(): ReactElement {
  const session = useSession();
  const navigation = useRoutes();
  const [dialog, setDialog] = useState<'more' | 'highlights' | null>(null);
  const close = (): void => setDialog(null);
  const go = (onward: () => void) => (): void => {
    close();
    onward();
  };
  const more = (): void => {
    session.player.pause();
    setDialog('more');
  };
  return (
    <>
      <UndoRedo onUndo={() => undoEdit(session)} onRedo={() => redoEdit(session)} />
      <IconButton icon={EllipsisVertical} label="More" onPress={more} />
      {dialog && (
        <Dialog title={dialog === 'more' ? 'More' : 'Best minutes'} onClose={close}>
          {dialog === 'highlights' ? (
            <BestMinutes onClose={close} />
          ) : (
            <View>
              <Row
                icon={Trophy}
                label="Best minutes"
                hint="A short reel of the best rallies."
                onPress={() => setDialog('highlights')}
              />
              <Row
                icon={MoveHorizontal}
                label="Change the game range"
                hint="Also ignored sections, and which court is yours."
                onPress={go(() => navigation.navigate('GameRange'))}
              />
              <Row
                icon={RefreshCw}
                label="Analyse again"
                hint="Keeps the clips that you checked or edited."
                onPress={go(analyseProject)}
              />
            </View>
          )}
        </Dialog>
      )}
    </>
  );
}
