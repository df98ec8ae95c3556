import { type ReactElement, useMemo, useState } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { FIELD_LABELS } from '../fieldLabels';
import { assignColumn } from '../plan/importPlan';
import type { ImportOptions } from '../plan/types';
import { IMPORT_FIELDS, type ImportField } from '../sheet/columns';
import { summarizeColumns } from '../sheet/columnSummaries';
import type { Sheet } from '../sheet/readSheet';
import { ColumnSheet } from './ColumnSheet';

const ALWAYS_LISTED_FIELDS: ImportField[] = ['number', 'mmsi'];

interface Props {
  sheet: Sheet;
  options: ImportOptions;
  hasYearLastDates: boolean;
  onChange: (options: ImportOptions) => void;
}

export function ColumnsGroup({ sheet, options, hasYearLastDates, onChange }: Props): ReactElement {
  const { columns, isDayFirst } = options;
  const summaries = useMemo(() => summarizeColumns(sheet), [sheet]);
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const listedFields = IMPORT_FIELDS.filter(
    field => isExpanded || columns[field] !== undefined || ALWAYS_LISTED_FIELDS.includes(field),
  );
  const unusedTitles = summaries
    .filter(({ index }) => !Object.values(columns).includes(index))
    .map(({ title }) => title);

  function selectColumn(field: ImportField, columnIndex: number | undefined): void {
    setEditedField(null);
    onChange(assignColumn(sheet, options, field, columnIndex));
  }

  return (
    <>
      <ListGroup
        header="Columns"
        footer={unusedTitles.length > 0 ? `Not used: ${unusedTitles.join(', ')}` : undefined}
      >
        {listedFields.map(field => (
          <ListRow
            key={field}
            label={FIELD_LABELS[field]}
            value={summaries.find(({ index }) => index === columns[field])?.title ?? 'No column'}
            hasChevron
            onPress={() => setEditedField(field)}
          />
        ))}
        {hasYearLastDates && (
          <ListRow
            label="Dates start with the day"
            detail={`1/2/2026 is read as ${isDayFirst ? 'February 1' : 'January 2'}.`}
            selection={{ role: 'checkbox', isChecked: isDayFirst }}
            onPress={() => onChange({ ...options, isDayFirst: !isDayFirst })}
          />
        )}
        {listedFields.length < IMPORT_FIELDS.length && (
          <ListRow
            label="Show all fields"
            labelVariant="strong"
            labelColor="primary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {editedField && (
        <ColumnSheet
          field={editedField}
          columns={summaries}
          selectedIndex={columns[editedField]}
          onSelect={columnIndex => selectColumn(editedField, columnIndex)}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
