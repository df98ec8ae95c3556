import type { ReactElement } from 'react';

import { EDITABLE_ASSET_FIELDS, formatCount, toggleItem } from '@towboard/domain';

import { ListRow } from '../../../components/ListRow';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { joinDetails } from '../../../formatting';
import { FIELD_LABELS } from '../fieldLabels';
import type { AssetRowPlan, ImportChoices, ImportPlan } from '../plan/types';

interface Props {
  plan: ImportPlan;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

export function HeldRowsGroup({ plan, choices, onChange }: Props): ReactElement {
  const { tickedRowNumbers } = choices;
  const heldRows = plan.rows.filter(row => row.holdReason);
  const areAllTicked = tickedRowNumbers.size === heldRows.length;

  function tickRows(rowNumbers: Iterable<number>): void {
    onChange({ ...choices, tickedRowNumbers: new Set(rowNumbers) });
  }

  return (
    <PagedListGroup
      header="Imported only if you tick them"
      firstRow={
        heldRows.length > 1 && (
          <ListRow
            label={`All ${formatCount(heldRows.length)} rows`}
            selection={{ role: 'checkbox', isChecked: areAllTicked }}
            onPress={() => tickRows(areAllTicked ? [] : heldRows.map(row => row.record.rowNumber))}
          />
        )
      }
      items={heldRows}
      renderItem={({ record: { rowNumber }, asset, holdReason }) => (
        <ListRow
          key={rowNumber}
          label={asset.number}
          labelVariant="number"
          detail={joinDetails([`Row ${rowNumber}`, holdReason])}
          selection={{ role: 'checkbox', isChecked: tickedRowNumbers.has(rowNumber) }}
          onPress={() => tickRows(toggleItem(tickedRowNumbers, rowNumber))}
        />
      )}
    />
  );
}

function describeEdit({ original, edit = {} }: AssetRowPlan): string {
  return EDITABLE_ASSET_FIELDS.filter(field => field in edit)
    .map(field => `${FIELD_LABELS[field]}: ${original?.[field] || 'none'} → ${edit[field]}`)
    .join('\n');
}

export function ChangedRowsGroup({ plan, choices, onChange }: Props): ReactElement {
  const { shouldApplyEdits } = choices;
  return (
    <PagedListGroup
      header="Different in this file"
      firstRow={
        <ListRow
          label="Apply these changes"
          selection={{ role: 'switch', isChecked: shouldApplyEdits }}
          onPress={() => onChange({ ...choices, shouldApplyEdits: !shouldApplyEdits })}
        />
      }
      items={plan.rows.filter(row => row.edit)}
      renderItem={row => (
        <ListRow
          key={row.asset.id}
          label={row.asset.number}
          labelVariant="number"
          detail={describeEdit(row)}
        />
      )}
    />
  );
}
