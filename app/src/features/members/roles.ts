import type { Role } from '@towboard/domain';

import type { Tile } from '../../components/IconTile';

export const ROLE_DESCRIPTIONS: Record<Role, { tile: Tile; inviteLabel: string; summary: string }> =
  {
    admin: {
      tile: { icon: 'shield-account', tint: 'purple' },
      inviteLabel: 'Invite an admin',
      summary: 'Manages the fleet and its members',
    },
    dispatcher: {
      tile: { icon: 'headset', tint: 'blue' },
      inviteLabel: 'Invite a dispatcher',
      summary: 'Adds and edits assets, and assigns tows',
    },
    crew: {
      tile: { icon: 'account-hard-hat', tint: 'teal' },
      inviteLabel: 'Invite crew',
      summary: 'Sees the fleet and assigns tows',
    },
  };
