import { formatPair } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import { sideSwitchRuleOf } from '../../../core/score/rules';
import type { ScoreEvent } from '../../../core/score/score';
import { ofTeam, type EventKind, type Pair, type Rules } from '../../../core/score/state';
import { formatTime } from '../../../core/time';

export function titleOf(event: ScoreEvent, names: Pair<string>): string {
  const { setNumber } = event.after;
  if (event.kind === 'sideSwitch') return i18n.t('Side switch');
  if (event.kind === 'newSet') return i18n.t('Set {setNumber} begins', { setNumber });
  if (event.side !== 'none') return ofTeam(names, event.side);
  return event.certainty === 'undecided' ? i18n.t('Undecided') : i18n.t('No point');
}

/** How an event came to be as it is, where that is worth saying. */
export function originOf({ kind, clipId, side, inferred, certainty }: ScoreEvent): string | null {
  if (certainty === 'undecided') return i18n.t('who won?');
  if (certainty === 'doubtful')
    return i18n.t({ id: 'doubtful (a point, a switch or a new set)', message: 'doubtful' });
  if (inferred)
    return kind === 'point'
      ? null
      : i18n.t({ id: 'proposed (a switch or a new set)', message: 'proposed' });
  if (kind === 'point' && !clipId) return i18n.t({ id: 'added (a point)', message: 'added' });
  if (kind === 'point' && side === 'none') return i18n.t('counts for nobody');
  return i18n.t({ id: 'set by you (decided by the user)', message: 'set by you' });
}

function describeSideSwitches(rules: Rules): string {
  const [ordinary, decider] = [sideSwitchRuleOf(rules, 0), sideSwitchRuleOf(rules, rules.bestOf)];
  if (decider.when === 'never') return i18n.t('The teams never change sides.');
  const deciderPoints = decider.points;
  return ordinary.when === 'every'
    ? i18n.t('Sides change every {points} points, and every {deciderPoints} in the decider.', {
        points: ordinary.points,
        deciderPoints,
      })
    : i18n.t('Sides change between sets, and at {deciderPoints} in the decider.', {
        deciderPoints,
      });
}

export function describeRules(rules: Rules | null): string {
  if (!rules) return i18n.t('Nothing is proposed. You add each new set and side switch.');
  const lengths = i18n.t(
    'Best of {sets}: sets to {points}, the decider to {deciderPoints}, won by two.',
    { sets: rules.bestOf, points: rules.setPoints, deciderPoints: rules.deciderPoints },
  );
  return `${lengths} ${describeSideSwitches(rules)}`;
}

export function describeFit(setNumber: number, points: Pair, toCheck: number): string {
  const score = formatPair(points);
  return toCheck
    ? i18n.t(
        'Set {setNumber} now ends {score}, with {count, plural, one {# point} other {# points}} to check.',
        { setNumber, score, count: toCheck },
      )
    : i18n.t('Set {setNumber} now ends {score}.', { setNumber, score });
}

/** Whether the court was filmed from behind an end line, or from a side line. */
export type CameraView = 'endOn' | 'sideOn';

export function askWhoStarts(view: CameraView | null): string {
  if (!view) return i18n.t('Who starts on the left of the board?');
  return view === 'sideOn'
    ? i18n.t('Who starts on the left?')
    : i18n.t('Who starts near the camera?');
}

/** The question of the starting sides, for `team` at the near or left end and `other` opposite. */
export function sidesWords(
  view: CameraView,
  team: string,
  other: string,
): { question: string; answer: string; places: Pair<string> } {
  return view === 'sideOn'
    ? {
        question: i18n.t('Which team starts on the left?'),
        answer: i18n.t('{team} starts on the left', { team }),
        places: [
          i18n.t('{team} on the left', { team }),
          i18n.t('{team} on the right', { team: other }),
        ],
      }
    : {
        question: i18n.t('Which team starts near the camera?'),
        answer: i18n.t('{team} starts near the camera', { team }),
        places: [
          i18n.t('{team} near the camera', { team }),
          i18n.t('{team} at the far end', { team: other }),
        ],
      };
}

// What Undo calls the changes that apply to any kind of event.

export function nameAddition(kind: EventKind): string {
  if (kind === 'point') return i18n.t('Adding a point');
  return kind === 'newSet' ? i18n.t('Adding a new set') : i18n.t('Adding a side switch');
}

export function nameConfirmation({ kind, timeMs }: ScoreEvent): string {
  const time = formatTime(timeMs);
  if (kind === 'point') return i18n.t('Confirming the point at {time}', { time });
  if (kind === 'newSet') return i18n.t('Confirming the new set at {time}', { time });
  return i18n.t('Confirming the side switch at {time}', { time });
}

export function nameDeletion({ kind, timeMs }: ScoreEvent): string {
  const time = formatTime(timeMs);
  if (kind === 'point') return i18n.t('Deleting the point at {time}', { time });
  if (kind === 'newSet') return i18n.t('Deleting the new set at {time}', { time });
  return i18n.t('Deleting the side switch at {time}', { time });
}
