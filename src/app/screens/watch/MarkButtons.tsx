import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import { hasTag, isPlayer, isSameTag, shownLabelOf, type Tag } from '../../../core/tags';
import { onKeys } from '../../components/keyboard';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { listenForKeys } from '../../keys/key-presses';
import { TagChipsView } from '../../tags';
import { LINE, makeStyles, RADIUS, SPACE, useColours, useLayout } from '../../theme';
import { useControls, useControlsState } from './controls-state';
import { useCurrentClip, useWatch } from './session';

/** The width of the Star, which a thumb must find without looking. */
export const STAR_SIZE = 68;
const NUMBERED_TAGS = 9;

export function StarButton(): ReactElement {
  const styles = useStyles();
  const { star, video } = useColours();
  const controls = useControls();
  const starred = useCurrentClip()?.starred ?? false;
  const press = (): void => controls.mark('star');
  return (
    <Pressable
      role="checkbox"
      aria-label={i18n.t({ id: 'Star (give a rally a star)', message: 'Star' })}
      aria-checked={starred}
      onPress={press}
      {...onKeys({ ' ': press })}
      style={({ pressed }) => [styles.star, starred && styles.starred, pressed && styles.pressed]}
    >
      <Star size={32} color={starred ? video : star} fill={starred ? video : 'none'} aria-hidden />
    </Pressable>
  );
}

interface Props {
  readonly offered: readonly Tag[];
}

/** Stays beside the Star when the other tags fade, so that following one player takes one tap a rally. */
export function QuickTag({ offered }: Props): ReactElement | null {
  const styles = useStyles();
  const controls = useControls();
  const clip = useCurrentClip();
  const last = useControlsState((state) => state.lastTag);
  const tag = offered.find((own) => last && isSameTag(own, last)) ?? offered.find(isPlayer);
  if (!tag || !clip) return null;
  const checked = hasTag(clip, tag);
  // Keys and screen readers have the same tag among the chips.
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="quick-tag"
      onPress={() => controls.mark(tag)}
      style={({ pressed }) => [styles.quick, checked && styles.checked, pressed && styles.pressed]}
    >
      <Text
        variant="tag"
        colour={checked ? 'background' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.quickLabel}
      >
        {shownLabelOf(tag)}
      </Text>
    </Pressable>
  );
}

export function Tags(props: Props & { layout: 'wrap' | 'rows' | 'line' }): ReactElement | null {
  const session = useWatch();
  const controls = useControls();
  const clip = useCurrentClip();
  const { wide, short } = useLayout();
  if (!clip) return null;
  const numberOf = (tag: Tag): string | undefined => {
    const number = props.offered.indexOf(tag) + 1;
    return number <= NUMBERED_TAGS ? String(number) : undefined;
  };
  return (
    <TagChipsView
      {...props}
      clip={clip}
      inset={SPACE.m}
      shortcutOf={listenForKeys && wide && !short ? numberOf : undefined}
      onToggle={(tag) => controls.mark(tag)}
      onAdd={(kind) => session.openSheet(kind)}
    />
  );
}

const useStyles = makeStyles((colours) => {
  const button = {
    width: STAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: LINE.thin,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  } as const;
  return {
    star: { ...button, height: STAR_SIZE, borderRadius: RADIUS.pill },
    starred: { borderColor: colours.star, backgroundColor: colours.star },
    quick: { ...button, minHeight: 48, paddingHorizontal: 2, borderRadius: RADIUS.l },
    checked: { borderColor: colours.text, backgroundColor: colours.text },
    quickLabel: { textAlign: 'center' },
    pressed: { opacity: 0.7, transform: [{ scale: 0.94 }] },
  };
});
