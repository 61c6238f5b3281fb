import { Fragment, useState, type ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import { isSameRules } from '../../../core/score/rules';
import {
  BEACH,
  bestOfSchema,
  INDOOR,
  ofTeam,
  pointsSchema,
  setsSchema,
  targetSchema,
  TEAMS,
  withTeam,
  type Rules,
} from '../../../core/score/state';
import { Choice } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Section } from '../../components/Row';
import { Caption, Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useProject } from '../../state/project';
import { Columns, NameField, NumberField, ShirtField } from './Fields';
import {
  changeSetUp,
  setTracking,
  typeSetUp,
  useCameraView,
  useNames,
  useShortNames,
} from './set-up';
import { askWhoStarts, describeRules } from './words';

const PRESETS = { indoor: INDOOR, beach: BEACH, byHand: null } as const;
type Preset = keyof typeof PRESETS | 'custom';

const presetOptions = (): { value: Preset; label: string }[] => [
  { value: 'indoor', label: i18n.t({ id: 'Indoor (volleyball)', message: 'Indoor' }) },
  { value: 'beach', label: i18n.t({ id: 'Beach (volleyball)', message: 'Beach' }) },
  { value: 'custom', label: i18n.t({ id: 'Custom (rules)', message: 'Custom' }) },
  { value: 'byHand', label: i18n.t({ id: 'By hand (no rules)', message: 'By hand' }) },
];
const sideOptions = (): { value: Rules['sides']; label: string }[] => [
  { value: 'indoor', label: i18n.t('Each set') },
  { value: 'beach', label: i18n.t('As on sand') },
  { value: 'never', label: i18n.t('Never') },
];
/** Two chips of so many letters fit side by side. */
const LONGEST_NAME = 14;

function presetOf(rules: Rules | null): Preset {
  if (!rules) return 'byHand';
  if (isSameRules(rules, INDOOR)) return 'indoor';
  return isSameRules(rules, BEACH) ? 'beach' : 'custom';
}

const startingLabel = (figure: 'points' | 'sets', team: string): string =>
  figure === 'points' ? i18n.t('{team} points', { team }) : i18n.t('{team} sets', { team });

export function TrackingToggle(): ReactElement {
  return (
    <Toggle
      label={i18n.t('Score tracking')}
      value={useProject(({ score }) => score.enabled)}
      onChange={setTracking}
    />
  );
}

export function SetUpDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { overlayEnabled, nearTeam, start } = useProject(({ score }) => score);
  const names = useNames();
  const shortNames = useShortNames(LONGEST_NAME);
  const view = useCameraView();
  return (
    <Dialog side title={i18n.t('Teams and rules')} onClose={onClose}>
      <TrackingToggle />
      <Toggle
        label={i18n.t('Scoreboard on the video')}
        value={overlayEnabled}
        onChange={(on) => changeSetUp(() => ({ overlayEnabled: on }))}
      />
      <Section title={i18n.t('Teams')}>
        {TEAMS.map((team) => (
          <Fragment key={team}>
            <NameField team={team} />
            <ShirtField team={team} />
          </Fragment>
        ))}
        <Text variant="label">{askWhoStarts(view)}</Text>
        <Choice
          label={i18n.t('Starting sides')}
          options={TEAMS.map((team) => ({ value: team, label: ofTeam(shortNames, team) }))}
          value={nearTeam ?? 'A'}
          onChange={(team) => changeSetUp(() => ({ nearTeam: team }))}
        />
      </Section>
      <RulesSection />
      <Section title={i18n.t('Starting score')}>
        <Caption>{i18n.t('For a recording that begins after the match did.')}</Caption>
        {(['points', 'sets'] as const).map((figure) => (
          <Columns key={figure}>
            {TEAMS.map((team) => (
              <NumberField
                key={team}
                label={startingLabel(figure, ofTeam(names, team))}
                value={ofTeam(start[figure], team)}
                schema={figure === 'points' ? pointsSchema : setsSchema}
                onChange={(value) =>
                  typeSetUp(`${figure}-${team}`, (score) => ({
                    start: { ...score.start, [figure]: withTeam(score.start[figure], team, value) },
                  }))
                }
              />
            ))}
          </Columns>
        ))}
      </Section>
    </Dialog>
  );
}

export function RulesSection({ onChoose }: { readonly onChoose?: () => void }): ReactElement {
  const rules = useProject(({ score }) => score.rules);
  const [customising, setCustomising] = useState(false);
  const preset = customising ? 'custom' : presetOf(rules);
  const choose = (chosen: Preset): void => {
    onChoose?.();
    setCustomising(chosen === 'custom');
    changeSetUp(() => ({ rules: chosen === 'custom' ? (rules ?? INDOOR) : PRESETS[chosen] }));
  };
  const type = (field: keyof Rules) => (value: number) => {
    setCustomising(true);
    typeSetUp(field, (score) => ({ rules: score.rules && { ...score.rules, [field]: value } }));
  };
  return (
    <Section title={i18n.t('Rules')}>
      <Choice label={i18n.t('Rules')} options={presetOptions()} value={preset} onChange={choose} />
      {preset === 'custom' && rules && (
        <>
          <Columns>
            <NumberField
              label={i18n.t({ id: 'Best of (so many sets)', message: 'Best of' })}
              value={rules.bestOf}
              schema={bestOfSchema}
              onChange={type('bestOf')}
            />
            <NumberField
              label={i18n.t({ id: 'Sets to (so many points)', message: 'Sets to' })}
              value={rules.setPoints}
              schema={targetSchema}
              onChange={type('setPoints')}
            />
            <NumberField
              label={i18n.t({ id: 'Decider to (so many points)', message: 'Decider to' })}
              value={rules.deciderPoints}
              schema={targetSchema}
              onChange={type('deciderPoints')}
            />
          </Columns>
          <Text variant="label">{i18n.t('Teams change sides')}</Text>
          <Choice
            label={i18n.t('Teams change sides')}
            options={sideOptions()}
            value={rules.sides}
            onChange={(sides) => changeSetUp(() => ({ rules: { ...rules, sides } }))}
          />
        </>
      )}
      <Caption>{describeRules(rules)}</Caption>
    </Section>
  );
}
