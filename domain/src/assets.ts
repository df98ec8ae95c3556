import { z } from 'zod';

import type { Timestamp } from './time';
import { createTextSchema } from './validation';

export const ASSET_TYPES = ['barge', 'vessel'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

export const MAX_ASSET_COUNT = 50_000;
const MAX_NUMBER_LENGTH = 20;
const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 1000;

/**
 * Spaces and punctuation in upper-case text. The ranges stand for the letters of other scripts,
 * because Babel would expand `\p{L}` into hundreds of ranges for the phone.
 */
export const SEPARATOR_RUN = /[^A-Z0-9\u00C0-\u1FFF\u3040-\uD7FF\uFF10-\uFFDC]+/g;

export const editableAssetFieldsSchema = z.object({
  number: z
    .string()
    .trim()
    .min(1, 'Enter a number')
    .max(MAX_NUMBER_LENGTH, `Use at most ${MAX_NUMBER_LENGTH} characters`)
    .regex(/^[A-Za-z0-9-]*$/, 'Use only letters A–Z, digits and hyphens')
    .toUpperCase(),
  name: createTextSchema(MAX_NAME_LENGTH)
    .nullable()
    .transform(name => name || null)
    .optional(),
  mmsi: z
    .string()
    .trim()
    .regex(/^(\d{9})?$/, 'An MMSI has exactly 9 digits')
    .nullable()
    .transform(mmsi => mmsi || null)
    .optional(),
  notes: createTextSchema(MAX_NOTES_LENGTH)
    .nullable()
    .transform(notes => notes ?? '')
    .optional(),
});

type EditableAssetFields = z.infer<typeof editableAssetFieldsSchema>;
export type EditableAssetField = keyof EditableAssetFields;
export type AssetEdit = Partial<EditableAssetFields>;

export const EDITABLE_ASSET_FIELDS = editableAssetFieldsSchema.keyof().options;

export interface Asset extends EditableAssetFields {
  id: string;
  type: AssetType;
  notes: string;
  updated_at: Timestamp;
  deleted_at?: Timestamp | null;
}

/** A vessel must have an MMSI and a barge must not. Returns null when that holds. */
export function getMmsiError({ type, mmsi }: Pick<Asset, 'type' | 'mmsi'>): string | null {
  if (type === 'vessel' && !mmsi) return 'Enter the vessel’s 9-digit MMSI';
  if (type === 'barge' && mmsi) return 'Only a vessel has an MMSI';
  return null;
}

export const assetFieldsSchema = editableAssetFieldsSchema
  .extend({ type: z.enum(ASSET_TYPES, 'The type must be barge or vessel') })
  .superRefine((fields, context) => {
    const message = getMmsiError(fields);
    if (message) context.addIssue({ code: 'custom', path: ['mmsi'], message });
  });

export type AssetFields = z.infer<typeof assetFieldsSchema>;

export function buildAsset(fields: AssetFields & { id: string }, createdAt: Timestamp): Asset {
  return { ...fields, notes: fields.notes ?? '', updated_at: createdAt };
}

/** Turns a number as fleet lists print it, such as "M/G-T 11B", into a valid one: "M-G-T-11B". */
export function convertAssetNumber(text: string): string {
  const number = text.trim().toUpperCase();
  if (/^[A-Z0-9-]*$/.test(number)) return number;
  return number.replace(SEPARATOR_RUN, '-').replace(/^-|-$/g, '');
}

/** The number that a vessel without one takes from its name. */
export function deriveVesselNumber(name: string): string {
  const unaccentedName = name.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  return convertAssetNumber(unaccentedName).slice(0, MAX_NUMBER_LENGTH).replace(/-$/, '');
}

/** A vessel goes by its name, and a barge by its number. */
export function getAssetLabel({
  type,
  name,
  number,
}: Pick<Asset, 'type' | 'name' | 'number'>): string {
  return (type === 'vessel' && name) || number;
}

/** Pads each run of digits, so that keys in string order put B-9 before B-10. */
export function getNumberSortKey(number: string): string {
  return number.replace(/\d+/g, digits => digits.padStart(MAX_NUMBER_LENGTH, '0'));
}

export function describeDuplicate(
  field: 'number' | 'mmsi',
  owner: Pick<Asset, 'name' | 'number'>,
): string {
  return `${field === 'number' ? 'Number' : 'MMSI'} already used by ${owner.name ?? owner.number}`;
}
