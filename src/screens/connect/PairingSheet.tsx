// The three checks of a pairing attempt, and how it ended.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CompatibilityNotice } from '../../components/ConnectionNotices';
import { Icon } from '../../components/Icon';
import { CircleCheckIcon, CircleDashedIcon, CircleXIcon } from '../../components/icons';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useServices } from '../../context/RuntimeContext';
import { getMeterName } from '../../locales/names';
import type { PairingAttempt, PairingFailure, PairingStep } from '../../stores/activityStores';
import { CONTROL_MAX_FONT_SCALE, FIXED_BAR_MAX_FONT_SCALE, spacing } from '../../theme/theme';

const CHECKS = ['link', 'firmware', 'interface'] as const;
const STEP_ORDER: PairingStep[] = [...CHECKS, 'save', 'done'];

const STATE_ICONS = {
  passed: <Icon source={CircleCheckIcon} color="success" size={26} />,
  failed: <Icon source={CircleXIcon} color="error" size={26} />,
  running: <Spinner />,
  waiting: <Icon source={CircleDashedIcon} color="secondaryText" size={26} />,
};

function getCheckState(check: PairingStep, { step, failure }: PairingAttempt) {
  if (check === step) return failure ? 'failed' : 'running';
  return STEP_ORDER.indexOf(check) < STEP_ORDER.indexOf(step) ? 'passed' : 'waiting';
}

function CheckRow({ check, attempt }: { check: (typeof CHECKS)[number]; attempt: PairingAttempt }) {
  const { t } = useTranslation();
  const state = getCheckState(check, attempt);
  const isDisabled = attempt.failure?.code === 'interfaceDisabled';
  const outcome = {
    passed: t(check === 'link' ? 'pairing.connected' : 'pairing.enabled'),
    failed: t(isDisabled ? 'pairing.disabled' : 'pairing.failed'),
    running: t('pairing.checking'),
    waiting: t('pairing.notChecked'),
  }[state];
  return (
    <View accessible style={styles.check}>
      <View style={styles.icon}>{STATE_ICONS[state]}</View>
      <Text maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.label}>
        {t(`pairing.steps.${check}`)}
      </Text>
      <Text variant="detail" color="secondaryText" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
        {(check === 'firmware' && attempt.firmware) || outcome}
      </Text>
    </View>
  );
}

function FailureNotice({ failure }: { failure: PairingFailure }) {
  if ('found' in failure || failure.code === 'firmwareUnreadable')
    return <CompatibilityNotice problem={failure} />;
  return <ErrorNotice code={failure.code} />;
}

export function PairingSheet({ attempt }: { attempt: PairingAttempt }) {
  const { t } = useTranslation();
  const { pairing } = useServices();
  const { module, step, failure } = attempt;
  const isCommitted = !failure && (step === 'save' || step === 'done');
  const dismiss = () => pairing.dismiss();
  const needsNewFirmware = failure !== null && 'found' in failure;
  const retry = { label: t('common.tryAgain'), onPress: () => void pairing.pair(module) };
  const chooseAnother = { label: t('pairing.chooseAnother'), onPress: dismiss };
  return (
    <Sheet title={getMeterName(t, module)} onDismiss={isCommitted ? undefined : dismiss}>
      {CHECKS.map(check => (
        <CheckRow key={check} check={check} attempt={attempt} />
      ))}
      {step === 'done' && (
        <Notice tone="success" title={t('pairing.success')} hint={t('pairing.successHint')} />
      )}
      {failure && <FailureNotice failure={failure} />}
      {failure && (
        <View>
          <Button {...(needsNewFirmware ? chooseAnother : retry)} />
          <Button variant="link" {...(needsNewFirmware ? retry : chooseAnother)} />
        </View>
      )}
      {!failure && step !== 'done' && (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isCommitted}
          onPress={dismiss}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  check: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  icon: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
