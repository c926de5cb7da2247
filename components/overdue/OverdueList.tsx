import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import type { OverdueInvoices } from '@/db/overdue';
import { useStoredStateLookup } from '@/db/reminder';

import { InvoiceButton } from './InvoiceButton';
import { OverdueRow } from './OverdueRow';
import type { InvoiceSelection } from './use-invoice-selection';

interface OverdueListProps {
  invoices: OverdueInvoices;
  selection: InvoiceSelection | null;
  /** Absent while no filter is set. */
  onClearFilters?: () => void;
}

export function OverdueList({ invoices, selection, onClearFilters }: OverdueListProps): ReactNode {
  const { t } = useTranslation();
  const getStoredState = useStoredStateLookup();

  return (
    <PagedList
      source={invoices}
      errorTitle={t('overdue.loadFailed')}
      header={invoices.isSearchTruncated && <Notice message={t('overdue.searchTruncated')} />}
      renderRow={(invoice) =>
        selection ? (
          <InvoiceButton
            invoice={invoice}
            isChecked={selection.isSelected(invoice)}
            onPress={() => selection.toggleInvoice(invoice)}
          />
        ) : (
          <OverdueRow invoice={invoice} storedState={getStoredState(invoice)} />
        )
      }
      emptyView={
        onClearFilters ? (
          <StatusView
            icon="search"
            tone="neutral"
            title={t('overdue.noMatchTitle')}
            message={t('overdue.noMatchMessage')}
          >
            <Button variant="soft" label={t('overdue.clearFilters')} onPress={onClearFilters} />
          </StatusView>
        ) : (
          <StatusView icon="check" title={t('overdue.emptyTitle')} message={t('overdue.emptyMessage')} />
        )
      }
    />
  );
}
