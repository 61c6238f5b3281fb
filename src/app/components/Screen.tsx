import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { i18n } from '../../core/i18n';
import { useRoutes } from '../routes';
import { useProject } from '../state/project';
import { LINE, makeStyles, PAGE_WIDTH, READING_WIDTH, SPACE, TARGET, useLayout } from '../theme';
import { IconButton } from './Button';
import { Caption, Heading } from './Text';
import { ToastArea } from './Toasts';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  /** One of the tabs: a large title, no way back, and the tab bar beneath or beside it. */
  readonly tab?: boolean;
  /** At the end of the header. */
  readonly actions?: ReactNode;
  /** Pinned at the bottom, within reach of the thumb. */
  readonly footer?: ReactNode;
  /**
   * `column` scrolls, with margins, at reading width, and `wide` at a laptop's. `fill` leaves all
   * that to the children.
   */
  readonly layout?: 'column' | 'wide' | 'fill';
  readonly children: ReactNode;
}

export function Screen(props: Props): ReactElement {
  const { title, subtitle, tab, actions, footer, layout = 'column', children } = props;
  const styles = useStyles();
  const navigation = useRoutes();
  const { margin, short, wide } = useLayout();
  const [scrolled, setScrolled] = useState(false);
  const insets = useSafeAreaInsets();
  const width = layout === 'column' ? READING_WIDTH : PAGE_WIDTH;
  const column = [styles.column, { maxWidth: width + 2 * margin, paddingHorizontal: margin }];
  const safe = {
    paddingTop: insets.top,
    paddingLeft: tab && wide ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: tab && !wide ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.screen, safe]}>
      <View
        style={[
          styles.header,
          short && styles.shortHeader,
          (tab || layout !== 'fill') && column,
          tab
            ? short
              ? styles.shortTabHeader
              : styles.tabHeader
            : { paddingHorizontal: margin - SPACE.m },
        ]}
      >
        {!tab && (
          <IconButton
            icon={ArrowLeft}
            label={i18n.t({ id: 'Back (to the screen before)', message: 'Back' })}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.fill, short && styles.inline]}>
          <Heading
            level={1}
            variant={tab && !short ? 'title' : 'heading'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
          >
            {title}
          </Heading>
          {subtitle ? (
            <Caption numberOfLines={1} style={short && styles.fill}>
              {subtitle}
            </Caption>
          ) : null}
        </View>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {layout === 'fill' ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={100}
              onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
              style={[styles.edge, scrolled && styles.line]}
              contentContainerStyle={[column, styles.content]}
            >
              {children}
            </ScrollView>
          )}
          <ToastArea rank="page" />
        </View>
        {footer ? (
          <View style={[styles.edge, (!tab || scrolled) && styles.line]}>
            <View style={[column, styles.footer, short && styles.shortFooter]}>
              <View style={[styles.buttons, wide && layout !== 'column' && styles.atEnd]}>
                {footer}
              </View>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen of the open project. It names the project, and says so if its match is simulated. */
export function ProjectScreen(props: Omit<Props, 'subtitle' | 'tab'>): ReactElement {
  const subtitle = useProject(({ name, simulated }) =>
    simulated ? i18n.t('Simulated · {name}', { name }) : name,
  );
  return <Screen {...props} subtitle={subtitle} />;
}

const useStyles = makeStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  shortHeader: { minHeight: TARGET, paddingVertical: 0 },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.m },
  shortTabHeader: { paddingTop: SPACE.s },
  tabHeader: { paddingTop: SPACE.xl, paddingBottom: SPACE.s },
  content: { flexGrow: 1, gap: SPACE.xl, paddingTop: SPACE.s, paddingBottom: SPACE.xl },
  edge: { borderTopWidth: LINE.thin, borderColor: 'transparent' },
  line: { borderColor: colours.line },
  footer: { paddingVertical: SPACE.m },
  shortFooter: { paddingVertical: SPACE.xs },
  buttons: { gap: SPACE.s },
  atEnd: { width: 400, alignSelf: 'flex-end' },
}));
