import type { CalendarDate } from '@chukta/core';
import { escape } from 'es-toolkit';

/** Both bounds are inclusive. */
export type Bounds<T> = [first: T, last: T];

export interface CollectionRequest {
  type: 'Company' | 'Group' | 'VoucherType' | 'Ledger' | 'Voucher';
  fields: string[];
  companyName?: string;
  period?: Bounds<CalendarDate>;
  /** TDL conditions, all of which a row must meet. */
  conditions?: string[];
}

/** The period's variables alone do not restrict the rows. */
export function createDateCondition([first, last]: Bounds<CalendarDate>): string {
  return `$Date >= $$Date:"${formatDate(first)}" AND $Date <= $$Date:"${formatDate(last)}"`;
}

export function createAlterIdCondition([first, last]: Bounds<number>): string {
  return `$AlterID >= ${first} AND $AlterID <= ${last}`;
}

export function createGuidCondition(guids: string[]): string {
  return `(${guids.map((guid) => `$GUID = "${guid}"`).join(' OR ')})`;
}

/** Every request is an Export, so the connector cannot change the books. */
export function renderRequest({ type, fields, companyName, period, conditions = [] }: CollectionRequest): string {
  const formula = escapeText(conditions.join(' AND '));
  return [
    '<ENVELOPE><HEADER><VERSION>1</VERSION><TALLYREQUEST>Export</TALLYREQUEST>',
    '<TYPE>Collection</TYPE><ID>ChuktaRows</ID></HEADER><BODY><DESC>',
    '<STATICVARIABLES><SVEXPORTFORMAT>$$SysName:XML</SVEXPORTFORMAT>',
    companyName && `<SVCURRENTCOMPANY>${escapeText(companyName)}</SVCURRENTCOMPANY>`,
    period && `<SVFROMDATE TYPE="Date">${formatDate(period[0])}</SVFROMDATE>`,
    period && `<SVTODATE TYPE="Date">${formatDate(period[1])}</SVTODATE>`,
    '</STATICVARIABLES><TDL><TDLMESSAGE>',
    formula && `<SYSTEM TYPE="Formulae" NAME="ChuktaFilter">${formula}</SYSTEM>`,
    `<COLLECTION NAME="ChuktaRows" ISMODIFY="No"><TYPE>${type}</TYPE><FETCH>${fields.join(',')}</FETCH>`,
    formula && '<FILTERS>ChuktaFilter</FILTERS>',
    '</COLLECTION></TDLMESSAGE></TDL></DESC></BODY></ENVELOPE>',
  ].join('');
}

/** Writes an apostrophe as Tally itself does. */
function escapeText(text: string): string {
  return escape(text).replaceAll('&#39;', '&apos;');
}

function formatDate(date: CalendarDate): string {
  return date.replaceAll('-', '');
}
