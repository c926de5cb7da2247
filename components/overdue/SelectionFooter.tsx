import type { Invoice } from '@chukta/core';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemindManySheet } from '@/components/chasing/RemindManySheet';
import { FooterButtons } from '@/components/records/FooterButtons';
import { useDismissKey } from '@/components/ui/use-dismiss-key';
import type { PagedLoadable } from '@/db/loadable';

import type { InvoiceSelection } from './use-invoice-selection';

export function SelectionFooter({
  selection,
  list,
}: {
  selection: InvoiceSelection;
  list: PagedLoadable<Invoice>;
}): ReactNode {
  const { t } = useTranslation();
  const [isReviewing, setIsReviewing] = useState(false);
  const isFocused = useIsFocused();
  useDismissKey(selection.endSelection, isFocused && !isReviewing);
  const listedInvoices = list.data ?? [];
  const selectLabel = list.hasNextPage
    ? t('chasing.selectFirst', { count: listedInvoices.length })
    : t('chasing.selectAll');

  return (
    <>
      <FooterButtons
        buttons={[
          listedInvoices.every(selection.isSelected)
            ? { label: t('chasing.clearSelection'), onPress: selection.clearInvoices }
            : { label: selectLabel, onPress: () => selection.addInvoices(listedInvoices) },
          {
            icon: 'send',
            label: t('chasing.review'),
            isDisabled: selection.invoices.length === 0,
            onPress: () => setIsReviewing(true),
          },
        ]}
      />
      {isReviewing && (
        <RemindManySheet
          invoices={selection.invoices}
          onSent={selection.endSelection}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </>
  );
}
