import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Size } from '../../core/geometry';
import { i18n } from '../../core/i18n';
import { layOut, type Graphic, type Overlay } from '../../core/reel/graphics/graphic';
import type { Shape } from '../../core/reel/graphics/shapes';
import type { Standing } from '../../core/score/standing';
import { namesOf, ofTeam, opponentOf, type Pair } from '../../core/score/state';
import { contains } from '../../core/span';
import type { Painter } from '../../media/graphics/painter';
import { loadPainter } from '../platform/painter';
import { describeScore } from '../scoreboard/describe-score';
import { FONT } from '../theme';
import { useLoaded } from '../use-loaded';
import type { Clock } from './clock';
import type { Player } from './player';
import { usePlayerState } from './use-player';

/** Graphics are laid out as for a 1080p reel and then scaled, so their proportions are the export's. */
const REEL_SHORT_SIDE = 1080;
const JUSTIFY = { left: 'flex-start', centre: 'center', right: 'flex-end' } as const;

interface Props {
  readonly player: Player;
  readonly overlays: readonly Overlay[];
  /** The one that the overlays are timed by, if not the match's. */
  readonly clock?: Clock;
}

/** What the export burns in, as a child of `PlayerView`. */
export function Overlays({ player, overlays, clock }: Props): ReactElement {
  // Loaded ahead, so that a card hides its still from the first frame on.
  const isWanted = overlays.length > 0;
  const painter = useLoaded(useCallback(async () => (isWanted ? loadPainter() : null), [isWanted]));
  const [picture, setPicture] = useState<Size | null>(null);
  const shown = usePlayerState(
    player,
    useShallow(({ timeMs }) => {
      // The last picture stays up at the end, and its overlays with it.
      const shownMs = clock ? Math.min(clock.fromMatch(timeMs), clock.durationMs - 1) : timeMs;
      return overlays.filter((overlay) => contains(overlay, shownMs));
    }),
  );
  const hasCard = shown.some(({ graphic }) => graphic.kind === 'card');
  return (
    <View
      style={[styles.cover, hasCard && styles.opaque]}
      onLayout={({ nativeEvent }) => setPicture(nativeEvent.layout)}
    >
      {painter &&
        picture &&
        picture.height > 0 &&
        shown.map(({ graphic }, index) => (
          <GraphicView key={index} {...{ graphic, picture, painter }} />
        ))}
    </View>
  );
}

function GraphicView({
  graphic,
  picture,
  painter,
}: {
  graphic: Graphic;
  picture: Size;
  painter: Painter;
}): ReactElement {
  const scale = Math.min(picture.width, picture.height) / REEL_SHORT_SIDE;
  const [width, height] = [Math.round(picture.width / scale), Math.round(picture.height / scale)];
  const drawing = useMemo(
    () => layOut(graphic, { width, height }, painter.measure),
    [painter, width, height, graphic],
  );
  const { box, shapes } = drawing;
  return (
    <View
      accessible
      role="img"
      testID={graphic.kind}
      aria-label={labelOf(graphic, shapes)}
      style={[
        styles.board,
        { left: box.x * scale, top: box.y * scale, width: box.width, height: box.height },
        { transform: [{ scale }] },
      ]}
    >
      {shapes.map((shape, index) => (
        <Drawn key={index} shape={shape} />
      ))}
    </View>
  );
}

function labelOf(graphic: Graphic, shapes: readonly Shape[]): string {
  if (graphic.kind === 'scoreboard') return describe(graphic.standing, namesOf(graphic));
  if (graphic.kind === 'spotlight')
    return i18n.t({ id: 'Spotlight (a ring round a player)', message: 'Spotlight' });
  return shapes.flatMap((shape) => (shape.kind === 'words' ? shape.text : [])).join('. ');
}

function describe({ left, points, sets, setNumber }: Standing, names: Pair<string>): string {
  const right = opponentOf(left);
  const inOrder = <T,>(pair: Pair<T>): Pair<T> => [ofTeam(pair, left), ofTeam(pair, right)];
  const [setsA, setsB] = inOrder(sets);
  const score = describeScore(setNumber, inOrder(names), inOrder(points));
  return `${score} ${i18n.t('Sets {setsA} to {setsB}.', { setsA, setsB })}`;
}

function Drawn({ shape }: { readonly shape: Shape }): ReactElement {
  const { x: left, y: top, width, height, colour } = shape;
  if (shape.kind !== 'words') {
    const borderRadius = shape.kind === 'block' ? 0 : width / 2;
    const paint =
      shape.kind === 'ring'
        ? { borderWidth: shape.thickness, borderColor: colour }
        : { backgroundColor: colour };
    return <View style={[styles.shape, { left, top, width, height, borderRadius }, paint]} />;
  }
  // Screen text can be a hair wider than what was measured, so it gets room beyond its free end.
  const { text, fontSize, align } = shape;
  const spare = { left: 0, centre: fontSize / 2, right: fontSize }[align];
  const box = {
    left: left - spare,
    top: top - fontSize,
    width: width + fontSize,
    height: height + 2 * fontSize,
  };
  return (
    <View style={[styles.shape, styles.line, box, { justifyContent: JUSTIFY[align] }]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.words, { fontSize, color: colour }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  board: { position: 'absolute', transformOrigin: 'top left' },
  shape: { position: 'absolute' },
  line: { flexDirection: 'row', alignItems: 'center' },
  // A layout's size is rounded, so a card alone could leave a sliver of the picture showing.
  opaque: { backgroundColor: 'black' },
  words: { fontFamily: FONT.semibold, includeFontPadding: false },
});
