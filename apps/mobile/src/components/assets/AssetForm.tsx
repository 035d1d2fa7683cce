// Adds or edits an asset. Its status is set by logging a check.
import { assetFields, type Asset } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { PlaceFields } from '@/components/records/PlaceFields';
import { RecordForm } from '@/components/records/RecordForm';
import { useToday } from '@/hooks/useSession';
import { optionsOf } from '@/lib/labels';
import { ASSET_TYPE_LABELS } from './asset-labels';

const TYPE_OPTIONS = optionsOf(ASSET_TYPE_LABELS);
const BLANK = { label: '', building_id: '', location_note: '', check_interval_days: '30' };

export function AssetForm({ asset }: { asset?: Asset }): ReactElement {
  const form = useForm({
    resolver: zodResolver(assetFields),
    defaultValues: { ...BLANK, ...asset },
  });
  const { control } = form;
  return (
    <RecordForm resource="assets" noun="Asset" record={asset} form={form}>
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField control={control} name="label" label="Label" hint="Its tag or a short name." />
      <PlaceFields form={form} />
      <TextField
        control={control}
        name="location_note"
        label="Where to find it"
        hint="Such as “left of the east door”."
        optional
      />
      <TextField
        control={control}
        name="check_interval_days"
        label="Days between checks"
        kind="integer"
      />
      <DateField
        control={control}
        name="last_checked"
        label="Last check"
        max={useToday()}
        optional
      />
    </RecordForm>
  );
}
