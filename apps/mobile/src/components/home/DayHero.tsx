// The teal card at the top of Home: how far the day has got, and the way into its next stop.
import { isManager } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncPill } from '@/components/sync/SyncPill';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStartStop } from '@/hooks/useDayRoute';
import { usePersonLabel } from '@/hooks/useNames';
import { useCurrentUser, useToday } from '@/hooks/useSession';
import { firstStop, type DayRoute } from '@/lib/day-route';
import { formatDay } from '@/lib/format';
import { roomForText } from '@/theme/large-text';
import { colors, radii, spacing } from '@/theme/tokens';
import { TeamDay } from './TeamDay';

function headline({ done, total }: DayRoute): string {
  if (total === 0) return 'Nothing to do today';
  return `${done} of ${total} done`;
}

export function DayHero({ route }: { route: DayRoute }): ReactElement {
  const user = useCurrentUser();
  const [firstName] = usePersonLabel(user.id).split(/\s/);
  const today = useToday();
  const [start, isStarting] = useStartStop('push');
  const next = firstStop(route);
  return (
    <View style={styles.hero}>
      <View>
        <Row gap="xxs" style={styles.greeting}>
          <Text variant="label" color="onPrimaryMuted" style={styles.words}>
            Hello, {firstName} · {formatDay(today, today)}
          </Text>
          <SyncPill />
        </Row>
        <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.5}>
          {headline(route)}
        </Text>
        {isManager(user) && <TeamDay />}
      </View>
      {route.total > 0 && (
        <ProgressBar label="The day’s progress" value={route.done} total={route.total} onTeal />
      )}
      <Row gap="md" style={styles.actions}>
        {next ? (
          <Button
            label="Start next"
            icon="play"
            variant="onTeal"
            grow
            loading={isStarting}
            onPress={() => start(next)}
          />
        ) : (
          <Button
            label="Coming up"
            icon="calendar"
            variant="onTeal"
            grow
            onPress={() => router.navigate('/schedule')}
          />
        )}
        <Button
          label="Report"
          icon="megaphone"
          variant="onTealQuiet"
          grow
          onPress={() => router.push('/report')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.primary,
  },
  greeting: { alignItems: 'center', justifyContent: 'space-between' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: roomForText(120) },
  actions: { marginTop: spacing.xs },
});
