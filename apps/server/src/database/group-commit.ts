// Commits an institution's waiting writes together, so that they share one sync to disk.
import { setImmediate } from 'node:timers/promises';
import type { Engine } from './engine';
import { type Journal, withJournal } from './journal';
import type { Sql } from './tables';

const MAX_GROUP = 64;

/** Tells a write's caller the outcome, once the group is committed. */
type Answer = () => void;

interface WaitingWrite {
  run(journal: Journal): Promise<Answer>;
  fail(error: unknown): void;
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
    if (group.length === 0) return;
    const answers: Answer[] = [];
    let running: WaitingWrite | undefined;
    try {
      await this.sql.transaction().execute(transaction =>
        withJournal(this.engine, transaction, institutionId, async journal => {
          for (running of group) answers.push(await running.run(journal));
          running = undefined;
        })
      );
      answers.forEach(tell => tell());
    } catch (error) {
      // A commit that failed may yet have been stored, so only a failed write leads to a second try.
      if (!running || group.length === 1) return group.forEach(write => write.fail(error));
      // Failures are rare, so starting again around one costs less than a savepoint for every write.
      await this.commit(institutionId, group.slice(0, answers.length));
      await this.commit(institutionId, [running]);
      await this.commit(institutionId, group.slice(answers.length + 1));
    }
  }
}
