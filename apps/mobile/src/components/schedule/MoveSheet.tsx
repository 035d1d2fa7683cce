// Moves the chosen tasks to another date.
import { field } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { useSubmit } from '@/hooks/useSave';
import { useToday } from '@/hooks/useSession';
import { countOf } from '@/lib/format';
import { optionsOf, type Labels } from '@/lib/labels';
import { move, SPREADS, type Move } from '@/lib/schedule/move';
import { datesInWords, datesOf, REACHES, type Reach } from '@/lib/schedule/plan-change';
import { ChangeSheet, hasRepeats, saveChange, type ChangeProps } from './ChangeSheet';
import { ReachField } from './ReachField';

const schema = z.object({
  date: field.date('Choose the new date.'),
  spread: z.enum(SPREADS),
  reach: z.enum(REACHES),
});

const SPREAD_LABELS: Labels<Move['spread']> = {
  together: { label: 'All on this date' },
  apart: { label: 'Keep their spacing' },
};

const HINTS: Record<Reach, string> = {
  once: 'Later repeats keep their dates.',
  onward: 'Later repeats follow the new date.',
};

export function MoveSheet({ entries, onClose, onDone }: ChangeProps): ReactElement {
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { date: '', spread: 'together', reach: 'once' } as Move,
  });
  const { control } = form;
  const [date, spread, reach] = useWatch({ control, name: ['date', 'spread', 'reach'] });
  const change = move(entries, { date: date || today, spread, reach });
  const counted = countOf(change.count, 'task');
  const newDates = date && change.count > 0 ? datesInWords(change.newDates) : undefined;
  const [submit, isSaving] = useSubmit(form, async () => {
    await saveChange(change, `Moved ${counted}. Now due ${newDates}.`);
    onDone();
  });
  return (
    <ChangeSheet
      title="Move"
      confirmLabel={`Move ${counted}`}
      onConfirm={submit}
      {...{ entries, change, isSaving, onClose }}
    >
      <DateField control={control} name="date" label="New date" min={today} />
      {new Set(datesOf(entries)).size > 1 && (
        <ChoiceField
          control={control}
          name="spread"
          label="Tasks on different days"
          hint={newDates && `They will be due ${newDates}.`}
          options={optionsOf(SPREAD_LABELS)}
        />
      )}
      {hasRepeats(entries) && <ReachField control={control} hints={HINTS} />}
    </ChangeSheet>
  );
}
