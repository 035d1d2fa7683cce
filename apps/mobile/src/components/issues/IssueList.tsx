// Every issue on the campus.
import type { Issue } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { ReportList } from '@/components/records/ReportList';
import { ISSUE_STATUS_LABELS } from '@/lib/labels';
import { IssueCard } from './IssueCard';

const timeOf = (issue: Issue): string => issue.created_at;

export function IssueList(): ReactElement {
  return (
    <ReportList
      resource="issues"
      title="Issues"
      icon="warning"
      statusLabels={ISSUE_STATUS_LABELS}
      timeOf={timeOf}
      card={issue => <IssueCard issue={issue} />}
    />
  );
}
