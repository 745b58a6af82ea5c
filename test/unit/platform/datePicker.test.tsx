// The date picker over @react-native-community/datetimepicker.

import { render } from '@testing-library/react-native';
import { createDatePicker } from '../../../src/platform/datePicker';

const DATE = new Date(2026, 9, 25);

function renderPicker(os) {
  const Picker = jest.fn(() => null);
  const { Component, presentation } = createDatePicker(Picker, os);
  const props = {
    value: DATE,
    maximumDate: DATE,
    language: 'cs',
    colorScheme: 'dark',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
  const { rerender } = render(<Component {...props} />);
  return {
    presentation,
    props,
    updateProps: changes => rerender(<Component {...props} {...changes} />),
    getPickerProps: () => Picker.mock.lastCall[0],
  };
}

test.each(['android', 'ios'])('reports the selected date on %s', os => {
  const { props, getPickerProps } = renderPicker(os);
  getPickerProps().onValueChange({}, DATE);
  expect(props.onSelect).toHaveBeenCalledWith(DATE);
});

test("iOS shows an inline calendar in the app's language and theme", () => {
  const { presentation, getPickerProps } = renderPicker('ios');
  expect(presentation).toBe('inline');
  expect(getPickerProps()).toMatchObject({ display: 'inline', locale: 'cs', themeVariant: 'dark' });
});

test('a new handler takes effect without resetting the Android dialog', () => {
  const { updateProps, getPickerProps } = renderPicker('android');
  const { onValueChange, onDismiss } = getPickerProps();
  const changes = { onSelect: jest.fn(), onDismiss: jest.fn() };
  updateProps(changes);

  expect(getPickerProps().onValueChange).toBe(onValueChange);
  expect(getPickerProps().onDismiss).toBe(onDismiss);
  onDismiss();
  expect(changes.onDismiss).toHaveBeenCalledTimes(1);
});
