// The buttons that move an issue on.
import type { Issue, IssueStatus } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { saveRecord, useAction } from '@/hooks/useSave';
import { ISSUE_STATUS_LABELS } from '@/lib/labels';
import { confirm } from '@/store/feedback.store';

const MOVE_LABELS: Record<IssueStatus, string> = {
  open: 'Open',
  in_progress: 'Start work',
  resolved: 'Resolve',
  closed: 'Close issue',
};

interface Props {
  issue: Issue;
  moves: readonly IssueStatus[];
}

export function IssueMoves({ issue, moves }: Props): ReactElement {
  // Each move is confirmed: none can be undone, and the next one's button takes its place.
  const [move] = useAction(async (status: IssueStatus) => {
    const isConfirmed = await confirm({
      title: `Mark this issue ${ISSUE_STATUS_LABELS[status].label.toLowerCase()}?`,
      message: 'An issue can’t go back to an earlier status.',
      confirmLabel: MOVE_LABELS[status],
    });
    if (isConfirmed) await saveRecord('issues', issue.id, { status });
  });
  return (
    <Row>
      {moves.map((status, index) => (
        <Button
          key={status}
          label={MOVE_LABELS[status]}
          variant={index === 0 ? 'primary' : 'secondary'}
          compact={moves.length > 2}
          grow
          onPress={() => move(status)}
        />
      ))}
    </Row>
  );
}
