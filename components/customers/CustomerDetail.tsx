import { getOverview, getUndisputedTotals, type Customer } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChaseStatus } from '@/components/chasing/ChaseStatus';
import { NoteSheet } from '@/components/chasing/NoteSheet';
import { useCall } from '@/components/chasing/use-call';
import { PendingNotice } from '@/components/records/DetailParts';
import { FooterButtons, type FooterButton } from '@/components/records/FooterButtons';
import { CustomerReminderSheet } from '@/components/reminders/CustomerReminderSheet';
import { ShareStatementButton } from '@/components/statements/ShareStatementButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCompany } from '@/db/company-scope';
import type { Loadable } from '@/db/loadable';
import type { WithPending } from '@/db/pending';

import { AutomationRow } from './AutomationRow';
import { BalanceCard } from './BalanceCard';
import { CustomerMenu } from './CustomerMenu';
import { SectionBody } from './sections/SectionBody';
import { useContactsSection } from './sections/use-contacts-section';
import { useHistorySection } from './sections/use-history-section';
import { useInvoicesSection } from './sections/use-invoices-section';
import { useLedgerSection } from './sections/use-ledger-section';

const SECTION_NAMES = ['invoices', 'ledger', 'history', 'contacts'] as const;

type SheetName = 'call' | 'note' | 'reminder';

function useFooterButtons(customer: Customer, openSheet: (name: SheetName) => void): FooterButton[] {
  const { t } = useTranslation();
  const { canCollect, canRemind, today } = useCompany();
  const startCall = useCall(customer.id, () => openSheet('call'));
  const hasOverdue = getOverview(getUndisputedTotals(customer), today).overdue.invoiceCount > 0;
  // Three buttons fit on a line. The menu offers the payment too.
  const hasSpaceForPayment = !startCall || !hasOverdue;

  return compact<FooterButton | false | null>([
    startCall && { icon: 'phone', label: t('customers.call'), onPress: startCall },
    canCollect && {
      icon: 'edit-3',
      label: t('chasing.note'),
      accessibilityLabel: t('chasing.noteTitle'),
      onPress: () => openSheet('note'),
    },
    canCollect &&
      hasSpaceForPayment &&
      customer.source === 'Manual' && {
        icon: 'plus',
        label: t('payments.kinds.Receipt'),
        accessibilityLabel: t('payments.add'),
        onPress: () => router.push(`/payments/new?customerId=${customer.id}`),
      },
    canRemind && hasOverdue && { icon: 'send', label: t('customers.remind'), onPress: () => openSheet('reminder') },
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
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const footerButtons = useFooterButtons(customer, setSheetName);
  // Each section reads its first page at once, so that it opens without a wait and is cached for offline use.
  const sections = {
    invoices: useInvoicesSection(customer),
    ledger: useLedgerSection(customer),
    history: useHistorySection(customer, sectionName === 'history'),
    contacts: useContactsSection(customer),
  };

  const header = (
    <>
      <BalanceCard customer={customer} />
      <ChaseStatus customer={customer} />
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
      actions={
        <>
          <ShareStatementButton customer={customer} />
          {canCollect && customer.source === 'Manual' && <CustomerMenu customer={customer} />}
        </>
      }
      footer={footerButtons.length > 0 && <FooterButtons buttons={footerButtons} />}
    >
      <SectionBody section={sections[sectionName]} header={header} />
      {sheetName === 'reminder' && <CustomerReminderSheet customer={customer} onClose={closeSheet} />}
      {(sheetName === 'call' || sheetName === 'note') && (
        <NoteSheet customer={customer} isAfterCall={sheetName === 'call'} onClose={closeSheet} />
      )}
    </Screen>
  );
}
