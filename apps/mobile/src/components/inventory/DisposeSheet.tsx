// Disposes of a container, with the reason.
import { disposalFields, type Container } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/records/FormSheet';
import { saveRecord } from '@/hooks/useSave';

interface Props {
  container: Container;
  onClose: () => void;
}

export function DisposeSheet({ container, onClose }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(disposalFields),
    defaultValues: { status: 'disposed', disposal_reason: '' },
  });
  return (
    <FormSheet
      title={`Dispose of ${container.chemical_name}`}
      form={form}
      button={{ label: 'Save disposal', variant: 'danger' }}
      onSave={disposal => saveRecord('containers', container.id, disposal)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="disposal_reason"
        label="Reason"
        kind="multiline"
        hint="This can’t be undone. The record stays, under Disposed."
      />
    </FormSheet>
  );
}
