import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { formatBytes } from '../../../core/format';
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

const formatClock = (ms: number): string =>
  new Date(ms).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

function describe(file: SourceFile, withTime: boolean): string {
  const { durationMs, width, height, fps, size, hasSound, recordedAt } = file;
  const facts = withTime
    ? [
        recordedAt !== null && `Recorded at ${formatClock(recordedAt)}`,
        `${formatTime(durationMs)} long`,
      ]
    : [
        formatTime(durationMs),
        `${width} × ${height}`,
        `${Number(fps.toFixed(2))} fps`,
        formatBytes(size),
      ];
  return [...facts, !hasSound && 'no sound'].filter(Boolean).join(' · ');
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
        label={`Take out ${file.name}`}
        disabled={busy}
        onPress={() => onRemove(file.uri)}
      />
    </Row>
  );
}
