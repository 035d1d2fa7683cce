// A change of plan's `reach`: this time only, or from now on.
import type { ReactElement } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { optionsOf } from '@/lib/labels';
import { REACH_LABELS, type Reach } from '@/lib/schedule/plan-change';

interface Props<Values extends { reach: Reach }> {
  control: Control<Values>;
  /** What each choice does to the later repeats. */
  hints: Record<Reach, string>;
}

export function ReachField<Values extends { reach: Reach }>({
  control,
  hints,
}: Props<Values>): ReactElement {
  const name = 'reach' as Path<Values>;
  const reach: Reach = useWatch({ control, name });
  return (
    <ChoiceField
      control={control}
      name={name}
      label="Applies"
      hint={hints[reach]}
      options={optionsOf(REACH_LABELS)}
    />
  );
}
