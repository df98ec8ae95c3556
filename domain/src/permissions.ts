export const ROLES = ['admin', 'dispatcher', 'crew'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  moveBarges: ['admin', 'dispatcher', 'crew'],
  voidAnyMove: ['admin', 'dispatcher'],
  editAssets: ['admin', 'dispatcher'],
  deleteAssets: ['admin'],
  editFacilities: ['admin', 'dispatcher'],
  deleteFacilities: ['admin'],
  manageMembers: ['admin'],
  editWorkspace: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
