import { StatusBar } from 'expo-status-bar';
import { Component, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from './components/Button';
import { Poster } from './components/Poster';
import { TapShield } from './components/TapShield';
import { Toasts } from './components/Toasts';
import { Unsaved } from './components/Unsaved';
import { Navigator } from './Navigator';
import { loadFonts, startUp } from './startup';
import { explain } from './state/notices';
import { makeStyles, READING_WIDTH, SPACE } from './theme';

type Start = { phase: 'starting' | 'waiting' | 'ready' } | { phase: 'failed'; message: string };

export function App(): ReactElement {
  const styles = useStyles();
  const [hasFonts, setHasFonts] = useState(false);
  const [start, setStart] = useState<Start>({ phase: 'starting' });

  useEffect(() => {
    void loadFonts().then(() => setHasFonts(true));
    startUp(() => setStart({ phase: 'waiting' })).then(
      () => setStart({ phase: 'ready' }),
      (error: unknown) => setStart({ phase: 'failed', message: explain(error) }),
    );
  }, []);

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <Unsaved />
        {hasFonts && <Stage start={start} />}
        <Toasts />
        <TapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Stage({ start }: { start: Start }): ReactNode {
  switch (start.phase) {
    case 'starting':
      return null;
    case 'waiting':
      return (
        <Halt
          title="VolleyReel is open in another tab"
          message="Only one tab at a time can work on your projects. Carry on in the other one, or close it and this one takes over."
        />
      );
    case 'failed':
      return <Halt title="VolleyReel cannot start" message={start.message} />;
    case 'ready':
      return (
        <CrashGuard>
          <Navigator />
        </CrashGuard>
      );
  }
}

function Halt(props: { title: string; message: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="main" contentContainerStyle={styles.halt}>
      <Poster level={1} {...props} />
    </ScrollView>
  );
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
      <Halt title="This screen failed" message={this.state.message}>
        <Button
          kind="primary"
          label="Back to your projects"
          onPress={() => this.setState({ message: null })}
        />
      </Halt>
    );
  }
}

const useStyles = makeStyles((colours) => ({
  app: { flex: 1, backgroundColor: colours.floor },
  halt: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    padding: SPACE.xl,
  },
}));
