import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { selectNow } from '../../../data/clock/slice';
import { formatTime } from '../../../formatting';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import type { OpenModuleRequest } from '../selectors';
import { withdrawModuleRequest } from '../thunks';

const EXPLANATIONS: Record<OpenModuleRequest['status'], string> = {
  accepted: 'The vendor has your company’s request.',
  waiting: 'It’s on this phone, and goes out when there’s a signal.',
  needs_attention: 'It may not have reached the vendor. Retry it on the Sync screen.',
};

export function OpenRequestGroup({ request }: { request: OpenModuleRequest }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const nowMs = useAppSelector(selectNow);
  const [isConfirming, setIsConfirming] = useState(false);
  const verb = request.status === 'accepted' ? 'Requested' : 'Saved';

  return (
    <>
      <ListGroup header="Your company’s request">
        <ListRow
          label={`${verb} ${formatTime(request.created_at, nowMs)}`}
          detail={EXPLANATIONS[request.status]}
        />
        {request.status === 'needs_attention' && (
          <ListRow label="Open Sync" hasChevron onPress={() => navigation.navigate('Sync')} />
        )}
        <ListRow
          label="Withdraw request"
          labelColor="error"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Withdraw this request?"
          message="Once this is sent, the request is withdrawn for your whole company, and every contact given with it is deleted."
          confirmLabel="Withdraw"
          isDestructive
          onConfirm={() => dispatch(withdrawModuleRequest(request))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
