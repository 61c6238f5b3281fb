import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LINE, makeStyles, SPACE, useLayout } from '../theme';
import { IconButton } from './Button';
import { Pressable } from './Pressable';
import { TapShield } from './TapShield';
import { Heading } from './Text';

interface Props {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet at the bottom of a phone, and a box in the middle of anything wider. Mount it to show it. */
export function Dialog({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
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
      <GestureHandlerRootView style={styles.window}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, wide && styles.centred, { marginTop: insets.top + SPACE.l }]}
        >
          <View style={[styles.sheet, wide && styles.box]}>
            <View style={styles.top}>
              <Heading style={styles.title}>{title}</Heading>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.l }]}
            >
              {children}
            </ScrollView>
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </KeyboardAvoidingView>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles((colours) => ({
  window: { flex: 1, backgroundColor: colours.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', marginBottom: SPACE.l },
  outside: { position: 'absolute', inset: 0, cursor: 'auto' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderTopWidth: LINE.thick,
    borderColor: colours.text,
  },
  box: { width: 480, borderWidth: LINE.thick },
  top: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, paddingLeft: SPACE.l },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.l, gap: SPACE.m },
}));
