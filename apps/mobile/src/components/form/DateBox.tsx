// A labelled date, as YYYY-MM-DD, picked in a sheet. DateField binds it to a form.
import { toLocalNoon } from '@campus-safety/domain';
import { format } from 'date-fns/format';
import { useState, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';
import { DateSheet, type DateLimits } from './DateSheet';
import type { FieldFrameProps } from './FieldFrame';
import { SelectBox } from './SelectBox';

interface Props extends FieldFrameProps, DateLimits {
  value: string | null | undefined;
  onPick: (date: string) => void;
  onClear?: () => void;
  ref?: Ref<View>;
}

export function DateBox({ value, onPick, min, max, ...box }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const text = value ? format(toLocalNoon(value), 'EEE, MMM d, yyyy') : '';
  return (
    <>
      <SelectBox
        {...box}
        text={text}
        placeholder="Choose a date"
        icon="calendar-outline"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={box.label}
          {...{ value, onPick, min, max }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
