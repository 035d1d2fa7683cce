// The grid of shortcuts on Home.
import { isManager } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/hooks/useSession';
import { radii, spacing } from '@/theme/tokens';

const FOR_EVERYONE = [
  { label: 'Schedule', icon: 'calendar', tone: 'teal', href: '/schedule' },
  { label: 'Inventory', icon: 'flask', tone: 'amber', href: '/inventory' },
  { label: 'Assets', icon: 'medkit', tone: 'green', href: '/safety-assets' },
  { label: 'Report', icon: 'megaphone', tone: 'red', href: '/report' },
] as const;
const FOR_MANAGERS = [
  ...FOR_EVERYONE,
  { label: 'Overview', icon: 'stats-chart', tone: 'blue', href: '/overview' },
] as const;

export function QuickActions(): ReactElement {
  const actions = isManager(useCurrentUser()) ? FOR_MANAGERS : FOR_EVERYONE;
  return (
    <Card accessibilityLabel="Quick actions" style={styles.grid}>
      {actions.map(({ label, icon, tone, href }) => (
        <Touchable
          key={href}
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={styles.action}
        >
          <IconTile icon={icon} tone={tone} size={52} />
          <Text variant="badge" color="textSecondary" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  action: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
