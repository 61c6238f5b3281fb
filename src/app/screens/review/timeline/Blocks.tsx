import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Clip } from '../../../../core/project';
import {
  contains,
  intersect,
  overlapping,
  overlaps,
  subtract,
  union,
  type Span,
} from '../../../../core/span';
import { isInReel, playSpan } from '../../../../core/timeline/clip';
import { splitPoints } from '../../../../core/timeline/cut';
import { cutFor, useProject } from '../../../state/project';
import { useColours } from '../../../theme';
import { ClipMark, MARK_SIZE } from '../ClipMark';
import { shownSpan, stateOf, type ClipState } from '../clips';
import { useThreshold } from '../use-session';
import type { Lanes } from '../../../timeline/Backdrop';
import { blocksPath, hatchPath, type Lane } from '../../../timeline/paths';
import { xOf, type Scale } from '../../../timeline/window';

/** How far a flagged clip stands above the others, so that its shape tells it apart at any zoom. */
const FLAG_RISE = 5;
const SPLIT_WIDTH = 3;

interface RalliesProps {
  readonly scale: Scale;
  readonly lane: Lane;
  readonly clips: readonly Clip[];
}

/** The rallies themselves: solid if kept, taller if flagged, dashed if possible, hatched if removed, hollow if left out. */
export function Rallies({ scale, lane, clips }: RalliesProps): ReactElement {
  const colours = useColours();
  const threshold = useThreshold();
  const highlights = useProject((project) => project.highlights);
  const spans = (state: ClipState): Span[] =>
    clips.filter((clip) => stateOf({ highlights }, clip, threshold) === state).map(playSpan);
  const raised = { top: lane.top - FLAG_RISE, height: lane.height + FLAG_RISE };
  const inset = { top: lane.top + 0.5, height: lane.height - 1 };
  return (
    <G>
      <Path d={blocksPath(scale, spans('kept'), lane)} fill={colours.kept} />
      <Path d={blocksPath(scale, spans('leftOut'), inset)} fill="none" stroke={colours.kept} />
      <Path d={hatchPath(scale, spans('removed'), lane)} stroke={colours.removed} strokeWidth={2} />
      <Path
        d={blocksPath(scale, spans('possible'), inset)}
        fill="none"
        stroke={colours.flagText}
        strokeDasharray="3 2"
      />
      <Path d={blocksPath(scale, spans('flagged'), raised)} fill={colours.flagged} />
    </G>
  );
}

/** The clips in view. What the reel does not hold is dimmed in the pictures above them. */
export const Blocks = memo(function Blocks(props: { scale: Scale; lanes: Lanes }): ReactElement {
  const { scale, lanes } = props;
  const colours = useColours();
  const threshold = useThreshold();
  const project = useProject();
  const { segments } = cutFor(project);
  const clips = project.clips.filter((clip) => overlaps(shownSpan(project, clip), scale.window));
  const padded = clips
    .filter((clip) => isInReel(project, clip))
    .map((clip) => shownSpan(project, clip));
  const join = { top: lanes.clips.top + lanes.clips.height / 2 - 1, height: 2 };
  const covered = union(padded);
  const joins = overlapping(segments, scale.window).flatMap((segment) =>
    subtract(segment, covered),
  );
  const cutOut = subtract(scale.window, segments);
  const splits = [...splitPoints(project)]
    .filter((timeMs) => contains(scale.window, timeMs))
    .map((timeMs) => `M${xOf(scale, timeMs)} 0V${lanes.clips.top + lanes.clips.height}`);

  return (
    <>
      <Svg width={scale.width} height={lanes.height} style={styles.layer}>
        <Path d={blocksPath(scale, cutOut, lanes.film)} fill={colours.scrim} />
        <Path d={blocksPath(scale, padded, lanes.clips)} fill={colours.kept} opacity={0.3} />
        <Path d={blocksPath(scale, joins, join)} fill={colours.kept} />
        <Rallies scale={scale} lane={lanes.clips} clips={clips} />
        <Path
          testID="splits"
          d={splits.join('')}
          stroke={colours.background}
          strokeWidth={SPLIT_WIDTH}
        />
      </Svg>
      {clips.map((clip) => {
        const seen = intersect(playSpan(clip), scale.window);
        if (!seen) return null;
        const [left, right] = [xOf(scale, seen.startMs), xOf(scale, seen.endMs)];
        if (right - left < MARK_SIZE) return null;
        const place = { top: lanes.clips.top, left: (left + right - MARK_SIZE) / 2 };
        return (
          <View key={clip.id} style={[styles.layer, place]}>
            <ClipMark state={stateOf(project, clip, threshold)} />
          </View>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
