import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SheetHeader, SheetScrollView, TallSheet } from '../../../components/Sheet';
import { joinDetails } from '../../../formatting';
import { FIELD_LABELS } from '../fieldLabels';
import type { ImportField } from '../sheet/columns';
import type { ColumnSummary } from '../sheet/columnSummaries';

interface Props {
  field: ImportField;
  columns: readonly ColumnSummary[];
  selectedIndex: number | undefined;
  onSelect: (columnIndex: number | undefined) => void;
  onClose: () => void;
}

export function ColumnSheet({
  field,
  columns,
  selectedIndex,
  onSelect,
  onClose,
}: Props): ReactElement {
  return (
    <TallSheet onClose={onClose}>
      <SheetHeader title={`Column for “${FIELD_LABELS[field]}”`} onClose={onClose} />
      <SheetScrollView>
        <ListGroup>
          <ListRow
            label="No column"
            selection={{ role: 'radio', isChecked: selectedIndex === undefined }}
            onPress={() => onSelect(undefined)}
          />
          {columns.map(({ index, title, examples }) => (
            <ListRow
              key={index}
              label={title}
              detail={joinDetails(examples)}
              selection={{ role: 'radio', isChecked: selectedIndex === index }}
              onPress={() => onSelect(index)}
            />
          ))}
        </ListGroup>
      </SheetScrollView>
    </TallSheet>
  );
}
