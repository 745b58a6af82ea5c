// The messages above the meter controls. They grow upwards, so the controls never move.

import { useTranslation } from 'react-i18next';
import { LinkProblemNotice } from '../../components/ConnectionNotices';
import { HardDriveIcon } from '../../components/icons';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PrintStatus } from '../../components/PrintStatus';
import { useAppStore } from '../../context/RuntimeContext';
import type { ErrorCode } from '../../domain/errors';
import type { Payment } from '../../domain/types';
import { AwaitingMeterNotice } from '../payment/AwaitingMeterNotice';

interface Props {
  errorCode: ErrorCode | null;
  /** The payment of a trip that the meter has not closed yet. */
  payment: Payment | undefined;
  /** The trip whose receipt can be printed from Meter. */
  lastTripId: string | undefined;
}

export function ShiftNotices({ errorCode, payment, lastTripId }: Props) {
  const { t } = useTranslation();
  const storageFailure = useAppStore('storage', storage => storage.failure);
  const printJob = useAppStore('print', ({ job }) =>
    job && job.tripId === lastTripId && job.document === 'receipt' && job.phase !== 'printed'
      ? job
      : null,
  );
  if (errorCode) return <ErrorNotice code={errorCode} />;
  if (storageFailure) {
    return (
      <Notice
        tone="error"
        icon={HardDriveIcon}
        title={t(`errors.${storageFailure}.title`)}
        hint={t(`meter.storageHints.${storageFailure}`)}
      />
    );
  }
  return (
    <>
      <LinkProblemNotice />
      {payment && <AwaitingMeterNotice payment={payment} />}
      <PrintStatus job={printJob} />
    </>
  );
}
