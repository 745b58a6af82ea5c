// The browser's date input, in place of the phone's date picker.

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../../src/services/device/ports';

const DATE_PATTERN = 'yyyy-MM-dd';

export function BrowserDatePicker({ value, maximumDate, colorScheme, onSelect }: DatePickerProps) {
  const { t } = useTranslation();
  return (
    <input
      type="date"
      aria-label={t('trips.chooseDay')}
      defaultValue={format(value, DATE_PATTERN)}
      max={format(maximumDate, DATE_PATTERN)}
      onChange={({ target }) =>
        target.value && target.validity.valid && onSelect(parseISO(target.value))
      }
      min="2000-01-01"
      style={{
        colorScheme,
        height: 56,
        padding: '0 16px',
        border: '1px solid gray',
        borderRadius: 14,
        font: '17px Inter-Medium',
      }}
    />
  );
}
