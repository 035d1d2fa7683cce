// This month's inspection completion rate, with the two counts that make it.
import type { MonthCompletion } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/theme/tokens';
import { openFigure } from './useFigures';

const LABEL = 'Inspection completion';

export function CompletionCard({ submitted, due, percent }: MonthCompletion): ReactElement {
  const rate = percent === null ? '—' : `${percent}%`;
  const counts = `${submitted.length} submitted, ${due.length} due this month`;
  return (
    <Card
      accessibilityLabel={`${LABEL}: ${rate}, ${counts}`}
      onPress={() => openFigure('completion')}
    >
      <View style={styles.line}>
        <IconTile icon="clipboard" />
        <View style={styles.words}>
          <Text variant="display">{rate}</Text>
          <Text variant="rowTitle">{LABEL}</Text>
          <Text variant="caption" color="textSecondary">
            {counts}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </View>
      <ProgressBar label={LABEL} value={submitted.length} total={due.length} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  words: { flex: 1 },
});
