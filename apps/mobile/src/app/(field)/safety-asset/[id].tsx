// One asset.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AssetDetail } from '@/components/assets/AssetDetail';
import { WithRecord } from '@/components/records/WithRecord';

export default function AssetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="assets" id={id} title="Asset">
      {asset => <AssetDetail key={id} asset={asset} />}
    </WithRecord>
  );
}
