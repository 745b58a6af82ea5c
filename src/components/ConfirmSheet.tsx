// Asks before an action.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  hint: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called before `onConfirm`. */
  onClose(): void;
}

export function ConfirmSheet({
  title,
  hint,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} onDismiss={onClose}>
      <Text variant="paragraph" color="secondaryText">
        {hint}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={confirm}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.s, marginTop: spacing.s },
});
