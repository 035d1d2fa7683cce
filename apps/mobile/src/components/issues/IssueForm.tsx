// Raises or edits an issue.
import { issueFields, LIMITS, type Issue } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { PhotosField } from '@/components/records/PhotosField';
import { PlaceFields } from '@/components/records/PlaceFields';
import { RecordForm } from '@/components/records/RecordForm';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useConnection } from '@/hooks/useSync';
import { optionsOf, SEVERITY_LABELS } from '@/lib/labels';
import { InspectionLink } from './InspectionLink';
import { IssueLinkFields } from './IssueLinkFields';

/** As a route carries it: `photo_ids` is separated by commas. */
export type IssuePrefill = Partial<
  Record<Exclude<keyof typeof issueFields.shape, 'severity'>, string>
>;

interface Props {
  issue?: Issue;
  prefill?: IssuePrefill;
}

const SEVERITY_OPTIONS = optionsOf(SEVERITY_LABELS);

export function IssueForm({ issue, prefill = {} }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(issueFields),
    defaultValues: issue ?? {
      building_id: '',
      description: '',
      ...prefill,
      title: prefill.title?.slice(0, LIMITS.nameLength) ?? '',
      severity: 'medium',
      photo_ids: prefill.photo_ids?.split(',').filter(Boolean) ?? [],
    },
  });
  const { control } = form;
  const turnsCritical =
    useWatch({ control, name: 'severity' }) === 'critical' && issue?.severity !== 'critical';
  const isOnline = useConnection() === 'online';
  const { inspection_id, item_id } = issue ?? prefill;
  // An issue raised in the middle of other work returns to that work.
  const standsAlone = !issue && !prefill.building_id && !inspection_id;

  return (
    <RecordForm
      resource="issues"
      noun="Issue"
      record={issue}
      form={form}
      onSaved={standsAlone ? id => router.replace(`/issues/${id}`) : undefined}
    >
      {!!inspection_id && (
        <RowGroup>
          <InspectionLink inspectionId={inspection_id} itemId={item_id} />
        </RowGroup>
      )}
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="multiline"
        optional
      />
      <ChoiceField
        control={control}
        name="severity"
        label="Severity"
        options={SEVERITY_OPTIONS}
        hint={turnsCritical && isOnline ? 'Every manager is told of a critical issue.' : undefined}
      />
      {turnsCritical && !isOnline && (
        <Notice
          tone="amber"
          message="Nobody will be told until this device is back online. If people are in danger, call for help now."
        />
      )}
      <PlaceFields form={form} />
      <PhotosField control={control} name="photo_ids" />
      <IssueLinkFields control={control} />
    </RecordForm>
  );
}
