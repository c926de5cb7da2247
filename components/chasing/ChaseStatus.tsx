import { formatMoney, getPromiseStatus, isSaysPaidActive, type Customer } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortDate } from '@/components/reports/labels';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useCompany } from '@/db/company-scope';
import { useAction } from '@/hooks/use-action';
import { requestConfirmation } from '@/store/confirmation';

import { describePromise, getPromiseBadge, NOTE_STYLES } from './note-style';
import { useAddNote } from './use-add-note';

/** Shows what the team is waiting for: a promise, a payment that the customer says is made, or an answer to a query. */
export function ChaseStatus({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { canCollect, today } = useCompany();
  const status = getPromiseStatus(customer, today);
  const promise = status === 'Open' || status === 'Missed' ? customer.promise : undefined;
  const saysPaidUntil = isSaysPaidActive(customer, today) ? customer.saysPaidUntil : undefined;
  const resumeButton = canCollect && <ResumeButton customer={customer} />;

  return (
    <>
      {customer.hasOpenQuery && <Notice {...NOTE_STYLES.Query} message={t('chasing.openQuery')} />}
      {Boolean(promise ?? saysPaidUntil) && (
        <RowCard>
          {promise && (
            <ListRow
              icon="calendar"
              tone={status === 'Missed' ? 'danger' : 'info'}
              title={describePromise(promise, t)}
              subtitle={
                promise.paidAmount > 0
                  ? t('chasing.promisePaid', { amount: formatMoney(promise.paidAmount, promise.currency) })
                  : t('chasing.promiseUnpaid')
              }
              trailing={status === 'Missed' ? <Badge {...getPromiseBadge(status, t)} /> : resumeButton}
            />
          )}
          {saysPaidUntil && (
            <ListRow
              {...NOTE_STYLES.SaysPaid}
              title={t('chasing.noteTitles.SaysPaid')}
              subtitle={t('chasing.saysPaidUntil', { date: formatShortDate(saysPaidUntil) })}
              trailing={status !== 'Open' && resumeButton}
            />
          )}
        </RowCard>
      )}
    </>
  );
}

function ResumeButton({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const addNote = useAddNote(customer);
  const label = t('chasing.endHoldLabel');
  const resume = useAction(async () => {
    const message = t('chasing.endHoldMessage', { customer: customer.name });
    if (await requestConfirmation({ title: t('chasing.endHoldTitle'), message, confirmLabel: label })) {
      await addNote({ kind: 'HoldEnded', text: '' });
    }
  });
  return <IconButton icon="x" label={label} onPress={resume.start} />;
}
