// Asks for the fields that the server refused, and sends the item again.
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { PickerField } from '@/components/form/PickerField';
import { PlaceFields } from '@/components/records/PlaceFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBuildingOptions, usePeopleOptions, useTemplateOptions } from '@/hooks/useNames';
import { currentTables } from '@/hooks/useRecords';
import { useSubmit } from '@/hooks/useSave';
import { retryItem } from '@/hooks/useSync';
import type { OutboxItem } from '@/services/sync/outbox-item';
import { correctableFields, type Correctable } from './corrections';

type Values = Record<string, string | null>;

interface FieldProps extends Correctable {
  item: OutboxItem;
  form: UseFormReturn<Values>;
}

function CorrectionField({ field, kind, item, form }: FieldProps): ReactElement {
  const shared = { control: form.control, name: field };
  const people = usePeopleOptions();
  const templates = useTemplateOptions();
  const buildings = useBuildingOptions();
  switch (kind) {
    case 'place':
      if (item.entity === 'rooms') {
        return <PickerField {...shared} label="Building" options={buildings} />;
      }
      return <PlaceFields form={form} isRoomRequired={item.entity === 'containers'} />;
    case 'assignee':
      return <PickerField {...shared} label="Assignee" options={people} />;
    case 'template':
      return <PickerField {...shared} label="Template" options={templates} />;
    case 'time':
      return <DateTimeField {...shared} label="Occurred at" />;
    case 'last_check':
      return <DateField {...shared} label="Last checked" optional />;
    case 'link':
      return <Text>The issue will be sent without that link.</Text>;
  }
}

/** The refused fields start empty. A deleted room leaves its building chosen. */
function startingValues(item: OutboxItem, fields: Correctable[]): Values {
  const building = currentTables().buildings.get(item.payload.building_id as string | undefined);
  const place = fields.some(({ kind }) => kind === 'place') && {
    building_id: building?.id ?? null,
    room_id: null,
  };
  return { ...place, ...Object.fromEntries(fields.map(({ field }) => [field, null])) };
}

interface Props {
  item: OutboxItem;
  onClose: () => void;
}

export function CorrectionSheet({ item, onClose }: Props): ReactElement {
  const fields = correctableFields(item);
  const form = useForm<Values>({ defaultValues: startingValues(item, fields) });
  const [submit, isSubmitting] = useSubmit(form, async corrections => {
    await retryItem(item.id, corrections);
    onClose();
  });
  return (
    <Sheet
      title="Correct and retry"
      onClose={onClose}
      footer={<Button label="Send again" loading={isSubmitting} onPress={submit} />}
    >
      <Notice tone="amber" message={item.rejection?.message ?? ''} />
      {fields.map(each => (
        <CorrectionField key={each.field} {...each} item={item} form={form} />
      ))}
    </Sheet>
  );
}
