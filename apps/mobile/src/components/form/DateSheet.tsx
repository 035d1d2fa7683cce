// A calendar in a sheet. Tapping a day, or typing a date, picks it and closes the sheet.
import { fromLocalDate, toLocalNoon } from '@campus-safety/domain';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { Sheet } from '@/components/ui/Sheet';
import { readTypedDate } from './typed-date';
import { TextBox } from './TextBox';

const Calendar = lazy(async () => ({ default: (await import('./paper-dates')).Calendar }));
const CALENDAR_HEIGHT = 424;

export interface DateLimits {
  /** The earliest and latest dates that may be picked, as YYYY-MM-DD. */
  min?: string;
  max?: string;
}

interface Props extends DateLimits {
  title: string;
  value: string | null | undefined;
  onPick: (date: string) => void;
  onClose: () => void;
}

const toDate = (text: string | null | undefined): Date | undefined =>
  text ? toLocalNoon(text) : undefined;

export function DateSheet({ title, value, min, max, onPick, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const pick = (date: string | null): void => {
    if (!date) return setError('Enter a real date as year-month-day, such as 2030-01-31.');
    if (min && date < min) return setError(`Enter ${min} or a later date.`);
    if (max && date > max) return setError(`Enter ${max} or an earlier date.`);
    onPick(date);
    onClose();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <TextBox
        label="Type a date"
        hideLabel
        placeholder="Type YYYY-MM-DD, or tap a day"
        kind="signed"
        enterKeyHint="done"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={() => pick(readTypedDate(typed))}
      />
      <View style={styles.calendar}>
        <Suspense fallback={<LoadingBlocks count={1} height={CALENDAR_HEIGHT} />}>
          <Calendar
            locale="en"
            mode="single"
            startWeekOnMonday
            date={toDate(value)}
            validRange={{ startDate: toDate(min), endDate: toDate(max) }}
            onChange={({ date }) => date && pick(fromLocalDate(date))}
          />
        </Suspense>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { height: CALENDAR_HEIGHT } });
