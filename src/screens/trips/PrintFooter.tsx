// Print receipt or Reprint, under the state of the print job.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PrinterIcon } from '../../components/icons';
import { PrintStatus } from '../../components/PrintStatus';
import type { Trip } from '../../domain/types';
import { usePrinting } from '../../hooks/usePrinting';

export function PrintFooter({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { job, isPrinting, isDisabled, isGuarded, print } = usePrinting(trip.id);
  const [jobAtMount] = useState(job);
  const isEarlierOutcome = job === jobAtMount && !isPrinting;
  return (
    <>
      {!isEarlierOutcome && <PrintStatus job={job} />}
      <Button
        isLarge
        icon={PrinterIcon}
        label={t(trip.state === 'printed' ? 'print.reprint' : 'print.receipt')}
        isBusy={isPrinting && job?.document === 'receipt'}
        isDisabled={isDisabled}
        isGuarded={isGuarded}
        onPress={() => print('receipt')}
      />
    </>
  );
}
