import type { ReactNode } from 'react';
import { wordRecordingNotes } from '../../core/messages/recording-notes';
import type { Sources } from '../../core/source';
import { Notice } from './Notice';

/** What a reel of these files will lack, or have otherwise than expected. */
export function RecordingNotes({ sources }: { readonly sources: Sources }): ReactNode {
  return wordRecordingNotes(sources).map((note, index) => (
    <Notice key={index} tone="warning" message={note} />
  ));
}
