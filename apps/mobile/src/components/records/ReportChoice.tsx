// The choice between reporting an issue and an incident.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';

export function ReportChoice(): ReactElement {
  return (
    <DetailScreen title="Report">
      <Text variant="heading" heading={2}>
        What are you reporting?
      </Text>
      <RowCard
        icon="warning"
        tone="amber"
        title="Issue"
        subtitle="Something needs fixing: a hazard, a blocked exit or broken equipment."
        onPress={() => router.push('/issue-form')}
      />
      <RowCard
        icon="bandage"
        tone="red"
        title="Incident"
        subtitle="Something happened: an injury, spill, exposure, fire or near miss."
        onPress={() => router.push('/incident-form')}
      />
    </DetailScreen>
  );
}
