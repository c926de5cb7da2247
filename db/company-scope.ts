import type { CalendarDate, Company, Role, Settings } from '@chukta/core';

import { createRequiredContext } from '@/hooks/create-required-context';

/** The company that the user is working in. */
export interface CompanyScope {
  companyId: string;
  company: Company;
  settings: Settings;
  role: Role;
  /** Whether the user may send reminders and edit customers, manual records and matches. */
  canCollect: boolean;
  /** Whether Remind shows: with `canCollect`, and in the demo, where its sheet is a preview. */
  canRemind: boolean;
  /** Whether the user may change the company's set-up. */
  canAdminister: boolean;
  /** The date in the company's time zone. It changes at midnight there. */
  today: CalendarDate;
}

export const [CompanyScopeContext, useCompany] = createRequiredContext<CompanyScope>('CompanyScopeContext');
