import FileVideo from 'lucide-react-native/icons/file-play';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { i18n } from '../../core/i18n';
import type { RecordingPlace } from '../platform/contract';
import { recordings } from '../platform/recordings';
import { Button } from './Button';

interface Props {
  /** Gets "from Photos" and "from Files" added where there is a choice. */
  readonly label: string;
  readonly primary?: boolean;
  readonly busy: boolean;
  readonly onPick: (place: RecordingPlace) => void;
}

const PLACES = {
  files: {
    icon: FileVideo,
    label: (action: string) =>
      i18n.t(
        {
          id: '{action} from Files (the app; action is a button’s label)',
          message: '{action} from Files',
        },
        { action },
      ),
  },
  photos: {
    icon: Images,
    label: (action: string) =>
      i18n.t(
        {
          id: '{action} from Photos (the app; action is a button’s label)',
          message: '{action} from Photos',
        },
        { action },
      ),
  },
} as const;

/** A button for each place that this platform keeps recordings in. */
export function PickButtons({ label, primary, busy, onPick }: Props): ReactElement {
  const { places } = recordings;
  return (
    <>
      {places.map((place, index) => (
        <Button
          key={place}
          kind={primary && index === 0 ? 'primary' : 'outline'}
          icon={PLACES[place].icon}
          label={places.length > 1 ? PLACES[place].label(label) : label}
          busy={busy}
          onPress={() => onPick(place)}
        />
      ))}
    </>
  );
}
