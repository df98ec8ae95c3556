import type { ReactElement } from 'react';

import { formatCount } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { countImportActions, type ImportActions } from '../plan/importActions';
import type { ImportPlan } from '../plan/types';

interface Props {
  plan: ImportPlan;
  actions: ImportActions;
}

export function ImportSummary({ plan, actions }: Props): ReactElement {
  const { rows, problems, absentAssets } = plan;
  const { newAssets, newFacilities, moves } = actions;
  const vesselCount = newAssets.filter(asset => asset.type === 'vessel').length;
  const problemCount = problems.length + rows.filter(row => row.moveProblem).length;
  const optionalCounts = Object.entries({
    'New locations': newFacilities.length,
    'Barges given a tow or a position': moves.length,
    'Already in the fleet': rows.filter(row => row.original).length,
    Changed: rows.filter(row => row.edit).length,
    'Not in this file': absentAssets.length,
    'Rows to check': rows.filter(row => row.holdReason).length,
  }).filter(([, count]) => count > 0);

  return (
    <ListGroup
      footer={
        countImportActions(actions) > 0
          ? 'Nothing is saved until you tap Import.'
          : 'There is nothing new to import.'
      }
    >
      <ListRow label="New vessels" value={formatCount(vesselCount)} />
      <ListRow label="New barges" value={formatCount(newAssets.length - vesselCount)} />
      {optionalCounts.map(([label, count]) => (
        <ListRow key={label} label={label} value={formatCount(count)} />
      ))}
      <ListRow
        label="Problems"
        labelColor={problemCount > 0 ? 'error' : 'text'}
        value={formatCount(problemCount)}
      />
    </ListGroup>
  );
}
