import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../../../core/format';
import { i18n } from '../../../../core/i18n';
import { word } from '../../../../core/messages';
import { whyNotFast } from '../../../../core/reel/fast';
import { CHAT_BYTES, type ReelOptions } from '../../../../core/reel/options';
import { isBlank } from '../../../../core/reel/title';
import type { ReelSetup } from '../../../../core/saved-reels/saved-reel';
import { hasScore } from '../../../../core/score/score';
import { shownLabelOf } from '../../../../core/tags';
import { Button } from '../../../components/Button';
import { Chip, Choice } from '../../../components/Chip';
import { FeaturesPending } from '../../../components/FeaturesPending';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { outputs } from '../../../platform/outputs';
import { SPACE } from '../../../theme';
import type { Preview } from '../../preview/use-preview';
import { FramingChips } from './FramingChips';
import { TitleDialog } from './TitleDialog';

export type SetupChange = Partial<Omit<ReelSetup, 'options'>> & {
  readonly options?: Partial<ReelOptions>;
};

interface Props {
  readonly setup: ReelSetup;
  readonly preview: Preview;
  readonly onChange: (change: SetupChange) => void;
}

const resolutions = () =>
  [
    {
      value: 'source',
      label: i18n.t({ id: 'Source (the recording’s own resolution)', message: 'Source' }),
    },
    { value: '1080p', label: '1080p' },
    { value: '720p', label: '720p' },
  ] as const;

const sizeLimits = () =>
  [10e6, CHAT_BYTES, 25e6, 100e6].map((value) => ({
    value,
    label: formatBytes(value),
  }));

const corners = () =>
  [
    { corner: 'topLeft', label: i18n.t('Top left'), icon: ArrowUpLeft },
    { corner: 'topRight', label: i18n.t('Top right'), icon: ArrowUpRight },
    { corner: 'bottomLeft', label: i18n.t('Bottom left'), icon: ArrowDownLeft },
    { corner: 'bottomRight', label: i18n.t('Bottom right'), icon: ArrowDownRight },
  ] as const;

/** Whether any rally of the reel has a note, and whether any has a spotlight. */
function annotationsIn({ plan, reel }: Preview): { notes: boolean; spotlights: boolean } {
  const shown = new Set(plan?.entries.map(({ projectId, clipId }) => `${projectId} ${clipId}`));
  const clips = reel.projects.flatMap((project) =>
    project.clips.filter(
      (clip) => (clip.note || clip.spotlights.length) && shown.has(`${project.id} ${clip.id}`),
    ),
  );
  return {
    notes: clips.some(({ note }) => note.trim()),
    spotlights: clips.some(({ spotlights }) => spotlights.length),
  };
}

/** How the video is to look, and how large it may be. Export and a saved reel share these. */
export function SetupControls({ setup, preview, onChange }: Props): ReactElement {
  const { options, title, showsTitle, separate } = setup;
  const { plan, player, following } = preview;
  const [naming, setNaming] = useState(false);
  const set = (changed: Partial<ReelOptions>): void => onChange({ options: changed });
  const { projects } = preview.reel;
  const isScored = projects.some(hasScore);
  const has = annotationsIn(preview);
  const notFast = plan && whyNotFast(plan);

  const showCard = (): void => {
    player.pause();
    player.seek(0);
  };
  return (
    <>
      <FramingChips projects={projects} options={options} onChange={set} />
      {following && <FeaturesPending state={following} />}
      <View style={styles.group}>
        <Toggle
          label={i18n.t('Small, for chat')}
          hint={
            options.maxBytes
              ? i18n.t('The best picture that fits, and never larger.')
              : i18n.t('Under 16 MB, as chat apps often ask.')
          }
          value={options.maxBytes !== null}
          onChange={(small) => set({ maxBytes: small ? CHAT_BYTES : null })}
        />
        {options.maxBytes !== null && (
          <Choice
            compact
            label={i18n.t('Largest size')}
            options={sizeLimits()}
            value={options.maxBytes}
            onChange={(maxBytes) => set({ maxBytes })}
          />
        )}
        <Toggle
          label={i18n.t('Title card')}
          hint={[title.heading, title.number, ...title.lines].filter(Boolean).join(' · ')}
          value={showsTitle && (naming || !isBlank(title))}
          onChange={(on) => {
            onChange({ showsTitle: on });
            if (on) showCard();
            if (on && isBlank(title)) setNaming(true);
          }}
        />
        {showsTitle && !isBlank(title) && (
          <Button
            icon={PencilLine}
            label={i18n.t('Change the title')}
            onPress={() => (showCard(), setNaming(true))}
          />
        )}
        <Toggle
          label={i18n.t('Include score overlay')}
          hint={isScored ? undefined : i18n.t('There is no score yet. Open Score from Review.')}
          value={options.scoreboard && isScored}
          disabled={!isScored}
          onChange={(scoreboard) => set({ scoreboard })}
        />
        {options.scoreboard && isScored && (
          <View role="radiogroup" aria-label={i18n.t('Scoreboard’s corner')} style={styles.corners}>
            {corners().map(({ corner, ...chip }) => (
              <Chip
                compact
                key={corner}
                {...chip}
                selected={corner === options.corner}
                onPress={() => set({ corner })}
                style={styles.corner}
              />
            ))}
          </View>
        )}
        <Toggle
          label={i18n.t('Notes as captions')}
          hint={has.notes ? undefined : i18n.t('None of these rallies has a note.')}
          value={options.captions && has.notes}
          disabled={!has.notes}
          onChange={(captions) => set({ captions })}
        />
        {(has.spotlights || !options.spotlights) && (
          <Toggle
            label={i18n.t('Spotlights')}
            hint={
              options.player
                ? i18n.t(
                    'The picture stops for a second, with a ring round {player}. Rings on others are left out.',
                    { player: shownLabelOf(options.player) },
                  )
                : i18n.t('The picture stops for a second, with a ring round the player.')
            }
            value={options.spotlights}
            onChange={(spotlights) => set({ spotlights })}
          />
        )}
        <Toggle
          label={i18n.t({ id: 'Mute (export without sound)', message: 'Mute' })}
          value={options.mute}
          onChange={(mute) => set({ mute })}
        />
        {outputs.chooseTargets && (
          <Toggle
            label={i18n.t('A file for each rally')}
            hint={separate ? i18n.t('They all go into one folder.') : undefined}
            value={separate}
            onChange={(on) => onChange({ separate: on })}
          />
        )}
      </View>
      <View style={styles.group}>
        <Text variant="label">{i18n.t('Resolution')}</Text>
        <Choice
          label={i18n.t('Resolution')}
          options={resolutions()}
          value={options.resolution}
          onChange={(resolution) => set({ resolution })}
        />
        <Toggle
          label={i18n.t('Fast export')}
          hint={
            notFast
              ? `${i18n.t('Not with these choices.')} ${word(notFast)}`
              : i18n.t(
                  'Copies the original picture. The file may be larger, and some players refuse it.',
                )
          }
          value={options.fast && !notFast}
          disabled={!!notFast}
          onChange={(fast) => set({ fast })}
        />
      </View>
      {naming && (
        <TitleDialog
          title={title}
          onChange={(changed) => onChange({ title: changed })}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.s },
  corners: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  corner: { flexGrow: 1, flexBasis: '40%' },
});
