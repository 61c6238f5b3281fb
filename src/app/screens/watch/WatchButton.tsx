import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { useRoutes } from '../../routes';

/** For the end of a `Transport`. Watch starts at this clip, or at the first rally after it. */
export function WatchButton({ clipId }: { readonly clipId?: string }): ReactElement {
  const navigation = useRoutes();
  return (
    <IconButton
      icon={Maximize}
      label="Watch in full screen"
      onPress={() => navigation.navigate('Watch', { clipId })}
    />
  );
}
