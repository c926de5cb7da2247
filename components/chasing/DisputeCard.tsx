import { disputeSchema, formatCalendarDate, type Dispute, type Invoice } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCommands } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useUserScope } from '@/db/user-scope';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { playHaptic } from '@/services/haptics';
import { requestConfirmation } from '@/store/confirmation';

import { deleteDraft, getDraft, useDraftSaving } from './drafts';
import { NOTE_INPUT_PROPS } from './note-input';
import { NOTE_STYLES } from './note-style';

/** Shows the invoice's dispute, or offers to raise one. */
export function DisputeCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const [isDisputing, setIsDisputing] = useState(false);

  return (
    <>
      {invoice.dispute && <OpenDispute invoice={invoice} dispute={invoice.dispute} />}
      {!invoice.dispute && invoice.isOpen && canCollect && (
        <RowCard>
          <ListRow icon="flag" tone="neutral" title={t('chasing.dispute')} onPress={() => setIsDisputing(true)} />
        </RowCard>
      )}
      {isDisputing && <DisputeSheet invoice={invoice} onClose={() => setIsDisputing(false)} />}
    </>
  );
}

function OpenDispute({ invoice, dispute }: { invoice: Invoice; dispute: Dispute }): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const { enqueueCommand } = useCommands();
  const { id: invoiceId, customerId, customerName, number } = invoice;
  const label = t('chasing.resolve');

  const resolve = useAction(async () => {
    const question = { title: t('chasing.resolveTitle'), message: t('chasing.resolveMessage', { number }) };
    if (!(await requestConfirmation({ ...question, confirmLabel: label }))) return;
    const title = t('chasing.noteTitles.DisputeResolved', { number });
    await enqueueCommand('resolveDispute', { customerId, invoiceId }, { title, subtitle: customerName });
  });

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconTile {...NOTE_STYLES.Dispute} />
        <Column isFlexible gap="xs">
          <Text weight="semibold">{t('chasing.disputedSince', { date: formatCalendarDate(dispute.date) })}</Text>
          <Text selectable>{dispute.reason}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('chasing.disputeHint')}
          </Text>
        </Column>
      </Row>
      {canCollect && <Button variant="soft" label={label} onPress={resolve.start} />}
    </Card>
  );
}

function DisputeSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { enqueueCommand } = useCommands();
  const { id: invoiceId, companyId, customerId, customerName } = invoice;
  const { userId } = useUserScope();
  const draftKey = `${userId}/dispute/${companyId}/${invoiceId}`;
  const title = t('chasing.disputeTitle', { number: invoice.number });
  const { control, submit } = useSchemaForm({
    schema: disputeSchema.pick({ reason: true }),
    defaultValues: { reason: getDraft(draftKey) },
    async onSubmit({ reason }) {
      await enqueueCommand('disputeInvoice', { customerId, invoiceId, reason }, { title, subtitle: customerName });
      playHaptic('success');
      deleteDraft(draftKey);
      onClose();
    },
  });
  useDraftSaving(draftKey, useWatch({ control, name: 'reason' }));

  return (
    <Sheet title={title} subtitle={customerName} onClose={onClose}>
      <TextField
        control={control}
        name="reason"
        label={t('chasing.disputeReason')}
        placeholder={t('chasing.disputePlaceholder')}
        hint={t('chasing.disputeHint')}
        {...NOTE_INPUT_PROPS}
      />
      <ErrorText message={submit.errorMessage} />
      <Button label={t('chasing.saveDispute')} onPress={submit.start} isLoading={submit.isRunning} />
    </Sheet>
  );
}
