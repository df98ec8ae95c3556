import type { ReactElement } from 'react';

import { formatCount } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { selectNow } from '../../../data/clock/slice';
import { selectWaitingChanges } from '../../../data/queue/selectors';
import { selectSyncSummary } from '../../../data/sync/selectors';
import { runManualSync } from '../../../data/sync/thunks';
import { capitalizeText, formatQuantity, formatTime, joinDetails } from '../../../formatting';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { NeedsAttentionGroup } from '../components/NeedsAttentionGroup';
import { NoticeGroup } from '../components/NoticeGroup';
import { SyncBanner } from '../components/SyncBanner';

export function SyncScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNow);
  const summary = useAppSelector(selectSyncSummary);
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  const lastSyncedAt = useAppSelector(state => state.cache.lastSyncedAt);
  const waitingChanges = useAppSelector(selectWaitingChanges);

  return (
    <ScreenLayout header={<StackHeader title="Sync" />}>
      <SyncBanner />
      <ListGroup footer="Towboard syncs by itself while it’s open, and in the background when the phone allows. Changes are kept on this phone until they are sent.">
        <ListRow label="Status" value={summary} />
        <ListRow
          label="Last sync"
          value={lastSyncedAt ? capitalizeText(formatTime(lastSyncedAt, nowMs)) : 'Never'}
        />
        <ListRow
          label="Sync now"
          labelVariant="strong"
          labelColor="primary"
          value={isSyncing ? 'Syncing…' : undefined}
          onPress={() => dispatch(runManualSync())}
        />
      </ListGroup>
      <NeedsAttentionGroup />
      <NoticeGroup />
      <PagedListGroup
        header={`Waiting to be sent (${formatCount(waitingChanges.length)})`}
        items={waitingChanges}
        renderItem={({ change, attempts }) => (
          <ListRow
            key={change.id}
            label={change.description}
            detail={joinDetails([
              capitalizeText(formatTime(change.created_at, nowMs)),
              attempts > 0 && formatQuantity(attempts, 'failed attempt'),
            ])}
          />
        )}
      />
    </ScreenLayout>
  );
}
