// LOOK.md says what each colour is for.

const LIGHT = {
  background: '#F0F5F4',
  surface: '#FFFFFF',
  fill: '#DFEAE8',
  line: '#CFDDDB',
  outline: '#6A8381',
  text: '#0A1F21',
  textMuted: '#47605F',
  accent: '#075C52',
  onAccent: '#E9FFF8',
  accentText: '#05665A',
  accentFill: '#C4F2E2',
  danger: '#B3261E',
  dangerFill: '#FBE4E1',
  star: '#805C00',
  kept: '#1C6636',
  flagged: '#FF9F43',
  flagText: '#8F4300',
  removed: '#586667',
  video: '#000000',
  onVideo: '#FFFFFF',
  scrim: 'rgba(2, 10, 11, 0.66)',
};
export type Colours = typeof LIGHT;
export type ColourName = keyof Colours;

const DARK: Colours = {
  ...LIGHT,
  background: '#071214',
  surface: '#102023',
  fill: '#1B3033',
  line: '#243A3D',
  outline: '#668382',
  text: '#EAF6F3',
  textMuted: '#9DB6B4',
  accent: '#5CF2C0',
  onAccent: '#04211A',
  accentText: '#6BF0C4',
  accentFill: '#113F37',
  danger: '#FF9489',
  dangerFill: '#3B1C1B',
  star: '#FFD84D',
  kept: '#5DB878',
  flagText: '#FFAC5E',
  removed: '#8E9C9D',
};

export const PALETTES = { light: LIGHT, dark: DARK } as const;
