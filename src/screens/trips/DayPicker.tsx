// The platform's date picker, open for as long as it is rendered.

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useDependencies } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';

interface Props {
  day: number;
  today: number;
  onSelect(day: number): void;
  onDismiss(): void;
}

export function DayPicker({ day, today, onSelect, onDismiss }: Props) {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const { Component: DatePicker, presentation } = useDependencies().datePicker;
  const picker = (
    <DatePicker
      value={new Date(day)}
      maximumDate={new Date(today)}
      language={i18n.language}
      colorScheme={scheme}
      accentColor={colors.accent}
      onSelect={date => onSelect(date.getTime())}
      onDismiss={onDismiss}
    />
  );
  if (presentation === 'dialog') return picker;
  return (
    <Sheet title={t('trips.chooseDay')} onDismiss={onDismiss}>
      {picker}
      <Button variant="secondary" label={t('trips.showToday')} onPress={() => onSelect(today)} />
    </Sheet>
  );
}
