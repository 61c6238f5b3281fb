import { Fragment, useState, type ReactElement } from 'react';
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
import { changeSetUp, typeSetUp, useHalves, useNames, useShortNames } from './set-up';
import { describeRules } from './words';

const PRESETS = { Indoor: INDOOR, Beach: BEACH, 'By hand': null } as const;
type Preset = keyof typeof PRESETS | 'Custom';
const PRESET_OPTIONS = (['Indoor', 'Beach', 'Custom', 'By hand'] as const).map((label) => ({
  value: label,
  label,
}));
const SIDES = [
  { value: 'indoor', label: 'Each set' },
  { value: 'beach', label: 'As on sand' },
  { value: 'never', label: 'Never' },
] as const;
/** Two chips of so many letters fit side by side. */
const LONGEST_NAME = 14;

const presetOf = (rules: Rules | null): Preset =>
  PRESET_OPTIONS.find(
    ({ value }) => value !== 'Custom' && describeRules(PRESETS[value]) === describeRules(rules),
  )?.value ?? 'Custom';

export function TrackingToggle(): ReactElement {
  return (
    <Toggle
      label="Score tracking"
      value={useProject(({ score }) => score.enabled)}
      onChange={(enabled) =>
        changeSetUp(() => ({ enabled }), `turning the score ${enabled ? 'on' : 'off'}`)
      }
    />
  );
}

export function SetUpDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { overlayEnabled, nearTeam, start } = useProject(({ score }) => score);
  const names = useNames();
  const shortNames = useShortNames(LONGEST_NAME);
  const halves = useHalves();
  return (
    <Dialog side title="Teams and rules" onClose={onClose}>
      <TrackingToggle />
      <Toggle
        label="Scoreboard on the video"
        value={overlayEnabled}
        onChange={(on) => changeSetUp(() => ({ overlayEnabled: on }))}
      />
      <Section title="Teams">
        {TEAMS.map((team) => (
          <Fragment key={team}>
            <NameField team={team} />
            <ShirtField team={team} />
          </Fragment>
        ))}
        <Text variant="label">Who starts {halves?.[0] ?? 'on the left of the board'}?</Text>
        <Choice
          label="Starting sides"
          options={TEAMS.map((team) => ({ value: team, label: ofTeam(shortNames, team) }))}
          value={nearTeam ?? 'A'}
          onChange={(team) => changeSetUp(() => ({ nearTeam: team }))}
        />
      </Section>
      <RulesSection />
      <Section title="Starting score">
        <Caption>For a recording that begins after the match did.</Caption>
        {(['points', 'sets'] as const).map((figure) => (
          <Columns key={figure}>
            {TEAMS.map((team) => (
              <NumberField
                key={team}
                label={`${ofTeam(names, team)} ${figure}`}
                value={ofTeam(start[figure], team)}
                schema={figure === 'points' ? pointsSchema : setsSchema}
                onChange={(value) =>
                  typeSetUp(`${figure} ${team}`, (score) => ({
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
  const preset = customising ? 'Custom' : presetOf(rules);
  const choose = (chosen: Preset): void => {
    onChoose?.();
    setCustomising(chosen === 'Custom');
    changeSetUp(() => ({ rules: chosen === 'Custom' ? (rules ?? INDOOR) : PRESETS[chosen] }));
  };
  const type = (field: keyof Rules) => (value: number) => {
    setCustomising(true);
    typeSetUp(field, (score) => ({ rules: score.rules && { ...score.rules, [field]: value } }));
  };
  return (
    <Section title="Rules">
      <Choice label="Rules" options={PRESET_OPTIONS} value={preset} onChange={choose} />
      {preset === 'Custom' && rules && (
        <>
          <Columns>
            <NumberField
              label="Best of"
              value={rules.bestOf}
              schema={bestOfSchema}
              onChange={type('bestOf')}
            />
            <NumberField
              label="Sets to"
              value={rules.setPoints}
              schema={targetSchema}
              onChange={type('setPoints')}
            />
            <NumberField
              label="Decider to"
              value={rules.deciderPoints}
              schema={targetSchema}
              onChange={type('deciderPoints')}
            />
          </Columns>
          <Text variant="label">Teams change sides</Text>
          <Choice
            label="Teams change sides"
            options={SIDES}
            value={rules.sides}
            onChange={(sides) => changeSetUp(() => ({ rules: { ...rules, sides } }))}
          />
        </>
      )}
      <Caption>{describeRules(rules)}</Caption>
    </Section>
  );
}
