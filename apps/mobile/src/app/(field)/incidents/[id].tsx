// One incident.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IncidentDetail } from '@/components/incidents/IncidentDetail';
import { WithRecord } from '@/components/records/WithRecord';

export default function IncidentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="incidents" id={id} title="Incident">
      {incident => <IncidentDetail key={id} incident={incident} />}
    </WithRecord>
  );
}
