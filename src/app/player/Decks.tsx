import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { device } from '../platform/device';
import { makeStyles } from '../theme';
import { DeckView } from './DeckView';
import type { Player, PlayerState, Side } from './player';
import { usePlayerState, usePlayerValue } from './use-player';

interface Props {
  readonly player: Player;
  readonly muted?: boolean;
  /** Each deck's own size and place, where it should not simply fill the parent. */
  readonly styleOf?: (side: Side) => ComponentProps<typeof Animated.View>['style'];
}

/**
 * A browser stops drawing a video that is wholly hidden, and flashes when it is uncovered. So the
 * upper deck is never quite clear nor quite opaque; one level in 255 cannot be seen.
 */
const TRACE = 1 / 255;
const upperOpacity = ({ shown }: PlayerState): number => (shown === 1 ? 1 - TRACE : TRACE);

/** The player's two decks, filling their parent. Their decoders live only while the screen is in front. */
export function Decks({ player, muted, styleOf }: Props): ReactElement {
  const styles = useStyles();
  const focused = useIsFocused();
  const files = usePlayerState(player, (state) => state.files);
  const blank = usePlayerState(player, (state) => state.shown === null);
  const failed = usePlayerState(player, (state) => state.failed);

  useEffect(() => {
    if (!focused) player.pause();
  }, [player, focused]);
  useEffect(() => device.onForegroundChange((front) => front || player.pause()), [player]);

  const opacity = usePlayerValue(player, upperOpacity);
  const upper = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const deck = (side: Side): ReactNode => {
    const file = files[side];
    if (!focused || failed || !file) return null;
    return (
      <Animated.View style={styleOf?.(side) ?? styles.fill}>
        <DeckView key={file.uri} {...{ player, side, file, muted }} />
      </Animated.View>
    );
  };
  return (
    <View aria-hidden style={styles.layer}>
      <View style={styles.layer}>{deck(0)}</View>
      {files[1] && <Animated.View style={[styles.layer, upper]}>{deck(1)}</Animated.View>}
      {blank && <View style={styles.layer} />}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  layer: { position: 'absolute', inset: 0, backgroundColor: colours.video },
  fill: { flex: 1 },
}));
