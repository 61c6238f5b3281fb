import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useRoutes } from '../routes';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Props {
  readonly active: boolean;
  readonly title: string;
  readonly message: string;
  readonly leave: string;
  readonly stay: string;
}

/** While active, asks before the screen is left, by whatever button or gesture. */
export function LeaveGuard({ active, title, message, leave, stay }: Props): ReactNode {
  const navigation = useRoutes();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  if (leaving && !active) setLeaving(null);
  if (!leaving) return null;
  return (
    <Dialog title={title} onClose={() => setLeaving(null)}>
      <Text>{message}</Text>
      <Button kind="danger" label={leave} onPress={() => navigation.dispatch(leaving)} />
      <Button label={stay} onPress={() => setLeaving(null)} />
    </Dialog>
  );
}
