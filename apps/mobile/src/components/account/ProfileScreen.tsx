// The user's own details, their notifications, and signing out.
import { profileFields } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { NotificationSetting } from '@/components/push/NotificationSetting';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfile } from '@/hooks/useProfile';
import { saveRecord, useAction, useSubmit } from '@/hooks/useSave';
import { useUnsentCount } from '@/hooks/useSync';
import { changedFields } from '@/lib/changed-fields';
import { countOf } from '@/lib/format';
import { signOut } from '@/services/session.service';
import { confirm, showToast } from '@/store/feedback.store';
import { PersonCard } from './PersonCard';

const resolver = zodResolver(profileFields.pick({ name: true, phone: true }));

const mayLeaveUnsent = (count: number): Promise<boolean> =>
  confirm({
    title: `Sign out with ${countOf(count, 'unsent change')}?`,
    message:
      'Unsent work stays on this device, and nobody else sees it until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay',
    destructive: true,
  });

export function ProfileScreen(): ReactElement {
  const user = useProfile();
  const unsent = useUnsentCount();
  const [saved, setSaved] = useState({ name: user.name, phone: user.phone });
  const form = useForm({ resolver, defaultValues: { name: saved.name, phone: saved.phone ?? '' } });
  useLeaveGuard(form.formState.isDirty);

  const [save, isSaving] = useSubmit(form, async values => {
    await saveRecord('users', user.id, changedFields(saved, values));
    setSaved(values);
    form.reset({ name: values.name, phone: values.phone ?? '' });
    showToast('Profile saved');
  });
  const [leave] = useAction(async () => {
    if (unsent === 0 || (await mayLeaveUnsent(unsent))) await signOut();
  });

  return (
    <DetailScreen title="Profile">
      <RejectionNotice resource="users" id={user.id} />
      <PersonCard user={user} />
      <RowGroup>
        <DetailRow icon="mail" label="E-mail" value={user.email} />
      </RowGroup>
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
      <NotificationSetting />
      <Button label="Sign out" icon="log-out" variant="dangerOutline" onPress={() => leave()} />
      <LastUpdated record={user} />
    </DetailScreen>
  );
}
