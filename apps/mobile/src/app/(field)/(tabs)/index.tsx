// Home.
import type { ReactElement } from 'react';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useSession';

export default function Home(): ReactElement {
  return (
    <ListScreen title="Home">
      <Text>{useCurrentUser().name}</Text>
    </ListScreen>
  );
}
