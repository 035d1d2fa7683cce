// Edits the asset `id`, or adds one.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AssetForm } from '@/components/assets/AssetForm';
import { WithRecord } from '@/components/records/WithRecord';

export default function AssetFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <AssetForm />;
  return (
    <WithRecord resource="assets" id={id} title="Edit asset">
      {asset => <AssetForm asset={asset} />}
    </WithRecord>
  );
}
