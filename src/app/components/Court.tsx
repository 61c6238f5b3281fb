import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { LINE, useColours } from '../theme';

/** The drawing's size, and the court inside it: 18 by 9 metres, at 16 units a metre. */
const [WIDTH, HEIGHT] = [360, 200];
const COURT = { x: 36, y: 28, width: 288, height: 144 } as const;
const NET_X = WIDTH / 2;
const ATTACK_LINE = COURT.width / 6;
const PLANK = 20;

/** They run on past the drawing's sides, to fill a box that is wider. */
const PLANKS = Array.from({ length: HEIGHT / PLANK }, (_, row) => {
  const [y, joint] = [row * PLANK + PLANK / 2, ((row * 137 + 50) % WIDTH) - WIDTH / 2];
  const joints = [joint, joint + WIDTH].map((x) => `M${x} ${y}v${PLANK}`);
  return `M${-WIDTH} ${y}h${3 * WIDTH}${joints.join('')}`;
}).join('');

/** A court from above, painted on the background. Children are drawn over it, in its units. */
export function Court({ children }: { readonly children?: ReactNode }): ReactElement {
  const { text, accent, fill, surface } = useColours();
  const window = useWindowDimensions();
  const lines = { stroke: text, strokeWidth: LINE.thick };
  return (
    <View aria-hidden style={{ height: Math.min(window.height * 0.3, window.width / 2) }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={PLANKS} stroke={fill} strokeWidth={1.5} />
        <Rect {...COURT} fill={surface} {...lines} />
        <Rect {...COURT} x={NET_X - ATTACK_LINE} width={2 * ATTACK_LINE} fill={accent} {...lines} />
        <Path d={`M${NET_X} ${COURT.y - 12}v${COURT.height + 24}`} {...lines} strokeWidth={4} />
        <Circle cx={NET_X} cy={COURT.y - 12} r={4} fill={text} />
        <Circle cx={NET_X} cy={COURT.y + COURT.height + 12} r={4} fill={text} />
        {children}
      </Svg>
    </View>
  );
}

function Ball({ x, y }: { readonly x: number; readonly y: number }): ReactElement {
  const { text, background } = useColours();
  return (
    <G transform={`translate(${x} ${y})`} stroke={text} strokeWidth={1.5} fill="none">
      <Circle r={12} fill={background} strokeWidth={LINE.thick} />
      {[0, 120, 240].map((turn) => (
        <Path
          key={turn}
          transform={`rotate(${turn})`}
          d="M0 0A12 12 0 0 0 6 10.4M-5.9 -1.6A18 18 0 0 0 -1.5 11.9"
        />
      ))}
    </G>
  );
}

const SERVE = { from: [14, 160], over: [150, -10], to: [290, 118] } as const;

function alongServe(share: number, axis: 0 | 1): [control: number, end: number] {
  const mix = (a: number, b: number): number => a + (b - a) * share;
  const control = mix(SERVE.from[axis], SERVE.over[axis]);
  return [control, mix(control, mix(SERVE.over[axis], SERVE.to[axis]))];
}

/** A ball that has flown `share` of the way across the court. */
export function Serve({ share = 1 }: { readonly share?: number }): ReactElement {
  const { text } = useColours();
  const [[overX, x], [overY, y]] = [alongServe(share, 0), alongServe(share, 1)];
  return (
    <>
      <Path
        d={`M${SERVE.from.join(' ')}Q${overX} ${overY} ${x} ${y}`}
        fill="none"
        stroke={text}
        strokeWidth={LINE.thick}
        strokeDasharray="6 6"
      />
      <Ball x={x} y={y} />
    </>
  );
}

/** A camera behind the end line, and what it sees. */
export function CameraSpot(): ReactElement {
  const { text } = useColours();
  return (
    <>
      <Path
        d="M92 2L27 100L92 198"
        fill="none"
        stroke={text}
        strokeWidth={LINE.thick}
        strokeDasharray="6 6"
      />
      <Path d="M1 91h17v6l9 -5v16l-9 -5v6h-17z" fill={text} />
      <Ball x={270} y={76} />
    </>
  );
}
