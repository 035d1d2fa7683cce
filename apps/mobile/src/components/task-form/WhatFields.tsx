// A task's type, template and title. The title follows the template until it is typed over.
import { router } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTemplateOptions } from '@/hooks/useNames';
import { useTable } from '@/hooks/useRecords';
import { optionsOf, TASK_TYPE_LABELS } from '@/lib/labels';
import type { TaskForm } from './task-form';

export const WhatFields = memo(function WhatFields({ form }: { form: TaskForm }): ReactElement {
  const { control, getValues, setValue } = form;
  const templates = useTable('templates');
  const [type, templateId] = useWatch({ control, name: ['type', 'template_id'] });
  const options = useTemplateOptions(templateId as string | null);
  const nameOf = (id: unknown): string => templates.get(id as string | null)?.name ?? '';
  const suggestedTitle = useRef(nameOf(templateId));
  const suggestTitle = (): void => {
    const isUntouched = ['', suggestedTitle.current].includes(getValues('title').trim());
    suggestedTitle.current = nameOf(getValues('template_id'));
    if (isUntouched) {
      setValue('title', suggestedTitle.current, { shouldDirty: true, shouldValidate: true });
    }
  };
  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        options={optionsOf(TASK_TYPE_LABELS)}
      />
      {type === 'inspection' && options.length === 0 && (
        <Notice message="An inspection follows a template, and there is none yet.">
          <Button label="Add a template" compact onPress={() => router.push('/templates')} />
        </Notice>
      )}
      {type === 'inspection' && (
        <PickerField
          control={control}
          name="template_id"
          label="Template"
          options={options}
          onChanged={suggestTitle}
        />
      )}
      <TextField control={control} name="title" label="Title" />
    </>
  );
});
