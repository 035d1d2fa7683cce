// Edits the issue `id`, or raises one that starts from the other parameters.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IssueForm, type IssuePrefill } from '@/components/issues/IssueForm';
import { WithRecord } from '@/components/records/WithRecord';

export default function IssueFormRoute(): ReactElement {
  const { id, ...prefill } = useLocalSearchParams<IssuePrefill & { id?: string }>();
  if (!id) return <IssueForm prefill={prefill} />;
  return (
    <WithRecord resource="issues" id={id} title="Edit issue">
      {issue => <IssueForm issue={issue} />}
    </WithRecord>
  );
}
