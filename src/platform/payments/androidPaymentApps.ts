// Both payment apps on Android, over the PaymentHandoff module.

import { SUMUP, SWITCHIO } from '../../config/paymentApps';
import type { PaymentApp, PaymentApps } from '../../services/payments/PaymentApp';
import type { Spec as PaymentHandoff } from '../specs/NativePaymentHandoff';
import { createResultMethods, type ResultInbox } from './resultInbox';
import { createSumUpApp, type UrlOpener } from './sumUpApp';
import {
  buildPaymentUrl,
  buildQueryUrl,
  parsePaymentEntry,
  parseQueryEntry,
} from './switchioProtocol';

export function createAndroidPaymentApps(handoff: PaymentHandoff, linking: UrlOpener): PaymentApps {
  return {
    bank_mpos: createSwitchioApp(handoff),
    provider2: createSumUpApp({
      os: 'android',
      affiliateKey: handoff.getSumUpAffiliateKey(),
      linking,
      inbox: createInbox(handoff, 'sumup'),
      openSignIn: () => handoff.openApp(SUMUP.androidPackage),
    }),
  };
}

function createSwitchioApp(handoff: PaymentHandoff): PaymentApp {
  const { intentAction, paymentUrl } = SWITCHIO;
  return {
    ...createResultMethods(createInbox(handoff, 'switchio'), parsePaymentEntry),

    async getAvailability() {
      const isInstalled = await handoff.canStartActivity(intentAction, paymentUrl);
      return isInstalled ? 'available' : 'notInstalled';
    },

    startPayment: request =>
      handoff.startPayment(intentAction, buildPaymentUrl(request), request.reference),

    queryApproval: reference =>
      handoff
        .startQuery(intentAction, buildQueryUrl(reference), reference)
        .then(parseQueryEntry, () => null),
  };
}

function createInbox(handoff: PaymentHandoff, inboxName: 'switchio' | 'sumup'): ResultInbox {
  return {
    read: () => handoff.readInbox(inboxName),
    remove: entry => handoff.removeFromInbox(inboxName, entry),
    onEntry(listener) {
      const subscription = handoff.onInboxEntry(name => {
        if (name === inboxName) listener();
      });
      return () => subscription.remove();
    },
  };
}
