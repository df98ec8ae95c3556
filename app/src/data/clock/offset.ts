import { clampNumber } from '@towboard/domain';

/**
 * The server read `serverTimeMs` between the device times `sentAtMs` and `receivedAtMs`. Returns
 * the offset nearest to `offsetMs` that agrees with that, so latency never shifts a correct clock.
 */
export function correctClockOffset(
  offsetMs: number,
  serverTimeMs: number,
  sentAtMs: number,
  receivedAtMs: number,
): number {
  return clampNumber(offsetMs, serverTimeMs - receivedAtMs, serverTimeMs - sentAtMs);
}
