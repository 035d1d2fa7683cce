// An incident's status and sync state.
import type { Incident } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { INCIDENT_STATUS_LABELS } from './incident-labels';

export function IncidentBadges({ incident }: { incident: Incident }): ReactElement {
  return (
    <>
      <Badge {...INCIDENT_STATUS_LABELS[incident.status]} />
      <SyncBadge resource="incidents" id={incident.id} />
    </>
  );
}
