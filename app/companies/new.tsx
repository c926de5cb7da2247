import type { ReactNode } from 'react';

import { NewCompanyForm } from '@/components/companies/NewCompanyForm';

export default function NewCompanyRoute(): ReactNode {
  return <NewCompanyForm />;
}
