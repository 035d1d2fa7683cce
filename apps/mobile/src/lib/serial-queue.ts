// Runs asynchronous jobs one at a time, in the order in which they were asked for.

export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function serialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    // The caller gets the failure; the queue only needs to know that the job has ended.
    last = result.catch(() => undefined);
    return result;
  };
}
