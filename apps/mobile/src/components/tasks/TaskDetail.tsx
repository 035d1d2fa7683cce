// Task detail: what is to be done and where, the way to do it, and the history of its series.
import {
  isManager,
  isUnfinished,
  mayWork,
  type Inspection,
  type Task,
} from '@campus-safety/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PlanActions } from '@/components/schedule/PlanActions';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDayStart } from '@/hooks/useDayRoute';
import { useCurrentUser } from '@/hooks/useSession';
import { syncNow } from '@/hooks/useSync';
import { useTableInView } from '@/hooks/useTableInView';
import { isDraftOf } from '@/lib/day-route';
import { newestFirst } from '@/lib/natural-order';
import { NextStop } from './NextStop';
import { SeriesHistory } from './SeriesHistory';
import { TaskActions } from './TaskActions';
import { Standing } from './TaskCard';
import { TaskFacts } from './TaskFacts';
import { AttemptNotice, ColleagueRunNotice, FinishedNotice } from './TaskNotices';

export function TaskDetail({ task }: { task: Task }): ReactElement {
  const user = useCurrentUser();
  const dayStart = useDayStart();
  const isOpen = isUnfinished(task);
  const [wasOpen] = useState(isOpen);
  const runs = useTableInView('inspections').where('task_id', task.id);
  const attempts = useTableInView('task_attempts').where('task_id', task.id);
  const [attempt] = isOpen ? newestFirst(attempts, ({ at }) => at) : [];

  const ownRun = runs.find(run => isDraftOf(user.id, run));
  const isColleagues = (run: Inspection): boolean =>
    run.submitted_at === null && run.inspector_id !== user.id;
  const hasJustTried = attempt?.user_id === user.id && attempt.at >= dayStart;
  const hasJustFinished = wasOpen && task.completed_by === user.id;
  const canWork = (isOpen && mayWork(user, task)) || ownRun !== undefined;
  const canPlan = isOpen && isManager(user);

  const actions = canWork && <TaskActions task={task} isBegun={ownRun !== undefined} />;
  return (
    <DetailScreen
      title="Task"
      onRefresh={syncNow}
      actions={
        canPlan && (
          <IconButton
            icon="pencil"
            label="Edit"
            onPress={() => router.push(`/task-form?id=${task.id}`)}
          />
        )
      }
      footer={hasJustTried || hasJustFinished ? <NextStop after={task} /> : actions}
    >
      <RejectionNotice resource="tasks" id={task.id} />
      <Row gap="xs">
        <Standing task={task} />
      </Row>
      <Text variant="heading" heading={2}>
        {task.title}
      </Text>
      {!isOpen && <FinishedNotice task={task} />}
      {attempt && <AttemptNotice attempt={attempt} />}
      {hasJustTried && actions}
      {runs.filter(isColleagues).map(run => (
        <ColleagueRunNotice key={run.id} run={run} />
      ))}
      <TaskFacts task={task} />
      {canPlan && (
        <>
          <SectionHeader title="Change the plan" />
          <PlanActions tasks={[task]} />
        </>
      )}
      <SeriesHistory task={task} />
      <LastUpdated record={task} />
    </DetailScreen>
  );
}
