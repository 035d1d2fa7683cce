// Asks whether a failed item needs an issue, beside the issues that are already open at this place.
import {
  isOpenIssue,
  LIMITS,
  type Inspection,
  type Issue,
  type ItemResult,
  type TemplateItem,
} from '@campus-safety/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IssueCard } from '@/components/issues/IssueCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRecord, useTable } from '@/hooks/useRecords';
import { countOf } from '@/lib/format';
import { newestFirst } from '@/lib/natural-order';
import { radii, spacing, tones } from '@/theme/tokens';

const FIRST_ISSUES = 3;

interface Props {
  runId: string;
  item: TemplateItem;
  result: ItemResult;
}

function raiseIssue(run: Inspection, item: TemplateItem, result: ItemResult): void {
  const prefill = {
    building_id: run.building_id,
    room_id: run.room_id,
    inspection_id: run.id,
    item_id: item.id,
    title: `Failed: ${item.text}`.slice(0, LIMITS.nameLength),
    description: result.note?.trim(),
    photo_ids: result.photo_ids.join(','),
  };
  const params = Object.fromEntries(Object.entries(prefill).filter(([, value]) => value));
  router.push({ pathname: '/issue-form', params });
}

export function FailFollowUp({ runId, item, result }: Props): ReactElement | null {
  const run = useRecord('inspections', runId);
  const issues = useTable('issues');
  const [showsAll, setShowsAll] = useState(false);
  if (!run) return null;

  const raised = issues.where('inspection_id', runId).filter(issue => issue.item_id === item.id);
  const isOpenHere = (issue: Issue): boolean => issue.room_id === run.room_id && isOpenIssue(issue);
  const openHere = newestFirst(
    issues.where('building_id', run.building_id).filter(isOpenHere),
    // Those about this very item come first.
    issue => `${Number(issue.item_id === item.id)}${issue.created_at}`
  );
  const isRaised = raised.length > 0;
  const listed = isRaised ? raised : openHere;
  return (
    <View style={[styles.panel, { backgroundColor: tones[isRaised ? 'green' : 'amber'].tint }]}>
      <View>
        <Text variant="rowTitle">{isRaised ? 'Issue raised' : 'Raise an issue for this?'}</Text>
        {!isRaised && (
          <Text variant="caption" color="textSecondary">
            {openHere.length === 0
              ? 'No issue is open here.'
              : `${countOf(openHere.length, 'issue is', 'issues are')} already open here.`}
          </Text>
        )}
      </View>
      {(showsAll ? listed : listed.slice(0, FIRST_ISSUES)).map(issue => (
        <IssueCard key={issue.id} issue={issue} />
      ))}
      {!showsAll && listed.length > FIRST_ISSUES && (
        <Button label="Show them all" variant="text" compact onPress={() => setShowsAll(true)} />
      )}
      {!isRaised && (
        <Button
          label="Raise issue"
          icon="flag"
          variant={openHere.length === 0 ? 'primary' : 'secondary'}
          onPress={() => raiseIssue(run, item, result)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
});
