// The notes at the top of Task detail: how it ended, why it couldn't be done, who has begun it.
import type { Inspection, Task, TaskAttempt } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { answeredLabel } from '@/components/inspections/run-labels';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePersonLabel } from '@/hooks/useNames';
import { useTimeZone } from '@/hooks/useSession';
import { formatMoment } from '@/lib/format';
import { ATTEMPT_REASON_LABELS } from '@/lib/labels';
import { useNextDue } from './useNextDue';

function OpenButton({ label, href }: { label: string; href: string }): ReactElement {
  return <Button label={label} variant="secondary" compact onPress={() => router.push(href)} />;
}

export function FinishedNotice({ task }: { task: Task }): ReactElement {
  const timeZone = useTimeZone();
  const person = usePersonLabel(task.completed_by ?? task.cancelled_by);
  const { next, message } = useNextDue(task.series_id);
  const isDone = task.status === 'done';
  const when = formatMoment(task.completed_at ?? task.cancelled_at ?? task.updated_at, timeZone);
  useAnnouncement(message);
  return (
    <Notice
      tone={isDone ? 'green' : 'grey'}
      title={`${isDone ? 'Done' : 'Cancelled'} by ${person}, ${when}`}
      message={[task.cancel_reason, message].filter(Boolean).join('\n')}
    >
      {(task.inspection_id || next) && (
        <>
          {task.inspection_id && (
            <OpenButton label="View record" href={`/inspections/${task.inspection_id}`} />
          )}
          {next && <OpenButton label="Open the next one" href={`/tasks/${next.id}`} />}
        </>
      )}
    </Notice>
  );
}

export function AttemptNotice({ attempt }: { attempt: TaskAttempt }): ReactElement {
  const person = usePersonLabel(attempt.user_id);
  const when = formatMoment(attempt.at, useTimeZone());
  const { label, icon } = ATTEMPT_REASON_LABELS[attempt.reason];
  return (
    <Notice
      tone="amber"
      icon={icon}
      title={[label, attempt.note].filter(Boolean).join(': ')}
      message={`${person} tried on ${when}. The task is still due.`}
    />
  );
}

export function ColleagueRunNotice({ run }: { run: Inspection }): ReactElement {
  const person = usePersonLabel(run.inspector_id);
  return (
    <Notice message={`${person} has begun this: ${answeredLabel(run.items, run.results)}.`}>
      <OpenButton label="View their answers" href={`/inspections/${run.id}`} />
    </Notice>
  );
}
