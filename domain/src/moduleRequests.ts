import { z } from 'zod';

import { MODULE_CATALOG, type ModuleId } from './modules';
import type { Timestamp } from './time';
import { createTextSchema, idSchema } from './validation';

/** An open request, as every member sees it. Only the vendor sees its contact detail. */
export interface ModuleInterest {
  id: string;
  module: ModuleId;
  created_at: Timestamp;
}

/** The longest valid email address. */
const MAX_CONTACT_LENGTH = 254;
const MIN_PHONE_DIGIT_COUNT = 7;
const PHONE_NUMBER = /^\(?\+?[\d ()./-]+([,;]? ?(x|ext[.=]?|#) ?\d+)?$/i;

/** Removes what address books and web pages add to a copied phone number or email address. */
export function normalizeContact(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Format}/gu, '')
    .replace(/[\p{Dash_Punctuation}\u2212]/gu, '-')
    .replace(/^\s*(tel|mailto):(\/\/)?/i, '')
    .replace(/(\s|%20)+/g, ' ')
    .trim();
}

function isEmailOrPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  if (PHONE_NUMBER.test(text)) return digitCount >= MIN_PHONE_DIGIT_COUNT;
  return z.email().safeParse(text).success;
}

const moduleIdSchema = z.enum(MODULE_CATALOG.map(({ id }) => id));

export const moduleInterestSchema = z.object({
  id: idSchema,
  module: moduleIdSchema,
  contact_info: createTextSchema(MAX_CONTACT_LENGTH).nullish(),
});

/** The form also catches a mistyped contact, while the user can still correct it. */
export const moduleRequestFormSchema = z.object({
  moduleIds: z.array(moduleIdSchema).min(1, 'Choose at least one module'),
  contactInfo: z
    .string()
    .transform(normalizeContact)
    .pipe(
      createTextSchema(MAX_CONTACT_LENGTH).refine(
        text => text === '' || isEmailOrPhoneNumber(text),
        'Enter an email address or a phone number, or leave this empty',
      ),
    ),
});

/** With `id`, it applies only while that request is open, so a replay cannot close a newer one. */
export const moduleWithdrawalSchema = z.object({
  module: moduleIdSchema,
  id: idSchema.optional(),
});

export type ModuleRequest = z.infer<typeof moduleInterestSchema>;
export type ModuleWithdrawal = z.infer<typeof moduleWithdrawalSchema>;
