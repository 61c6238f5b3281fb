import { createContext, useContext } from 'react';
import {
  Appearance,
  Platform,
  StyleSheet,
  useWindowDimensions,
  type TextStyle,
} from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Colours } from './palettes';

// The values here are those of LOOK.md.

export { PALETTES, type ColourName, type Colours } from './palettes';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 } as const;
/** `s` is for thumbnails, `m` for fields and rows, `l` for cards and sheets, `pill` for controls. */
export const RADIUS = { s: 6, m: 12, l: 20, pill: 999 } as const;
/** The width of a stroke in a drawing, and of the line between two rows. */
export const LINE = { thick: 2, thin: 1 } as const;
/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const READING_WIDTH = 640;
/** How far a page of columns or cards spreads on a laptop. */
export const PAGE_WIDTH = 1200;
const WIDE_FROM = 720;

export const FONT = {
  regular: 'LibreFranklin_400Regular',
  semibold: 'LibreFranklin_600SemiBold',
  heavy: 'LibreFranklin_800ExtraBold',
} as const;

/** For the system's typeface, which draws Japanese. Android would drop ours if it were given a weight. */
const FONT_WEIGHTS = Platform.select({ web: { semibold: '600', heavy: '800' } as const });
const SEMIBOLD = { fontFamily: FONT.semibold, fontWeight: FONT_WEIGHTS?.semibold };

const display = (fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: FONT.heavy,
  fontWeight: FONT_WEIGHTS?.heavy,
  fontSize,
  lineHeight,
  letterSpacing: -0.02 * fontSize,
});

export const TYPE = {
  title: display(28, 34),
  heading: display(19, 25),
  figure: { ...SEMIBOLD, fontSize: 17, lineHeight: 24 },
  bigFigure: display(36, 42),
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 23 },
  label: { ...SEMIBOLD, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  tag: { ...SEMIBOLD, fontSize: 13, lineHeight: 18 },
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
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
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
