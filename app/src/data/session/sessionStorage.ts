import type { Account } from '@towboard/domain';

import type { Services } from '../../services/types';
import { readItem, retryRead, writeItems } from '../storage/items';
import type { Session } from './slice';

const ACCOUNT_KEY = 'account';

export function saveAccount({ storage }: Services, account: Account): Promise<void> {
  return writeItems(storage, { [ACCOUNT_KEY]: JSON.stringify(account) });
}

/** Clears the token first, so that a crash never pairs it with another user's account and queue. */
export async function saveSession(services: Services, { account, token }: Session): Promise<void> {
  await services.secretStore.deleteSecret('session');
  await saveAccount(services, account);
  await services.secretStore.setSecret('session', token);
}

export async function loadSession({ storage, secretStore }: Services): Promise<Session | null> {
  const accountText = await readItem(storage, ACCOUNT_KEY);
  if (accountText === null) {
    // An iOS keychain entry outlives a reinstall.
    await secretStore.deleteSecret('session');
    return null;
  }
  const token = await retryRead(() => secretStore.getSecret('session'));
  return token === null ? null : { account: JSON.parse(accountText), token };
}

export async function clearSession({ storage, secretStore }: Services): Promise<void> {
  await Promise.all([secretStore.deleteSecret('session'), storage.removeMany([ACCOUNT_KEY])]);
}
