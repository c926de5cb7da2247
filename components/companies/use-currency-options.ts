import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';

export function useCurrencyOptions(): Option<string>[] {
  const { t } = useTranslation();
  return Object.entries(t('currencies', { returnObjects: true })).map(([code, name]) => ({
    value: code,
    label: `${name} (${code})`,
  }));
}
