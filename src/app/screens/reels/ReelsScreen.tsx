import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { SavedReel } from '../../../core/saved-reels/saved-reel';
import type { Sources } from '../../../core/source';
import { isUnfinished } from '../../../jobs/job';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Poster } from '../../components/Poster';
import { Pressable } from '../../components/Pressable';
import { Screen } from '../../components/Screen';
import { Still } from '../../components/Still';
import { Caption, Text } from '../../components/Text';
import { formatMoment } from '../../dates';
import { useRoutes } from '../../routes';
import { newId } from '../../state/ids';
import { jobOf, useJobs } from '../../state/jobs';
import { deleteReel, readReels, useReels } from '../../state/reels';
import { library } from '../../state/saving';
import { accessToAll } from '../../state/sources';
import { makeStyles, RADIUS, SPACE, useLayout } from '../../theme';
import { useLoaded } from '../../use-loaded';
import { ReelMenu } from './ReelMenu';

/** The recordings that can be read now, by project id. */
type Recordings = ReadonlyMap<string, Sources>;

async function readableRecordings(): Promise<Recordings> {
  const readable = new Map<string, Sources>();
  for (const { id, sources } of await library().listProjects()) {
    if ((await accessToAll(sources)) === 'ready') readable.set(id, sources);
  }
  return readable;
}

export function ReelsScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useRoutes();
  const focused = useIsFocused();
  const stored = useReels((state) => state.stored);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  useEffect(readReels, []);
  const recordings = useLoaded(
    useCallback(async () => (focused ? readableRecordings() : null), [focused]),
  );

  const { reels = [], damaged = [] } = stored ?? {};
  const open = (reelId: string): void => navigation.navigate('Reel', { reelId });
  const menuReel = reels.find(({ id }) => id === menuFor);
  return (
    <Screen
      tab
      title={i18n.t('Reels')}
      layout={reels.length ? 'wide' : 'column'}
      footer={
        <Button
          kind="primary"
          icon={Plus}
          label={i18n.t('New reel')}
          onPress={() => open(newId())}
        />
      }
    >
      {damaged.map((id) => (
        <Notice
          key={id}
          tone="error"
          message={i18n.t('A saved reel is damaged, and cannot be opened.')}
        >
          <Button kind="danger" label={i18n.t('Delete it')} onPress={() => void deleteReel(id)} />
        </Notice>
      ))}
      {stored && !reels.length && (
        <Poster
          title={i18n.t('No reels yet')}
          message={i18n.t(
            'A reel gathers rallies from any of your matches: one player’s day, or the best of a season. Come back to it whenever you like.',
          )}
        />
      )}
      {reels.length > 0 && (
        <View role="list" style={styles.cards}>
          {reels.map((reel) => (
            <ReelCard
              key={reel.id}
              reel={reel}
              recordings={recordings ?? null}
              onOpen={() => open(reel.id)}
              onMenu={() => setMenuFor(reel.id)}
            />
          ))}
        </View>
      )}
      {menuReel && <ReelMenu reel={menuReel} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}

interface CardProps {
  readonly reel: SavedReel;
  readonly recordings: Recordings | null;
  readonly onOpen: () => void;
  readonly onMenu: () => void;
}

const PICTURES = 3;
const PICTURE_HEIGHT = 112;

function useExportWords(reelId: string): string | null {
  return useJobs(() => {
    const job = jobOf(reelId, 'export');
    if (!job) return null;
    if (!isUnfinished(job))
      return job.phase === 'done' ? i18n.t('Ready to share') : i18n.t('The export failed');
    const share = job.progress?.share ?? 0;
    return job.phase === 'running'
      ? i18n.t('Exporting {share, number, percent}', { share: Math.floor(share * 100) / 100 })
      : i18n.t('Waiting to export');
  });
}

function ReelCard({ reel, recordings, onOpen, onMenu }: CardProps): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  const exporting = useExportWords(reel.id);
  const ticked = reel.picks.filter(({ unticked }) => !unticked);
  const matchCount = new Set(ticked.map(({ projectId }) => projectId)).size;
  const pictured = ticked.filter(({ projectId }) => recordings?.has(projectId)).slice(0, PICTURES);
  return (
    <View role="listitem" style={[styles.card, wide && styles.tile]}>
      <Pressable role="button" onPress={onOpen} style={({ pressed }) => pressed && styles.pressed}>
        <View style={styles.pictures}>
          {!pictured.length && (
            <Still sources={null} timeMs={0} height={PICTURE_HEIGHT} style={styles.picture} />
          )}
          {pictured.map(({ projectId, startMs, endMs }, index) => (
            <Still
              key={index}
              sources={recordings?.get(projectId) ?? null}
              timeMs={Math.floor((startMs + endMs) / 2)}
              height={PICTURE_HEIGHT}
              style={styles.picture}
            />
          ))}
        </View>
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {reel.name}
          </Text>
          <Caption>
            {i18n.t('{count, plural, one {# rally} other {# rallies}}', { count: ticked.length })} ·{' '}
            {i18n.t('{count, plural, one {# match} other {# matches}}', { count: matchCount })}
          </Caption>
          <Caption colour={exporting ? 'accentText' : 'textMuted'}>
            {exporting ?? i18n.t('Changed {when}', { when: formatMoment(reel.updatedAt) })}
          </Caption>
        </View>
      </Pressable>
      <IconButton
        icon={Ellipsis}
        label={i18n.t('More for {name}', { name: reel.name })}
        style={styles.more}
        onPress={onMenu}
      />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.l },
  card: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.l,
    backgroundColor: colours.surface,
  },
  tile: { width: 340, flexGrow: 1, maxWidth: 389 },
  pressed: { backgroundColor: colours.fill },
  pictures: { flexDirection: 'row', gap: 2 },
  picture: { flex: 1 },
  words: { padding: SPACE.l, paddingTop: SPACE.m, paddingRight: 56 },
  more: { position: 'absolute', right: SPACE.s, top: PICTURE_HEIGHT + SPACE.s },
}));
