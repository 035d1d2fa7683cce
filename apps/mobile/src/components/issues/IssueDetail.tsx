// One issue: what and where it is, who has it, its status changes and its comments.
import { issueMovesFor, mayEditIssue, type Issue } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Log, LogEntry } from '@/components/records/Log';
import { RecordDetail } from '@/components/records/RecordDetail';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsAlertUnsent } from '@/hooks/useIsAlertUnsent';
import { usePersonLabel, usePlaceLabel } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useRecords';
import { useCurrentUser } from '@/hooks/useSession';
import { ISSUE_STATUS_LABELS } from '@/lib/labels';
import { InspectionLink } from './InspectionLink';
import { IssueAssignee } from './IssueAssignee';
import { IssueBadges } from './IssueBadges';
import { IssueComments } from './IssueComments';
import { IssueMoves } from './IssueMoves';

export function IssueDetail({ issue }: { issue: Issue }): ReactElement {
  const user = useCurrentUser();
  const moves = issueMovesFor(user, issue);
  const asset = useRecord('assets', issue.asset_id);
  const container = useRecord('containers', issue.container_id);
  const edit = (): void => router.push(`/issue-form?id=${issue.id}`);
  return (
    <RecordDetail
      title="Issue"
      resource="issues"
      record={issue}
      heading={issue.title}
      description={issue.description}
      badges={<IssueBadges issue={issue} />}
      actions={
        mayEditIssue(user, issue) && <IconButton icon="pencil" label="Edit issue" onPress={edit} />
      }
      footer={moves.length > 0 && <IssueMoves issue={issue} moves={moves} />}
    >
      {useIsAlertUnsent(issue.id) && (
        <Notice
          tone="amber"
          title="Nobody has been told yet"
          message="Managers are told once this issue syncs. If people are in danger, call for help now."
        />
      )}
      <PhotoStrip photoIds={issue.photo_ids} />
      <RowGroup>
        <DetailRow icon="location" label="Location" value={usePlaceLabel(issue)} />
        <DetailRow icon="person" label="Reported by" value={usePersonLabel(issue.reporter_id)} />
        <IssueAssignee issue={issue} />
        {!!issue.asset_id && (
          <DetailRow
            icon="medkit"
            label="Linked asset"
            value={asset?.label ?? 'No longer listed'}
            onPress={asset && (() => router.push(`/safety-asset/${asset.id}`))}
          />
        )}
        {container && (
          <DetailRow
            icon="flask"
            label="Linked container"
            value={container.chemical_name}
            onPress={() => router.push(`/containers/${container.id}`)}
          />
        )}
        {!!issue.inspection_id && (
          <InspectionLink
            inspectionId={issue.inspection_id}
            itemId={issue.item_id}
            onPress={() => router.push(`/inspections/${issue.inspection_id}`)}
          />
        )}
      </RowGroup>
      <Log title="Status changes">
        {issue.history.map(change => (
          <LogEntry
            key={change.status}
            entry={change}
            text={ISSUE_STATUS_LABELS[change.status].label}
          />
        ))}
      </Log>
      <IssueComments issue={issue} />
    </RecordDetail>
  );
}
