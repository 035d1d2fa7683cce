// Where an invite or reset link leads: choose a password, and be signed in.
import { LIMITS, setPasswordRequest } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { setPassword } from '@/services/account.service';
import { FailureNotice } from './FailureNotice';
import { LinkScreen, openHome } from './LinkScreen';

const resolver = zodResolver(setPasswordRequest.omit({ token: true }));

export function SetPasswordScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const form = useForm({ resolver, defaultValues: { password: '' } });
  const { submit, isSubmitting, failure } = useServerSubmit(form, values =>
    setPassword({ ...values, token }).then(openHome)
  );
  return (
    <LinkScreen
      title="Choose your password"
      subtitle="You will use it with your e-mail address"
      token={token}
    >
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label="Password"
        hint={`At least ${LIMITS.passwordMinLength} characters.`}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureNotice failure={failure} />
      <Button label="Save and continue" loading={isSubmitting} onPress={submit} />
    </LinkScreen>
  );
}
