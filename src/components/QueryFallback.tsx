// What a screen shows until its query has data: a spinner, or the failure with a retry.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Query } from '../hooks/useQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { DatabaseIcon } from './icons';

export function QueryFallback({ query }: { query: Query<unknown> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasFailed) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        size="large"
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={DatabaseIcon}
      tone="error"
      title={t('errors.storageFailed.title')}
      hint={t('errors.storageFailed.hint')}
    >
      <Button variant="link" label={t('common.tryAgain')} onPress={query.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
