import Volleyball from 'lucide-react-native/icons/volleyball';
import { useCallback, type ReactElement } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { piecesOf, type Sources } from '../../core/source';
import { thumbnails } from '../platform/thumbnails';
import { makeStyles, useColours } from '../theme';
import { useLoaded } from '../use-loaded';

interface Props {
  /** Null where the recording cannot be read. */
  readonly sources: Sources | null;
  /** On the match's clock. */
  readonly timeMs: number;
  readonly height: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** A picture from the recording, cropped to fill its box. */
export function Still({ sources, timeMs, height, style }: Props): ReactElement {
  const styles = useStyles();
  const { onVideo } = useColours();
  const [piece] = sources ? piecesOf(sources, { startMs: timeMs, endMs: timeMs + 1 }) : [];
  const [fileUri, fileMs] = [piece?.file.uri, piece?.startMs ?? 0];
  const uri = useLoaded(
    useCallback(
      async (signal) => (fileUri ? thumbnails.at(fileUri, fileMs, height, signal) : null),
      [fileUri, fileMs, height],
    ),
  );
  return (
    <View aria-hidden style={[styles.box, { height }, style]}>
      {uri ? <Image source={{ uri }} style={styles.image} /> : <Volleyball color={onVideo} />}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  box: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.video },
  image: { width: '100%', height: '100%' },
}));
