import { STEP_MS } from '../../../core/detection/types';
import { REFERENCE, ballAgreement, pairsOf } from './compare';
import type { Outcome, Setting } from './step';

const ROUNDS = 4;
/** A leak of a third of a megabyte a step, which a match would not survive, shows as more than this. */
const MOST_GROWTH_MB = 100;
const MATCH_MINUTES = 90;

/** Analyses as a match is analysed, with every decoder busy. The first round fills the caches. */
export async function repeatAnalysis({ engine, files, signal }: Setting): Promise<Outcome> {
  const uri = await files.clip('match');
  const { stepCount } = REFERENCE;
  const rounds = files.memoryBytes ? ROUNDS : 1;
  const megabytes: number[] = [];
  let [isAlike, tookMs] = [true, 0];
  for (let round = 0; round < rounds; round++) {
    const startedAt = performance.now();
    const batches = await Promise.all(
      Array.from({ length: engine.concurrency }, () =>
        engine.extractFrames(uri, { firstStep: 0, stepCount }, { signal }),
      ),
    );
    tookMs += performance.now() - startedAt;
    isAlike &&= batches.every(
      ({ picture }) => ballAgreement(picture, pairsOf(0, 0, stepCount)) >= 0.8,
    );
    if (files.memoryBytes) megabytes.push(Math.round((await files.memoryBytes()) / 1e6));
  }

  const videoMs = rounds * engine.concurrency * stepCount * STEP_MS;
  const keepsGrowing = (megabytes.at(-1) ?? 0) - (megabytes[0] ?? 0) > MOST_GROWTH_MB;
  const findings = [
    `${rounds * engine.concurrency} runs ${isAlike ? 'alike' : 'NOT alike'}`,
    megabytes.length ? `memory ${megabytes.join(' → ')} MB` : 'memory not measured',
    `at this speed ${MATCH_MINUTES} minutes take ${Math.ceil((MATCH_MINUTES * tookMs) / videoMs)} min`,
  ];
  return { passed: isAlike && !keepsGrowing, detail: findings.join(', '), videoMs };
}
