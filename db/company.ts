import {
  DEFAULT_SETTINGS,
  getCompanyPath,
  getDateInTimeZone,
  getSingletonPath,
  hasPermission,
  type CalendarDate,
  type Company,
  type CompanySingletons,
  type Membership,
} from '@chukta/core';
import { useMemo } from 'react';

import { useClock } from '@/hooks/use-clock';

import { useCompany, type CompanyScope } from './company-scope';
import { useEditableDocument } from './editable-document';
import { useLiveDocument } from './live-reads';
import { combineLoadables, type Loadable } from './loadable';
import { useUserScope } from './user-scope';

export function useCompanyDocument(companyId: string): Loadable<Company | null> {
  return useEditableDocument(getCompanyPath(companyId));
}

/** Follows a document that every company has. It is missing only while the company is being deleted. */
export function useSingleton<Name extends keyof CompanySingletons>(name: Name): Loadable<CompanySingletons[Name]> {
  const loadable = useLiveDocument(getSingletonPath(useCompany().companyId, name));
  return { ...loadable, data: loadable.data ?? undefined };
}

export function useCompanyDate(companyId: string): CalendarDate {
  const { timezone } = useLiveDocument(getSingletonPath(companyId, 'settings')).data ?? DEFAULT_SETTINGS;
  return useClock((now) => getDateInTimeZone(now, timezone), 30_000);
}

export function useCompanyScope({ companyId, role }: Membership): Loadable<CompanyScope> {
  const { isDemo } = useUserScope();
  const documents = combineLoadables({
    company: useCompanyDocument(companyId),
    settings: useLiveDocument(getSingletonPath(companyId, 'settings')),
  });
  const { company, settings } = documents.data ?? {};
  const today = useCompanyDate(companyId);

  const data = useMemo(() => {
    if (!company || !settings) return undefined;
    const permissions = {
      canCollect: hasPermission(role, 'collect'),
      canRemind: isDemo || hasPermission(role, 'collect'),
      canAdminister: hasPermission(role, 'administer'),
    };
    return { companyId, company, settings, role, today, ...permissions };
  }, [companyId, company, settings, role, today, isDemo]);
  return { ...documents, data };
}
