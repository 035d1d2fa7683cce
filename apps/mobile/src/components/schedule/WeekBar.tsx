// The month above the week strip, and the ways to another week.
import { plusDays } from '@campus-safety/domain';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateSheet } from '@/components/form/DateSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/hooks/useSession';
import { formatDateAs } from '@/lib/format';
import { openingDay } from '@/lib/schedule/entries';
import { spacing } from '@/theme/tokens';

interface Props {
  date: string;
  onSelect: (date: string) => void;
}

export const WeekBar = memo(function WeekBar({ date, onSelect }: Props): ReactElement {
  const today = useToday();
  const [isJumping, setJumping] = useState(false);
  const month = formatDateAs(date, { month: 'short', year: 'numeric' });
  const turn = (days: number): void => onSelect(openingDay(plusDays(date, days), today));
  return (
    <View style={styles.bar}>
      <Button
        label={month}
        accessibilityLabel={`Jump to a date, ${month}`}
        icon="calendar"
        variant="text"
        compact
        onPress={() => setJumping(true)}
        style={styles.month}
      />
      {date !== today && (
        <Button label="Today" variant="text" compact onPress={() => onSelect(today)} />
      )}
      <IconButton
        icon="chevron-back"
        label="Previous week"
        variant="plain"
        onPress={() => turn(-7)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next week"
        variant="plain"
        onPress={() => turn(7)}
      />
      {isJumping && (
        <DateSheet
          title="Jump to a date"
          value={date}
          onPick={onSelect}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  month: { flexShrink: 1, marginRight: 'auto' },
});
