import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsFleetPartial } from '../../sync/selectors';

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
