import { formatCalendarDate, getPresetPeriod, type Customer } from '@chukta/core';
import { toByteArray } from 'base64-js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DemoExitButton } from '@/components/demo/DemoExitButton';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { callOnline } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useUserScope } from '@/db/user-scope';
import { useAction } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { shareFile } from '@/services/share-file';

const PERIODS = ['threeMonths', 'thisYear', 'all'] as const;

export function PdfSection({ customer, onClose }: { customer: Customer; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { server, isDemo } = useUserScope();
  const { companyId, today } = useCompany();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('thisYear');
  const startDate = period === 'all' ? null : getPresetPeriod(period, today).startDate;
  const periodNote = startDate
    ? t('statements.ledgerFrom', { date: formatCalendarDate(startDate) })
    : t('statements.ledgerFromStart');

  const share = useAction(async () => {
    const { base64 } = await callOnline(server, 'getStatementPdf', { companyId, customerId: customer.id, startDate });
    const name = t('statements.fileName', { date: today, customer: customer.name });
    await shareFile({ name, extension: 'pdf', content: new Uint8Array(toByteArray(base64)) });
  }, 'inline');

  return (
    <>
      <RowCard>
        <ListRow icon="file-text" title={t('statements.pdfTitle')} subtitle={t('statements.pdfContents')} />
      </RowCard>
      <Column gap="sm">
        <SegmentedControl
          label={t('statements.period')}
          options={PERIODS.map((value) => ({ value, label: t(`statements.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        <Text variant="secondary" color="textSecondary">
          {`${periodNote} ${t('statements.maskedNote')}`}
        </Text>
      </Column>
      {isDemo ? (
        <>
          <Notice message={t('statements.demoNote')} />
          <DemoExitButton onExit={onClose} />
        </>
      ) : (
        <>
          {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('statements.offline')} />}
          <ErrorText message={share.errorMessage} />
          <Button
            icon="share-2"
            label={t('statements.share')}
            onPress={share.start}
            isLoading={share.isRunning}
            isDisabled={!isOnline}
          />
        </>
      )}
    </>
  );
}
