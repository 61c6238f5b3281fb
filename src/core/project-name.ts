import { projectNameSchema } from './project';

/** The file's name without its extension, then the day, shortened to fit a project's name. */
export function defaultName(fileName: string, day: string): string {
  const letters = [...fileName.replace(/\.[^.]+$/, '')];
  const name = (): string => [letters.join('').trim(), day].filter(Boolean).join(', ');
  while (letters.length && !projectNameSchema.safeParse(name()).success) letters.pop();
  return name();
}
