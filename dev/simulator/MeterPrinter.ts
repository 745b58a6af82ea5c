// The meter's thermal printer, and the data that the app has attached to each trip.

import { format } from 'date-fns/format';
import { AppError } from '../../src/domain/errors';
import type { MeterTrip, TripKey } from '../../src/domain/meterStatus';
import type { CommandNamed } from '../../src/services/meter/protocol/messages';
import { PRINTER_LINE_WIDTH } from '../../src/services/meter/protocol/printerText';

export interface TripAnnotations {
  pickup?: CommandNamed<'setEndpoint'>;
  destination?: CommandNamed<'setEndpoint'>;
  confirmation?: CommandNamed<'closeTrip'>;
}

export interface Paper {
  request: CommandNamed<'print'>;
  /** The meter's own lines, followed by the app's. */
  lines: string[];
}

const TITLES = { receipt: 'STVRZENKA', tripRecord: 'ZÁZNAM O JÍZDĚ' };
const SETTLEMENT_LABELS = { cash: 'hotově', card: 'kartou', noCharge: 'zdarma', meter: 'hotově' };
const SEPARATOR = '-'.repeat(PRINTER_LINE_WIDTH);

function formatRow(label: string, value: string): string {
  return label.padEnd(PRINTER_LINE_WIDTH - value.length) + value;
}

function formatDecimal(value: number): string {
  return value.toFixed(2).replace('.', ',');
}

export class MeterPrinter {
  private readonly annotations = new Map<string, TripAnnotations>();
  papers: Paper[] = [];
  hasPaper = true;

  getAnnotations({ tripNo, startedAt }: TripKey): TripAnnotations {
    const key = `${tripNo}@${startedAt}`;
    const annotations = this.annotations.get(key) ?? {};
    this.annotations.set(key, annotations);
    return annotations;
  }

  print(trip: MeterTrip, request: CommandNamed<'print'>): void {
    if (trip.settlement === null || trip.endedAt === null) throw new AppError('wrongState');
    if (!this.hasPaper) throw new AppError('outOfPaper');
    const { confirmation } = this.getAnnotations(trip);
    const lines = [
      formatRow(TITLES[request.document], `č. ${trip.tripNo}`),
      ...(request.isCopy ? ['*** KOPIE ***'] : []),
      formatRow(
        format(trip.startedAt, 'd. M. yyyy'),
        `${format(trip.startedAt, 'HH:mm')}-${format(trip.endedAt, 'HH:mm')}`,
      ),
      formatRow(`Sazba ${trip.tariff}`, `${formatDecimal(trip.distanceM / 1000)} km`),
      formatRow('CELKEM', `${formatDecimal(trip.fareMinor / 100)} Kč`),
      formatRow('Placeno', SETTLEMENT_LABELS[confirmation?.settlement ?? trip.settlement]),
      ...(confirmation?.authCode ? [formatRow('Autorizace', confirmation.authCode)] : []),
      SEPARATOR,
      ...request.lines,
    ];
    this.papers = [...this.papers, { request, lines }];
  }
}
