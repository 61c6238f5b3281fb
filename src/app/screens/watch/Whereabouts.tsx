import { useEffect, useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { Caption, Heading, Text } from '../../components/Text';
import { useFilterSummary } from '../../filter';
import { Scrubber, spanClock } from '../../player';
import { useProject } from '../../state/project';
import { makeStyles, RADIUS, SPACE } from '../../theme';
import { useCurrentClip, useCurrentEntry, useWatch, useWatchState } from './session';

/** "12 of 86", which a screen reader hears at each change, over what is being watched. */
export function Position({ brief }: { readonly brief?: boolean }): ReactElement {
  const styles = useStyles();
  const place = useWatchState(({ index }) => index + 1);
  const count = useWatchState(({ entries }) => entries.length);
  const position = count
    ? i18n.t('{place} of {count}', { place, count })
    : i18n.t({ id: 'Watch (play in full screen)', message: 'Watch' });
  const number = useWatchState(({ entries, index }) => entries[index]?.number);
  const name = useProject(({ name, simulated }) =>
    simulated ? i18n.t('Simulated · {name}', { name }) : name,
  );
  const filter = useFilterSummary()?.words;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(position);
  }, [position]);
  return (
    <View style={!brief && styles.position}>
      <Heading level={1} aria-live="polite" variant={brief ? 'label' : 'heading'} numberOfLines={1}>
        {position}
      </Heading>
      {!brief && (
        <Caption numberOfLines={1}>
          {filter && number
            ? `${i18n.t('Rally {number}', { number })} · ${filter}`
            : (filter ?? name)}
        </Caption>
      )}
    </View>
  );
}

/** The rally that is showing, as a line to drag along. */
export function RallyScrubber(): ReactElement {
  const styles = useStyles();
  const { player } = useWatch();
  const { startMs = 0, endMs = 1 } = useCurrentEntry() ?? {};
  const clock = useMemo(() => spanClock({ startMs, endMs }), [startMs, endMs]);
  return (
    <View style={styles.scrubber}>
      <Scrubber
        slim
        resumes
        player={player}
        clock={clock}
        label={i18n.t('Position in the rally')}
      />
    </View>
  );
}

/** The rally's note, as a subtitle along the bottom of its parent. */
export function NoteCaption({ large }: { readonly large?: boolean }): ReactElement | null {
  const styles = useStyles();
  const note = useCurrentClip()?.note;
  if (!note) return null;
  return (
    <View style={styles.captionPlace}>
      <Text
        testID="note"
        variant={large ? 'heading' : 'body'}
        colour="onVideo"
        numberOfLines={large ? 3 : 2}
        style={styles.caption}
      >
        {note}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  // A long name of a project or a filter leaves the score its room.
  position: { maxWidth: 260 },
  scrubber: { flex: 1, minWidth: 72 },
  captionPlace: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    bottom: SPACE.s,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    textAlign: 'center',
    borderRadius: RADIUS.m,
    backgroundColor: colours.scrim,
  },
}));
