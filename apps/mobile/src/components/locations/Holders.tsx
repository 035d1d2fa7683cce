// The records that keep a building or room from being deleted.
import { LIMITS, RESOURCE_NOUNS, type Holder, type Resource } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import type { RecordRef } from '@/components/sync/SyncBadge';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowItem } from '@/components/ui/RowItem';
import { Text } from '@/components/ui/Text';
import { useRejectedItem } from '@/hooks/useSync';
import { capitalised } from '@/lib/format';

const KINDS: Record<string, { icon: IconName; path: string }> = {
  rooms: { icon: 'grid', path: '/locations/room-form?id=' },
  containers: { icon: 'flask', path: '/containers/' },
  assets: { icon: 'medkit', path: '/safety-asset/' },
  issues: { icon: 'warning', path: '/issues/' },
  incidents: { icon: 'bandage', path: '/incidents/' },
  tasks: { icon: 'calendar', path: '/tasks/' },
  inspections: { icon: 'clipboard', path: '/inspections/' },
};

interface Props {
  holders: readonly Holder[];
  /** Called before one of them opens. */
  onLeave?: () => void;
}

export function Holders({ holders, onLeave }: Props): ReactElement {
  return (
    <>
      <RowGroup>
        {holders.map(({ resource, id, label }) => (
          <RowItem
            key={id}
            icon={KINDS[resource]?.icon}
            title={label}
            subtitle={capitalised(RESOURCE_NOUNS[resource as Resource])}
            onPress={() => {
              onLeave?.();
              router.push(`${KINDS[resource]?.path}${id}`);
            }}
          />
        ))}
      </RowGroup>
      {holders.length >= LIMITS.holdersListed && (
        <Text variant="caption" color="textSecondary" centered>
          At most {LIMITS.holdersListed} of each kind are listed.
        </Text>
      )}
    </>
  );
}

/** The server also knows the older records that a device doesn't hold. */
export function PlaceRejection({ resource, id }: RecordRef): ReactElement {
  const holders = useRejectedItem(resource, id)?.rejection?.holders;
  return (
    <>
      <RejectionNotice resource={resource} id={id} />
      {holders && <Holders holders={holders} />}
    </>
  );
}
