import { z } from 'zod';
import { formatPair } from '../format';
import type { Project } from '../project';
import { hasScore, scoreOf } from '../score/score';
import { namesOf, ofTeam, TEAMS } from '../score/state';
import { MAX_NUMBER_LENGTH, type Player } from '../tags';

export const MAX_TITLE_LENGTH = 150;
export const MAX_TITLE_LINES = 4;

/** What a title card says. Whatever is empty is left out. */
export const titleSchema = z.object({
  heading: z.string().max(MAX_TITLE_LENGTH),
  /** A shirt number, shown in a badge above the heading. */
  number: z.string().max(MAX_NUMBER_LENGTH).default(''),
  /** Smaller, below the heading. */
  lines: z.array(z.string().max(MAX_TITLE_LENGTH)).max(MAX_TITLE_LINES).readonly().default([]),
});
export type Title = Readonly<z.infer<typeof titleSchema>>;

export const isBlank = ({ heading, number, lines }: Title): boolean =>
  ![heading, number, ...lines].join('').trim();

export const playerTitle = ({ name, number }: Player, team = ''): Title => ({
  heading: name,
  number,
  lines: team ? [team] : [],
});

/** The project's name and, once it has a score, the teams with the sets won and each set's points. */
export function matchTitle(project: Project): Title {
  const title = { heading: project.name, number: '', lines: [] };
  if (!hasScore(project)) return title;
  const sets = scoreOf(project).sets.filter(({ outcome }) => outcome[0] + outcome[1] > 0);
  const [wonByA = 0, wonByB = 0] = TEAMS.map(
    (team) =>
      ofTeam(project.score.start.sets, team) + sets.filter(({ winner }) => winner === team).length,
  );
  const [a, b] = namesOf(project.score);
  const points = sets.map(({ outcome }) => formatPair(outcome));
  const isOneSet = points.length === 1 && wonByA + wonByB <= 1;
  const lines = isOneSet
    ? [`${a} ${points[0]} ${b}`]
    : [`${a} ${formatPair([wonByA, wonByB])} ${b}`, points.join(', ')];
  return { ...title, lines };
}
