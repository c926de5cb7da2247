import { getDaysLate, type CalendarDate, type Invoice } from '@chukta/core';
import type { TFunction } from 'i18next';

import type { BadgeProps } from '@/components/ui/Badge';

/** Says when an open invoice is due, and what became of any other. */
export function getInvoiceBadge(invoice: Invoice, today: CalendarDate, t: TFunction): BadgeProps {
  if (invoice.isVoid) return { icon: 'slash', label: t('invoices.statuses.Void') };
  if (!invoice.isOpen) return { tone: 'primary', icon: 'check', label: t('invoices.statuses.Paid') };
  return invoice.dispute ? getDisputedBadge(t) : getDueBadge(getDaysLate(invoice, today), t);
}

export function getDisputedBadge(t: TFunction): BadgeProps {
  return { tone: 'warning', icon: 'flag', label: t('chasing.disputed') };
}

export function getDueBadge(daysLate: number, t: TFunction): BadgeProps {
  if (daysLate > 0)
    return { tone: daysLate > 60 ? 'danger' : 'warning', label: t('common.daysLate', { count: daysLate }) };
  return { label: daysLate === 0 ? t('invoices.dueToday') : t('invoices.dueIn', { count: -daysLate }) };
}
