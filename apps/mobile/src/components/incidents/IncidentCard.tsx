// One incident in a list. What happened, and to whom, is left for its own screen.
import type { Incident } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/ui/RowCard';
import { usePlaceLabel } from '@/hooks/useNames';
import { useTimeZone } from '@/hooks/useSession';
import { formatMoment } from '@/lib/format';
import { INCIDENT_TYPE_LABELS } from './incident-labels';
import { IncidentBadges } from './IncidentBadges';

export function IncidentCard({ incident }: { incident: Incident }): ReactElement {
  const { label, icon } = INCIDENT_TYPE_LABELS[incident.type];
  return (
    <RowCard
      icon={icon}
      tone={incident.status === 'closed' ? 'grey' : 'red'}
      title={label}
      subtitle={`${usePlaceLabel(incident)}\n${formatMoment(incident.occurred_at, useTimeZone())}`}
      badges={<IncidentBadges incident={incident} />}
      onPress={() => router.push(`/incidents/${incident.id}`)}
    />
  );
}
