// What a tariff charges.

import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BanknoteIcon } from '../../components/icons';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppStore } from '../../context/RuntimeContext';
import type { Tariff } from '../../domain/meterStatus';
import { useFormats } from '../../hooks/useFormats';
import { FIXED_BAR_MAX_FONT_SCALE } from '../../theme/theme';

function useRateText(tariff: Tariff | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  return (
    tariff &&
    t('meter.tariffRates', {
      boarding: formatMoney(tariff.boardingMinor),
      perKilometre: formatMoney(tariff.perKilometreMinor),
      perMinute: formatMoney(tariff.perMinuteMinor),
    })
  );
}

export function TariffCaption({ tariff }: { tariff: Tariff | undefined }) {
  return (
    <Text
      variant="detail"
      color="secondaryText"
      isCentered
      maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
    >
      {useRateText(tariff)}
    </Text>
  );
}

export function CurrentTariffCard() {
  const tariff = useAppStore('meter', ({ status, tariffs }) =>
    tariffs.find(({ number }) => number === status?.currentTrip?.tariff),
  );
  const rates = useRateText(tariff);
  if (!tariff) return null;
  return (
    <Card>
      <Row isStrong icon={BanknoteIcon} title={tariff.name} subtitle={rates} />
    </Card>
  );
}
