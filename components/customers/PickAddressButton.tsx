import type { ContactAddress } from '@chukta/core';
import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import type { PhoneContact } from '@/services/phone-contacts';
import { showToast } from '@/store/toast';

import { PickContactButton } from './PickContactButton';

/** Picks one number or e-mail address from the phone's contacts, and asks which when the contact has several. */
export function PickAddressButton({ onPick }: { onPick: (address: ContactAddress) => void }): ReactNode {
  const { t } = useTranslation();
  const [candidates, setCandidates] = useState<ContactAddress[]>([]);

  function handlePick({ mobiles, emails }: PhoneContact): void {
    const addresses = [
      ...uniq(mobiles).map((value): ContactAddress => ({ kind: 'Mobile', value })),
      ...uniq(emails).map((value): ContactAddress => ({ kind: 'Email', value })),
    ];
    if (addresses.length > 1) setCandidates(addresses);
    else if (addresses[0]) onPick(addresses[0]);
    else showToast(t('contacts.pickEmpty'));
  }

  return (
    <>
      <PickContactButton onPick={handlePick} />
      {candidates.length > 0 && (
        <ChoiceSheet<ContactAddress | null>
          label={t('contacts.pickWhich')}
          options={candidates.map((address) => ({ value: address, label: address.value }))}
          value={null}
          onChange={(address) => address && onPick(address)}
          onClose={() => setCandidates([])}
        />
      )}
    </>
  );
}
