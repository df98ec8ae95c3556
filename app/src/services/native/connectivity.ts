import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '@towboard/domain';

import type { Connectivity } from '../types';

const PROBE_TIMEOUT_MS = 30 * SECOND_MS;
const OFFLINE_PROBE_INTERVAL_MS = 15 * SECOND_MS;
// A failed request triggers a probe of its own, so a long interval delays nothing.
const ONLINE_PROBE_INTERVAL_MS = 5 * MINUTE_MS;

const healthReplySchema = z.object({ status: z.literal('ok') });

/** Reads the body, because a captive portal also answers 200. */
async function isHealthReply(response: Response): Promise<boolean> {
  const body: unknown = await response.json().catch(() => null);
  return response.ok && healthReplySchema.safeParse(body).success;
}

export function createConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | null = null;
  let networkType: string | null = null;

  function setIsOnline(value: boolean): void {
    if (value === isOnline) return;
    isOnline = value;
    for (const listener of listeners) listener(value);
  }

  // NetInfo resets isInternetReachable on every refresh, and on Android it copies the system's
  // value. So only a new network or a health reply ends an offline period.
  function handleState(state: NetInfoState): void {
    if (state.isConnected === false || state.isInternetReachable === false) setIsOnline(false);
    else if (state.type !== networkType) setIsOnline(true);
    networkType = state.type;
  }

  // Without this configuration, the first subscription would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityShouldRun: () => apiUrl !== '',
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
    async reachabilityTest(response) {
      const isReachable = await isHealthReply(response);
      setIsOnline(isReachable);
      return isReachable;
    },
  });
  NetInfo.addEventListener(handleState);

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (isOnline !== null) listener(isOnline);
      return () => listeners.delete(listener);
    },

    checkReachability() {
      void NetInfo.refresh();
    },
  };
}
