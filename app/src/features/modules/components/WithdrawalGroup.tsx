import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../navigation/hooks';
import type { WithdrawalStatus } from '../selectors';

const EXPLANATIONS: Record<WithdrawalStatus, string> = {
  waiting: 'Your withdrawal goes out when there’s a signal.',
  needs_attention: 'Retry your withdrawal on the Sync screen.',
};

export function WithdrawalGroup({ status }: { status: WithdrawalStatus }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup header="Your withdrawal">
      <ListRow
        label="Not confirmed yet"
        detail={`The vendor may still have the request and its contacts. ${EXPLANATIONS[status]}`}
      />
      {status === 'needs_attention' && (
        <ListRow label="Open Sync" hasChevron onPress={() => navigation.navigate('Sync')} />
      )}
    </ListGroup>
  );
}
