import { FORMATS, type FormatName } from '../../../core/formats';
import { checkFileOrder, readEditList } from '../../../core/formats/edit-list';
import { importEditList } from '../../../core/formats/import-edit-list';
import { writeProjectFile } from '../../../core/formats/project-file';
import { i18n } from '../../../core/i18n';
import { word } from '../../../core/messages';
import { planningReel } from '../../../core/reel/plan';
import { fileNameFor } from '../../../core/reel/separate';
import type { ReelSpec } from '../../../core/reel/spec';
import { inSlices } from '../../../core/slices';
import { overlapping } from '../../../core/span';
import type { FileKind } from '../../platform/contract';
import { outputs } from '../../platform/outputs';
import { newExportRecord, saveExportRecord } from '../../state/exports';
import { notify } from '../../state/notices';
import { currentProject, cutFor, edit, offerUndo, useOpenProject } from '../../state/project';
import { PROJECT_FILE } from '../../state/projects';

async function saveText(kind: FileKind, suffix: string, text: string): Promise<string | null> {
  const suggested = fileNameFor(currentProject().name, `${suffix}.${kind.extension}`);
  const name = await outputs.saveDocument(suggested, kind, text);
  if (name) notify(i18n.t('Saved “{name}”.', { name }));
  return name;
}

/** Other tools cut the recording itself, where there is no title card and nothing stands still. */
const footageOf = (spec: ReelSpec): ReelSpec => ({
  ...spec,
  spotlights: false,
  parts: spec.parts.filter(({ kind }) => kind !== 'card'),
});

export async function saveFormat(name: FormatName, spec: ReelSpec): Promise<void> {
  const [format, project] = [FORMATS[name], currentProject()];
  // Chapters are times in the exported video.
  const listed = name === 'youtube' ? spec : footageOf(spec);
  const whole = { ...listed, shape: 'wide', zoom: false, resolution: 'source' } as const;
  const plan = await inSlices(planningReel([project], whole));
  const targetName = await saveText(format, '', format.write(project, plan));
  if (!targetName || name !== 'editList') return;
  await saveExportRecord(
    newExportRecord(project, {
      kind: 'json',
      targetName,
      targetUri: null,
      status: 'done',
    }),
  );
}

export async function saveProjectFile(): Promise<void> {
  const { curve = new Uint8Array(), damaged = [] } = useOpenProject.getState().analysis ?? {};
  const text = writeProjectFile({ project: currentProject(), curve, damaged });
  await saveText(PROJECT_FILE, '.volleyreel', text);
}

export async function openEditList(): Promise<void> {
  const file = await outputs.openDocument(FORMATS.editList);
  if (!file) return;
  const list = readEditList(file.name, file.bytes, currentProject().sources);
  checkFileOrder(file.name, list, currentProject().sources);
  const { name } = file;
  const withNotes = (outcome: string): string => [outcome, ...list.notes.map(word)].join(' ');
  const before = currentProject();
  const after = importEditList(before, list);
  if (JSON.stringify(after) === JSON.stringify(before)) {
    return notify(withNotes(i18n.t('The project already matches “{name}”.', { name })));
  }
  edit(() => after, i18n.t('Importing “{name}”', { name }));
  const count = cutFor(after).segments.length;
  const isHidden = list.segments.some((segment) => overlapping(after.ignored, segment).length);
  const outcome = isHidden
    ? i18n.t(
        'The reel is now the {count, plural, one {# segment} other {# segments}} of “{name}”, less the sections that you ignore.',
        { count, name },
      )
    : i18n.t(
        'The reel is now the {count, plural, one {# segment} other {# segments}} of “{name}”.',
        { count, name },
      );
  offerUndo(withNotes(outcome));
}
