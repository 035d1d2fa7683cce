// Cancels the chosen tasks, skips a range of dates, or stops a series, with a reason.
import { skipFields } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useSubmit } from '@/hooks/useSave';
import { countOf } from '@/lib/format';
import { optionsOf, type Labels } from '@/lib/labels';
import { CANCEL_KINDS, cancellation, type Cancellation } from '@/lib/schedule/cancel';
import { dateRange, datesInWords, datesOf } from '@/lib/schedule/plan-change';
import { ChangeSheet, hasRepeats, saveChange, type ChangeProps } from './ChangeSheet';

type Kind = Cancellation['kind'];

const schema = z.discriminatedUnion('kind', [
  skipFields.safeExtend({ kind: z.literal('range') }),
  z.object({ ...skipFields.shape, kind: z.enum(CANCEL_KINDS).exclude(['range']) }),
]);

const HINTS: Record<Kind, string> = {
  one: 'Only what you chose is skipped. The repeat goes on.',
  range: 'Every date in the range is skipped, and the repeat goes on after it.',
  stop: 'No further task is made. This can’t be undone.',
};

function wordsFor({ kind, from, to }: Cancellation, count: number): [ask: string, done: string] {
  const tasks = countOf(count, 'task');
  const series = countOf(count, 'series', 'series');
  if (kind === 'one') return [`Cancel ${tasks}`, `Cancelled ${tasks}.`];
  if (kind === 'stop') return [`Stop ${series}`, `Stopped ${series}.`];
  return [`Skip dates for ${tasks}`, `${tasks} will skip ${datesInWords([from, to])}.`];
}

export function CancelSheet({ entries, onClose, onDone }: ChangeProps): ReactElement {
  const [first, last] = dateRange(datesOf(entries));
  const form = useForm<Cancellation, unknown, Cancellation>({
    resolver: zodResolver<Cancellation, unknown, Cancellation>(schema),
    defaultValues: { kind: 'one', from: first, to: last, reason: '' },
  });
  const { control } = form;
  const [kind, from, to] = useWatch({ control, name: ['kind', 'from', 'to'] });
  const choice = { kind, from, to, reason: '' };
  const change = cancellation(entries, choice);
  const [confirmLabel, message] = wordsFor(choice, change.count);
  const [submit, isSaving] = useSubmit(form, async values => {
    await saveChange(cancellation(entries, values), message);
    onDone();
  });
  const kinds: Labels<Kind> = {
    one: { label: entries.length === 1 ? 'Skip this one' : 'Skip these' },
    range: { label: 'Skip a range of dates' },
    stop: { label: 'Stop repeating', tone: 'red' },
  };
  return (
    <ChangeSheet
      title="Cancel"
      destructive
      onConfirm={submit}
      {...{ entries, change, confirmLabel, isSaving, onClose }}
    >
      {hasRepeats(entries) && (
        <ChoiceField
          control={control}
          name="kind"
          label="What to cancel"
          hint={HINTS[kind]}
          options={optionsOf(kinds)}
        />
      )}
      {kind === 'range' && (
        <>
          <DateField control={control} name="from" label="First date to skip" />
          <DateField control={control} name="to" label="Last date to skip" />
        </>
      )}
      <TextField control={control} name="reason" label="Reason" hint="It goes on the record." />
    </ChangeSheet>
  );
}
