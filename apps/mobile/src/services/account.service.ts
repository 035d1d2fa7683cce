// The calls that need the server there and then: signing in, links and invitations.
import type {
  InviteAnswer,
  inviteRequest,
  resetRequest,
  Session,
  setPasswordRequest,
  setUpRequest,
  signInRequest,
} from '@campus-safety/domain';
import type * as z from 'zod';
import { useAuthStore } from '@/store/auth.store';
import { callApi } from './api.service';
import { beginSession, signOut } from './session.service';

/** `expected` is a field that only our server's answer has. */
const post = <Answer>(
  url: string,
  data: object,
  expected: keyof Answer,
  headers?: Record<string, string>
): Promise<Answer> =>
  callApi<Answer>({ method: 'post', url, data, headers }, answer => answer[expected] !== undefined);

async function enter(url: string, data: object): Promise<void> {
  const session = await post<Session>(url, data, 'token');
  if (useAuthStore.getState().session) await signOut();
  await beginSession(session);
}

export const signIn = (request: z.output<typeof signInRequest>): Promise<void> =>
  enter('/auth/sign-in', request);

export const setUpInstitution = (request: z.output<typeof setUpRequest>): Promise<void> =>
  enter('/auth/set-up', request);

export const setPassword = (request: z.output<typeof setPasswordRequest>): Promise<void> =>
  enter('/auth/set-password', request);

export interface ResetAnswer {
  /** False when the server sends no mail, so the administrator has to hand a link over. */
  mail_enabled: boolean;
}

export const requestReset = (request: z.output<typeof resetRequest>): Promise<ResetAnswer> =>
  post<ResetAnswer>('/auth/request-reset', request, 'mail_enabled');

/** With the same `key`, a second try after a lost reply finds the person that the first made. */
export const inviteUser = (
  request: z.output<typeof inviteRequest>,
  key: string
): Promise<InviteAnswer> =>
  post<InviteAnswer>('/users/invite', request, 'invite_url', { 'Idempotency-Key': key });

/** An invite link for someone who hasn't joined, and a reset link for someone who has. */
export const createPasswordLink = async (userId: string): Promise<string> =>
  (await post<{ url: string }>(`/users/${userId}/link`, {}, 'url')).url;
