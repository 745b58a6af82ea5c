// A labelled text input bound to a form, with its hint or error under it.

import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { en } from '../locales/en';
import { fonts, radii, sizes, spacing } from '../theme/theme';
import { Text } from './Text';

interface Props<Input extends FieldValues, Output> extends TextInputProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: Props<Input, Output>) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorKey = fieldState.error?.message as keyof typeof en.form | undefined;
  const error = errorKey ? t(`form.${errorKey}`) : null;
  const restingBorder = isFocused ? colors.accent : colors.fill;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        autoCorrect={false}
        keyboardAppearance={scheme}
        selectionColor={colors.accent}
        style={[
          styles.input,
          {
            color: inputProps.readOnly ? colors.secondaryText : colors.text,
            backgroundColor: colors.fill,
            borderColor: error ? colors.error : restingBorder,
          },
        ]}
        {...inputProps}
      />
      {(error ?? hint) && (
        <Text variant="detail" color={error ? 'error' : 'secondaryText'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: radii.tile,
    fontFamily: fonts.medium,
    fontSize: 17,
  },
});
