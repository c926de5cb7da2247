import { toDecimal } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shareCsv } from '@/components/reports/share-csv';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useSingleton } from '@/db/company';
import { useCompany } from '@/db/company-scope';
import { listCustomersWithoutContact } from '@/db/import';
import { useUserScope } from '@/db/user-scope';
import { useAction } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { showToast } from '@/store/toast';

export function StartStep({ onChooseFiles }: { onChooseFiles: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUnfinished = useSingleton('activity').data?.isImporting;

  return (
    <Screen
      title={t('imports.title')}
      footer={<Button icon="upload" label={t('imports.chooseFile')} onPress={onChooseFiles} isDisabled={!isOnline} />}
    >
      <ScrollBody>
        {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('imports.offline')} />}
        {isUnfinished && <Notice tone="warning" icon="pause-circle" message={t('imports.unfinished')} />}
        <Card gap="sm" align="center">
          <IconTile icon="upload" size={56} isRound />
          <Text variant="title" role="heading" align="center">
            {t('imports.startTitle')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('imports.startMessage')}
          </Text>
          <Text variant="secondary" weight="medium" color="primary" align="center">
            {t('imports.formats')}
          </Text>
        </Card>
        <MissingContactsRow />
        <SectionHeading title={t('imports.guideTitle')} />
        <RowCard>
          {Object.values(t('imports.guide', { returnObjects: true })).map(({ product, reports }) => (
            <ListRow key={product} title={product} subtitle={reports} />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}

function MissingContactsRow(): ReactNode {
  const { t } = useTranslation();
  const { dataSource } = useUserScope();
  const { companyId } = useCompany();

  const downloadList = useAction(async () => {
    const customers = await listCustomersWithoutContact(dataSource, companyId);
    if (customers.length === 0) return showToast(t('imports.noMissingContacts'));
    // The headers stay in English, which is how the reader recognizes the filled-in list.
    const rows = customers.map(({ name, balance }) => [name, '', '', toDecimal(balance)]);
    return shareCsv(t('imports.missingContactsFile'), [['Customer', 'Email', 'Mobile', 'Owes'], ...rows]);
  });

  return (
    <RowCard>
      <ListRow
        icon="download"
        title={t('imports.missingContacts')}
        subtitle={t('imports.missingContactsHint')}
        onPress={downloadList.start}
      />
    </RowCard>
  );
}
