import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Target } from '../../platform/contract';
import { outputs } from '../../platform/outputs';
import { connectDeck } from '../../player/connect-deck';
import type { DeckEvents } from '../../player/deck';
import { makeStyles } from '../../theme';
import { useLoaded } from '../../use-loaded';

interface Props {
  readonly target: Target;
  readonly style?: StyleProp<ViewStyle>;
}

const ignore = (): void => undefined;
const UNHEARD: DeckEvents = {
  onSettled: ignore,
  onTime: ignore,
  onEnded: ignore,
  onInterrupted: ignore,
  onFailed: ignore,
};

/** Plays a written file in the system's own player, as whoever it is sent to will see it. */
export function FilePlayer({ target, style }: Props): ReactElement {
  const styles = useStyles();
  const focused = useIsFocused();
  const url = useLoaded(
    useCallback(
      async (signal: AbortSignal) => outputs.playableUrl?.(target, signal) ?? target.uri,
      [target],
    ),
  );
  return (
    <View testID="finished-reel" style={[styles.room, style]}>
      {url && focused && <Playing key={url} url={url} />}
    </View>
  );
}

function Playing({ url }: { readonly url: string }): ReactElement {
  const styles = useStyles();
  const video = useVideoPlayer(url);
  const view = useRef<VideoView>(null);
  // A deck copes with a browser that refuses to play, and frees the decoder at the end.
  useEffect(() => {
    if (!view.current) return;
    const deck = connectDeck(video, view.current, UNHEARD, 0);
    deck.play(1);
    return () => deck.disconnect();
  }, [video]);
  return (
    <VideoView
      ref={view}
      player={video}
      nativeControls
      contentFit="contain"
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

const useStyles = makeStyles((colours) => ({
  room: { backgroundColor: colours.video },
  video: { position: 'absolute', width: '100%', height: '100%' },
}));
