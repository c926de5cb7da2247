import type { Customer } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteSheet } from '@/components/chasing/NoteSheet';
import { WorklistBody } from '@/components/chasing/WorklistBody';
import { CustomerReminderSheet } from '@/components/reminders/CustomerReminderSheet';
import { Screen } from '@/components/ui/Screen';
import { useWorklist } from '@/db/worklist';

export default function ChaseRoute(): ReactNode {
  const { t } = useTranslation();
  const worklist = useWorklist();
  const [calledCustomer, setCalledCustomer] = useState<Customer | null>(null);
  const [remindedCustomer, setRemindedCustomer] = useState<Customer | null>(null);

  return (
    <Screen title={t('chasing.title')} source={worklist}>
      <WorklistBody worklist={worklist} onDialed={setCalledCustomer} onRemind={setRemindedCustomer} />
      {calledCustomer && <NoteSheet customer={calledCustomer} isAfterCall onClose={() => setCalledCustomer(null)} />}
      {remindedCustomer && (
        <CustomerReminderSheet customer={remindedCustomer} onClose={() => setRemindedCustomer(null)} />
      )}
    </Screen>
  );
}
