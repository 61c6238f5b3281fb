import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { wordStored } from '../../../core/messages';
import { formatTime } from '../../../core/time';
import type { ExportRecord } from '../../../store/library';
import { Row, Section } from '../../components/Row';
import { formatMoment } from '../../dates';
import { useExportChanges } from '../../state/exports';
import { notifyError } from '../../state/notices';
import { useProject } from '../../state/project';
import { library } from '../../state/saving';

const SHOWN = 10;

function RecordRow({ targetName, status, durationMs, createdAt, error }: ExportRecord): ReactNode {
  const when = formatMoment(createdAt);
  switch (status) {
    case 'running':
      return null;
    case 'done':
      return (
        <Row
          icon={CircleCheck}
          label={targetName}
          hint={`${i18n.t('Exported {when}', { when })} · ${formatTime(durationMs)}`}
        />
      );
    case 'cancelled':
      return (
        <Row
          icon={Ban}
          colour="textMuted"
          label={targetName}
          hint={i18n.t('Cancelled {when}', { when })}
        />
      );
    case 'unsaved':
      return (
        <Row
          icon={Ban}
          colour="textMuted"
          label={targetName}
          hint={i18n.t('Made {when}, but not saved', { when })}
        />
      );
    case 'replaced':
      return (
        <Row
          icon={Ban}
          colour="textMuted"
          label={targetName}
          hint={i18n.t('Made {when}. A later export was saved over it, so it is gone.', { when })}
        />
      );
    case 'failed':
      return (
        <Row
          icon={CircleAlert}
          colour="danger"
          label={targetName}
          hint={`${i18n.t('Failed {when}.', { when })} ${wordStored(error) ?? ''}`}
        />
      );
  }
}

export function Records(): ReactNode {
  const id = useProject((project) => project.id);
  const changes = useExportChanges();
  const [records, setRecords] = useState<readonly ExportRecord[]>([]);
  useEffect(() => void library().listExports(id).then(setRecords, notifyError), [id, changes]);

  if (!records.length) return null;
  return (
    <Section title={i18n.t('Earlier exports')}>
      <View>
        {records.slice(0, SHOWN).map((record) => (
          <RecordRow key={record.id} {...record} />
        ))}
      </View>
    </Section>
  );
}
