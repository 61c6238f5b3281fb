import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast } from '../state/notices';
import { LINE, makeStyles, READING_WIDTH, SPACE, TARGET } from '../theme';
import { Button, IconButton } from './Button';
import { Text } from './Text';

const GLANCE_MS = 4000;
/** For a message that must be read, or answered. */
const READING_MS = 10_000;

/** The passing message. It lies below the header, clear of the thumb's buttons. */
export function Toasts(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  const colour = toast?.tone === 'error' ? 'onAccent' : 'background';

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.tone === 'error' || toast.action ? READING_MS : GLANCE_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.host, { top: top + TARGET + SPACE.l }]}>
      {toast && (
        <View
          role={toast.tone === 'error' ? 'alert' : 'status'}
          style={[styles.toast, toast.tone === 'error' && styles.error]}
        >
          <Text colour={colour} style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Button
              kind="quiet"
              colour={colour}
              style={styles.clear}
              label={toast.action.label}
              onPress={() => {
                dismissToast();
                toast.action?.onPress();
              }}
            />
          )}
          <IconButton
            icon={X}
            colour={colour}
            style={styles.clear}
            label="Dismiss"
            onPress={dismissToast}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  host: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: READING_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.text,
    // It often lies over the video, which is as dark.
    borderWidth: LINE.thin,
    borderColor: colours.background,
  },
  error: { backgroundColor: colours.accent },
  clear: { backgroundColor: 'transparent' },
  message: { flex: 1, paddingLeft: SPACE.m, paddingVertical: SPACE.s },
}));
