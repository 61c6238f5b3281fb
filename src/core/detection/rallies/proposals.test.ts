import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SHIPPED_MODEL } from '../model';
import { emptySeries } from '../network';
import { atOnce } from '../../slices';
import { BALL_FEATURES, columnOf } from './ball-features';
import { evidenceOf, priorsOf } from './evidence';
import { proposeRallies } from './proposals';

const BLOCK = 20;

it('proposes disjoint runs that hold every chain of flights, whatever the logits say', () => {
  const block = fc.record({ logit: fc.integer({ min: -9, max: 6 }), flies: fc.boolean() });
  const property = fc.property(fc.array(block, { minLength: 1, maxLength: 25 }), (blocks) => {
    const frameCount = blocks.length * BLOCK;
    const blockAt = (frame: number) => blocks[Math.floor(frame / BLOCK)]!;
    const ball = emptySeries(frameCount, BALL_FEATURES.length);
    const play = new Float32Array(frameCount).map((_, frame) => blockAt(frame).logit);
    play.forEach((_, frame) => {
      ball.values[frame * ball.width + columnOf('inAir')] = Number(blockAt(frame).flies);
    });
    const bounds = play.map(() => -4);
    const proposals = atOnce(
      proposeRallies(
        { ball, stretch: { firstStep: 0, frameCount, flights: [], panning: play, motion: null } },
        evidenceOf({ play, toss: bounds, dead: bounds }),
        priorsOf(SHIPPED_MODEL),
      ),
    );

    proposals.forEach(({ from, to }, index) => {
      expect(from).toBeGreaterThanOrEqual(proposals[index - 1]?.to ?? 0);
      expect(to).toBeGreaterThan(from);
      expect(to).toBeLessThanOrEqual(frameCount);
    });
    blocks.forEach(({ flies }, index) => {
      const isHeld = proposals.some(
        ({ from, to }) => from < (index + 1) * BLOCK && to > index * BLOCK,
      );
      expect(isHeld || !flies).toBe(true);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
