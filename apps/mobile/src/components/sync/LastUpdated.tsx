// When a record last changed. The last write wins, so this is how a colleague's edit is noticed.
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/hooks/useSession';
import { formatMoment } from '@/lib/format';

export function LastUpdated({ record }: { record: { updated_at: string } }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" centered>
      Updated {formatMoment(record.updated_at, useTimeZone())}
    </Text>
  );
}
