import type { Permission } from '@towboard/domain';

import { selectHasPermission } from '../features/auth/selectors';
import { useAppSelector } from '../redux/hooks';

export function usePermission(permission: Permission): boolean {
  return useAppSelector(state => selectHasPermission(state, permission));
}
