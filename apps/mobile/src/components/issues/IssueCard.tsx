// One issue in a list.
import type { Issue } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/ui/RowCard';
import { usePlaceLabel } from '@/hooks/useNames';
import { SEVERITY_LABELS } from '@/lib/labels';
import { IssueBadges } from './IssueBadges';

export function IssueCard({ issue }: { issue: Issue }): ReactElement {
  return (
    <RowCard
      icon="warning"
      tone={SEVERITY_LABELS[issue.severity].tone}
      title={issue.title}
      subtitle={usePlaceLabel(issue)}
      badges={<IssueBadges issue={issue} />}
      onPress={() => router.push(`/issues/${issue.id}`)}
    />
  );
}
