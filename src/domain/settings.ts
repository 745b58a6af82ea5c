// The settings, their valid values and their defaults.

import { z } from 'zod';

export const PAYMENT_ROUTES = ['bank_mpos', 'provider2', 'none'] as const;
export const LANGUAGE_SETTINGS = ['system', 'cs', 'en'] as const;
export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

/** A missing or invalid value parses to its default. */
export const settingsSchema = z.object({
  paymentRoute: z.enum(PAYMENT_ROUTES).catch('bank_mpos'),
  provider2SignedIn: z.boolean().catch(false),
  printGps: z.boolean().catch(true),
  printAddress: z.boolean().catch(true),
  printSignature: z.boolean().catch(true),
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  appearance: z.enum(APPEARANCE_SETTINGS).catch('system'),
});

export type Settings = z.output<typeof settingsSchema>;
export type ReceiptOptions = Pick<Settings, 'printGps' | 'printAddress' | 'printSignature'>;
export type Language = Exclude<Settings['language'], 'system'>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

const LANGUAGE_BY_SYSTEM_CODE: Record<string, Language> = { cs: 'cs', sk: 'cs', en: 'en' };

export function resolveLanguage(setting: Settings['language'], systemCodes: string[]): Language {
  if (setting !== 'system') return setting;
  return systemCodes.map(code => LANGUAGE_BY_SYSTEM_CODE[code]).find(Boolean) ?? 'en';
}
