import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Beside } from '../../components/Beside';
import { ProjectScreen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { Tool } from '../../components/Tool';
import { Keys, type KeyActions } from '../../keys';
import { playerKeys, PlayerView, Transport, usePlayer } from '../../player';
import { useRoutes } from '../../routes';
import { useProject } from '../../state/project';
import { LINE, makeStyles, SPACE, useLayout } from '../../theme';
import { AnalysisNotes } from './AnalysisNotes';
import { ClipList } from './ClipList';
import { ClipDock, DoneDock, ReelBar } from './Dock';
import { EditPanel } from './EditPanel';
import * as edits from './edits';
import { HeaderActions } from './HeaderActions';
import { LengthPanel } from './LengthPanel';
import { NoRallies } from './NoRallies';
import { Session, SessionContext, useSession, useSessionState } from './session';
import { Overview, ZOOM_STEP } from './timeline/Overview';
import { Strip } from './timeline/Strip';
import { markEdge } from './trims';

/** On a phone, the picture leaves the rest of the height to the timeline and the list. */
const PICTURE_SHARE = 0.28;
/** Below this height, counted in text of the usual size, the whole timeline would crowd out the list. */
const CRAMPED_HEIGHT = 700;

export function ReviewScreen(): ReactElement {
  const player = usePlayer(useProject((project) => project.sources));
  const session = useMemo(() => new Session(player), [player]);
  useEffect(() => session.follow(), [session]);
  const navigation = useRoutes();
  const { wide, short } = useLayout();
  const roomy = wide && !short;
  const actions = (
    <>
      <Keys withButton actions={keysOf(session, () => navigation.navigate('Preview'))} />
      <HeaderActions />
    </>
  );
  return (
    <SessionContext value={session}>
      <ProjectScreen title="Review" layout="fill" actions={actions}>
        <Beside player={<Bench roomy={roomy} />}>
          <Side roomy={roomy} />
        </Beside>
      </ProjectScreen>
    </SessionContext>
  );
}

/** The picture and the timeline. Where there is room, the clip's tools stay open beneath them. */
function Bench({ roomy }: { readonly roomy: boolean }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { player } = session;
  const { wide } = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const usable = window.height - insets.top - insets.bottom;
  const cramped = !wide && usable / window.fontScale < CRAMPED_HEIGHT;
  const editing = useSessionState((state) => state.panel === 'edit');
  const { width, height } = player.sources[0];
  const fitted = Math.min((window.width * height) / width, usable * PICTURE_SHARE);
  return (
    <>
      <PlayerView player={player} style={wide ? styles.fill : { height: fitted }} />
      <Transport player={player}>
        <Tool icon={Plus} label="Add rally" onPress={() => edits.addAtPlayhead(session)} />
      </Transport>
      {(!cramped || editing) && <Strip roomy={roomy} />}
      {!(cramped && editing) && <Overview zooms={!cramped} />}
      {roomy && <EditPanel />}
    </>
  );
}

function Side({ roomy }: { readonly roomy: boolean }): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  const panel = useSessionState((state) => state.panel);
  const empty = useProject(({ clips }) => clips.length === 0);
  if (empty && panel !== 'length') {
    return (
      <>
        <NoRallies />
        <ReelBar />
      </>
    );
  }
  return (
    <>
      {(roomy || panel === 'list') && (
        <AnalysisNotes roomy={roomy}>
          <ClipList />
        </AnalysisNotes>
      )}
      {!roomy && panel !== 'list' && (
        <ScrollView style={[styles.fill, !wide && styles.divided]}>
          {panel === 'edit' ? <EditPanel /> : <LengthPanel />}
          {panel === 'edit' && (
            <Caption style={styles.hint}>
              Remove what is not a rally. Leave out a dull rally, and its point still counts.
            </Caption>
          )}
        </ScrollView>
      )}
      {!roomy && panel === 'length' ? <DoneDock /> : <ClipDock withEdit={!roomy} />}
      {roomy && panel === 'length' && (
        <View style={styles.divided}>
          <LengthPanel />
        </View>
      )}
      <ReelBar />
    </>
  );
}

const keysOf = (session: Session, preview: () => void): KeyActions => ({
  ...playerKeys(session.player),
  previous: () => session.step(-1),
  next: () => session.step(1),
  replay: () => session.replay(),
  zoomIn: () => session.zoom(ZOOM_STEP),
  zoomOut: () => session.zoom(1 / ZOOM_STEP),
  confirm: () => edits.confirm(session, preview),
  markIn: () => markEdge(session, 'start'),
  markOut: () => markEdge(session, 'end'),
  split: () => edits.splitAtPlayhead(session),
  add: () => edits.addAtPlayhead(session),
  remove: () => edits.toggleRemoved(session),
  leaveOut: () => edits.toggleLeftOut(session),
  star: () => edits.toggleStar(session),
  undo: () => edits.undoEdit(session),
  redo: () => edits.redoEdit(session),
});

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  hint: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s, textAlign: 'center' },
  divided: { borderTopWidth: LINE.thin, borderColor: colours.line },
}));
