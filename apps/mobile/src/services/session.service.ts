// Begins, restores and ends the session, one step at a time so that two users never overlap.
import type { Session, User } from '@campus-safety/domain';
import { serialQueue } from '@/lib/serial-queue';
import { useAuthStore } from '@/store/auth.store';
import { callApi, onUnauthorized } from './api.service';
import { deviceStorage, onStorageTaken } from './device-storage';
import { DEFAULT_SERVER } from './server-address';
import { checkFormat } from './sync/format';
import { eraseCache } from './sync/segments';
import { readToken, writeToken } from './token-vault';
import { closeWorkspace, openWorkspace, startSyncing } from './workspace.service';

const SESSION_KEY = 'session';
const SERVER_KEY = 'server';

const inTurn = serialQueue();

const storeSession = ({ user, institution }: Session): Promise<void> =>
  deviceStorage.write([[SESSION_KEY, JSON.stringify({ user, institution })]]);

function noteUser(user: User): void {
  const { session } = useAuthStore.getState();
  if (session?.user.id !== user.id || session.user.updated_at >= user.updated_at) return;
  useAuthStore.setState({ session: { ...session, user } });
  // If this fails the next start reads the older user, and its first pull corrects that.
  storeSession({ ...session, user }).catch(() => undefined);
}

async function open(session: Session): Promise<void> {
  await openWorkspace(session, noteUser);
  useAuthStore.setState({ session, signedOutReason: null });
  startSyncing(useAuthStore.getState().serverUrl, session.token);
}

async function close(signedOutReason: string | null): Promise<void> {
  const closed = closeWorkspace({ isSignOut: true });
  useAuthStore.setState({ session: null, signedOutReason });
  await Promise.all([closed, writeToken(null), deviceStorage.write([[SESSION_KEY, null]])]);
}

function yieldToOtherTab(takeBack: () => void): void {
  useAuthStore.setState({
    obstacle: {
      title: 'Open in another tab',
      message: 'Campus Safety works in one tab at a time. Your saved work is there.',
      action: { label: 'Use it here', onPress: takeBack },
    },
  });
  void inTurn(() => closeWorkspace({ isSignOut: false }));
}

/** Opens the stored session, if there is one. It needs no network. */
export function restoreSession(): Promise<void> {
  onStorageTaken(yieldToOtherTab);
  onUnauthorized(reason => void inTurn(() => close(reason)));
  return inTurn(async () => {
    try {
      await closeWorkspace({ isSignOut: false });
      await checkFormat(deviceStorage);
      const [token, [stored, serverUrl]] = await Promise.all([
        readToken(),
        deviceStorage.read([SESSION_KEY, SERVER_KEY]),
      ]);
      useAuthStore.setState({ serverUrl: serverUrl ?? DEFAULT_SERVER, session: null });
      if (token && stored) await open({ ...(JSON.parse(stored) as Session), token });
      useAuthStore.setState({ isStarting: false, obstacle: null });
    } catch (error) {
      const action = { label: 'Try again', onPress: () => void restoreSession() };
      const { message } = error as Error;
      useAuthStore.setState({ obstacle: { title: 'Your data can’t be opened', message, action } });
    }
  });
}

/** Takes the answer to a sign-in, a set-up or a new password. Ends any session before it. */
export const beginSession = (session: Session): Promise<void> =>
  inTurn(async () => {
    await close(null);
    // Every sign-in pulls afresh: the server may have been restored since the cache was filled.
    await eraseCache(deviceStorage);
    await storeSession(session);
    await writeToken(session.token);
    await open(session);
  });

/** Works without a network too. Unsent work stays on the device until its user returns. */
export function signOut(): Promise<void> {
  callApi({ method: 'post', url: '/auth/sign-out' }, () => true).catch(() => undefined);
  return inTurn(() => close(null));
}

/** Only while signed out. */
export async function setServerUrl(serverUrl: string): Promise<void> {
  await deviceStorage.write([[SERVER_KEY, serverUrl]]);
  useAuthStore.setState({ serverUrl });
}
