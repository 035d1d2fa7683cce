// Asks for a link with which to choose a new password.
import { resetRequest } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { AuthScreen } from '@/components/ui/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { requestReset, type ResetAnswer } from '@/services/account.service';
import { setServerUrl } from '@/services/session.service';
import { useAuthStore } from '@/store/auth.store';
import { FailureNotice } from './FailureNotice';
import { serverAddress } from './server-field';
import { ServerField } from './ServerField';

const resolver = zodResolver(resetRequest.extend({ server: serverAddress }));

export function ResetPasswordScreen(): ReactElement {
  const serverUrl = useAuthStore(state => state.serverUrl);
  const [answer, setAnswer] = useState<ResetAnswer & { email: string }>();
  const form = useForm({ resolver, defaultValues: { server: serverUrl, email: '' } });
  const { submit, isSubmitting, failure } = useServerSubmit(form, async ({ server, email }) => {
    setAnswer(undefined);
    if (server !== serverUrl) await setServerUrl(server);
    setAnswer({ ...(await requestReset({ email })), email });
  });

  return (
    <AuthScreen title="Reset your password" subtitle="Get a link with which to choose a new one">
      <ServerField control={form.control} />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label="E-mail"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FailureNotice failure={failure} />
      {answer?.mail_enabled === true && (
        <Notice
          tone="green"
          title="Check your mail"
          message={`If ${answer.email} has an account, a link is on its way. It works once.`}
        />
      )}
      {answer?.mail_enabled === false && (
        <Notice
          tone="amber"
          title="Ask your administrator for a link"
          message="This server sends no mail. Your administrator can make a reset link under Users."
        />
      )}
      <Button label="Send reset link" loading={isSubmitting} onPress={submit} />
      <Button label="Back" variant="text" onPress={() => router.dismissTo('/sign-in')} />
    </AuthScreen>
  );
}
