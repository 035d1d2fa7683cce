// One incident, with its status and review note.
import { isManager, type Incident } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { RecordDetail } from '@/components/records/RecordDetail';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePersonLabel, usePlaceLabel } from '@/hooks/useNames';
import { useCurrentUser, useTimeZone } from '@/hooks/useSession';
import { formatMoment } from '@/lib/format';
import { INCIDENT_TYPE_LABELS } from './incident-labels';
import { IncidentBadges } from './IncidentBadges';
import { IncidentReview } from './IncidentReview';

export function IncidentDetail({ incident }: { incident: Incident }): ReactElement {
  const mayReview = isManager(useCurrentUser()) && incident.status !== 'closed';
  const occurredAt = formatMoment(incident.occurred_at, useTimeZone());
  return (
    <RecordDetail
      title="Incident"
      resource="incidents"
      record={incident}
      heading={INCIDENT_TYPE_LABELS[incident.type].label}
      description={incident.description}
      badges={<IncidentBadges incident={incident} />}
      footer={mayReview && <IncidentReview incident={incident} />}
    >
      <PhotoStrip photoIds={incident.photo_ids} />
      <RowGroup>
        <DetailRow icon="time" label="Occurred at" value={occurredAt} />
        <DetailRow icon="location" label="Location" value={usePlaceLabel(incident)} />
        <DetailRow icon="people" label="People involved" value={incident.people_involved} />
        <DetailRow icon="medkit" label="Immediate actions" value={incident.immediate_actions} />
        <DetailRow icon="person" label="Reported by" value={usePersonLabel(incident.reporter_id)} />
        <DetailRow icon="document-text" label="Review note" value={incident.review_note} />
      </RowGroup>
    </RecordDetail>
  );
}
