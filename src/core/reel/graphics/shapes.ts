import type { Box } from '../../geometry';

export interface Fill extends Box {
  readonly kind: 'block' | 'disc';
  readonly colour: string;
}

/** A circle's outline, which lies wholly inside its box. */
export interface Ring extends Box {
  readonly kind: 'ring';
  readonly thickness: number;
  readonly colour: string;
}

/** One line of text, which fits its box. */
export interface Words extends Box {
  readonly kind: 'words';
  readonly text: string;
  readonly fontSize: number;
  readonly align: 'left' | 'centre' | 'right';
  readonly colour: string;
}

export type Shape = Fill | Ring | Words;

/** A graphic laid out for one size of picture. */
export interface Drawing {
  /** Its place in the picture, all even. */
  readonly box: Box;
  /** From the box's own top left, in the order in which they are drawn. */
  readonly shapes: readonly Shape[];
}

/** The width of a line of text in the reel's typeface. */
export type Measure = (text: string, fontSize: number) => number;

export const COLOURS = {
  dark: '#16130F',
  sets: '#3B352E',
  light: '#FFFBF2',
  muted: '#E4DACA',
  ball: '#FFC533',
  shade: '#16130FD9',
  halo: '#16130FC0',
};

export const even = (length: number): number => 2 * Math.floor(length / 2);

export const block = (box: Box, colour: string): Fill => ({ kind: 'block', ...box, colour });

export const words = (box: Box, text: string, fontSize: number, colour: string): Words => ({
  kind: 'words',
  ...box,
  text,
  fontSize,
  colour,
  align: 'centre',
});
