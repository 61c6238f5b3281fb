import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import QuestionMark from 'lucide-react-native/icons/question-mark';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LINE, makeStyles, RADIUS, PALETTES, useColours } from '../../theme';
import type { ClipState } from './clips';

export const MARK_SIZE = 22;
const ICONS = { kept: Check, flagged: Flag, possible: QuestionMark, removed: X, leftOut: EyeOff };

/** A clip's state as a small square on the timeline. */
export const ClipMark = memo(function ClipMark({ state }: { state: ClipState }): ReactElement {
  const styles = useStyles();
  const { background, kept, flagText } = useColours();
  const Icon = ICONS[state];
  // Amber is light in both schemes, so what stands on it is dark in both.
  const color = {
    kept: background,
    flagged: PALETTES.light.text,
    possible: flagText,
    removed: background,
    leftOut: kept,
  }[state];
  return (
    <View aria-hidden style={[styles.mark, styles[state]]}>
      <Icon size={16} color={color} strokeWidth={2.5} />
    </View>
  );
});

const useStyles = makeStyles((colours) => ({
  mark: {
    borderRadius: RADIUS.s,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  kept: { backgroundColor: colours.kept },
  flagged: { backgroundColor: colours.flagged },
  possible: {
    backgroundColor: colours.background,
    borderWidth: LINE.thick,
    borderStyle: 'dashed',
    borderColor: colours.flagText,
  },
  removed: { backgroundColor: colours.removed },
  leftOut: {
    backgroundColor: colours.background,
    borderWidth: LINE.thick,
    borderColor: colours.kept,
  },
}));
