// Explanations of why the meter cannot be used, each with its remedy.

import { useTranslation } from 'react-i18next';
import { useAppStore, useServices } from '../context/RuntimeContext';
import type { BluetoothProblem } from '../domain/device';
import type { CompatibilityProblem } from '../domain/firmware';
import { useBluetoothProblem } from '../hooks/useBluetoothProblem';
import { BluetoothOffIcon } from './icons';
import { Notice } from './Notice';

export function BluetoothNotice({ problem }: { problem: BluetoothProblem }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const remedies = {
    off: () => device.openBluetoothSettings(),
    permissionDenied: () => void device.requestPermission('bluetooth'),
    permissionBlocked: () => device.openAppSettings(),
  };
  return (
    <Notice
      tone="error"
      icon={BluetoothOffIcon}
      title={t(`bluetooth.${problem}.title`)}
      hint={t(`bluetooth.${problem}.hint`)}
      action={
        problem === 'unsupported'
          ? undefined
          : { label: t(`bluetooth.${problem}.action`), onPress: remedies[problem] }
      }
    />
  );
}

export function CompatibilityNotice({ problem }: { problem: CompatibilityProblem }) {
  const { t } = useTranslation();
  const found = 'found' in problem ? problem.found : '';
  return (
    <Notice
      tone="error"
      title={t(`compatibility.${problem.code}.title`, { found })}
      hint={t(`compatibility.${problem.code}.hint`)}
    />
  );
}

/** Renders nothing while the paired meter is connected or merely out of reach. */
export function LinkProblemNotice() {
  const bluetoothProblem = useBluetoothProblem();
  const isLost = useAppStore('meter', meter => meter.link === 'lost');
  const problem = useAppStore('meter', meter => meter.problem);
  if (isLost && bluetoothProblem) return <BluetoothNotice problem={bluetoothProblem} />;
  return problem && <CompatibilityNotice problem={problem} />;
}
