import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Box, Size } from '../../../core/geometry';
import { itemAt } from '../../../core/reel/items';
import { Pressable } from '../../components/Pressable';
import { makeStyles } from '../../theme';
import { Decks } from '../Decks';
import { Overlays } from '../Overlays';
import type { Side } from '../player';
import { PlayerFailure } from '../PlayerFailure';
import { placeIn, recordingBox } from './framing';
import type { ReelPlayer, ReelState } from './reel-player';
import { useAtPlayhead, useReelClock, useShownPlan } from './use-reel-player';

interface Props {
  readonly player: ReelPlayer;
  readonly style?: StyleProp<ViewStyle>;
  /** Leads to where a project's recording can be chosen again. */
  readonly onFind: (projectId: string) => void;
  /** Laid exactly over the picture, whose size it is given. */
  readonly children?: (picture: Size) => ReactNode;
}

const NOWHERE: Box = { x: 0, y: 0, width: 0, height: 0 };

/** Sizes and moves a deck as the plan crops what it shows, without rendering anything again. */
function useFramedDeck(player: ReelPlayer, side: Side, { width, height }: Size) {
  const box = useSharedValue(NOWHERE);
  useEffect(() => {
    const frame = ({ plan, decksAtMs, aim }: ReelState): void => {
      const item = plan && itemAt(plan.items, decksAtMs[side]);
      if (!plan || !item) return;
      box.set(recordingBox(item, decksAtMs[side], placeIn(item, plan, { width, height }), aim));
    };
    frame(player.reel.getState());
    return player.reel.subscribe(frame);
  }, [player, side, width, height, box]);
  return useAnimatedStyle(() => {
    const { x, y, ...size } = box.get();
    return { position: 'absolute', ...size, transform: [{ translateX: x }, { translateY: y }] };
  });
}

/** A reel as it will be exported: its shape, crops, stills, graphics and silence. A tap plays or pauses. */
export function ReelView({ player, style, onFind, children }: Props): ReactElement {
  const styles = useStyles();
  const [room, setRoom] = useState<Size>(NOWHERE);
  const plan = useShownPlan(player);
  const clock = useReelClock(player);
  const item = useAtPlayhead(player, (shown, reelMs) => itemAt(shown?.items ?? [], reelMs));

  const aspect = plan ? plan.width / plan.height : 1;
  const height = Math.min(room.height, room.width / aspect);
  const picture = { width: height * aspect, height };
  const decks = [useFramedDeck(player, 0, picture), useFramedDeck(player, 1, picture)] as const;

  return (
    <View style={[styles.room, style]} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {plan && item && (
        <>
          <View testID="picture" style={[styles.picture, picture]}>
            <Decks player={player} muted={plan.mute} styleOf={(side) => decks[side]} />
            <View style={[styles.bars, barsRound(placeIn(item, plan, picture), picture)]} />
            <Overlays player={player} overlays={plan.overlays} clock={clock} />
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => player.toggle()}
              style={styles.cover}
            />
            {children?.(picture)}
          </View>
          <PlayerFailure player={player} file={item.file} onFind={() => onFind(item.projectId)} />
        </>
      )}
    </View>
  );
}

/** A recording of another shape than the reel's has black beside it, also when it is zoomed. */
const barsRound = ({ x, y, width, height }: Box, picture: Size): ViewStyle => ({
  borderLeftWidth: x,
  borderTopWidth: y,
  borderRightWidth: Math.floor(Math.max(0, picture.width - x - width)),
  borderBottomWidth: Math.floor(Math.max(0, picture.height - y - height)),
});

const useStyles = makeStyles((colours) => ({
  room: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.video,
  },
  picture: { position: 'absolute', overflow: 'hidden' },
  bars: { position: 'absolute', inset: 0, borderColor: colours.video },
  cover: { position: 'absolute', inset: 0 },
}));
