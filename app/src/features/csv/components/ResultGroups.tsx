import type { ReactElement } from 'react';

import { type FacilityFields, getAssetLabel } from '@towboard/domain';

import { ListRow } from '../../../components/ListRow';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { selectNow } from '../../../data/clock/slice';
import { describeRiverPosition } from '../../../data/fleet/geography';
import { formatTime, joinDetails } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { ASSET_TILES, FACILITY_TILE } from '../../fleet/appearance';
import type { AssetRowPlan, ImportPlan } from '../plan/types';

function PlannedRow({ row }: { row: AssetRowPlan }): ReactElement {
  const { record, asset, move } = row;
  const nowMs = useAppSelector(selectNow);
  const placement = move?.type === 'placement' ? move : undefined;
  const coordinate = useAppSelector(
    state => placement && describeRiverPosition(state, placement.coordinate),
  );
  const { sourceNumber } = record;
  return (
    <ListRow
      tile={ASSET_TILES[asset.type]}
      label={asset.number}
      labelVariant="number"
      detail={joinDetails([
        asset.name,
        move?.type === 'assignment' && `With ${getAssetLabel(move.vessel)}`,
        coordinate,
        placement?.occurredAt && `since ${formatTime(placement.occurredAt, nowMs)}`,
        sourceNumber && sourceNumber !== asset.number && `Converted from “${sourceNumber}”`,
      ])}
    />
  );
}

function renderRow(row: AssetRowPlan): ReactElement {
  return <PlannedRow key={row.asset.id} row={row} />;
}

function NewFacilityRow({ facility }: { facility: FacilityFields }): ReactElement {
  const coordinate = useAppSelector(state => describeRiverPosition(state, facility));
  return <ListRow tile={FACILITY_TILE} label={facility.name} detail={coordinate} />;
}

export function ResultGroups({ plan }: { plan: ImportPlan }): ReactElement {
  return (
    <>
      <PagedListGroup
        header="To be added"
        items={plan.rows.filter(row => !row.original && !row.holdReason)}
        renderItem={renderRow}
      />
      <PagedListGroup
        header="To be given a position"
        items={plan.rows.filter(row => row.original && row.move)}
        renderItem={renderRow}
      />
      <PagedListGroup
        header="Locations to be added"
        items={plan.newFacilities}
        renderItem={facility => <NewFacilityRow key={facility.name} facility={facility} />}
      />
      <PagedListGroup
        header="In the fleet, but not in this file"
        footer="An import deletes nothing."
        items={plan.absentAssets}
        renderItem={asset => (
          <ListRow
            key={asset.id}
            label={asset.number}
            labelVariant="number"
            detail={asset.name ?? undefined}
          />
        )}
      />
    </>
  );
}
