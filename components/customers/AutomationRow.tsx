import type { Customer } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowupStatus } from '@/components/followups/use-followup-status';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useCommands } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useAction } from '@/hooks/use-action';

export function AutomationRow({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const { enqueueCommand } = useCommands();
  const status = useFollowupStatus(customer);
  const setEnabled = useAction((isEnabled: boolean) =>
    enqueueCommand(
      'setAutomationPaused',
      { customerId: customer.id, automationPaused: !isEnabled },
      { title: t(isEnabled ? 'customers.resume' : 'customers.pause'), subtitle: customer.name },
    ),
  );

  const title = t('customers.automation');
  return (
    <RowCard>
      <ListRow
        icon="repeat"
        title={title}
        subtitle={status}
        trailing={canCollect && <Toggle label={title} value={!customer.automationPaused} onChange={setEnabled.start} />}
      />
    </RowCard>
  );
}
