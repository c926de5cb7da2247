import { formatMoney, formatMoneyList, type ImportPreview } from '@chukta/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/Card';
import { DisplayAmount } from '@/components/ui/DisplayAmount';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';

export function ImportTotals({ preview: { effects, receivable, layout } }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const { customerCount, invoices, payments, newContactCount, receivableChange } = effects;
  if (customerCount === 0) return null;

  return (
    <>
      {layout?.mapping.kind !== 'Contacts' && (
        <HeroCard accessible>
          <Text variant="secondary" color="onHero">
            {t('imports.receivableAfter')}
          </Text>
          <DisplayAmount color="onHero">{formatMoney(receivable + receivableChange, baseCurrency)}</DisplayAmount>
          <Text variant="secondary" color="onHero">
            {receivableChange === 0
              ? t('imports.receivableSame')
              : t('imports.receivableNow', { amount: formatMoney(receivable, baseCurrency) })}
          </Text>
        </HeroCard>
      )}
      <RowCard>
        <ListRow
          icon="users"
          title={t('common.customers', { count: customerCount })}
          trailing={<NewBadge count={effects.newCustomerCount} />}
        />
        {invoices.count > 0 && (
          <ListRow
            icon="file-text"
            title={t('common.invoices', { count: invoices.count })}
            subtitle={formatMoneyList(invoices.amountsByCurrency)}
            trailing={<NewBadge count={effects.newInvoiceCount} />}
          />
        )}
        {payments.count > 0 && (
          <ListRow
            icon="arrow-down-left"
            title={t('imports.payments', { count: payments.count })}
            subtitle={formatMoneyList(payments.amountsByCurrency)}
            trailing={<NewBadge count={effects.newPaymentCount} />}
          />
        )}
        {newContactCount > 0 && <ListRow icon="at-sign" title={t('imports.contacts', { count: newContactCount })} />}
      </RowCard>
    </>
  );
}

function NewBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return count > 0 && <Badge tone="primary" label={t('imports.newCount', { count })} />;
}

export function ImportNotices({
  preview: { effects, notes, unreadSheetNames, rejectedRowCount },
}: {
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const warnings = compact([
    effects.editCount + effects.customerCount === 0 && t('imports.nothingUsable'),
    rejectedRowCount > 0 && t('imports.rejected', { count: rejectedRowCount }),
    effects.raisedInvoiceCount > 0 && t('imports.raised', { count: effects.raisedInvoiceCount }),
    effects.mismatchedCustomerCount > 0 && t('imports.mismatched', { count: effects.mismatchedCustomerCount }),
  ]);
  const remarks = compact([
    effects.editCount === 0 && effects.customerCount > 0 && t('imports.upToDate'),
    effects.removedRecordCount > 0 && t('imports.removed', { count: effects.removedRecordCount }),
    effects.unallocatedChange > 0 &&
      t('imports.unallocated', { amount: formatMoney(effects.unallocatedChange, baseCurrency) }),
    unreadSheetNames.length > 0 && t('imports.unreadSheets', { names: unreadSheetNames.join(', ') }),
    ...notes,
  ]);

  return (
    <>
      {warnings.map((message) => (
        <Notice key={message} tone="warning" icon="alert-triangle" message={message} />
      ))}
      {remarks.map((message) => (
        <Notice key={message} message={message} />
      ))}
    </>
  );
}
