/** Runs one sync at a time. Requests that arrive during a run share one further run. */
export class SyncRunner {
  private completion: Promise<void> | null = null;
  private abortController: AbortController | null = null;
  private isRunRequested = false;

  /** Resolves when a run that started after this call has ended. */
  requestRun(runSync: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.isRunRequested = true;
    this.completion ??= this.runWhileRequested(runSync);
    return this.completion;
  }

  /** Aborts the request in flight, and resolves when no sync is running. */
  async abortRun(): Promise<void> {
    this.isRunRequested = false;
    this.abortController?.abort();
    await this.completion;
  }

  private async runWhileRequested(runSync: (signal: AbortSignal) => Promise<void>): Promise<void> {
    try {
      while (this.isRunRequested) {
        this.isRunRequested = false;
        this.abortController = new AbortController();
        await runSync(this.abortController.signal);
      }
    } finally {
      this.completion = null;
    }
  }
}
