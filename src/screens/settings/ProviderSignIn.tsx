// Sign-in to the second provider. It happens in the provider's app, and the driver confirms it here.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LogInIcon, LogOutIcon } from '../../components/icons';
import { ErrorNotice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useRouteAvailability } from '../../hooks/useRouteAvailability';

interface Props {
  isSignedIn: boolean;
  onChange(isSignedIn: boolean): void;
}

export function ProviderSignIn({ isSignedIn, onChange }: Props) {
  const { t } = useTranslation();
  const { routes } = useServices();
  const action = useAction();
  const availability = useRouteAvailability('provider2');
  const [isAsking, setIsAsking] = useState(false);

  const signIn = () =>
    action.run(async () => {
      await routes.openProviderApp();
      setIsAsking(true);
    });

  return (
    <Section title={t('settings.routes.provider2')}>
      <Text variant="detail" color="secondaryText">
        {t(isSignedIn ? 'settings.signOutHint' : 'settings.providerHint')}
      </Text>
      <ErrorNotice code={action.errorCode} />
      {isSignedIn ? (
        <Button
          variant="secondary"
          icon={LogOutIcon}
          label={t('settings.signOut')}
          onPress={() => onChange(false)}
        />
      ) : (
        <Button
          variant="secondary"
          icon={LogInIcon}
          label={t('settings.signIn')}
          isDisabled={availability !== 'signedOut'}
          onPress={signIn}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t('settings.signInQuestion')}
          hint={t('settings.signInQuestionHint')}
          confirmLabel={t('settings.signInConfirm')}
          cancelLabel={t('settings.signInDeny')}
          isDestructive={false}
          onConfirm={() => onChange(true)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Section>
  );
}
