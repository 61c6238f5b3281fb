import FileVideo from 'lucide-react-native/icons/file-play';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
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
  files: { name: 'Files', icon: FileVideo },
  photos: { name: 'Photos', icon: Images },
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
          label={places.length > 1 ? `${label} from ${PLACES[place].name}` : label}
          busy={busy}
          onPress={() => onPick(place)}
        />
      ))}
    </>
  );
}
