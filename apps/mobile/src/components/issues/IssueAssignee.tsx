// Who handles an issue. A manager can change it until the issue is closed.
import { isManager, mayEditIssue, type Issue } from '@campus-safety/domain';
import { useState, type ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { usePeopleOptions, usePersonLabel } from '@/hooks/useNames';
import { saveRecord, useAction } from '@/hooks/useSave';
import { useCurrentUser } from '@/hooks/useSession';

const NOBODY = { value: '', label: 'Unassigned' };

export function IssueAssignee({ issue }: { issue: Issue }): ReactElement {
  const user = useCurrentUser();
  const people = usePeopleOptions(issue.assignee_id);
  const [isPicking, setPicking] = useState(false);
  const [assign] = useAction((id: string) =>
    saveRecord('issues', issue.id, { assignee_id: id || null })
  );
  return (
    <>
      <DetailRow
        icon="person-circle"
        label="Assignee"
        value={usePersonLabel(issue.assignee_id) || NOBODY.label}
        onPress={isManager(user) && mayEditIssue(user, issue) ? () => setPicking(true) : undefined}
      />
      {isPicking && (
        <PickerSheet
          title="Assignee"
          options={[NOBODY, ...people]}
          value={issue.assignee_id ?? NOBODY.value}
          onSelect={assign}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
