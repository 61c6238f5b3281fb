import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { hasCode } from '../core/errors';
import { i18n } from '../core/i18n';
import { word, type Message } from '../core/messages';
import { Button } from './components/Button';
import { Dialog } from './components/Dialog';
import { Poster } from './components/Poster';
import { Text } from './components/Text';
import { eraseDatabase } from './platform/database';
import { installation } from './platform/installation';
import { explain } from './state/notices';
import { makeStyles, READING_WIDTH, SPACE } from './theme';
import { useAction } from './use-action';
import { useLoaded } from './use-loaded';

/** Stands in place of the whole app, while that cannot be shown. */
export function Halt(props: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="main" contentContainerStyle={styles.halt}>
      <Poster level={1} {...props} />
    </ScrollView>
  );
}

/** Erasing is offered only where the stored projects are damaged, since it cannot help otherwise. */
export function CannotStart(props: { error: unknown; onRetry: () => void }): ReactElement {
  const { error, onRetry } = props;
  const [asking, setAsking] = useState(false);
  const { run } = useAction();
  const erase = (): void => {
    setAsking(false);
    run(() => eraseDatabase().then(onRetry));
  };
  return (
    <Halt title={i18n.t('VolleyReel cannot start')} message={explain(error)}>
      <Button kind="primary" label={i18n.t('Try again')} onPress={onRetry} />
      {hasCode(error, 'badFile') && (
        <Button kind="danger" label={i18n.t('Start afresh')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <Dialog title={i18n.t('Erase all projects?')} onClose={() => setAsking(false)}>
          <Text>
            {i18n.t(
              'Their clips and scores will be gone for good. Your recordings, reels and saved project files stay where they are.',
            )}
          </Text>
          <Button kind="danger" label={i18n.t('Erase and start')} onPress={erase} />
          <Button label={i18n.t('Keep them')} onPress={() => setAsking(false)} />
        </Dialog>
      )}
    </Halt>
  );
}

const findShortcoming = async (): Promise<Message | null> => installation.shortcoming?.() ?? null;

/** Says at each start that this browser cannot do the job. Its projects can still be saved as files. */
export function BrowserWarning(): ReactNode {
  const shortcoming = useLoaded(findShortcoming);
  const [isRead, setIsRead] = useState(false);
  if (!shortcoming || isRead) return null;
  return (
    <Dialog title={i18n.t('Use another browser')} onClose={() => setIsRead(true)}>
      <Text>{word(shortcoming)}</Text>
      <Button label={i18n.t('Look around anyway')} onPress={() => setIsRead(true)} />
    </Dialog>
  );
}

const useStyles = makeStyles(() => ({
  halt: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    padding: SPACE.xl,
  },
}));
