import type { Account } from '@towboard/domain';

import type { Services } from '../../services/types';
import { readItem, writeItems } from '../storage/items';
import type { Session } from './slice';

const ACCOUNT_KEY = 'account';

export function saveAccount({ storage }: Services, account: Account): Promise<void> {
  return writeItems(storage, { [ACCOUNT_KEY]: JSON.stringify(account) });
}

/** Clears the token first, so that a crash never pairs it with another user's account and queue. */
export async function saveSession(services: Services, { account, token }: Session): Promise<void> {
  await services.tokenStore.clearToken();
  await saveAccount(services, account);
  await services.tokenStore.setToken(token);
}

export async function loadSession({ storage, tokenStore }: Services): Promise<Session | null> {
  const accountText = await readItem(storage, ACCOUNT_KEY);
  if (accountText === null) {
    // An iOS keychain entry outlives a reinstall.
    await tokenStore.clearToken();
    return null;
  }
  const token = await tokenStore.getToken();
  return token === null ? null : { account: JSON.parse(accountText), token };
}

export async function clearSession({ storage, tokenStore }: Services): Promise<void> {
  await Promise.all([tokenStore.clearToken(), storage.removeMany([ACCOUNT_KEY])]);
}
