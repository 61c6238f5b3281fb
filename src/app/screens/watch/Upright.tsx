import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tag } from '../../../core/tags';
import { ToastArea } from '../../components/Toasts';
import { ScoreLine } from '../../scoreboard/ScoreLine';
import { makeStyles, SPACE } from '../../theme';
import {
  CloseButton,
  FilterButton,
  FullScreenButton,
  RallyTools,
  StepButtons,
  UndoButton,
  ViewTools,
} from './buttons';
import { EndCard } from './EndCard';
import { StarButton, Tags } from './MarkButtons';
import { useWatch, useWatchState } from './session';
import { SpotlightPanel } from './SpotlightPanel';
import { NoteCaption, Position, RallyScrubber } from './Whereabouts';

/** However large the text, the picture keeps this share of the height, and the controls scroll. */
const LEAST_PICTURE = 0.3;

export function UprightHeader({ keys }: { readonly keys: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + SPACE.xs }]}>
      <CloseButton />
      <View style={styles.fill}>
        <Position />
      </View>
      {keys}
      <UndoButton />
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
  const styles = useStyles();
  const { player } = useWatch();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const empty = useWatchState(({ entries }) => entries.length === 0);
  const placing = useWatchState(({ spotlight }) => spotlight !== null);
  if (empty) return null;
  const room = { maxHeight: height * (1 - LEAST_PICTURE) - 100, paddingBottom: bottom + SPACE.s };
  return (
    <View style={room}>
      <ScrollView style={styles.scrolling}>
        {placing ? (
          <SpotlightPanel offered={offered} />
        ) : (
          <>
            <View style={styles.score}>
              <ScoreLine player={player} />
            </View>
            <Tags offered={offered} layout="rows" />
            <View style={styles.tools}>
              <ViewTools style={styles.fill} />
              <RallyTools style={styles.fill} />
            </View>
          </>
        )}
      </ScrollView>
      {!placing && (
        <View style={styles.thumb}>
          <StepButtons />
          <RallyScrubber />
          <View style={styles.star}>
            <StarButton />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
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
}));
