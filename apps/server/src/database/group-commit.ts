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

/** Tells a write's caller the outcome, once the group is committed. */
type Answer = () => void;

interface WaitingWrite {
  run(journal: Journal): Promise<Answer>;
  fail(error: unknown): void;
}

/** A write that fails is undone alone. If even that fails the transaction is gone, with the group. */
async function runApart(write: WaitingWrite, journal: Journal): Promise<Answer> {
  await journal.sql.executeQuery(SAVEPOINT);
  const answer = await write.run(journal).catch(async (error: unknown) => {
    journal.known.clear();
    await journal.sql.executeQuery(ROLL_BACK).catch(() => Promise.reject(error));
    return () => write.fail(error);
  });
  await journal.sql.executeQuery(RELEASE);
  return answer;
}

/** Lets requests join for as long as they keep arriving. It never waits for one. */
async function gathered(queue: WaitingWrite[]): Promise<void> {
  let before: number;
  do {
    before = queue.length;
    await setImmediate();
  } while (queue.length > before && queue.length < MAX_GROUP);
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
          const result = await work(journal);
          return () => resolve(result);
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
      await gathered(queue);
      await this.commit(institutionId, queue.splice(0, MAX_GROUP));
    } while (queue.length > 0);
    this.queues.delete(institutionId);
  }

  private async commit(institutionId: string, group: WaitingWrite[]): Promise<void> {
    const answers: Answer[] = [];
    try {
      await this.sql.transaction().execute(transaction =>
        withJournal(this.engine, transaction, institutionId, async journal => {
          for (const write of group) {
            // A lone write needs no savepoint, inside which a bulk load would slow quadratically.
            answers.push(await (group.length > 1 ? runApart(write, journal) : write.run(journal)));
          }
        })
      );
      answers.forEach(tell => tell());
    } catch (error) {
      group.forEach(write => write.fail(error));
    }
  }
}
