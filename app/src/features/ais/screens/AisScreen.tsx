import type { ReactElement } from 'react';

import { formatCount } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { selectNow } from '../../../data/clock/slice';
import { selectStaleMinutes } from '../../../data/fleet/selectors';
import { capitalizeText, formatAge, formatTime } from '../../../formatting';
import { usePermission } from '../../../hooks/usePermission';
import { useAppSelector } from '../../../hooks/useStore';
import { ASSET_TILES } from '../../fleet/appearance';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { ReceiverGroup } from '../components/ReceiverGroup';
import { selectAisSummary } from '../selectors';

export function AisScreen(): ReactElement {
  const canMakeToken = usePermission('editWorkspace');
  const { vesselCount, reportingCount, lastReportedAt } = useAppSelector(selectAisSummary);
  const nowMs = useAppSelector(selectNow);
  const staleMinutes = useAppSelector(selectStaleMinutes);
  return (
    <ScreenLayout header={<StackHeader title="AIS" />}>
      <SyncBanner />
      <ListGroup
        footer={`A vessel is reporting if this phone has a position from the last ${staleMinutes} minutes.`}
      >
        <ListRow
          tile={ASSET_TILES.vessel}
          label="Vessels reporting"
          value={`${formatCount(reportingCount)} of ${formatCount(vesselCount)}`}
        />
        <ListRow
          tile={{ icon: 'radio-tower', tint: 'slate' }}
          label="Last report"
          detail={lastReportedAt && capitalizeText(formatTime(lastReportedAt, nowMs))}
          value={lastReportedAt ? formatAge(lastReportedAt, nowMs) : 'None yet'}
        />
      </ListGroup>
      {canMakeToken && <ReceiverGroup />}
    </ScreenLayout>
  );
}
