// The badges that say what became of an inspection.
import type { Inspection } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { extraLabel } from './run-labels';

function standingOf(run: Inspection): BadgeProps {
  if (run.submitted_at === null) return { label: 'Draft', tone: 'blue' };
  const extra = extraLabel(run);
  if (extra) return { label: extra, tone: 'blue' };
  return { label: run.outcome === 'finished_task' ? 'Task done' : 'Submitted', tone: 'green' };
}

export function RunStanding({ run }: { run: Inspection }): ReactElement {
  return (
    <Row gap="xs">
      <Badge {...standingOf(run)} />
      <SyncBadge resource="inspections" id={run.id} />
    </Row>
  );
}
