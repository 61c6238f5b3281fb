import { Appearance, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { create } from 'zustand';

// The values here are those of LOOK.md.

const LIGHT = {
  floor: '#F1DDB8',
  plank: '#E6CC9E',
  board: '#FBF2DF',
  ink: '#24170D',
  inkMuted: '#5E4730',
  seam: '#C4A571',
  paint: '#9B1B1E',
  onPaint: '#FFF8EA',
  paintText: '#8E1518',
  kept: '#1D6238',
  flagged: '#F0A30A',
  flagText: '#6E4200',
  removed: '#655D54',
  video: '#000000',
  onVideo: '#FFF8EA',
  scrim: 'rgba(18, 11, 6, 0.62)',
};
export type Colours = typeof LIGHT;
export type ColourName = keyof Colours;

const DARK: Colours = {
  ...LIGHT,
  floor: '#1C140E',
  plank: '#2B1F15',
  board: '#33261A',
  ink: '#F7EAD2',
  inkMuted: '#C4AD8C',
  seam: '#54412D',
  paint: '#C0302F',
  paintText: '#FF9A8C',
  kept: '#6CC790',
  flagged: '#F5B638',
  flagText: '#F5B638',
  removed: '#A39A8F',
};

export const PALETTES = { light: LIGHT, dark: DARK } as const;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 } as const;
/** The width of a painted line, and of the seam between two rows. */
export const LINE = { painted: 2, seam: 1 } as const;
/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const READING_WIDTH = 640;
const WIDE_FROM = 720;

export const FONT = {
  slab: 'ZillaSlab_700Bold',
  regular: 'LibreFranklin_400Regular',
  semibold: 'LibreFranklin_600SemiBold',
} as const;

const slab = (fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: FONT.slab,
  fontSize,
  lineHeight,
  fontVariant: ['lining-nums', 'tabular-nums'],
});

export const TYPE = {
  title: slab(30, 36),
  heading: slab(22, 28),
  figure: slab(18, 24),
  bigFigure: slab(40, 44),
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

const schemeOf = (system: unknown): keyof typeof PALETTES => (system === 'dark' ? 'dark' : 'light');

/** One listener serves every component: on the web, `useColorScheme` adds its own on each render. */
export const useScheme = create(() => schemeOf(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState(schemeOf(colorScheme), true));

export const useColours = (): Colours => PALETTES[useScheme()];

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function makeStyles<T extends Parameters<typeof StyleSheet.create>[0]>(
  build: (colours: Colours) => T,
): () => T {
  const sheets = { light: StyleSheet.create(build(LIGHT)), dark: StyleSheet.create(build(DARK)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export interface Layout {
  /** The player goes beside the list, not above it. */
  readonly wide: boolean;
  /** A phone on its side: height is scarce. */
  readonly short: boolean;
  readonly margin: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const short = height < 500 && width > height;
  return {
    wide: width >= WIDE_FROM || short,
    short,
    margin: width >= WIDE_FROM && !short ? SPACE.xl : SPACE.l,
  };
}
