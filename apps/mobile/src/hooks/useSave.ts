// Writes to the outbox, and shows why when a write is refused.
import { Refusal, type Change, type Resource } from '@campus-safety/domain';
import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { newId } from '@/lib/new-id';
import type { Edit } from '@/services/sync/enqueue';
import { workspace } from '@/services/workspace.service';
import { showToast } from '@/store/feedback.store';

/** All or nothing. Resolves, once they are on disk, with every record that the edits changed. */
export const saveEdits = async (edits: readonly Edit[]): Promise<Change[]> =>
  workspace().engine.save(edits);

export const saveRecord = (resource: Resource, id: string, fields: object): Promise<Change[]> =>
  saveEdits([{ resource, id, fields }]);

export const deleteRecord = (resource: Resource, id: string): Promise<Change[]> =>
  saveEdits([{ resource, id, fields: null }]);

/** A form's id for the record that it creates. It holds, so a second tap can't make a second one. */
export const useNewId = (): string => useState(newId)[0];

export const showFailure = (error: unknown): void => showToast((error as Error).message, 'error');

/** Runs one action at a time, ignoring a second tap, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
): [run: (...args: Args) => void, isRunning: boolean] {
  const isBusy = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  function run(...args: Args): void {
    if (isBusy.current) return;
    isBusy.current = true;
    setIsRunning(true);
    action(...args)
      .catch(showFailure)
      .finally(() => {
        isBusy.current = false;
        setIsRunning(false);
      });
  }
  return [run, isRunning];
}

/** As `useAction` for a form: a refusal that names one of its fields is shown at that field. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => Promise<unknown>
): [submit: () => void, isSubmitting: boolean] {
  function showAtFields(error: unknown): void {
    const fields = Object.entries((error instanceof Refusal && error.body.fields) || {});
    const own = fields.filter(([name]) => form.getValues(name as Path<Values>) !== undefined);
    if (own.length === 0) throw error;
    for (const [name, message] of own) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
  }
  const [run, isRunning] = useAction(() => form.handleSubmit(submit)().catch(showAtFields));
  return [() => run(), isRunning];
}
