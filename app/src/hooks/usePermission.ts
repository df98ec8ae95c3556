import type { Permission } from '@towboard/domain';

import { selectHasPermission } from '../data/session/selectors';
import { useAppSelector } from './useStore';

export function usePermission(permission: Permission): boolean {
  return useAppSelector(state => selectHasPermission(state, permission));
}
