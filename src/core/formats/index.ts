import { i18n } from '../i18n';
import type { Project } from '../project';
import type { ReelPlan } from '../reel/plan';
import { writeYouTubeChapters } from './chapters';
import { writeRallyCsv } from './csv';
import { writeEditList } from './edit-list';
import { writeFcpxml } from './fcpxml';
import type { Locate } from './frame-timeline';
import { writeOtio } from './otio';

export interface Format {
  /** Worded when read, in the language of that moment. */
  readonly label: string;
  readonly extension: string;
  readonly mimeType: string;
  /** `plan` is of a reel of `project`. Throws a `ReelError` where the format cannot hold it. */
  readonly write: (project: Project, plan: ReelPlan, locate?: Locate) => string;
}

/** The text files that a cut can be saved as, in the app and on the command line. */
export const FORMATS = {
  editList: {
    get label() {
      return i18n.t('Edit list');
    },
    extension: 'json',
    mimeType: 'application/json',
    write: writeEditList,
  },
  csv: {
    get label() {
      return i18n.t('Spreadsheet of rallies');
    },
    extension: 'csv',
    mimeType: 'text/csv',
    write: writeRallyCsv,
  },
  youtube: {
    get label() {
      return i18n.t('YouTube chapters');
    },
    extension: 'txt',
    mimeType: 'text/plain',
    write: (_: Project, plan: ReelPlan) => writeYouTubeChapters(plan),
  },
  otio: {
    get label() {
      return i18n.t('OpenTimelineIO timeline');
    },
    extension: 'otio',
    mimeType: 'application/json',
    write: writeOtio,
  },
  fcpxml: {
    get label() {
      return i18n.t('Final Cut Pro timeline');
    },
    extension: 'fcpxml',
    mimeType: 'application/xml',
    write: writeFcpxml,
  },
} as const satisfies Record<string, Format>;

export type FormatName = keyof typeof FORMATS;
