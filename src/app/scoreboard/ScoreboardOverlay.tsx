import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Size } from '../../core/geometry';
import { showsScoreboard, standingsOf } from '../../core/score/board';
import type { Standing } from '../../core/score/standing';
import { namesOf, ofTeam, opponentOf, type Pair } from '../../core/score/state';
import { firstIndex } from '../../core/span';
import { layOutBoard } from '../../media/scoreboard/layout';
import type { Shape } from '../../media/scoreboard/painter';
import { loadPainter } from '../platform/painter';
import { usePlayerState, type Player } from '../player';
import { useProject } from '../state/project';
import { FONT } from '../theme';
import { useLoaded } from '../use-loaded';

/** The board is laid out as for a 1080p reel and then scaled, so its proportions are the export's. */
const REEL_SHORT_SIDE = 1080;
const JUSTIFY = { left: 'flex-start', centre: 'center', right: 'flex-end' } as const;

/** The board that the export burns in, as a child of `PlayerView`. Nothing while it is off. */
export function ScoreboardOverlay({ player }: { readonly player: Player }): ReactElement | null {
  const [picture, setPicture] = useState<Size | null>(null);
  if (!useProject(showsScoreboard)) return null;
  return (
    <View style={styles.cover} onLayout={({ nativeEvent }) => setPicture(nativeEvent.layout)}>
      {picture && picture.height > 0 && <Scoreboard player={player} picture={picture} />}
    </View>
  );
}

function Scoreboard(props: { player: Player; picture: Size }): ReactElement | null {
  const { player, picture } = props;
  const project = useProject();
  const { teams, colours } = project.score;
  const painter = useLoaded(loadPainter);
  const scale = Math.min(picture.width, picture.height) / REEL_SHORT_SIDE;
  const [width, height] = [Math.round(picture.width / scale), Math.round(picture.height / scale)];
  const board = useMemo(
    () => painter && layOutBoard({ width, height }, { teams, colours }, painter.measure),
    [painter, width, height, teams, colours],
  );
  const standings = useMemo(() => standingsOf(project), [project]);
  const standing = usePlayerState(
    player,
    ({ timeMs }) => standings[firstIndex(standings, ({ fromMs }) => fromMs > timeMs) - 1]?.standing,
  );
  if (!board || !standing) return null;
  const { box } = board;
  return (
    <View
      accessible
      role="img"
      testID="scoreboard"
      aria-label={describe(standing, namesOf({ teams }))}
      style={[
        styles.board,
        { left: box.x * scale, top: box.y * scale, width: box.width, height: box.height },
        { transform: [{ scale }] },
      ]}
    >
      {board.shapesOf(standing).map((shape, index) => (
        <Drawn key={index} shape={shape} />
      ))}
    </View>
  );
}

function describe({ left, points, sets, setNumber }: Standing, names: Pair<string>): string {
  const order = [left, opponentOf(left)];
  const scores = order.map((team) => `${ofTeam(names, team)} ${ofTeam(points, team)}`);
  return `Set ${setNumber}: ${scores.join(', ')}. Sets ${order.map((team) => ofTeam(sets, team)).join(' to ')}.`;
}

function Drawn({ shape }: { readonly shape: Shape }): ReactElement {
  const { x: left, y: top, width, height, colour } = shape;
  if (shape.kind !== 'words') {
    const borderRadius = shape.kind === 'disc' ? width / 2 : 0;
    return (
      <View
        style={[styles.shape, { left, top, width, height, borderRadius, backgroundColor: colour }]}
      />
    );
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
  words: { fontFamily: FONT.semibold, includeFontPadding: false },
});
