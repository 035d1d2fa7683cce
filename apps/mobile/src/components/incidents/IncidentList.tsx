// The incidents that the user may see: their own, or for a manager all of them.
import type { Incident } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { ReportList } from '@/components/records/ReportList';
import { INCIDENT_STATUS_LABELS } from './incident-labels';
import { IncidentCard } from './IncidentCard';

const timeOf = (incident: Incident): string => incident.occurred_at;

export function IncidentList(): ReactElement {
  return (
    <ReportList
      resource="incidents"
      title="Incidents"
      icon="bandage"
      statusLabels={INCIDENT_STATUS_LABELS}
      timeOf={timeOf}
      card={incident => <IncidentCard incident={incident} />}
    />
  );
}
