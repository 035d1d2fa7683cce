// The inspection, and the item of it, from which an issue was raised. It sits in a RowGroup.
import { labelOf } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { Text } from '@/components/ui/Text';
import { useRecordOnDemand } from '@/hooks/useHistory';

interface Props {
  inspectionId: string;
  itemId: string | null | undefined;
  onPress?: () => void;
}

export function InspectionLink({ inspectionId, itemId, onPress }: Props): ReactElement {
  const [record, state] = useRecordOnDemand('inspections', inspectionId);
  const isDiscarded = !record && state === 'loaded';
  const missing = isDiscarded ? 'A draft that was discarded' : 'Not on this device yet';
  const item = record?.items.find(({ id }) => id === itemId);
  return (
    <DetailRow
      icon="clipboard"
      label="Linked inspection"
      value={record ? labelOf({ resource: 'inspections', record }) : missing}
      onPress={isDiscarded ? undefined : onPress}
    >
      {item && (
        <Text variant="caption" color="textSecondary">
          Item: {item.text}
        </Text>
      )}
    </DetailRow>
  );
}
