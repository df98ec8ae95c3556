import dayjs from 'dayjs';

import type { Invite } from '@towboard/domain';

export function formatInviteCode({ code }: Invite): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function formatInviteExpiry({ expires_at }: Invite): string {
  return `until ${dayjs(expires_at).format('MMM D')}`;
}
