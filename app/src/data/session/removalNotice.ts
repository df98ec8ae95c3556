import type { Account } from '@towboard/domain';

import { formatQuantity } from '../../formatting';
import type { Services } from '../../services/types';
import type { QueueState } from '../queue/types';
import { readItem, writeItems } from '../storage/items';

export function describeRemoval({ changes }: QueueState): string {
  const unsentCount = [...changes.values()].filter(item => item.status !== 'accepted').length;
  const loss =
    unsentCount > 0 ? ` ${formatQuantity(unsentCount, 'change')} could not be sent.` : '';
  return `You’re no longer a member of your workspace.${loss}`;
}

function getNoticeKey({ user }: Account): string {
  return `sign-in-notice/${user.id}`;
}

/** Stores `notice` for the next time that the user of `account` signs in on this phone. */
export function saveSignInNotice(
  { storage }: Services,
  account: Account,
  notice: string,
): Promise<void> {
  return writeItems(storage, { [getNoticeKey(account)]: notice });
}

/** Returns the stored notice, and deletes it. */
export async function takeSignInNotice(
  { storage }: Services,
  account: Account,
): Promise<string | null> {
  const notice = await readItem(storage, getNoticeKey(account));
  if (notice !== null) await storage.removeMany([getNoticeKey(account)]);
  return notice;
}
