// Registers a manager's device, and tells them once of each critical issue that sync brings.
import { isOpenIssue, type Notification } from '@campus-safety/domain';
import { placeLabel } from '@/lib/places';
import { addAlert, usePushStore } from '@/store/push.store';
import { useRecordsStore } from '@/store/records.store';
import type { SyncSnapshot } from '../sync/snapshot';
import { workspace } from '../workspace.service';
import { deviceChannel } from './device-channel';

export async function registerDevice(userId: string): Promise<void> {
  const { engine, signal } = workspace();
  const push_token = await deviceChannel.register();
  usePushStore.setState({ isDenied: push_token === null });
  // The prompt may have stood open past a sign-out, or until notifications were turned off.
  const user = useRecordsStore.getState().tables.users.get(userId);
  if (push_token === null || signal.aborted || !user?.notifications_enabled) return;
  await engine.save([{ resource: 'users', id: userId, fields: { push_token } }]);
}

function tell({ id, issue_id, title }: Notification, { tables }: SyncSnapshot): void {
  const issue = tables.issues.get(issue_id);
  if (issue && !isOpenIssue(issue)) return;
  const place = placeLabel(
    tables.buildings.get(issue?.building_id),
    tables.rooms.get(issue?.room_id)
  );
  addAlert(issue_id);
  deviceChannel
    .raise({ id, issueId: issue_id, title: `Critical issue: ${title}`, body: place })
    // Where the system refuses to show it, the alert in the app still stands.
    .catch(() => undefined);
}

/** Returns the function that stops it. */
export function deliverNotifications(
  userId: string,
  onFailure: (error: unknown) => void
): () => void {
  const handled = new Set<string>();

  function deliver(snapshot: SyncSnapshot): void {
    const { tables, outbox, isLoading } = snapshot;
    // Until everything is loaded, an issue that was resolved long ago would look new.
    if (isLoading) return;
    const due = tables.notifications.all().filter(
      ({ id, user_id, delivered_at }) =>
        user_id === userId &&
        delivered_at === null &&
        !handled.has(id) &&
        // The device foresees the message for the manager's own report before the server has it.
        !outbox.some(item => item.creates.includes(id))
    );
    if (due.length === 0) return;

    for (const notification of due) {
      handled.add(notification.id);
      if (tables.users.get(userId)?.notifications_enabled) tell(notification, snapshot);
    }
    const fields = { delivered_at: new Date().toISOString() };
    workspace()
      .engine.save(due.map(({ id }) => ({ resource: 'notifications', id, fields })))
      .catch(onFailure);
  }

  deliver(useRecordsStore.getState());
  return useRecordsStore.subscribe(deliver);
}
