// Shown in place of the app when the database cannot be opened.

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DatabaseIcon, HardDriveIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import type { ErrorCode } from '../../domain/errors';

export function StorageFailureScreen({ errorCode }: { errorCode: ErrorCode }) {
  const { t } = useTranslation();
  const { retry } = useRuntime();
  const cause =
    errorCode === 'storageFull' || errorCode === 'databaseTooNew' ? errorCode : 'storageFailed';
  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={retry} />}>
      <EmptyState
        icon={cause === 'storageFull' ? HardDriveIcon : DatabaseIcon}
        tone="error"
        title={t(`failure.${cause}.title`)}
        hint={t(`failure.${cause}.hint`)}
      />
    </Screen>
  );
}
