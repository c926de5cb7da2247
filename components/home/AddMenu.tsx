import { hasPermission } from '@chukta/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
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
  const actions = ITEMS.filter(({ permission }) => hasPermission(role, permission)).map(({ name, icon, href }) => ({
    title: t(`home.addMenu.${name}`),
    icon,
    onPress: () => router.push(href),
  }));

  return (
    <>
      <IconButton icon="plus" label={t('home.add')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={t('home.add')} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
