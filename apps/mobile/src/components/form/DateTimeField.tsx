// A form's moment, as an ISO timestamp, picked as a date and a time on the campus's clock.
import { clockIn, dateIn, momentAt, type ClockTime } from '@campus-safety/domain';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { useTimeZone } from '@/hooks/useSession';
import { formatTime } from '@/lib/format';
import { roomForText } from '@/theme/large-text';
import { DateBox } from './DateBox';
import type { DateLimits } from './DateSheet';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';
import { TimeSheet } from './TimeSheet';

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
  const timeZone = useTimeZone();
  const [openedAt] = useState(() => new Date().toISOString());
  const moment: string = value ?? openedAt;
  const day = dateIn(moment, timeZone);
  const clock = clockIn(moment, timeZone);
  const change = (date: string, time: ClockTime): void => onChange(momentAt(date, time, timeZone));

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
            value={value ? day : null}
            onPick={date => change(date, clock)}
          />
        </View>
        <View style={styles.time}>
          <SelectBox
            label={`${frame.label}: time`}
            hideLabel
            icon="time-outline"
            placeholder="Time"
            text={value ? formatTime(moment, timeZone) : ''}
            onPress={() => setClockOpen(true)}
          />
        </View>
      </Row>
      {isClockOpen && (
        <TimeSheet
          title={frame.label}
          value={clock}
          onPick={time => change(day, time)}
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
