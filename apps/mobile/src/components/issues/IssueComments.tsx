// An issue's comments, oldest first, and the box for another.
import { commentFields, type Issue } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@/lib/new-id';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Log, LogEntry } from '@/components/records/Log';
import { Button } from '@/components/ui/Button';
import { useHistory } from '@/hooks/useHistory';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTable } from '@/hooks/useRecords';
import { saveRecord, useSubmit } from '@/hooks/useSave';
import { sortedBy } from '@/lib/natural-order';

export function IssueComments({ issue }: { issue: Issue }): ReactElement {
  // The device holds every comment of an issue that isn't closed.
  const older = useHistory('comments', 'issue_id', issue.status === 'closed' ? issue.id : null);
  const comments = sortedBy(useTable('comments').where('issue_id', issue.id), ({ at }) => at);
  const form = useForm({
    resolver: zodResolver(commentFields),
    defaultValues: { issue_id: issue.id, text: '' },
  });
  useLeaveGuard(form.formState.isDirty);
  const [add, isAdding] = useSubmit(form, async comment => {
    await saveRecord('comments', newId(), comment);
    form.reset();
  });
  return (
    <>
      <Log title="Comments" older={older} emptyMessage="No comments yet.">
        {comments.map(comment => (
          <LogEntry
            key={comment.id}
            entry={comment}
            text={comment.text}
            sync={{ resource: 'comments', id: comment.id }}
          />
        ))}
      </Log>
      <TextField control={form.control} name="text" label="Your comment" kind="multiline" />
      <Button label="Add comment" variant="secondary" loading={isAdding} onPress={add} />
    </>
  );
}
