import { expect, it } from 'vitest';
import { seededRandom } from '../../random';
import { seriesOf } from '../network';
import { atOnce } from '../../slices';
import { predictOutOfFold } from './ridge';

const random = seededRandom(1);
const noise = () => Float32Array.from({ length: 200 }, () => random() - 0.5);
const inputs = Array.from({ length: 60 }, noise);
const predict = (target: Float32Array) =>
  atOnce(
    predictOutOfFold(seriesOf(inputs), [target], {
      penalty: 1e-6,
      foldCount: 5,
      blockLength: 7,
    }),
  )[0]!;

it('recovers a linear rule', () => {
  const target = inputs[3]!.map((value, at) => 2 * value - inputs[40]![at]!);
  expect([...predict(target)]).toEqual([...target].map((value) => expect.closeTo(value, 3)));
});

it('predicts each block without its own targets', () => {
  const target = noise();
  const changed = target.slice().fill(9, 0, 7);
  expect(predict(changed).subarray(0, 7)).toEqual(predict(target).subarray(0, 7));
  expect(predict(changed).subarray(7, 14)).not.toEqual(predict(target).subarray(7, 14));
});
