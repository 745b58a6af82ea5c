// Requests and results of the Switchio Pay intent, which the bank's mPOS app handles.

import { stringifyUrl } from 'query-string';
import { z } from 'zod';
import { SWITCHIO } from '../../config/paymentApps';
import type { PaymentResult } from '../../domain/types';
import type { PaymentRequest } from '../../services/payments/PaymentApp';

const RESULT_CODE = { success: -1, failure: 0, initialisationFailure: 1, busy: 2 };
const APPROVED_RESPONSE_CODE = 'OK';

/** An empty or malformed field counts as absent, so that it cannot hide an approval. */
const optionalText = z
  .union([z.string().trim().min(1), z.number().transform(String)])
  .optional()
  .catch(undefined);

/** Written by SwitchioResult.kt, which keeps only these fields of the transaction. */
const entrySchema = z.object({
  reference: z.string().min(1),
  resultCode: z.number(),
  transaction: z
    .object({
      responseCode: optionalText,
      responseMessage: optionalText,
      authCode: optionalText,
      transactionId: optionalText,
      sequenceNumber: optionalText,
    })
    .default({}),
});

type Entry = z.infer<typeof entrySchema>;

export function buildPaymentUrl({ reference, amountMinor }: PaymentRequest): string {
  return buildUrl(SWITCHIO.paymentUrl, {
    transactionId: reference,
    amount: amountMinor,
    currencyCode: SWITCHIO.currencyCode,
  });
}

export function buildQueryUrl(reference: string): string {
  return buildUrl(SWITCHIO.queryUrl, { transactionId: reference });
}

/** Returns null when `entryJson` names no payment. */
export function parsePaymentEntry(entryJson: string): PaymentResult | null {
  const entry = decodeEntry(entryJson);
  return entry && interpretEntry(entry);
}

/** Returns null unless `entryJson` holds the queried transaction with its authorisation code. */
export function parseQueryEntry(entryJson: string): PaymentResult | null {
  const entry = decodeEntry(entryJson);
  if (entry === null || entry.transaction.transactionId !== entry.reference) return null;
  const result = interpretEntry(entry);
  return result.status === 'approved' && result.authCode !== undefined ? result : null;
}

function buildUrl(url: string, request: object): string {
  return stringifyUrl({ url, query: { data: JSON.stringify(request) } });
}

function decodeEntry(entryJson: string): Entry | null {
  try {
    return entrySchema.parse(JSON.parse(entryJson));
  } catch {
    return null;
  }
}

function interpretEntry({ reference, resultCode, transaction }: Entry): PaymentResult {
  const { responseCode, responseMessage, authCode, transactionId, sequenceNumber } = transaction;
  const unknownResult: PaymentResult = { reference, status: 'unknown' };

  if (transactionId !== undefined && transactionId !== reference) return unknownResult;
  if (responseCode === APPROVED_RESPONSE_CODE) {
    return resultCode === RESULT_CODE.success
      ? { reference, status: 'approved', authCode, terminalRef: sequenceNumber }
      : unknownResult;
  }

  const failure = { reference, failureMessage: responseMessage };
  switch (resultCode) {
    case RESULT_CODE.initialisationFailure:
      return { ...failure, status: 'error', failureCause: 'terminalNotReady' };
    case RESULT_CODE.busy:
      return { ...failure, status: 'error', failureCause: 'terminalBusy' };
    case RESULT_CODE.success:
    case RESULT_CODE.failure:
      // Android also reports 0 without data when the activity crashed after charging the card.
      return responseCode === undefined ? unknownResult : { ...failure, status: 'declined' };
    default:
      return unknownResult;
  }
}
