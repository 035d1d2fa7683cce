// Whether the write that made an issue critical is still on this device, so no manager knows of it.
import { useRecordsStore } from '@/store/records.store';

export const useIsAlertUnsent = (issueId: string): boolean =>
  useRecordsStore(({ outbox }) =>
    outbox.some(item => item.record_id === issueId && item.payload.severity === 'critical')
  );
