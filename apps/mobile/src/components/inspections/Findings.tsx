// An inspection's answers, notes, photos and issues, to be read and not changed.
import { ANSWERS, type Inspection, type ItemResult } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IssueCard } from '@/components/issues/IssueCard';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useTable } from '@/hooks/useRecords';
import { sortedBy } from '@/lib/natural-order';
import { byItem } from '@/store/run.store';
import { spacing } from '@/theme/tokens';
import { ANSWER_LABELS } from './run-labels';

export function Findings({ run }: { run: Inspection }): ReactElement {
  const raised = useTable('issues').where('inspection_id', run.id);
  const issues = sortedBy(raised, issue => issue.created_at);
  const results = byItem(run.results);
  return (
    <>
      <Row gap="md">
        {ANSWERS.map(answer => (
          <StatTile
            key={answer}
            compact
            {...ANSWER_LABELS[answer]}
            value={run.results.filter(result => result.answer === answer).length}
          />
        ))}
      </Row>
      {issues.length > 0 && <SectionHeader title="Issues raised" count={issues.length} />}
      {issues.map(issue => (
        <IssueCard key={issue.id} issue={issue} />
      ))}
      <SectionHeader title="Answers" />
      <RowGroup>
        {run.items.map(({ id, text }, index) => (
          <Finding key={id} number={index + 1} text={text} result={results.get(id)} />
        ))}
      </RowGroup>
    </>
  );
}

interface FindingProps {
  number: number;
  text: string;
  result: ItemResult | undefined;
}

function Finding({ number, text, result }: FindingProps): ReactElement {
  return (
    <View role="group" aria-label={text} style={styles.finding}>
      <View style={styles.line}>
        <Text variant="label" style={styles.text}>
          {number}. {text}
        </Text>
        <Badge {...(result?.answer ? ANSWER_LABELS[result.answer] : { label: 'Not answered' })} />
      </View>
      {!!result?.note && (
        <Text variant="small" color="textSecondary" selectable>
          {result.note}
        </Text>
      )}
      <PhotoStrip photoIds={result?.photo_ids ?? []} />
    </View>
  );
}

const styles = StyleSheet.create({
  finding: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
