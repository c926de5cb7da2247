import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Loadable } from '@/db/loadable';

interface PendingScreenProps extends Pick<ScreenHeaderProps, 'title' | 'hasBackButton'> {
  source: Loadable<unknown>;
  errorTitle?: string;
}

/** Stands in for a screen that cannot render without `source`: a skeleton, or an error with a retry. */
export function PendingScreen({ source, errorTitle, ...headerProps }: PendingScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} {...headerProps}>
      <ScrollBody>
        <LoadableView source={source} errorTitle={errorTitle ?? t('shell.companyLoadFailed')}>
          {() => null}
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
