// A titled log of who did what and when: a history, checks or comments.
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { SyncBadge, type RecordRef } from '@/components/sync/SyncBadge';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { HistoryState } from '@/hooks/useHistory';
import { usePersonLabel } from '@/hooks/useNames';
import { useTimeZone } from '@/hooks/useSession';
import { formatMoment } from '@/lib/format';
import { spacing } from '@/theme/tokens';

interface LogProps {
  title: string;
  /** How far the older entries have come. */
  older?: HistoryState;
  emptyMessage?: string;
  children: ReactNode;
}

export function Log({ title, older = 'loaded', emptyMessage, children }: LogProps): ReactElement {
  const isEmpty = Children.count(children) === 0;
  const note = {
    loaded: isEmpty && emptyMessage,
    loading: isEmpty && 'Loading…',
    unavailable: 'Any older entries will load when you are back online.',
  }[older];
  return (
    <>
      <SectionHeader title={title} />
      {!isEmpty && <RowGroup>{children}</RowGroup>}
      {!!note && (
        <Text variant="small" color="textSecondary">
          {note}
        </Text>
      )}
    </>
  );
}

interface EntryProps {
  entry: { user_id: string; at: string };
  text: string;
  note?: string | null;
  /** For an entry that is a write of its own, which may be pending or refused. */
  sync?: RecordRef;
}

export function LogEntry({ entry, text, note, sync }: EntryProps): ReactElement {
  return (
    <View style={styles.entry}>
      <Text selectable>{text}</Text>
      {!!note && (
        <Text variant="small" selectable>
          {note}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {usePersonLabel(entry.user_id)} · {formatMoment(entry.at, useTimeZone())}
      </Text>
      {sync && <SyncBadge {...sync} />}
      {sync && <RejectionNotice {...sync} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
