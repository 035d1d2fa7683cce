// The list behind one of Overview's figures: exactly the records that it counted.
import {
  NEAR_EXPIRY_DAYS,
  SEVERITIES,
  type Container,
  type Inspection,
  type MonthCompletion,
  type Task,
} from '@campus-safety/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { ContainerCard } from '@/components/inventory/ContainerCard';
import { IssueCard } from '@/components/issues/IssueCard';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TaskCard } from '@/components/tasks/TaskCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { ManagerScreen } from '@/components/ui/ManagerScreen';
import { RowCard } from '@/components/ui/RowCard';
import { ShortList } from '@/components/ui/ShortList';
import { usePersonLabel, usePlaceLabel } from '@/hooks/useNames';
import { useTimeZone } from '@/hooks/useSession';
import { syncNow } from '@/hooks/useSync';
import { countOf, formatMoment } from '@/lib/format';
import { SEVERITY_LABELS } from '@/lib/labels';
import { newestFirst, sortedBy } from '@/lib/natural-order';
import { RECENT_DAYS } from './figures';
import { useFigures, type FigureName } from './useFigures';

type Order<Item> = (records: readonly Item[]) => Item[];

const byExpiry: Order<Container> = all => sortedBy(all, each => each.expiry_date ?? '');
const byDueDate: Order<Task> = all => sortedBy(all, each => each.due_date);
const latestFirst: Order<Inspection> = all => newestFirst(all, each => each.submitted_at ?? '');

export function FigureScreen(): ReactElement {
  const { figure, of = '' } = useLocalSearchParams<{ figure: FigureName; of?: string }>();
  const figures = useFigures();
  const person = usePersonLabel(of);
  const severity = SEVERITIES.find(each => each === of);

  if (!figures) {
    return (
      <ManagerScreen title="Overview">
        <LoadingBlocks />
      </ManagerScreen>
    );
  }
  if (figure === 'completion') return <CompletionLists {...figures.completion} />;
  if (figure === 'issues' && severity) {
    return (
      <Counted
        title={`Open issues: ${SEVERITY_LABELS[severity].label}`}
        noun="issue"
        screenful={7}
        records={figures.openIssues[severity]}
      >
        {issue => <IssueCard issue={issue} />}
      </Counted>
    );
  }
  if (figure === 'incidents') {
    return (
      <Counted
        title={`Incidents, last ${RECENT_DAYS} days`}
        noun="incident"
        screenful={6}
        records={figures.recentIncidents}
      >
        {incident => <IncidentCard incident={incident} />}
      </Counted>
    );
  }
  if (figure === 'overdue' && person) {
    return (
      <Counted
        title={`Overdue: ${person}`}
        noun="task"
        screenful={6}
        records={figures.overdue.get(of) ?? []}
      >
        {task => <TaskCard task={task} hideAssignee />}
      </Counted>
    );
  }
  if (figure === 'containers' && (of === 'expired' || of === 'near_expiry')) {
    const title = of === 'expired' ? 'Expired containers' : `Expiring in ${NEAR_EXPIRY_DAYS} days`;
    return (
      <Counted
        title={title}
        noun="container"
        screenful={6}
        records={figures.expiring[of]}
        order={byExpiry}
      >
        {container => <ContainerCard container={container} />}
      </Counted>
    );
  }
  return <Redirect href="/overview" />;
}

interface CountedProps<Item> {
  title: string;
  noun: string;
  records: readonly Item[];
  order?: Order<Item>;
  /** For a short list of what needs attention. A month's work is a long one. */
  screenful?: number;
  toolbar?: ReactNode;
  children: (record: Item) => ReactElement;
}

function Counted<Item extends { id: string }>({
  title,
  noun,
  records,
  order,
  screenful,
  toolbar,
  children,
}: CountedProps<Item>): ReactElement {
  const data = useMemo(() => order?.(records) ?? records, [order, records]);
  const list = {
    data,
    keyExtractor: (record: Item) => record.id,
    renderItem: ({ item }: { item: Item }) => children(item),
    onRefresh: syncNow,
    empty: <EmptyState icon="file-tray" title={`No ${noun}s to show`} />,
  };
  return (
    <ManagerScreen
      title={title}
      subtitle={countOf(records.length, noun)}
      toolbar={toolbar}
      scroll={false}
    >
      {screenful ? <ShortList screenful={screenful} {...list} /> : <List key={noun} {...list} />}
    </ManagerScreen>
  );
}

function CompletionLists({ submitted, due }: MonthCompletion): ReactElement {
  const [shown, setShown] = useState('submitted');
  const options = [
    { value: 'submitted', label: `Submitted (${submitted.length})` },
    { value: 'due', label: `Due (${due.length})` },
  ];
  const frame = {
    title: 'Inspections this month',
    toolbar: <ChipGroup label="Show" options={options} value={shown} onSelect={setShown} />,
  };
  return shown === 'due' ? (
    <Counted {...frame} noun="task" records={due} order={byDueDate}>
      {task => <TaskCard task={task} />}
    </Counted>
  ) : (
    <Counted {...frame} noun="inspection" records={submitted} order={latestFirst}>
      {inspection => <SubmittedCard inspection={inspection} />}
    </Counted>
  );
}

function SubmittedCard({ inspection }: { inspection: Inspection }): ReactElement {
  const { id, task_title, template_name, inspector_id, submitted_at, started_at } = inspection;
  const place = usePlaceLabel(inspection);
  const byline = `${usePersonLabel(inspector_id)} · ${formatMoment(submitted_at ?? started_at, useTimeZone())}`;
  return (
    <RowCard
      icon="clipboard"
      title={task_title ?? template_name}
      subtitle={[place, byline].filter(Boolean).join('\n')}
      badges={<SyncBadge resource="inspections" id={id} />}
      onPress={() => router.push(`/inspections/${id}`)}
    />
  );
}
