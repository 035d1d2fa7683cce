// Sign in.
import { signInRequest } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { AuthScreen } from '@/components/ui/AuthScreen';
import { Button } from '@/components/ui/Button';
import { useSubmit } from '@/hooks/useSave';
import { signIn } from '@/services/account.service';
import { useAuthStore } from '@/store/auth.store';

export default function SignIn(): ReactElement {
  const form = useForm({
    resolver: zodResolver(signInRequest),
    defaultValues: { email: '', password: '' },
  });
  const [submit, isSubmitting] = useSubmit(form, signIn);
  if (useAuthStore(state => state.session)) return <Redirect href="/" />;
  return (
    <AuthScreen title="Welcome">
      <TextField control={form.control} name="email" label="E-mail" />
      <TextField control={form.control} name="password" label="Password" />
      <Button label="Sign in" loading={isSubmitting} onPress={submit} />
    </AuthScreen>
  );
}
