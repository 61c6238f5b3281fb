import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LINE, makeStyles, READING_WIDTH, SPACE, TARGET, useColours, useLayout } from '../theme';
import { onKeys } from './keyboard';
import { Pressable } from './Pressable';
import { Text } from './Text';

const TABS = [
  { name: 'Projects', Icon: Volleyball },
  { name: 'Reels', Icon: Clapperboard },
  { name: 'Settings', Icon: SlidersHorizontal },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const { wide } = useLayout();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, Icon }) => {
          const active = state.routes[state.index]?.name === name;
          const colour = active ? 'accentText' : 'textMuted';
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
                wide && styles.inline,
                active && styles.active,
                pressed && styles.pressed,
              ]}
            >
              <Icon size={22} color={colours[colour]} aria-hidden />
              <Text variant={wide ? 'label' : 'tag'} colour={colour}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: {
    backgroundColor: colours.background,
    borderTopWidth: LINE.thick,
    borderColor: colours.text,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: TARGET + SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderTopWidth: SPACE.xs,
    borderColor: 'transparent',
  },
  inline: { flexDirection: 'row', gap: SPACE.s },
  active: { borderColor: colours.accent },
  pressed: { backgroundColor: colours.fill },
}));
