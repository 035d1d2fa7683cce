// Where the set-up link leads: create the institution and its administrator.
import { LIMITS, setUpRequest } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { setUpInstitution } from '@/services/account.service';
import { FailureNotice } from './FailureNotice';
import { LinkScreen, openHome } from './LinkScreen';
import { TimeZoneField } from './TimeZoneField';

const resolver = zodResolver(setUpRequest.omit({ token: true }));

export function SetUpScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const form = useForm({
    resolver,
    defaultValues: {
      institution_name: '',
      time_zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      name: '',
      email: '',
      password: '',
    },
  });
  const { control } = form;
  const { submit, isSubmitting, failure } = useServerSubmit(form, values =>
    setUpInstitution({ ...values, token }).then(openHome)
  );
  return (
    <LinkScreen title="Set up your campus" subtitle="You will be its administrator" token={token}>
      <TextField
        control={control}
        name="institution_name"
        label="Institution"
        autoCapitalize="words"
      />
      <TimeZoneField
        control={control}
        name="time_zone"
        label="Time zone"
        hint="The campus’s own. It decides when a day’s work is due."
      />
      <TextField control={control} name="name" kind="name" label="Your name" />
      <TextField control={control} name="email" kind="email" label="E-mail" />
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label="Password"
        hint={`At least ${LIMITS.passwordMinLength} characters.`}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureNotice failure={failure} />
      <Button label="Create campus" loading={isSubmitting} onPress={submit} />
    </LinkScreen>
  );
}
