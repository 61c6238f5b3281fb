import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../core/i18n';
import { LINE, makeStyles, RADIUS, READING_WIDTH, SPACE, TARGET, useColours } from '../theme';
import { onKeys } from './keyboard';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** By the names of their routes. */
const TABS = {
  Projects: { Icon: Volleyball, label: () => i18n.t('Projects') },
  Reels: { Icon: Clapperboard, label: () => i18n.t('Reels') },
  Settings: { Icon: SlidersHorizontal, label: () => i18n.t('Settings') },
};

/** Along the bottom, or a rail down the side where the navigator's `tabBarPosition` is `left`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const current = state.routes[state.index];
  const isRail = !!current && descriptors[current.key]?.options.tabBarPosition === 'left';
  const safe = isRail
    ? { paddingLeft: insets.left, paddingTop: insets.top }
    : { paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[isRail ? styles.rail : styles.bar, safe]}>
      <View role="tablist" style={isRail ? styles.column : styles.row}>
        {Object.entries(TABS).map(([name, { Icon, label }]) => {
          const active = current?.name === name;
          const show = (): void => navigation.navigate(name);
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={show}
              {...onKeys({ ' ': show })}
              style={({ pressed }) => [
                styles.tab,
                !isRail && styles.fill,
                pressed && styles.pressed,
              ]}
            >
              <View style={[styles.icon, active && styles.active]}>
                <Icon size={22} color={colours[active ? 'accentText' : 'textMuted']} aria-hidden />
              </View>
              <Text
                variant="tag"
                colour={active ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
              >
                {label()}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: { backgroundColor: colours.surface, borderTopWidth: LINE.thin, borderColor: colours.line },
  rail: {
    backgroundColor: colours.surface,
    borderRightWidth: LINE.thin,
    borderColor: colours.line,
  },
  row: { flexDirection: 'row', width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  column: { width: 92, gap: SPACE.m, paddingTop: SPACE.l },
  fill: { flex: 1 },
  tab: { minHeight: TARGET, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.l, borderRadius: RADIUS.pill },
  active: { backgroundColor: colours.accentFill },
  pressed: { opacity: 0.6 },
}));
