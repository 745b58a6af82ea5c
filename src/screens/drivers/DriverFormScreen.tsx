// Adds, edits and deletes a driver. A new driver goes on to the signature pad.

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { TrashIcon } from '../../components/icons';
import { ErrorNotice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import { driverSchema, type DriverFields } from '../../domain/driver';
import { getErrorCode } from '../../domain/errors';
import type { Driver } from '../../domain/types';
import { useAction } from '../../hooks/useAction';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useDriver } from '../../hooks/useDrivers';
import type { ScreenProps } from '../../navigation/routes';
import { SignatureSection } from './SignatureSection';

function DriverForm({
  navigation,
  driver,
  title,
}: Pick<ScreenProps<'DriverForm'>, 'navigation'> & { driver: Driver | null; title: string }) {
  const { t } = useTranslation();
  const { drivers } = useServices();
  const action = useAction();
  const isOnShift = useAppStore(
    'session',
    ({ shift }) => driver !== null && shift?.driverId === driver.id,
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(driverSchema),
    defaultValues: { name: driver?.name ?? '', meterDriverId: String(driver?.meterDriverId ?? '') },
  });
  const { allowLeaving, discardPrompt } = useDiscardPrompt(formState.isDirty);

  async function save(fields: DriverFields) {
    try {
      const saved = await drivers.saveDriver(driver?.id ?? null, fields, driver?.signature ?? null);
      allowLeaving();
      if (driver) navigation.goBack();
      else navigation.replace('Signature', { driverId: saved.id, isSkippable: true });
    } catch (error) {
      if (getErrorCode(error) !== 'duplicateDriverId') throw error;
      setError('meterDriverId', { message: 'duplicateDriverId' }, { shouldFocus: true });
    }
  }

  const submit = () => action.run(handleSubmit(save));
  const deleteDriver = (id: string) =>
    action.run(async () => {
      await drivers.deleteDriver(id);
      allowLeaving();
      navigation.goBack();
    });

  const footer = (
    <>
      <ErrorNotice code={action.errorCode} />
      <Button label={t('common.save')} isBusy={action.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <TextField
        control={control}
        name="name"
        label={t('drivers.name')}
        hint={t('drivers.nameHint')}
        autoFocus={!driver}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('meterDriverId')}
      />
      <TextField
        control={control}
        name="meterDriverId"
        label={t('drivers.meterId')}
        hint={t(isOnShift ? 'drivers.meterIdLocked' : 'drivers.meterIdHint')}
        inputMode="numeric"
        readOnly={isOnShift}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {driver && (
        <>
          <SignatureSection
            driver={driver}
            onRemove={() => action.run(() => drivers.saveDriver(driver.id, driver, null))}
          />
          <Button
            variant="dangerLink"
            icon={TrashIcon}
            label={t('drivers.delete')}
            // The service refuses a driver on shift, so there is nothing to confirm.
            onPress={() => (isOnShift ? deleteDriver(driver.id) : setIsConfirmingDelete(true))}
          />
        </>
      )}
      {driver && isConfirmingDelete && (
        <ConfirmSheet
          title={t('drivers.deleteTitle', { name: driver.name })}
          hint={t('drivers.deleteHint')}
          confirmLabel={t('drivers.confirmDelete')}
          onConfirm={() => deleteDriver(driver.id)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}

export function DriverFormScreen({ navigation, route }: ScreenProps<'DriverForm'>) {
  const { t } = useTranslation();
  const { driverId } = route.params;
  const query = useDriver(driverId);
  const title = t(driverId ? 'drivers.edit' : 'drivers.add');
  if (!driverId || query.data)
    return <DriverForm navigation={navigation} driver={query.data ?? null} title={title} />;
  return (
    <Screen header={<Header title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
