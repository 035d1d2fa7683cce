// A week's days with their counts, and the ways to another week.
import { plusDays } from '@campus-safety/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateSheet } from '@/components/form/DateSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useSession';
import { countOf, formatDateAs, formatDay } from '@/lib/format';
import { weekOf } from '@/lib/schedule/entries';
import { colors, radii, spacing } from '@/theme/tokens';

const MOST_SCALE = 1.3;

interface Props {
  date: string;
  week: readonly string[];
  counts: ReadonlyMap<string, number>;
  onSelect: (date: string) => void;
}

/** Today in this week, and Monday in any other. */
export function openingDay(dayInWeek: string, today: string): string {
  const week = weekOf(dayInWeek);
  return week.includes(today) ? today : (week[0] ?? dayInWeek);
}

export function WeekStrip({ date, week, counts, onSelect }: Props): ReactElement {
  const today = useToday();
  const [isJumping, setJumping] = useState(false);
  const month = formatDateAs(date, { month: 'short', year: 'numeric' });
  const turn = (days: number): void => onSelect(openingDay(plusDays(date, days), today));
  return (
    <View>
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
      </View>
      <View role="radiogroup" aria-label="Days" style={styles.days}>
        {week.map(day => {
          const count = counts.get(day) ?? 0;
          const isChosen = day === date;
          const quiet = isChosen ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={day}
              role="radio"
              aria-checked={isChosen}
              aria-label={`${formatDay(day, today)}, ${countOf(count, 'task')}`}
              onPress={() => onSelect(day)}
              style={[styles.day, day === today && styles.today, isChosen && styles.chosen]}
            >
              <Text variant="badge" color={quiet} maxFontSizeMultiplier={MOST_SCALE}>
                {formatDateAs(day, { weekday: 'short' })}
              </Text>
              <Text
                variant="section"
                color={isChosen ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MOST_SCALE}
              >
                {Number(day.slice(8))}
              </Text>
              <View style={[styles.count, count > 0 && styles.counted]}>
                <Text
                  variant="badge"
                  color={count > 0 ? 'primaryDark' : quiet}
                  maxFontSizeMultiplier={1}
                >
                  {count || '–'}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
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
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  month: { flexShrink: 1, marginRight: 'auto' },
  // Into the gutters, so that seven days of 44 fit a screen of 320.
  days: { flexDirection: 'row', marginHorizontal: -10 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primary },
  chosen: { backgroundColor: colors.primary },
  count: {
    minWidth: 22,
    alignItems: 'center',
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  counted: { backgroundColor: colors.primaryTint },
});
