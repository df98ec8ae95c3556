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

/** Stores `notice` for the user of `account`, to show at a later sign-in or app start. */
export function saveSignInNotice(
  { storage }: Services,
  account: Account,
  notice: string,
): Promise<void> {
  return writeItems(storage, { [getNoticeKey(account)]: notice });
}

export function loadSignInNotice({ storage }: Services, account: Account): Promise<string | null> {
  return readItem(storage, getNoticeKey(account));
}

export function deleteSignInNotice({ storage }: Services, account: Account): Promise<void> {
  return storage.removeMany([getNoticeKey(account)]);
}
