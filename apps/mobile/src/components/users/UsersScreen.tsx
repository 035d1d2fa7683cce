// Everyone at the institution, for its administrator.
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ManagerScreen } from '@/components/ui/ManagerScreen';
import { matchingOptions } from '@/components/ui/options';
import { Row } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { SearchPill } from '@/components/ui/SearchPill';
import { ShortList } from '@/components/ui/ShortList';
import { StatTile } from '@/components/ui/StatTile';
import { useTable } from '@/hooks/useRecords';
import { syncNow } from '@/hooks/useSync';
import { optionsOf } from '@/lib/labels';
import { byName } from '@/lib/natural-order';
import { STANDING_LABELS, standingOf } from './user-standing';
import { UserBadges } from './UserBadges';

const invite = (): void => router.push('/users/invite');

export function UsersScreen(): ReactElement {
  const users = useTable('users');
  const [query, setQuery] = useState('');
  const shown = useMemo(() => {
    const people = byName(users.all()).map(user => ({
      value: user.id,
      label: user.name,
      description: user.email,
    }));
    return matchingOptions(people, query).flatMap(({ value }) => users.get(value) ?? []);
  }, [users, query]);

  const header = (
    <>
      <Row gap="md">
        {optionsOf(STANDING_LABELS).map(({ value, label }) => (
          <StatTile
            key={value}
            compact
            label={label}
            value={users.all().filter(user => standingOf(user) === value).length}
          />
        ))}
      </Row>
      <SearchPill label="Search people" value={query} onChangeText={setQuery} />
    </>
  );
  const alone = users.all().length === 1 && query === '' && (
    <EmptyState
      icon="people"
      title="Invite your team to share the work"
      action={{ label: 'Add a colleague', icon: 'person-add', onPress: invite }}
    />
  );

  return (
    <ManagerScreen
      title="Users"
      scroll={false}
      actions={
        <Button label="Invite" icon="person-add" variant="onTealQuiet" compact onPress={invite} />
      }
    >
      <ShortList
        screenful={6}
        data={shown}
        keyExtractor={user => user.id}
        onRefresh={syncNow}
        header={header}
        empty={<EmptyState icon="search" tone="grey" title="Nobody matches that search" />}
        ListFooterComponent={alone || null}
        renderItem={({ item: user }) => (
          <RowCard
            leading={<Avatar name={user.name} size={48} muted={!user.active} />}
            title={user.name}
            subtitle={user.email}
            badges={<UserBadges user={user} />}
            onPress={() => router.push(`/users/${user.id}`)}
          />
        )}
      />
    </ManagerScreen>
  );
}
