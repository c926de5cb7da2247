import { z } from 'zod';

import { idSchema } from '../entities/fields';
import type { Language } from '../entities/language';
import type { CompanyNotification, NotificationKind } from '../entities/notification';

export interface PushText {
  title: string;
  body: string;
}

/** These show on a lock screen and pass through Google or Apple, so they take no name and no amount. */
export const PUSH_TEXTS: Record<NotificationKind, Record<Language, PushText>> = {
  PaymentReceived: {
    en: { title: 'Payment received', body: 'Open Chukta to see who paid.' },
    hi: { title: 'भुगतान मिला', body: 'किसने भुगतान किया, यह देखने के लिए Chukta खोलें।' },
  },
  ReminderFailed: {
    en: { title: 'A reminder failed', body: 'Open Chukta to see what went wrong.' },
    hi: { title: 'रिमाइंडर नहीं पहुँचा', body: 'कारण देखने के लिए Chukta खोलें।' },
  },
  PromiseMissed: {
    en: { title: 'A promise was missed', body: 'Open Chukta to see whom to call.' },
    hi: { title: 'भुगतान का वादा पूरा नहीं हुआ', body: 'किसे कॉल करना है, यह देखने के लिए Chukta खोलें।' },
  },
  ConnectorStale: {
    en: { title: 'Your books have stopped syncing', body: 'No sync for a day. Check the computer with the connector.' },
    hi: { title: 'बही-खाते का सिंक रुक गया है', body: 'एक दिन से सिंक नहीं हुआ। कनेक्टर वाला कंप्यूटर जाँचें।' },
  },
  BankDetailChanged: {
    en: { title: 'Bank details changed', body: 'If you did not change them, open Chukta now.' },
    hi: { title: 'बैंक विवरण बदला गया', body: 'अगर यह बदलाव आपने नहीं किया, तो अभी Chukta खोलें।' },
  },
};

/** What a tap opens. It is the whole data of a push message, whose values FCM requires to be strings. */
export const notificationTargetSchema = z.union([
  z.object({ companyId: idSchema, screen: z.enum(['payment', 'invoice', 'customer']), recordId: idSchema }),
  z.object({ companyId: idSchema, screen: z.enum(['notifications', 'connector', 'bankDetail']) }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export function getNotificationTarget({ companyId, event }: CompanyNotification): NotificationTarget {
  switch (event.kind) {
    case 'PaymentReceived': {
      const onlyPayment = event.paymentCount === 1 ? event.payments[0] : undefined;
      return onlyPayment
        ? { companyId, screen: 'payment', recordId: onlyPayment.id }
        : { companyId, screen: 'notifications' };
    }
    case 'ReminderFailed':
      return event.invoiceId
        ? { companyId, screen: 'invoice', recordId: event.invoiceId }
        : { companyId, screen: 'customer', recordId: event.customerId };
    case 'PromiseMissed':
      return { companyId, screen: 'customer', recordId: event.customerId };
    case 'ConnectorStale':
      return { companyId, screen: 'connector' };
    case 'BankDetailChanged':
      return { companyId, screen: 'bankDetail' };
  }
}
