// A form's `server`: which campus's server a phone talks to. The web app has no such choice.
import type { ReactElement } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { CAN_CHANGE_SERVER } from '@/services/server-address';

interface Props<Values extends { server: string }, Output> {
  control: Control<Values, unknown, Output>;
}

export function ServerField<Values extends { server: string }, Output>({
  control,
}: Props<Values, Output>): ReactElement | null {
  const name = 'server' as Path<Values>;
  const isUnencrypted = /^\s*http:/i.test(useWatch({ control, name }));
  if (!CAN_CHANGE_SERVER) return null;
  return (
    <TextField
      control={control}
      name={name}
      kind="url"
      label="Server address"
      placeholder="safety.university.edu"
      hint={
        isUnencrypted
          ? 'This address is not encrypted. Use it only on a network that you trust.'
          : 'Type it, or paste the link from your invitation.'
      }
    />
  );
}
