// Inspection runs: a draft starts its task, a submission finishes it, and field work is always kept.
import equal from 'fast-deep-equal';

import { earlierOf } from '../calendar';
import { conflict, forbidden, invalid } from '../refusal';
import { isUnfinished } from '../schedule';
import {
  inspectionStartFields,
  inspectionWorkFields,
  type Inspection,
  type InspectionOutcome,
} from '../schemas/inspections';
import type { Task } from '../schemas/tasks';
import { unansweredItems } from '../standing';
import { readFields, readPlacedFields, type Rules } from './common';
import type { Ledger, Steps } from './ledger';
import { completeTask, requireWorker } from './tasks';

const SUBMITTED_IS_FINAL = 'This inspection was already submitted, and can’t be changed.';

function* taskOf(ledger: Ledger, taskId: string | null): Steps<Task | undefined> {
  const task = taskId === null ? undefined : yield* ledger.get('tasks', taskId);
  if (task) requireWorker(ledger, task);
  return task;
}

function* begin(ledger: Ledger, task: Task | undefined): Steps<Inspection> {
  const sent = yield* readPlacedFields(ledger, inspectionStartFields, undefined);
  const { building_id, room_id } = sent.building_id === null && task ? task : sent;
  if (sent.task_id !== null && !task && building_id === null) {
    throw invalid('task_id', 'This task cannot be found, so the inspection needs its own place.');
  }
  const template_id = sent.template_id ?? task?.template_id;
  if (!template_id) throw invalid('template_id', 'Choose a template.');
  const copy =
    sent.items && sent.template_name
      ? { name: sent.template_name, items: sent.items }
      : yield* ledger.linked('templates', template_id, 'template_id');
  return {
    ...ledger.stamp(),
    task_id: sent.task_id,
    task_title: sent.task_title ?? task?.title ?? null,
    series_id: task?.series_id ?? sent.series_id,
    due_date: task?.due_date ?? sent.due_date,
    template_id,
    template_name: sent.template_name ?? copy.name,
    items: sent.items ?? copy.items,
    building_id,
    room_id,
    inspector_id: ledger.actor.id,
    started_at: ledger.timeOfWork(sent.started_at),
    submitted_at: null,
    received_at: null,
    outcome: null,
    results: [],
  };
}

function checkResults({ items, results, submitted_at }: Inspection): void {
  const unclaimed = new Set(items.map(item => item.id));
  if (!results.every(result => unclaimed.delete(result.item_id))) {
    throw invalid('results', 'Each result must be for a different item of this inspection.');
  }
  const [missing] = submitted_at === null ? [] : unansweredItems(items, results);
  if (missing)
    throw invalid('results', `Answer every item first: “${missing.text}” has no answer.`);
}

function outcomeFor(task: Task | undefined): InspectionOutcome {
  if (!task) return 'task_missing';
  if (isUnfinished(task)) return 'finished_task';
  return task.status === 'done' ? 'task_already_done' : 'task_cancelled';
}

function* submit(ledger: Ledger, draft: Inspection, task: Task | undefined): Steps<void> {
  const submitted_at = ledger.timeOfWork(draft.submitted_at);
  ledger.put('inspections', {
    ...draft,
    due_date: task?.due_date ?? draft.due_date,
    started_at: earlierOf(draft.started_at, submitted_at),
    submitted_at,
    received_at: ledger.now,
    outcome: draft.task_id === null ? null : outcomeFor(task),
  });
  if (task && isUnfinished(task)) yield* completeTask(ledger, task, submitted_at, draft.id);
  else if (task) ledger.put('tasks', task);
}

/** A task that nobody is working on any more is not in progress. */
function* reopenIfLastDraft(ledger: Ledger, draft: Inspection): Steps<void> {
  const task = draft.task_id === null ? undefined : yield* ledger.get('tasks', draft.task_id);
  if (task?.status !== 'in_progress') return;
  const drafts = yield* ledger.find('inspections', 'task_id', task.id, 2);
  if (drafts.every(({ id }) => id === draft.id)) ledger.put('tasks', { ...task, status: 'open' });
}

function requireInspector(ledger: Ledger, inspection: Inspection): void {
  if (inspection.inspector_id !== ledger.actor.id) {
    throw forbidden('Only the person who began an inspection can change it.');
  }
}

export const inspectionRules: Rules<'inspections'> = {
  *upsert(ledger, existing) {
    if (existing) requireInspector(ledger, existing);
    const work = readFields(ledger, inspectionWorkFields, existing);
    if (existing?.submitted_at) {
      const isRepeat = work.submitted_at !== null && equal(work.results, existing.results);
      if (!isRepeat) throw conflict(SUBMITTED_IS_FINAL);
      return ledger.put('inspections', existing);
    }

    const { task_id } = existing ?? readFields(ledger, inspectionStartFields, undefined);
    const task = yield* taskOf(ledger, task_id);
    const draft = { ...(existing ?? (yield* begin(ledger, task))), ...work };
    checkResults(draft);
    if (draft.submitted_at !== null) return yield* submit(ledger, draft, task);
    ledger.put('inspections', draft);
    if (task?.status === 'open') ledger.put('tasks', { ...task, status: 'in_progress' });
  },
  *beforeDelete(ledger, existing) {
    requireInspector(ledger, existing);
    if (existing.submitted_at) throw conflict(SUBMITTED_IS_FINAL);
    yield* reopenIfLastDraft(ledger, existing);
  },
};
