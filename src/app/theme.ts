import { createContext, useContext } from 'react';
import { Appearance, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { create } from 'zustand';

// The values here are those of LOOK.md.

const LIGHT = {
  background: '#F1DDB8',
  fill: '#E6CC9E',
  surface: '#FBF2DF',
  text: '#24170D',
  textMuted: '#5E4730',
  line: '#C4A571',
  accent: '#9B1B1E',
  onAccent: '#FFF8EA',
  accentText: '#8E1518',
  danger: '#B3261E',
  star: '#8A6100',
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
  background: '#1C140E',
  fill: '#2B1F15',
  surface: '#33261A',
  text: '#F7EAD2',
  textMuted: '#C4AD8C',
  line: '#54412D',
  accent: '#C0302F',
  accentText: '#FF9A8C',
  danger: '#FF9A8C',
  star: '#FFD23F',
  kept: '#6CC790',
  flagged: '#F5B638',
  flagText: '#F5B638',
  removed: '#A39A8F',
};

export const PALETTES = { light: LIGHT, dark: DARK } as const;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 } as const;
/** The width of an outline, and of the line between two rows. */
export const LINE = { thick: 2, thin: 1 } as const;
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

export type Scheme = keyof typeof PALETTES;

const schemeOf = (system: unknown): Scheme => (system === 'dark' ? 'dark' : 'light');

/** One listener serves every component: on the web, `useColorScheme` adds its own on each render. */
const useSystemScheme = create(() => schemeOf(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemScheme.setState(schemeOf(colorScheme), true),
);

/** Overrides the system's scheme. Screens that play video are always dark. */
export const SchemeOverride = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const system = useSystemScheme();
  return useContext(SchemeOverride) ?? system;
}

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
