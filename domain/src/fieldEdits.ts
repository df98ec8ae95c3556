import { APPLIED, type Outcome, SUPERSEDED } from './fleetState';
import type { Timestamp } from './time';

export interface FieldTimes<Field extends string> {
  created_at: Timestamp;
  updated_at: Timestamp;
  /** When each field was last written. A field that is absent here dates from `created_at`. */
  field_times: Partial<Record<Field, Timestamp>>;
}

/**
 * Last write wins for each field, so an edit never erases a concurrent edit of another field.
 * `updated` is only valid when `outcome` is not a refusal.
 */
export function mergeFieldEdit<Field extends string, Row extends FieldTimes<Field>>(
  row: Row,
  fields: readonly Field[],
  edit: Partial<Record<Field, unknown>>,
  editedAt: Timestamp,
): { updated: Row; outcome: Outcome } {
  const updated = { ...row, field_times: { ...row.field_times } };
  const editedFields = fields.filter(field => edit[field] !== undefined);
  const supersededFields: Field[] = [];
  for (const field of editedFields) {
    if (editedAt < (row.field_times[field] ?? row.created_at)) {
      supersededFields.push(field);
    } else {
      Object.assign(updated, { [field]: edit[field] });
      Object.assign(updated.field_times, { [field]: editedAt });
    }
  }
  if (editedAt > row.updated_at) updated.updated_at = editedAt;
  return { updated, outcome: getEditOutcome(editedFields, supersededFields) };
}

function getEditOutcome(editedFields: string[], supersededFields: string[]): Outcome {
  if (editedFields.length === 0) return { code: 'invalid', message: 'payload: No field to change' };
  if (supersededFields.length === editedFields.length) return SUPERSEDED;
  return supersededFields.length > 0 ? { superseded_fields: supersededFields } : APPLIED;
}
