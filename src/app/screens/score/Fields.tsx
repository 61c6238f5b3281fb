import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';
import { i18n } from '../../../core/i18n';
import {
  defaultNameOf,
  isDefaultName,
  MAX_NAME_LENGTH,
  NO_SCORE,
  ofTeam,
  withTeam,
  type Team,
} from '../../../core/score/state';
import { Field } from '../../components/Field';
import { onKeys } from '../../components/keyboard';
import { Pressable } from '../../components/Pressable';
import { useProject } from '../../state/project';
import { LINE, makeStyles, RADIUS, SPACE, TARGET } from '../../theme';
import { changeSetUp, typeSetUp } from './set-up';

/** Shirt colours, each with the colour of a tick that shows on it. */
const shirts = (): { name: string; colour: string; tick: string }[] => [
  { name: i18n.t('Red'), colour: NO_SCORE.colours[0], tick: '#FFFFFF' },
  {
    name: i18n.t({ id: 'Orange (a colour)', message: 'Orange' }),
    colour: '#F47B20',
    tick: '#000000',
  },
  { name: i18n.t('Yellow'), colour: '#FFD23F', tick: '#000000' },
  { name: i18n.t('Green'), colour: '#1E9E57', tick: '#FFFFFF' },
  { name: i18n.t('Teal'), colour: '#14B8B0', tick: '#000000' },
  { name: i18n.t('Sky blue'), colour: '#7CC4F5', tick: '#000000' },
  { name: i18n.t('Blue'), colour: NO_SCORE.colours[1], tick: '#FFFFFF' },
  { name: i18n.t({ id: 'Navy (a colour)', message: 'Navy' }), colour: '#1F3585', tick: '#FFFFFF' },
  { name: i18n.t('Purple'), colour: '#7B3FC4', tick: '#FFFFFF' },
  { name: i18n.t('Pink'), colour: '#F272B0', tick: '#000000' },
  { name: i18n.t('White'), colour: '#FFFFFF', tick: '#000000' },
  { name: i18n.t('Black'), colour: '#000000', tick: '#FFFFFF' },
];

/** Fields side by side, of equal width. */
export function Columns({ children }: { readonly children: readonly ReactNode[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {children.map((child, index) => (
        <View key={index} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function NameField({ team }: { readonly team: Team }): ReactElement {
  const stored = useProject(({ score }) => ofTeam(score.teams, team));
  // Someone who is typing "Homestead" must not see "Home" turn into its translation on the way.
  const [isTyping, setTyping] = useState(false);
  return (
    <Field
      label={i18n.t('Team {letter}', { letter: team })}
      value={!isTyping && isDefaultName(stored, team) ? defaultNameOf(team) : stored}
      placeholder={defaultNameOf(team)}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={(name) => {
        setTyping(true);
        typeSetUp(`name-${team}`, ({ teams }) => ({ teams: withTeam(teams, team, name) }));
      }}
      onBlur={() => setTyping(false)}
    />
  );
}

export function ShirtField({ team }: { readonly team: Team }): ReactElement {
  const styles = useStyles();
  const chosen = useProject(({ score }) => ofTeam(score.colours, team));
  return (
    <View
      role="radiogroup"
      aria-label={i18n.t('Colour of team {letter}', { letter: team })}
      style={styles.shirts}
    >
      {shirts().map(({ name, colour, tick }) => {
        const choose = (): boolean =>
          changeSetUp(({ colours }) => ({ colours: withTeam(colours, team, colour) }));
        return (
          <Pressable
            key={colour}
            role="radio"
            aria-label={name}
            aria-checked={colour === chosen}
            onPress={choose}
            {...onKeys({ ' ': choose })}
            style={({ pressed }) => [
              styles.shirt,
              colour === chosen && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: colour }]}>
              {colour === chosen && <Check size={20} color={tick} aria-hidden />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

export function parseNumber(text: string, schema: z.ZodInt): { value?: number; error?: string } {
  const { data, error } = schema.safeParse(/^\d+$/.test(text.trim()) ? Number(text) : -1);
  return { value: data, error: error?.issues[0]?.message };
}

interface NumberProps {
  readonly label: string;
  readonly value: number;
  readonly schema: z.ZodInt;
  /** Called only with numbers that pass the schema. */
  readonly onChange: (value: number) => void;
}

/** Leaving it with something unusable in it brings back the last good number. */
export function NumberField({ label, value, schema, onChange }: NumberProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <Field
      label={label}
      value={typed ?? String(value)}
      error={typed ? parseNumber(typed, schema).error : null}
      inputMode="numeric"
      maxLength={2}
      selectTextOnFocus
      onChangeText={(text) => {
        setTyped(text);
        const parsed = parseNumber(text, schema).value;
        if (parsed !== undefined) onChange(parsed);
      }}
      onBlur={() => setTyped(null)}
    />
  );
}

const useStyles = makeStyles((colours) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.m },
  column: { flex: 1 },
  shirts: { flexDirection: 'row', flexWrap: 'wrap' },
  shirt: {
    width: `${100 / 6}%`,
    minWidth: TARGET,
    height: TARGET,
    padding: LINE.thick,
    borderWidth: LINE.thick,
    borderRadius: RADIUS.pill,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colours.text },
  pressed: { opacity: 0.7 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: LINE.thin,
    borderRadius: RADIUS.pill,
    borderColor: colours.outline,
  },
}));
