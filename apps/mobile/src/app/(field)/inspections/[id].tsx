// An inspection: its run, its summary or its record.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InspectionScreen } from '@/components/inspections/InspectionScreen';
import { WithRecord } from '@/components/records/WithRecord';

export default function InspectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="inspections" id={id} title="Inspection">
      {run => <InspectionScreen key={run.id} run={run} />}
    </WithRecord>
  );
}
