import {
  type AssetFields,
  assetFieldsSchema,
  type AssetType,
  describeDuplicate,
  type EditableAssetField,
  type FieldErrors,
  getFieldErrors,
} from '@towboard/domain';

import type { IdentifierIndex } from '../../data/fleet/selectors';

export type AssetInput = Record<EditableAssetField, string> & { type: AssetType };

interface AssetValidation {
  /** Null when `errors` has any entry. */
  fields: AssetFields | null;
  errors: FieldErrors<EditableAssetField>;
}

/** Checks the field rules, and uniqueness against every asset but the one with `ownId`. */
export function validateAssetInput(
  input: AssetInput,
  index: IdentifierIndex,
  ownId?: string,
): AssetValidation {
  const { data, error } = assetFieldsSchema.safeParse(input);
  const errors = getFieldErrors(error);
  for (const field of ['number', 'mmsi'] as const) {
    const owner = index[field].get(input[field].trim().toUpperCase());
    if (owner && owner.id !== ownId) errors[field] ??= describeDuplicate(field, owner);
  }
  return { fields: data && Object.keys(errors).length === 0 ? data : null, errors };
}
