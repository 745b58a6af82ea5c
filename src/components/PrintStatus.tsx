// The progress or the outcome of a print job.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLocating } from '../hooks/useIsLocating';
import type { PrintJob } from '../stores/activityStores';
import { CONTROL_MAX_FONT_SCALE, radii, spacing } from '../theme/theme';
import { PrinterIcon } from './icons';
import { ErrorNotice, Notice } from './Notice';
import { Text } from './Text';

export function PrintStatus({ job }: { job: PrintJob | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLocating = useIsLocating(job?.tripId);
  if (!job) return null;
  if (job.phase === 'failed') return <ErrorNotice code={job.errorCode} />;
  if (job.phase === 'printed') {
    return <Notice tone="success" icon={PrinterIcon} title={t(`print.printed.${job.document}`)} />;
  }

  const { label, percent } = {
    preparing: {
      label: t(isLocating ? 'print.waitingForLocation' : 'print.preparing'),
      percent: 0,
    },
    sending: { label: t('print.sending'), percent: job.phase === 'sending' ? job.percent : 0 },
    retrying: { label: t('common.retrying'), percent: 100 },
  }[job.phase];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.panel, { backgroundColor: colors.accentTint }]}
    >
      <Text variant="strong" color="accent" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radii.card,
  },
  track: { height: 4, borderRadius: radii.pill },
});
