import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { formatBytes } from '../../../core/format';
import { word } from '../../../core/messages';
import { wordExportDamage } from '../../../core/messages/recording-notes';
import type { Project } from '../../../core/project';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Poster } from '../../components/Poster';
import { ProjectScreen } from '../../components/Screen';
import { outputs } from '../../platform/outputs';
import { startAt } from '../../routes';
import { saveReels, type WrittenReels } from '../../state/export-job';
import { useAction } from '../../use-action';
import { useLoaded } from '../../use-loaded';
import { FilmStrip } from './FilmStrip';

interface Props {
  /** As it was exported. */
  readonly project: Project;
  readonly written: WrittenReels;
  readonly onAgain: () => void;
}

const canShare = (): Promise<boolean> => outputs.canShare();

export function Finished({ project, written, onAgain }: Props): ReactElement {
  const [reel, setReel] = useState(written);
  const { savedAs } = reel;
  const { target, durationMs, bytes, notFastBecause, damaged } = reel.files[0]!;
  const shareable = useLoaded(canShare);
  const { busy, run } = useAction();
  const damage = wordExportDamage(damaged);
  const facts = `${formatTime(durationMs)} long, ${formatBytes(bytes)}.`;
  return (
    <ProjectScreen
      title="Export"
      footer={
        <>
          {savedAs === null && (
            <Button
              label="Save it"
              disabled={busy}
              onPress={() => run(() => saveReels(reel).then(setReel))}
            />
          )}
          <Button label="More exports" onPress={onAgain} />
          {shareable === false && <Button kind="primary" label="Done" onPress={() => startAt()} />}
          {shareable && (
            <Button
              kind="primary"
              icon={Share}
              label="Share"
              disabled={busy}
              onPress={() => run(() => outputs.share(target))}
            />
          )}
        </>
      }
    >
      <Poster
        picture={<FilmStrip project={project} />}
        title="Your reel is ready"
        message={
          savedAs === null ? `${facts} It is not saved yet.` : `${facts} Saved as “${savedAs}”.`
        }
      >
        {damage && <Notice tone="warning" message={damage} />}
        {notFastBecause !== null && (
          <Notice message={`It was exported the ordinary way. ${word(notFastBecause)}`} />
        )}
        {shareable === false && (
          <Notice message="There is no share sheet here. To send the reel, attach the file to a chat or an email." />
        )}
      </Poster>
    </ProjectScreen>
  );
}
