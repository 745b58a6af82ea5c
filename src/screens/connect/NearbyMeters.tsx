// Scans while `isActive`, and shows what the scan finds.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MeterRow } from '../../components/MeterRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import type { NearbyModule } from '../../stores/activityStores';
import { ModuleList } from './ModuleList';

export function NearbyMeters({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const { pairing } = useServices();
  const { modules, phase } = useAppStore('scan', scan => scan);
  const pairedMeter = useAppStore('session', session => session.meter);
  // A connected module does not advertise, so the scan cannot list it.
  const isConnected = useAppStore('meter', ({ link }) => link === 'connected' && isActive);
  const isOnShift = useAppStore('session', session => session.shift !== null);
  const [moduleToConfirm, setModuleToConfirm] = useState<NearbyModule | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (isActive) return pairing.scan();
  }, [isActive, pairing, restartCount]);

  function selectModule(module: NearbyModule) {
    if (isOnShift && module.deviceId !== pairedMeter?.deviceId) setModuleToConfirm(module);
    else void pairing.pair(module);
  }

  return (
    <Section title={t('connect.nearby')}>
      {pairedMeter && isConnected && (
        <Card>
          <MeterRow
            meter={pairedMeter}
            onPress={() => void pairing.pair({ ...pairedMeter, rssi: 0 })}
          />
        </Card>
      )}
      {modules.length > 0 && <ModuleList modules={modules} onSelect={selectModule} />}
      {modules.length === 0 && phase === 'scanning' && (
        <Card>
          <Row title={t('connect.scanning')} titleColor="secondaryText" leading={<Spinner />} />
        </Card>
      )}
      {phase === 'noneFound' && !isConnected && (
        <Notice tone="neutral" title={t('connect.noneFound')} hint={t('connect.noneFoundHint')} />
      )}
      {phase === 'failed' && (
        <Notice
          tone="error"
          title={t('connect.scanFailed')}
          hint={t('connect.scanFailedHint')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => setRestartCount(count => count + 1),
          }}
        />
      )}
      {moduleToConfirm && (
        <ConfirmSheet
          title={t('pairing.switchTitle')}
          hint={t('pairedMeter.forgetOnShiftHint')}
          confirmLabel={t('pairing.switchConfirm')}
          onConfirm={() => void pairing.pair(moduleToConfirm)}
          onClose={() => setModuleToConfirm(null)}
        />
      )}
    </Section>
  );
}
