import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteCompanyForm } from '@/components/companies/DeleteCompanyForm';
import { OwnedCompanyGuard } from '@/components/companies/OwnedCompanyGuard';

export default function DeleteCompanyRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnedCompanyGuard title={t('companies.deletion.title')}>
      {(company) => <DeleteCompanyForm company={company} />}
    </OwnedCompanyGuard>
  );
}
