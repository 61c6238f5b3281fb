import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { ToastArea } from '../../components/Toasts';
import { LINE, makeStyles, SPACE, TARGET, useLayout } from '../../theme';

/* The parts of the panel that lies beside, or below, a reel's player. */

export type PanelTab = 'rallies' | 'options';

const tabs = () =>
  [
    { tab: 'rallies', label: i18n.t('Rallies') },
    { tab: 'options', label: i18n.t('Options') },
  ] as const;

export function PanelTabs(props: {
  readonly value: PanelTab;
  readonly onChange: (tab: PanelTab) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs().map(({ tab, label }) => (
        <Pressable
          key={tab}
          role="tab"
          aria-selected={tab === props.value}
          onPress={() => props.onChange(tab)}
          style={({ pressed }) => [
            styles.tab,
            tab === props.value && styles.chosen,
            pressed && styles.pressed,
          ]}
        >
          <Text variant="label" colour={tab === props.value ? 'text' : 'textMuted'}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Takes the room between the tabs and the footer. Messages show at its bottom, where they hide neither. */
export function PanelBody({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().fill}>
      {children}
      <ToastArea edge="bottom" />
    </View>
  );
}

/** Controls with the panel's margins. */
export function PanelBlock({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={useStyles().block}>{children}</View>;
}

export function PanelScroll({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <PanelBody>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={useStyles().fill}>
        <PanelBlock>{children}</PanelBlock>
      </ScrollView>
    </PanelBody>
  );
}

/** Stays at the bottom, within reach of the thumb. */
export function PanelFooter({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.footer, useLayout().short && styles.shortFooter]}>{children}</View>;
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  tabs: { flexDirection: 'row', borderBottomWidth: LINE.thin, borderColor: colours.line },
  tab: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: LINE.thick,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colours.accent },
  pressed: { backgroundColor: colours.fill },
  block: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  footer: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  shortFooter: { paddingVertical: SPACE.xs },
}));
