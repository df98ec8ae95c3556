import type { ReactElement } from 'react';

import type { PlatformModule } from '@towboard/domain';

import { StatusLabel, type StatusStyle } from '../../../components/StatusLabel';
import { useAppSelector } from '../../../hooks/useStore';
import { type OpenModuleRequest, selectModuleRequests } from '../selectors';

const REQUEST_STYLES: Record<OpenModuleRequest['status'], StatusStyle> = {
  accepted: { label: 'Requested', icon: 'email-check-outline', color: 'primary' },
  waiting: { label: 'Waiting to send', icon: 'cloud-upload-outline', color: 'secondaryText' },
  needs_attention: { label: 'Not sent', icon: 'alert-circle', color: 'error' },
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
  if (platformModule.availability === 'app') {
    return <StatusLabel label="Included" icon="check-circle" color="primary" />;
  }
  return status ? <StatusLabel {...REQUEST_STYLES[status]} /> : null;
}
