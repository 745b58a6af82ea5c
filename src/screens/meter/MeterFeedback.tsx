// Confirms each state that the meter reports with a haptic, and announces it and the banner.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useRuntime } from '../../context/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBanner } from '../../hooks/useBanner';

export function MeterFeedback() {
  const { t } = useTranslation();
  const { dependencies, stores } = useRuntime();
  const state = useAppStore('meter', meter => meter.status?.state);
  useAnnouncement(state ? t(`meter.states.${state}`) : null);
  useAnnouncement(useBanner()?.message ?? null);

  useEffect(
    () =>
      stores.meter.subscribe(({ status }, { status: previous }) => {
        if (status && previous && status.revision !== previous.revision)
          dependencies.haptics.play('success');
      }),
    [dependencies, stores],
  );
  return null;
}
