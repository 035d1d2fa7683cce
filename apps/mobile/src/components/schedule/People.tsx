// Whose tasks the Schedule shows, with each person's count for the week.
import type { User } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowItem } from '@/components/ui/RowItem';
import { personLabel } from '@/hooks/useNames';
import { useTable } from '@/hooks/useRecords';
import { useCurrentUser } from '@/hooks/useSession';
import { countOf } from '@/lib/format';
import { byName } from '@/lib/natural-order';
import type { Load } from '@/lib/schedule/agenda';
import { colors } from '@/theme/tokens';

const TEAM = 'team';

interface Props {
  loads: ReadonlyMap<string, Load>;
  personId: string | null;
  onSelect: (personId: string | null) => void;
}

/** Every active technician, since an empty week is worth seeing, and anyone else with work. */
function useTeam({ loads, personId }: Props): (User & Load)[] {
  return byName(useTable('users').all())
    .map(user => ({ ...user, week: 0, overdue: 0, ...loads.get(user.id) }))
    .filter(
      ({ id, active, role, week, overdue }) =>
        (active && role === 'technician') || week + overdue > 0 || id === personId
    );
}

function WhoseTasks({
  personId,
  onSelect,
  others,
}: Props & { others: (User & Load)[] }): ReactElement {
  const me = useCurrentUser();
  const options = [
    { value: me.id, label: 'Mine' },
    { value: TEAM, label: 'Team' },
    ...others.map(user => ({ value: user.id, label: `${personLabel(user)} · ${user.week}` })),
  ];
  return (
    <ChipGroup
      label="Whose tasks"
      options={options}
      value={personId ?? TEAM}
      onSelect={pressed => onSelect(pressed === TEAM ? null : pressed)}
    />
  );
}

export function PeopleChips(props: Props): ReactElement {
  const me = useCurrentUser();
  const team = useTeam(props);
  const others = props.personId === me.id ? [] : team.filter(({ id }) => id !== me.id);
  return (
    <ChipRow>
      <WhoseTasks {...props} others={others} />
    </ChipRow>
  );
}

export function PeopleRows(props: Props): ReactElement {
  const { personId, onSelect } = props;
  const team = useTeam(props);
  return (
    <>
      <WhoseTasks {...props} others={[]} />
      <RowGroup>
        {team.map(user => {
          const isChosen = user.id === personId;
          return (
            <RowItem
              key={user.id}
              title={personLabel(user)}
              subtitle={`${countOf(user.week, 'task')} this week`}
              leading={<Avatar name={user.name} size={36} muted={!user.active} />}
              trailing={
                isChosen ? (
                  <Icon name="checkmark-circle" size={24} color={colors.primary} />
                ) : (
                  user.overdue > 0 && <Badge label={`${user.overdue} overdue`} tone="red" />
                )
              }
              onPress={() => onSelect(isChosen ? null : user.id)}
              style={isChosen && styles.chosen}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ chosen: { backgroundColor: colors.primaryTint } });
