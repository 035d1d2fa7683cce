// Runs one kind of network work until there is none left, and tries again later when it fails.

export interface LaneOptions {
  /** Does one round trip, and says whether more remains. */
  step(): Promise<boolean>;
  /** The waits after each failure in a row. The last repeats without end. */
  retryDelays: readonly number[];
  /** How long to rest before running again unasked, if it should. */
  restDelay?(): number;
  onEnd(error: unknown): void;
}

export class Lane {
  failures = 0;
  private running: Promise<void> | undefined;
  private isWanted = false;
  private isStopped = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly options: LaneOptions;

  constructor(options: LaneOptions) {
    this.options = options;
  }

  /** Runs now, whatever the backoff. Resolves when the work is done or has failed. */
  run(): Promise<void> {
    this.isWanted = true;
    return (this.running ??= this.work());
  }

  /** Runs after a pause, unless a run is already planned. */
  runSoon(delay: number): void {
    if (this.timer === undefined && !this.isStopped) this.plan(delay);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.running;
  }

  private async work(): Promise<void> {
    const { step, retryDelays, restDelay, onEnd } = this.options;
    let failure: unknown;
    this.plan(undefined);
    // Lets `run` note this promise before the loop can end.
    await Promise.resolve();
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      try {
        if (await step()) this.isWanted = true;
        this.failures = 0;
        failure = undefined;
      } catch (error) {
        this.failures += 1;
        failure = error;
      }
    }
    this.running = undefined;
    if (this.isStopped) return;
    if (failure) this.plan(retryDelays[Math.min(this.failures, retryDelays.length) - 1]);
    else if (restDelay) this.plan(restDelay());
    onEnd(failure);
  }

  private plan(delay: number | undefined): void {
    clearTimeout(this.timer);
    this.timer = delay === undefined ? undefined : setTimeout(() => void this.run(), delay);
  }
}
