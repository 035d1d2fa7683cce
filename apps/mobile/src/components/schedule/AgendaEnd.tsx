// The foot of the Schedule's list: the way on to the next week, or why nothing is listed.
import { isManager, plusDays } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import type { Agenda } from '@/hooks/useAgenda';
import { useIsLoading, useTable } from '@/hooks/useRecords';
import { useCurrentUser, useToday } from '@/hooks/useSession';
import { formatDay } from '@/lib/format';
import { isOlderThanDevice, openingDay } from '@/lib/schedule/entries';
import { startingFilters, type Filters } from '@/lib/schedule/filters';
import { spacing } from '@/theme/tokens';

interface Props {
  agenda: Agenda;
  date: string;
  filters: Filters;
  query: string;
  goTo: (date: string) => void;
  clearFilters: () => void;
}

export function AgendaEnd(props: Props): ReactElement | null {
  const { agenda, date, goTo } = props;
  const today = useToday();
  const isLoading = useIsLoading();
  if (agenda.sections.length === 0) {
    if (isLoading) return <LoadingBlocks />;
    return isOlderThanDevice(date, today) ? null : <NothingListed {...props} />;
  }
  const next = openingDay(plusDays(date, 7), today);
  return (
    <Button
      label={`Go on to ${formatDay(next, today)}`}
      variant="text"
      icon="arrow-forward"
      onPress={() => goTo(next)}
      style={styles.next}
    />
  );
}

function NothingListed({ agenda, date, filters, query, goTo, clearFilters }: Props): ReactElement {
  const user = useCurrentUser();
  const today = useToday();
  const hasBuildings = useTable('buildings').all().length > 0;
  const { tasks, week, nextDate } = agenda;
  const isNarrowed =
    query.trim() !== '' ||
    filters.types.length + filters.statuses.length > 0 ||
    filters.buildingId !== null ||
    ![null, startingFilters(user).personId].includes(filters.personId);
  const span = date === week[0] ? 'this week' : 'for the rest of this week';

  if (isNarrowed) {
    return (
      <EmptyState
        icon="search"
        tone="grey"
        title={`No task matches ${span}`}
        action={{ label: 'Clear filters', variant: 'secondary', onPress: clearFilters }}
      />
    );
  }
  if (nextDate) {
    const label = `Go to ${formatDay(nextDate, today)}`;
    return (
      <EmptyState
        icon="calendar"
        title={`Nothing is due ${span}`}
        action={{ label, variant: 'secondary', onPress: () => goTo(nextDate) }}
      />
    );
  }
  if (!isManager(user)) {
    return (
      <EmptyState
        icon="calendar"
        title={`Nothing is due ${span}`}
        message="Tasks appear here when a manager schedules them."
      />
    );
  }
  if (!hasBuildings && tasks.all().length === 0) {
    return (
      <EmptyState
        icon="business"
        title="Add a building first"
        message="Inspections are scheduled for buildings and their rooms."
        action={{
          label: 'Add a building',
          icon: 'add',
          onPress: () => router.push('/locations/building-form'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title={`Nothing is due ${span}`}
      action={{ label: 'Schedule a task', icon: 'add', onPress: () => router.push('/task-form') }}
    />
  );
}

const styles = StyleSheet.create({ next: { marginTop: spacing.lg } });
