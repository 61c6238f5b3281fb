import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { Point } from '../../../core/project';
import { isPlayer, isSameTag, labelOf, tagKey, type Tag } from '../../../core/tags';
import { Button, IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { TagChip } from '../../tags';
import { SPACE } from '../../theme';
import { useCurrentClip, useWatch, useWatchState } from './session';
import {
  changeSpotlight,
  deleteSpotlight,
  nudgeSpotlight,
  saveSpotlight,
  spotlightOf,
} from './spotlight';
import { RallyScrubber } from './Whereabouts';

/** A screen reader takes the taps, so it gets actions that move the ring. */
const moves = (): { name: string; label: string; by: Point }[] => [
  { name: 'up', label: i18n.t('Move the ring up'), by: { x: 0, y: -0.05 } },
  { name: 'left', label: i18n.t('Move the ring left'), by: { x: -0.05, y: 0 } },
  { name: 'down', label: i18n.t('Move the ring down'), by: { x: 0, y: 0.05 } },
  { name: 'right', label: i18n.t('Move the ring right'), by: { x: 0.05, y: 0 } },
];

interface Props {
  readonly offered: readonly Tag[];
  /** Two lines in place of four. */
  readonly flat?: boolean;
}

/** Takes the controls' place while a spotlight is being placed. */
export function SpotlightPanel({ offered, flat }: Props): ReactElement | null {
  const session = useWatch();
  const clip = useCurrentClip();
  const draft = useWatchState((state) => state.spotlight);
  if (!clip || !draft) return null;
  const { player } = session;
  const stored = spotlightOf(clip, draft.player);
  const players = offered.filter(isPlayer);

  const move = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const by = moves().find(({ name }) => name === nativeEvent.actionName)?.by;
    if (by) nudgeSpotlight(session, by);
  };
  const hint = (
    <Text
      variant="label"
      aria-live="polite"
      accessibilityActions={moves().map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={move}
      style={flat ? styles.fill : styles.centred}
    >
      {draft.point
        ? i18n.t('Tap again to move the ring.')
        : i18n.t('Find the moment, then tap the player.')}
    </Text>
  );
  const frames = (
    <View style={[styles.row, flat && styles.fill]}>
      <IconButton
        repeats
        icon={StepBack}
        label={i18n.t('One frame back')}
        onPress={() => player.stepFrames(-1)}
      />
      <RallyScrubber />
      <IconButton
        repeats
        icon={StepForward}
        label={i18n.t('One frame on')}
        onPress={() => player.stepFrames(1)}
      />
    </View>
  );
  const who = players.length > 0 && (
    <ScrollView
      horizontal
      role="group"
      aria-label={i18n.t('Who is in the ring')}
      showsHorizontalScrollIndicator={false}
      style={flat && styles.fill}
      contentContainerStyle={styles.row}
    >
      <Text variant="caption" colour="textMuted">
        {i18n.t('Who is it?')}
      </Text>
      {players.map((own) => {
        const checked = !!draft.player && isSameTag(own, draft.player);
        const choose = (): void => changeSpotlight(session, { player: checked ? null : own });
        return (
          <TagChip key={tagKey(own)} label={labelOf(own)} checked={checked} onPress={choose} />
        );
      })}
    </ScrollView>
  );
  const verdicts = (
    <View style={styles.row}>
      {stored && (
        <IconButton
          kind="danger"
          icon={Trash}
          label={i18n.t('Delete the spotlight')}
          onPress={() => deleteSpotlight(session)}
        />
      )}
      <Button label={i18n.t('Cancel')} style={styles.grow} onPress={() => session.release()} />
      <Button
        kind="primary"
        label={stored ? i18n.t('Replace') : i18n.t('Done')}
        disabled={!draft.point}
        style={styles.grow}
        onPress={() => saveSpotlight(session)}
      />
    </View>
  );
  const line = flat ? styles.row : styles.stack;
  return (
    <View style={[styles.panel, !flat && styles.stack]}>
      <View style={line}>
        {hint}
        {flat ? verdicts : frames}
      </View>
      <View style={line}>
        {who}
        {flat ? frames : verdicts}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  stack: { gap: SPACE.s },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centred: { textAlign: 'center', paddingTop: SPACE.s },
});
