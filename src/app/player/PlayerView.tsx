import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../../core/geometry';
import { Pressable } from '../components/Pressable';
import { makeStyles } from '../theme';
import { Decks } from './Decks';
import type { Player } from './player';
import { PlayerFailure } from './PlayerFailure';

interface Props {
  readonly player: Player;
  readonly style?: StyleProp<ViewStyle>;
  /** Laid exactly over what is shown of the picture. */
  readonly children?: ReactNode;
}

/** The picture, fitted on black. A tap on it plays or pauses. */
export function PlayerView({ player, style, children }: Props): ReactElement {
  const styles = useStyles();
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });

  const aspect = player.sources[0].width / player.sources[0].height;
  const height = Math.min(room.height, room.width / aspect);
  const width = height * aspect;
  return (
    <View style={[styles.room, style]} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View testID="picture" style={[styles.picture, { width, height }]}>
        <Decks player={player} />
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
