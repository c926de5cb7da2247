import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditCompanyForm } from '@/components/companies/EditCompanyForm';
import { OwnedCompanyGuard } from '@/components/companies/OwnedCompanyGuard';

export default function EditCompanyRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnedCompanyGuard title={t('companies.editTitle')}>
      {(company) => <EditCompanyForm company={company} />}
    </OwnedCompanyGuard>
  );
}
