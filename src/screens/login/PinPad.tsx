// The PIN's dots and its keypad.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { DeleteIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDependencies } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { MAX_PIN_LENGTH } from '../../domain/driver';
import { useScreenSize } from '../../hooks/useScreenSize';
import { radii, sizes, spacing } from '../../theme/theme';

const DIGIT_ROWS = ['123', '456', '789'];

export function PinDots({ length }: { length: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filled = { backgroundColor: colors.text, borderColor: colors.text };
  return (
    <View accessible role="img" aria-label={t('login.pinProgress', { length })} style={styles.dots}>
      {Array.from({ length: MAX_PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < length ? filled : { borderColor: colors.outline }]}
        />
      ))}
    </View>
  );
}

interface Props {
  isDisabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function PinPad({ isDisabled, onDigit, onDelete }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useDependencies();
  const { isCompact } = useScreenSize();
  const gap = isCompact ? spacing.xs : spacing.s;
  const keyStyle = [styles.key, { height: isCompact ? sizes.target : 60 }];

  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => {
        haptics.play('selection');
        onDigit(digit);
      }}
      style={[keyStyle, { backgroundColor: colors.fill }]}
    >
      <Text allowFontScaling={false} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map(row => (
        <View key={row} style={[styles.row, { gap }]}>
          {[...row].map(renderDigit)}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        <View style={keyStyle} />
        {renderDigit('0')}
        <Touchable
          aria-label={t('login.deleteDigit')}
          disabled={isDisabled}
          onPress={() => onDelete()}
          style={keyStyle}
        >
          <Icon source={DeleteIcon} size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.l },
  dot: { width: 16, height: 16, borderWidth: 1.5, borderRadius: radii.pill },
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  digit: { fontSize: 26, lineHeight: 32 },
});
