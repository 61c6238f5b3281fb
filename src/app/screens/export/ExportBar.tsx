import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { word } from '../../../core/messages';
import { whyTooLarge } from '../../../core/reel/budget';
import { whyNotFast } from '../../../core/reel/fast';
import { planningReel } from '../../../core/reel/plan';
import { separatingReels } from '../../../core/reel/separate';
import type { ReelSpec } from '../../../core/reel/spec';
import { inSlices } from '../../../core/slices';
import { formatTime } from '../../../core/time';
import { explainMissingLettersIn } from '../../../media/graphics/missing-letters';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Caption, Text } from '../../components/Text';
import { loadPainter } from '../../platform/painter';
import { startExport } from '../../state/export-job';
import type { ExportOrder } from '../../state/export-order';
import { reelNameFor } from '../../state/file-names';
import { SPACE } from '../../theme';
import { useAction } from '../../use-action';
import { PanelFooter } from '../preview/Panel';
import type { Preview } from '../preview/use-preview';
import { MissingLetters } from './MissingLetters';
import { useSizeWords } from './use-size';

interface Props {
  readonly subject: Pick<ExportOrder, 'subject' | 'subjectId' | 'name'>;
  /** Follows the subject's name in the file's. */
  readonly kind: string;
  readonly preview: Preview;
  readonly separate: boolean;
  readonly disabled: boolean;
  /** Shown above the button. */
  readonly children?: ReactNode;
}

/** What the video will come to, and the button that makes it. */
export function ExportBar(props: Props): ReactElement {
  const { subject, kind, preview, separate, disabled, children } = props;
  const [missingLetters, setMissingLetters] = useState<string | null>(null);
  const { run } = useAction();
  const { reel } = preview;
  const plan = disabled ? null : preview.plan;
  const count = plan?.entries.length ?? 0;
  const size = useSizeWords(
    preview.following?.status === 'loading' ? null : plan,
    separate ? count : 1,
  );
  const problem = plan && !separate ? whyTooLarge(plan) : null;

  /** Unless it is given a spec, it first asks about letters that cannot be drawn. */
  async function exportNow(agreed?: ReelSpec): Promise<void> {
    const [first, ...rest] = reel.projects;
    if (!first) return;
    const projects = [first, ...rest] as const;
    setMissingLetters(null);
    preview.player.pause();
    // The plan on show may still be that of the choices before the last tap.
    const isCurrent = !agreed && preview.of === reel;
    const wanted = agreed ?? reel.spec;
    const current = (isCurrent && plan) || (await inSlices(planningReel(projects, wanted)));
    if (!agreed && current.overlays.length) {
      const question = explainMissingLettersIn(current, await loadPainter());
      if (question) return setMissingLetters(question);
    }
    const spec = { ...wanted, fast: wanted.fast && !whyNotFast(current) };
    const files = separate
      ? await inSlices(separatingReels(projects, spec))
      : [{ name: reelNameFor(subject.name, kind), spec }];
    await startExport({ ...subject, projects }, files);
  }

  const what = separate
    ? i18n.t('{count, plural, one {# file} other {# files}}', { count })
    : i18n.t('{count, plural, one {# rally} other {# rallies}}', { count });
  return (
    <PanelFooter>
      {children}
      {problem && <Notice tone="warning" message={word(problem)} />}
      <View style={styles.line}>
        <View style={styles.facts}>
          <Text testID="reel-length" variant="heading">
            {formatTime(plan?.durationMs ?? 0)}
          </Text>
          <Caption testID="reel-facts">
            {plan && size && !problem ? `${what} · ${size}` : what}
          </Caption>
        </View>
        <Button
          kind="primary"
          label={i18n.t('Export MP4')}
          disabled={disabled || !!problem}
          style={styles.button}
          onPress={() => run(() => exportNow())}
        />
      </View>
      {missingLetters && (
        <MissingLetters
          message={missingLetters}
          spec={reel.spec}
          onExport={(spec) => run(() => exportNow(spec))}
          onClose={() => setMissingLetters(null)}
        />
      )}
    </PanelFooter>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  facts: { flex: 1 },
  button: { minWidth: '42%' },
});
