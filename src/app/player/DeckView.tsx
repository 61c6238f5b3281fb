import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { clockStartS } from '../../core/recording-notes';
import type { SourceFile } from '../../core/source';
import { recordings } from '../platform/recordings';
import { connectDeck } from './connect-deck';
import type { Player, Side } from './player';

interface Props {
  readonly player: Player;
  readonly side: Side;
  readonly file: SourceFile;
  readonly muted?: boolean;
}

/** One of the player's two decks. It holds one file for life, so key it by the file. */
export function DeckView(props: Props): ReactElement | null {
  const { player, file } = props;
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    recordings.playableUrl(file.uri).then(setUrl, () => player.fail());
  }, [player, file]);
  return url ? <LoadedDeck {...props} url={url} /> : null;
}

const mute = (video: VideoPlayer, muted: boolean): void => void (video.muted = muted);

function LoadedDeck(props: Props & { readonly url: string }): ReactElement {
  const { player, side, file, url, muted = false } = props;
  const video = useVideoPlayer(url);
  useEffect(() => mute(video, muted), [video, muted]);
  const view = useRef<VideoView>(null);
  useEffect(() => {
    const { current } = view;
    if (!current) return;
    return player.connect(side, file, (events) =>
      connectDeck(video, current, events, clockStartS(file)),
    );
  }, [player, side, file, video]);
  return (
    <VideoView
      ref={view}
      player={video}
      nativeControls={false}
      contentFit="contain"
      // Android's default surface can be neither faded, clipped nor laid over another.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
