import type { ReactElement } from 'react';

import type { PlatformModule } from '@towboard/domain';

import { StatusLabel, type StatusStyle } from '../../../components/StatusLabel';
import { useAppSelector } from '../../../hooks/useStore';
import {
  type OpenModuleRequest,
  selectModuleRequests,
  selectWithdrawalStatuses,
  type WithdrawalStatus,
} from '../selectors';

const REQUEST_STYLES: Record<OpenModuleRequest['status'], StatusStyle> = {
  accepted: { label: 'Requested', icon: 'email-check-outline', color: 'primary' },
  waiting: { label: 'Waiting to send', icon: 'cloud-upload-outline', color: 'secondaryText' },
  needs_attention: { label: 'Needs attention', icon: 'alert-circle', color: 'error' },
};

const WITHDRAWAL_STYLES: Record<WithdrawalStatus, StatusStyle> = {
  waiting: { ...REQUEST_STYLES.waiting, label: 'Withdrawal waiting to send' },
  needs_attention: { ...REQUEST_STYLES.needs_attention, label: 'Withdrawal needs attention' },
};

/** Renders nothing for a desktop module that nobody has asked about. */
export function ModuleStatusLabel({
  platformModule,
}: {
  platformModule: PlatformModule;
}): ReactElement | null {
  const status = useAppSelector(
    state => selectModuleRequests(state).get(platformModule.id)?.status,
  );
  const withdrawalStatus = useAppSelector(state =>
    selectWithdrawalStatuses(state).get(platformModule.id),
  );
  if (platformModule.availability === 'app') {
    return <StatusLabel label="Included" icon="check-circle" color="primary" />;
  }
  if (status) return <StatusLabel {...REQUEST_STYLES[status]} />;
  return withdrawalStatus ? <StatusLabel {...WITHDRAWAL_STYLES[withdrawalStatus]} /> : null;
}
