import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { i18n } from '../../core/i18n';
import { dismissToast, useToast, type Toast } from '../state/notices';
import { LINE, makeStyles, RADIUS, SPACE, useColours } from '../theme';
import { Button, IconButton } from './Button';
import { Text } from './Text';

const GLANCE_MS = 4000;
/** For a message that must be read, or answered. */
const READING_MS = 10_000;

/** A screen's own choice of place wins over that of `Beside`, and that over the one of `Screen`. */
const RANKS = { own: 0, layout: 1, page: 2 } as const;

/** The areas of the screen in front, best first. */
const useAreas = create<readonly { id: string; rank: number }[]>(() => []);

interface AreaProps {
  readonly edge?: 'top' | 'bottom';
  readonly rank?: keyof typeof RANKS;
}

/**
 * Shows the passing message inside its parent, along one edge. Put it last in a view that holds
 * neither the picture nor the main button.
 */
export function ToastArea({ edge = 'bottom', rank = 'own' }: AreaProps): ReactNode {
  const styles = useStyles();
  const id = useId();
  const focused = useIsFocused();
  const isBest = useAreas((areas) => areas[0]?.id === id);
  const toast = useToast((state) => state.toast);
  useEffect(() => {
    if (!focused) return;
    useAreas.setState(
      (areas) => [{ id, rank: RANKS[rank] }, ...areas].sort((a, b) => a.rank - b.rank),
      true,
    );
    return () => useAreas.setState((areas) => areas.filter((area) => area.id !== id), true);
  }, [id, rank, focused]);
  if (!isBest || !toast) return null;
  return (
    <View style={[styles.host, { [edge]: SPACE.s }]}>
      <Message toast={toast} />
    </View>
  );
}

/** Times and announces the passing message, and shows it where no screen has an area for it. */
export function Toasts(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const hasArea = useAreas((areas) => areas.length > 0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.tone === 'error' || toast.action ? READING_MS : GLANCE_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (hasArea || !toast) return null;
  return (
    <View style={[styles.host, { top: top + SPACE.xs }]}>
      <Message toast={toast} />
    </View>
  );
}

function Message({ toast }: { readonly toast: Toast }): ReactElement {
  const styles = useStyles();
  const { danger } = useColours();
  const { message, tone, action } = toast;
  const failed = tone === 'error';
  return (
    <View role={failed ? 'alert' : 'status'} style={[styles.toast, failed && styles.error]}>
      {failed && <CircleAlert size={20} color={danger} aria-hidden style={styles.icon} />}
      <Text variant="tag" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          kind="quiet"
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon={X}
        label={i18n.t({ id: 'Dismiss (a message)', message: 'Dismiss' })}
        onPress={dismissToast}
      />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  host: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.m,
    borderWidth: LINE.thin,
    borderColor: colours.outline,
    backgroundColor: colours.fill,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  error: { backgroundColor: colours.dangerFill, borderColor: colours.danger },
  icon: { marginRight: SPACE.s },
  message: { flex: 1, paddingVertical: SPACE.s },
  action: { maxWidth: '40%' },
}));
