// The run: a template's items in order, each answered with one tap.
import {
  isUnfinished,
  labelOf,
  unansweredItems,
  type Inspection,
  type ItemResult,
} from '@campus-safety/domain';
import { router } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { CouldNotDo } from '@/components/tasks/CouldNotDo';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFailedLastTime } from '@/hooks/useFailedLastTime';
import { useRecord } from '@/hooks/useRecords';
import { useReveal } from '@/hooks/useReveal';
import { useRunStore } from '@/hooks/useRunResults';
import { deleteRecord, saveRecord, useAction } from '@/hooks/useSave';
import { goBack } from '@/lib/navigation';
import { roomLabel } from '@/lib/places';
import { noteError } from '@/lib/note-error';
import { byItem, resultsOf, type ResultChange } from '@/store/run.store';
import { roomForText } from '@/theme/large-text';
import { spacing } from '@/theme/tokens';
import { confirmDiscardDraft, confirmFailsWithoutNote } from './run-questions';
import { RunItem, type Prompt } from './RunItem';
import { RunProgress } from './RunProgress';

const hasWork = ({ answer, note, photo_ids }: ItemResult): boolean =>
  answer !== null || !!note || photo_ids.length > 0;

export function InspectionRun({ run }: { run: Inspection }): ReactElement {
  // A run's items never change, but each save brings a new copy of them.
  const [items] = useState(run.items);
  const task = useRecord('tasks', run.task_id);
  const building = useRecord('buildings', run.building_id);
  const room = useRecord('rooms', run.room_id);
  const failedLastTime = useFailedLastTime(run);
  const store = useRunStore(run.id);
  const results = (): ItemResult[] => store.getState().results();
  const { scrollRef, contentRef, register, reveal } = useReveal();
  const [prompt, setPrompt] = useState<Prompt>();
  const isComplete = useStore(
    store,
    ({ entered }) => unansweredItems(items, resultsOf(run, entered)).length === 0
  );
  const stored = byItem(run.results);

  // A resumed run opens where it was left.
  const resumeAt = useRef(
    run.results.length > 0 ? unansweredItems(items, results())[0]?.id : undefined
  );
  function showWhereLeft(): void {
    if (resumeAt.current) void reveal(resumeAt.current);
    resumeAt.current = undefined;
  }

  const onChange = useCallback(
    (itemId: string, fields: ResultChange): void => {
      store.getState().change(itemId, fields);
      if (!fields.answer) return;
      // A Fail opens its note and its question about an issue, so the run stays with it.
      if (fields.answer === 'fail') return void reveal(itemId);
      const left = unansweredItems(items, store.getState().results());
      const below = items.slice(items.findIndex(item => item.id === itemId));
      const next = left.find(item => below.includes(item)) ?? left[0];
      if (next) void reveal(next.id, itemId);
    },
    [items, store, reveal]
  );

  function ask(itemId: string, wants: Prompt['wants']): void {
    setPrompt({ itemId, wants });
    void reveal(itemId);
  }

  const [submit, isSubmitting] = useAction(async () => {
    const given = results();
    const [missing] = unansweredItems(items, given);
    if (missing) return ask(missing.id, 'answer');
    const overlong = given.find(result => noteError(result.note ?? ''));
    if (overlong) return ask(overlong.item_id, 'note');
    const bare = given.filter(result => result.answer === 'fail' && !result.note?.trim());
    if (bare[0] && !(await confirmFailsWithoutNote(bare.length))) {
      return ask(bare[0].item_id, 'note');
    }
    await saveRecord('inspections', run.id, {
      results: given,
      submitted_at: new Date().toISOString(),
    });
  });

  const [discard] = useAction(async () => {
    if (!(await confirmDiscardDraft())) return;
    goBack();
    await deleteRecord('inspections', run.id);
  });

  async function leaveUndone(): Promise<void> {
    router.replace(`/tasks/${run.task_id}`);
    if (!results().some(hasWork)) await deleteRecord('inspections', run.id);
  }

  const [title = 'Inspection', ...details] = [
    room && roomLabel(room),
    building?.name,
    labelOf({ resource: 'inspections', record: run }),
  ].filter(Boolean);

  return (
    <DetailScreen
      title={title}
      subtitle={details.join(' · ')}
      actions={<IconButton icon="trash-outline" label="Discard draft" onPress={() => discard()} />}
      scrollRef={scrollRef}
      toolbar={<RunProgress run={run} store={store} />}
      footer={
        <Row>
          {task && isUnfinished(task) && <CouldNotDo taskId={task.id} onRecorded={leaveUndone} />}
          <Button
            label="Submit"
            blocked={!isComplete}
            loading={isSubmitting}
            onPress={() => submit()}
            gloved
            style={styles.submit}
          />
        </Row>
      }
    >
      <View ref={contentRef} onLayout={showWhereLeft} collapsable={false} style={styles.items}>
        <RejectionNotice resource="inspections" id={run.id} />
        {task && !isUnfinished(task) && (
          <Notice
            tone="amber"
            title={task.status === 'done' ? 'This task is already done' : 'This task was cancelled'}
            message="You can still submit. Your inspection is kept as an extra record."
          />
        )}
        {items.map((item, index) => (
          <RunItem
            key={item.id}
            runId={run.id}
            item={item}
            number={index + 1}
            store={store}
            stored={stored.get(item.id)}
            lastFailure={failedLastTime.get(item.id)}
            prompt={prompt?.itemId === item.id ? prompt : undefined}
            onChange={onChange}
            register={register}
          />
        ))}
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.md },
  submit: { flexBasis: roomForText(130), flexGrow: 3 },
});
