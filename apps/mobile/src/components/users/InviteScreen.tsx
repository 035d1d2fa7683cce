// Invites a person by e-mail, and shows the link when it has to be handed over.
import { inviteRequest, type InviteAnswer } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@/lib/new-id';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FailureNotice } from '@/components/account/FailureNotice';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { syncNow } from '@/hooks/useSync';
import { goBack } from '@/lib/navigation';
import { inviteUser } from '@/services/account.service';
import { HandOverLink } from './HandOverLink';
import { GIVEN_ROLES, ROLES_HINT } from './roles';

const TITLE = 'Invite someone';
const resolver = zodResolver(inviteRequest);

export function InviteScreen(): ReactElement {
  const [answer, setAnswer] = useState<InviteAnswer>();
  if (!answer) return <InviteForm onInvited={setAnswer} />;

  const { user, invite_url, mailed } = answer;
  const footer = (
    <Row gap="md">
      <Button label="Invite another" variant="neutral" grow onPress={() => setAnswer(undefined)} />
      <Button label="Done" grow onPress={goBack} />
    </Row>
  );
  return (
    <DetailScreen title={TITLE} footer={footer}>
      <Notice
        tone={mailed ? 'green' : 'amber'}
        title={`${user.name} is invited`}
        message={
          mailed
            ? `The invitation was mailed to ${user.email}.`
            : `No mail was sent. Pass this link on to ${user.email}.`
        }
      />
      {!mailed && (
        <Card>
          <HandOverLink label="Invite link" url={invite_url} personName={user.name} />
        </Card>
      )}
    </DetailScreen>
  );
}

function InviteForm({ onInvited }: { onInvited: (answer: InviteAnswer) => void }): ReactElement {
  const form = useForm({ resolver, defaultValues: { email: '', name: '', role: 'technician' } });
  const [keys] = useState(() => new Map<string, string>());
  useLeaveGuard(form.formState.isDirty);

  const { submit, isSubmitting, failure } = useServerSubmit(form, async request => {
    const sent = JSON.stringify(request);
    const key = keys.get(sent) ?? newId();
    keys.set(sent, key);
    onInvited(await inviteUser(request, key));
    void syncNow();
  });

  return (
    <DetailScreen
      title={TITLE}
      footer={<Button label="Send invite" loading={isSubmitting} onPress={submit} />}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label="E-mail"
        onSubmitEditing={submit}
      />
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        optional
        onSubmitEditing={submit}
      />
      <ChoiceField
        control={form.control}
        name="role"
        label="Role"
        options={GIVEN_ROLES}
        hint={ROLES_HINT}
      />
      <FailureNotice failure={failure} />
    </DetailScreen>
  );
}
