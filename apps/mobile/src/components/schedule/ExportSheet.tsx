// Exports the inspections of a date range, for the campus or for one place.
import { field, firstOfMonth, taskShape } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { DateField } from '@/components/form/DateField';
import { PlaceFields } from '@/components/records/PlaceFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/hooks/useSave';
import { useToday } from '@/hooks/useSession';
import { useConnection } from '@/hooks/useSync';
import { exportInspections } from '@/services/export.service';
import { showToast } from '@/store/feedback.store';

const schema = z
  .object({
    from: field.date('Choose the first date.'),
    to: field.date('Choose the last date.'),
    building_id: taskShape.building_id,
    room_id: taskShape.room_id,
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last date is before the first.',
  });

interface Props {
  buildingId: string | null;
  onClose: () => void;
}

export function ExportSheet({ buildingId, onClose }: Props): ReactElement {
  const today = useToday();
  const isOnline = useConnection() === 'online';
  const defaultValues: z.input<typeof schema> = {
    from: firstOfMonth(today),
    to: today,
    building_id: buildingId,
    room_id: null,
  };
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submit, isExporting] = useSubmit(form, async range => {
    if (await exportInspections(range)) onClose();
    else showToast('No inspection was submitted there on those dates.', 'info');
  });
  const footer = (
    <Button label="Export CSV" icon="download" loading={isExporting} onPress={submit} />
  );
  return (
    <Sheet title="Export inspections" onClose={onClose} footer={footer}>
      <Text variant="small" color="textSecondary">
        A spreadsheet with one row for each answered item.
      </Text>
      {!isOnline && <Notice tone="amber" message="Exporting needs a connection to the server." />}
      <DateField control={form.control} name="from" label="From" />
      <DateField control={form.control} name="to" label="To" />
      <PlaceFields form={form} isBuildingOptional />
    </Sheet>
  );
}
