import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../../../core/geometry';
import { clamp } from '../../../core/maths';
import { useLayout } from '../../theme';

export interface ReviewLayout {
  /** `upright` has the list under the picture; the other two have it beside. */
  readonly shape: 'upright' | 'sideways' | 'laptop';
  /** Height is too scarce for the timeline's largest form. */
  readonly cramped: boolean;
  /** Upright. Otherwise the picture takes the room that is left. */
  readonly pictureHeight: number;
  /** Of the list's column, where that is beside the picture. */
  readonly sideWidth: number;
}

/** Upright, a 4:3 picture still has the full width. One filmed upright would crowd out the list. */
const MOST_PICTURE_SHARE = 0.43;
/** The two rows of buttons under the picture of a sideways phone. */
const SIDEWAYS_CONTROLS = 92;
const CRAMPED_BELOW = { upright: 700, sideways: Infinity, laptop: 780 };

export function useReviewLayout(picture: Size): ReviewLayout {
  const { wide, short } = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const aspect = picture.width / picture.height;
  const shape = short ? 'sideways' : wide && width > height ? 'laptop' : 'upright';
  return {
    shape,
    cramped: height / window.fontScale < CRAMPED_BELOW[shape],
    pictureHeight: Math.min(Math.ceil(width / aspect), window.height * MOST_PICTURE_SHARE),
    sideWidth: short
      ? clamp(width - (height - SIDEWAYS_CONTROLS) * aspect, 276, 380)
      : clamp(width * 0.27, 320, 420),
  };
}
