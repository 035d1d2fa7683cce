// The history of a task's series. What the device doesn't hold is loaded when it is asked for.
import type { Task } from '@campus-safety/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowItem } from '@/components/ui/RowItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useHistory } from '@/hooks/useHistory';
import { usePersonLabel } from '@/hooks/useNames';
import { useIsLoading, useRecord } from '@/hooks/useRecords';
import { useTimeZone, useToday } from '@/hooks/useSession';
import { useTableInView } from '@/hooks/useTableInView';
import { formatDay, formatMoment } from '@/lib/format';
import { hasOlderHistory, seriesHistory, type HistoryEntry } from './series-history';

const FIRST_ROWS = 10;
const FURTHER_ROWS = 30;

export function SeriesHistory({ task: { series_id } }: { task: Task }): ReactElement {
  const timeZone = useTimeZone();
  const tasks = useTableInView('tasks').where('series_id', series_id);
  const inspections = useTableInView('inspections').where('series_id', series_id);
  const attempts = useTableInView('task_attempts').where('series_id', series_id);
  const entries = useMemo(
    () => seriesHistory(tasks, inspections, attempts, timeZone),
    [tasks, inspections, attempts, timeZone]
  );

  const [shown, setShown] = useState(FIRST_ROWS);
  const wanted = shown > FIRST_ROWS ? series_id : null;
  const pulls = [
    useHistory('tasks', 'series_id', wanted),
    useHistory('inspections', 'series_id', wanted),
    useHistory('task_attempts', 'series_id', wanted),
  ];
  const isLoading = useIsLoading() || pulls.includes('loading');
  const isIncomplete = hasOlderHistory(tasks);
  const hasMore = entries.length > shown || (isIncomplete && wanted === null);

  return (
    <>
      <SectionHeader title="History" />
      {entries.length > 0 && (
        <RowGroup>
          {entries.slice(0, shown).map(entry => (
            <HistoryRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      )}
      {isLoading && <LoadingBlocks count={1} />}
      {!isLoading && hasMore && (
        <Button
          label="Show older history"
          variant="secondary"
          onPress={() => setShown(shown + FURTHER_ROWS)}
        />
      )}
      {isIncomplete && pulls.includes('unavailable') && (
        <Notice
          tone="amber"
          icon="cloud-offline"
          message="Older history will load when you are back online."
        />
      )}
      {!isLoading && !isIncomplete && entries.length === 0 && (
        <Text variant="small" color="textSecondary">
          Nothing yet. Each time this is done, skipped or tried, it shows here.
        </Text>
      )}
    </>
  );
}

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { id, resource, dueDate, icon, standing, why, inspectionId } = entry;
  const today = useToday();
  const who = `${usePersonLabel(entry.userId)} · ${formatMoment(entry.at, useTimeZone())}`;
  const results = useRecord('inspections', inspectionId)?.results ?? [];
  const failed = results.filter(result => result.answer === 'fail').length;
  return (
    <RowItem
      icon={icon}
      tone={standing.tone}
      title={dueDate ? `Due ${formatDay(dueDate, today)}` : 'An earlier date'}
      subtitle={why ? `${who}\n${why}` : who}
      onPress={inspectionId ? () => router.push(`/inspections/${inspectionId}`) : undefined}
      badges={
        <>
          <Badge {...standing} />
          {failed > 0 && <Badge label={`${failed} failed`} tone="red" />}
          <SyncBadge resource={resource} id={id} />
        </>
      }
    />
  );
}
