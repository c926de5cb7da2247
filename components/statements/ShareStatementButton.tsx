import type { Customer } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useCompany } from '@/db/company-scope';

import { LinksSection } from './LinksSection';
import { PdfSection } from './PdfSection';

/** A header button. Its sheet shares the customer's statement as a PDF and revokes their statement links. */
export function ShareStatementButton({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <IconButton icon="file-text" label={t('statements.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('statements.title')} subtitle={customer.name} onClose={closeSheet}>
          <PdfSection customer={customer} onClose={closeSheet} />
          {canCollect && <LinksSection customer={customer} onClose={closeSheet} />}
        </Sheet>
      )}
    </>
  );
}
