// One person, for the administrator: their role, their access and a link to set their password.
import { isAdmin, isUnfinished, type Role, type User } from '@campus-safety/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { PersonCard } from '@/components/account/PersonCard';
import { FieldFrame } from '@/components/form/FieldFrame';
import { WithRecord } from '@/components/records/WithRecord';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DetailRow } from '@/components/ui/DetailRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTable } from '@/hooks/useRecords';
import { saveRecord, useAction } from '@/hooks/useSave';
import { countOf } from '@/lib/format';
import { createPasswordLink } from '@/services/account.service';
import { confirm, showToast } from '@/store/feedback.store';
import { HandOverLink } from './HandOverLink';
import { GIVEN_ROLES, ROLES_HINT } from './roles';

export function UserScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="users" id={id} title="User">
      {user => (
        <DetailScreen title="User">
          <RejectionNotice resource="users" id={user.id} />
          <PersonCard user={user} />
          <RowGroup>
            <DetailRow icon="mail" label="E-mail" value={user.email} />
            <DetailRow icon="call" label="Phone" value={user.phone} />
          </RowGroup>
          {isAdmin(user) ? (
            <Notice message="The administrator can’t be demoted or deactivated." />
          ) : (
            <RoleChoice user={user} />
          )}
          {user.active && <PasswordLink user={user} />}
          {!isAdmin(user) && <Activation user={user} />}
          <LastUpdated record={user} />
        </DetailScreen>
      )}
    </WithRecord>
  );
}

function RoleChoice({ user }: { user: User }): ReactElement {
  const [give] = useAction(async (role: Role) => {
    if (role === user.role) return;
    const question = {
      title: `Make ${user.name} a ${role}?`,
      message: ROLES_HINT,
      confirmLabel: 'Change role',
    };
    if (!(await confirm(question))) return;
    await saveRecord('users', user.id, { role });
    showToast(`${user.name} is now a ${role}`);
  });
  return (
    <Card>
      <FieldFrame label="Role">
        <ChipGroup<Role> label="Role" options={GIVEN_ROLES} value={user.role} onSelect={give} />
      </FieldFrame>
    </Card>
  );
}

function PasswordLink({ user }: { user: User }): ReactElement {
  const [url, setUrl] = useState<string>();
  const [create, isCreating] = useAction(async () => setUrl(await createPasswordLink(user.id)));
  const isInvite = user.joined_at === null;
  return url ? (
    <Card>
      <HandOverLink
        label={isInvite ? 'Invite link' : 'Reset link'}
        url={url}
        personName={user.name}
      />
    </Card>
  ) : (
    <Button
      label={isInvite ? 'Make a new invite link' : 'Make a password reset link'}
      icon="link"
      variant="secondary"
      loading={isCreating}
      onPress={() => create()}
    />
  );
}

function Activation({ user }: { user: User }): ReactElement {
  const tasks = useTable('tasks');
  const held = useMemo(
    () => tasks.all().filter(task => task.assignee_id === user.id && isUnfinished(task)).length,
    [tasks, user.id]
  );
  const heldNote =
    held > 0
      ? `They keep ${countOf(held, 'unfinished task')} until a manager reassigns the work in Schedule.`
      : '';

  const [toggle] = useAction(async () => {
    const question = {
      title: `Deactivate ${user.name}?`,
      message: `They will be signed out, and their records stay. ${heldNote}`.trim(),
      confirmLabel: 'Deactivate',
      destructive: true,
    };
    if (user.active && !(await confirm(question))) return;
    await saveRecord('users', user.id, { active: !user.active });
    showToast(`${user.name} is ${user.active ? 'deactivated' : 'active again'}`);
  });

  if (user.active)
    return <Button label="Deactivate" variant="dangerOutline" onPress={() => toggle()} />;
  return (
    <>
      {held > 0 && <Notice tone="amber" message={heldNote} />}
      <Button label="Reactivate" onPress={() => toggle()} />
    </>
  );
}
