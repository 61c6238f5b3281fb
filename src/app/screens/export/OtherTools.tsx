import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { ReelSpec } from '../../../core/reel/spec';
import { Row } from '../../components/Row';
import { useOpenProject } from '../../state/project';
import { useColours } from '../../theme';
import { useAction } from '../../use-action';
import { openEditList, saveFormat, saveProjectFile } from './documents';
import { ReportDialog } from './ReportDialog';

const formatRows = () =>
  [
    {
      name: 'csv',
      label: i18n.t('Spreadsheet of rallies'),
      hint: i18n.t('CSV, with each rally’s times and score'),
    },
    {
      name: 'youtube',
      label: i18n.t('YouTube chapters'),
      hint: i18n.t('Text to paste into a video’s description'),
    },
    {
      name: 'otio',
      label: i18n.t('OpenTimelineIO timeline'),
      hint: i18n.t('For DaVinci Resolve and others. It points at your recording.'),
    },
    {
      name: 'fcpxml',
      label: i18n.t('Final Cut Pro timeline'),
      hint: i18n.t('FCPXML. It points at your recording.'),
    },
  ] as const;

interface Props {
  /** The lists are of these rallies. */
  readonly spec: ReelSpec;
  readonly empty: boolean;
}

/** The edit list, and folded away behind it, all that only a coach or an editor wants. */
export function OtherTools({ spec, empty }: Props): ReactElement {
  const { textMuted } = useColours();
  const [open, setOpen] = useState(false);
  const [reporting, setReporting] = useState(false);
  const isAnalysed = useOpenProject(
    ({ project, analysis }) => !!(project?.analysed && analysis?.curve.length),
  );
  const { run } = useAction();
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <View>
      <Row
        icon={FileDown}
        label={i18n.t('Save edit list (JSON)')}
        hint={i18n.t('The exact start and end of every cut')}
        disabled={empty}
        onPress={() => run(() => saveFormat('editList', spec))}
      />
      <Row label={i18n.t('For other tools')} expanded={open} onPress={() => setOpen(!open)}>
        <Chevron color={textMuted} aria-hidden />
      </Row>
      {open && (
        <>
          {formatRows().map(({ name, label, hint }) => (
            <Row
              key={name}
              icon={FileDown}
              label={label}
              hint={hint}
              disabled={empty}
              onPress={() => run(() => saveFormat(name, spec))}
            />
          ))}
          <Row
            icon={FileUp}
            label={i18n.t('Import an edit list')}
            hint={i18n.t('Makes the clips and score those of the list. It can be undone.')}
            onPress={() => run(openEditList)}
          />
          <Row
            icon={Package}
            label={i18n.t('Save project file')}
            hint={i18n.t('All your edits, without the video: a backup, or for another device')}
            onPress={() => run(saveProjectFile)}
          />
          {isAnalysed && (
            <Row
              icon={FileDown}
              label={i18n.t('Save a detection report')}
              hint={i18n.t('Helps us find rallies better. It holds no video.')}
              onPress={() => setReporting(true)}
            />
          )}
        </>
      )}
      {reporting && <ReportDialog onClose={() => setReporting(false)} />}
    </View>
  );
}
