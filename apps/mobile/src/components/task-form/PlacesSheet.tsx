// Chooses any number of rooms and buildings. One tap on a building takes every room in it.
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { toggled, toggledAll } from '@/components/ui/options';
import { Row } from '@/components/ui/Row';
import { SearchPill } from '@/components/ui/SearchPill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTable } from '@/hooks/useRecords';
import { countOf, formatCount } from '@/lib/format';
import { roomLabel } from '@/lib/places';
import { idsIn, matchingGroups, placeGroups, type PlaceGroup } from '@/lib/schedule/place-choices';
import { spacing } from '@/theme/tokens';
import { PlaceRow } from './PlaceRow';

/** Up to this many rooms, every building starts open. */
const MOST_UNFOLDED = 30;

interface Item {
  key: string;
  group: PlaceGroup;
  place?: { id: string; label: string; detail?: string };
}

interface Props {
  initialIds: readonly string[];
  /** The places that already have the template scheduled. */
  scheduled: ReadonlySet<string>;
  onDone: (ids: string[]) => void;
}

function itemsUnder(group: PlaceGroup): Item[] {
  const { building, rooms, isWhole } = group;
  const itself = { id: building.id, label: `${building.name} as one place`, detail: 'No room' };
  const places = rooms.map(room => ({
    id: room.id,
    label: roomLabel(room),
    detail: room.floor ? `Floor ${room.floor}` : undefined,
  }));
  return (isWhole && rooms.length > 0 ? [itself, ...places] : places).map(place => ({
    key: place.id,
    group,
    place,
  }));
}

export function PlacesSheet({ initialIds, scheduled, onDone }: Props): ReactElement {
  const buildings = useTable('buildings');
  const rooms = useTable('rooms');
  const [chosen, setChosen] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  const [flipped, setFlipped] = useState<string[]>([]);
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const all = useMemo(
    () => placeGroups(buildings.all(), id => rooms.where('building_id', id)),
    [buildings, rooms]
  );
  const groups = useMemo(() => matchingGroups(all, query), [all, query]);
  const listedIds = useMemo(() => groups.flatMap(idsIn), [groups]);
  const startsOpen = query !== '' || rooms.all().length <= MOST_UNFOLDED;
  const isOpen = ({ building }: PlaceGroup): boolean =>
    startsOpen !== flipped.includes(building.id);
  const items = groups.flatMap((group): Item[] => [
    { key: `all/${group.building.id}`, group },
    ...(isOpen(group) ? itemsUnder(group) : []),
  ]);
  const toggle = (ids: readonly string[]): void => setChosen(toggledAll(chosen, ids));
  const hasAll = listedIds.length > 0 && listedIds.every(id => chosen.has(id));
  const finish = (): void => onDone([...chosen]);

  function renderBuilding(group: PlaceGroup): ReactElement {
    const { building, isWhole } = group;
    const ids = idsIn(group);
    const picked = ids.filter(id => chosen.has(id)).length;
    const taken = ids.filter(id => scheduled.has(id)).length;
    const hasRooms = group.rooms.length > 0;
    const counted = countOf(ids.length, isWhole ? 'room' : 'matching room');
    const isPartly = picked > 0 || chosen.has(building.id);
    return (
      <PlaceRow
        label={building.name}
        detail={hasRooms ? (picked > 0 ? `${picked} of ${counted}` : counted) : 'No rooms'}
        flag={taken > 0 ? `${taken} already scheduled` : undefined}
        checked={picked === ids.length || (isPartly && 'mixed')}
        onPress={() => toggle(ids)}
      >
        {hasRooms && (
          <IconButton
            icon={isOpen(group) ? 'chevron-up' : 'chevron-down'}
            label={`${isOpen(group) ? 'Hide' : 'Show'} the rooms of ${building.name}`}
            onPress={() => setFlipped(toggled(flipped, building.id))}
          />
        )}
      </PlaceRow>
    );
  }

  const footer = (
    <Row gap="md">
      <Button
        label={hasAll ? 'Clear all' : `Select all ${formatCount(listedIds.length)}`}
        variant="neutral"
        grow
        disabled={listedIds.length === 0}
        onPress={() => toggle(listedIds)}
      />
      <Button label={chosen.size > 0 ? `Done (${chosen.size})` : 'Done'} grow onPress={finish} />
    </Row>
  );
  return (
    <Sheet title="Location" fill onClose={finish} footer={footer}>
      <View style={styles.search}>
        <SearchPill
          label="Search buildings and rooms"
          value={typed}
          onChangeText={text => {
            setTyped(text);
            setFlipped([]);
          }}
        />
      </View>
      <List
        viewKey={query}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ place }) => (place ? 'place' : 'building')}
        ItemSeparatorComponent={null}
        renderItem={({ item: { group, place } }) =>
          place ? (
            <PlaceRow
              inside
              label={place.label}
              detail={place.detail}
              flag={scheduled.has(place.id) ? 'Already scheduled' : undefined}
              checked={chosen.has(place.id)}
              onPress={() => toggle([place.id])}
            />
          ) : (
            renderBuilding(group)
          )
        }
        empty={
          <Text color="textSecondary" centered style={styles.empty}>
            {query ? 'No building or room matches that search.' : 'There are no buildings yet.'}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  empty: { paddingVertical: spacing.xxl },
});
