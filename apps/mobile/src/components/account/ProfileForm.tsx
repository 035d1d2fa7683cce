// The user's own name and phone number.
import { profileFields, type User } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { saveRecord, useSubmit } from '@/hooks/useSave';
import { changedFields } from '@/lib/changed-fields';
import { showToast } from '@/store/feedback.store';

const resolver = zodResolver(profileFields.pick({ name: true, phone: true }));

export function ProfileForm({ user }: { user: User }): ReactElement {
  const [saved, setSaved] = useState({ name: user.name, phone: user.phone });
  const form = useForm({ resolver, defaultValues: { name: saved.name, phone: saved.phone ?? '' } });
  useLeaveGuard(form.formState.isDirty);

  const [save, isSaving] = useSubmit(form, async values => {
    await saveRecord('users', user.id, changedFields(saved, values));
    setSaved(values);
    form.reset({ name: values.name, phone: values.phone ?? '' });
    showToast('Profile saved');
  });

  return (
    <Card>
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label="Name"
        onSubmitEditing={save}
      />
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label="Phone"
        optional
        onSubmitEditing={save}
      />
      <Button label="Save" loading={isSaving} onPress={save} />
    </Card>
  );
}
