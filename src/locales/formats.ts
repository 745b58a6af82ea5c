// Numbers, amounts and dates as the driver reads them.

import { format } from 'date-fns/format';
import { cs } from 'date-fns/locale/cs';
import { enGB } from 'date-fns/locale/en-GB';
import { MINOR_PER_CROWN } from '../domain/money';
import type { Language } from '../domain/settings';

export const CURRENCY_SYMBOL = 'Kč';
const NO_BREAK_SPACE = '\u00a0';

function createNumberFormat(digitCount: number): Intl.NumberFormat {
  const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  return new Intl.NumberFormat('cs', options);
}

const INTEGER_FORMAT = createNumberFormat(0);
const TENTHS_FORMAT = createNumberFormat(1);
const HUNDREDTHS_FORMAT = createNumberFormat(2);

/** Both languages group thousands with a space, as the meter and the receipt do. */
function createFormats(decimalSeparator: string, locale: typeof cs, dayPattern: string) {
  const formatNumber = (numberFormat: Intl.NumberFormat, value: number) =>
    numberFormat.format(value).replace(',', decimalSeparator);

  /** Shows haléře only when there are some. */
  const formatAmount = (amountMinor: number) =>
    formatNumber(
      amountMinor % MINOR_PER_CROWN === 0 ? INTEGER_FORMAT : HUNDREDTHS_FORMAT,
      amountMinor / MINOR_PER_CROWN,
    );

  return {
    formatAmount,
    formatCount: (count: number) => INTEGER_FORMAT.format(count),
    formatMoney: (amountMinor: number) =>
      formatAmount(amountMinor) + NO_BREAK_SPACE + CURRENCY_SYMBOL,
    formatDistance: (distanceM: number) =>
      `${formatNumber(TENTHS_FORMAT, distanceM / 1000)}${NO_BREAK_SPACE}km`,
    formatTime: (time: number) => format(time, 'HH:mm'),
    formatShortDate: (time: number) => format(time, dayPattern, { locale }),
    formatDate: (time: number | Date) => format(time, 'PPP', { locale }),
  };
}

export const FORMATS = {
  en: createFormats('.', enGB, 'd MMM'),
  cs: createFormats(',', cs, 'd. M.'),
} satisfies Record<Language, unknown>;

/** `14:08`, or `1:14:08` from one hour. */
export function formatDuration(durationS: number): string {
  const padNumber = (value: number) => String(Math.floor(value)).padStart(2, '0');
  const hours = Math.floor(durationS / 3600);
  const minutesAndSeconds = `${padNumber((durationS % 3600) / 60)}:${padNumber(durationS % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
