import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Keys, type KeyActions } from '../../keys';
import { playerKeys, usePlayer } from '../../player';
import { useRoutes, type Navigation } from '../../routes';
import { useProject } from '../../state/project';
import { NoteDialog } from '../../tags';
import { makeStyles } from '../../theme';
import { ZOOM_STEP } from '../../timeline/viewport';
import { ShareRally } from '../export/ShareRally';
import * as edits from './edits';
import { Header, More } from './Header';
import { useReviewLayout } from './layout';
import { Session } from './session';
import { Side } from './Side';
import { Stage } from './Stage';
import { markEdge } from './trims';
import { SessionContext, useSession, useSessionState } from './use-session';

/** On a sideways phone the header tops the list, which leaves the whole height to the picture. */
export function ReviewScreen(): ReactElement {
  const styles = useStyles();
  const player = usePlayer(useProject((project) => project.sources));
  const session = useMemo(() => new Session(player), [player]);
  useEffect(() => session.follow(), [session]);
  const navigation = useRoutes();
  const layout = useReviewLayout(player.sources[0]);
  const { shape, sideWidth } = layout;
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  const header = (
    <Header roomy={shape === 'laptop'}>
      <Keys withButton actions={keysOf(session, navigation)} />
    </Header>
  );
  return (
    <SessionContext value={session}>
      <View role="main" style={[styles.screen, safe]}>
        {shape !== 'sideways' && header}
        <View style={[styles.fill, styles[shape]]}>
          <Stage layout={layout} />
          <View style={shape === 'upright' ? styles.fill : { width: sideWidth }}>
            {shape === 'sideways' && header}
            <Side layout={layout} />
          </View>
        </View>
      </View>
      <Dialogs withRedo={shape !== 'laptop'} />
    </SessionContext>
  );
}

function Dialogs({ withRedo }: { readonly withRedo: boolean }): ReactElement | null {
  const session = useSession();
  const dialog = useSessionState((state) => state.dialog);
  const close = (): void => session.showDialog(null);
  if (!dialog) return null;
  if (dialog.kind === 'more') return <More withRedo={withRedo} onClose={close} />;
  const ForClip = dialog.kind === 'share' ? ShareRally : NoteDialog;
  return <ForClip clipId={dialog.clipId} onClose={close} />;
}

const keysOf = (session: Session, navigation: Navigation): KeyActions => ({
  ...playerKeys(session.player),
  previous: () => session.step(-1),
  next: () => session.step(1),
  replay: () => session.replay(),
  watch: () => navigation.navigate('Watch', { clipId: session.selected?.id }),
  zoomIn: () => session.viewport.zoom(ZOOM_STEP),
  zoomOut: () => session.viewport.zoom(1 / ZOOM_STEP),
  confirm: () => edits.confirm(session, () => navigation.navigate('Preview')),
  markIn: () => markEdge(session, 'start'),
  markOut: () => markEdge(session, 'end'),
  split: () => edits.splitAtPlayhead(session),
  add: () => edits.addAtPlayhead(session),
  remove: () => edits.toggleRemoved(session),
  leaveOut: () => edits.toggleLeftOut(session),
  star: () => edits.toggleStar(session),
  tag: () => session.togglePanel('tags'),
  note: () => edits.openForSelected(session, 'note'),
  undo: () => edits.undoEdit(session),
  redo: () => edits.redoEdit(session),
});

const useStyles = makeStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  fill: { flex: 1 },
  upright: {},
  // Back stays in the top left corner, and the main button falls under the right thumb.
  sideways: { flexDirection: 'row-reverse' },
  laptop: { flexDirection: 'row' },
}));
