import type { Customer } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

/** Says that `customer` already has the name that is being typed. */
export function DuplicateNameNotice({ customer: { name, source } }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="warning" icon="alert-triangle" message={t(`customers.duplicateName.${source}`, { name })} />;
}
