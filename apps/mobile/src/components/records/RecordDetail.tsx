// The frame of one record: any refusal, its badges and heading, its content and when it changed.
import type { Resource } from '@campus-safety/domain';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { syncNow } from '@/hooks/useSync';
import { spacing } from '@/theme/tokens';

interface Props extends ComponentProps<typeof DetailScreen> {
  resource: Resource;
  record: { id: string; updated_at: string };
  heading: string;
  badges: ReactNode;
  description?: string;
}

export function RecordDetail({
  resource,
  record,
  heading,
  badges,
  description,
  children,
  ...screen
}: Props): ReactElement {
  return (
    <DetailScreen {...screen} onRefresh={syncNow}>
      <RejectionNotice resource={resource} id={record.id} />
      <View style={styles.top}>
        <Row gap="xs">{badges}</Row>
        <Text variant="heading" heading={2} selectable>
          {heading}
        </Text>
        {!!description && <Text selectable>{description}</Text>}
      </View>
      {children}
      <LastUpdated record={record} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ top: { gap: spacing.sm } });
