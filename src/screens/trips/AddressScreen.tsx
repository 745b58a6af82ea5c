// Corrects a pickup or destination: one tap on a nearby address, or typed by hand.

import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { CheckIcon, MapPinIcon } from '../../components/icons';
import { LocationNotice } from '../../components/LocationNotice';
import { ErrorNotice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/RuntimeContext';
import { addressSchema, formatAddress, MAX_ADDRESS_FIELD_LENGTH } from '../../domain/address';
import type { Address, TripEndpoint } from '../../domain/types';
import { useAction } from '../../hooks/useAction';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useQuery } from '../../hooks/useQuery';
import { useTripDetail } from '../../hooks/useTripDetail';
import type { ScreenProps } from '../../navigation/routes';

const EMPTY_ADDRESS = { street: '', houseNumber: '' };

function Suggestions({
  endpoint,
  onSelect,
}: {
  endpoint: TripEndpoint;
  onSelect(address: Address): void;
}) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { latitude, longitude } = endpoint.coordinates ?? {};
  const { data: suggestions } = useQuery(
    useCallback(
      async () =>
        latitude === undefined || longitude === undefined
          ? []
          : location.findSuggestions({ latitude, longitude }),
      [location, latitude, longitude],
    ),
  );
  if (!suggestions?.length) return null;
  const currentText = endpoint.address && formatAddress(endpoint.address);
  return (
    <Section title={t('address.nearby')}>
      <Card>
        {suggestions.map(address => {
          const text = formatAddress(address);
          const mark = text === currentText && <Icon source={CheckIcon} color="accent" />;
          return (
            <Row
              key={text}
              icon={MapPinIcon}
              title={text}
              trailing={mark}
              onPress={() => onSelect(address)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

function AddressForm({
  navigation,
  route,
  endpoint,
}: ScreenProps<'Address'> & { endpoint: TripEndpoint }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { tripId, kind } = route.params;
  const action = useAction();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: endpoint.address ?? EMPTY_ADDRESS,
  });
  const { allowLeaving, discardPrompt } = useDiscardPrompt(formState.isDirty);

  const save = (address: Address) =>
    action.run(async () => {
      await location.editAddress(tripId, kind, address);
      allowLeaving();
      navigation.goBack();
    });
  const submit = () => void handleSubmit(save)();

  const footer = (
    <>
      <ErrorNotice code={action.errorCode} />
      <Button label={t('common.save')} isBusy={action.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen header={<Header title={t(`route.${kind}`)} />} footer={footer}>
      <TextField
        control={control}
        name="street"
        label={t('address.street')}
        maxLength={MAX_ADDRESS_FIELD_LENGTH}
        autoFocus={!endpoint.coordinates}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('houseNumber')}
      />
      <TextField
        control={control}
        name="houseNumber"
        label={t('address.houseNumber')}
        maxLength={MAX_ADDRESS_FIELD_LENGTH}
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Suggestions endpoint={endpoint} onSelect={save} />
      {!endpoint.coordinates && <LocationNotice />}
      {discardPrompt}
    </Screen>
  );
}

export function AddressScreen(props: ScreenProps<'Address'>) {
  const { t } = useTranslation();
  const { tripId, kind } = props.route.params;
  const query = useTripDetail(tripId);
  if (query.data) return <AddressForm {...props} endpoint={query.data.trip[kind]} />;
  return (
    <Screen header={<Header title={t(`route.${kind}`)} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
