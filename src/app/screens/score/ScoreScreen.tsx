import ChartColumn from 'lucide-react-native/icons/chart-column';
import FastForward from 'lucide-react-native/icons/fast-forward';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { durationOf } from '../../../core/source';
import { Beside } from '../../components/Beside';
import { IconButton } from '../../components/Button';
import { ProjectScreen } from '../../components/Screen';
import { Tool } from '../../components/Tool';
import { UndoRedo } from '../../components/UndoRedo';
import { Keys, type KeyActions } from '../../keys';
import { playerKeys, PlayerView, Scrubber, Transport, usePlayer } from '../../player';
import { useRoutes } from '../../routes';
import { ScoreboardOverlay } from '../../scoreboard/ScoreboardOverlay';
import { redo, undo, useProject } from '../../state/project';
import { LINE, makeStyles, SPACE, useLayout } from '../../theme';
import { Dialogs } from './Dialogs';
import { EventList } from './EventList';
import { ScoreDock } from './ScoreDock';
import {
  needsCheck,
  ScoreSession,
  ScoreSessionContext,
  useScore,
  useScoreSession,
  useScoreState,
} from './session';
import { useCameraView } from './set-up';
import { ScoreOff, StartingSides } from './Starting';
import { useMissingServes } from './use-missing-serves';

/** On a phone, the picture leaves the rest of the height to the list. */
const PICTURE_SHARE = 0.32;
/** On a narrower screen, that button would cut the title short. Review has it too. */
const ROOM_FOR_STATISTICS = 380;

export function ScoreScreen(): ReactElement {
  const enabled = useProject(({ score }) => score.enabled);
  const sided = useProject(({ score }) => score.nearTeam !== null);
  const view = useCameraView();
  if (!enabled) return <ScoreOff />;
  return view && !sided ? <StartingSides view={view} /> : <ScoreReview />;
}

function ScoreReview(): ReactElement {
  const player = usePlayer(useProject((project) => project.sources));
  const session = useMemo(() => new ScoreSession(player), [player]);
  useEffect(() => session.follow(), [session]);
  useMissingServes();
  const hasRoom = useWindowDimensions().width >= ROOM_FOR_STATISTICS;
  const navigation = useRoutes();
  const actions = (
    <>
      <Keys withButton actions={keysOf(session)} />
      <UndoRedo />
      <IconButton
        icon={Settings2}
        label={i18n.t('Teams and rules')}
        onPress={() => session.show('setUp')}
      />
      {hasRoom && (
        <IconButton
          icon={ChartColumn}
          label={i18n.t('Statistics')}
          onPress={() => navigation.navigate('Stats', undefined, { pop: true })}
        />
      )}
      <IconButton
        icon={MonitorPlay}
        label={i18n.t({ id: 'Preview (of the reel)', message: 'Preview' })}
        onPress={() => navigation.navigate('Preview')}
      />
    </>
  );
  return (
    <ScoreSessionContext value={session}>
      <ProjectScreen
        title={i18n.t({ id: 'Score (of the match)', message: 'Score' })}
        layout="fill"
        actions={actions}
      >
        <Beside player={<Bench />}>
          <EventList />
          <ScoreDock />
        </Beside>
        <Dialogs />
      </ProjectScreen>
    </ScoreSessionContext>
  );
}

function Bench(): ReactElement {
  const styles = useStyles();
  const session = useScoreSession();
  const { player } = session;
  const endsOnly = useScoreState((state) => state.endsOnly);
  const { wide, short } = useLayout();
  const window = useWindowDimensions();
  const { width, height } = player.sources[0];
  const fitted = Math.min((window.width * height) / width, window.height * PICTURE_SHARE);
  const marked = useScore().events.filter((event) => event.kind === 'newSet' || needsCheck(event));
  const durationMs = durationOf(player.sources);
  return (
    <>
      <PlayerView player={player} style={wide ? styles.fill : { height: fitted }}>
        <ScoreboardOverlay player={player} />
      </PlayerView>
      <View style={wide ? styles.oneRow : styles.divided}>
        <View style={[styles.position, wide && styles.fill]}>
          <View style={styles.fill}>
            <Scrubber player={player} label={i18n.t('Position in the match')}>
              {marked.map(({ id, kind, timeMs }) => (
                <View
                  key={id}
                  style={[
                    styles.mark,
                    kind === 'newSet' && styles.setMark,
                    { left: `${Math.min(100, (100 * timeMs) / durationMs)}%` },
                  ]}
                />
              ))}
            </Scrubber>
          </View>
          <Tool
            icon={Plus}
            label={i18n.t({ id: 'Add (an event to the score)', message: 'Add' })}
            onPress={() => session.show('add')}
          />
        </View>
        <View style={wide && (short ? styles.shortTransport : styles.transport)}>
          <Transport player={player} compact={short}>
            <Tool
              icon={FastForward}
              label={i18n.t('Ends only')}
              open={endsOnly}
              onPress={() => session.setEndsOnly(!endsOnly)}
            />
          </Transport>
        </View>
      </View>
    </>
  );
}

const keysOf = (session: ScoreSession): KeyActions => ({
  ...playerKeys(session.player),
  endsOnly: () => session.setEndsOnly(!session.store.getState().endsOnly),
  previousEvent: () => session.step(-1),
  nextEvent: () => session.step(1),
  confirm: () => session.confirm(),
  flip: () => session.flip(),
  pointToA: () => session.give('A'),
  pointToB: () => session.give('B'),
  deleteEvent: () => session.remove(),
  addEvent: () => session.show('add'),
  sideSwitch: () => session.addMark('sideSwitch'),
  newSet: () => session.addMark('newSet'),
  result: () => session.show(session.nearest?.before.setNumber ?? null),
  undo,
  redo,
});

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  position: { flexDirection: 'row', gap: SPACE.s, paddingLeft: SPACE.l, paddingRight: SPACE.s },
  // Beside the list, the controls share one row and leave the height to the picture.
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  transport: { minWidth: 350 },
  shortTransport: { minWidth: 250 },
  divided: { borderBottomWidth: LINE.thin, borderColor: colours.line },
  mark: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    width: LINE.thick,
    backgroundColor: colours.flagText,
  },
  setMark: { top: 0, bottom: 0, backgroundColor: colours.text },
}));
