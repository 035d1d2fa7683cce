// One container.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ContainerDetail } from '@/components/inventory/ContainerDetail';
import { WithRecord } from '@/components/records/WithRecord';

export default function ContainerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="containers" id={id} title="Container">
      {container => <ContainerDetail key={id} container={container} />}
    </WithRecord>
  );
}
