import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UndoRedo } from '../../components/UndoRedo';
import type { Tag } from '../../../core/tags';
import { ToastArea } from '../../components/Toasts';
import { ScoreLine } from '../../scoreboard/ScoreLine';
import { SPACE } from '../../theme';
import {
  CloseButton,
  FilterButton,
  FullScreenButton,
  RallyTools,
  StepButtons,
  ViewTools,
} from './buttons';
import { EndCard } from './EndCard';
import { StarButton, Tags } from './MarkButtons';
import { useWatch, useWatchState } from './session';
import { SpotlightPanel } from './SpotlightPanel';
import { NoteCaption, Position, RallyScrubber } from './Whereabouts';

/** About what the header and a note or a message take, besides the picture. */
const ABOVE_CONTROLS = 120;
/** The most of the height that a tall picture claims from the controls. */
const PICTURE_SHARE = 0.4;
/** With this much height for the controls, every tag can show at once. */
const ROOM_TO_WRAP = 380;

export function UprightHeader({ keys }: { readonly keys: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + SPACE.xs }]}>
      <CloseButton />
      <View style={styles.fill}>
        <Position />
      </View>
      {keys}
      <UndoRedo withRedo={false} />
      <FilterButton />
      <FullScreenButton />
    </View>
  );
}

/** What lies on the picture's room. It keeps to the bottom, clear of the ball. */
export const UprightMessages = (): ReactElement => (
  <>
    <NoteCaption />
    <EndCard />
    <ToastArea />
  </>
);

/** The controls below the picture, the most used nearest to the thumb. They never fade. */
export function UprightControls({ offered }: { readonly offered: readonly Tag[] }): ReactNode {
  const { player } = useWatch();
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const empty = useWatchState(({ entries }) => entries.length === 0);
  const placing = useWatchState(({ spotlight }) => spotlight !== null);
  if (empty) return null;

  // However large the text, the picture keeps its room, and the tags scroll.
  const { width, height } = player.sources[0];
  const picture = Math.min((window.width * height) / width, window.height * PICTURE_SHARE);
  const maxHeight = window.height - top - ABOVE_CONTROLS - picture;
  const aboveHomeBar = { paddingBottom: bottom + SPACE.s };
  if (placing) {
    return (
      <ScrollView style={[styles.scrolling, { maxHeight }]} contentContainerStyle={aboveHomeBar}>
        <SpotlightPanel offered={offered} />
      </ScrollView>
    );
  }
  const wraps = (maxHeight - bottom) / window.fontScale >= ROOM_TO_WRAP;
  return (
    <View style={[{ maxHeight }, aboveHomeBar]}>
      <View style={styles.score}>
        <ScoreLine player={player} />
      </View>
      <ScrollView style={styles.scrolling}>
        <Tags offered={offered} layout={wraps ? 'wrap' : 'rows'} />
      </ScrollView>
      <View style={styles.tools}>
        <ViewTools style={styles.fill} />
        <RallyTools style={styles.fill} />
      </View>
      <View style={styles.thumb}>
        <StepButtons />
        <RallyScrubber />
        <View style={styles.star}>
          <StarButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.xs },
  scrolling: { flexGrow: 0 },
  score: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  tools: { flexDirection: 'row', padding: SPACE.xs },
  thumb: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.xs },
  star: { paddingHorizontal: SPACE.m },
});
