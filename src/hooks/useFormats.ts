// The number and date formats of the current language.

import { useTranslation } from 'react-i18next';
import { FORMATS } from '../locales/formats';

export function useFormats() {
  return useTranslation().i18n.language === 'cs' ? FORMATS.cs : FORMATS.en;
}
