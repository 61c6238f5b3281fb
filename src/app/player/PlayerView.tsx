import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Size } from '../../core/geometry';
import { VERTICAL_ASPECT } from '../../core/reel/size';
import { Pressable } from '../components/Pressable';
import { makeStyles } from '../theme';
import { Decks } from './Decks';
import type { Player } from './player';
import { PlayerFailure } from './PlayerFailure';
import { usePlayerValue } from './use-player';

interface Props {
  readonly player: Player;
  /** Shows a 9:16 window, whose centre at each moment is this share of the picture's width. */
  readonly centreAt?: (timeMs: number) => number;
  readonly style?: StyleProp<ViewStyle>;
  /** Laid exactly over what is shown of the picture. */
  readonly children?: ReactNode;
}

/** The picture, fitted on black. A tap on it plays or pauses. */
export function PlayerView({ player, centreAt, style, children }: Props): ReactElement {
  const styles = useStyles();
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });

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

  return (
    <View style={[styles.room, style]} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View testID="picture" style={[styles.picture, { width, height }]}>
        <Animated.View style={[{ width: fullWidth, height }, panned]}>
          <Decks player={player} />
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={() => player.toggle()} style={styles.cover} />
        {children}
      </View>
      <PlayerFailure player={player} />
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
  cover: { position: 'absolute', inset: 0 },
}));
