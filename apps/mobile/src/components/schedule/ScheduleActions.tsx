// A manager's buttons at the top of the Schedule.
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ExportSheet } from './ExportSheet';

interface Props {
  /** The building that the Schedule is filtered to, which an export starts from. */
  buildingId: string | null;
}

export const ScheduleActions = memo(function ScheduleActions({ buildingId }: Props): ReactElement {
  const [isExporting, setExporting] = useState(false);
  return (
    <>
      <IconButton icon="download-outline" label="Export" onPress={() => setExporting(true)} />
      <IconButton
        icon="add"
        label="New task"
        variant="primary"
        onPress={() => router.push('/task-form')}
      />
      {isExporting && <ExportSheet buildingId={buildingId} onClose={() => setExporting(false)} />}
    </>
  );
});
