// The Schedule: a week of work under its strip, with the team beside it on a desktop.
import { isManager, laterOf } from '@campus-safety/domain';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { useAgenda } from '@/hooks/useAgenda';
import { useSelection } from '@/hooks/useSelection';
import { useCurrentUser, useToday } from '@/hooks/useSession';
import { startingFilters } from '@/lib/schedule/filters';
import { takeAddedDate } from '@/store/schedule.store';
import { spacing } from '@/theme/tokens';
import { AgendaEnd } from './AgendaEnd';
import { AgendaList } from './AgendaList';
import { FilterBar } from './FilterBar';
import { InactiveNotices } from './InactiveNotices';
import { OlderTasksNotice } from './OlderTasksNotice';
import { PeopleChips, PeopleRows } from './People';
import { ScheduleActions } from './ScheduleActions';
import { SelectionBar } from './SelectionBar';
import { WeekStrip } from './WeekStrip';

const TWO_COLUMNS_FROM = 900;

export function ScheduleScreen(): ReactElement {
  const user = useCurrentUser();
  const today = useToday();
  const isWide = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  // No date means today, whichever day that has become.
  const [chosenDate, setChosenDate] = useState<string>();
  const [filters, setFilters] = useState(() => startingFilters(user));
  const [query, setQuery] = useState('');
  const date = chosenDate ?? today;
  const agenda = useAgenda(date, filters, query);
  const selection = useSelection(agenda.sections);
  const manages = isManager(user);

  const goTo = useCallback(
    (day: string): void => setChosenDate(day === today ? undefined : day),
    [today]
  );
  const clearFilters = (): void => {
    setFilters(startingFilters(user));
    setQuery('');
  };
  const navigation = useNavigation();
  const showAdded = useEffectEvent(() => {
    const addedOn = takeAddedDate();
    if (!addedOn) return;
    goTo(laterOf(addedOn, today));
    clearFilters();
  });
  useEffect(() => navigation.addListener('focus', () => showAdded()), [navigation]);

  const people = {
    loads: agenda.loads,
    personId: filters.personId,
    onSelect: (personId: string | null) => setFilters({ ...filters, personId }),
  };
  const strip = (
    <WeekStrip date={date} week={agenda.week} counts={agenda.dayCounts} onSelect={goTo} />
  );
  const filterBar = <FilterBar {...{ filters, query }} onFilter={setFilters} onSearch={setQuery} />;
  const list = (
    <AgendaList
      viewKey={JSON.stringify([date, filters])}
      sections={agenda.sections}
      selection={manages ? selection : undefined}
      hideAssignee={filters.personId === user.id}
      header={
        <>
          <View style={styles.controls}>
            {filterBar}
            {!isWide && <PeopleChips {...people} />}
          </View>
          {manages && <InactiveNotices tasks={agenda.tasks} />}
          <OlderTasksNotice date={date} buildingId={filters.buildingId} />
        </>
      }
      end={<AgendaEnd {...{ agenda, date, filters, query, goTo, clearFilters }} />}
    />
  );

  return (
    <ListScreen
      title="Schedule"
      wide={isWide}
      actions={manages && <ScheduleActions buildingId={filters.buildingId} />}
      toolbar={!isWide && strip}
      footer={selection.keys && <SelectionBar selection={selection} isWide={isWide} />}
    >
      <View style={styles.columns}>
        {isWide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            <Card style={styles.strip}>{strip}</Card>
            <PeopleRows {...people} />
          </ScrollView>
        )}
        <View style={styles.list}>{list}</View>
      </View>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  side: { width: 400, flexGrow: 0 },
  sideContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  strip: { padding: spacing.md },
  list: { flex: 1 },
  controls: { gap: spacing.xs },
});
