import type { ReactElement } from 'react';

import { type Chip, ChipBar } from '../../../components/ChipBar';
import { SORT_FIELDS, type SortField, type SortOrder } from '../selectors';

const FIELD_LABELS: Record<SortField, string> = {
  number: 'Number',
  type: 'Type',
  freshness: 'Freshness',
  lastUpdate: 'Updated',
};

interface Props {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

/** A second tap on the selected field reverses the order. */
export function SortBar({ order, onChange }: Props): ReactElement {
  const chips = SORT_FIELDS.map((field): Chip => {
    const isSelected = field === order.field;
    const isReversed = isSelected && order.isReversed;
    const arrow = isReversed ? 'arrow-up' : 'arrow-down';
    return {
      label: FIELD_LABELS[field],
      accessibilityLabel: `Sort by ${FIELD_LABELS[field].toLowerCase()}${isReversed ? ', reversed' : ''}`,
      icon: isSelected ? arrow : undefined,
      isSelected,
      onPress: () => onChange({ field, isReversed: isSelected && !isReversed }),
    };
  });
  return <ChipBar chips={chips} />;
}
