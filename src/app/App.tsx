import { StatusBar } from 'expo-status-bar';
import { Component, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../core/i18n';
import { Button } from './components/Button';
import { TapShield } from './components/TapShield';
import { Toasts } from './components/Toasts';
import { Unsaved } from './components/Unsaved';
import { loadFonts } from './fonts';
import { BrowserWarning, CannotStart, Halt } from './Halt';
import { followLanguage } from './language';
import { Navigator } from './Navigator';
import { installation } from './platform/installation';
import { startUp } from './startup';
import { explain } from './state/notices';
import { makeStyles } from './theme';

type Start = { phase: 'starting' | 'waiting' | 'ready' } | { phase: 'failed'; error: unknown };

followLanguage();

export function App(): ReactElement {
  const styles = useStyles();
  const [hasFonts, setHasFonts] = useState(false);
  const [start, setStart] = useState<Start>({ phase: 'starting' });
  const [tries, setTries] = useState(0);

  useEffect(() => void loadFonts().then(() => setHasFonts(true)), []);
  useEffect(() => {
    startUp(() => setStart({ phase: 'waiting' })).then(
      () => setStart({ phase: 'ready' }),
      (error: unknown) => setStart({ phase: 'failed', error }),
    );
  }, [tries]);

  const startAgain = (): void => {
    setStart({ phase: 'starting' });
    setTries(tries + 1);
  };

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <Unsaved />
        {hasFonts && <Stage start={start} onRetry={installation.reload ?? startAgain} />}
        <Toasts />
        <TapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Stage({ start, onRetry }: { start: Start; onRetry: () => void }): ReactNode {
  switch (start.phase) {
    case 'starting':
      return null;
    case 'waiting':
      return (
        <Halt
          title={i18n.t('VolleyReel is open in another tab')}
          message={i18n.t(
            'Only one tab at a time can work on your projects. Carry on in the other one, or close it and this one takes over.',
          )}
        />
      );
    case 'failed':
      return <CannotStart error={start.error} onRetry={onRetry} />;
    case 'ready':
      return (
        <CrashGuard>
          <Navigator />
          <BrowserWarning />
        </CrashGuard>
      );
  }
}

/** A screen that throws would otherwise leave a blank page. */
class CrashGuard extends Component<{ children: ReactNode }, { message: string | null }> {
  override state = { message: null };

  static getDerivedStateFromError(error: unknown): { message: string } {
    return { message: explain(error) };
  }

  override render(): ReactNode {
    if (this.state.message === null) return this.props.children;
    return (
      <Halt title={i18n.t('This screen failed')} message={this.state.message}>
        <Button
          kind="primary"
          label={i18n.t('Back to your projects')}
          onPress={() => this.setState({ message: null })}
        />
      </Halt>
    );
  }
}

const useStyles = makeStyles((colours) => ({
  app: { flex: 1, backgroundColor: colours.background },
}));
