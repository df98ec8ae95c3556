type Run = (signal: AbortSignal) => Promise<void>;

/** Runs one sync at a time. Requests that arrive during a run share one further run. */
export class SyncRunner {
  private completion: Promise<void> | null = null;
  private abortController: AbortController | null = null;
  private nextRun: Run | null = null;
  private isWaiting = false;
  private canWait = true;

  get isIdle(): boolean {
    return this.completion === null;
  }

  /** Resolves when a run that started after this call has ended. */
  requestRun(run: Run): Promise<void> {
    this.nextRun = run;
    this.abortWait();
    this.completion ??= this.runWhileRequested();
    return this.completion;
  }

  /** Marks `request` as held by the server, so that a requested run aborts the current one. */
  async trackWait<Reply>(request: Promise<Reply>): Promise<Reply> {
    this.isWaiting = true;
    if (!this.canWait) this.abortWait();
    try {
      return await request;
    } finally {
      this.isWaiting = false;
    }
  }

  /** Aborts the current run if it waits on the server, or as soon as it starts to. */
  abortWait(): void {
    this.canWait = false;
    if (this.isWaiting) this.abortController?.abort();
  }

  /** Aborts the request in flight, and resolves when no sync is running. */
  async abortRun(): Promise<void> {
    this.nextRun = null;
    this.abortController?.abort();
    await this.completion;
  }

  private async runWhileRequested(): Promise<void> {
    try {
      while (this.nextRun) {
        const run = this.nextRun;
        this.nextRun = null;
        this.canWait = true;
        this.abortController = new AbortController();
        await run(this.abortController.signal);
      }
    } finally {
      this.completion = null;
    }
  }
}
