// Submits a form that needs the server's answer, and keeps a failure for the form to show.
import { Refusal } from '@campus-safety/domain';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSubmit } from './useSave';

export function useServerSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>
): { submit: () => void; isSubmitting: boolean; failure: Error | null } {
  const [failure, setFailure] = useState<Error | null>(null);
  const [submit, isSubmitting] = useSubmit(form, async values => {
    setFailure(null);
    await send(values).catch((error: Error) => {
      const named = Object.keys((error instanceof Refusal && error.body.fields) || {});
      if (named.some(name => name in form.getValues())) throw error;
      setFailure(error);
    });
  });
  return { submit, isSubmitting, failure };
}
