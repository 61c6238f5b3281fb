import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { formatBytes } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import type { SourceFile } from '../../../core/source';
import { formatTime } from '../../../core/time';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';

interface Props {
  readonly file: SourceFile;
  /** Among many matches, when a file was recorded says more than its picture's size. */
  readonly withTime?: boolean;
  readonly last?: boolean;
  readonly busy: boolean;
  readonly onRemove: (uri: string) => void;
  /** More buttons. */
  readonly children?: ReactNode;
}

const formatClock = (ms: number): string => i18n.date(ms, { hour: 'numeric', minute: '2-digit' });

function describe(file: SourceFile, withTime: boolean): string {
  const { durationMs, width, height, fps, size, hasSound, recordedAt } = file;
  const facts = withTime
    ? [
        recordedAt !== null && i18n.t('Recorded at {time}', { time: formatClock(recordedAt) }),
        i18n.t('{length} long', { length: formatTime(durationMs) }),
      ]
    : [
        formatTime(durationMs),
        `${width} × ${height}`,
        i18n.t('{rate} fps', { rate: i18n.number(fps, { maximumFractionDigits: 2 }) }),
        formatBytes(size),
      ];
  return [...facts, !hasSound && i18n.t('no sound')].filter(Boolean).join(' · ');
}

export function FileRow({
  file,
  withTime = false,
  last,
  busy,
  onRemove,
  children,
}: Props): ReactElement {
  return (
    <Row label={file.name} hint={describe(file, withTime)} last={last}>
      {children}
      <IconButton
        icon={X}
        label={i18n.t('Take out {name}', { name: file.name })}
        disabled={busy}
        onPress={() => onRemove(file.uri)}
      />
    </Row>
  );
}
