// `--only`: which of a match's rallies go into the reel.
import { InvalidArgumentError } from 'commander';
import { filterRallies, type RallyFilter } from '../core/filter';
import { countOf } from '../core/format';
import type { Clip, Project } from '../core/project';
import { ralliesOf } from '../core/reel/entries';
import { hasScore, scoreOf } from '../core/score/score';
import { namesOf, ofTeam, opponentOf, TEAMS, type Team } from '../core/score/state';
import { answersTo, distinctTags, isPlayer, labelOf, type Player } from '../core/tags';
import { tagsIn } from '../core/timeline/annotations';
import { isInReel } from '../core/timeline/clip';
import { CommandError } from './errors';
import { note } from './terminal';

const VALUED = ['tag', 'set', 'rally', 'won', 'lost', 'served'] as const;
const FROM_SCORE: readonly string[] = ['set', 'won', 'lost', 'served'];

export interface Term {
  readonly kind: 'starred' | (typeof VALUED)[number];
  readonly value: string;
}

export const ONLY_FORMS = 'starred, tag:NAME, set:N, rally:N, won:TEAM, lost:TEAM or served:TEAM';

export const wordTerm = ({ kind, value }: Term): string => (value ? `${kind}:${value}` : kind);

export const needsScore = (terms: readonly Term[]): boolean =>
  terms.some(({ kind }) => FROM_SCORE.includes(kind));

export function addTerm(text: string, earlier: Term[] = []): Term[] {
  if (text.toLowerCase() === 'starred') return [...earlier, { kind: 'starred', value: '' }];
  const [, name = '', value = ''] = /^(\w+):\s*(.*\S)\s*$/s.exec(text) ?? [];
  const kind = VALUED.find((known) => known === name.toLowerCase());
  if (!kind) {
    const slip = /\.\w{2,4}$/.test(text) ? ' A recording goes before --only.' : '';
    throw new InvalidArgumentError(`Write ${ONLY_FORMS}.${slip}`);
  }
  if ((kind === 'set' || kind === 'rally') && !/^0*[1-9]\d*$/.test(value))
    throw new InvalidArgumentError(`Write a number from 1, as in ${kind}:2.`);
  return [...earlier, { kind, value }];
}

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(', ');
const folded = (text: string): string => text.normalize('NFKC').toLowerCase();

/** By its name, or else by its letter. */
function teamCalled({ score }: Project, text: string): Team {
  const names = namesOf(score);
  const named = TEAMS.filter((team) => folded(ofTeam(names, team)) === folded(text));
  const team = named.length === 1 ? named[0] : TEAMS.find((own) => own === text.toUpperCase());
  if (team) return team;
  throw new CommandError(
    `${named.length ? 'Both teams are' : 'No team is'} called "${text}". The teams are "${names[0]}" (A) and "${names[1]}" (B).`,
  );
}

function filterFor(project: Project, { kind, value }: Term): RallyFilter {
  switch (kind) {
    case 'starred':
      return { starred: true };
    case 'won':
      return { wonBy: teamCalled(project, value) };
    case 'lost':
      return { wonBy: opponentOf(teamCalled(project, value)) };
    case 'served':
      return { servedBy: teamCalled(project, value) };
    case 'tag': {
      const all = tagsIn(project);
      const tags = all.filter((tag) => answersTo(tag, value));
      // Taken together, a player and a play of one name would both have to be on the rally.
      if (tags.length) return { tags: tags.filter(({ kind }) => kind === tags[0]?.kind) };
      const known = all.length ? `The tags are ${quoted(all.map(labelOf))}` : 'It has no tags';
      throw new CommandError(`No rally of this match has the tag "${value}". ${known}.`);
    }
    case 'set': {
      const numbers = scoreOf(project).sets.map(({ number }) => number);
      if (numbers.includes(Number(value))) return { sets: [Number(value)] };
      throw new CommandError(`This match has no set ${value}, only set ${numbers.join(', ')}.`);
    }
    case 'rally': {
      const rallies = ralliesOf(project);
      const clip = rallies[Number(value) - 1];
      if (clip) return { clipIds: [clip.id] };
      const count = countOf(rallies.length, 'rally', 'rallies');
      throw new CommandError(`This match has no rally ${value}. It has ${count}.`);
    }
  }
}

export interface Selection {
  /** In match order. */
  readonly clipIds: readonly string[];
  /** The one player whom the terms name, if they do. */
  readonly player: Player | null;
}

/** Terms of one kind are alternatives, and a rally has to meet every kind. Players and plays are two kinds. */
export function select(project: Project, terms: readonly Term[]): Selection {
  const typed = `--only ${terms.map(wordTerm).join(' ')}`;
  if (needsScore(terms) && !hasScore(project)) {
    throw new CommandError(
      `${typed} needs a score, and this match has none. Turn on score tracking in the app, and export the project file that it saves.`,
    );
  }
  const filters = terms.map((term) => filterFor(project, term));
  const byKind = new Map<string | undefined, Clip[]>();
  filters.forEach((filter, n) => {
    const kind = filter.tags?.[0]?.kind ?? terms[n]?.kind;
    byKind.set(kind, [...(byKind.get(kind) ?? []), ...filterRallies(project, filter)]);
  });
  const passing = ralliesOf(project).filter((clip) =>
    [...byKind.values()].every((clips) => clips.includes(clip)),
  );
  if (!passing.length) throw new CommandError(`No rally meets ${typed}.`);
  // As with the app's filter, asking for a rally overrules having left it out.
  const leftOut = passing.filter((clip) => !isInReel(project, clip)).length;
  if (leftOut)
    note(
      `Included ${countOf(leftOut, 'rally', 'rallies')} that the project's own reel leaves out.`,
    );
  const players = distinctTags(filters.flatMap(({ tags = [] }) => tags.filter(isPlayer)));
  return {
    clipIds: passing.map(({ id }) => id),
    player: (players.length === 1 && players[0]) || null,
  };
}
