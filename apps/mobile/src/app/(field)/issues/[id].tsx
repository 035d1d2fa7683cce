// One issue.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IssueDetail } from '@/components/issues/IssueDetail';
import { WithRecord } from '@/components/records/WithRecord';

export default function IssueRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="issues" id={id} title="Issue">
      {issue => <IssueDetail key={id} issue={issue} />}
    </WithRecord>
  );
}
