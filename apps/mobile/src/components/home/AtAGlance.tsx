// What Home shows beside the route: quick actions, two counts, and the user's open issues.
import { isOpenIssue, NEAR_EXPIRY_DAYS } from '@campus-safety/domain';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IssueCard } from '@/components/issues/IssueCard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useIsLoading } from '@/hooks/useRecords';
import { useCurrentUser, useToday } from '@/hooks/useSession';
import { useTableInView } from '@/hooks/useTableInView';
import { expiringAmong } from '@/lib/expiring';
import { formatCount } from '@/lib/format';
import { newestFirst } from '@/lib/natural-order';
import { spacing } from '@/theme/tokens';
import { QuickActions } from './QuickActions';

const ISSUES_AT_A_TIME = 5;

/** Out of sight, it is drawn just after Home shows. */
export function AtAGlance({ isInSight = true }: { isInSight?: boolean }): ReactElement | null {
  if (!useDeferredValue(true, isInSight)) return null;
  return (
    <View style={styles.sections}>
      <SectionHeader title="Quick actions" />
      <QuickActions />
      <ExpiryCounts />
      <OwnIssues />
    </View>
  );
}

function ExpiryCounts(): ReactElement {
  const containers = useTableInView('containers');
  const today = useToday();
  const expiring = useIsLoading() ? undefined : expiringAmong(containers.all(), today);
  return (
    <Row gap="md">
      <StatTile
        icon="hourglass"
        tone="amber"
        value={expiring ? formatCount(expiring.near_expiry.length) : '…'}
        label={`Containers expiring within ${NEAR_EXPIRY_DAYS} days`}
        onPress={() => router.navigate('/inventory?expiry=near_expiry')}
      />
      <StatTile
        icon="flask"
        tone="red"
        value={expiring ? formatCount(expiring.expired.length) : '…'}
        label="Containers expired"
        onPress={() => router.navigate('/inventory?expiry=expired')}
      />
    </Row>
  );
}

function OwnIssues(): ReactElement {
  const table = useTableInView('issues');
  const userId = useCurrentUser().id;
  const [shown, setShown] = useState(ISSUES_AT_A_TIME);
  // The cards come last on Home, which shows without waiting for them.
  const drawn = useDeferredValue(shown, 0);
  const issues = useMemo(() => {
    const own = table
      .all()
      .filter(issue => issue.reporter_id === userId || issue.assignee_id === userId);
    return newestFirst(own.filter(isOpenIssue), issue => issue.created_at);
  }, [table, userId]);
  return (
    <>
      <SectionHeader
        title="Your open issues"
        count={issues.length}
        action={{ label: 'All issues', onPress: () => router.push('/issues') }}
      />
      {issues.slice(0, drawn).map(issue => (
        <IssueCard key={issue.id} issue={issue} />
      ))}
      {issues.length > shown && (
        <Button
          label="Show more issues"
          variant="text"
          onPress={() => setShown(shown + ISSUES_AT_A_TIME)}
        />
      )}
      {issues.length === 0 && (
        <Text variant="small" color="textSecondary">
          Issues that you report or are assigned show here until they are resolved.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.md, paddingTop: spacing.md } });
