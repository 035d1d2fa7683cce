// A form's moment, as an ISO timestamp, picked as a date and a time on the device's clock.
import { fromLocalDate, toLocalNoon } from '@campus-safety/domain';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { roomForText } from '@/theme/large-text';
import { DateBox } from './DateBox';
import type { DateLimits } from './DateSheet';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';
import { TimeSheet, type ClockTime } from './TimeSheet';

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  ...frame
}: FieldProps<Values, Output> & DateLimits): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isClockOpen, setClockOpen] = useState(false);
  const [openedAt] = useState(() => new Date());
  const moment = value ? new Date(value) : openedAt;
  const clock = { hours: moment.getHours(), minutes: moment.getMinutes() };
  const change = (date: string, time: ClockTime): void =>
    onChange(set(toLocalNoon(date), time).toISOString());

  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Row>
        <View style={styles.date}>
          <DateBox
            ref={ref}
            label={`${frame.label}: date`}
            hideLabel
            min={min}
            max={max}
            value={value ? fromLocalDate(moment) : null}
            onPick={date => change(date, clock)}
          />
        </View>
        <View style={styles.time}>
          <SelectBox
            label={`${frame.label}: time`}
            hideLabel
            icon="time-outline"
            placeholder="Time"
            text={value ? format(moment, 'h:mm a') : ''}
            onPress={() => setClockOpen(true)}
          />
        </View>
      </Row>
      {isClockOpen && (
        <TimeSheet
          title={frame.label}
          value={clock}
          onPick={time => change(fromLocalDate(moment), time)}
          onClose={() => setClockOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexShrink: 1, flexBasis: roomForText(200) },
  time: { flexGrow: 1, flexShrink: 1, flexBasis: roomForText(136) },
});
