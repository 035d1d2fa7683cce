// The network between one device and the server, as an axios adapter that can be made to fail.
import { randomUUID } from 'node:crypto';
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { EmptyStandIn } from '../support/stand-in';

export const MISHAPS = ['lost-request', 'lost-reply', 'repeat', 'server-error', 'portal'] as const;
export type Mishap = (typeof MISHAPS)[number];

export class Network {
  isDown = false;
  /** Gives each item a new key on every attempt, to show that the tests would notice. */
  breaksIdempotency = false;
  /** Chooses what befalls a request. It may also make it wait. */
  mishapFor: (path: string) => Mishap | undefined | Promise<undefined> = () => undefined;
  /** The path of every request that the device made. */
  readonly requests: string[] = [];
  /** The items that the server has accepted, whether or not the device heard so. */
  readonly accepted = new Set<string>();
  private readonly delayed: InternalAxiosRequestConfig[] = [];

  constructor(private readonly server: EmptyStandIn) {}

  readonly adapter: AxiosAdapter = async config => {
    const path = axios.getUri(config);
    this.requests.push(path);
    const mishap = this.isDown ? 'lost-request' : await this.mishapFor(path);
    const reply = (status: number, data: unknown) => {
      const response = { status, data, statusText: '', headers: {}, config };
      if (status >= 300) throw new AxiosError('Refused', undefined, config, undefined, response);
      return response;
    };
    if (mishap === 'lost-request') throw new AxiosError('Network Error');
    if (mishap === 'server-error') return reply(503, { code: 'down', message: 'Back soon.' });
    if (mishap === 'portal') return reply(200, '<h1>Sign in to campus Wi-Fi</h1>');
    if (mishap === 'repeat') this.delayed.push(config);
    const { status, data } = await this.deliver(config);
    if (mishap === 'lost-reply') throw new AxiosError('Network Error');
    return reply(status, data);
  };

  /** Copies of earlier requests reach the server, long after the originals. */
  async deliverRepeats(): Promise<void> {
    for (const config of this.delayed.splice(0)) await this.deliver(config);
  }

  private async deliver(config: InternalAxiosRequestConfig) {
    const items: { id: string }[] =
      config.url === '/sync/push' ? JSON.parse(config.data).items : [];
    const sent = items.map(item => (this.breaksIdempotency ? { ...item, id: randomUUID() } : item));
    const answer = await this.server.app.inject({
      method: config.method as 'get',
      url: axios.getUri(config),
      headers: { authorization: config.headers.Authorization as string },
      body: items.length > 0 ? { items: sent } : config.data,
    });
    const data = answer.json();
    data.results?.forEach((result: { id: string }, index: number) => {
      result.id = items[index]!.id;
      if ('changes' in result) this.accepted.add(result.id);
    });
    return { status: answer.statusCode, data };
  }
}
