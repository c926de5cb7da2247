import { formatCalendarDate, type CalendarDate } from '@chukta/core';
import { compact, partition } from 'es-toolkit';

import type { Chart } from './chart/chart';
import { BUILT_IN_VOUCHER_TYPES } from './chart/voucher-kinds';
import type { TallyCompany } from './parsing/masters';
import { describeCompanies } from './select-company';

interface Findings {
  chart: Chart;
  companies: TallyCompany[];
  /** Null when a file states the date, or when there is no opening balance. */
  assumedOpeningDate: CalendarDate | null;
  ignoredOpeningNames: string[];
  withheldVoucherCount: number;
  missingVoucherCount: number;
  countedBillCount: number;
  coveredBillCount: number;
}

/** Returns what a read left out or assumed, in the user's words. */
export function listNotes(findings: Findings): string[] {
  const { chart, companies, assumedOpeningDate, withheldVoucherCount, missingVoucherCount } = findings;
  const [assumedCustomers, omittedLedgers] = partition(chart.ungroupedLedgers, ({ isCustomer }) => isCustomer);
  const ignoredOpenings = findings.ignoredOpeningNames.flatMap((name) => chart.findCustomer(name) ?? []);
  return compact([
    companies.length > 1 && `The files list these Tally companies: ${describeCompanies(companies)}.`,
    assumedCustomers.length > 0 &&
      `Taken as customers without their masters: ${joinNames(assumedCustomers)}. ` +
        'Add an export of all masters for their groups, opening balances and contacts.',
    omittedLedgers.length > 0 &&
      `Ledgers left out, because nothing shows that they are customers: ${joinNames(omittedLedgers)}.`,
    ...chart.unlistedVoucherTypes.map((typeName) => describeVoucherType(typeName, chart)),
    assumedOpeningDate &&
      `No file says when the books begin, so opening balances are dated ${formatCalendarDate(assumedOpeningDate)}.`,
    ignoredOpenings.length > 0 &&
      `New opening balances left out, because they may repeat earlier vouchers: ${joinNames(ignoredOpenings)}. ` +
        'To correct one, send the masters together with all vouchers since the books began.',
    withheldVoucherCount > 0 &&
      `Post-dated vouchers left out: ${withheldVoucherCount}. Send the files again once their date has come.`,
    missingVoucherCount > 0 &&
      `Vouchers sent earlier for this period that are not in these files: ${missingVoucherCount}. ` +
        'They still count. If they were deleted in Tally, send all the books and mark them as complete.',
    findings.coveredBillCount > 0 &&
      `Bills of the report that vouchers or opening balances already hold: ${findings.coveredBillCount}. They count once.`,
    findings.countedBillCount > 0 &&
      'Bills Receivable omits advances and amounts on account. Send the masters and the vouchers for exact balances.',
  ]);
}

function joinNames(ledgers: { name: string }[]): string {
  return ledgers.map(({ name }) => `"${name}"`).join(', ');
}

function describeVoucherType(typeName: string, chart: Chart): string {
  const [builtInName] = BUILT_IN_VOUCHER_TYPES[chart.getVoucherKind(typeName) ?? 'Other'];
  return `No file defines the voucher type "${typeName}", so it is read as ${builtInName}. Add an export of all masters.`;
}
