// Commits an institution's waiting writes together, so that they share one sync to disk.
import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Engine } from './engine';
import { type Journal, withJournal } from './journal';
import type { Sql } from './tables';

const MAX_GROUP = 64;

const SAVEPOINT = CompiledQuery.raw('savepoint one_write');
const RELEASE = CompiledQuery.raw('release savepoint one_write');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint one_write');

interface WaitingWrite {
  /** Does the work, and returns what tells its caller once the group is committed. */
  run(journal: Journal): Promise<() => void>;
  fail(error: unknown): void;
}

export class GroupCommitter {
  private readonly queues = new Map<string, WaitingWrite[]>();

  constructor(
    private readonly engine: Engine,
    private readonly sql: Sql
  ) {}

  write<Result>(
    institutionId: string,
    work: (journal: Journal) => Promise<Result>
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const queue = this.queues.get(institutionId) ?? this.openQueue(institutionId);
      queue.push({
        fail: reject,
        run: async journal => {
          // Failing here or at the release means the transaction is gone, and fails the group.
          await journal.sql.executeQuery(SAVEPOINT);
          const tell = await work(journal).then(
            result => () => resolve(result),
            async (error: unknown) => {
              await journal.sql.executeQuery(ROLL_BACK).catch(() => Promise.reject(error));
              return () => reject(error);
            }
          );
          await journal.sql.executeQuery(RELEASE);
          return tell;
        },
      });
    });
  }

  private openQueue(institutionId: string): WaitingWrite[] {
    const queue: WaitingWrite[] = [];
    this.queues.set(institutionId, queue);
    void this.drain(institutionId, queue);
    return queue;
  }

  private async drain(institutionId: string, queue: WaitingWrite[]): Promise<void> {
    do {
      // Lets the requests that have already arrived join the group.
      await setImmediate();
      await this.commit(institutionId, queue.splice(0, MAX_GROUP));
    } while (queue.length > 0);
    this.queues.delete(institutionId);
  }

  private async commit(institutionId: string, group: WaitingWrite[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await this.sql.transaction().execute(transaction =>
        withJournal(this.engine, transaction, institutionId, async journal => {
          for (const write of group) answers.push(await write.run(journal));
        })
      );
      answers.forEach(tell => tell());
    } catch (error) {
      group.forEach(write => write.fail(error));
    }
  }
}
