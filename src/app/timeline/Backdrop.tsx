import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { unanalysedSpans } from '../../core/analysed';
import { i18n } from '../../core/i18n';
import { durationOf } from '../../core/source';
import { intersect, lengthOf, subtract, type Span } from '../../core/span';
import { formatTime } from '../../core/time';
import { Text } from '../components/Text';
import { useIsAnalysing } from '../state/analysis-progress';
import { useAnalysis, useProject } from '../state/project';
import { useSettledProject } from '../state/settled-project';
import { LINE, makeStyles, SPACE, useColours } from '../theme';
import { blocksPath, curvePath, hatchPath, type Lane } from './paths';
import { gridOf, xOf, type Scale } from './window';

export interface Lanes {
  readonly film: Lane;
  readonly clips: Lane;
  readonly curve: Lane;
  readonly height: number;
}

/** From the height of each. */
export const lanesOf = (film: number, clips: number, curve: number): Lanes => ({
  film: { top: 0, height: film },
  clips: { top: film, height: clips },
  curve: { top: film + clips + LINE.thick, height: curve - LINE.thick },
  height: film + clips + curve,
});

interface Props {
  readonly scale: Scale;
  readonly lanes: Lanes;
}

const RULER_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200];
const LABEL_WIDTH = 72;

/** The rally score with the times over it. No edit changes it. */
export const Curve = memo(function Curve({ scale, lanes }: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const curve = useAnalysis()?.curve;
  const labelMs = (lengthOf(scale.window) * LABEL_WIDTH) / scale.width;
  const stepMs = 1000 * (RULER_STEPS_S.find((seconds) => seconds * 1000 >= labelMs) ?? 14_400);
  return (
    <>
      <Svg width={scale.width} height={lanes.height} style={styles.layer}>
        {curve && (
          <Path
            d={curvePath(scale, curve, lanes.curve)}
            fill={colours.line}
            stroke={colours.textMuted}
            strokeOpacity={0.45}
          />
        )}
      </Svg>
      {gridOf(scale.window, stepMs).map((timeMs) => (
        <View key={timeMs} style={[styles.tick, { left: xOf(scale, timeMs) }]}>
          <Text variant="caption" maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {formatTime(timeMs)}
          </Text>
        </View>
      ))}
    </>
  );
});

/** What was never analysed: time outside the game or added to it since, ignored sections, damaged picture. */
export const Unused = memo(function Unused({ scale, lanes }: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const damaged = useAnalysis()?.damaged ?? [];
  const ignored = useProject((project) => project.ignored);
  const startMs = useProject((project) => project.gameStartMs);
  const endMs = useProject((project) => project.gameEndMs);
  const whole = { startMs: 0, endMs: useProject(({ sources }) => durationOf(sources)) };
  const outside = subtract(whole, [{ startMs, endMs }]);
  const project = useSettledProject();
  const isAnalysing = useIsAnalysing();
  // Before the first analysis it would be the whole recording, which goes without saying.
  const unanalysed = project.analysed || isAnalysing ? unanalysedSpans(project) : [];
  const everything = { top: 0, height: lanes.height };

  const labels = (label: string, spans: readonly Span[]): ReactElement[] =>
    spans.flatMap((span) => {
      const seen = intersect(span, scale.window);
      const [left, right] = seen ? [xOf(scale, seen.startMs), xOf(scale, seen.endMs)] : [0, 0];
      if (right - left < LABEL_WIDTH) return [];
      return (
        <View key={label + span.startMs} style={[styles.place, { left, width: right - left }]}>
          <Text variant="tag" maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </View>
      );
    });
  return (
    <>
      <Svg width={scale.width} height={lanes.height} style={styles.layer}>
        <Path d={blocksPath(scale, [...outside, ...ignored], everything)} fill={colours.scrim} />
        <Path d={hatchPath(scale, ignored, everything)} stroke={colours.line} />
        <Path d={hatchPath(scale, damaged, lanes.film)} stroke={colours.danger} strokeWidth={2} />
        <Path
          d={hatchPath(scale, unanalysed, lanes.curve)}
          stroke={colours[isAnalysing ? 'outline' : 'flagText']}
        />
      </Svg>
      {labels(isAnalysing ? i18n.t('Still to be read') : i18n.t('Not analysed'), unanalysed)}
      {labels(i18n.t('Not in the game'), outside)}
      {labels(i18n.t('Ignored'), ignored)}
      {labels(i18n.t('Damaged'), damaged)}
    </>
  );
});

const useStyles = makeStyles((colours) => ({
  layer: { position: 'absolute' },
  tick: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    paddingLeft: SPACE.xs,
    borderLeftWidth: 1,
    borderColor: colours.textMuted,
  },
  place: { position: 'absolute', top: SPACE.m, alignItems: 'center' },
  label: { paddingHorizontal: SPACE.xs, backgroundColor: colours.background },
}));
