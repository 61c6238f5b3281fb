import { useFocusEffect, useIsFocused, useRoute, type RouteProp } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Keys } from '../../keys';
import { device } from '../../platform/device';
import { fullScreen } from '../../platform/full-screen';
import { usePlayer } from '../../player';
import { useRoutes, type Routes } from '../../routes';
import { isOpen, useProject } from '../../state/project';
import { useOfferedTags } from '../../state/tags';
import { makeStyles } from '../../theme';
import { Controls, ControlsContext, useControls } from './controls-state';
import { spotlightKeys, watchKeys } from './keys';
import { announceLeftAt } from './left-at';
import { useWatch, useWatchState, WatchContext, WatchSession } from './session';
import { Sheets } from './Sheets';
import { Sideways } from './Sideways';
import { Stage } from './Stage';
import { UprightControls, UprightHeader, UprightMessages } from './Upright';

export function WatchScreen(): ReactElement {
  const clipId = useRoute<RouteProp<Routes, 'Watch'>>().params?.clipId;
  const projectId = useProject((project) => project.id);
  const player = usePlayer(useProject((project) => project.sources));
  const session = useMemo(() => new WatchSession(player, clipId), [player, clipId]);
  const controls = useMemo(() => new Controls(session), [session]);
  useEffect(() => session.start(), [session]);

  useFocusEffect(
    useCallback(() => {
      const allowSleep = device.keepAwake();
      fullScreen?.enter();
      return () => {
        allowSleep();
        fullScreen?.leave();
        if (session.rally && isOpen(projectId)) announceLeftAt(session.rally.id);
      };
    }, [session, projectId]),
  );

  return (
    <WatchContext value={session}>
      <ControlsContext value={controls}>
        <Layout />
        <Sheets />
      </ControlsContext>
    </WatchContext>
  );
}

/** The stage keeps its place in the tree when the phone is turned, so the video plays on. */
function Layout(): ReactElement {
  const styles = useStyles();
  const session = useWatch();
  const controls = useControls();
  const navigation = useRoutes();
  const focused = useIsFocused();
  const offered = useOfferedTags();
  const { width, height } = useWindowDimensions();
  const upright = height >= width;
  const placing = useWatchState(({ spotlight }) => spotlight !== null);
  const empty = useWatchState(({ entries }) => entries.length === 0);

  const actions = placing
    ? spotlightKeys(session, controls)
    : { ...watchKeys(session, controls, empty ? null : offered), leave: () => navigation.goBack() };
  const keys = <Keys withButton={!placing} actions={actions} />;
  return (
    <View
      role="main"
      style={styles.screen}
      onPointerMove={({ nativeEvent }) => controls.notePointer(nativeEvent.pointerType === 'mouse')}
      onPointerDown={({ nativeEvent }) => controls.notePointer(nativeEvent.pointerType === 'mouse')}
    >
      {focused && <StatusBar style="light" hidden={!upright} />}
      {upright && <UprightHeader keys={keys} />}
      <View style={styles.fill}>
        <Stage />
        {upright && <UprightMessages />}
      </View>
      {upright ? <UprightControls offered={offered} /> : <Sideways {...{ offered, keys }} />}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.video },
  fill: { flex: 1 },
}));
