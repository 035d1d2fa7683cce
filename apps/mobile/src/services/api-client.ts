// The HTTP client: adds the token, and sorts every failure into refused, signed out or no reply.
import { Refusal, type RefusalBody } from '@campus-safety/domain';
import axios, { isAxiosError, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';

const TIMEOUT_MS = 30_000;
const TRY_AGAIN_STATUSES = [408, 429];

/** The server was not reached, was too busy, or something else answered in its place. */
export class NoReply extends Error {
  constructor(message = 'The server can’t be reached. Check your connection and try again.') {
    super(message);
  }
}

class SignedOut extends Error {}

export interface ApiClientOptions {
  baseUrl(): string;
  token(): string | null;
  /** Gets the token that was refused, which may no longer be the current one. */
  onUnauthorized(token: string, message: string): void;
  adapter?: CreateAxiosDefaults['adapter'];
}

/** `isOurs` tells our answer from a 200 sent by a proxy or a Wi-Fi sign-in page. */
export type ApiClient = <Answer>(
  request: AxiosRequestConfig,
  isOurs: (answer: Partial<Answer>) => boolean
) => Promise<Answer>;

function isRefusalBody(data: unknown): data is RefusalBody {
  const body = data as Partial<RefusalBody> | null | undefined;
  return typeof body?.code === 'string' && typeof body.message === 'string';
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({ timeout: TIMEOUT_MS, adapter: options.adapter });

  function failureOf(error: unknown, token: string | null): Error {
    const response = isAxiosError(error) ? error.response : undefined;
    if (!response || !isRefusalBody(response.data)) return new NoReply();
    const { status, data } = response;
    if (status >= 500 || TRY_AGAIN_STATUSES.includes(status)) return new NoReply(data.message);
    if (status !== 401 || token === null) return new Refusal(status, data);
    options.onUnauthorized(token, data.message);
    return new SignedOut(data.message);
  }

  return async <Answer>(
    request: AxiosRequestConfig,
    isOurs: (answer: Partial<Answer>) => boolean
  ) => {
    const token = options.token();
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers };
    const { data } = await http
      .request<Answer | null>({ baseURL: options.baseUrl(), ...request, headers })
      .catch((error: unknown) => Promise.reject(failureOf(error, token)));
    if (data === null || data === undefined || !isOurs(data)) throw new NoReply();
    return data;
  };
}
