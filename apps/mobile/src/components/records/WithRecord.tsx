// Draws a screen once its record is at hand, and says why if it can't be.
import { RESOURCE_NOUNS, type Records, type Resource } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { useRecordOnDemand } from '@/hooks/useHistory';

interface Props<R extends Resource> {
  resource: R;
  id: string;
  /** The screen's title while there is no record. */
  title: string;
  children: (record: Records[R]) => ReactElement;
}

export function WithRecord<R extends Resource>({
  resource,
  id,
  title,
  children,
}: Props<R>): ReactElement {
  const [record, state] = useRecordOnDemand(resource, id);
  if (record) return children(record);
  const noun = RESOURCE_NOUNS[resource];
  return (
    <DetailScreen title={title}>
      {state === 'loading' && <LoadingBlocks />}
      {state === 'unavailable' && (
        <EmptyState
          icon="cloud-offline"
          tone="amber"
          title={`This ${noun} isn’t on this device`}
          message="It will open when you are back online."
        />
      )}
      {state === 'loaded' && (
        <EmptyState
          icon="search"
          tone="grey"
          title={`This ${noun} was not found`}
          message="It may have been deleted, or it isn’t shared with you."
        />
      )}
    </DetailScreen>
  );
}
