// Input rules for drivers and PINs. Error messages are keys of `form` in the locales.

import { z } from 'zod';
import { countCharacters, normalizeText } from './text';

const MAX_NAME_LENGTH = 60;
const MAX_METER_DRIVER_ID = 9999;
export const MAX_PIN_LENGTH = 6;

export const driverSchema = z.object({
  name: z
    .string()
    .transform(normalizeText)
    .refine(name => name !== '', 'nameRequired')
    .refine(name => countCharacters(name) <= MAX_NAME_LENGTH, 'nameTooLong'),
  meterDriverId: z
    .string()
    .transform(normalizeText)
    .pipe(z.string().min(1, 'driverIdRequired').regex(/^\d*$/, 'driverIdNotInteger'))
    .transform(Number)
    .refine(id => id >= 1 && id <= MAX_METER_DRIVER_ID, 'driverIdOutOfRange'),
});

export type DriverFields = z.output<typeof driverSchema>;

export const loginSchema = z.object({ pin: z.string().regex(/^\d{4,6}$/, 'pinLength') });
