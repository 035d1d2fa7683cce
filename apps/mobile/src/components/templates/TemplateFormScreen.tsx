// Creates or edits a template: its name and its ordered items.
import type { Template } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/records/WithRecord';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { saveRecord, useNewId, useSubmit } from '@/hooks/useSave';
import { changedFields } from '@/lib/changed-fields';
import { showToast } from '@/store/feedback.store';
import { newItem, templateDraft } from './template-draft';

// Its gesture and animation libraries would add a third to the web app's first script.
const ItemList = lazy(async () => ({ default: (await import('./ItemList')).ItemList }));
const resolver = zodResolver(templateDraft);

export function TemplateFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <TemplateForm />;
  return (
    <WithRecord resource="templates" id={id} title="Edit template">
      {template => <TemplateForm template={template} />}
    </WithRecord>
  );
}

function TemplateForm({ template }: { template?: Template }): ReactElement {
  const [opened] = useState(template);
  const newId = useNewId();
  const [defaultValues] = useState(() => ({
    name: opened?.name ?? '',
    items: opened?.items.map(({ id, text }) => ({ id, text })) ?? [newItem()],
  }));
  const form = useForm({ resolver, defaultValues });
  const { field: items } = useController({ control: form.control, name: 'items' });
  const { errors, isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);

  const [save, isSaving] = useSubmit(form, async values => {
    await saveRecord('templates', opened?.id ?? newId, changedFields(opened, values));
    showToast('Template saved');
    leave();
  });

  const itemErrors = items.value.map((_, index) => errors.items?.[index]?.text?.message);
  const firstAtFault = itemErrors.findIndex(Boolean);
  const problem =
    firstAtFault >= 0
      ? `Item ${firstAtFault + 1}: ${itemErrors[firstAtFault]}`
      : (errors.items?.root ?? errors.items)?.message;

  const header = (
    <>
      {template && <RejectionNotice resource="templates" id={template.id} />}
      {template?.archived && (
        <Notice message="This template is archived, so it isn’t offered for new tasks." />
      )}
      <TextField control={form.control} name="name" label="Name" placeholder="Fume hood check" />
      <SectionHeader title="Items" count={items.value.filter(item => item.text.trim()).length} />
      <Text variant="caption" color="textSecondary">
        Word each so that Pass means safe. Enter begins the next, and a pasted list becomes one item
        a line.
        {template && ' Inspections already begun keep the items that they began with.'}
      </Text>
    </>
  );
  const footer = (
    <>
      {!!problem && <Notice tone="red" message={problem} />}
      <Button label="Save" loading={isSaving} onPress={save} />
    </>
  );
  return (
    <DetailScreen
      title={template ? 'Edit template' : 'New template'}
      scroll={false}
      footer={footer}
    >
      <Suspense fallback={<LoadingBlocks />}>
        <ItemList
          items={items.value}
          errors={itemErrors}
          onChange={items.onChange}
          header={header}
          footer={template && <LastUpdated record={template} />}
        />
      </Suspense>
    </DetailScreen>
  );
}
