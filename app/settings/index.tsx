import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DemoSettingsSection } from '@/components/demo/DemoSettingsSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { CompanySection } from '@/components/settings/CompanySection';
import { ProfileRow } from '@/components/settings/ProfileRow';
import { RowCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useUserScope } from '@/db/user-scope';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { isDemo } = useUserScope();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        {!isDemo && (
          <RowCard>
            <ProfileRow />
          </RowCard>
        )}
        <CompanySection />
        {isDemo ? <DemoSettingsSection /> : <AccountSection />}
      </ScrollBody>
    </Screen>
  );
}
