/** Something to show. */
export type ScreenEvent =
  | { readonly type: 'print' | 'say'; readonly line: string }
  | {
      readonly type: 'progress';
      readonly label: string;
      readonly share: number;
      /** Such as "1:05 left"; empty while it is unknown. */
      readonly timeLeft: string;
    }
  | { readonly type: 'progressEnd' };

/** What the supervisor needs to know should the command crash. */
export type WorkEvent =
  | { readonly type: 'partialFile'; readonly path: string }
  /** With `canBeSkipped`, the command has other files to go on with. */
  | { readonly type: 'reading'; readonly paths: readonly string[]; readonly canBeSkipped?: boolean }
  | { readonly type: 'ended'; readonly status: number };

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** What shells report for a command that Ctrl-C ended. */
export const INTERRUPTED = 130;
