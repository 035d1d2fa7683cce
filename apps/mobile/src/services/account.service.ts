// The calls that need the server there and then: signing in, links and invitations.
import type { Session, signInRequest } from '@campus-safety/domain';
import type * as z from 'zod';
import { callApi } from './api.service';
import { beginSession } from './session.service';

async function enter(url: string, data: object): Promise<void> {
  const isSession = (answer: Partial<Session>): boolean => typeof answer.token === 'string';
  await beginSession(await callApi<Session>({ method: 'post', url, data }, isSession));
}

export const signIn = (request: z.output<typeof signInRequest>): Promise<void> =>
  enter('/auth/sign-in', request);
