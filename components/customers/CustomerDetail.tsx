import { getOverview, type Customer } from '@chukta/core';
import { compact } from 'es-toolkit';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingNotice } from '@/components/records/DetailParts';
import { FooterButtons, type FooterButton } from '@/components/records/FooterButtons';
import { CustomerReminderSheet } from '@/components/reminders/CustomerReminderSheet';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCompany } from '@/db/company-scope';
import { useContacts } from '@/db/contact';
import type { Loadable } from '@/db/loadable';
import type { WithPending } from '@/db/pending';
import { useAction } from '@/hooks/use-action';

import { AutomationRow } from './AutomationRow';
import { BalanceCard } from './BalanceCard';
import { CustomerMenu } from './CustomerMenu';
import { SectionBody } from './sections/SectionBody';
import { useContactsSection } from './sections/use-contacts-section';
import { useHistorySection } from './sections/use-history-section';
import { useInvoicesSection } from './sections/use-invoices-section';
import { useLedgerSection } from './sections/use-ledger-section';

const SECTION_NAMES = ['invoices', 'ledger', 'history', 'contacts'] as const;

function useFooterButtons(customer: Customer, onRemind: () => void): FooterButton[] {
  const { t } = useTranslation();
  const { canCollect, canRemind, today } = useCompany();
  const mobile = useContacts(customer.id).data?.find(({ kind, primary }) => kind === 'Mobile' && primary);
  const call = useAction((number: string) => openURL(`tel:${number}`));
  const hasOverdue = getOverview(customer.totals, today).overdue.invoiceCount > 0;

  return compact<FooterButton | false | undefined>([
    canCollect && mobile && { icon: 'phone', label: t('customers.call'), onPress: () => call.start(mobile.value) },
    canCollect &&
      customer.source === 'Manual' && {
        icon: 'plus',
        label: t('payments.kinds.Receipt'),
        accessibilityLabel: t('payments.add'),
        onPress: () => router.push(`/payments/new?customerId=${customer.id}`),
      },
    canRemind && hasOverdue && { icon: 'send', label: t('customers.remind'), onPress: onRemind },
  ]);
}

interface CustomerDetailProps {
  customer: WithPending<Customer>;
  source: Loadable<unknown>;
  initialSection?: string;
}

export function CustomerDetail({ customer, source, initialSection }: CustomerDetailProps): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const [sectionName, setSectionName] = useState(SECTION_NAMES.find((name) => name === initialSection) ?? 'invoices');
  const [isReminding, setIsReminding] = useState(false);
  const footerButtons = useFooterButtons(customer, () => setIsReminding(true));
  // Each section reads its first page at once, so that it opens without a wait and is cached for offline use.
  const sections = {
    invoices: useInvoicesSection(customer),
    ledger: useLedgerSection(customer),
    history: useHistorySection(customer),
    contacts: useContactsSection(customer),
  };

  const header = (
    <>
      <BalanceCard customer={customer} />
      <AutomationRow customer={customer} />
      {customer.isPending && <PendingNotice />}
      <SegmentedControl
        label={t('customers.sectionLabel')}
        options={SECTION_NAMES.map((value) => ({ value, label: t(`customers.sections.${value}`) }))}
        value={sectionName}
        onChange={setSectionName}
      />
    </>
  );

  return (
    <Screen
      title={customer.name}
      source={source}
      actions={canCollect && customer.source === 'Manual' && <CustomerMenu customer={customer} />}
      footer={footerButtons.length > 0 && <FooterButtons buttons={footerButtons} />}
    >
      <SectionBody section={sections[sectionName]} header={header} />
      {isReminding && <CustomerReminderSheet customer={customer} onClose={() => setIsReminding(false)} />}
    </Screen>
  );
}
