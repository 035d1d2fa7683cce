// One unsent item on the Sync screen.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { currentTables } from '@/hooks/useRecords';
import type { OutboxItem } from '@/services/sync/outbox-item';
import { spacing } from '@/theme/tokens';
import { describeItem } from './outbox-words';
import { RejectionActions } from './RejectionActions';

interface Props {
  item: OutboxItem;
  /** It builds on a rejected item, and waits for it. */
  isHeld: boolean;
}

export function OutboxRow({ item, isHeld }: Props): ReactElement {
  const { title, detail } = describeItem(item, currentTables());
  const { rejection } = item;
  if (!rejection) {
    const label = isHeld ? 'Waiting for the change it builds on' : 'Pending';
    return (
      <RowCard
        title={title}
        subtitle={detail}
        icon="cloud-upload"
        tone="amber"
        badges={<Badge label={label} tone="amber" />}
      />
    );
  }
  const holders = rejection.holders?.map(holder => holder.label) ?? [];
  return (
    <View style={styles.rejected}>
      <RowCard title={title} subtitle={detail} icon="alert-circle" tone="red" />
      <Notice tone="red" message={[rejection.message, ...holders.slice(0, 10)].join('\n')}>
        <RejectionActions key={item.id} item={item} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ rejected: { gap: spacing.xs } });
