import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves early, and without an error, when `signal` aborts. */
export async function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  await sleep(durationMs, undefined, { signal }).catch(() => undefined);
}
