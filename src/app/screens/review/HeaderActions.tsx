import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { useRoutes } from '../../routes';
import { useCanRedo, useCanUndo } from '../../state/project';
import { redoEdit, undoEdit } from './edits';
import { HighlightsDialog } from './HighlightsDialog';
import { useSession } from './session';

export function HeaderActions(): ReactElement {
  const session = useSession();
  const navigation = useRoutes();
  const [dialog, setDialog] = useState<'more' | 'highlights' | null>(null);
  const close = (): void => setDialog(null);
  const go = (screen: 'GameRange' | 'Analysis') => (): void => {
    close();
    navigation.navigate(screen);
  };
  const more = (): void => {
    session.player.pause();
    setDialog('more');
  };
  return (
    <>
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!useCanUndo()}
        onPress={() => undoEdit(session)}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        disabled={!useCanRedo()}
        onPress={() => redoEdit(session)}
      />
      <IconButton icon={EllipsisVertical} label="More" onPress={more} />
      {dialog === 'more' && (
        <Dialog title="More" onClose={close}>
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
              onPress={go('GameRange')}
            />
            <Row
              icon={RefreshCw}
              label="Analyse again"
              hint="Keeps the clips that you checked or edited."
              onPress={go('Analysis')}
            />
          </View>
        </Dialog>
      )}
      {dialog === 'highlights' && <HighlightsDialog onClose={close} />}
    </>
  );
}
