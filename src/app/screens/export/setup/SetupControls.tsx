import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { word } from '../../../../core/messages';
import { whyNotFast } from '../../../../core/reel/fast';
import { CHAT_BYTES, type ReelOptions } from '../../../../core/reel/options';
import { isBlank } from '../../../../core/reel/title';
import type { ReelSetup } from '../../../../core/saved-reels/saved-reel';
import { hasScore } from '../../../../core/score/score';
import { labelOf } from '../../../../core/tags';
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

const RESOLUTIONS = [
  { value: 'source', label: 'Source' },
  { value: '1080p', label: '1080p' },
  { value: '720p', label: '720p' },
] as const;

const SIZE_LIMITS = [10e6, CHAT_BYTES, 25e6, 100e6].map((value) => ({
  value,
  label: `${value / 1e6} MB`,
}));

const CORNERS = [
  { corner: 'topLeft', label: 'Top left', icon: ArrowUpLeft },
  { corner: 'topRight', label: 'Top right', icon: ArrowUpRight },
  { corner: 'bottomLeft', label: 'Bottom left', icon: ArrowDownLeft },
  { corner: 'bottomRight', label: 'Bottom right', icon: ArrowDownRight },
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
          label="Small, for chat"
          hint={
            options.maxBytes
              ? 'The best picture that fits, and never larger.'
              : 'Under 16 MB, as chat apps often ask.'
          }
          value={options.maxBytes !== null}
          onChange={(small) => set({ maxBytes: small ? CHAT_BYTES : null })}
        />
        {options.maxBytes !== null && (
          <Choice
            compact
            label="Largest size"
            options={SIZE_LIMITS}
            value={options.maxBytes}
            onChange={(maxBytes) => set({ maxBytes })}
          />
        )}
        <Toggle
          label="Title card"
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
            label="Change the title"
            onPress={() => (showCard(), setNaming(true))}
          />
        )}
        <Toggle
          label="Include score overlay"
          hint={isScored ? undefined : 'There is no score yet. Open Score from Review.'}
          value={options.scoreboard && isScored}
          disabled={!isScored}
          onChange={(scoreboard) => set({ scoreboard })}
        />
        {options.scoreboard && isScored && (
          <View role="radiogroup" aria-label="Scoreboard’s corner" style={styles.corners}>
            {CORNERS.map(({ corner, ...chip }) => (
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
          label="Notes as captions"
          hint={has.notes ? undefined : 'None of these rallies has a note.'}
          value={options.captions && has.notes}
          disabled={!has.notes}
          onChange={(captions) => set({ captions })}
        />
        {(has.spotlights || !options.spotlights) && (
          <Toggle
            label="Spotlights"
            hint={
              options.player
                ? `The picture stops for a second, with a ring round ${labelOf(options.player)}. Rings on others are left out.`
                : 'The picture stops for a second, with a ring round the player.'
            }
            value={options.spotlights}
            onChange={(spotlights) => set({ spotlights })}
          />
        )}
        <Toggle label="Mute" value={options.mute} onChange={(mute) => set({ mute })} />
        {outputs.chooseTargets && (
          <Toggle
            label="A file for each rally"
            hint={separate ? 'They all go into one folder.' : undefined}
            value={separate}
            onChange={(on) => onChange({ separate: on })}
          />
        )}
      </View>
      <View style={styles.group}>
        <Text variant="label">Resolution</Text>
        <Choice
          label="Resolution"
          options={RESOLUTIONS}
          value={options.resolution}
          onChange={(resolution) => set({ resolution })}
        />
        <Toggle
          label="Fast export"
          hint={
            notFast
              ? `Not with these choices. ${word(notFast)}`
              : 'Copies the original picture. The file may be larger, and some players refuse it.'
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
