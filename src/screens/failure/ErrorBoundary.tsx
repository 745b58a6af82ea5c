// Catches a rendering error and offers a way back. The services run on meanwhile.

import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TriangleAlertIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';

function CrashScreen({ onRecover }: { onRecover(): void }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('failure.backToStart')} onPress={onRecover} />}>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="error"
        title={t('failure.crash.title')}
        hint={t('failure.crash.hint')}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRecover={() => this.setState({ hasCrashed: false })} />;
  }
}
