import {
  formatCalendarDate,
  formatMoney,
  formatTypedAmount,
  getPayableAmount,
  parseTypedAssignments,
  type Invoice,
  type Payment,
} from '@chukta/core';
import { clamp } from 'es-toolkit';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/records/DetailParts';
import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { LoadableView } from '@/components/ui/LoadableView';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';
import { useCustomerInvoices } from '@/db/invoice';
import { useAction } from '@/hooks/use-action';
import { describeReason } from '@/locales/describe-error';

import { AssignmentRow } from './AssignmentRow';

interface AssignSheetProps extends PropsWithChildren {
  payment: Payment;
  onClose: () => void;
}

/** Spreads what `payment` has left over its customer's open invoices. `children` are further buttons. */
export function AssignSheet({ payment, onClose, children }: AssignSheetProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const openInvoices = useCustomerInvoices(payment.customerId, 'open');
  const invoices = (openInvoices.data ?? []).filter(
    (invoice) => getPayableAmount(invoice, payment.currency, baseCurrency) > 0,
  );
  const customer = payment.customerName;

  return (
    <Sheet
      title={t('payments.assignTitle', { amount: formatMoney(payment.unallocated, payment.currency) })}
      subtitle={t('payments.assignSubtitle', { customer, date: formatCalendarDate(payment.date) })}
      onClose={onClose}
    >
      <Column gap="xs">
        <LoadableView
          source={openInvoices}
          errorTitle={t('overdue.loadFailed')}
          skeleton={<SkeletonRows rowCount={3} />}
        >
          {() =>
            invoices.length === 0 ? (
              <EmptySection icon="file-text" message={t('payments.noOpenInvoice', { customer })} />
            ) : (
              <AssignmentForm payment={payment} invoices={invoices} onClose={onClose}>
                <ShowMoreButton source={openInvoices} />
              </AssignmentForm>
            )
          }
        </LoadableView>
        {children}
      </Column>
    </Sheet>
  );
}

function AssignmentForm({
  payment,
  invoices,
  onClose,
  children,
}: AssignSheetProps & { invoices: Invoice[] }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const submitEdit = useSubmitEdit();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const { assignments, remainder, errorsByInvoiceId } = parseTypedAssignments(texts, {
    payment,
    invoices,
    baseCurrency,
  });
  const { currency } = payment;

  const assign = useAction(async () => {
    const amount = formatMoney(payment.unallocated - remainder, currency);
    await submitEdit(
      'assignPayment',
      { paymentId: payment.id, assignments },
      {
        title: t('payments.assignTitle', { amount }),
        subtitle: payment.customerName,
        appliedMessage: t('payments.assigned', { amount }),
      },
    );
    onClose();
  }, 'inline');

  function renderRow(invoice: Invoice): ReactNode {
    const payableAmount = getPayableAmount(invoice, currency, baseCurrency);
    // The balances are refreshed before the command finishes, and would then contradict the amounts that it sent.
    const error = assign.isRunning ? undefined : errorsByInvoiceId[invoice.id];
    const setText = (text: string): void => setTexts({ ...texts, [invoice.id]: text });
    return (
      <AssignmentRow
        key={invoice.id}
        number={invoice.number}
        openAmountText={formatMoney(payableAmount, currency)}
        currency={currency}
        text={texts[invoice.id] ?? ''}
        error={error && describeReason(error.reason, error.parameters)}
        onChangeText={setText}
        onFill={() => setText(formatTypedAmount(clamp(remainder, 0, payableAmount), currency))}
      />
    );
  }

  return (
    <Column gap="md">
      <RowCard>{invoices.map(renderRow)}</RowCard>
      {children}
      <Remainder payment={payment} remainder={remainder} />
      <ErrorText message={assign.errorMessage} />
      <Button
        label={t('payments.assignTo', { count: assignments.length })}
        onPress={assign.start}
        isLoading={assign.isRunning}
        isDisabled={assignments.length === 0 || Object.keys(errorsByInvoiceId).length > 0}
      />
    </Column>
  );
}

function Remainder({ payment, remainder }: { payment: Payment; remainder: number }): ReactNode {
  const { t } = useTranslation();
  const assignedPercent = remainder > 0 ? Math.floor(100 - (100 * remainder) / payment.unallocated) : 100;

  return (
    <Column gap="sm">
      <Row accessible gap="sm" justify="space-between">
        <Text variant="secondary" color="textSecondary">
          {t('payments.leftToAssign')}
        </Text>
        <Text weight="semibold" color={remainder < 0 ? 'danger' : 'text'} isTabular>
          {formatMoney(remainder, payment.currency)}
        </Text>
      </Row>
      <ProgressBar
        label={t('payments.assignedShare')}
        percent={assignedPercent}
        tone={remainder < 0 ? 'danger' : 'primary'}
      />
    </Column>
  );
}
