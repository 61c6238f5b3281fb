import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { i18n } from '../../../core/i18n';
import { Ball, Dotted } from '../../components/Court';
import { LINE, RADIUS, useColours } from '../../theme';

const [WIDTH, HEIGHT] = [360, 190];
/** Where the players' feet are, and how tall they look there. */
const PLAYERS = [
  [150, 119, 0.7],
  [205, 121, 0.7],
  [128, 150, 1],
  [182, 143, 0.95],
  [240, 158, 1.1],
] as const;

/** What a well-placed camera sees: a phone on its side, with the court low in its picture. */
export function Framing(): ReactElement {
  const { accentFill, accentText, background, fill, outline, text, textMuted } = useColours();
  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t(
        'A phone on its side behind an end line. Its picture holds the whole court, and the ball high above the net.',
      )}
      style={styles.drawing}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={2}
          y={2}
          width={WIDTH - 4}
          height={HEIGHT - 4}
          rx={RADIUS.l}
          fill={background}
          stroke={outline}
          strokeWidth={4}
        />
        <G stroke={accentText} strokeWidth={1.5} strokeLinejoin="round">
          <Path d="M132 110H228L304 172H56Z" fill={fill} />
          <Path d="M116 123H244L266 141H94Z" fill={accentFill} />
          <Path d="M107 130.5H253" />
        </G>
        <Path
          d="M100 131V80M260 131V80M100 84H260M100 100H260"
          stroke={text}
          strokeWidth={LINE.thick}
          strokeLinecap="round"
        />
        <Path
          d={
            Array.from({ length: 15 }, (_, n) => `M${110 + 10 * n} 84v16`).join('') + 'M100 92H260'
          }
          stroke={outline}
          strokeWidth={0.75}
        />
        {PLAYERS.map(([x, y, scale]) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Circle cy={-27} r={4} fill={textMuted} />
            <Rect x={-4.5} y={-21} width={9} height={21} rx={4} fill={textMuted} />
          </G>
        ))}
        <Dotted d="M238 118Q225 20 192 34" />
        <G transform="scale(0.7)">
          <Ball x={260} y={56} />
        </G>
        <Circle
          cx={332}
          cy={HEIGHT / 2}
          r={11}
          fill="none"
          stroke={textMuted}
          strokeWidth={LINE.thick}
        />
        <Circle cx={332} cy={HEIGHT / 2} r={7} fill={textMuted} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', maxWidth: 440, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
