// The nearby meter modules. A row keeps its slot while a finger is on the list.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { MeterTile } from '../../components/MeterTile';
import { Row } from '../../components/Row';
import { useTheme } from '../../context/ThemeContext';
import { getMeterName } from '../../locales/names';
import type { NearbyModule } from '../../stores/activityStores';
import { spacing } from '../../theme/theme';

/** The weakest signal, in dBm, that lights each bar. */
const BAR_THRESHOLDS = [-Infinity, -85, -72, -60];

function SignalBars({ rssi }: { rssi: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.bars}>
      {BAR_THRESHOLDS.map((threshold, index) => (
        <View
          key={threshold}
          style={[
            styles.bar,
            { height: 7 + 4 * index, backgroundColor: colors.text },
            rssi < threshold && styles.unlit,
          ]}
        />
      ))}
    </View>
  );
}

interface Props {
  modules: NearbyModule[];
  onSelect(module: NearbyModule): void;
}

export function ModuleList({ modules, onSelect }: Props) {
  const { t } = useTranslation();
  const [frozenModules, setFrozenModules] = useState<NearbyModule[] | null>(null);
  const release = () => setFrozenModules(null);
  return (
    <View
      style={styles.list}
      onTouchStart={() => setFrozenModules(modules)}
      onTouchEnd={release}
      onTouchCancel={release}
    >
      {(frozenModules ?? modules).map(module => (
        <Card key={module.deviceId}>
          <Row
            isStrong
            title={getMeterName(t, module)}
            subtitle={`${t('common.module', { type: module.moduleType })} · −${Math.abs(module.rssi)}\u00a0dBm`}
            leading={<MeterTile />}
            trailing={<SignalBars rssi={module.rssi} />}
            onPress={() => onSelect(module)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.s },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 4, borderRadius: 2 },
  unlit: { opacity: 0.15 },
});
