import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/use-action';
import { IS_CONTACT_PICKER_SUPPORTED, pickPhoneContact, type PhoneContact } from '@/services/phone-contacts';
import { showToast } from '@/store/toast';

export function PickContactButton({ onPick }: { onPick: (contact: PhoneContact) => void }): ReactNode {
  const { t } = useTranslation();
  const pick = useAction(async () => {
    const result = await pickPhoneContact();
    if (result === 'denied') showToast(t('contacts.pickDenied'));
    else if (result !== 'cancelled') onPick(result);
  });

  return (
    IS_CONTACT_PICKER_SUPPORTED && <Button variant="soft" icon="book" label={t('contacts.pick')} onPress={pick.start} />
  );
}
