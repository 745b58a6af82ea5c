// The paired meter's details, with re-pairing and forgetting.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LinkProblemNotice } from '../../components/ConnectionNotices';
import { Header } from '../../components/Header';
import { RefreshCwIcon, UnlinkIcon } from '../../components/icons';
import { MeterRow } from '../../components/MeterRow';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useFormats } from '../../hooks/useFormats';
import type { ScreenProps } from '../../navigation/routes';

export function PairedMeterScreen({ navigation }: ScreenProps<'PairedMeter'>) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormats();
  const { pairing } = useServices();
  const action = useAction();
  const { meter, shift } = useAppStore('session', session => session);
  const isConnected = useAppStore('meter', ({ link }) => link === 'connected');
  const [isConfirming, setIsConfirming] = useState(false);

  const forget = () =>
    action.run(async () => {
      await pairing.forgetMeter();
      navigation.goBack();
    });

  const footer = (
    <>
      <ErrorNotice code={action.errorCode} />
      <Button
        variant="secondary"
        icon={RefreshCwIcon}
        label={t('pairedMeter.repair')}
        onPress={() => navigation.navigate('Connect')}
      />
      <Button
        variant="dangerLink"
        icon={UnlinkIcon}
        label={t('pairedMeter.forget')}
        isBusy={action.isRunning}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('pairedMeter.title')} />} footer={footer}>
      {meter && (
        <Card>
          <MeterRow meter={meter} />
          <Row
            title={t('pairedMeter.module')}
            value={t('common.module', { type: meter.moduleType })}
          />
          <Row title={t('pairedMeter.firmware')} value={meter.firmware} />
          <Row
            title={t('pairedMeter.lastConnection')}
            value={
              isConnected
                ? t('pairedMeter.now')
                : `${formatDate(meter.lastConnectedAt)}, ${formatTime(meter.lastConnectedAt)}`
            }
          />
        </Card>
      )}
      <LinkProblemNotice />
      {isConfirming && (
        <ConfirmSheet
          title={t('pairedMeter.forgetTitle')}
          hint={t(shift ? 'pairedMeter.forgetOnShiftHint' : 'pairedMeter.forgetHint')}
          confirmLabel={t('pairedMeter.confirmForget')}
          onConfirm={forget}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
