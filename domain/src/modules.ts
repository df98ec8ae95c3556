import { z } from 'zod';

import type { Timestamp } from './time';
import { createTextSchema, idSchema } from './validation';

/**
 * The platform's modules. The app's page, the server's validation and the vendor's report all read
 * this list. `icon` is a Material Design icon name, and `tint` a tile colour of the app's theme.
 */
export const MODULE_CATALOG = [
  {
    id: 'barge_management',
    name: 'Barge management',
    summary: 'Day-to-day barge operations',
    availability: 'desktop',
    icon: 'view-grid',
    tint: 'blue',
  },
  {
    id: 'billing',
    name: 'Billing',
    summary: 'Charging customers for work',
    availability: 'desktop',
    icon: 'receipt-text',
    tint: 'teal',
  },
  {
    id: 'compliance',
    name: 'Compliance',
    summary: 'Rules and regulations',
    availability: 'desktop',
    icon: 'shield-check',
    tint: 'indigo',
  },
  {
    id: 'creator',
    name: 'Creator',
    summary: 'Creating in the desktop product',
    availability: 'desktop',
    icon: 'pencil-ruler',
    tint: 'purple',
  },
  {
    id: 'crewing',
    name: 'Crewing',
    summary: 'The people who work the boats',
    availability: 'desktop',
    icon: 'account-hard-hat',
    tint: 'blue',
  },
  {
    id: 'data_judge',
    name: 'Data judge',
    summary: 'Assessing company data',
    availability: 'desktop',
    icon: 'scale-balance',
    tint: 'slate',
  },
  {
    id: 'maintenance',
    name: 'Maintenance',
    summary: 'Upkeep and repairs',
    availability: 'desktop',
    icon: 'wrench',
    tint: 'teal',
  },
  {
    id: 'stevedoring',
    name: 'Stevedoring',
    summary: 'Loading and unloading cargo',
    availability: 'desktop',
    icon: 'crane',
    tint: 'indigo',
  },
  {
    id: 'surveys',
    name: 'Surveys',
    summary: 'Marine survey work',
    availability: 'desktop',
    icon: 'clipboard-text',
    tint: 'purple',
  },
  {
    id: 'ais_tracking',
    name: 'AIS tracking',
    summary: 'Where every barge and vessel is',
    availability: 'app',
    icon: 'radar',
    tint: 'navy',
  },
] as const;

export type PlatformModule = (typeof MODULE_CATALOG)[number];
export type ModuleId = PlatformModule['id'];

/** An open request, as every member sees it. Only the vendor sees its contact detail. */
export interface ModuleInterest {
  id: string;
  module: ModuleId;
  created_at: Timestamp;
}

export function getModule(moduleId: ModuleId): PlatformModule {
  const platformModule = MODULE_CATALOG.find(({ id }) => id === moduleId);
  if (!platformModule) throw new Error(`MODULE_CATALOG has no entry with id "${moduleId}"`);
  return platformModule;
}

export function listModules(availability: PlatformModule['availability']): PlatformModule[] {
  return MODULE_CATALOG.filter(platformModule => platformModule.availability === availability);
}

/** The longest valid email address. */
const MAX_CONTACT_LENGTH = 254;
const MIN_PHONE_DIGIT_COUNT = 7;
const PHONE_NUMBER = /^\+?[\d\s().-]+((x|ext\.?)\s*\d+)?$/i;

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
  contactInfo: createTextSchema(MAX_CONTACT_LENGTH).refine(
    text => text === '' || isEmailOrPhoneNumber(text),
    'Enter an email address or a phone number, or leave this empty',
  ),
});

/** With `id`, only that request is withdrawn, so a replay cannot withdraw a newer one. */
export const moduleWithdrawalSchema = z.object({
  module: moduleIdSchema,
  id: idSchema.optional(),
});

export type ModuleRequest = z.infer<typeof moduleInterestSchema>;
export type ModuleWithdrawal = z.infer<typeof moduleWithdrawalSchema>;
