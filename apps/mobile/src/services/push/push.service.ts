// Registers a manager's device, and tells them once of each critical issue that sync brings.
import { isOpenIssue, type Notification } from '@campus-safety/domain';
import { placeLabel } from '@/lib/places';
import { usePushStore } from '@/store/push.store';
import { useRecordsStore } from '@/store/records.store';
import type { Edit } from '../sync/enqueue';
import type { SyncSnapshot } from '../sync/snapshot';
import type { Tables } from '../sync/table';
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

/** Not once its issue is dealt with, nor while its manager has notifications off. */
export function isWorthTelling({ user_id, issue_id }: Notification, tables: Tables): boolean {
  const issue = tables.issues.get(issue_id);
  return !!tables.users.get(user_id)?.notifications_enabled && (!issue || isOpenIssue(issue));
}

export const unseenBy = (userId: string, { tables, outbox }: SyncSnapshot): Notification[] =>
  tables.notifications.all().filter(
    ({ id, user_id, seen_at }) =>
      user_id === userId &&
      seen_at === null &&
      // The device foresees the message for the manager's own report before the server has it.
      !outbox.some(item => item.creates.includes(id))
  );

export async function markSeen(userId: string, issueId: string): Promise<void> {
  const fields = { seen_at: new Date().toISOString() };
  const seen = unseenBy(userId, useRecordsStore.getState()).filter(
    ({ issue_id }) => issue_id === issueId
  );
  if (seen.length === 0) return;
  await workspace().engine.save(seen.map(({ id }) => ({ resource: 'notifications', id, fields })));
}

function raise({ id, issue_id, title }: Notification, tables: Tables): void {
  const issue = tables.issues.get(issue_id);
  const place = placeLabel(
    tables.buildings.get(issue?.building_id),
    tables.rooms.get(issue?.room_id)
  );
  deviceChannel
    .raise({ id, issueId: issue_id, title: `Critical issue: ${title}`, body: place })
    // Where the system refuses to show it, the strip in the app still stands.
    .catch(() => undefined);
}

/** Returns the function that stops it. */
export function deliverNotifications(
  userId: string,
  onFailure: (error: unknown) => void
): () => void {
  const marked = new Set<string>();

  function deliver(snapshot: SyncSnapshot): void {
    // Until everything is loaded, an issue that was resolved long ago would look new.
    if (snapshot.isLoading) return;
    const edits: Edit[] = [];
    for (const notification of unseenBy(userId, snapshot)) {
      const { id } = notification;
      const mark = isWorthTelling(notification, snapshot.tables) ? 'delivered_at' : 'seen_at';
      if (notification[mark] !== null || marked.has(id + mark)) continue;
      marked.add(id + mark);
      if (mark === 'delivered_at') raise(notification, snapshot.tables);
      const now = new Date().toISOString();
      edits.push({ resource: 'notifications', id, fields: { delivered_at: now, [mark]: now } });
    }
    if (edits.length > 0) workspace().engine.save(edits).catch(onFailure);
  }

  deliver(useRecordsStore.getState());
  return useRecordsStore.subscribe(deliver);
}
