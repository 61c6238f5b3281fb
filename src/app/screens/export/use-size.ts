import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { formatBytes } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import { whyNotFast } from '../../../core/reel/fast';
import type { ReelPlan } from '../../../core/reel/plan';
import { fullBytesOf } from '../../../jobs/estimate';
import { engine } from '../../platform/engine';

/** An estimate may encode a few seconds, so it waits until the choices have come to rest. */
const SETTLE_MS = 700;

/** What the size depends on. A star, or the words on a card, call for no new estimate. */
const footageOf = (plan: ReelPlan): string =>
  JSON.stringify([
    [plan.width, plan.height, plan.mute, plan.fast && !whyNotFast(plan)],
    plan.items.map(({ file, startMs, endMs, window }) => [file.uri, startMs, endMs, window.width]),
  ]);

/** The size that a plan will come to, as `fileCount` files, in a few words. Null if it cannot be told. */
export function useSizeWords(plan: ReelPlan | null, fileCount: number): string | null {
  const footage = useMemo(() => plan && footageOf(plan), [plan]);
  const [known, setKnown] = useState<{ footage: string; bytes: number | null } | null>(null);
  const estimate = useEffectEvent(
    (signal: AbortSignal) => plan && fullBytesOf(plan, engine, signal),
  );
  useEffect(() => {
    if (!footage) return;
    const work = new AbortController();
    const show = (bytes: number | null): unknown =>
      work.signal.aborted || setKnown({ footage, bytes });
    // The export itself tells what is wrong with a recording.
    const timer = setTimeout(() => estimate(work.signal)?.then(show, () => show(null)), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      work.abort();
    };
  }, [footage]);

  const bytes = known?.footage === footage ? known.bytes : undefined;
  const limit = plan?.maxBytes ?? Infinity;
  if (limit < Infinity && (bytes ?? Infinity) >= limit * fileCount) {
    const size = formatBytes(limit);
    return fileCount > 1 ? i18n.t('each under {size}', { size }) : i18n.t('under {size}', { size });
  }
  if (bytes === undefined) return i18n.t('working out the size…');
  return bytes === null ? null : i18n.t('about {size}', { size: formatBytes(bytes) });
}
