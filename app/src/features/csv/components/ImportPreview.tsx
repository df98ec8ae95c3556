import type { ReactElement } from 'react';

import { formatCount } from '@towboard/domain';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { joinDetails } from '../../../formatting';
import { ASSET_TILES } from '../../fleet/appearance';
import type { ImportPlan } from '../importPlan';

const MAX_QUOTED_LENGTH = 40;

export function ImportPreview({ plan }: { plan: ImportPlan }): ReactElement {
  const { newRows, existingRows, problemRows } = plan;
  return (
    <>
      <ListGroup
        footer={
          newRows.length > 0
            ? 'Nothing is saved until you tap Import.'
            : 'This file has nothing new to import.'
        }
      >
        <ListRow label="New" value={formatCount(newRows.length)} />
        <ListRow label="Already in the fleet" value={formatCount(existingRows.length)} />
        <ListRow
          label="Problems"
          labelColor={problemRows.length > 0 ? 'error' : 'text'}
          value={formatCount(problemRows.length)}
        />
      </ListGroup>
      <PagedListGroup
        header="Rows with problems"
        footer="These rows are skipped. Correct them and import the file again."
        items={problemRows}
        renderItem={row => (
          <ListRow
            key={row.rowNumber}
            label={joinDetails([
              `Row ${row.rowNumber}`,
              row.sourceNumber.slice(0, MAX_QUOTED_LENGTH),
            ])}
            labelColor="error"
            detail={row.message}
          />
        )}
      />
      <PagedListGroup
        header="To be added"
        items={newRows}
        renderItem={({ rowNumber, sourceNumber, fields }) => (
          <ListRow
            key={rowNumber}
            tile={ASSET_TILES[fields.type]}
            label={fields.number}
            labelVariant="number"
            detail={joinDetails([
              fields.name,
              sourceNumber !== fields.number && `Converted from “${sourceNumber}”`,
            ])}
          />
        )}
      />
      <PagedListGroup
        header="Left as they are"
        items={existingRows}
        renderItem={row => (
          <ListRow
            key={row.rowNumber}
            label={row.number}
            labelVariant="number"
            value={`Row ${row.rowNumber}`}
          />
        )}
      />
    </>
  );
}
