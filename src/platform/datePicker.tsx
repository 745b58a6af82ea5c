// The system date picker, over @react-native-community/datetimepicker.

import type DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import type { AppDependencies } from '../AppDependencies';
import type { DatePickerProps } from '../services/device/ports';
import type { PhoneOs } from './PhoneOs';

export function createDatePicker(
  Picker: typeof DateTimePicker,
  os: PhoneOs,
): AppDependencies['datePicker'] {
  function InlinePicker(props: DatePickerProps) {
    return (
      <Picker
        mode="date"
        display="inline"
        value={props.value}
        maximumDate={props.maximumDate}
        locale={props.language}
        themeVariant={props.colorScheme}
        accentColor={props.accentColor}
        onValueChange={(_event, date) => props.onSelect(date)}
      />
    );
  }

  /** Takes its language from the system and its colours from the Android theme. */
  function DialogPicker(props: DatePickerProps) {
    // The library resets the open dialog to `value` whenever a handler's identity changes.
    const latestProps = useRef(props);
    useEffect(() => {
      latestProps.current = props;
    });
    const handleValueChange = useCallback(
      (_event: unknown, date: Date) => latestProps.current.onSelect(date),
      [],
    );
    const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

    return (
      <Picker
        mode="date"
        value={props.value}
        maximumDate={props.maximumDate}
        onValueChange={handleValueChange}
        onDismiss={handleDismiss}
      />
    );
  }

  return os === 'ios'
    ? { presentation: 'inline', Component: InlinePicker }
    : { presentation: 'dialog', Component: DialogPicker };
}
