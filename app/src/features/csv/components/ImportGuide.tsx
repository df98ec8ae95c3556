import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ASSET_TILES, FACILITY_TILE } from '../../fleet/appearance';
import { MAX_TEXT_MEGABYTES, MAX_WORKBOOK_MEGABYTES } from '../sheet/readSheet';

export function ImportGuide(): ReactElement {
  return (
    <ListGroup
      header="What the sheet can hold"
      footer={`Use an Excel workbook (.xlsx) of up to ${MAX_WORKBOOK_MEGABYTES} MB, or a CSV file of up to ${MAX_TEXT_MEGABYTES} MB. You’ll check the columns and see a preview before anything is saved.`}
    >
      <ListRow
        tile={ASSET_TILES.barge}
        label="Barges"
        detail="A number, in one column or two. “CBC 212” becomes CBC‑212."
      />
      <ListRow
        tile={ASSET_TILES.vessel}
        label="Vessels"
        detail="An MMSI, and a name or a number."
      />
      <ListRow
        tile={FACILITY_TILE}
        label="Where each barge is"
        detail="Optional: the vessel that tows it, coordinates, a river and mile, or a location."
      />
    </ListGroup>
  );
}
