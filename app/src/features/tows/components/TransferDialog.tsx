import type { ReactElement } from 'react';

import { type Asset, groupByKey } from '@towboard/domain';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { FleetEntry } from '../../../data/fleet/entries';
import { formatQuantity } from '../../../formatting';

interface Props {
  barges: readonly FleetEntry[];
  vessel: Asset;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

function describePresentTows(barges: readonly FleetEntry[]): string {
  const towedBarges = barges.filter(barge => barge.towingVessel);
  const tows = groupByKey(towedBarges, barge => barge.towingVessel?.number);
  return Array.from(tows, ([vesselNumber, tow]) =>
    tow.length === 1
      ? `${tow[0].asset.number} is with ${vesselNumber}.`
      : `${formatQuantity(tow.length, 'barge')} are with ${vesselNumber}.`,
  ).join(' ');
}

/** Says which tows will lose barges, before it happens. */
export function TransferDialog({ barges, vessel, onConfirm, onClose }: Props): ReactElement {
  return (
    <ConfirmDialog
      title="Take from another tow?"
      message={describePresentTows(barges)}
      confirmLabel={`Move to ${vessel.number}`}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
