// An issue's severity, status and sync state.
import type { Issue } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { useIsAlertUnsent } from '@/hooks/useIsAlertUnsent';
import { ISSUE_STATUS_LABELS, SEVERITY_LABELS } from '@/lib/labels';

export function IssueBadges({ issue }: { issue: Issue }): ReactElement {
  return (
    <>
      <Badge {...SEVERITY_LABELS[issue.severity]} />
      <Badge {...ISSUE_STATUS_LABELS[issue.status]} />
      <SyncBadge resource="issues" id={issue.id} />
      {useIsAlertUnsent(issue.id) && <Badge label="Nobody told yet" tone="red" />}
    </>
  );
}
