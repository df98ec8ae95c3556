import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../navigation/hooks';

export function HistoryRow({ assetId }: { assetId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      tile={{ icon: 'history', tint: 'slate' }}
      label="History"
      hasChevron
      onPress={() => navigation.push('History', { assetId })}
    />
  );
}
