// What a run came to, when the task is next due, and the way on to the next stop.
import { labelOf, type Inspection } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { NextStop } from '@/components/tasks/NextStop';
import { useNextDue } from '@/components/tasks/useNextDue';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePlaceLabel } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';
import { Findings } from './Findings';
import { RunStanding } from './RunStanding';

export function RunSummary({ run }: { run: Inspection }): ReactElement {
  const task = useRecord('tasks', run.task_id);
  const title = labelOf({ resource: 'inspections', record: run });
  const place = usePlaceLabel(run);
  const { message } = useNextDue(run.series_id);
  useAnnouncement(`Inspection submitted. ${message}`);
  return (
    <DetailScreen title="Summary" footer={<NextStop after={task} />}>
      <RejectionNotice resource="inspections" id={run.id} />
      <View role="alert" style={styles.outcome}>
        <IconTile icon="checkmark-done" tone="green" size={72} round />
        <Text variant="heading" heading={2} centered>
          Inspection submitted
        </Text>
        <Text variant="small" color="textSecondary" centered>
          {[title, place].filter(Boolean).join('\n')}
        </Text>
        <Text variant="button" color="primary" centered>
          {message}
        </Text>
        <RunStanding run={run} />
      </View>
      <Findings run={run} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'center', gap: spacing.sm } });
