// The push channel for tests: a fake token, a list of what was raised, and a tap to fire.
import type { OpenHandler, PushChannel, PushMessage } from '@/services/push/push-channel';

export class LocalPushChannel implements PushChannel {
  /** Null stands for a denied permission. */
  token: string | null = 'local-push-token';
  timesAsked = 0;
  raised: PushMessage[] = [];
  private readonly handlers = new Set<OpenHandler>();

  async register(): Promise<string | null> {
    this.timesAsked += 1;
    return this.token;
  }

  onOpen(handler: OpenHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async raise(message: PushMessage): Promise<void> {
    if (this.token !== null) this.raised.push(message);
  }

  fireOpen(issueId: string): void {
    this.handlers.forEach(handler => handler({ issueId }));
  }
}
