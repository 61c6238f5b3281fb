import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { i18n } from '../../core/i18n';
import { LINE, makeStyles, RADIUS, SPACE, useLayout } from '../theme';
import { IconButton } from './Button';
import { Pressable } from './Pressable';
import { TapShield } from './TapShield';
import { Heading } from './Text';

interface Props {
  readonly title: string;
  readonly onClose: () => void;
  /** On a wide screen it is a panel down the right side, and the picture stays in view, undimmed. */
  readonly side?: boolean;
  /** Stays at the bottom while the rest scrolls. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** A sheet at the bottom of a phone, and a box in the middle of anything wider. Mount it to show it. */
export function Dialog({ title, onClose, side, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const isPanel = wide && side;
  const lastPadding = { paddingBottom: insets.bottom + SPACE.l };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, which gestures need a root in. */}
      <GestureHandlerRootView style={[styles.window, !isPanel && styles.dimmed]}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.stage,
            wide && styles.centred,
            isPanel && styles.atSide,
            { marginTop: insets.top + (isPanel ? 0 : SPACE.s), marginRight: insets.right },
          ]}
        >
          <View style={[styles.sheet, wide && styles.box, isPanel && styles.panel]}>
            <View style={styles.top}>
              <Heading style={styles.title}>{title}</Heading>
              <IconButton icon={X} label={i18n.t('Close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !footer && lastPadding]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={[styles.footer, lastPadding]}>{footer}</View> : null}
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </KeyboardAvoidingView>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles((colours) => ({
  window: { flex: 1 },
  dimmed: { backgroundColor: colours.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', marginBottom: SPACE.s },
  atSide: { alignItems: 'flex-end', marginBottom: 0 },
  outside: { position: 'absolute', inset: 0, cursor: 'auto' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderTopLeftRadius: RADIUS.l,
    borderTopRightRadius: RADIUS.l,
  },
  box: { width: 480, borderRadius: RADIUS.l, borderWidth: LINE.thin, borderColor: colours.line },
  panel: {
    flex: 1,
    width: '27%',
    minWidth: 330,
    maxWidth: 440,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  top: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, paddingLeft: SPACE.l },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.l, gap: SPACE.m },
  footer: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
}));
