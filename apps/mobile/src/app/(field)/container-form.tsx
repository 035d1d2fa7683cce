// Edits the container `id`, or adds one.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ContainerForm } from '@/components/inventory/ContainerForm';
import { WithRecord } from '@/components/records/WithRecord';

export default function ContainerFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <ContainerForm />;
  return (
    <WithRecord resource="containers" id={id} title="Edit container">
      {container => <ContainerForm container={container} />}
    </WithRecord>
  );
}
