// One row of the route on Home.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecords';
import { colors, spacing } from '@/theme/tokens';
import type { RouteRow } from './route-rows';
import { RunCard } from './RunCard';
import { StopCard } from './StopCard';

export function RouteRowView({ row }: { row: RouteRow }): ReactElement {
  switch (row.kind) {
    case 'section':
      return <SectionHeader title={row.title} count={row.count} tone={row.tone} />;
    case 'building':
      return <BuildingHeading id={row.buildingId} />;
    case 'run':
      return <RunCard run={row.run} />;
    case 'stop':
      return <StopCard stop={row.stop} />;
  }
}

function BuildingHeading({ id }: { id: string | null }): ReactElement {
  const building = useRecord('buildings', id);
  return (
    <View style={styles.building}>
      <Icon name="business" size={16} color={colors.primary} />
      <Text variant="link" color="textSecondary" heading={3} style={styles.name}>
        {building?.name ?? 'No set place'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  building: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
