import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { LINE, RADIUS, useColours } from '../theme';

/** The drawing's size, and the court inside it: 18 by 9 metres, at 16 units a metre. */
const [WIDTH, HEIGHT] = [360, 200];
const COURT = { x: 36, y: 28, width: 288, height: 144 } as const;
const NET_X = WIDTH / 2;
/** From this height, the drawing takes more of the window. */
const TALL_WINDOW = 880;
const ATTACK_LINE = COURT.width / 6;

/** A court from above, in its free zone. Children are drawn over it, in its units. */
export function Court({ children }: { readonly children?: ReactNode }): ReactElement {
  const { accentText, accentFill, fill, surface, text } = useColours();
  const window = useWindowDimensions();
  const share = window.height >= TALL_WINDOW ? 0.4 : 0.3;
  return (
    <View aria-hidden style={{ height: Math.min(window.height * share, window.width / 2) }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} rx={RADIUS.l} fill={surface} />
        <G stroke={accentText} strokeWidth={1.5}>
          <Rect {...COURT} fill={fill} />
          <Rect {...COURT} x={NET_X - ATTACK_LINE} width={2 * ATTACK_LINE} fill={accentFill} />
        </G>
        <Path
          d={`M${NET_X} ${COURT.y - 12}v${COURT.height + 24}`}
          stroke={text}
          strokeWidth={3}
          strokeLinecap="round"
        />
        {children}
      </Svg>
    </View>
  );
}

export function Ball({ x, y }: { readonly x: number; readonly y: number }): ReactElement {
  const { accent, onAccent } = useColours();
  return (
    <G transform={`translate(${x} ${y})`} stroke={onAccent} strokeWidth={1.2} fill="none">
      <Circle r={12} fill={accent} stroke="none" />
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

/** The path of a ball, or the edge of a camera's view. */
export function Dotted({ d }: { readonly d: string }): ReactElement {
  const { text } = useColours();
  return (
    <Path
      d={d}
      fill="none"
      stroke={text}
      strokeWidth={LINE.thick}
      strokeDasharray="1 7"
      strokeLinecap="round"
    />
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
  const [[overX, x], [overY, y]] = [alongServe(share, 0), alongServe(share, 1)];
  return (
    <>
      <Dotted d={`M${SERVE.from.join(' ')}Q${overX} ${overY} ${x} ${y}`} />
      <Ball x={x} y={y} />
    </>
  );
}

/** A camera behind the end line, and what it sees. */
export function CameraSpot(): ReactElement {
  const { text } = useColours();
  return (
    <>
      <Dotted d="M36 10L23 100L36 190" />
      <Path d="M5 94h11v4l6 -4v12l-6 -4v4h-11z" fill={text} />
      <Ball x={270} y={76} />
    </>
  );
}
