// Requests and results of the bank's mPOS app.

import {
  buildPaymentUrl,
  parsePaymentEntry,
  parseQueryEntry,
} from '../../../src/platform/payments/switchioProtocol';

const reference = 'ref-1';
const APPROVAL = {
  responseCode: 'OK',
  authCode: 'A1B2C3',
  transactionId: reference,
  sequenceNumber: '001002',
};
const APPROVED_RESULT = {
  reference,
  status: 'approved',
  authCode: 'A1B2C3',
  terminalRef: '001002',
};

const createEntry = (resultCode, transaction) =>
  JSON.stringify({ reference, resultCode, transaction });

test('the request holds only the reference, the amount in haléře and the currency', () => {
  const url = new URL(buildPaymentUrl({ reference, amountMinor: 25_050 }));
  expect(url.href).toMatch(/^app:\/\/switchiopay\/api\/main\/v8\/payment\?data=%7B/);
  expect(JSON.parse(url.searchParams.get('data'))).toEqual({
    transactionId: reference,
    amount: 25_050,
    currencyCode: 203,
  });
});

describe('a payment result', () => {
  test('is approved with its codes and without the card number', () => {
    const entry = createEntry(-1, { ...APPROVAL, pan: '411111******1111' });
    expect(parsePaymentEntry(entry)).toEqual(APPROVED_RESULT);
  });

  test('stays approved when an optional field is malformed', () => {
    const entry = createEntry(-1, { responseCode: 'OK', authCode: null, sequenceNumber: 7 });
    expect(parsePaymentEntry(entry)).toEqual({ reference, status: 'approved', terminalRef: '7' });
  });

  test.each([0, -1])('is declined with result code %d and a refusal', resultCode => {
    const entry = createEntry(resultCode, { responseCode: '051', responseMessage: 'Zamítnuto' });
    expect(parsePaymentEntry(entry)).toEqual({
      reference,
      status: 'declined',
      failureMessage: 'Zamítnuto',
    });
  });

  test.each([
    [1, 'terminalNotReady'],
    [2, 'terminalBusy'],
  ])('is an error with result code %d', (resultCode, failureCause) => {
    const expected = { reference, status: 'error', failureCause };
    expect(parsePaymentEntry(createEntry(resultCode))).toEqual(expected);
  });

  test.each([
    ['a failure without data', createEntry(0)],
    ['a success without data', createEntry(-1)],
    ['an empty response code', createEntry(0, { responseCode: '' })],
    ['a failure that also says OK', createEntry(0, APPROVAL)],
    ['an approval of another payment', createEntry(-1, { ...APPROVAL, transactionId: 'ref-0' })],
    ['a refusal of another payment', createEntry(0, { responseCode: '051', transactionId: 'x' })],
    ['an undocumented result code', createEntry(9, { responseCode: '051' })],
  ])('is unknown after %s', (_description, entry) => {
    expect(parsePaymentEntry(entry)).toEqual({ reference, status: 'unknown' });
  });

  test.each(['{', '{}', 'null'])('is null for the entry %s', entry => {
    expect(parsePaymentEntry(entry)).toBeNull();
  });
});

describe('a query result', () => {
  test('proves an approval of the queried payment', () => {
    expect(parseQueryEntry(createEntry(-1, APPROVAL))).toEqual(APPROVED_RESULT);
  });

  test.each([
    ['not found', createEntry(0, { responseCode: 'NOT_FOUND', transactionId: reference })],
    ['no data', createEntry(0)],
    ['a busy terminal', createEntry(2)],
    ['no transaction ID', createEntry(-1, { ...APPROVAL, transactionId: undefined })],
    ['no authorisation code', createEntry(-1, { ...APPROVAL, authCode: '' })],
  ])('proves nothing with %s', (_description, entry) => {
    expect(parseQueryEntry(entry)).toBeNull();
  });
});
