import { Dice } from '../dice';
import type { Scenario } from '../scenario';
import { atHeight, bearing, heading, plus, vector, type Vector } from '../vector';
import { Actor } from './actor';

const WALK_M = 12;

/** People who walk across the view, a few steps in front of a camera at `eye`. */
export function scriptPassersBy(scenario: Scenario, eye: Vector): Actor[] {
  const { seed, activity, crossingsPerMinute, durationMs } = scenario;
  if (activity === 'empty' || crossingsPerMinute === 0) return [];
  const dice = new Dice(seed, 'passers-by');
  const waitS = (): number => (-60 * Math.log(1 - dice.next())) / crossingsPerMinute;
  const ahead = bearing(eye, vector(0, 0));
  // In front of a camera in the stands, they walk along the row below.
  const footHeight = Math.max(0, eye.z - 1.9);
  const people: Actor[] = [];
  for (let startS = waitS(); startS < durationMs / 1000; startS += waitS()) {
    const middle = atHeight(plus(eye, heading(ahead), dice.between(1.3, 3)), footHeight);
    const course = ahead + (dice.pick([-1, 1]) * Math.PI) / 2;
    const from = plus(middle, heading(course), -WALK_M / 2);
    const onStage = { startS, endS: startS };
    const person = new Actor('bystander', dice.next(), from, course, onStage);
    onStage.endS = person.walk(plus(from, heading(course), WALK_M), startS, course);
    people.push(person);
  }
  return people;
}
