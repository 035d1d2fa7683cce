// A week's days with their counts.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useSession';
import { countOf, formatDateAs, formatDay } from '@/lib/format';
import { colors, radii, spacing } from '@/theme/tokens';
import { WeekBar } from './WeekBar';

const MOST_SCALE = 1.3;

interface Props {
  date: string;
  week: readonly string[];
  counts: ReadonlyMap<string, number>;
  onSelect: (date: string) => void;
}

export function WeekStrip({ date, week, counts, onSelect }: Props): ReactElement {
  const today = useToday();
  return (
    <View>
      <WeekBar date={date} onSelect={onSelect} />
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
    </View>
  );
}

const styles = StyleSheet.create({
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
