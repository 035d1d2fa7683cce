// A submitted inspection, or someone else's draft, as a read-only record.
import { labelOf, type Inspection } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { DetailRow } from '@/components/ui/DetailRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useHistory } from '@/hooks/useHistory';
import { usePersonLabel, usePlaceLabel } from '@/hooks/useNames';
import { useTimeZone } from '@/hooks/useSession';
import { useSyncState } from '@/hooks/useSync';
import { formatDate, formatMoment } from '@/lib/format';
import { Findings } from './Findings';
import { RunStanding } from './RunStanding';

export function InspectionRecord({ run }: { run: Inspection }): ReactElement {
  const timeZone = useTimeZone();
  const inspector = usePersonLabel(run.inspector_id);
  const place = usePlaceLabel(run);
  const isOnServer = useSyncState('inspections', run.id) === 'synced';
  // Issues that were closed long ago have left the device.
  useHistory('issues', 'inspection_id', run.id);
  const moments = [
    { label: 'Started', icon: 'play', at: run.started_at },
    { label: 'Submitted', icon: 'checkmark-done', at: run.submitted_at },
    { label: 'Reached the server', icon: 'cloud-done', at: isOnServer && run.received_at },
  ] as const;
  const hasTask = run.task_id !== null && run.outcome !== 'task_missing';
  return (
    <DetailScreen title="Inspection record">
      <RejectionNotice resource="inspections" id={run.id} />
      <RunStanding run={run} />
      <Text variant="heading" heading={2}>
        {labelOf({ resource: 'inspections', record: run })}
      </Text>
      {run.submitted_at === null && (
        <Notice message={`This isn’t submitted yet. Only ${inspector} can change it.`} />
      )}
      <RowGroup>
        <DetailRow icon="location" label="Location" value={place} />
        <DetailRow icon="person" label="Inspector" value={inspector} />
      </RowGroup>
      <Findings run={run} />
      <SectionHeader title="Details" />
      <RowGroup>
        <DetailRow icon="clipboard" label="Template" value={run.template_name} />
        {run.due_date && (
          <DetailRow
            icon="calendar"
            label="Task due"
            value={formatDate(run.due_date)}
            onPress={hasTask ? () => router.push(`/tasks/${run.task_id}`) : undefined}
          />
        )}
        {moments.map(
          ({ at, ...row }) =>
            at && <DetailRow key={row.label} {...row} value={formatMoment(at, timeZone)} />
        )}
      </RowGroup>
      <LastUpdated record={run} />
    </DetailScreen>
  );
}
