// Expected failures. Each code has a message for the driver in `locales/`.

export type LinkErrorCode = 'notConnected' | 'connectTimeout' | 'linkLost' | 'meterNotResponding';

export type RejectionReason =
  | 'wrongPin'
  | 'unknownDriver'
  | 'otherDriverLoggedIn'
  | 'notLoggedIn'
  | 'wrongState'
  | 'unknownTrip'
  | 'outOfPaper'
  | 'interfaceDisabled'
  | 'unsupportedCommand';

export type ErrorCode =
  | LinkErrorCode
  | RejectionReason
  | 'storageFull'
  | 'storageFailed'
  | 'databaseTooNew'
  | 'tripInProgress'
  | 'tripNotSettled'
  | 'tripAlreadyPrinted'
  | 'driverOnShift'
  | 'duplicateDriverId'
  | 'nothingToPay'
  | 'alreadyPaid'
  | 'paymentUnresolved'
  | 'cardUnavailable'
  | 'printInterrupted'
  | 'printUnconfirmed'
  | 'unexpected';

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail?: string,
    options?: { cause: unknown },
  ) {
    super(detail === undefined ? code : `${code}: ${detail}`, options);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
