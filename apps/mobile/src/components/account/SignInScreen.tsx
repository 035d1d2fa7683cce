// Sign in with an e-mail address and a password.
import { signInRequest } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { AuthScreen } from '@/components/ui/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { signIn } from '@/services/account.service';
import { setServerUrl } from '@/services/session.service';
import { useAuthStore } from '@/store/auth.store';
import { FailureNotice } from './FailureNotice';
import { serverAddress } from './server-field';
import { ServerField } from './ServerField';

const resolver = zodResolver(signInRequest.extend({ server: serverAddress }));

export function SignInScreen(): ReactElement {
  const serverUrl = useAuthStore(state => state.serverUrl);
  const signedOutReason = useAuthStore(state => state.signedOutReason);
  const form = useForm({ resolver, defaultValues: { server: serverUrl, email: '', password: '' } });
  const { submit, isSubmitting, failure } = useServerSubmit(form, async ({ server, ...who }) => {
    if (server !== serverUrl) await setServerUrl(server);
    await signIn(who);
  });

  const footer = (
    <Text variant="caption" color="textSecondary" centered>
      New here? Open the invitation from your administrator.
    </Text>
  );
  return (
    <AuthScreen
      title="Welcome back"
      subtitle="Your campus’s safety work, in one place"
      footer={footer}
    >
      {!!signedOutReason && !failure && <Notice tone="amber" message={signedOutReason} />}
      <ServerField control={form.control} />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label="E-mail"
        enterKeyHint="next"
        onSubmitEditing={() => (form.getValues('password') ? submit() : form.setFocus('password'))}
        blurOnSubmit={false}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureNotice failure={failure} />
      <Button label="Sign in" loading={isSubmitting} onPress={submit} />
      <Row gap="xxs" style={styles.forgot}>
        <Text variant="small" color="textSecondary">
          Forgot your password?
        </Text>
        <Button
          label="Reset it"
          variant="text"
          compact
          onPress={() => router.push('/reset-password')}
        />
      </Row>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ forgot: { alignItems: 'center', justifyContent: 'center' } });
