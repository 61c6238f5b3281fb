import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { whyAnalyseAgain } from '../../../core/analysed';
import { i18n } from '../../../core/i18n';
import { wordIfAny } from '../../../core/messages';
import { describePoorQuality, filmingAdvice } from '../../../core/messages/quality';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Pressable } from '../../components/Pressable';
import { Caption, Text } from '../../components/Text';
import { analyseProject } from '../../enter-project';
import { useRoutes } from '../../routes';
import { useAnalysisJob, useIsAnalysing } from '../../state/analysis-progress';
import { useProject } from '../../state/project';
import { SPACE, TARGET, useColours } from '../../theme';

/**
 * The screen's title, and under it what the list cannot show: that more rallies are coming, that a
 * part was not analysed, or that all of it was hard to read. A tap tells more.
 */
export function AnalysisNotes({ children }: { readonly children: ReactNode }): ReactElement {
  const { flagText } = useColours();
  const navigation = useRoutes();
  const isAnalysing = useIsAnalysing();
  const isPoor = useProject(({ quality }) => quality?.grade === 'poor');
  const isOutdated = useProject((project) => whyAnalyseAgain(project) !== null);
  const [hidden, setHidden] = useState(false);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const warns = !isAnalysing && (isOutdated || (isPoor && !hidden));
  return (
    <View style={styles.title}>
      {children}
      {(isAnalysing || warns) && (
        <>
          {/* The line keeps its place under the title, while the whole title is its target. */}
          <View style={styles.place} />
          <Pressable
            role="button"
            onPress={() => (isAnalysing ? navigation.navigate('Analysis') : setOpen(true))}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            {isAnalysing ? (
              <Progress />
            ) : (
              <View style={styles.line}>
                <TriangleAlert size={14} color={flagText} aria-hidden />
                <Text variant="tag" colour="flagText" {...ONE_LINE}>
                  {i18n.t('Rallies may be missing')}
                </Text>
              </View>
            )}
          </Pressable>
        </>
      )}
      {open && (
        <Dialog title={i18n.t('Rallies may be missing')} onClose={close}>
          <NotAnalysed onAnalyse={close} />
          <FilmingAdvice intro={describePoorQuality()} />
          {isPoor && !isOutdated && (
            <Button
              label={i18n.t('Hide this note')}
              onPress={() => {
                close();
                setHidden(true);
              }}
            />
          )}
        </Dialog>
      )}
    </View>
  );
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1, style: { flexShrink: 1 } };

function Progress(): ReactElement {
  const job = useAnalysisJob();
  const share = Math.floor(100 * (job?.progress?.share ?? 0)) / 100;
  return (
    <Text variant="tag" colour="accentText" {...ONE_LINE}>
      {job?.phase === 'running'
        ? i18n.t('Finding rallies, {share, number, percent}', { share })
        : i18n.t('The analysis is on hold')}
    </Text>
  );
}

/** Under the last row, while an analysis runs. */
export function MoreComing(): ReactElement | null {
  const { textMuted } = useColours();
  if (!useIsAnalysing()) return null;
  return (
    <View style={styles.coming}>
      <ActivityIndicator color={textMuted} aria-hidden />
      <Caption>{i18n.t('More rallies are on their way')}</Caption>
    </View>
  );
}

/** Why a recording was hard to read, and how to film the next one. Nothing for a good recording. */
export function FilmingAdvice({ intro }: { readonly intro?: string }): ReactElement | null {
  const quality = useProject((project) => project.quality);
  if (quality?.grade !== 'poor') return null;
  return (
    <View style={styles.advice}>
      <Text>{intro ?? i18n.t('This recording was hard to read.')}</Text>
      {filmingAdvice(quality).map(({ why, nextTime }) => (
        <Caption key={why} colour="text">
          <Text variant="tag">{why}</Text> {nextTime}
        </Caption>
      ))}
    </View>
  );
}

/** Nothing, unless the game range or the court has changed since the last analysis. */
export function NotAnalysed({ onAnalyse }: { onAnalyse?: () => void }): ReactElement | null {
  const message = useProject((project) => wordIfAny(whyAnalyseAgain(project)));
  if (!message) return null;
  return (
    <Notice tone="warning" message={message}>
      <Button
        label={i18n.t('Analyse')}
        onPress={() => {
          onAnalyse?.();
          analyseProject();
        }}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  place: { height: 18 },
  target: { position: 'absolute', inset: 0, justifyContent: 'flex-end', paddingBottom: 2 },
  pressed: { opacity: 0.6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  coming: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  advice: { gap: SPACE.s },
});
