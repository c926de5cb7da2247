import { hasPermission } from '@chukta/core';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCompany } from '@/db/company-scope';

const ITEMS = [
  { name: 'invoice', icon: 'file-text', href: '/invoices/new', permission: 'collect' },
  { name: 'payment', icon: 'arrow-down-left', href: '/payments/new', permission: 'collect' },
  { name: 'customer', icon: 'user-plus', href: '/customers/new', permission: 'collect' },
  { name: 'import', icon: 'upload', href: '/import', permission: 'administer' },
] as const;

export function AddMenu(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCompany();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(href: Href): void {
    setIsOpen(false);
    router.push(href);
  }

  return (
    <>
      <IconButton icon="plus" label={t('home.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('home.add')} onClose={() => setIsOpen(false)}>
          <RowCard>
            {ITEMS.filter(({ permission }) => hasPermission(role, permission)).map(({ name, icon, href }) => (
              <ListRow key={name} icon={icon} title={t(`home.addMenu.${name}`)} onPress={() => openForm(href)} />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
