import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { compareRallies, poolComparisons, type Comparison } from '../src/core/detection/compare';
import { findRallies } from '../src/core/detection/find-rallies';
import type { Rally } from '../src/core/detection/types';
import { readDetectionReport, type DetectionReport } from '../src/core/formats/detection-report';
import { overlaps } from '../src/core/span';
import { isSameRally } from '../src/core/timeline/reanalysis';
import { figuresOf, shareOf } from './figures';

export const loadReport = (path: string): DetectionReport =>
  readDetectionReport(basename(path), readFileSync(path));

/** Nobody has said whether an undecided rally is one, so finding it counts neither way. */
function compare({
  features,
  spans,
  court,
  rallies,
  undecided,
}: DetectionReport): Comparison<Rally> {
  const isUnknown = (rally: Rally): boolean =>
    undecided.some((span) => isSameRally(span, rally)) &&
    !rallies.some((span) => overlaps(span, rally));
  const found = findRallies(features, { spans, court }).rallies;
  return compareRallies(
    found.filter((rally) => !isUnknown(rally)),
    rallies,
  );
}

/**
 * Today's finder against what users made of their matches. A rally that nobody checked is an earlier
 * finder's own word, so the figures flatter it by as much as `checkedShare` is below 1.
 */
export function measureReports(paths: readonly string[]): object {
  const results = paths.map((path) => {
    const report = loadReport(path);
    const checked = report.rallies.filter((rally) => rally.checked).length;
    return { comparison: compare(report), checked, undecided: report.undecided.length };
  });
  const figures = (some: typeof results): object => {
    const comparison = poolComparisons(some.map((result) => result.comparison));
    const sum = (field: 'checked' | 'undecided'): number =>
      some.reduce((total, result) => total + result[field], 0);
    const checkedShare = shareOf(sum('checked'), comparison.trueCount);
    return { ...figuresOf(comparison), checkedShare, undecided: sum('undecided') };
  };
  const each = paths.map((path, index) => [basename(path), figures([results[index]!])]);
  return { ...figures(results), each: Object.fromEntries(each) };
}
