import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Size } from '../../core/geometry';
import { convertAdvice } from '../../core/messages/recording-notes';
import { VERTICAL_ASPECT } from '../../core/reel/size';
import { piecesOf } from '../../core/source';
import { Button } from '../components/Button';
import { Pressable } from '../components/Pressable';
import { Text } from '../components/Text';
import { device } from '../platform/device';
import { useRoutes } from '../routes';
import { makeStyles, SPACE } from '../theme';
import { DeckView } from './DeckView';
import type { Player, PlayerState } from './player';
import { usePlayerState, usePlayerValue } from './use-player';

interface Props {
  readonly player: Player;
  /** Shows a 9:16 window, whose centre at each moment is this share of the picture's width. */
  readonly centreAt?: (timeMs: number) => number;
  readonly style?: StyleProp<ViewStyle>;
  /** Laid exactly over what is shown of the picture. */
  readonly children?: ReactNode;
}

/**
 * A browser stops drawing a video that is wholly hidden, and flashes when it is uncovered. So the
 * upper deck is never quite clear nor quite opaque; one level in 255 cannot be seen.
 */
const TRACE = 1 / 255;
const upperOpacity = ({ shown }: PlayerState): number => (shown === 1 ? 1 - TRACE : TRACE);

/** The picture, fitted on black. Its decoders live only while its screen is the one in front. */
export function PlayerView({ player, centreAt, style, children }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useRoutes();
  const focused = useIsFocused();
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const files = usePlayerState(player, (state) => state.files);
  const blank = usePlayerState(player, (state) => state.shown === null);
  const failed = usePlayerState(player, (state) => state.failed);

  useEffect(() => {
    if (!focused) player.pause();
  }, [player, focused]);
  useEffect(() => device.onForegroundChange((front) => front || player.pause()), [player]);

  const sourceAspect = player.sources[0].width / player.sources[0].height;
  const aspect = centreAt ? VERTICAL_ASPECT : sourceAspect;
  const height = Math.min(room.height, room.width / aspect);
  const [width, fullWidth] = [height * aspect, height * sourceAspect];

  const centre = usePlayerValue(
    player,
    useCallback(({ timeMs }) => centreAt?.(timeMs) ?? 0.5, [centreAt]),
  );
  const panned = useAnimatedStyle(() => ({
    transform: [{ translateX: width / 2 - centre.get() * fullWidth }],
  }));
  const opacity = usePlayerValue(player, upperOpacity);
  const upper = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const [piece] = piecesOf(player.sources, { startMs: player.timeMs, endMs: player.timeMs + 1 });
  const failedFile = piece?.file ?? player.sources[0];

  const deck = (side: 0 | 1): ReactNode => {
    const file = files[side];
    return focused && !failed && file && <DeckView key={file.uri} {...{ player, side, file }} />;
  };
  return (
    <View style={[styles.room, style]} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View testID="picture" style={[styles.picture, { width, height }]}>
        <Animated.View aria-hidden style={[{ width: fullWidth, height }, panned]}>
          <View style={styles.layer}>{deck(0)}</View>
          {files[1] && <Animated.View style={[styles.layer, upper]}>{deck(1)}</Animated.View>}
        </Animated.View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => player.toggle()}
          style={[styles.cover, blank && styles.black]}
        />
        {children}
      </View>
      {failed && (
        <View role="alert" style={styles.failure}>
          <Text colour="onVideo" style={styles.centred}>
            The recording cannot be played here. It may be damaged at this point, or have been
            moved.
          </Text>
          <Text variant="caption" colour="onVideo" style={styles.centred}>
            {convertAdvice(failedFile.name)}
          </Text>
          <View style={styles.remedies}>
            <Button label="Try again" style={styles.remedy} onPress={() => player.retry()} />
            <Button
              label="Find the file"
              style={styles.remedy}
              onPress={() => navigation.navigate('Relink')}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  room: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.video,
  },
  picture: { position: 'absolute', overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, backgroundColor: colours.video },
  cover: { position: 'absolute', inset: 0 },
  black: { backgroundColor: colours.video },
  failure: { alignItems: 'center', gap: SPACE.s, padding: SPACE.s },
  centred: { textAlign: 'center' },
  remedies: { flexDirection: 'row', gap: SPACE.s },
  remedy: { backgroundColor: colours.surface },
}));
