import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { selectIsFleetPartial } from '../../../data/sync/selectors';
import { useAppSelector } from '../../../hooks/useStore';

export function NoMatchMessage({ query }: { query: string }): ReactElement {
  const isFleetPartial = useAppSelector(selectIsFleetPartial);
  return (
    <ListRow
      label={`No match for “${query}”`}
      detail={
        isFleetPartial
          ? 'Part of the fleet hasn’t been downloaded yet.'
          : 'Check the number, or try part of it.'
      }
    />
  );
}
