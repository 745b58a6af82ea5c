// Takes the PIN and sends the login to the meter.

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import { loginSchema, MAX_PIN_LENGTH } from '../../domain/driver';
import type { Driver } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMeterAction } from '../../hooks/useMeterAction';
import { useScreenSize } from '../../hooks/useScreenSize';
import { FIXED_BAR_MAX_FONT_SCALE, spacing } from '../../theme/theme';
import { PinDots, PinPad } from './PinPad';

export function PinForm({ driver }: { driver: Driver | undefined }) {
  const { t } = useTranslation();
  const { controls, device } = useServices();
  const { isCompact } = useScreenSize();
  const login = useMeterAction();
  const isRetrying = useAppStore('control', control => control.pending?.isRetrying);
  const form = useForm({ resolver: zodResolver(loginSchema), defaultValues: { pin: '' } });
  const pinLength = useWatch({ control: form.control, name: 'pin' }).length;

  function editPin(edit: (pin: string) => string) {
    form.setValue('pin', edit(form.getValues('pin')).slice(0, MAX_PIN_LENGTH));
    form.clearErrors();
    login.clearError();
  }

  const submit = form.handleSubmit(({ pin }) => {
    if (!driver) return;
    login.run(async () => {
      await controls.logIn(driver.meterDriverId, pin).finally(() => form.reset());
      // For the notification that keeps the link alive in the background.
      void device.requestPermission('notifications');
    });
  });

  const { errorCode } = login;
  const lengthError = form.formState.errors.pin ? t('form.pinLength') : null;
  const error = errorCode ? t(`errors.${errorCode}.title`) : lengthError;
  const textProps = { isCentered: true, maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE };
  useAnnouncement(error);

  return (
    <>
      <View style={[styles.prompt, !isCompact && styles.tallPrompt]}>
        <View>
          <Text
            variant={error ? 'strong' : 'paragraph'}
            color={error ? 'error' : 'secondaryText'}
            {...textProps}
          >
            {error ?? t(driver ? 'login.enterPin' : 'login.chooseDriver')}
          </Text>
          {errorCode && (
            <Text variant="detail" color="error" {...textProps}>
              {t(`errors.${errorCode}.hint`)}
            </Text>
          )}
        </View>
        <PinDots length={pinLength} />
      </View>
      <PinPad
        isDisabled={login.isRunning}
        onDigit={digit => editPin(pin => pin + digit)}
        onDelete={() => editPin(pin => pin.slice(0, -1))}
      />
      <Button
        isLarge={!isCompact}
        label={isRetrying ? t('common.retrying') : t('login.submit')}
        isBusy={login.isRunning}
        isDisabled={!driver}
        onPress={() => void submit()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.s },
  tallPrompt: { gap: spacing.l, paddingBottom: spacing.l },
});
