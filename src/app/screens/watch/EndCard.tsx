import Clapperboard from 'lucide-react-native/icons/clapperboard';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { isFiltering, NO_FILTER } from '../../../core/filter';
import { i18n } from '../../../core/i18n';
import { Button } from '../../components/Button';
import { Caption, Heading } from '../../components/Text';
import { useRoutes } from '../../routes';
import { useIsAnalysing } from '../../state/analysis-progress';
import { chooseRallies } from '../../state/export-choice';
import { setFilter, useFilter } from '../../state/filter';
import { makeStyles, RADIUS, SPACE, useColours, useLayout } from '../../theme';
import { useWatch, useWatchState } from './session';

/** What comes next, in the middle of its parent, once there is nothing more to play. */
export function EndCard(): ReactElement | null {
  const shows = useWatchState(
    ({ entries, ended, spotlight }) => !spotlight && (ended || !entries.length),
  );
  return shows ? <NextSteps /> : null;
}

function NextSteps(): ReactElement {
  const session = useWatch();
  const navigation = useRoutes();
  const analysing = useIsAnalysing();
  const filtering = useFilter(({ filter }) => isFiltering(filter));
  const empty = useWatchState(({ entries }) => entries.length === 0);
  const hasStars = useWatchState(({ entries }) => entries.some(({ clip }) => clip.starred));

  const again = (
    <Button icon={RotateCcw} label={i18n.t('Watch again')} onPress={() => session.restart()} />
  );
  const showAll = (
    <Button label={i18n.t('Watch every rally')} onPress={() => setFilter(NO_FILTER)} />
  );
  if (analysing) {
    return (
      <Card
        busy
        title={i18n.t('Finding rallies…')}
        hint={i18n.t('The next one plays as soon as it is found.')}
      >
        {empty ? filtering && showAll : again}
      </Card>
    );
  }
  if (empty && filtering)
    return <Card title={i18n.t('No rally matches the filter')}>{showAll}</Card>;
  if (empty) {
    return (
      <Card title={i18n.t('No rallies to watch')} hint={i18n.t('Find them or add them in Review.')}>
        <Button label={i18n.t('Back to Review')} onPress={() => navigation.popTo('Review')} />
      </Card>
    );
  }
  return (
    <Card title={i18n.t('That was the last rally')}>
      <Button
        kind="primary"
        icon={Clapperboard}
        label={i18n.t('Make a reel of these')}
        onPress={() => {
          chooseRallies(filtering ? 'filter' : 'all');
          navigation.navigate('Export');
        }}
      />
      {again}
      {hasStars && !filtering && (
        <Button
          icon={Star}
          label={i18n.t('Watch the starred')}
          onPress={() => setFilter({ starred: true })}
        />
      )}
    </Card>
  );
}

interface CardProps {
  readonly title: string;
  readonly hint?: string;
  readonly busy?: boolean;
  readonly children: ReactNode;
}

function Card({ title, hint, busy, children }: CardProps): ReactElement {
  const styles = useStyles();
  const { accent } = useColours();
  const { short } = useLayout();
  return (
    <View style={styles.place}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        {busy && <ActivityIndicator color={accent} aria-label={i18n.t('Working')} />}
        <Heading aria-live="polite" style={styles.centred}>
          {title}
        </Heading>
        {hint ? <Caption style={styles.centred}>{hint}</Caption> : null}
        <View style={short ? styles.row : styles.stack}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  place: {
    position: 'absolute',
    inset: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  card: { flexGrow: 0, maxWidth: '100%', borderRadius: RADIUS.l, backgroundColor: colours.surface },
  content: { gap: SPACE.m, padding: SPACE.l },
  centred: { textAlign: 'center' },
  stack: { gap: SPACE.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s },
}));
