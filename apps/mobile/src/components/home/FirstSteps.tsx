// Leads the manager of a new institution from a first building to a first task.
import { isAdmin, isManager } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsLoading } from '@/hooks/useRecords';
import { useCurrentUser } from '@/hooks/useSession';
import { useTableInView } from '@/hooks/useTableInView';

const STEPS = [
  {
    title: 'Add your first building',
    message: 'Tasks, chemicals and issues all belong to a place, so start with one.',
    action: 'Add a building',
    open: () => router.push('/locations/building-form'),
  },
  {
    title: 'Choose what to inspect',
    message: 'A template lists the items of an inspection. Take a starter or write your own.',
    action: 'Add a template',
    open: () => router.push('/templates'),
  },
  {
    title: 'Schedule the first task',
    message: 'Say where, who and how often. It shows on that person’s Home when it is due.',
    action: 'Schedule a task',
    open: () => {
      // Beneath the form, so that saving ends on the new task, whoever it is for.
      router.navigate('/schedule');
      router.push('/task-form');
    },
  },
] as const;

export function FirstSteps(): ReactElement | null {
  const user = useCurrentUser();
  const isLoading = useIsLoading();
  const hasBuilding = useTableInView('buildings').all().length > 0;
  const hasTemplate = useTableInView('templates').all().length > 0;
  const hasTask = useTableInView('tasks').all().length > 0;
  const isAlone = useTableInView('users').all().length === 1;
  const index = [hasBuilding, hasTemplate || hasTask, hasTask].indexOf(false);
  const step = STEPS[index];
  if (!step || !isManager(user) || (isLoading && hasBuilding)) return null;
  return (
    <Card>
      <Text variant="captionStrong" color="primary">
        Set up your campus · step {index + 1} of {STEPS.length}
      </Text>
      <ProgressBar label="Setting up" value={index} total={STEPS.length} />
      <Text variant="section" heading={2}>
        {step.title}
      </Text>
      <Text variant="small" color="textSecondary">
        {step.message}
      </Text>
      <Button label={step.action} icon="add" onPress={step.open} />
      {hasBuilding && isAlone && isAdmin(user) && (
        <Button
          label="Invite your team"
          icon="person-add"
          variant="secondary"
          onPress={() => router.push('/users/invite')}
        />
      )}
    </Card>
  );
}
