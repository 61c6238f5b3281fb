import { useEffect, useRef, type ReactElement } from 'react';
import { View, type HostInstance } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { listenForWheel } from '../../platform/wheel';
import { Decks, PlayerFailure } from '../../player';
import { makeStyles } from '../../theme';
import { useControls } from './controls-state';
import { Rings } from './Rings';
import { useWatch, useWatchState } from './session';
import { useStageGestures } from './use-stage-gestures';

/** The picture on black, filling its parent, with the gestures that act on it. */
export function Stage(): ReactElement {
  const styles = useStyles();
  const { player } = useWatch();
  const { viewport } = useControls();
  const empty = useWatchState(({ entries }) => entries.length === 0);
  const over = useWatchState(({ ended, spotlight }) => ended && !spotlight);
  const room = useStore(viewport.store, (state) => state.room);
  const size = viewport.sizeIn(room);

  const pull = useSharedValue(0);
  const gesture = useStageGestures(pull);
  const view = useSharedValue(viewport.store.getState());
  useEffect(() => viewport.store.subscribe((state) => view.set(state)), [viewport, view]);
  const placed = useAnimatedStyle(() => {
    const { zoom, centre } = view.get();
    return {
      transform: [
        { translateX: (0.5 - centre.x) * size.width * zoom + pull.get() },
        { translateY: (0.5 - centre.y) * size.height * zoom },
        { scale: zoom },
      ],
    };
  });

  const surface = useRef<HostInstance>(null);
  useEffect(() => {
    if (!surface.current) return;
    return listenForWheel?.(surface.current, ({ x, y, zoom, slide }) => {
      viewport.panBy(-slide, 0);
      viewport.zoomBy(zoom, { x, y });
    });
  }, [viewport]);

  return (
    <View
      ref={surface}
      style={styles.room}
      onLayout={({ nativeEvent }) => viewport.resize(nativeEvent.layout)}
    >
      <Animated.View testID="picture" style={[styles.picture, size, placed]}>
        {!empty && <Decks player={player} />}
        <Rings picture={size} />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View testID="stage" collapsable={false} style={[styles.cover, over && styles.dimmed]} />
      </GestureDetector>
      <PlayerFailure player={player} />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  room: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.video,
  },
  picture: { position: 'absolute' },
  dimmed: { backgroundColor: colours.scrim },
  cover: { position: 'absolute', inset: 0 },
}));
