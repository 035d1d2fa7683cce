// One asset in a list.
import type { Asset } from '@campus-safety/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/RowCard';
import { usePlaceLabel } from '@/hooks/useNames';
import { formatDistance } from '@/lib/distance';
import { ASSET_TYPE_LABELS } from './asset-labels';
import { AssetBadges } from './AssetBadges';

interface Props {
  asset: Asset;
  /** Metres to each building, while the list is sorted by them. */
  distances: ReadonlyMap<string, number> | null;
}

export const AssetCard = memo(function AssetCard({ asset, distances }: Props): ReactElement {
  const { label, icon } = ASSET_TYPE_LABELS[asset.type];
  const metres = distances?.get(asset.building_id);
  const description = [label, asset.location_note].filter(Boolean).join(' · ');
  const distance = metres === undefined ? 'Distance unknown' : formatDistance(metres);
  return (
    <RowCard
      icon={icon}
      title={asset.label}
      subtitle={`${usePlaceLabel(asset)}\n${description}`}
      badges={
        <>
          {distances && <Badge label={distance} tone="teal" icon="navigate" />}
          <AssetBadges asset={asset} />
        </>
      }
      onPress={() => router.push(`/safety-asset/${asset.id}`)}
    />
  );
});
