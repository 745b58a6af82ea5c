// A trip's pickup and, once it has ended, its destination. Each opens its editor until printed.

import { useTranslation } from 'react-i18next';
import { useAppStore } from '../context/RuntimeContext';
import { formatAddress, formatCoordinates } from '../domain/address';
import type { EndpointKind, Trip } from '../domain/types';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useFormats } from '../hooks/useFormats';
import { useIsLocating } from '../hooks/useIsLocating';
import { isPrintJobActive } from '../stores/activityStores';
import { Card } from './Card';
import { EndpointMarker } from './EndpointMarker';
import { Icon } from './Icon';
import { PencilIcon } from './icons';
import { Row } from './Row';
import { Spinner } from './Spinner';

interface Props {
  trip: Trip;
  detail: 'time' | 'coordinates';
}

function EndpointRow({ trip, detail, kind, time }: Props & { kind: EndpointKind; time: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTime } = useFormats();
  const { address, coordinates } = trip[kind];
  const isLocating = useIsLocating(trip.id, kind);
  const isPrinting = useAppStore(
    'print',
    ({ job }) => job?.tripId === trip.id && isPrintJobActive(job),
  );
  const isEditable = trip.state !== 'printed' && !isPrinting;

  const placeholder = isLocating
    ? ({ title: t('route.locating'), color: 'secondaryText' } as const)
    : ({ title: t('common.unknown'), color: 'warning' } as const);
  const title = address ? formatAddress(address) : placeholder.title;
  const position = coordinates ? formatCoordinates(coordinates) : t('route.noCoordinates');
  const subtitle = detail === 'time' ? t(`route.at.${kind}`, { time: formatTime(time) }) : position;
  return (
    <Row
      aria-label={`${title}, ${subtitle}, ${t(`route.edit.${kind}`)}`}
      isStrong
      title={title}
      titleColor={address ? 'text' : placeholder.color}
      subtitle={subtitle}
      leading={<EndpointMarker kind={kind} />}
      trailing={
        isLocating ? (
          <Spinner />
        ) : (
          isEditable && <Icon source={PencilIcon} color="accent" size={20} />
        )
      }
      onPress={
        isEditable ? () => navigation.navigate('Address', { tripId: trip.id, kind }) : undefined
      }
    />
  );
}

export function RouteCard(props: Props) {
  const { startAt, endAt } = props.trip;
  return (
    <Card>
      <EndpointRow {...props} kind="pickup" time={startAt} />
      {endAt !== null && <EndpointRow {...props} kind="destination" time={endAt} />}
    </Card>
  );
}
