import { formatMobile } from '@chukta/core';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/db/company-scope';
import { useContacts } from '@/db/contact';
import { showToast } from '@/store/toast';

/**
 * Returns a function that dials the customer, or null without a mobile number or the permission. `onDialed` runs as the
 * dialer opens, so whatever it shows is on screen when the user returns.
 */
export function useCall(customerId: string, onDialed: () => void): (() => void) | null {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const mobiles = useContacts(customerId).data?.filter(({ kind }) => kind === 'Mobile');
  const mobile = mobiles?.find(({ primary }) => primary) ?? mobiles?.[0];
  if (!canCollect || !mobile) return null;

  // `openURL` rejects on a device without telephony.
  const showNumber = (): void => showToast(t('chasing.callNotPlaced', { number: formatMobile(mobile.value) }));
  return () => void openURL(`tel:${mobile.value}`).then(onDialed, showNumber);
}
